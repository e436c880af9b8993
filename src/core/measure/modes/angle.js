import { computeAngleDeg } from "../../geometry/angle.js";
import { createArcPoints, createCirclePoints } from "../../geometry/circle.js";
import {
  computeCrossProduct,
  computeDistance,
  computeDotProduct,
  normalizeVector,
  subtractVectors,
  translatePoint,
} from "../../geometry/vector.js";
import { convertToRadians } from "../../math/numbers.js";
import { computeElevation, projectOntoBase } from "../baseSurface.js";
import { createLoopEdges, createPathEdges } from "../shape.js";

const POINT_HINTS = [
  "Add a point on one arm of the angle",
  "Add a point at the corner",
  "Add a point on the other arm",
];
const SURFACE_HINTS = ["Add a point on the first surface", "Add a point on the second surface"];
const ARC_RADIUS_FRACTION = 0.45;
const GUIDE_LENGTH_M = 0.3;
const SURFACE_MARKER_RADIUS_M = 0.12;
// Surfaces within this angle of parallel meet too far away to draw their corner.
const MIN_CORNER_ANGLE_DEG = 5;

function createArmEdge(start, end, color) {
  return { start, end, color, value: { value: computeDistance(start, end), unit: "m" } };
}

/** Returns the two arms, their guide extensions, and the arc that carries the label `angle`. */
function createAngleEdges([firstEnd, vertex, secondEnd], angle) {
  const xAxis = normalizeVector(subtractVectors(firstEnd, vertex));
  const secondAxis = normalizeVector(subtractVectors(secondEnd, vertex));
  const yAxis = normalizeVector(computeCrossProduct(computeCrossProduct(xAxis, secondAxis), xAxis));
  const radiusM = ARC_RADIUS_FRACTION * Math.min(computeDistance(vertex, firstEnd), computeDistance(vertex, secondEnd));
  const arcPoints = createArcPoints({ origin: vertex, xAxis, yAxis }, radiusM, convertToRadians(angle.value));
  const arcEdges = createPathEdges(arcPoints, "purple");
  arcEdges[Math.floor(arcEdges.length / 2)].value = angle;

  return [
    ...arcEdges,
    createArmEdge(firstEnd, vertex, "blue"),
    createArmEdge(vertex, secondEnd, "pink"),
    { start: firstEnd, end: translatePoint(firstEnd, xAxis, GUIDE_LENGTH_M), color: "guide" },
    { start: secondEnd, end: translatePoint(secondEnd, secondAxis, GUIDE_LENGTH_M), color: "guide" },
  ];
}

function createAngleValues(angleDeg) {
  return [
    { label: "Angle", value: angleDeg, unit: "°" },
    { label: "Miter cut", value: (180 - angleDeg) / 2, unit: "°" },
  ];
}

function measurePointAngle({ points }) {
  if (points.length < 3) return { values: [], shape: { edges: createPathEdges(points, "blue"), faces: [] } };
  const [firstEnd, vertex, secondEnd] = points;
  const values = createAngleValues(
    computeAngleDeg(subtractVectors(firstEnd, vertex), subtractVectors(secondEnd, vertex)),
  );
  return { values, shape: { edges: createAngleEdges(points, values[0]), faces: [] } };
}

function measureSurfaceAngle({ points }) {
  const faces = points.map((center) =>
    createCirclePoints({ center, normal: center.normal, radiusM: SURFACE_MARKER_RADIUS_M }),
  );
  const markerEdges = faces.flatMap((face) => createLoopEdges(face, "guide"));
  if (points.length < 2) return { values: [], shape: { edges: markerEdges, faces } };

  const angleDeg = 180 - computeAngleDeg(points[0].normal, points[1].normal);
  const values = createAngleValues(angleDeg);
  const hasCorner = angleDeg > MIN_CORNER_ANGLE_DEG && angleDeg < 180 - MIN_CORNER_ANGLE_DEG;
  const cornerEdges = hasCorner ? createCornerEdges(points, values[0]) : [];
  return { values, shape: { edges: [...cornerEdges, ...markerEdges], faces } };
}

/** Draws the angle in the cross-section through `first` that is perpendicular to the surfaces' common line. */
function createCornerEdges([first, second], angle) {
  const commonAxis = normalizeVector(computeCrossProduct(first.normal, second.normal));
  const alongFirst = computeCrossProduct(commonAxis, first.normal);
  const offsetM = computeElevation(second, first, second.normal) / computeDotProduct(alongFirst, second.normal);
  const vertex = translatePoint(first, alongFirst, offsetM);
  const secondEnd = projectOntoBase(second, vertex, commonAxis);
  return [...createAngleEdges([first, vertex, secondEnd], angle), { start: secondEnd, end: second, color: "guide" }];
}

export const POINT_ANGLE_MODE = {
  label: "Three points",
  icon: "angle",
  unit: "°",
  isComplete: ({ points }) => points.length === POINT_HINTS.length,
  getHint: ({ points }) => POINT_HINTS[points.length],
  measureTrace: measurePointAngle,
};

export const SURFACE_ANGLE_MODE = {
  label: "Two surfaces",
  icon: "twoSurfaces",
  unit: "°",
  isComplete: ({ points }) => points.length === SURFACE_HINTS.length,
  getHint: ({ points }) => SURFACE_HINTS[points.length],
  resolvePoint: (trace, hit) => (hit?.normal ? hit : null),
  measureTrace: measureSurfaceAngle,
};
