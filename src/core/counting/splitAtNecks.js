import { computeDistanceMap, DISTANCE_UNITS_PER_PX } from "./raster/computeDistanceMap.js";

const MAX_NECK_RATIO = 0.75;
const MIN_NECK_DEPTH_PX = 0.9;

function listPixels(mask) {
  const pixels = new Int32Array(mask.length);
  let pixelCount = 0;
  for (let index = 0, end = mask.length; index < end; index++) {
    if (mask[index] === 1) pixels[pixelCount++] = index;
  }
  return pixels.subarray(0, pixelCount);
}

/** Returns a sparse array that holds, at each value of `plane`, the `pixels` with that value. */
function groupPixels(pixels, plane) {
  const groups = [];
  for (let position = 0, end = pixels.length; position < end; position++) {
    const index = pixels[position];
    (groups[plane[index]] ??= []).push(index);
  }
  return groups;
}

function findRoot(basins, label) {
  let root = label;
  while (basins[root].parent !== root) root = basins[root].parent;
  basins[label].parent = root;
  return root;
}

/** Merges two basins that meet at `saddle`, unless the shape is clearly narrower there than at both peaks. */
function mergeUnlessNeck(basins, firstLabel, secondLabel, saddle) {
  const first = basins[findRoot(basins, firstLabel)];
  const second = basins[findRoot(basins, secondLabel)];
  if (first === second) return;
  const [lower, higher] = first.peak < second.peak ? [first, second] : [second, first];
  const isNeck =
    saddle <= MAX_NECK_RATIO * lower.peak && lower.peak - saddle >= MIN_NECK_DEPTH_PX * DISTANCE_UNITS_PER_PX;
  if (!isNeck) lower.parent = higher.parent;
}

/** Labels `pixels` from the largest distance down. Each joins the basin of its highest labeled neighbor. */
function floodBasins(pixels, distances, width) {
  const offsets = [-1, 1, -width, width];
  const labels = new Int32Array(distances.length);
  const basins = [{ parent: 0, peak: 0 }];
  const pixelsByDistance = groupPixels(pixels, distances);
  for (let distance = pixelsByDistance.length - 1; distance > 0; distance--) {
    const levelPixels = pixelsByDistance[distance] ?? [];
    for (let position = 0, end = levelPixels.length; position < end; position++) {
      const index = levelPixels[position];
      let label = 0;
      let highestDistance = 0;
      for (let side = 0; side < 4; side++) {
        const neighbor = index + offsets[side];
        const neighborLabel = labels[neighbor];
        if (neighborLabel === 0 || neighborLabel === label) continue;
        if (label !== 0) mergeUnlessNeck(basins, label, neighborLabel, distance);
        if (distances[neighbor] > highestDistance) {
          highestDistance = distances[neighbor];
          label = basins[neighborLabel].parent;
        }
      }
      if (label === 0) {
        label = basins.length;
        basins.push({ parent: label, peak: distance });
      }
      labels[index] = label;
    }
  }
  return { labels, basins };
}

/**
 * Returns the pixel indexes of each object in `mask`, by a watershed on the distance transform. Touching objects
 * separate at the neck between them, while a long object, which has no neck, stays whole.
 */
export function splitAtNecks(mask, size) {
  const pixels = listPixels(mask);
  const { labels, basins } = floodBasins(pixels, computeDistanceMap(pixels, size), size.width);
  const roots = basins.map((_, label) => findRoot(basins, label));
  for (let position = 0, end = pixels.length; position < end; position++) {
    const index = pixels[position];
    labels[index] = roots[labels[index]];
  }
  return groupPixels(pixels, labels).filter(Boolean);
}
