import {
  classifyCondition,
  computeRelativeAltitude,
  computeSeaLevelPressure,
  convertToInchesOfMercury,
} from "./atmosphere";

test.each([
  [1008.25, 1013.25, 41.7],
  [1013.25, 1008.25, -41.7],
  // The standard atmosphere at 2,000 m and 1,000 m.
  [794.952, 898.746, 1000],
])("%d hPa with a zero at %d hPa is an altitude of %d m", (pressureHpa, zeroPressureHpa, expectedAltitudeM) => {
  expect(computeRelativeAltitude(pressureHpa, zeroPressureHpa)).toBeCloseTo(expectedAltitudeM, 1);
});

test.each([
  [834.3, 1609, 1013.2],
  [1000, 0, 1000],
  [1062.24, -400, 1013.25],
])("%d hPa at %d m is %d hPa at sea level", (pressureHpa, elevationM, expectedPressureHpa) => {
  expect(computeSeaLevelPressure(pressureHpa, elevationM)).toBeCloseTo(expectedPressureHpa, 1);
});

test("one standard atmosphere is 29.921 inHg", () => {
  expect(convertToInchesOfMercury(1013.25)).toBeCloseTo(29.921, 3);
});

test.each([
  [949.9, null, null],
  [949.9, 0, "stormy"],
  [950, null, "stormy"],
  [979.9, null, "stormy"],
  [980, null, "rainy"],
  [999.9, null, "rainy"],
  [1000, null, "changeable"],
  [1019.9, null, "changeable"],
  [1020, null, "fair"],
  [1040, null, "fair"],
  [1040.1, null, "veryDry"],
  [834.3, 1609, "changeable"],
])("%d hPa with the elevation %s is the condition %s", (pressureHpa, elevationM, expectedCondition) => {
  expect(classifyCondition(pressureHpa, elevationM)).toBe(expectedCondition);
});
