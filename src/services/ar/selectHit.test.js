import { Platform } from "react-native";
import { selectHit } from "./selectHit";

const CAMERA_POSITION = { x: 0, y: 0, z: 0 };

function createResult(type, rangeM, { rotation = [0, 0, 0], depthSource } = {}) {
  return { type, depthSource, transform: { position: [0, 0, -rangeM], rotation } };
}

const createPlane = (rangeM, rotation) => createResult("ExistingPlaneUsingExtent", rangeM, { rotation });
const createDepth = (rangeM, depthSource) => createResult("DepthPoint", rangeM, { depthSource });

test.each([
  ["LiDAR over a plane", [createPlane(2), createDepth(1, "lidar")], { z: -1, source: "depth", normal: null }],
  [
    "a plane's normal for LiDAR within 2 cm",
    [createPlane(1.01), createDepth(1, "lidar")],
    { normal: { x: 0, y: 1, z: 0 } },
  ],
  ["the nearest plane", [createPlane(3), createPlane(2)], { z: -2, source: "plane" }],
  ["a plane over ARCore depth within 5 cm", [createPlane(2), createDepth(1.96, "arcore")], { z: -2 }],
  ["ARCore depth in front of a plane", [createPlane(2), createDepth(1.5, "arcore")], { z: -1.5, source: "estimate" }],
])("selects %s", (_, results, expected) => {
  expect(selectHit(results, CAMERA_POSITION)).toMatchObject(expected);
});

test("uses a feature point only on iOS", () => {
  const hit = selectHit([createResult("FeaturePoint", 1)], CAMERA_POSITION);

  expect(hit?.source).toBe(Platform.select({ ios: "estimate", android: undefined }));
});

test("discards an unbounded plane", () => {
  expect(selectHit([createResult("ExistingPlane", 1)], CAMERA_POSITION)).toBeNull();
});

test.each([
  [
    [90, 0, 0],
    [0, 0, 1],
  ],
  [
    [90, 90, 0],
    [1, 0, 0],
  ],
  [
    [0, 0, 90],
    [-1, 0, 0],
  ],
])("converts rotation %j to normal %j", (rotation, expected) => {
  const { x, y, z } = selectHit([createPlane(1, rotation)], CAMERA_POSITION).normal;

  expect([x, y, z]).toEqual(expected.map((component) => expect.closeTo(component, 9)));
});
