import { computeDistance } from "../geometry/vector.js";
import {
  createTrace,
  findOutlineProblem,
  isTraceComplete,
  isTracingOutline,
  MIN_OUTLINE_POINT_COUNT,
} from "./trace.js";

export const MAX_POINT_COUNT = 50;
// Slightly under 5 mm, so that floating-point error cannot reject a spacing of exactly 5 mm.
const MIN_POINT_SPACING_M = 0.005 - 1e-9;

const STATUS_BY_PERMISSION = { checking: "idle", undetermined: "permission", denied: "denied" };

/** `notice` is why the last action was ignored, or what happened to the points. */
export function createMeasureState(mode) {
  return {
    permission: "checking",
    hasDepthScanner: null,
    tracking: { state: "limited", reason: "initializing", sessionId: null },
    trace: createTrace(mode),
    undoStack: [],
    savedTrace: null,
    notice: null,
  };
}

/**
 * idle → permission → initializing → tracking ⇄ limited → result → saved, plus denied, unavailable and interrupted.
 * A result outlasts every tracking state.
 */
export function getStatus({ permission, tracking, trace, savedTrace }) {
  if (permission !== "granted") return STATUS_BY_PERMISSION[permission];
  if (isTraceComplete(trace)) return trace === savedTrace ? "saved" : "result";
  if (tracking.state === "normal") return "tracking";
  if (tracking.state === "unavailable") return "unavailable";
  if (tracking.reason === "initializing") return "initializing";
  return tracking.reason === "relocalizing" ? "interrupted" : "limited";
}

/** Returns whether the points are relative to a world origin that no longer exists. */
export function isTraceStale({ trace, tracking }) {
  return trace.points.length > 0 && trace.sessionId !== tracking.sessionId;
}

/** Returns whether leaving would lose a result or a started outline. Switching modes does not discard one; Clear does. */
export function hasUnsavedWork({ trace, undoStack, savedTrace }) {
  const previousTrace = undoStack.at(-1);
  const isAfterModeSwitch =
    trace.points.length === 0 && previousTrace !== undefined && previousTrace.mode !== trace.mode;
  const latestTrace = isAfterModeSwitch ? previousTrace : trace;
  return (
    latestTrace !== savedTrace && (isTraceComplete(latestTrace) || latestTrace.points.length >= MIN_OUTLINE_POINT_COUNT)
  );
}

export function canAddPoint(state) {
  const { trace, tracking } = state;
  if (tracking.state !== "normal" || isTraceStale(state)) return false;
  return trace.mode.isExtendable === true || !isTraceComplete(trace);
}

export function reduceMeasureState(state, action) {
  switch (action.type) {
    case "setPermission":
      return { ...state, permission: action.permission };
    case "setCapabilities":
      return { ...state, hasDepthScanner: action.hasDepthScanner };
    case "setTracking":
      return setTracking(state, action.tracking);
    case "addPoint":
      return addPoint(state, action.point);
    case "closeOutline":
      return closeOutline(state);
    case "typeLength":
      return typeLength(state, action.label, action.lengthM);
    case "selectMode":
      return startTrace(state, action.mode);
    case "clear":
      return startTrace(state, state.trace.mode);
    case "undo":
      return undoChange(state);
    case "markSaved":
      return { ...state, savedTrace: action.trace };
    case "dismissNotice":
      return { ...state, notice: null };
    default:
      throw new RangeError(`action.type is not supported: ${action.type}`);
  }
}

function replaceTrace(state, trace) {
  return { ...state, trace, undoStack: [...state.undoStack, state.trace], notice: null };
}

function startTrace(state, mode) {
  const trace = createTrace(mode);
  return state.trace.points.length > 0 ? replaceTrace(state, trace) : { ...state, trace, notice: null };
}

function undoChange(state) {
  if (state.undoStack.length === 0) return state;
  return { ...state, trace: state.undoStack.at(-1), undoStack: state.undoStack.slice(0, -1), notice: null };
}

/** A new session has a new world origin. Finished results are kept; unfinished points cannot be continued. */
function setTracking(state, tracking) {
  if (tracking.sessionId === state.tracking.sessionId) return { ...state, tracking };

  const nextState = { ...state, tracking, undoStack: state.undoStack.filter(isTraceComplete) };
  if (state.trace.points.length === 0 || isTraceComplete(state.trace)) return nextState;
  return { ...nextState, trace: createTrace(state.trace.mode), notice: "sessionRestarted" };
}

function addPoint(state, point) {
  if (!canAddPoint(state)) return state;
  if (point === null) return { ...state, notice: "noSurface" };

  const { trace, tracking } = state;
  const { points } = trace;
  const isSamePosition = (other) => other !== undefined && computeDistance(other, point) < MIN_POINT_SPACING_M;
  if (isSamePosition(points.at(-1))) return { ...state, notice: "tooClose" };
  if (isTracingOutline(trace) && isSamePosition(points[0])) return closeOutline(state);
  if (points.length - (trace.outlineLength ?? 0) >= MAX_POINT_COUNT) return { ...state, notice: "tooManyPoints" };
  return replaceTrace(state, { ...trace, points: [...points, point], sessionId: tracking.sessionId });
}

function closeOutline(state) {
  if (!isTracingOutline(state.trace)) return state;
  const problem = findOutlineProblem(state.trace, state.hasDepthScanner);
  if (problem) return { ...state, notice: problem };
  return replaceTrace(state, { ...state.trace, outlineLength: state.trace.points.length });
}

function typeLength(state, label, lengthM) {
  // Removing the label first keeps the keys in the order of typing.
  const { [label]: previousLengthM, ...otherLengths } = state.trace.typedLengths;
  return replaceTrace(state, { ...state.trace, typedLengths: { ...otherLengths, [label]: lengthM } });
}
