const CHANNELS = ["luma", "redChroma", "blueChroma"];

/** Each cell holds the number of known pixels that it covers, and the sum of their values in each channel. */
function createGrid(width, height) {
  const [sampleCounts, luma, redChroma, blueChroma] = Array.from({ length: 4 }, () => new Float32Array(width * height));
  return { width, height, sampleCounts, luma, redChroma, blueChroma };
}

function addToParent(plane, parentPlane, { width, height }) {
  const parentWidth = Math.ceil(width / 2);
  for (let y = 0, index = 0; y < height; y++) {
    const parentRow = (y >> 1) * parentWidth;
    for (let x = 0; x < width; x++, index++) parentPlane[parentRow + (x >> 1)] += plane[index];
  }
}

/** Converts the sums in `plane` to means. A cell with too few samples takes the rest from `parentPlane`. */
function blendWithParent(plane, parentPlane, { width, height, sampleCounts }, minSampleCount) {
  const parentWidth = Math.ceil(width / 2);
  for (let y = 0, index = 0; y < height; y++) {
    const upperRow = (Math.max(y - 1, 0) >> 1) * parentWidth;
    const lowerRow = (Math.min(y + 1, height - 1) >> 1) * parentWidth;
    for (let x = 0; x < width; x++, index++) {
      const sampleCount = sampleCounts[index];
      if (sampleCount >= minSampleCount) {
        plane[index] /= sampleCount;
        continue;
      }
      const left = x > 0 ? (x - 1) >> 1 : 0;
      const right = x < width - 1 ? (x + 1) >> 1 : x >> 1;
      const upperSum = parentPlane[upperRow + left] + parentPlane[upperRow + right];
      const lowerSum = parentPlane[lowerRow + left] + parentPlane[lowerRow + right];
      const parentMean = (upperSum + lowerSum) / 4;
      plane[index] = (plane[index] + (minSampleCount - sampleCount) * parentMean) / minSampleCount;
    }
  }
}

function fillGrid(grid, minSampleCount) {
  if (grid.sampleCounts.length <= 1) {
    for (const channel of CHANNELS) grid[channel][0] /= Math.max(grid.sampleCounts[0], 1);
    return;
  }
  const parent = createGrid(Math.ceil(grid.width / 2), Math.ceil(grid.height / 2));
  for (const name of ["sampleCounts", ...CHANNELS]) addToParent(grid[name], parent[name], grid);
  fillGrid(parent, minSampleCount);
  for (const channel of CHANNELS) blendWithParent(grid[channel], parent[channel], grid, minSampleCount);
}

/**
 * Returns the ColorImage `image` with every pixel outside `knownAreas` filled by push-pull interpolation.
 * Each result pixel averages at least `minSampleCount` known pixels.
 */
export function inpaintImage(image, knownAreas, minSampleCount) {
  const grid = createGrid(image.width, image.height);
  for (const pixels of knownAreas) {
    for (let position = 0, end = pixels.length; position < end; position++) {
      const index = pixels[position];
      grid.sampleCounts[index] = 1;
      grid.luma[index] = image.luma[index];
      grid.redChroma[index] = image.redChroma[index];
      grid.blueChroma[index] = image.blueChroma[index];
    }
  }
  fillGrid(grid, minSampleCount);
  return grid;
}
