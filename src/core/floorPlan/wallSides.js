import { isInsidePolygon } from "../geometry/outline.js";
import { computeDistance } from "../geometry/vector.js";
import { computeMidpoint, offsetSegment } from "./segment.js";

/** A side of a segment is the sign of the `offsetSegment` distance that moves toward it. */
const SIDES = [1, -1];

/** Returns the sides of `segment` that are inside one of `outlines` at `probeDistance` from its midpoint. */
export function listInnerSides(segment, outlines, probeDistance) {
  return SIDES.filter((side) => {
    const probePoint = computeMidpoint(offsetSegment(segment, side * probeDistance));
    return outlines.some((outline) => isInsidePolygon(probePoint, outline));
  });
}

/** Returns the side of `segment` that faces out of `outlines`, or else the side that faces away from `center`. */
export function findOuterSide(segment, { outlines, center }, probeDistance) {
  const innerSides = listInnerSides(segment, outlines, probeDistance);
  if (innerSides.length === 1) return -innerSides[0];

  const computeCenterDistance = (side) => computeDistance(computeMidpoint(offsetSegment(segment, side)), center);
  return computeCenterDistance(1) >= computeCenterDistance(-1) ? 1 : -1;
}
