import { computeDistance, subtractVectors } from "../../geometry/vector.js";
import { findHeightPoint, getBaseNormal, projectOntoBase } from "../baseSurface.js";
import { createLabelledEdge, createLengthValue, EMPTY_MEASUREMENT, extrudeOutline } from "../shape.js";
import { DIAMETER_HINTS, measureDisc } from "./diameter.js";
import { createVolumeValues } from "./volumeValues.js";

const HINTS = [...DIAMETER_HINTS, "Aim at the other end for the height"];
const SIDE_EDGE_INTERVAL = 6;

function resolveCylinderPoint({ points: [start, end] }, hit, pose) {
  if (!start) return hit;
  if (end) return findHeightPoint(end, getBaseNormal(start), pose);
  return hit && projectOntoBase(hit, start, getBaseNormal(start));
}

function measureCylinder(trace) {
  const [, diameterEnd, top] = trace.points;
  if (!diameterEnd) return EMPTY_MEASUREMENT;
  const { diameter, circlePoints, shape } = measureDisc(trace);
  if (!top) return { values: [diameter], shape };

  const height = createLengthValue(trace, "Height", computeDistance(diameterEnd, top), "purple");
  const { topFace, edges } = extrudeOutline(circlePoints, subtractVectors(top, diameterEnd), SIDE_EDGE_INTERVAL);
  return {
    values: [...createVolumeValues(Math.PI * (diameter.value / 2) ** 2 * height.value), diameter, height],
    shape: {
      edges: [...shape.edges, createLabelledEdge(diameterEnd, top, height), ...edges],
      faces: [...shape.faces, topFace],
    },
  };
}

export const CYLINDER_MODE = {
  label: "Cylinder",
  icon: "volume",
  unit: "m³",
  isComplete: ({ points }) => points.length === HINTS.length,
  getHint: ({ points }) => HINTS[points.length],
  resolvePoint: resolveCylinderPoint,
  measureTrace: measureCylinder,
};
