export const MIN_FREQUENCY_HZ = 20;
export const MAX_FREQUENCY_HZ = 20000;

const FREQUENCY_RATIO = MAX_FREQUENCY_HZ / MIN_FREQUENCY_HZ;

/** Returns the position of `frequencyHz` on the logarithmic axis, from 0 to 1. */
export function getAxisFraction(frequencyHz) {
  return Math.log(frequencyHz / MIN_FREQUENCY_HZ) / Math.log(FREQUENCY_RATIO);
}

export function getAxisFrequencyHz(fraction) {
  return MIN_FREQUENCY_HZ * FREQUENCY_RATIO ** fraction;
}
