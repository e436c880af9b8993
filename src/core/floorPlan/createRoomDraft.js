const LABEL_SUFFIXES = { walls: "", floorOutline: " (estimate)", closedRooms: " (closed rooms)" };

/** Returns the result fields of the record of a floor plan. */
export function createRoomDraft({ areaSource, ...roomPlan }) {
  return { values: listValues(roomPlan, areaSource), method: "depth", roomPlan };
}

function listValues(roomPlan, areaSource) {
  const wallCount = { label: "Walls", value: roomPlan.walls.length, unit: "" };
  const ceilingHeight = { label: "Ceiling height", value: roomPlan.ceilingHeightM, unit: "m" };
  const wallArea = { label: "Wall area, less openings", value: roomPlan.netWallAreaM2, unit: "m²" };
  if (areaSource === "none") return [wallArea, wallCount, ceilingHeight];

  const suffix = LABEL_SUFFIXES[areaSource];
  const floorArea = { label: `Floor area${suffix}`, value: roomPlan.floorAreaM2, unit: "m²" };
  const perimeter = { label: `Perimeter${suffix}`, value: roomPlan.perimeterM, unit: "m" };
  return [floorArea, perimeter, wallCount, ceilingHeight, wallArea];
}
