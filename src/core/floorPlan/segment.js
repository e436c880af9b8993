import { computeOrientation } from "../geometry/outline.js";
import { listPolygonEdges } from "../geometry/polygon.js";
import {
  computeDistance,
  interpolatePoints,
  normalizeVector,
  subtractVectors,
  translatePoint,
} from "../geometry/vector.js";
import { clampValue, convertToDegrees } from "../math/numbers.js";
import { createPlanPoint } from "./planSpace.js";

/** @typedef {{start: PlanPoint, end: PlanPoint}} Segment */

// Above −90°, so that the labels of all nearly vertical walls read in the same direction.
const MIN_TEXT_ANGLE_DEG = -80;

export function listOutlineSegments(outline) {
  return listPolygonEdges(outline).map(([start, end]) => ({ start, end }));
}

export function computeLength({ start, end }) {
  return computeDistance(start, end);
}

export function computeMidpoint({ start, end }) {
  return interpolatePoints(start, end, 0.5);
}

export function computeDirection({ start, end }) {
  return normalizeVector(subtractVectors(end, start));
}

/** Returns the counterclockwise angle of text along `direction` that reads from the bottom or the right of the page. */
export function computeTextAngleDeg({ x, y }) {
  const angleDeg = convertToDegrees(Math.atan2(y, x));
  return ((angleDeg - MIN_TEXT_ANGLE_DEG + 360) % 180) + MIN_TEXT_ANGLE_DEG;
}

/** Returns the part of a segment between two fractions of its length. */
export function sliceSegment({ start, end }, startFraction, endFraction) {
  return { start: interpolatePoints(start, end, startFraction), end: interpolatePoints(start, end, endFraction) };
}

/** Returns the segment from `center - direction * distance` to `center + direction * distance`. */
export function createCenteredSegment(center, direction, distance) {
  return { start: translatePoint(center, direction, -distance), end: translatePoint(center, direction, distance) };
}

/** Returns the segment of `length` with the midpoint and direction of `segment`. */
export function resizeSegment(segment, length) {
  return createCenteredSegment(computeMidpoint(segment), computeDirection(segment), length / 2);
}

/** Moves `segment` sideways. A positive `distance` moves a segment that points along +x toward +y. */
export function offsetSegment(segment, distance) {
  const { x, y } = computeDirection(segment);
  const normal = createPlanPoint(-y, x);
  return { start: translatePoint(segment.start, normal, distance), end: translatePoint(segment.end, normal, distance) };
}

/** Returns the fraction of a segment's length, from 0 to 1, at which it is nearest to `point`. */
export function findNearestFraction(point, { start, end }) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return 0;
  return clampValue(((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength, 0, 1);
}

export function computePointDistance(point, segment) {
  const { start, end } = segment;
  const fraction = findNearestFraction(point, segment);
  return Math.hypot(start.x + fraction * (end.x - start.x) - point.x, start.y + fraction * (end.y - start.y) - point.y);
}

export function findNearestSegment(point, segments) {
  const distances = segments.map((segment) => computePointDistance(point, segment));
  return segments[distances.indexOf(Math.min(...distances))];
}

/** Returns the point where the infinite lines through two segments cross, or null if they are parallel. */
export function findLineIntersection(a, b) {
  const startSide = computeOrientation(b.start, b.end, a.start);
  const endSide = computeOrientation(b.start, b.end, a.end);
  return startSide === endSide ? null : interpolatePoints(a.start, a.end, startSide / (startSide - endSide));
}

export function computeSegmentDistance(a, b) {
  if (isCrossingLine(a, b) && isCrossingLine(b, a)) return 0;
  return Math.min(
    computePointDistance(a.start, b),
    computePointDistance(a.end, b),
    computePointDistance(b.start, a),
    computePointDistance(b.end, a),
  );
}

function isCrossingLine({ start, end }, line) {
  return computeOrientation(line.start, line.end, start) * computeOrientation(line.start, line.end, end) < 0;
}
