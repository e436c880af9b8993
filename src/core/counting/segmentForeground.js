import { computeHistogram, findOtsuThreshold } from "./raster/histogram.js";

const MIN_CONTRAST = 10;

/** Returns a mask that is 1 where `contrast` indicates an object. */
export function segmentForeground(contrast, { width, height }, sensitivity) {
  const threshold = Math.max(MIN_CONTRAST, findOtsuThreshold(computeHistogram(contrast))) * (1.3 - sensitivity);
  const mask = new Uint8Array(contrast.length);
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1, end = index + width - 2; index < end; index++) {
      if (contrast[index] > threshold) mask[index] = 1;
    }
  }
  return mask;
}
