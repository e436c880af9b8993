import { createEdgeGravity, createFlatGravity } from "../../../test/gravity";
import { computeLevelBias, createRestTracker } from "./levelCalibration";
import { computeLevelPose } from "./levelPose";

const createFlatPose = (xDeg, yDeg) => computeLevelPose(createFlatGravity(xDeg, yDeg));
const createEdgePose = (rollDeg) => computeLevelPose(createEdgeGravity(rollDeg));

test("+1.5° and then −0.5° is a bias of +0.5°", () => {
  expect(computeLevelBias(createEdgePose(1.5), createEdgePose(-0.5)).biasDeg.x).toBeCloseTo(0.5);
});

test("a steep surface gives the bias of both axes", () => {
  expect(computeLevelBias(createFlatPose(10.3, -5), createFlatPose(-9.7, 7))).toEqual({
    biasDeg: { x: expect.closeTo(0.3), y: expect.closeTo(1) },
  });
});

test("refuses two different orientations", () => {
  expect(computeLevelBias(createEdgePose(90), createEdgePose(-90))).toEqual({ error: "orientationChanged" });
});

test("refuses a slope on which the phone was not turned", () => {
  expect(computeLevelBias(createFlatPose(8, 0), createFlatPose(8, 0))).toEqual({ error: "biasTooLarge" });
});

test("a position is complete after two seconds at rest", () => {
  const trackRest = createRestTracker();

  expect([0, 1000, 2000].map((timestampMs) => trackRest(createFlatPose(1, 0), timestampMs))).toEqual([0, 0.5, 1]);
});

test.each([
  ["tilt", createFlatPose(2, 0)],
  ["orientation", createEdgePose(1)],
])("a change of %s restarts the progress", (_, movedPose) => {
  const trackRest = createRestTracker();
  trackRest(createFlatPose(1, 0), 0);

  expect(trackRest(movedPose, 1500)).toBe(0);
});
