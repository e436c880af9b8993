import { createContext, use } from "react";

export const ImageRendererContext = createContext(null);

/**
 * Returns `renderImage({width, photo, content})`, which resolves to the URI of a temporary JPEG.
 * - `width`: in points.
 * - `photo` (optional): {uri, height, overlay, resizeMode}. `overlay` is an element drawn over the photo, which
 *   covers `width` × `height` unless `resizeMode` is "contain".
 * - `content` (optional): an element below the photo.
 */
export function useImageRenderer() {
  return use(ImageRendererContext);
}
