import {
  applyCalibration,
  computeDifferenceStops,
  computeEv100,
  computeIlluminanceLx,
  convertToFootCandles,
  getLightCategory,
} from "./illuminance.js";

const EXPOSURE = { aperture: 1.8, exposureDurationS: 1 / 100, iso: 100 };

test("f/1.8, 1/100 s and ISO 100 give 810 lx", () => {
  expect(computeIlluminanceLx(EXPOSURE)).toBeCloseTo(810);
});

test.each([
  ["iso", 0],
  ["exposureDurationS", 0],
  ["aperture", NaN],
])("an exposure whose %s is %d gives no reading", (name, value) => {
  expect(computeIlluminanceLx({ ...EXPOSURE, [name]: value })).toBeNull();
});

test("a calibration of −1 stop halves the reading", () => {
  expect(applyCalibration(810, -1)).toBe(405);
});

test.each([
  [0, "Dark"],
  [9.9, "Dark"],
  [10, "Indoor"],
  [999, "Indoor"],
  [1000, "Overcast"],
  [9999, "Overcast"],
  [10000, "Daylight"],
])("%d lx is %s", (illuminanceLx, expectedCategory) => {
  expect(getLightCategory(illuminanceLx)).toBe(expectedCategory);
});

test("10.7639 lx is one foot-candle", () => {
  expect(convertToFootCandles(10.7639)).toBeCloseTo(1, 5);
});

test.each([
  [2.5, 0],
  [1280, 9],
  [0, null],
])("the exposure value of %d lx is %p", (illuminanceLx, expectedEv100) => {
  expect(computeEv100(illuminanceLx)).toBe(expectedEv100);
});

test.each([
  [400, 100, 2],
  [50, 100, -1],
  [100, 0, null],
])("the difference of %d lx from %d lx is %p stops", (illuminanceLx, referenceLx, expectedStops) => {
  expect(computeDifferenceStops(illuminanceLx, referenceLx)).toBe(expectedStops);
});
