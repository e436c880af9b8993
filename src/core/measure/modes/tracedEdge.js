import { createCirclePoints, fitCircle } from "../../geometry/circle.js";
import { computePerimeter } from "../../geometry/polygon.js";
import { measureOutline } from "../measureOutline.js";
import { createLoopEdges } from "../shape.js";

// The largest RMS distance from the fitted circle, as a fraction of its radius, for points that lie on it.
const MAX_RELATIVE_FIT_ERROR = 0.04;
// Every triangle and rectangle fits a circle exactly.
const MIN_FIT_POINT_COUNT = 5;

function measureTracedEdge(trace) {
  const { points, lengthValues, perimeterM, areaM2, shape } = measureOutline(trace, { isRectangleAllowed: false });
  const circumference = { label: "Circumference", value: perimeterM, unit: "m" };
  const circle = areaM2 === null || points.length < MIN_FIT_POINT_COUNT ? null : fitCircle(trace.points);
  if (!circle || circle.rmsErrorM > circle.radiusM * MAX_RELATIVE_FIT_ERROR) {
    return { values: [circumference, ...lengthValues], shape, points };
  }

  const typedScale = perimeterM / computePerimeter(trace.points);
  const fittedCircle = { label: "Fitted circle", value: 2 * Math.PI * circle.radiusM * typedScale, unit: "m" };
  return {
    values: [circumference, fittedCircle, ...lengthValues],
    shape: { ...shape, edges: [...shape.edges, ...createLoopEdges(createCirclePoints(circle), "pink")] },
    points,
  };
}

export const TRACED_EDGE_MODE = {
  label: "Trace edge",
  icon: "tracedEdge",
  unit: "m",
  hasOutline: true,
  isComplete: ({ outlineLength }) => outlineLength !== null,
  getHint: ({ points }) =>
    points.length === 0 ? "Aim at the edge, then add a point" : "Follow the edge around, then tap Done",
  measureTrace: measureTracedEdge,
};
