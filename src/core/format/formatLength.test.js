import { formatLength } from "./formatLength.js";

test.each([
  [2.4384, 2, "2.44 m"],
  [2.4384, 3, "2.438 m"],
  [0.9996, 2, "1.00 m"],
  [0.85, 2, "0.85 m"],
  [0.075, 2, "7.5 cm"],
  [0.3, 0, "30 cm"],
  [-0.00001, 2, "0.0 cm"],
])("formats %d m with %d decimals as %s", (lengthM, decimals, expected) => {
  expect(formatLength(lengthM, { unitSystem: "metric", decimals, inchDenominator: 16 })).toBe(expected);
});

test.each([
  [2.44, 16, "8′ 0 1/16″"],
  [1.8285, 16, "6′ 0″"],
  [1.82879, null, "6′ 0.00″"],
  [0.796925, 8, "2′ 7 3/8″"],
  [0.0127, 16, "1/2″"],
  [0, 16, "0″"],
  [1, null, "3′ 3.37″"],
])("formats %d m with inch denominator %s as %s", (lengthM, inchDenominator, expected) => {
  expect(formatLength(lengthM, { unitSystem: "imperial", decimals: 2, inchDenominator })).toBe(expected);
});
