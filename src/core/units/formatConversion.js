import { clampValue } from "../math/numbers.js";
import { MAX_SIGNIFICANT_DIGITS } from "./parseNumberInput.js";

const FALLBACK_DIGITS = 4;
const PRECISE_DIGITS = 9;
const MIN_EXPONENTIAL_MAGNITUDE = 10 ** MAX_SIGNIFICANT_DIGITS;
const NARROW_SPACE = "\u202f";
const SUPERSCRIPT_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹";
const UNSPACED_SYMBOLS = ["°", "′", "″", "%"];

/** Rounds `value` to `decimals` places. A value too small or too large for that keeps significant digits instead. */
export function roundResult(value, decimals) {
  const magnitude = Math.abs(value);
  if (magnitude >= MIN_EXPONENTIAL_MAGNITUDE) return roundToDigits(value, FALLBACK_DIGITS);

  // Rounding to 15 digits first removes the floating-point error, so 1.005 rounds up.
  const scaledMagnitude = Math.round(roundToDigits(magnitude * 10 ** decimals, MAX_SIGNIFICANT_DIGITS));
  if (scaledMagnitude === 0) return roundToDigits(value, FALLBACK_DIGITS);
  return roundToDigits((Math.sign(value) * scaledMagnitude) / 10 ** decimals, MAX_SIGNIFICANT_DIGITS);
}

/** Rounds `value` to nine significant digits, or to three decimal places where that keeps more. */
export function roundPrecisely(value) {
  const integerDigitCount = Math.floor(Math.log10(Math.abs(value))) + 1;
  return roundToDigits(value, clampValue(integerDigitCount + 3, PRECISE_DIGITS, MAX_SIGNIFICANT_DIGITS));
}

/** Returns `value` as text that parseNumberInput and other apps can read, such as "-1234.5" or "1.6e-19". */
export function formatPlainNumber(value, decimalSeparator) {
  const text = Math.abs(value) >= MIN_EXPONENTIAL_MAGNITUDE ? value.toExponential() : String(value);
  return text.replace("+", "").replace(".", decimalSeparator);
}

/** Returns `value` as text for reading, such as "−12 345.6" or "1.6 × 10⁻¹⁹". */
export function formatDisplayNumber(value, decimalSeparator) {
  const [mantissa, exponent] = formatPlainNumber(value, decimalSeparator).split("e");
  const mantissaText = mantissa.replace(/^-?\d{5,}/, groupThousands).replace("-", "−");
  if (!exponent) return mantissaText;
  return `${mantissaText} × 10${exponent.replace("-", "⁻").replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[digit])}`;
}

/** Returns `value` with the symbol of `unit`, such as "3.81 m" or "45°". */
export function formatUnitValue(value, { symbol }, decimalSeparator) {
  const numberText = formatDisplayNumber(value, decimalSeparator);
  return UNSPACED_SYMBOLS.includes(symbol) ? numberText + symbol : `${numberText} ${symbol}`;
}

function roundToDigits(value, digitCount) {
  return Number(value.toPrecision(digitCount));
}

function groupThousands(integerText) {
  return integerText.replace(/\d(?=(\d{3})+$)/g, `$&${NARROW_SPACE}`);
}
