import { findComponents } from "../raster/findComponents.js";
import { inpaintImage } from "../raster/inpaintImage.js";
import { createLabelMap, isTouchingFrame } from "../raster/pixels.js";
import { traceContour } from "../raster/traceContour.js";
import { computeCircularity, countEnclosedPixels } from "../shapes/contourMetrics.js";

/** A plain area that covers this much of the image is a surface (a sheet, a plate) if anything lies on it. */
export const MIN_SURFACE_FRACTION = 0.08;
const MIN_SURFACE_FRACTION_AT_FRAME = 0.005;
const MIN_OCCUPIED_FRACTION = 0.015;
const MIN_SURFACE_CIRCULARITY = 0.6;
const MAX_SMOOTH_MAGNITUDE = 13;
const SMOOTH_NOISE_FACTOR = 2.8;
const PLAIN_SURFACE_NOISE = 2;

function findSmoothAreas({ width, height }, { magnitude, noise, width: gradientWidth }) {
  const { max } = Math;
  const threshold = max(MAX_SMOOTH_MAGNITUDE, SMOOTH_NOISE_FACTOR * noise);
  const isSmooth = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const top = 2 * (y * gradientWidth + x);
      const bottom = top + gradientWidth;
      const peak = max(magnitude[top], magnitude[top + 1], magnitude[bottom], magnitude[bottom + 1]);
      if (peak < threshold) isSmooth[y * width + x] = 1;
    }
  }
  return findComponents(isSmooth, width, 1);
}

/** A sheet or a plate has things on it and a simple outline, unlike a tight pack of plain objects. */
function isContainer(pixels, size) {
  const contour = traceContour(createLabelMap([pixels], size), size.width, pixels[0]);
  const occupiedFraction = 1 - pixels.length / countEnclosedPixels(contour);
  return occupiedFraction >= MIN_OCCUPIED_FRACTION && computeCircularity(contour) >= MIN_SURFACE_CIRCULARITY;
}

function isSurface(pixels, size) {
  const fraction = pixels.length / (size.width * size.height);
  if (fraction >= MIN_SURFACE_FRACTION_AT_FRAME && isTouchingFrame(pixels, size)) return true;
  return fraction >= MIN_SURFACE_FRACTION && isContainer(pixels, size);
}

/**
 * Returns `quarterImage` as it would look without the objects. Large areas that no edge crosses are the surface,
 * with its vignetting, glare and soft shadows; the rest is interpolated from them.
 */
export function estimateBackground(quarterImage, halfGradient) {
  const smoothAreas = findSmoothAreas(quarterImage, halfGradient);
  const surfaces = smoothAreas.filter((pixels) => isSurface(pixels, quarterImage));
  // On a rough surface a faint object can pass as smooth, so the estimate averages over a wider area.
  const minSampleCount = Math.max(halfGradient.noise / PLAIN_SURFACE_NOISE, 1) ** 3;
  return inpaintImage(quarterImage, surfaces.length > 0 ? surfaces : smoothAreas, minSampleCount);
}

/** Returns the luma of `background` under the pixel `index` of the full-size `image`. */
export function getSurfaceLuma(background, image, index) {
  const row = Math.min((index / image.width) >> 2, background.height - 1);
  const column = Math.min((index % image.width) >> 2, background.width - 1);
  return background.luma[row * background.width + column];
}
