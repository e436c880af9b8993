import { listMaskPixels } from "../raster/pixels.js";
import { getSurfaceLuma } from "./estimateBackground.js";

const MAX_GAP_PX = 3;

/**
 * Returns `mask` with the thin gaps closed where a shiny object passes through the surface's own brightness.
 * A dark line between two light areas stays open, because it is the crease between two objects.
 */
export function bridgeGaps(mask, image, background) {
  const bridgedMask = mask.slice();
  const isDark = (index) => image.luma[index] < getSurfaceLuma(background, image, index);

  function bridgeFrom(startIndex, step) {
    for (let gapPx = 1; gapPx <= MAX_GAP_PX; gapPx++) {
      const endIndex = startIndex + (gapPx + 1) * step;
      if (mask[endIndex] !== 1) continue;
      if (!isDark(startIndex) && !isDark(endIndex)) return;
      for (let index = startIndex + step; index < endIndex; index += step) bridgedMask[index] = 1;
      return;
    }
  }

  const { width } = image;
  const pixels = listMaskPixels(mask);
  for (let position = 0, end = pixels.length; position < end; position++) {
    const index = pixels[position];
    if (mask[index + 1] === 0 && (index % width) + MAX_GAP_PX < width) bridgeFrom(index, 1);
    if (mask[index + width] === 0) bridgeFrom(index, width);
  }
  return bridgedMask;
}
