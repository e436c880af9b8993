import { formatNumber } from "../format/formatNumber.js";
import { INCHES_PER_FOOT } from "../format/unitFactors.js";
import { convertToDegrees, convertToRadians } from "../math/numbers.js";

export const LEVEL_TOLERANCE_DEG = 0.5;
const LEVEL_RELEASE_DEG = 0.7;
// The angle from a steep zero can reach 90°, where the tangent is unbounded.
const MAX_SLOPE = 100;
const NO_OFFSET_DEG = { x: 0, y: 0 };

/**
 * Returns `pose` with its offset applied, plus {angleDeg, slope, isLevel, isZeroSet}. `angleDeg` is the unsigned
 * steepest angle, and `slope` its rise over run. `wasLevel` is the previous reading's `isLevel`.
 */
export function computeLevelReading(pose, { levelZeroOffsetDeg, levelBiasDeg }, wasLevel = false) {
  // A zero is an uncorrected tilt, so it already includes the bias.
  const zeroDeg = levelZeroOffsetDeg[pose.orientation];
  const offsetDeg = zeroDeg ?? levelBiasDeg[pose.orientation] ?? NO_OFFSET_DEG;
  const tiltDeg = subtractTilts(pose.tiltDeg, offsetDeg);
  const angleDeg = computeTiltAngleDeg(tiltDeg);

  return {
    ...pose,
    tiltDeg,
    angleDeg,
    slope: Math.min(Math.tan(convertToRadians(angleDeg)), MAX_SLOPE),
    // The displayed angle decides, so that a reading of 0.5° is always level.
    isLevel: Number(angleDeg.toFixed(1)) <= LEVEL_TOLERANCE_DEG || (wasLevel && angleDeg < LEVEL_RELEASE_DEG),
    isZeroSet: zeroDeg !== undefined,
  };
}

export function subtractTilts(a, b) {
  return { x: a.x - b.x, y: a.y - b.y };
}

/** Returns the angle from horizontal of the plane whose axes rise by `tiltDeg`. */
export function computeTiltAngleDeg(tiltDeg) {
  const sine = Math.hypot(Math.sin(convertToRadians(tiltDeg.x)), Math.sin(convertToRadians(tiltDeg.y)));
  return convertToDegrees(Math.asin(Math.min(sine, 1)));
}

/** Returns the {number, unit} texts of `slope` as a rise per meter or per foot. */
export function formatRiseParts(slope, unitSystem) {
  if (unitSystem === "imperial") return { number: formatNumber(slope * INCHES_PER_FOOT, 2), unit: "in/ft" };
  return { number: formatNumber(slope * 1000, 0), unit: "mm/m" };
}
