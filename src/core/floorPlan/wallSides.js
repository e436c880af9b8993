import { isInsidePolygon } from "../geometry/outline.js";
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

/** Returns the side of `segment` that faces away from `outlines`, or null unless exactly one side does. */
export function findOuterSide(segment, outlines, probeDistance) {
  const innerSides = listInnerSides(segment, outlines, probeDistance);
  return innerSides.length === 1 ? -innerSides[0] : null;
}
