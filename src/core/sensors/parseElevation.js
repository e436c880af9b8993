import { METERS_PER_FOOT } from "../format/unitFactors.js";
import { parseNumberInput } from "../units/parseNumberInput.js";

export const MIN_ELEVATION_M = -500;
export const MAX_ELEVATION_M = 9000;

const UNITS = {
  metric: { sizeM: 1, suffixPattern: /(m|met(er|re)s?)$/i, rangeText: "−500 and 9000 m" },
  imperial: { sizeM: METERS_PER_FOOT, suffixPattern: /(ft\.?|feet|foot|['′’])$/i, rangeText: "−1640 and 29500 ft" },
};

/** Returns {value} in meters, or {error} for the user. A number without a unit is meters or feet, by `unitSystem`. */
export function parseElevation(text, { unitSystem, decimalSeparator }) {
  const trimmedText = text.trim();
  const unit = Object.values(UNITS).find(({ suffixPattern }) => suffixPattern.test(trimmedText)) ?? UNITS[unitSystem];
  const { value, error } = parseNumberInput(trimmedText.replace(unit.suffixPattern, ""), decimalSeparator);
  if (value === undefined) return { error: error ?? "Enter a number, or 0 for sea level" };

  const elevationM = value * unit.sizeM;
  if (elevationM < MIN_ELEVATION_M || elevationM > MAX_ELEVATION_M) {
    return { error: `Enter an elevation between ${unit.rangeText}` };
  }
  return { value: elevationM };
}
