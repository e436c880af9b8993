import { createContext, use } from "react";

export const ImageRendererContext = createContext(null);

/**
 * Returns `renderImage({width, photo, content})`, which resolves to the URI of a temporary JPEG.
 * - `width`: in points.
 * - `photo` (optional): {uri, height, overlay, crop}. The photo covers `width` × `height`, `overlay` is an element
 *   drawn over it, and the optional `crop`, {top, height}, keeps only that band of both.
 * - `content` (optional): an element below the photo.
 */
export function useImageRenderer() {
  return use(ImageRendererContext);
}
