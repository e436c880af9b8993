/** Returns the {left, top, width, height} of `image` centered in `viewSize`. `resizeMode` is "contain" or "cover". */
export function computeImageRect(image, viewSize, resizeMode) {
  const selectScale = resizeMode === "cover" ? Math.max : Math.min;
  const scale = selectScale(viewSize.width / image.width, viewSize.height / image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  return { left: (viewSize.width - width) / 2, top: (viewSize.height - height) / 2, width, height };
}
