import { computeCentroid } from "../geometry/vector.js";
import { createPlanPoint, listPlanPoints, mapPlanPoints } from "./planSpace.js";
import { computeDirection, computeLength, listOutlineSegments } from "./segment.js";

/** Rotates a plan in plan space so that its longest wall, or else outline edge, is horizontal and in the upper half. */
export function orientPlan(plan) {
  const edges = plan.walls.length > 0 ? plan.walls : plan.outlines.flatMap(listOutlineSegments);
  const longestEdge = edges.reduce((longest, edge) => (computeLength(edge) > computeLength(longest) ? edge : longest));
  const direction = computeDirection(longestEdge);
  const angleRad = -Math.atan2(direction.y, direction.x);
  const centroid = computeCentroid(listPlanPoints(plan));
  const isInUpperHalf = rotatePoint(longestEdge.start, angleRad).y >= rotatePoint(centroid, angleRad).y;
  return rotatePlan(plan, isInUpperHalf ? angleRad : angleRad + Math.PI);
}

/** Rotates a plan in plan space counterclockwise about the origin. */
export function rotatePlan(plan, angleRad) {
  return mapPlanPoints(plan, (point) => rotatePoint(point, angleRad));
}

function rotatePoint({ x, y }, angleRad) {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  return createPlanPoint(x * cosine - y * sine, x * sine + y * cosine);
}
