// A list of `pixels` holds indices into a row-major plane. Loops over pixels are indexed because Hermes has no JIT:
// an iterator or a callback costs several times more.

const MIN_SAMPLE_COUNT = 100;

/** Returns the pixels at which `mask` is 1, in ascending order. */
export function listMaskPixels(mask) {
  const pixels = new Int32Array(mask.length);
  let pixelCount = 0;
  for (let index = 0, end = mask.length; index < end; index++) {
    if (mask[index] === 1) pixels[pixelCount++] = index;
  }
  return pixels.subarray(0, pixelCount);
}

export function fillPixels(plane, pixels, value) {
  for (let position = 0, end = pixels.length; position < end; position++) plane[pixels[position]] = value;
}

/** Returns the mean of `plane` over an even sample of `pixels`. For a mask, that is the fraction that it covers. */
export function averagePixels(plane, pixels) {
  const stride = Math.max(Math.floor(pixels.length / MIN_SAMPLE_COUNT), 1);
  let sum = 0;
  for (let position = 0, end = pixels.length; position < end; position += stride) sum += plane[pixels[position]];
  return sum / Math.ceil(pixels.length / stride);
}

/** Returns a plane that holds n + 1 at the pixels of `pixelLists[n]`, and 0 elsewhere. */
export function createLabelMap(pixelLists, { width, height }) {
  const labels = new Int32Array(width * height);
  pixelLists.forEach((pixels, listIndex) => fillPixels(labels, pixels, listIndex + 1));
  return labels;
}

/** Returns whether a point is on or next to the outermost pixels, which no mask includes. */
export function isAtFrame(x, y, { width, height }) {
  return x <= 1 || y <= 1 || x >= width - 2 || y >= height - 2;
}

export function isTouchingFrame(pixels, size) {
  return pixels.some((index) => isAtFrame(index % size.width, Math.floor(index / size.width), size));
}
