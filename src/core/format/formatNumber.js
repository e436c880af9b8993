export const MISSING_VALUE_TEXT = "—";
const MINUS_SIGN = "−";
// Outweighs floating-point error, so that a half such as 10.075 rounds up.
const ROUNDING_TOLERANCE = 1e-13;

/** Returns `value` with `decimals` fixed decimal places and a typographic minus sign. Zero has no sign. */
export function formatNumber(value, decimals) {
  const digits = (Math.abs(value) * (1 + ROUNDING_TOLERANCE)).toFixed(decimals);
  return value < 0 && Number(digits) !== 0 ? MINUS_SIGN + digits : digits;
}

/** Like formatNumber, with a plus sign before a positive value. */
export function formatSignedNumber(value, decimals) {
  const text = formatNumber(value, decimals);
  return Number(text) > 0 ? `+${text}` : text;
}

/** Returns `count` and `noun`, with a plural "s" unless `count` is 1. */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}
