// The variance of a coordinate within one pixel.
const PIXEL_VARIANCE = 1 / 12;

/** Returns the center, semi-axes and orientation of the ellipse with the same second moments as `pixels`. */
export function fitEllipse(pixels, width) {
  const pixelCount = pixels.length;
  let sumX = 0;
  let sumY = 0;
  let sumXx = 0;
  let sumXy = 0;
  let sumYy = 0;
  for (let position = 0; position < pixelCount; position++) {
    const index = pixels[position];
    const row = (index / width) | 0;
    const column = index - row * width;
    sumX += column;
    sumY += row;
    sumXx += column * column;
    sumXy += column * row;
    sumYy += row * row;
  }
  const x = sumX / pixelCount;
  const y = sumY / pixelCount;
  const varianceX = sumXx / pixelCount - x * x + PIXEL_VARIANCE;
  const varianceY = sumYy / pixelCount - y * y + PIXEL_VARIANCE;
  const covariance = sumXy / pixelCount - x * y;
  const meanVariance = (varianceX + varianceY) / 2;
  const anisotropy = Math.hypot((varianceX - varianceY) / 2, covariance);
  return {
    x,
    y,
    majorRadiusPx: 2 * Math.sqrt(meanVariance + anisotropy),
    minorRadiusPx: 2 * Math.sqrt(meanVariance - anisotropy),
    angleRad: Math.atan2(2 * covariance, varianceX - varianceY) / 2,
  };
}
