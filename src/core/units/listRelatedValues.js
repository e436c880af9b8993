import { convertUnit } from "./convertUnit.js";
import { getUnit, getUnitCategory } from "./unitCategories.js";

const RELATED_UNIT_COUNT = 3;
const MIN_READABLE_EXPONENT = -1;
const MAX_READABLE_EXPONENT = 4;

/**
 * Returns `input` as {unit, value} in other common units of its category. It prefers the units in which the value has
 * a readable size, so a marathon is given in miles and not in inches.
 */
export function listRelatedValues(input, fromUnitId, toUnitId) {
  const candidates = getUnitCategory(fromUnitId)
    .commonUnitIds.filter((unitId) => unitId !== fromUnitId && unitId !== toUnitId)
    .map((unitId) => ({ unit: getUnit(unitId), value: convertUnit(input, fromUnitId, unitId) }))
    .filter(({ value }) => Number.isFinite(value));

  const mostReadable = [...candidates]
    .sort((a, b) => countExcessDecades(a.value) - countExcessDecades(b.value))
    .slice(0, RELATED_UNIT_COUNT);
  // The table's order keeps the rows from moving while the user types.
  return candidates.filter((candidate) => mostReadable.includes(candidate));
}

/** Returns by how many powers of ten `value` lies outside the readable range. */
function countExcessDecades(value) {
  if (value === 0) return 0;
  const exponent = Math.log10(Math.abs(value));
  return Math.max(0, MIN_READABLE_EXPONENT - exponent, exponent - MAX_READABLE_EXPONENT);
}
