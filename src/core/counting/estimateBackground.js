import { findComponents } from "./raster/findComponents.js";
import { inpaintImage } from "./raster/inpaintImage.js";

const MIN_EDGE_MAGNITUDE = 7;
const EDGE_NOISE_FACTOR = 2.5;
const MIN_SURFACE_FRACTION = 0.08;
const MIN_BORDER_SURFACE_FRACTION = 0.01;

function findSmoothAreas({ width, magnitude, noise }) {
  const threshold = Math.max(MIN_EDGE_MAGNITUDE, EDGE_NOISE_FACTOR * noise);
  const isSmooth = new Uint8Array(magnitude.length);
  for (let index = 0, end = magnitude.length; index < end; index++) {
    if (magnitude[index] < threshold) isSmooth[index] = 1;
  }
  return findComponents(isSmooth, width, 1);
}

function isSurface(pixels, { width, height }) {
  const fraction = pixels.length / (width * height);
  if (fraction >= MIN_SURFACE_FRACTION) return true;
  if (fraction < MIN_BORDER_SURFACE_FRACTION) return false;
  return pixels.some((index) => {
    const x = index % width;
    return x === 1 || x === width - 2 || index < 2 * width || index >= (height - 2) * width;
  });
}

/**
 * Returns `image` as it would look without the objects. Large areas that no edge crosses are the surface, with its
 * vignetting, glare and soft shadows; the rest is interpolated from them.
 */
export function estimateBackground(image, gradient) {
  const smoothAreas = findSmoothAreas(gradient);
  const surfaces = smoothAreas.filter((pixels) => isSurface(pixels, image));
  return inpaintImage(image, surfaces.length > 0 ? surfaces : smoothAreas);
}
