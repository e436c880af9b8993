const INCOMPLETE_PATTERNS = [
  // Nothing after the sign but a decimal separator.
  /^[.,]?$/,
  // The start of a denominator, an exponent or the seconds of a time.
  /^[\d .,-]*\d(\/\d?|e[-+]?|:\d?)$/i,
  // A mixed number before its slash.
  /^\d+[ -]\d{0,2}$/,
  // A thousands group with fewer than three digits.
  /^\d{1,3}([., ]\d{3})+[., ]\d{0,2}$/,
];

/** Returns whether invalid `text` looks like the start of a number, so that its error can wait while the user types. */
export function isIncompleteNumber(text) {
  const unsignedText = text.replace(/^[-+−]/, "");
  return INCOMPLETE_PATTERNS.some((pattern) => pattern.test(unsignedText));
}
