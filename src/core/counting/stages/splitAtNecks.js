import { computeDistanceMap, DISTANCE_UNITS_PER_PX } from "../raster/computeDistanceMap.js";
import { listMaskPixels } from "../raster/pixels.js";

const MIN_NECK_DEPTH_PX = 1.1;
const MIN_THICKNESS_RATIO = 0.25;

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
function mergeUnlessNeck(basins, firstLabel, secondLabel, saddle, maxNeckRatio) {
  const first = basins[findRoot(basins, firstLabel)];
  const second = basins[findRoot(basins, secondLabel)];
  if (first === second) return;
  const [lower, higher] = first.peak <= second.peak ? [first, second] : [second, first];
  const isNeck =
    saddle <= maxNeckRatio * lower.peak && lower.peak - saddle >= MIN_NECK_DEPTH_PX * DISTANCE_UNITS_PER_PX;
  if (!isNeck) lower.parent = higher.parent;
}

/** Returns the diagonal neighbor through which the climb from a square corner continues, or else `index`. */
function findHigherDiagonal(distances, index, width) {
  for (let row = index - width; row <= index + width; row += 2 * width) {
    if (distances[row - 1] > distances[index]) return row - 1;
    if (distances[row + 1] > distances[index]) return row + 1;
  }
  return index;
}

/**
 * Labels `pixels` from the largest distance down. Each joins the basin of its highest neighbor, or starts one.
 * `ridgeDistances` holds the distance at which the climb from each pixel levels off: half the local thickness.
 */
function floodBasins(pixels, distances, width, maxNeckRatio) {
  const offsets = [-1, 1, -width, width];
  const labels = new Int32Array(distances.length);
  const ridgeDistances = distances.slice();
  const basins = [{ parent: 0, peak: 0 }];
  const pixelsByDistance = groupPixels(pixels, distances);
  for (let distance = pixelsByDistance.length - 1; distance > 0; distance--) {
    const levelPixels = pixelsByDistance[distance] ?? [];
    for (let position = 0, end = levelPixels.length; position < end; position++) {
      const index = levelPixels[position];
      const horizontal = distances[index - 1] >= distances[index + 1] ? index - 1 : index + 1;
      const vertical = distances[index - width] >= distances[index + width] ? index - width : index + width;
      const highest = distances[horizontal] > distances[vertical] ? horizontal : vertical;
      const uphill = distances[highest] > distance ? highest : findHigherDiagonal(distances, index, width);
      ridgeDistances[index] = ridgeDistances[uphill];

      let label = basins[labels[highest]].parent;
      if (label === 0) {
        label = basins.length;
        basins.push({ parent: label, peak: distance });
      }
      labels[index] = label;
      for (let side = 0; side < 4; side++) {
        const otherLabel = labels[index + offsets[side]];
        if (otherLabel !== 0 && otherLabel !== label) {
          mergeUnlessNeck(basins, label, otherLabel, distance, maxNeckRatio);
        }
      }
    }
  }
  return { labels, basins, ridgeDistances };
}

/**
 * Returns the pixel indices of each object in `mask`, by a watershed on the distance transform. Touching objects
 * separate at the neck between them, while a long object, which has no neck, stays whole.
 */
export function splitAtNecks(mask, size, { maxNeckRatio }) {
  const pixels = listMaskPixels(mask);
  const { labels, basins, ridgeDistances } = floodBasins(
    pixels,
    computeDistanceMap(pixels, size),
    size.width,
    maxNeckRatio,
  );
  const roots = basins.map((_, label) => findRoot(basins, label));
  for (let position = 0, end = pixels.length; position < end; position++) {
    const index = pixels[position];
    const root = roots[labels[index]];
    // A seam or a ruled line that runs under an object is far thinner than the object, and is cut off.
    labels[index] = ridgeDistances[index] >= MIN_THICKNESS_RATIO * basins[root].peak ? root : 0;
  }
  return groupPixels(pixels, labels).slice(1).filter(Boolean);
}
