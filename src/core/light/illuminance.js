import { METERS_PER_FOOT } from "../format/unitFactors.js";

/** The conventional calibration constant C of an incident-light meter with a flat receptor, in lx·s. */
const METER_CONSTANT = 250;
const REFERENCE_ISO = 100;

const LIGHT_CATEGORIES = [
  { label: "Dark", minLx: 0 },
  { label: "Indoor", minLx: 10 },
  { label: "Overcast", minLx: 1000 },
  { label: "Daylight", minLx: 10000 },
];

/** Returns the illuminance in lx that a camera's automatic exposure implies, or null if a value is not positive. */
export function computeIlluminanceLx({ aperture, exposureDurationS, iso }) {
  if (![aperture, exposureDurationS, iso].every((value) => Number.isFinite(value) && value > 0)) return null;
  return (METER_CONSTANT * aperture ** 2) / (exposureDurationS * iso);
}

/** Returns `illuminanceLx` doubled for each of `calibrationStops`. A missing reading stays null. */
export function applyCalibration(illuminanceLx, calibrationStops) {
  return illuminanceLx === null ? null : illuminanceLx * 2 ** calibrationStops;
}

export function getLightCategory(illuminanceLx) {
  return LIGHT_CATEGORIES.findLast(({ minLx }) => illuminanceLx >= minLx).label;
}

export function convertToFootCandles(illuminanceLx) {
  return illuminanceLx * METERS_PER_FOOT ** 2;
}

/** Returns the exposure value at ISO 100, or null unless `illuminanceLx` is positive. */
export function computeEv100(illuminanceLx) {
  return illuminanceLx > 0 ? Math.log2((illuminanceLx * REFERENCE_ISO) / METER_CONSTANT) : null;
}

/** Returns how many stops brighter `illuminanceLx` is than `referenceLx`, or null unless both are positive. */
export function computeDifferenceStops(illuminanceLx, referenceLx) {
  return illuminanceLx > 0 && referenceLx > 0 ? Math.log2(illuminanceLx / referenceLx) : null;
}
