import { analyzeOutline } from "../geometry/outline.js";
import { fitPlane } from "../geometry/plane.js";
import { convertToRadians } from "../math/numbers.js";
import { computeElevation } from "./baseSurface.js";

/**
 * @typedef {Point3 & {source: "depth" | "plane" | "estimate", normal: Point3 | null}} Hit
 *
 * @typedef {object} Trace Everything that the user has entered for one measurement.
 * @property {Mode} mode
 * @property {Hit[]} points
 * @property {number | null} outlineLength The number of leading points in the closed outline, or null until closed.
 * @property {Object<string, number>} typedLengths Meters, by the label of the value that they replace.
 * @property {number | null} sessionId The AR session whose world origin `points` are relative to.
 *
 * @typedef {object} Mode One way of measuring. See modes/.
 * @property {string} label
 * @property {string} [icon]
 * @property {string} unit The canonical unit of the headline value.
 * @property {boolean} [hasOutline] It starts with an outline that the user closes.
 * @property {boolean} [needsDepthWhenVertical]
 * @property {boolean} [isExtendable] It accepts more points after it is complete.
 * @property {(trace: Trace) => boolean} isComplete
 * @property {(trace: Trace) => string} getHint
 * @property {(trace: Trace, hit: Hit | null, pose: CameraPose | null) => Hit | null} [resolvePoint]
 *   Returns the next point for the current aim. The default is the hit itself.
 * @property {(trace: Trace) => {values: ValueItem[], shape: Shape, points?: Point3[]}} measureTrace
 *   Also accepts an incomplete trace. A value with a `color` is a length that the user can type.
 *   `points` replaces the trace's points in the record.
 */

export const MIN_OUTLINE_POINT_COUNT = 3;
const MAX_PLANE_DISTANCE_M = 0.05;
/** A surface more than 60° from horizontal counts as vertical. */
export const MIN_LEVEL_NORMAL_Y = Math.cos(convertToRadians(60));

export function createTrace(mode) {
  return { mode, points: [], outlineLength: null, typedLengths: {}, sessionId: null };
}

export function isTraceComplete(trace) {
  return trace.mode.isComplete(trace);
}

export function isTracingOutline(trace) {
  return trace.mode.hasOutline === true && trace.outlineLength === null;
}

/** Returns why the outline cannot be closed ("tooFewPoints", "collinear", "crossed" or "vertical"), or null. */
export function findOutlineProblem({ mode, points }, hasDepthScanner) {
  if (points.length < MIN_OUTLINE_POINT_COUNT) return "tooFewPoints";
  const { plane, isCollinear, crossingEdgeIndices } = analyzeOutline(points);
  if (isCollinear) return "collinear";
  if (crossingEdgeIndices.length > 0) return "crossed";
  if (mode.needsDepthWhenVertical && !hasDepthScanner && plane.normal.y < MIN_LEVEL_NORMAL_Y) return "vertical";
  return null;
}

/** Returns whether a point lies far from the outline's plane, as when a floor corner was placed on furniture. */
export function isOutlineUneven({ points }) {
  if (points.length <= MIN_OUTLINE_POINT_COUNT) return false;
  const { origin, normal } = fitPlane(points);
  return points.some((point) => Math.abs(computeElevation(point, origin, normal)) > MAX_PLANE_DISTANCE_M);
}

/** Measures `trace`, as if `livePoint` had been added when there is one. */
export function measureTrace(trace, livePoint = null) {
  return trace.mode.measureTrace(livePoint ? { ...trace, points: [...trace.points, livePoint] } : trace);
}

/** Returns the {values, points, method} fields of the record for a complete `trace`. */
export function createRecordFields(trace) {
  const { values, points = trace.points } = measureTrace(trace);
  return { values, points, method: getMethod(trace) };
}

function getMethod({ points, typedLengths }) {
  if (Object.keys(typedLengths).length > 0) return "typed";
  return points.every(({ source }) => source === "depth") ? "depth" : "plane";
}
