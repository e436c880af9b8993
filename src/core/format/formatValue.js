import { formatLengthParts } from "./formatLength.js";
import { formatNumber, formatSignedNumber } from "./formatNumber.js";
import { LITERS_PER_US_GALLON, METERS_PER_FOOT, METERS_PER_INCH } from "./unitFactors.js";

/** The imperial unit for each canonical unit, with its size in the canonical unit. */
const IMPERIAL_UNITS = {
  m: { unit: "ft", size: METERS_PER_FOOT },
  "m²": { unit: "ft²", size: METERS_PER_FOOT ** 2 },
  "m³": { unit: "ft³", size: METERS_PER_FOOT ** 3 },
  L: { unit: "US gal", size: LITERS_PER_US_GALLON },
};

/** A value under `limit` is displayed in the smaller unit, where it keeps its significant digits. */
const SMALLER_UNITS = {
  "m²": { unit: "cm²", factor: 1e4, limit: 0.1 },
  "m³": { unit: "cm³", factor: 1e6, limit: 0.01 },
  "ft²": { unit: "in²", factor: (METERS_PER_FOOT / METERS_PER_INCH) ** 2, limit: 1 },
  "ft³": { unit: "in³", factor: (METERS_PER_FOOT / METERS_PER_INCH) ** 3, limit: 0.5 },
};

/** Units whose decimal places do not follow the decimals setting. */
const FIXED_DECIMALS = {
  "": 0,
  "°": 1,
  "%": 1,
  BPM: 0,
  cents: 0,
  "dB(A)": 1,
  "dB(C)": 1,
  "dB(Z)": 1,
  EV: 1,
  hPa: 1,
  Hz: 1,
  s: 0,
  µT: 1,
};

const ILLUMINANCE_UNITS = ["lx", "fc"];
const UNSPACED_UNITS = ["", "°", "%"];

/** Returns the unrounded {value, unit} of a ValueItem in `unitSystem`. Imperial lengths are decimal feet. */
export function convertValue({ value, unit }, unitSystem) {
  const imperialUnit = unitSystem === "imperial" && IMPERIAL_UNITS[unit];
  return imperialUnit ? { value: value / imperialUnit.size, unit: imperialUnit.unit } : { value, unit };
}

/** Returns the {number, unit} texts of a ValueItem, for the FormatOptions in `options`. */
export function formatValueParts(item, options) {
  if (item.unit === "m" && !item.isSigned) {
    return formatLengthParts(item.value, item.isTyped ? getTypedLengthOptions(item.value, options) : options);
  }

  const { value, unit } = convertValue(item, options.unitSystem);
  if (item.isSigned) return { number: formatSignedNumber(value, FIXED_DECIMALS[unit] ?? 1), unit };
  if (unit in FIXED_DECIMALS) return { number: formatNumber(value, FIXED_DECIMALS[unit]), unit };
  if (ILLUMINANCE_UNITS.includes(unit)) return { number: `≈ ${formatIlluminance(value)}`, unit };

  const smallerUnit = SMALLER_UNITS[unit];
  if (smallerUnit && value > 0 && value < smallerUnit.limit) {
    return { number: formatNumber(value * smallerUnit.factor, Math.min(options.decimals, 1)), unit: smallerUnit.unit };
  }
  return { number: formatQuantity(value, options.decimals), unit };
}

/** Returns a ValueItem as text, such as "19.04 m²" or "≈ 810 lx". */
export function formatValue(item, options) {
  const { number, unit } = formatValueParts(item, options);
  return UNSPACED_UNITS.includes(unit) ? number + unit : `${number} ${unit}`;
}

/** A length typed from a tape keeps its millimeters or sixteenths, whatever the settings would round away. */
function getTypedLengthOptions(lengthM, options) {
  if (options.unitSystem === "imperial") return { ...options, inchDenominator: options.inchDenominator && 16 };
  const requiredDecimals = lengthM.toFixed(3).split(".")[1].replace(/0+$/, "").length;
  return { ...options, decimals: Math.max(options.decimals, requiredDecimals) };
}

function formatIlluminance(value) {
  return value < 10 ? formatNumber(value, 1) : formatNumber(value, 0).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** Rounds to `decimals` places, but never rounds a positive `value` to zero. */
function formatQuantity(value, decimals) {
  const text = formatNumber(value, decimals);
  return value > 0 && Number(text) === 0 ? value.toPrecision(1) : text;
}
