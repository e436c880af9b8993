import { computeAngleDeg } from "../geometry/angle.js";
import { analyzeOutline } from "../geometry/outline.js";
import { convertToWorldPoint, fitPlane } from "../geometry/plane.js";
import { computePolygonArea } from "../geometry/polygon.js";
import {
  computeCrossProduct,
  computeDistance,
  computeDotProduct,
  interpolatePoints,
  normalizeVector,
  subtractVectors,
} from "../geometry/vector.js";
import { computeSum } from "../math/statistics.js";
import { createLengthValue } from "./shape.js";
import { MIN_OUTLINE_POINT_COUNT } from "./trace.js";

const SQUARE_TOLERANCE_DEG = 10;

export function getOutlineHint({ points }) {
  if (points.length === 0) return "Aim at a corner, then add a point";
  return "Add the next corner, or tap Done";
}

/**
 * Measures the outline at the start of `trace`. Returns {points, lengthValues, perimeterM, areaM2, shape}.
 * `points` and the values include typed lengths; `shape` stays on the traced points.
 * `areaM2` is null unless the outline is a simple polygon.
 * With `isRectangleAllowed`, a near-square outline of four points has a length and a width in place of its edges.
 */
export function measureOutline(trace, { isRectangleAllowed = true } = {}) {
  const tracedPoints = trace.points.slice(0, trace.outlineLength ?? trace.points.length);
  const resizeOutline = isRectangleAllowed && isRectangle(tracedPoints) ? resizeRectangle : scalePolygon;
  const { points, lengthValues } = resizeOutline(tracedPoints, trace);
  const edgeLengthsM = computeEdgeLengths(points);

  const analysis = points.length >= MIN_OUTLINE_POINT_COUNT ? analyzeOutline(points) : null;
  const isSimple = analysis !== null && !analysis.isCollinear && analysis.crossingEdgeIndices.length === 0;
  const edges = edgeLengthsM.map((lengthM, index) => ({
    start: tracedPoints[index],
    end: tracedPoints[(index + 1) % tracedPoints.length],
    color: analysis?.crossingEdgeIndices.includes(index) ? "error" : "blue",
    value: { value: lengthM, unit: "m" },
  }));

  return {
    points,
    lengthValues,
    perimeterM: computeSum(edgeLengthsM),
    areaM2: isSimple ? computePolygonArea(points) : null,
    shape: { edges, faces: isSimple ? [tracedPoints] : [] },
  };
}

function computeEdgeLengths(points) {
  const startPoints = points.length >= MIN_OUTLINE_POINT_COUNT ? points : points.slice(0, -1);
  return startPoints.map((start, index) => computeDistance(start, points[(index + 1) % points.length]));
}

function isRectangle(points) {
  if (points.length !== 4) return false;
  return points.every((corner, index) => {
    const toPrevious = subtractVectors(points[(index + 3) % 4], corner);
    const toNext = subtractVectors(points[(index + 1) % 4], corner);
    return Math.abs(computeAngleDeg(toPrevious, toNext) - 90) <= SQUARE_TOLERANCE_DEG;
  });
}

/** A typed length or width turns the outline into an exact rectangle. */
function resizeRectangle(points, trace) {
  const edgeLengthsM = computeEdgeLengths(points);
  const firstSideM = (edgeLengthsM[0] + edgeLengthsM[2]) / 2;
  const secondSideM = (edgeLengthsM[1] + edgeLengthsM[3]) / 2;
  const length = createLengthValue(trace, "Length", Math.max(firstSideM, secondSideM));
  const width = createLengthValue(trace, "Width", Math.min(firstSideM, secondSideM));
  if (!length.isTyped && !width.isTyped) return { points, lengthValues: [length, width] };

  const [firstSide, secondSide] = firstSideM >= secondSideM ? [length, width] : [width, length];
  const xAxis = normalizeVector(subtractVectors(points[1], points[0]));
  const yAxis = normalizeVector(computeCrossProduct(fitPlane(points).normal, xAxis));
  const x = firstSide.value;
  const y = secondSide.value * Math.sign(computeDotProduct(subtractVectors(points[3], points[0]), yAxis));
  const corners = [
    { x: 0, y: 0 },
    { x, y: 0 },
    { x, y },
    { x: 0, y },
  ];
  return {
    points: corners.map((corner) => convertToWorldPoint(corner, { origin: points[0], xAxis, yAxis })),
    lengthValues: [length, width],
  };
}

/** One typed edge scales the whole outline. Of several, the most recently typed one applies. */
function scalePolygon(points, { typedLengths }) {
  const edgeLengthsM = computeEdgeLengths(points);
  const labels = edgeLengthsM.map((_, index) => `Edge ${index + 1}`);
  const typedLabel = Object.keys(typedLengths)
    .filter((label) => labels.includes(label))
    .pop();
  const scale = typedLabel ? typedLengths[typedLabel] / edgeLengthsM[labels.indexOf(typedLabel)] : 1;
  const appliedTrace = { typedLengths: typedLabel ? { [typedLabel]: typedLengths[typedLabel] } : {} };

  return {
    points: typedLabel ? points.map((point) => interpolatePoints(points[0], point, scale)) : points,
    lengthValues: labels.map((label, index) => ({
      ...createLengthValue(appliedTrace, label, edgeLengthsM[index]),
      value: edgeLengthsM[index] * scale,
      isScaleReference: true,
    })),
  };
}
