import { canAddPoint, createMeasureState, getStatus, hasUnsavedWork, reduceMeasureState } from "./measureState.js";
import { AREA_MODE } from "./modes/area.js";
import { DIAMETER_MODE } from "./modes/diameter.js";
import { PATH_MODE } from "./modes/path.js";
import { isOutlineUneven } from "./trace.js";

const setTracking = (state, reason = null, sessionId = 1) => ({
  type: "setTracking",
  tracking: { state, reason, sessionId },
});
const setPermission = (permission) => ({ type: "setPermission", permission });
const addPoint = (x, z, y = 0) => ({ type: "addPoint", point: { x, y, z } });
const CLOSE_OUTLINE = { type: "closeOutline" };
const WALL_TRIANGLE = [addPoint(0, 0), addPoint(2, 0), addPoint(2, 0, 2)];

function reduceWhileTracking(mode, actions) {
  const setupActions = [
    setPermission("granted"),
    { type: "setCapabilities", hasDepthScanner: true },
    setTracking("normal"),
  ];
  return [...setupActions, ...actions].reduce(reduceMeasureState, createMeasureState(mode));
}

test.each([
  ["idle", []],
  ["permission", [setPermission("undetermined")]],
  ["denied", [setPermission("denied")]],
  ["initializing", [setPermission("granted")]],
])("starts up through %s", (expected, actions) => {
  expect(getStatus(actions.reduce(reduceMeasureState, createMeasureState(PATH_MODE)))).toBe(expected);
});

test.each([
  ["one point", "tracking", [addPoint(0, 0)]],
  ["fast motion", "limited", [setTracking("limited", "excessiveMotion")]],
  ["recovery", "tracking", [setTracking("limited", "excessiveMotion"), setTracking("normal")]],
  ["relocalization", "interrupted", [setTracking("limited", "relocalizing")]],
  ["a timeout", "unavailable", [setTracking("unavailable", "timeout")]],
  ["the second point", "result", [addPoint(0, 0), addPoint(1, 0)]],
  ["Clear", "tracking", [addPoint(0, 0), addPoint(1, 0), { type: "clear" }]],
  ["an undone Clear", "result", [addPoint(0, 0), addPoint(1, 0), { type: "clear" }, { type: "undo" }]],
])("%s leads to %s", (_, expected, actions) => {
  expect(getStatus(reduceWhileTracking(PATH_MODE, actions))).toBe(expected);
});

test.each([
  ["saved", []],
  ["result", [addPoint(2, 0)]],
])("a saved result is %s after %j", (expected, actions) => {
  const state = reduceWhileTracking(PATH_MODE, [addPoint(0, 0), addPoint(1, 0)]);

  const nextState = [{ type: "markSaved", trace: state.trace }, ...actions].reduce(reduceMeasureState, state);

  expect(getStatus(nextState)).toBe(expected);
});

test.each([
  [0.0049, 1, "tooClose"],
  [0.005, 2, null],
])("a tap %d m from the last point leaves %d points", (spacingM, expectedCount, expectedNotice) => {
  const { trace, notice } = reduceWhileTracking(PATH_MODE, [addPoint(1, 0), addPoint(1 + spacingM, 0)]);

  expect([trace.points.length, notice]).toEqual([expectedCount, expectedNotice]);
});

test("the 51st point is refused", () => {
  const actions = Array.from({ length: 51 }, (_, index) => addPoint(index, index ** 2));

  const { trace, notice } = reduceWhileTracking(AREA_MODE, actions);

  expect([trace.points.length, notice]).toEqual([50, "tooManyPoints"]);
});

test("a tap without a surface says so", () => {
  expect(reduceWhileTracking(PATH_MODE, [{ type: "addPoint", point: null }]).notice).toBe("noSurface");
});

test("a fixed-count mode takes no point after its last", () => {
  expect(canAddPoint(reduceWhileTracking(DIAMETER_MODE, [addPoint(0, 0), addPoint(1, 0)]))).toBe(false);
});

test("a point on the first point closes an outline", () => {
  const { trace } = reduceWhileTracking(AREA_MODE, [addPoint(0, 0), addPoint(4, 0), addPoint(4, 3), addPoint(0, 0)]);

  expect(trace.outlineLength).toBe(3);
});

test.each([
  ["tooFewPoints", [addPoint(0, 0), addPoint(4, 0)]],
  ["crossed", [addPoint(0, 0), addPoint(4, 0), addPoint(0, 3), addPoint(4, 3)]],
  ["collinear", [addPoint(0, 0), addPoint(1, 0.001), addPoint(2, 0)]],
  ["vertical", [{ type: "setCapabilities", hasDepthScanner: false }, ...WALL_TRIANGLE]],
])("an outline that is %s stays open", (expectedNotice, actions) => {
  const state = reduceWhileTracking(AREA_MODE, [...actions, CLOSE_OUTLINE]);

  expect([getStatus(state), state.notice]).toEqual(["tracking", expectedNotice]);
});

test("a vertical outline closes with a depth scanner", () => {
  expect(getStatus(reduceWhileTracking(AREA_MODE, [...WALL_TRIANGLE, CLOSE_OUTLINE]))).toBe("result");
});

test.each([
  ["two corners", false, WALL_TRIANGLE.slice(0, 2)],
  ["three corners", true, WALL_TRIANGLE],
  ["a cleared outline", false, [...WALL_TRIANGLE, { type: "clear" }]],
  ["an outline before a mode switch", true, [...WALL_TRIANGLE, { type: "selectMode", mode: DIAMETER_MODE }]],
])("that %s is unsaved work is %s", (_, expected, actions) => {
  expect(hasUnsavedWork(reduceWhileTracking(AREA_MODE, actions))).toBe(expected);
});

test.each([
  [0.05, false],
  [0.6, true],
])("that an outline with one corner %d m up is uneven is %s", (heightM, expected) => {
  const { trace } = reduceWhileTracking(AREA_MODE, [
    addPoint(0, 0),
    addPoint(4, 0),
    addPoint(4, 3),
    addPoint(0, 3, heightM),
  ]);

  expect(isOutlineUneven(trace)).toBe(expected);
});

describe("when the world origin changes", () => {
  const NEW_SESSION = setTracking("normal", null, 2);
  const RESULT_THEN_NEW_SESSION = [addPoint(0, 0), addPoint(1, 0), NEW_SESSION];

  test("unfinished points are dropped with a notice", () => {
    const { trace, notice } = reduceWhileTracking(PATH_MODE, [addPoint(0, 0), NEW_SESSION]);

    expect([trace.points, notice]).toEqual([[], "sessionRestarted"]);
  });

  test("a finished result is kept", () => {
    expect(getStatus(reduceWhileTracking(PATH_MODE, RESULT_THEN_NEW_SESSION))).toBe("result");
  });

  test.each([addPoint(2, 0), { type: "undo" }])("$type leaves a finished result's points unchanged", (action) => {
    expect(reduceWhileTracking(PATH_MODE, [...RESULT_THEN_NEW_SESSION, action]).trace.points).toHaveLength(2);
  });
});
