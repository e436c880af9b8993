import { computeLevelPose } from "./levelPose";
import { computeLevelReading, formatRiseParts } from "./levelReading";

const NO_OFFSETS = { levelZeroOffsetDeg: {}, levelBiasDeg: {} };

function createPose(orientation, x, y = 0) {
  return { orientation, tiltDeg: { x, y } };
}

test("2 cm per meter is 1.1° and 2.0%", () => {
  const reading = computeLevelReading(computeLevelPose({ x: -0.02, y: -1, z: 0 }), NO_OFFSETS);

  expect(reading).toMatchObject({ angleDeg: expect.closeTo(1.146, 3), slope: expect.closeTo(0.02, 6) });
});

test("two axes at 30° make a surface of 45°", () => {
  expect(computeLevelReading(createPose("surface", 30, 30), NO_OFFSETS).angleDeg).toBeCloseTo(45);
});

test.each([
  [0.5, false, true],
  [-0.54, false, true],
  [0.6, false, false],
  [0.6, true, true],
  [0.8, true, false],
])("at %d° with wasLevel %s, isLevel is %s", (angleDeg, wasLevel, expectedIsLevel) => {
  expect(computeLevelReading(createPose("leftEdge", angleDeg), NO_OFFSETS, wasLevel).isLevel).toBe(expectedIsLevel);
});

test("a zero applies only to its own orientation", () => {
  const offsets = { ...NO_OFFSETS, levelZeroOffsetDeg: { leftEdge: { x: 1.2, y: 0 } } };

  expect(computeLevelReading(createPose("rightEdge", 3), offsets)).toMatchObject({
    tiltDeg: { x: 3 },
    isZeroSet: false,
  });
});

test("the bias is subtracted", () => {
  const offsets = { ...NO_OFFSETS, levelBiasDeg: { surface: { x: 0.5, y: -1 } } };

  expect(computeLevelReading(createPose("surface", 1.5, 1), offsets).tiltDeg).toEqual({ x: 1, y: 2 });
});

test("a zero reads 0° whatever the bias", () => {
  const offsets = { levelZeroOffsetDeg: { surface: { x: 2, y: 1 } }, levelBiasDeg: { surface: { x: 0.5, y: 0 } } };

  expect(computeLevelReading(createPose("surface", 2, 1), offsets).angleDeg).toBe(0);
});

test("the slope stays finite at 90° from a zero", () => {
  const offsets = { ...NO_OFFSETS, levelZeroOffsetDeg: { leftEdge: { x: -45, y: 0 } } };

  expect(computeLevelReading(createPose("leftEdge", 45), offsets).slope).toBe(100);
});

test.each([
  ["metric", { number: "20", unit: "mm/m" }],
  ["imperial", { number: "0.24", unit: "in/ft" }],
])("formats a 2%% rise in %s", (unitSystem, expectedParts) => {
  expect(formatRiseParts(0.02, unitSystem)).toEqual(expectedParts);
});
