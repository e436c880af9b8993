import { formatLength } from "../format/formatLength.js";
import { parseLength } from "../format/parseLength.js";

const FOOT_INCH_UNIT_IDS = ["foot", "inch"];
const FOOT_INCH_MARK_PATTERN = /['"′″’”]|ft|in/i;
// parseLength would read "1,500 ft" as 1.5 ft, and the Swiss "1'500" as 1 ft 500 in.
const THOUSANDS_PATTERN = /\d[,'’]\d{3}/;
// Hours, minutes and every pace in minutes.
const CLOCK_SYMBOL_PATTERN = /^(h|min|min\/.+)$/;
const CLOCK_PATTERN = /^(\d{1,5}):([0-5]\d)$/;
const MIN_FORMATTED_VALUE = 1 / 16;
const MAX_FORMATTED_VALUE = 1e4;

/** Returns the value of `text` in the two-part notation of `unit`, such as 5' 10" or 4:30, or null if it has none. */
export function parseCompoundValue(text, unit) {
  if (FOOT_INCH_UNIT_IDS.includes(unit.id)) {
    const isLength = FOOT_INCH_MARK_PATTERN.test(text) && !THOUSANDS_PATTERN.test(text);
    const lengthM = isLength ? parseLength(text, "imperial") : null;
    return lengthM === null ? null : lengthM / unit.size;
  }
  const match = CLOCK_SYMBOL_PATTERN.test(unit.symbol) && CLOCK_PATTERN.exec(text.trim());
  return match ? Number(match[1]) + Number(match[2]) / 60 : null;
}

/** Returns `value` in the two-part notation of `unit`, or null if it has none. */
export function formatCompoundValue(value, unit, formatOptions) {
  if (value < MIN_FORMATTED_VALUE || value > MAX_FORMATTED_VALUE) return null;
  if (FOOT_INCH_UNIT_IDS.includes(unit.id)) {
    return formatLength(value * unit.size, { ...formatOptions, unitSystem: "imperial" });
  }
  if (!CLOCK_SYMBOL_PATTERN.test(unit.symbol)) return null;

  const sixtiethCount = Math.round(value * 60);
  if (sixtiethCount % 60 === 0) return null;
  return `${Math.floor(sixtiethCount / 60)}:${String(sixtiethCount % 60).padStart(2, "0")} ${unit.symbol}`;
}
