import { formatNumber } from "./formatNumber.js";
import { INCHES_PER_FOOT, METERS_PER_INCH } from "./unitFactors.js";

/**
 * @typedef {object} FormatOptions
 * @property {"metric" | "imperial"} unitSystem
 * @property {number} decimals Decimal places, 0 to 3.
 * @property {8 | 16 | null} inchDenominator null selects decimal inches.
 */

/** Returns `lengthM` as text, such as "2.44 m", "7.5 cm" or "8′ 0 1/16″". */
export function formatLength(lengthM, options) {
  const { number, unit } = formatLengthParts(lengthM, options);
  return unit ? `${number} ${unit}` : number;
}

/** Returns {number, unit}. An imperial length carries its marks in `number` and has an empty `unit`. */
export function formatLengthParts(lengthM, { unitSystem, decimals, inchDenominator }) {
  if (unitSystem === "metric") return formatMetricParts(lengthM, decimals);
  return { number: formatImperialLength(lengthM, decimals, inchDenominator), unit: "" };
}

function formatMetricParts(lengthM, decimals) {
  // Under this limit, meters at `decimals` places would show a single significant digit or none.
  const centimeterLimitM = Math.min(1, 10 ** (1 - decimals));
  if (lengthM === 0 || Math.abs(lengthM) >= centimeterLimitM) {
    return { number: formatNumber(lengthM, decimals), unit: "m" };
  }
  return { number: formatNumber(lengthM * 100, Math.min(decimals, 1)), unit: "cm" };
}

function formatImperialLength(lengthM, decimals, inchDenominator) {
  // Rounding to whole steps before splitting off feet carries 11.99″ over to the next foot.
  const stepsPerInch = inchDenominator || 10 ** decimals;
  const stepsPerFoot = stepsPerInch * INCHES_PER_FOOT;
  const stepCount = Math.round((Math.abs(lengthM) / METERS_PER_INCH) * stepsPerInch);
  const feet = Math.floor(stepCount / stepsPerFoot);
  const inchSteps = stepCount % stepsPerFoot;

  const inchText = inchDenominator
    ? formatMixedNumber(inchSteps, inchDenominator)
    : formatNumber(inchSteps / stepsPerInch, decimals);
  const sign = lengthM < 0 && stepCount > 0 ? "−" : "";
  return feet > 0 ? `${sign}${feet}′ ${inchText}″` : `${sign}${inchText.replace(/^0 /, "")}″`;
}

/** Returns `stepCount / stepsPerUnit` as a reduced mixed number. `stepsPerUnit` is a power of two. */
function formatMixedNumber(stepCount, stepsPerUnit) {
  const wholePart = Math.floor(stepCount / stepsPerUnit);
  let numerator = stepCount % stepsPerUnit;
  let denominator = stepsPerUnit;
  if (numerator === 0) return String(wholePart);
  while (numerator % 2 === 0) {
    numerator /= 2;
    denominator /= 2;
  }
  return `${wholePart} ${numerator}/${denominator}`;
}
