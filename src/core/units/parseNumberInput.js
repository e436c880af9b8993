import { normalizeNumericText } from "../text/normalizeNumericText.js";

export const MAX_SIGNIFICANT_DIGITS = 15;

const MAX_TEXT_LENGTH = 60;
// A subnormal double keeps fewer than MAX_SIGNIFICANT_DIGITS digits.
const MIN_NORMAL_MAGNITUDE = 2 ** -1022;

const FRACTION_PATTERN = /^(?:(\d+)[ -]+(?=[1-9]))?(\d+)\/(\d+)$/;
const DECIMAL_PATTERN = /^([\d.,' ]+?)(?: ?e([+-]?\d+))?$/;
// Groups of three digits, or the Indian groups of two before the last three.
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,' ])(?:\d{3}\1)*\d{3}$|^[1-9]\d?,(?:\d{2},)+\d{3}$/;

const ERRORS = {
  notANumber: "That isn't a number",
  tooLong: "That number is too long",
  tooManyDigits: `Use at most ${MAX_SIGNIFICANT_DIGITS} significant digits`,
  tooLarge: "That number is too large",
  tooSmall: "That number is too close to zero",
  separators: "Check the commas, points and spaces in this number",
  zeroDenominator: "A fraction can't divide by zero",
  improperFraction: "The fraction after a whole number must be less than 1",
};

/**
 * Parses a typed number: "1,234.5", "−4", "3/4", "1 ½" or "2.5e3".
 * @param {string} text
 * @param {string} decimalSeparator The locale's separator, which decides the meaning of "1,500".
 * @returns {{value?: number, error?: string}} `error` is a message for the user. Blank text gives neither.
 */
export function parseNumberInput(text, decimalSeparator) {
  const normalizedText = normalizeNumericText(text);
  if (normalizedText === "") return {};
  if (normalizedText.length > MAX_TEXT_LENGTH) return { error: ERRORS.tooLong };

  const unsignedText = normalizedText.replace(/^[+-] ?/, "");
  const result = unsignedText.includes("/")
    ? parseFraction(unsignedText)
    : parseDecimal(unsignedText, decimalSeparator);
  return normalizedText.startsWith("-") && result.value > 0 ? { value: -result.value } : result;
}

function parseFraction(text) {
  const match = FRACTION_PATTERN.exec(text);
  if (!match) return { error: ERRORS.notANumber };
  const parts = [match[1] ?? "0", match[2], match[3]];
  if (parts.some(hasTooManyDigits)) return { error: ERRORS.tooManyDigits };

  const [wholePart, numerator, denominator] = parts.map(Number);
  if (denominator === 0) return { error: ERRORS.zeroDenominator };
  if (wholePart > 0 && numerator >= denominator) return { error: ERRORS.improperFraction };
  return { value: wholePart + numerator / denominator };
}

function parseDecimal(text, decimalSeparator) {
  const [, mantissa = "", exponent = "0"] = DECIMAL_PATTERN.exec(text) ?? [];
  if (!/\d/.test(mantissa)) return { error: ERRORS.notANumber };

  // Comma locales group thousands with a point, but the app's own readings use it as the decimal separator.
  if (decimalSeparator === "," && /^[1-9]\d{0,2}\.\d{3}$/.test(mantissa)) {
    return { error: `Did you mean ${mantissa.replace(".", "")} or ${mantissa.replace(".", ",")}? Type it that way` };
  }

  const separatorIndex = findDecimalSeparatorIndex(mantissa, decimalSeparator);
  const integerPart = mantissa.slice(0, separatorIndex);
  const fractionDigits = mantissa.slice(separatorIndex + 1);
  const isIntegerValid = /^\d*$/.test(integerPart) || GROUPED_INTEGER_PATTERN.test(integerPart);
  if (!isIntegerValid || /\D/.test(fractionDigits)) return { error: ERRORS.separators };

  const integerDigits = integerPart.replace(/\D/g, "");
  if (hasTooManyDigits(integerDigits + fractionDigits)) return { error: ERRORS.tooManyDigits };

  const value = Number(`${integerDigits}.${fractionDigits}e${exponent}`);
  if (!Number.isFinite(value)) return { error: ERRORS.tooLarge };
  if (value < MIN_NORMAL_MAGNITUDE && /[1-9]/.test(mantissa)) return { error: ERRORS.tooSmall };
  return { value };
}

/** Returns the index of the decimal separator in `mantissa`, or its length if every separator groups thousands. */
function findDecimalSeparatorIndex(mantissa, decimalSeparator) {
  const lastIndex = Math.max(mantissa.lastIndexOf("."), mantissa.lastIndexOf(","));
  if (lastIndex === -1) return mantissa.length;

  const separator = mantissa[lastIndex];
  const isRepeated = mantissa.indexOf(separator) < lastIndex;
  const isGroupingComma = separator === "," && decimalSeparator !== "," && GROUPED_INTEGER_PATTERN.test(mantissa);
  return isRepeated || isGroupingComma ? mantissa.length : lastIndex;
}

function hasTooManyDigits(digits) {
  return digits.replace(/^0+|0+$/g, "").length > MAX_SIGNIFICANT_DIGITS;
}
