/** Returns whether materials can be estimated for `record`: it is a scanned room or an Area record. */
export function hasMaterials({ toolId, values, roomPlan }) {
  return roomPlan !== undefined || (toolId === "area" && values.length >= 2);
}
