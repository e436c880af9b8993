import { formatLightingRatio, formatParameter } from "./formatExposure.js";

test.each([
  ["shutterS", 1 / 500, "1/500 s"],
  ["shutterS", 1 / 4, "1/4 s"],
  ["shutterS", 0.3, "0.3 s"],
  ["shutterS", 256, "4 min 16 s"],
  ["aperture", 5.6, "f/5.6"],
  ["filterStops", 0, "None"],
  ["filterStops", 1, "1 stop"],
])("formats %s %d as %s", (parameter, value, expectedText) => {
  expect(formatParameter(parameter, value)).toBe(expectedText);
});

test.each([
  [0, "1:1"],
  [1.5, "2.8:1"],
  [-2, "4:1"],
  [4.5, "23:1"],
])("a difference of %d stops is a ratio of %s", (differenceStops, expectedText) => {
  expect(formatLightingRatio(differenceStops)).toBe(expectedText);
});
