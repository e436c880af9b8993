import { SIGNAL_RATE_HZ } from "./resampleChannel.js";

const KERNEL_RADIUS_SIGMAS = 2.5;
const ENVELOPE_RADIUS = Math.round(0.67 * SIGNAL_RATE_HZ);
// Keeps the rounding error of a flat signal from being amplified.
const MIN_POWER = 1e-12;

/** Returns `signal` convolved with a Gaussian whose `sigma` is in samples. */
export function smoothSignal(signal, sigma) {
  const radius = Math.ceil(KERNEL_RADIUS_SIGMAS * sigma);
  const kernel = Array.from({ length: 2 * radius + 1 }, (_, index) => Math.exp(-0.5 * ((index - radius) / sigma) ** 2));

  return signal.map((_, centerIndex) => {
    const lastIndex = Math.min(signal.length - 1, centerIndex + radius);
    let sum = 0;
    let weightSum = 0;
    for (let index = Math.max(0, centerIndex - radius); index <= lastIndex; index++) {
      const weight = kernel[index - centerIndex + radius];
      sum += weight * signal[index];
      weightSum += weight;
    }
    return sum / weightSum;
  });
}

/**
 * Returns `signal` without its baseline and high-frequency noise, scaled to a local RMS of 1, so that a second of
 * motion weighs no more than a second of pulse. `smoothingSigma` and `baselineRadius` are in samples.
 */
export function isolatePulseBand(signal, { smoothingSigma, baselineRadius }) {
  const baseline = computeMovingAverage(signal, Math.round(baselineRadius));
  const detrended = signal.map((value, index) => value - baseline[index]);
  const smoothed = smoothSignal(detrended, smoothingSigma);
  const squares = smoothed.map((value) => value * value);
  const powers = computeMovingAverage(squares, ENVELOPE_RADIUS);
  return smoothed.map((value, index) => value / Math.sqrt(Math.max(powers[index], MIN_POWER)));
}

function computeMovingAverage(signal, radius) {
  const prefixSums = [0];
  signal.forEach((value, index) => prefixSums.push(prefixSums[index] + value));

  return signal.map((_, index) => {
    const startIndex = Math.max(0, index - radius);
    const endIndex = Math.min(signal.length, index + radius + 1);
    return (prefixSums[endIndex] - prefixSums[startIndex]) / (endIndex - startIndex);
  });
}
