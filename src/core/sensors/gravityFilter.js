import { computeDistance, interpolatePoints, normalizeVector } from "../geometry/vector.js";
import { clampValue, convertToRadians } from "../math/numbers.js";
import { computeLowPassWeight } from "./samples.js";

const MIN_TIME_CONSTANT_MS = 90;
const MAX_TIME_CONSTANT_MS = 700;
const MOTION_THRESHOLD_RAD = convertToRadians(0.25);

function applyLowPass(filteredVector, vector, elapsedMs, timeConstantMs) {
  return interpolatePoints(filteredVector, vector, computeLowPassWeight(elapsedMs, timeConstantMs));
}

/**
 * Returns the next {t, gravity, fastGravity, restDurationMs} for an accelerometer sample. `state` is null at first.
 * The time constant grows with the time at rest, so `gravity` follows a movement at once and then stops flickering.
 */
export function filterGravity(state, { t, v }) {
  if (state === null) return { t, gravity: v, fastGravity: v, restDurationMs: 0 };

  const elapsedMs = t - state.t;
  const fastGravity = applyLowPass(state.fastGravity, v, elapsedMs, MIN_TIME_CONSTANT_MS);
  // The distance between two nearly parallel unit vectors is their angle.
  const lagRad = computeDistance(normalizeVector(fastGravity), normalizeVector(state.gravity));
  const restDurationMs = lagRad > MOTION_THRESHOLD_RAD ? 0 : state.restDurationMs + elapsedMs;
  const timeConstantMs = clampValue(restDurationMs / 2, MIN_TIME_CONSTANT_MS, MAX_TIME_CONSTANT_MS);
  return { t, gravity: applyLowPass(state.gravity, v, elapsedMs, timeConstantMs), fastGravity, restDurationMs };
}
