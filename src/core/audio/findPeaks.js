import { clampValue } from "../math/numbers.js";
import { computeMedian } from "../math/statistics.js";
import { convertToPower } from "./decibels.js";
import { MAX_FREQUENCY_HZ, MIN_FREQUENCY_HZ } from "./frequencyAxis.js";

const MIN_PEAK_POWER = convertToPower(-100);
const MIN_RELATIVE_POWER = convertToPower(-22);
// The strongest of a few thousand bins of noise is about 11 dB above their median.
const MIN_PROMINENCE = convertToPower(17);
const MIN_NEIGHBOR_RADIUS = 10;
const MAX_NEIGHBOR_RADIUS = 32;

/**
 * Returns the frequencies of the main tones in the power spectrum `powers`, strongest first, and none in silence or
 * noise. Each octave has one candidate, so that a faint tone is found above louder low-frequency noise.
 */
export function findPeaksHz(powers, binWidthHz) {
  const endBin = Math.min(Math.ceil(MAX_FREQUENCY_HZ / binWidthHz) + 1, powers.length - 1);
  const candidateBins = [];
  for (let startBin = Math.floor(MIN_FREQUENCY_HZ / binWidthHz); startBin < endBin; startBin *= 2) {
    candidateBins.push(findStrongestBin(powers, startBin, Math.min(2 * startBin, endBin)));
  }

  const toneBins = candidateBins.filter((bin) => isTone(powers, bin)).sort((a, b) => powers[b] - powers[a]);
  return toneBins
    .filter((bin) => powers[bin] >= MIN_RELATIVE_POWER * powers[toneBins[0]])
    .map((bin) => interpolatePeakBin(powers, bin) * binWidthHz);
}

/** `endBin` is exclusive. */
export function findStrongestBin(powers, startBin, endBin) {
  let strongestBin = startBin;
  let strongestPower = 0;
  for (let bin = startBin; bin < endBin; bin++) {
    if (powers[bin] > strongestPower) {
      strongestBin = bin;
      strongestPower = powers[bin];
    }
  }
  return strongestBin;
}

function isTone(powers, bin) {
  if (powers[bin] < Math.max(MIN_PEAK_POWER, powers[bin - 1], powers[bin + 1])) return false;
  // Room noise rises steeply toward 0 Hz, so a low bin is compared only with its close neighbors.
  const radius = clampValue(bin, MIN_NEIGHBOR_RADIUS, MAX_NEIGHBOR_RADIUS);
  return powers[bin] > MIN_PROMINENCE * computeMedian(powers.slice(Math.max(0, bin - radius), bin + radius + 1));
}

/** This ratio of magnitudes is exact for a sine under the Hann window. */
function interpolatePeakBin(powers, bin) {
  const [left, center, right] = powers.slice(bin - 1, bin + 2).map(Math.sqrt);
  return bin + (2 * (right - left)) / (left + 2 * center + right);
}
