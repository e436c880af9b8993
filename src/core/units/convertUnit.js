import { canConvertUnits, getUnit } from "./unitCategories.js";

// A temperature offset of several hundred degrees leaves a floating-point error of about 1e-13.
const OFFSET_DECIMALS = 12;

/** Returns `value` in the unit `toUnitId`, unrounded. Zero converts to Infinity across a reciprocal unit. */
export function convertUnit(value, fromUnitId, toUnitId) {
  if (!canConvertUnits(fromUnitId, toUnitId)) {
    throw new RangeError(
      `fromUnitId and toUnitId must be units of one category, received "${fromUnitId}" and "${toUnitId}"`,
    );
  }
  if (fromUnitId === toUnitId) return value;

  const fromUnit = getUnit(fromUnitId);
  const toUnit = getUnit(toUnitId);
  const result = convertFromBase(convertToBase(value, fromUnit), toUnit);
  return fromUnit.absoluteZero || toUnit.absoluteZero ? removeOffsetError(result) : result;
}

function convertToBase(value, { scale, size, absoluteZero }) {
  if (scale === "reciprocal") return size / value;
  if (scale === "affine") return (value - absoluteZero) * size;
  if (scale === "tangent") return Math.tan(value * size);
  return value * size;
}

function convertFromBase(baseValue, { scale, size, absoluteZero }) {
  if (scale === "reciprocal") return size / baseValue;
  if (scale === "affine") return baseValue / size + absoluteZero;
  if (scale === "tangent") return Math.atan(baseValue) / size;
  return baseValue / size;
}

/** Makes 32 °F exactly 0 °C, where the formula gives 5.7e-14. The result is never negative zero. */
function removeOffsetError(temperature) {
  const roundedTemperature = Number(temperature.toFixed(OFFSET_DECIMALS));
  return roundedTemperature === 0 ? 0 : roundedTemperature;
}
