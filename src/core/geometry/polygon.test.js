import * as fc from "fast-check";
import { analyzeOutline, isInsidePolygon } from "./outline.js";
import { convertToWorldPoint } from "./plane.js";
import { computePolygonArea } from "./polygon.js";
import { createPlaneAxes } from "./vector.js";

const PROPERTY_OPTIONS = { seed: 3, numRuns: 200 };
// A 5 × 4 rectangle less a 2 × 2 corner.
const L_SHAPE = [
  [0, 0],
  [5, 0],
  [5, 2],
  [3, 2],
  [3, 4],
  [0, 4],
].map(([x, y]) => ({ x, y }));

const coordinateArbitrary = fc.double({ min: -100, max: 100, noNaN: true });
const planeArbitrary = fc.tuple(...Array(5).fill(coordinateArbitrary)).map(([x, y, z, azimuthRad, tiltRad]) => {
  const normal = {
    x: Math.sin(tiltRad) * Math.cos(azimuthRad),
    y: Math.cos(tiltRad),
    z: Math.sin(tiltRad) * Math.sin(azimuthRad),
  };
  return { origin: { x, y, z }, ...createPlaneAxes(normal) };
});
const outlineArbitrary = planeArbitrary.map((plane) => L_SHAPE.map((vertex) => convertToWorldPoint(vertex, plane)));

test("area is invariant under rotation and translation", () => {
  fc.assert(
    fc.property(outlineArbitrary, (points) => {
      expect(computePolygonArea(points)).toBeCloseTo(16, 8);
    }),
    PROPERTY_OPTIONS,
  );
});

test("area is invariant under winding", () => {
  fc.assert(
    fc.property(outlineArbitrary, (points) => {
      expect(computePolygonArea([...points].reverse())).toBeCloseTo(16, 8);
    }),
    PROPERTY_OPTIONS,
  );
});

test("a concave outline has no crossing in any orientation", () => {
  fc.assert(
    fc.property(outlineArbitrary, (points) => {
      expect(analyzeOutline(points).crossingEdgeIndices).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test("points off the plane are projected onto the best-fit plane", () => {
  const points = [
    { x: 0, y: 0.1, z: 0 },
    { x: 4, y: -0.1, z: 0 },
    { x: 4, y: 0.1, z: 3 },
    { x: 0, y: -0.1, z: 3 },
  ];

  expect(computePolygonArea(points)).toBeCloseTo(12, 9);
});

test("area requires three points", () => {
  expect(() => computePolygonArea([{ x: 0, y: 0, z: 0 }])).toThrow("points.length must be at least 3, received 1");
});

test.each([
  [1, 3, true],
  [4, 1, true],
  [4, 3, false],
  [-1, 1, false],
])("(%d, %d) inside the L shape is %s", (x, y, expected) => {
  expect(isInsidePolygon({ x, y }, L_SHAPE)).toBe(expected);
});
