import { listPathSegments } from "../../geometry/polygon.js";
import {
  addVectors,
  computeCrossProduct,
  computeDistance,
  normalizeVector,
  subtractVectors,
  translatePoint,
} from "../../geometry/vector.js";
import { computeElevation, findHeightPoint, getBaseNormal, projectOntoBase } from "../baseSurface.js";
import { createLabelledEdge, createLengthValue, createPathEdges, extrudeOutline } from "../shape.js";
import { createVolumeValues } from "./volumeValues.js";

const SIDES = [
  { label: "Width", color: "blue" },
  { label: "Depth", color: "pink" },
  { label: "Height", color: "purple" },
];

const HINTS = [
  "Aim at a bottom corner, then add a point",
  "Aim at the next corner for the width",
  "Aim at the back edge for the depth",
  "Aim at the top for the height",
];

/** Constrains each point so that the three sides are perpendicular. */
function resolveBoxPoint({ points }, hit, pose) {
  if (points.length === 0) return hit;
  const [origin, widthEnd, depthEnd] = points;
  const normal = getBaseNormal(origin);
  if (depthEnd) return findHeightPoint(depthEnd, normal, pose);
  if (!hit) return null;
  if (!widthEnd) return projectOntoBase(hit, origin, normal);

  const depthAxis = normalizeVector(computeCrossProduct(normal, subtractVectors(widthEnd, origin)));
  return { ...hit, ...translatePoint(widthEnd, depthAxis, computeElevation(hit, widthEnd, depthAxis)) };
}

function measureSides(trace) {
  const sideEdges = listPathSegments(trace.points).map(([start, end], index) => {
    const { label, color } = SIDES[index];
    return createLabelledEdge(start, end, createLengthValue(trace, label, computeDistance(start, end), color));
  });
  const wireframe = createWireframe(trace.points);
  return {
    values: sideEdges.map(({ value }) => value),
    shape: { edges: [...sideEdges, ...wireframe.edges], faces: wireframe.faces },
  };
}

function createWireframe([origin, widthEnd, depthEnd, top]) {
  if (!depthEnd) return { edges: [], faces: [] };
  const fourthCorner = addVectors(origin, subtractVectors(depthEnd, widthEnd));
  const baseFace = [origin, widthEnd, depthEnd, fourthCorner];
  const baseEdges = createPathEdges([depthEnd, fourthCorner, origin], "guide");
  if (!top) return { edges: baseEdges, faces: [baseFace] };

  const { topFace, edges } = extrudeOutline(baseFace, subtractVectors(top, depthEnd));
  return { edges: [...baseEdges, ...edges], faces: [baseFace, topFace] };
}

function measureBoxVolume(trace) {
  const { values, shape } = measureSides(trace);
  if (values.length < SIDES.length) return { values, shape };
  const [width, depth, height] = values;
  return { values: [...createVolumeValues(width.value * depth.value * height.value), ...values], shape };
}

export const DIMENSION_MODE = {
  label: "Dimension",
  unit: "m",
  isComplete: ({ points }) => points.length === HINTS.length,
  getHint: ({ points }) => HINTS[points.length],
  resolvePoint: resolveBoxPoint,
  measureTrace: measureSides,
};

export const BOX_MODE = {
  ...DIMENSION_MODE,
  label: "Box",
  icon: "dimension",
  unit: "m³",
  measureTrace: measureBoxVolume,
};
