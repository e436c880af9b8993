import { analyzeOutline, isInsidePolygon } from "../../geometry/outline.js";
import { convertToPlanePoint, fitPlane } from "../../geometry/plane.js";
import { scaleVector } from "../../geometry/vector.js";
import { computeMean } from "../../math/statistics.js";
import { computeElevation, findHeightPoint, projectOntoBase } from "../baseSurface.js";
import { getOutlineHint, measureOutline } from "../measureOutline.js";
import { createLabelledEdge, createLengthValue, extrudeOutline } from "../shape.js";
import { createVolumeValues } from "./volumeValues.js";

// A hit nearer to the base than this is the base surface, seen through an undetected top.
const MIN_TOP_ELEVATION_M = 0.02;

/** A height is taken where the aim hits the top, or else on a line from the center of the base. */
function resolveIrregularPoint({ points, outlineLength }, hit, pose) {
  if (outlineLength === null) return hit;
  const { plane, vertices } = analyzeOutline(points.slice(0, outlineLength));
  const isHitOnTop =
    hit !== null &&
    computeElevation(hit, plane.origin, plane.normal) > MIN_TOP_ELEVATION_M &&
    isInsidePolygon(convertToPlanePoint(hit, plane), vertices);
  return isHitOnTop ? hit : findHeightPoint({ ...points[0], ...plane.origin }, plane.normal, pose);
}

function measureIrregularVolume(trace) {
  const base = measureOutline(trace);
  if (base.areaM2 === null) return { values: [], shape: base.shape };
  const baseArea = { label: "Base area", value: base.areaM2, unit: "m²" };
  const topPoints = trace.points.slice(base.points.length);
  if (topPoints.length === 0) return { values: [baseArea], shape: base.shape };

  const basePoints = trace.points.slice(0, base.points.length);
  const { origin, normal } = fitPlane(basePoints);
  const elevationsM = topPoints.map((top) => computeElevation(top, origin, normal));
  const heights = elevationsM.map((elevationM, index) =>
    createLengthValue(trace, `Height ${index + 1}`, Math.abs(elevationM), "purple"),
  );
  const meanHeight = { label: "Mean height", value: computeMean(heights.map(({ value }) => value)), unit: "m" };

  const heightEdges = topPoints.map((top, index) =>
    createLabelledEdge(projectOntoBase(top, origin, normal), top, heights[index]),
  );
  const { topFace, edges } = extrudeOutline(basePoints, scaleVector(normal, computeMean(elevationsM)));
  return {
    values: [
      ...createVolumeValues(baseArea.value * meanHeight.value),
      baseArea,
      meanHeight,
      ...heights,
      ...base.lengthValues,
    ],
    shape: { edges: [...heightEdges, ...base.shape.edges, ...edges], faces: [basePoints, topFace] },
  };
}

export const IRREGULAR_MODE = {
  label: "Irregular",
  icon: "irregularShape",
  unit: "m³",
  hasOutline: true,
  isExtendable: true,
  isComplete: ({ points, outlineLength }) => outlineLength !== null && points.length > outlineLength,
  getHint: (trace) => (trace.outlineLength === null ? getOutlineHint(trace) : "Aim at the top for a height"),
  resolvePoint: resolveIrregularPoint,
  measureTrace: measureIrregularVolume,
};
