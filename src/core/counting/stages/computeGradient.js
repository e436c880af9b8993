import { findQuantile, sampleHistogram } from "../raster/histogram.js";

const CHROMA_WEIGHT = 0.6;
const NOISE_QUANTILE = 0.35;

/**
 * Returns the central-difference gradient of a ColorImage, taken at each pixel from the channel that changes most.
 * `noise` is the magnitude that is typical of the surface between the objects.
 */
export function computeGradient({ width, height, luma, redChroma, blueChroma }) {
  const { sqrt } = Math;
  const gradientX = new Int16Array(width * height);
  const gradientY = new Int16Array(width * height);
  const magnitude = new Uint8ClampedArray(width * height);
  const chromaFactor = CHROMA_WEIGHT ** 2;
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1, end = index + width - 2; index < end; index++) {
      const left = index - 1;
      const right = index + 1;
      const above = index - width;
      const below = index + width;
      let dx = luma[right] - luma[left];
      let dy = luma[below] - luma[above];
      let energy = dx * dx + dy * dy;
      const redDx = redChroma[right] - redChroma[left];
      const redDy = redChroma[below] - redChroma[above];
      const redEnergy = chromaFactor * (redDx * redDx + redDy * redDy);
      if (redEnergy > energy) {
        dx = redDx;
        dy = redDy;
        energy = redEnergy;
      }
      const blueDx = blueChroma[right] - blueChroma[left];
      const blueDy = blueChroma[below] - blueChroma[above];
      const blueEnergy = chromaFactor * (blueDx * blueDx + blueDy * blueDy);
      if (blueEnergy > energy) {
        dx = blueDx;
        dy = blueDy;
        energy = blueEnergy;
      }
      gradientX[index] = dx;
      gradientY[index] = dy;
      magnitude[index] = sqrt(energy);
    }
  }
  const noise = findQuantile(sampleHistogram(magnitude), NOISE_QUANTILE);
  return { width, height, gradientX, gradientY, magnitude, noise };
}
