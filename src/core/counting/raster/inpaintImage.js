function createGrid(width, height) {
  const [weight, luma, redChroma, blueChroma] = Array.from({ length: 4 }, () => new Float32Array(width * height));
  return { width, height, weight, luma, redChroma, blueChroma };
}

function createHalfSizeGrid({ width, height }) {
  return createGrid(Math.ceil(width / 2), Math.ceil(height / 2));
}

function addToParent(plane, parentPlane, { width, height }) {
  const parentWidth = Math.ceil(width / 2);
  for (let y = 0, index = 0; y < height; y++) {
    const parentRow = (y >> 1) * parentWidth;
    for (let x = 0; x < width; x++, index++) parentPlane[parentRow + (x >> 1)] += plane[index];
  }
}

const FULL_WEIGHT = 4;

/** Converts the sums in `plane` to means. A cell with too few samples takes the rest from `parentPlane`. */
function blendWithParent(plane, parentPlane, { width, height, weight }) {
  const { min, max } = Math;
  const parentWidth = Math.ceil(width / 2);
  for (let y = 0, index = 0; y < height; y++) {
    const upperRow = (max(y - 1, 0) >> 1) * parentWidth;
    const lowerRow = (min(y + 1, height - 1) >> 1) * parentWidth;
    for (let x = 0; x < width; x++, index++) {
      const sampleCount = weight[index];
      if (sampleCount >= FULL_WEIGHT) {
        plane[index] /= sampleCount;
        continue;
      }
      const left = x > 0 ? (x - 1) >> 1 : 0;
      const right = x < width - 1 ? (x + 1) >> 1 : x >> 1;
      const upperSum = parentPlane[upperRow + left] + parentPlane[upperRow + right];
      const lowerSum = parentPlane[lowerRow + left] + parentPlane[lowerRow + right];
      plane[index] = (plane[index] + ((FULL_WEIGHT - sampleCount) * (upperSum + lowerSum)) / 4) / FULL_WEIGHT;
    }
  }
}

const CHANNELS = ["luma", "redChroma", "blueChroma"];

function fillGrid(grid) {
  const parent = createHalfSizeGrid(grid);
  if (grid.weight.length > 1) {
    for (const channel of ["weight", ...CHANNELS]) addToParent(grid[channel], parent[channel], grid);
    fillGrid(parent);
  }
  for (const channel of CHANNELS) blendWithParent(grid[channel], parent[channel], grid);
}

/** Returns `image` at half size, with every pixel outside `knownAreas` filled by push-pull interpolation. */
export function inpaintImage(image, knownAreas) {
  const { width, luma, redChroma, blueChroma } = image;
  const grid = createHalfSizeGrid(image);
  for (const pixels of knownAreas) {
    for (let position = 0, end = pixels.length; position < end; position++) {
      const index = pixels[position];
      const cell = ((index / width) >> 1) * grid.width + ((index % width) >> 1);
      grid.weight[cell]++;
      grid.luma[cell] += luma[index];
      grid.redChroma[cell] += redChroma[index];
      grid.blueChroma[cell] += blueChroma[index];
    }
  }
  fillGrid(grid);
  return grid;
}
