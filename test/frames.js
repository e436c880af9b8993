// Padding bytes that reach a sample would shift it toward mid gray.
const PADDING_LEVEL = 119;

/** Returns a PixelFrame whose pixels are `getColor(x, y)`, with `x` and `y` from 0 to 1. */
export function createFrame(getColor, { width = 120, height = 160, paddingByteCount = 0, channelOrder = "rgba" } = {}) {
  const bytesPerRow = 4 * width + paddingByteCount;
  const levels = new Uint8ClampedArray(bytesPerRow * height).fill(PADDING_LEVEL);
  const [redIndex, blueIndex] = channelOrder === "bgra" ? [2, 0] : [0, 2];
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const { red, green, blue } = getColor(column / width, row / height);
      const offset = row * bytesPerRow + 4 * column;
      levels[offset + redIndex] = red;
      levels[offset + 1] = green;
      levels[offset + blueIndex] = blue;
      levels[offset + 3] = 255;
    }
  }
  return { data: new Uint8Array(levels.buffer), width, height, bytesPerRow, channelOrder };
}
