// A prime stride visits every column, and a seventh of an image is a large enough sample.
const IMAGE_SAMPLE_STRIDE = 7;

/** Returns `{counts, totalCount}` for every `stride`-th of `values`, which are integers from 0 to 255. */
export function computeHistogram(values, stride = 1) {
  const counts = new Int32Array(256);
  for (let index = 0, end = values.length; index < end; index += stride) counts[values[index]]++;
  return { counts, totalCount: Math.ceil(values.length / stride) };
}

export function sampleHistogram(plane) {
  return computeHistogram(plane, IMAGE_SAMPLE_STRIDE);
}

/** Returns the lowest value that at least `fraction` of the samples do not exceed, or 0 without samples. */
export function findQuantile({ counts, totalCount }, fraction) {
  let value = 0;
  for (let count = counts[0]; count < fraction * totalCount; count += counts[value]) value++;
  return value;
}

/** Returns the threshold that maximizes the variance between the two classes (Otsu's method). */
export function findOtsuThreshold({ counts, totalCount }) {
  const totalSum = counts.reduce((sum, count, value) => sum + count * value, 0);
  let lowCount = 0;
  let lowSum = 0;
  let best = { threshold: 0, variance: 0 };
  counts.forEach((count, value) => {
    lowCount += count;
    lowSum += count * value;
    const highCount = totalCount - lowCount;
    if (lowCount === 0 || highCount === 0) return;
    const variance = lowCount * highCount * ((totalSum - lowSum) / highCount - lowSum / lowCount) ** 2;
    if (variance > best.variance) best = { threshold: value, variance };
  });
  return best.threshold;
}
