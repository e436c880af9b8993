import { findTypicalValue } from "../shapes/shape.js";

const CLEAN_OUTLINE_SUPPORT = 0.9;

// Ratios to the typical shape of the photo.
const MIN_AREA_RATIO = 0.1;
const MIN_CLEAN_STRENGTH_RATIO = 0.1;
const MIN_STRENGTH_RATIO = 0.3;

/** A clean outline may be faint. Any other must be distinct along most of its length, unlike that of a shadow. */
function isDistinct({ isCircle, edgeSupport, edgeStrength, weakEdgeStrength }, referenceStrength) {
  if (isCircle || edgeSupport >= CLEAN_OUTLINE_SUPPORT) {
    return edgeStrength > MIN_CLEAN_STRENGTH_RATIO * referenceStrength;
  }
  return (edgeStrength + weakEdgeStrength) / 2 > MIN_STRENGTH_RATIO * referenceStrength;
}

/** Returns `shapes` without the stains and crumbs: those that are much fainter or smaller than the typical one. */
export function rejectOutliers(shapes, { strictness }) {
  const referenceStrength = strictness * findTypicalValue(shapes, "edgeStrength");
  const distinctShapes = shapes.filter((shape) => isDistinct(shape, referenceStrength));
  const minArea = strictness * MIN_AREA_RATIO * findTypicalValue(distinctShapes, "area");
  return distinctShapes.filter(({ area }) => area > minArea);
}
