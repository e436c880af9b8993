import { createEdgeGravity, createFlatGravity } from "../../../test/gravity";
import { computeLevelPose } from "./levelPose";

test("a flat phone has a tilt on both axes", () => {
  expect(computeLevelPose(createFlatGravity(1.2, -0.8))).toMatchObject({
    orientation: "surface",
    tiltDeg: { x: expect.closeTo(1.2), y: expect.closeTo(-0.8) },
  });
});

test.each([
  [{ x: 0, y: -1, z: 0 }, "bottomEdge"],
  [{ x: -1, y: 0, z: 0 }, "leftEdge"],
  [{ x: 0, y: 1, z: 0 }, "topEdge"],
  [{ x: 1, y: 0, z: 0 }, "rightEdge"],
  [{ x: 0, y: 0, z: 1 }, "surface"],
])("gravity %j is the orientation %s", (gravity, expectedOrientation) => {
  expect(computeLevelPose(gravity).orientation).toBe(expectedOrientation);
});

test.each([2, 92, 182, -88])("a roll of %d° raises the right end by 2°", (rollDeg) => {
  expect(computeLevelPose(createEdgeGravity(rollDeg)).tiltDeg).toEqual({ x: expect.closeTo(2), y: 0 });
});

test("leaning back changes the lean and not the edge angle", () => {
  expect(computeLevelPose({ x: 0, y: -0.866, z: -0.5 })).toMatchObject({
    tiltDeg: { x: expect.closeTo(0) },
    leanDeg: expect.closeTo(30),
  });
});

test("the magnitude of gravity does not affect the tilt", () => {
  expect(computeLevelPose({ x: -0.196, y: 0, z: -9.8 }).tiltDeg.x).toBeCloseTo(1.146, 3);
});

test.each([
  ["surface", 49, "surface"],
  ["surface", 51, "bottomEdge"],
  ["bottomEdge", 41, "bottomEdge"],
  ["bottomEdge", 39, "surface"],
])("from %s, a top raised by %d° is %s", (previousOrientation, angleDeg, expectedOrientation) => {
  expect(computeLevelPose(createFlatGravity(0, angleDeg), previousOrientation).orientation).toBe(expectedOrientation);
});

test.each([
  ["bottomEdge", 49, "bottomEdge"],
  ["bottomEdge", 51, "leftEdge"],
  ["leftEdge", 41, "leftEdge"],
  ["leftEdge", 39, "bottomEdge"],
])("from %s, a roll of %d° is %s", (previousOrientation, rollDeg, expectedOrientation) => {
  expect(computeLevelPose(createEdgeGravity(rollDeg), previousOrientation).orientation).toBe(expectedOrientation);
});
