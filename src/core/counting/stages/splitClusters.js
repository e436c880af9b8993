import { partitionRegion } from "../shapes/partitionRegion.js";
import { measureRegions } from "./measureRegions.js";

const MAX_CLUSTER_SOLIDITY = 0.97;
const MAX_PART_COUNT = 24;
const MAX_RESIDUAL = 0.8;

/** Returns the pixel lists of the objects in `shape`, or null if it is not a cluster of `template`. */
function findClusterParts(shape, template, width) {
  const partCount = Math.round(shape.area / template.area);
  if (shape.isCircle || partCount < 2 || partCount > MAX_PART_COUNT) return null;
  if (shape.solidity > MAX_CLUSTER_SOLIDITY || !template.matchesColor(shape)) return null;
  const { parts, residual } = partitionRegion(shape, partCount, template, width);
  return residual <= MAX_RESIDUAL ? parts : null;
}

/** Divides the `shapes` that hold several copies of `template` with no neck between them, like grains side by side. */
export function splitClusters(shapes, template, gradient) {
  const singleShapes = [];
  const clusterParts = [];
  for (const shape of shapes) {
    const parts = findClusterParts(shape, template, gradient.width);
    if (parts) clusterParts.push(...parts);
    else singleShapes.push(shape);
  }
  return [...singleShapes, ...measureRegions(clusterParts, gradient)];
}
