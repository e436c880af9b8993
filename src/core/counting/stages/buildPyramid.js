const LEVEL_COUNT = 4;

/**
 * @typedef {object} ColorImage
 * @property {number} width
 * @property {number} height
 * @property {Int16Array} luma 0 to 255.
 * @property {Int16Array} redChroma Red minus luma.
 * @property {Int16Array} blueChroma Blue minus luma.
 */

/** Applies a 3 × 3 binomial blur in place. The outermost pixels keep their values. */
function blurPlane(plane, width, height) {
  const rowSums = new Int16Array(plane.length);
  for (let index = 1, end = plane.length - 1; index < end; index++) {
    rowSums[index] = plane[index - 1] + 2 * plane[index] + plane[index + 1];
  }
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1, end = index + width - 2; index < end; index++) {
      plane[index] = (rowSums[index - width] + 2 * rowSums[index] + rowSums[index + width] + 8) >> 4;
    }
  }
}

function convertToColorImage({ data, width, height }) {
  const pixelCount = width * height;
  const luma = new Int16Array(pixelCount);
  const redChroma = new Int16Array(pixelCount);
  const blueChroma = new Int16Array(pixelCount);
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
    const red = data[offset];
    const blue = data[offset + 2];
    const gray = (77 * red + 150 * data[offset + 1] + 29 * blue) >> 8;
    luma[index] = gray;
    redChroma[index] = red - gray;
    blueChroma[index] = blue - gray;
  }
  blurPlane(luma, width, height);
  return { width, height, luma, redChroma, blueChroma };
}

function halveImage(image) {
  const sourceWidth = image.width;
  const width = image.width >> 1;
  const height = image.height >> 1;
  function halvePlane(plane) {
    const result = new Int16Array(width * height);
    for (let y = 0; y < height; y++) {
      let top = 2 * y * sourceWidth;
      let bottom = top + sourceWidth;
      for (let index = y * width, end = index + width; index < end; index++, top += 2, bottom += 2) {
        result[index] = (plane[top] + plane[top + 1] + plane[bottom] + plane[bottom + 1] + 2) >> 2;
      }
    }
    return result;
  }
  const [luma, redChroma, blueChroma] = [image.luma, image.redChroma, image.blueChroma].map(halvePlane);
  return { width, height, luma, redChroma, blueChroma };
}

/** Returns the RGBA `image` as ColorImages at full, half, quarter and eighth size. */
export function buildPyramid(image) {
  const levels = [convertToColorImage(image)];
  while (levels.length < LEVEL_COUNT) levels.push(halveImage(levels[levels.length - 1]));
  return levels;
}
