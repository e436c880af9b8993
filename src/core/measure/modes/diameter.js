import { createCirclePoints } from "../../geometry/circle.js";
import {
  computeCrossProduct,
  computeDistance,
  computeMagnitude,
  createPlaneAxes,
  interpolatePoints,
  normalizeVector,
  subtractVectors,
  WORLD_UP,
} from "../../geometry/vector.js";
import { createLabelledEdge, createLengthValue, createLoopEdges, EMPTY_MEASUREMENT } from "../shape.js";

export const DIAMETER_HINTS = ["Aim at the rim, then add a point", "Aim at the opposite side of the rim"];

/** Returns {diameter, circlePoints, shape} for the circle across the first two points of `trace`. */
export function measureDisc(trace) {
  const [start, end] = trace.points;
  const measuredM = computeDistance(start, end);
  const diameter = createLengthValue(trace, "Diameter", measuredM);
  const center = interpolatePoints(start, end, 0.5);
  const circlePoints = createCirclePoints({ center, normal: findDiscNormal(start, end), radiusM: measuredM / 2 });
  const edges = [createLabelledEdge(start, end, diameter), ...createLoopEdges(circlePoints, "pink")];
  return { diameter, circlePoints, shape: { edges, faces: [circlePoints] } };
}

/** Returns the direction that is perpendicular to the diameter and nearest to the surface normal. */
function findDiscNormal(start, end) {
  const direction = normalizeVector(subtractVectors(end, start));
  const tangent = computeCrossProduct(start.normal ?? WORLD_UP, direction);
  if (computeMagnitude(tangent) === 0) return createPlaneAxes(direction).yAxis;
  return normalizeVector(computeCrossProduct(direction, tangent));
}

function measureCircumference(trace) {
  if (trace.points.length < 2) return EMPTY_MEASUREMENT;
  const { diameter, shape } = measureDisc(trace);
  return { values: [{ label: "Circumference", value: Math.PI * diameter.value, unit: "m" }, diameter], shape };
}

export const DIAMETER_MODE = {
  label: "Diameter",
  icon: "circumference",
  unit: "m",
  isComplete: ({ points }) => points.length === DIAMETER_HINTS.length,
  getHint: ({ points }) => DIAMETER_HINTS[points.length],
  measureTrace: measureCircumference,
};
