import { computeSum } from "../../math/statistics.js";

// A prime stride visits every column, and a seventh of the pixels is a large enough sample.
const SAMPLE_STRIDE = 7;

/** Returns the 256-bin histogram of a sample of the byte `plane`. */
export function computeHistogram(plane) {
  const histogram = new Int32Array(256);
  for (let index = 0, end = plane.length; index < end; index += SAMPLE_STRIDE) histogram[plane[index]]++;
  return histogram;
}

/** Returns the lowest value that at least `fraction` of the samples do not exceed. */
export function findQuantile(histogram, fraction) {
  let remainingCount = fraction * computeSum(histogram);
  return histogram.findIndex((count) => {
    remainingCount -= count;
    return remainingCount <= 0;
  });
}

/** Returns the threshold that maximizes the variance between the two classes (Otsu's method). */
export function findOtsuThreshold(histogram) {
  const totalCount = computeSum(histogram);
  const totalSum = computeSum(histogram.map((count, value) => count * value));
  let lowCount = 0;
  let lowSum = 0;
  let best = { threshold: 0, variance: 0 };
  histogram.forEach((count, value) => {
    lowCount += count;
    lowSum += count * value;
    const highCount = totalCount - lowCount;
    if (lowCount === 0 || highCount === 0) return;
    const variance = lowCount * highCount * ((totalSum - lowSum) / highCount - lowSum / lowCount) ** 2;
    if (variance > best.variance) best = { threshold: value, variance };
  });
  return best.threshold;
}
