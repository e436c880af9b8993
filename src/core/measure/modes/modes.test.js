import { normalizeVector, subtractVectors, WORLD_UP } from "../../geometry/vector.js";
import { createRecordFields, createTrace, measureTrace } from "../trace.js";
import { POINT_ANGLE_MODE, SURFACE_ANGLE_MODE } from "./angle.js";
import { AREA_MODE } from "./area.js";
import { BOX_MODE } from "./box.js";
import { CYLINDER_MODE } from "./cylinder.js";
import { DIAMETER_MODE } from "./diameter.js";
import { IRREGULAR_MODE } from "./irregular.js";
import { PATH_MODE } from "./path.js";
import { TRACED_EDGE_MODE } from "./tracedEdge.js";

const createHit = ([x, z, y = 0]) => ({ x, y, z, source: "depth", normal: WORLD_UP });
const RECTANGLE = [
  [0, 0],
  [4, 0],
  [4, 3],
  [0, 3],
];
const TRIANGLE = [
  [0, 0],
  [4, 0],
  [4, 3],
];
const BOX = [
  [0, 0],
  [0.6, 0],
  [0.6, -0.4],
  [0.6, -0.4, 0.45],
];

/** `positions` are [x, z, y]. */
function buildTrace(mode, positions, overrides = {}) {
  return { ...createTrace(mode), points: positions.map(createHit), ...overrides };
}

function measureValues(trace) {
  return Object.fromEntries(measureTrace(trace).values.map(({ label, value }) => [label, Number(value.toFixed(5))]));
}

function createPoseAimedAt(target, position) {
  return { position, forward: normalizeVector(subtractVectors(target, position)) };
}

describe("distance", () => {
  test("a path has each segment and the total", () => {
    expect(measureValues(buildTrace(PATH_MODE, TRIANGLE))).toEqual({
      "Total distance": 7,
      "Segment 1": 4,
      "Segment 2": 3,
    });
  });

  test("a typed segment changes the total", () => {
    expect(
      measureValues(buildTrace(PATH_MODE, TRIANGLE, { typedLengths: { "Segment 2": 3.05 } }))["Total distance"],
    ).toBe(7.05);
  });
});

describe("area", () => {
  test("a rectangle has its area, perimeter, length and width", () => {
    expect(measureValues(buildTrace(AREA_MODE, RECTANGLE))).toEqual({ Area: 12, Perimeter: 14, Length: 4, Width: 3 });
  });

  test("15′6″ × 12′4″ typed over a near-rectangle gives 191.17 ft²", () => {
    const trace = buildTrace(
      AREA_MODE,
      [
        [0, 0],
        [4.6, 0.1],
        [4.7, 3.8],
        [0.1, 3.7],
      ],
      { typedLengths: { Length: 4.7244, Width: 3.7592 } },
    );

    expect(measureValues(trace).Area / 0.09290304).toBeCloseTo(191.17, 2);
  });

  test("one typed edge scales any other outline", () => {
    expect(measureValues(buildTrace(AREA_MODE, TRIANGLE, { typedLengths: { "Edge 1": 8 } }))).toMatchObject({
      Area: 24,
      Perimeter: 24,
    });
  });

  test("the most recently typed edge sets the scale", () => {
    expect(measureValues(buildTrace(AREA_MODE, TRIANGLE, { typedLengths: { "Edge 2": 30, "Edge 1": 8 } })).Area).toBe(
      24,
    );
  });

  test("the two edges that cross are highlighted", () => {
    const { shape } = measureTrace(
      buildTrace(AREA_MODE, [
        [0, 0],
        [4, 0],
        [0, 3],
        [4, 3],
      ]),
    );

    expect(shape.edges.map(({ color }) => color)).toEqual(["blue", "error", "blue", "error"]);
  });
});

describe("angle", () => {
  test.each([
    [[0, 1], 90],
    [[1, 1], 45],
    [[0.3, 0], 0],
    [[-0.7, 0], 180],
  ])("a second arm to %j makes %d°", (secondEnd, expectedDeg) => {
    expect(measureValues(buildTrace(POINT_ANGLE_MODE, [[0.1, 0], [0, 0], secondEnd])).Angle).toBe(expectedDeg);
  });

  test.each([
    [{ x: 1, y: 0, z: 0 }, 90],
    [{ x: Math.SQRT1_2, y: Math.SQRT1_2, z: 0 }, 135],
    [WORLD_UP, 180],
  ])("the floor and a surface with normal %j make %d°", (normal, expectedDeg) => {
    const points = [createHit([1, 0]), { ...createHit([0, 0, 1]), normal }];

    expect(measureValues(buildTrace(SURFACE_ANGLE_MODE, [], { points })).Angle).toBe(expectedDeg);
  });

  test("a surface without a normal yields no point", () => {
    expect(
      SURFACE_ANGLE_MODE.resolvePoint(buildTrace(SURFACE_ANGLE_MODE, []), { ...createHit([0, 0]), normal: null }),
    ).toBeNull();
  });
});

describe("volume", () => {
  test("a box is width × depth × height", () => {
    expect(measureValues(buildTrace(BOX_MODE, BOX))).toEqual({
      Volume: 0.108,
      Capacity: 108,
      Width: 0.6,
      Depth: 0.4,
      Height: 0.45,
    });
  });

  test("a typed height changes the volume", () => {
    expect(measureValues(buildTrace(BOX_MODE, BOX, { typedLengths: { Height: 0.5 } })).Volume).toBe(0.12);
  });

  test("the depth is perpendicular to the width", () => {
    const point = BOX_MODE.resolvePoint(buildTrace(BOX_MODE, BOX.slice(0, 2)), createHit([0.2, -0.4, 0.45]));

    expect(point).toMatchObject({ x: 0.6, y: 0, z: -0.4 });
  });

  test("a 0.85 m height aimed 0.3 m to the side, with no surface, is 0.85 m", () => {
    const pose = createPoseAimedAt({ x: 0.9, y: 0.85, z: -0.4 }, { x: 0.6, y: 1.5, z: 1.2 });

    expect(BOX_MODE.resolvePoint(buildTrace(BOX_MODE, BOX.slice(0, 3)), null, pose).y).toBeCloseTo(0.85, 9);
  });

  test("a camera that faces away from the height line yields no point", () => {
    const pose = createPoseAimedAt({ x: 0.6, y: 1, z: 5 }, { x: 0.6, y: 1.5, z: 1.2 });

    expect(BOX_MODE.resolvePoint(buildTrace(BOX_MODE, BOX.slice(0, 3)), null, pose)).toBeNull();
  });

  test("a cylinder of 0.3 m by 0.5 m is 0.03534 m³", () => {
    expect(
      measureValues(
        buildTrace(CYLINDER_MODE, [
          [0, 0],
          [0.3, 0],
          [0.3, 0, 0.5],
        ]),
      ).Volume,
    ).toBe(0.03534);
  });

  test("an irregular shape is its base area × its mean height", () => {
    expect(
      measureValues(buildTrace(IRREGULAR_MODE, [...RECTANGLE, [1, 1, 0.4], [2, 2, 0.6]], { outlineLength: 4 })).Volume,
    ).toBe(6);
  });
});

describe("circumference", () => {
  test("a diameter gives π·d", () => {
    expect(
      measureValues(
        buildTrace(DIAMETER_MODE, [
          [0, 0],
          [1, 0],
        ]),
      ).Circumference,
    ).toBe(3.14159);
  });

  test("six even points on a 1 m circle give 3.00 m and a fitted 3.14 m", () => {
    const positions = [0, 1, 2, 3, 4, 5].map((step) => [
      Math.cos((step * Math.PI) / 3) / 2,
      Math.sin((step * Math.PI) / 3) / 2,
    ]);

    expect(measureValues(buildTrace(TRACED_EDGE_MODE, positions))).toMatchObject({
      Circumference: 3,
      "Fitted circle": 3.14159,
    });
  });

  test("points that are not on a circle have no fitted circle", () => {
    expect(
      measureValues(
        buildTrace(TRACED_EDGE_MODE, [
          [0, 0],
          [2, 0],
          [4, 0],
          [4, 1],
          [2, 1],
          [0, 1],
        ]),
      ),
    ).not.toHaveProperty("Fitted circle");
  });
});

test.each([
  ["depth", {}],
  ["plane", { points: [createHit([0, 0]), { ...createHit([1, 0]), source: "estimate" }] }],
  ["typed", { typedLengths: { "Segment 1": 1 } }],
])("a record stores the method %s", (expected, overrides) => {
  expect(createRecordFields(buildTrace(PATH_MODE, TRIANGLE, overrides)).method).toBe(expected);
});
