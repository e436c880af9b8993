import { computeSum } from "../math/statistics.js";
import { EXPOSURE_PARAMETERS, EXPOSURE_SCALES } from "./exposureScales.js";

const MAX_BULB_DURATION_S = 3600;

/**
 * @typedef {object} ExposureSetup
 * @property {"shutterS" | "aperture" | "iso"} solvedParameter The meter computes this one, and ignores its own value.
 * @property {number} shutterS A value of EXPOSURE_SCALES, as are the next two.
 * @property {number} aperture
 * @property {number} iso
 * @property {number} filterStops
 */

/**
 * Returns {value} for the `solvedParameter` of an ExposureSetup at `ev100`, to the nearest third of a stop. Beyond the
 * end of its scale, returns {error: "tooBright" | "tooDark"}.
 */
export function solveExposure(ev100, setup) {
  const { solvedParameter, filterStops } = setup;
  const chosenStops = listChosenParameters(setup).map((parameter) => convertToStops(parameter, setup[parameter]));
  // The reference values (1 s, f/1, ISO 100) are correct at EV 0, so all the stops must sum to 0.
  const requiredStops = filterStops - ev100 - computeSum(chosenStops);

  const { values, reference, stopsPerStep } = EXPOSURE_SCALES[solvedParameter];
  const stepCount = Math.round(requiredStops / stopsPerStep);
  const value = values[values.indexOf(reference) + stepCount];
  if (value !== undefined) return { value };
  if (requiredStops < 0) return { error: "tooBright" };

  const bulbDurationS = Math.round(2 ** (stepCount * stopsPerStep));
  const canUseBulb = solvedParameter === "shutterS" && bulbDurationS <= MAX_BULB_DURATION_S;
  return canUseBulb ? { value: bulbDurationS } : { error: "tooDark" };
}

/** Returns the two parameters of an ExposureSetup that the user sets. */
export function listChosenParameters({ solvedParameter }) {
  return EXPOSURE_PARAMETERS.filter((parameter) => parameter !== solvedParameter);
}

/** Returns how many stops brighter the picture is at `value` than at the parameter's reference value. */
function convertToStops(parameter, value) {
  const { values, reference, stopsPerStep } = EXPOSURE_SCALES[parameter];
  return (values.indexOf(value) - values.indexOf(reference)) * stopsPerStep;
}
