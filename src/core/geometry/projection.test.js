import { createCamera, projectPoint, projectPolygon, projectSegment } from "./projection.js";

const CAMERA = createCamera({
  position: { x: 0, y: 0, z: 0 },
  forward: { x: 0, y: 0, z: -1 },
  up: { x: 0, y: 1, z: 0 },
  focalLengthPt: 500,
  principalPoint: { x: 200, y: 400 },
});

test("a point to the right and above projects right of and above the center", () => {
  expect(projectPoint({ x: 0.2, y: 0.4, z: -2 }, CAMERA)).toEqual({ x: 250, y: 300 });
});

test("a point behind the camera has no projection", () => {
  expect(projectPoint({ x: 0, y: 0, z: 1 }, CAMERA)).toBeNull();
});

test("a segment that passes behind the camera is clipped just outside the view", () => {
  const { end } = projectSegment({ x: 0, y: -1, z: -5 }, { x: 0, y: -1, z: 5 }, CAMERA);

  expect(end.y).toBeCloseTo(812, 6);
});

test("a segment outside the view has no projection", () => {
  expect(projectSegment({ x: 5, y: 0, z: -1 }, { x: 6, y: 0, z: -1 }, CAMERA)).toBeNull();
});

test("a floor that surrounds the camera projects only below the horizon", () => {
  const floor = [
    [-5, -5],
    [5, -5],
    [5, 5],
    [-5, 5],
  ].map(([x, z]) => ({ x, y: -1, z }));

  const positionsY = projectPolygon(floor, CAMERA).map(({ y }) => Math.round(y));

  expect(positionsY.sort()).toEqual([500, 500, 812, 812]);
});
