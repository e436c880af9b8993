import { computeMedian } from "../math/statistics.js";
import { SIGNAL_RATE_HZ } from "./resampleChannel.js";

// Holds one beat at 40 BPM.
const BLOCK_LENGTH = 1.5 * SIGNAL_RATE_HZ;
const MIN_BEAT_SLOPE = 1e-6;
const MAX_SLOPE_RATIO = 1.75;

/**
 * Returns the decrease of `brightness` per sample, which peaks as each beat fills the fingertip with blood, or null
 * for a clipped or flat channel. A change much steeper than a typical beat, such as an exposure step, becomes 0.
 */
export function computeSlope(brightness) {
  const decreases = brightness.slice(1).map((value, index) => brightness[index] - value);
  const drift = computeMedian(decreases);
  const slope = decreases.map((decrease) => decrease - drift);

  const beatSlope = computeTypicalMaximum(slope.map(Math.abs));
  if (beatSlope < MIN_BEAT_SLOPE) return null;
  return slope.map((value) => (Math.abs(value) > MAX_SLOPE_RATIO * beatSlope ? 0 : value));
}

function computeTypicalMaximum(magnitudes) {
  const blockMaxima = [];
  for (let index = 0; index < magnitudes.length; index += BLOCK_LENGTH) {
    blockMaxima.push(Math.max(...magnitudes.slice(index, index + BLOCK_LENGTH)));
  }
  return computeMedian(blockMaxima);
}
