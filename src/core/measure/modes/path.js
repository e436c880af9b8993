import { listPathSegments } from "../../geometry/polygon.js";
import { computeDistance } from "../../geometry/vector.js";
import { computeSum } from "../../math/statistics.js";
import { createLabelledEdge, createLengthValue, EMPTY_MEASUREMENT } from "../shape.js";

function measurePath(trace) {
  const edges = listPathSegments(trace.points).map(([start, end], index) =>
    createLabelledEdge(start, end, createLengthValue(trace, `Segment ${index + 1}`, computeDistance(start, end))),
  );
  if (edges.length === 0) return EMPTY_MEASUREMENT;

  const segments = edges.map(({ value }) => value);
  const shape = { edges, faces: [] };
  // `typedLabel` keeps a typed length on the first segment when the path is extended.
  if (segments.length === 1) return { values: [{ ...segments[0], label: "Distance", typedLabel: "Segment 1" }], shape };

  const total = { label: "Total distance", value: computeSum(segments.map(({ value }) => value)), unit: "m" };
  return { values: [total, ...segments], shape };
}

export const PATH_MODE = {
  label: "Distance",
  unit: "m",
  isExtendable: true,
  isComplete: ({ points }) => points.length >= 2,
  getHint: ({ points }) =>
    points.length === 0 ? "Aim at the start, then add a point" : "Aim at the end, then add a point",
  measureTrace: measurePath,
};
