import { clampValue } from "../../math/numbers.js";
import { findOtsuThreshold, findQuantile, sampleHistogram } from "../raster/histogram.js";

const CELL_SIZE_PX = 4;
const MIN_CONTRAST = 8;
const SUFFICIENT_CONTRAST = 30;
const FAINT_OBJECT_RATIO = 0.4;
const TEXTURE_QUANTILE = 0.4;
const TEXTURE_FACTOR = 3;
// Where objects cover most of the photo, the quantile measures them instead of the surface.
const MAX_TEXTURE_RATIO = 1.3;

/** Returns the lowest contrast that can be an object, and the contrast above which a pixel always is one. */
function findThresholdRange(contrast, strictness, maxOtsuRatio) {
  const histogram = sampleHistogram(contrast);
  const otsuThreshold = findOtsuThreshold(histogram);
  const textureContrast = Math.min(
    TEXTURE_FACTOR * findQuantile(histogram, TEXTURE_QUANTILE),
    MAX_TEXTURE_RATIO * otsuThreshold,
  );
  const faintContrast = Math.min(FAINT_OBJECT_RATIO * otsuThreshold, SUFFICIENT_CONTRAST);
  const minThreshold = Math.max(textureContrast, strictness * Math.max(MIN_CONTRAST, faintContrast));
  return { minThreshold, maxThreshold: Math.max(minThreshold, maxOtsuRatio * otsuThreshold) };
}

/** Returns the highest contrast in each cell of a grid that has one empty cell of padding on every side. */
function findCellPeaks(contrast, { width, height }) {
  const columnCount = Math.ceil(width / CELL_SIZE_PX) + 2;
  const peaks = new Uint8Array(columnCount * (Math.ceil(height / CELL_SIZE_PX) + 2));
  for (let y = 0, index = 0; y < height; y++) {
    const firstCell = getFirstCellOfRow(y, columnCount);
    for (let x = 0; x < width; x++, index++) {
      const cell = firstCell + ((x / CELL_SIZE_PX) | 0);
      if (contrast[index] > peaks[cell]) peaks[cell] = contrast[index];
    }
  }
  return { peaks, columnCount };
}

function getFirstCellOfRow(y, columnCount) {
  return (Math.floor(y / CELL_SIZE_PX) + 1) * columnCount + 1;
}

function findNeighborhoodPeak(peaks, cell, columnCount) {
  let peak = 0;
  for (let center = cell - columnCount; center <= cell + columnCount; center += columnCount) {
    peak = Math.max(peak, peaks[center - 1], peaks[center], peaks[center + 1]);
  }
  return peak;
}

/**
 * Returns a mask that is 1 where `contrast` indicates an object. The threshold is `peakRatio` times the highest
 * contrast nearby, so that a pale object is found beside a vivid one, and at most `maxOtsuRatio` times Otsu's.
 */
export function segmentForeground(contrast, { width, height }, { peakRatio, maxOtsuRatio }, { strictness }) {
  const { minThreshold, maxThreshold } = findThresholdRange(contrast, strictness, maxOtsuRatio);
  const { peaks, columnCount } = findCellPeaks(contrast, { width, height });
  const thresholds = peaks.map((peak, cell) => {
    if (peak <= minThreshold) return minThreshold;
    return clampValue(peakRatio * findNeighborhoodPeak(peaks, cell, columnCount), minThreshold, maxThreshold);
  });

  const mask = new Uint8Array(contrast.length);
  for (let y = 1; y < height - 1; y++) {
    const firstCell = getFirstCellOfRow(y, columnCount);
    for (let x = 1, index = y * width + 1; x < width - 1; x++, index++) {
      const value = contrast[index];
      if (value > minThreshold && value > thresholds[firstCell + ((x / CELL_SIZE_PX) | 0)]) mask[index] = 1;
    }
  }
  return mask;
}
