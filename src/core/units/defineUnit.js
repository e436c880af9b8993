/**
 * @typedef {object} Unit
 * @property {string} id The singular name in kebab case, unique across categories. Recent conversions store it.
 * @property {string} name The plural name.
 * @property {string} symbol Unique within its category.
 * @property {"linear"|"reciprocal"|"affine"|"tangent"} scale Selects the formula in convertUnit.
 * @property {number} size The factor of that formula, in the base unit of the category.
 * @property {number} [absoluteZero] The reading of an affine unit at 0 K.
 */

/**
 * @typedef {object} UnitCategory
 * @property {string} id
 * @property {string} name
 * @property {string} icon
 * @property {string} [keywords] Additional search terms, separated by spaces.
 * @property {string[]} commonUnitIds The default source and target, then the related units.
 * @property {Unit[]} units
 */

export function defineUnit(id, name, symbol, size) {
  return { id, name, symbol, scale: "linear", size };
}

/** Defines a unit whose `value` equals `size / value` base units, such as a pace among speeds. */
export function defineReciprocalUnit(id, name, symbol, size) {
  return { id, name, symbol, scale: "reciprocal", size };
}

/** Defines a category that repeats some units of `parent`, with its own id as a prefix that keeps their ids unique. */
export function defineSubcategory(parent, { unitIds, commonUnitIds, ...category }) {
  const addPrefix = (unitId) => `${category.id}-${unitId}`;
  const units = parent.units.filter(({ id }) => unitIds.includes(id) || commonUnitIds.includes(id));
  return {
    ...category,
    commonUnitIds: commonUnitIds.map(addPrefix),
    units: units.map((unit) => ({ ...unit, id: addPrefix(unit.id) })),
  };
}
