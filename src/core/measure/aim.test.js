import { appendAimSample, computeSteadyHit, resolveAim } from "./aim.js";
import { PATH_MODE } from "./modes/path.js";
import { createTrace } from "./trace.js";

const POSE = {
  position: { x: 0, y: 0, z: 0 },
  forward: { x: 0, y: 0, z: -1 },
  up: { x: 0, y: 1, z: 0 },
  focalLengthPt: 1000,
  principalPoint: { x: 200, y: 400 },
};
const CENTER_HIT = { x: 0, y: 0, z: -1 };
const FAR_POINT = { x: 5, y: 0, z: -1 };

const createSample = (z, pose = POSE) => ({ hit: { x: 0, y: 0, z }, pose, timestampMs: 0 });

test("one outlier does not move a steady aim", () => {
  const samples = [-1.001, -1, -0.999, -1, -3].map((z) => createSample(z));

  expect(computeSteadyHit(samples).z).toBe(-1);
});

test("a moving aim uses the latest hit", () => {
  const turnedPose = { ...POSE, forward: { x: 0.1, y: 0, z: -1 } };
  const samples = [createSample(-1), createSample(-1), createSample(-1), createSample(-3, turnedPose)];

  expect(computeSteadyHit(samples).z).toBe(-3);
});

test("samples expire after 600 ms", () => {
  expect(appendAimSample([{ timestampMs: 0 }, { timestampMs: 1 }], { timestampMs: 601 })).toEqual([
    { timestampMs: 1 },
    { timestampMs: 601 },
  ]);
});

test.each([
  [0.016, true],
  [0.017, false],
])("snapping to a point %d m from the aim at 1000 pt per meter is %s", (x, expected) => {
  const trace = { ...createTrace(PATH_MODE), points: [{ x, y: 0, z: -1 }, FAR_POINT] };

  expect(resolveAim(trace, CENTER_HIT, POSE).isSnapped).toBe(expected);
});

test("the last point is not a snap target", () => {
  const trace = { ...createTrace(PATH_MODE), points: [FAR_POINT, CENTER_HIT] };

  expect(resolveAim(trace, CENTER_HIT, POSE).isSnapped).toBe(false);
});
