const DARKER_WEIGHT = 0.7;
const RED_WEIGHT = 1.5;
const BLUE_WEIGHT = 1.2;
// The gain falls with the surface's luma, so that an object in a dim corner scores like one in full light.
const LUMA_OFFSET = 100;
const GAIN = 180;

/**
 * Returns each pixel's color distance from `background`, a quarter-size ColorImage. A shadow scales all channels
 * alike, so darkening counts for less than lightening or a change of hue.
 */
export function computeContrast({ width, height, luma, redChroma, blueChroma }, background) {
  const { min, sqrt } = Math;
  const contrast = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y++) {
    const backgroundRow = min(y >> 2, background.height - 1) * background.width;
    const rowEnd = (y + 1) * width;
    for (let column = 0, index = y * width; column < background.width; column++) {
      const surfaceLuma = background.luma[backgroundRow + column];
      const surfaceRed = background.redChroma[backgroundRow + column];
      const surfaceBlue = background.blueChroma[backgroundRow + column];
      const gain = GAIN / (surfaceLuma + LUMA_OFFSET);
      for (const end = index + 4; index < end && index < rowEnd; index++) {
        const value = luma[index];
        const isDarker = value < surfaceLuma;
        const shading = isDarker ? value / surfaceLuma : 1;
        const lumaDelta = (value - surfaceLuma) * (isDarker ? DARKER_WEIGHT : 1);
        const redDelta = RED_WEIGHT * (redChroma[index] - shading * surfaceRed);
        const blueDelta = BLUE_WEIGHT * (blueChroma[index] - shading * surfaceBlue);
        contrast[index] = gain * sqrt(lumaDelta * lumaDelta + redDelta * redDelta + blueDelta * blueDelta);
      }
    }
  }
  return contrast;
}
