import { computeSum, computeWeightedMedian } from "../../math/statistics.js";
import { averagePixels, fillPixels } from "../raster/pixels.js";

/**
 * @typedef {object} Shape A candidate object in pixel coordinates: a fitted circle or a region of the mask.
 * @property {boolean} isCircle
 * @property {number} x
 * @property {number} y
 * @property {number} majorRadiusPx
 * @property {number} minorRadiusPx
 * @property {number} area
 * @property {number[]} pixels
 * @property {{x: number, y: number}[]} contour
 * @property {number} edgeSupport The fraction of the contour that runs along an edge in the image.
 * @property {number} edgeStrength The median gradient across the contour.
 * @property {number} [weakEdgeStrength] The lower quartile of that gradient. This and the rest are for regions only.
 * @property {number} [angleRad] The direction of the major axis.
 * @property {number} [solidity] The fraction of its convex hull that the region fills.
 * @property {number} [frameFraction] The fraction of the contour that meets the frame of the image.
 * @property {number} [contactFraction] The fraction of the contour that meets other regions.
 */

/** A long, sharp, well-supported outline outweighs any number of specks. */
function computeEvidence({ area, edgeStrength, edgeSupport }) {
  return Math.sqrt(area) * edgeStrength * edgeSupport ** 2;
}

export function sumEvidence(shapes) {
  return computeSum(shapes.map(computeEvidence));
}

/** Returns the evidence-weighted median of `property` over `shapes`, or 0 if there are none. */
export function findTypicalValue(shapes, property) {
  return computeWeightedMedian(shapes, (shape) => shape[property], computeEvidence);
}

/** Returns a function that gives the fraction of a shape's area that `shapes` cover. */
export function createCoverageLookup(shapes, { width, height }) {
  const mask = new Uint8Array(width * height);
  for (const { pixels } of shapes) fillPixels(mask, pixels, 1);
  return (shape) => averagePixels(mask, shape.pixels);
}

/** Returns whether neither value exceeds `maxRatio` times the other. */
export function isWithinRatio(first, second, maxRatio) {
  return first <= maxRatio * second && second <= maxRatio * first;
}
