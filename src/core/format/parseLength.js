import { normalizeNumericText } from "../text/normalizeNumericText.js";
import { METERS_PER_FOOT, METERS_PER_INCH } from "./unitFactors.js";

const MAX_TEXT_LENGTH = 60;
const MAX_CORRECTION_FRACTION = 0.3;
const TAPE_UNIT_SYMBOLS = { metric: ["cm", "mm"], imperial: ["in"] };

const INCH = { sizeM: METERS_PER_INCH, isImperial: true, pattern: /^("|in|ins|inch|inches)$/ };
const FOOT = { sizeM: METERS_PER_FOOT, isImperial: true, pattern: /^('|ft|foot|feet)$/, subunit: INCH };
const YARD = { sizeM: 3 * METERS_PER_FOOT, isImperial: true, pattern: /^(yds?|yards?)$/ };
const MILLIMETER = { sizeM: 0.001, isImperial: false, pattern: /^(mm|millimet(er|re)s?)$/ };
const CENTIMETER = { sizeM: 0.01, isImperial: false, pattern: /^(cm|centimet(er|re)s?)$/ };
const METER = { sizeM: 1, isImperial: false, pattern: /^(m|met(er|re)s?)$/, subunit: CENTIMETER };
const UNITS = [INCH, FOOT, YARD, MILLIMETER, CENTIMETER, METER];

// One number (mixed, fraction or decimal), its optional unit, and the separator before the next term.
const TERM_PATTERN = /^((?:\d+[ -]+)?\d+\/\d+|\d*[.,]\d+|\d+\.?) ?(['"]|[a-z]+)?(?:\.(?!\d))?(?:[ ,-]+|$|(?=[\d.]))/;

/**
 * Returns the length in meters that `text` describes, or null if it is unreadable or negative.
 * A number without a unit is meters when `unitSystem` is "metric" and feet when it is "imperial".
 */
export function parseLength(text, unitSystem) {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const terms = splitTerms(normalizeLengthText(text, unitSystem));
  if (terms.length === 0) return null;

  const defaultUnit = unitSystem === "imperial" ? FOOT : METER;
  let previousUnit = null;
  let lengthM = 0;
  for (const [index, { numberText, unitText }] of terms.entries()) {
    if (!unitText && index < terms.length - 1) return null;
    const impliedUnit = previousUnit ? previousUnit.subunit : defaultUnit;
    const unit = unitText ? UNITS.find(({ pattern }) => pattern.test(unitText)) : impliedUnit;
    if (!unit || (previousUnit && !canFollowUnit(unit, previousUnit))) return null;
    const termM = parseMixedNumber(numberText) * unit.sizeM;
    // A term that fills the previous unit, as in 15' 66", is a typing error.
    if (previousUnit && termM > previousUnit.sizeM) return null;
    lengthM += termM;
    previousUnit = unit;
  }
  return Number.isFinite(lengthM) ? lengthM : null;
}

/**
 * Like parseLength, for a correction to `measuredM`. A number without a unit is read in the tape's smaller units
 * when that agrees with the measurement, so "31 3/8" over 0.8 m is inches.
 */
export function parseCorrectedLength(text, unitSystem, measuredM) {
  const candidatesM = TAPE_UNIT_SYMBOLS[unitSystem].map((symbol) => parseLength(`${text} ${symbol}`, unitSystem));
  const isNearMeasurement = (lengthM) =>
    lengthM !== null && Math.abs(lengthM / measuredM - 1) <= MAX_CORRECTION_FRACTION;
  return candidatesM.find(isNearMeasurement) ?? parseLength(text, unitSystem);
}

function normalizeLengthText(text, unitSystem) {
  const normalizedText = normalizeNumericText(text)
    .replace(/[′‘´`]/g, "'")
    .replace(/[″“”]|''/g, '"')
    // Three digits after a separator are thousands where they would be implausible decimals: "2,440 mm", "1,200 in".
    .replace(/^([1-9]\d{0,2})[ .](\d{3})(?= ?(mm|millimet))/, "$1$2")
    .replace(/^([1-9]\d{0,2}),(\d{3})(?= ?(mm|millimet|[cfiy'"]))/, "$1$2");
  if (unitSystem === "metric") return normalizedText;

  // "15 6" and "15-6 1/2" are feet and inches, whereas "15 1/2" is one mixed number.
  return normalizedText.replace(/^([1-9]\d{0,2}),(\d{3})$/, "$1$2").replace(/^(\d+)[ -]+(?=\d+(?![\d/]))/, "$1' ");
}

/** Returns the terms of `text`, or an empty array if any part of it is not a term. */
function splitTerms(text) {
  const terms = [];
  let remainingText = text;
  while (remainingText) {
    const match = TERM_PATTERN.exec(remainingText);
    if (!match) return [];
    terms.push({ numberText: match[1], unitText: match[2] });
    remainingText = remainingText.slice(match[0].length);
  }
  return terms;
}

function canFollowUnit(unit, previousUnit) {
  return unit.isImperial === previousUnit.isImperial && unit.sizeM < previousUnit.sizeM;
}

/** Returns NaN for an improper fraction, because "73/8" is "7 3/8" with its space missing. */
function parseMixedNumber(numberText) {
  if (!numberText.includes("/")) return Number(numberText.replace(",", "."));
  const [denominator, numerator, wholePart = 0] = numberText
    .split(/[ /-]+/)
    .map(Number)
    .reverse();
  return numerator < denominator ? wholePart + numerator / denominator : NaN;
}
