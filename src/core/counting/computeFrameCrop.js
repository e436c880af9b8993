import { computeImageRect } from "../geometry/imageFit.js";
import { clampValue } from "../math/numbers.js";

/**
 * Returns the {originX, originY, width, height} in pixels of the part of `still` that was inside `frame`.
 * `frame` is a full-width band, {top, height} in points, of a camera preview that covers `previewSize`.
 */
export function computeFrameCrop(still, previewSize, frame) {
  const imageRect = computeImageRect(still, previewSize, "cover");
  const pixelsPerPt = still.width / imageRect.width;
  const convertX = (xPt) => clampValue(Math.round((xPt - imageRect.left) * pixelsPerPt), 0, still.width);
  const convertY = (yPt) => clampValue(Math.round((yPt - imageRect.top) * pixelsPerPt), 0, still.height);

  const originX = convertX(0);
  const originY = convertY(frame.top);
  return {
    originX,
    originY,
    width: convertX(previewSize.width) - originX,
    height: convertY(frame.top + frame.height) - originY,
  };
}
