import { parseElevation } from "./parseElevation";

test.each([
  ["0", "metric", 0],
  ["-28", "metric", -28],
  ["1,609 m", "metric", 1609],
  ["5280", "imperial", 1609.344],
  ["−282 ft", "imperial", -85.9536],
  ["1000’", "metric", 304.8],
  ["350 Metres ", "imperial", 350],
])("reads %j in %s as %d m", (text, unitSystem, expectedElevationM) => {
  expect(parseElevation(text, { unitSystem, decimalSeparator: "." }).value).toBeCloseTo(expectedElevationM, 6);
});

test("reads the locale's decimal separator", () => {
  expect(parseElevation("12,5", { unitSystem: "metric", decimalSeparator: "," })).toEqual({ value: 12.5 });
});

test.each([
  ["", "Enter a number, or 0 for sea level"],
  ["2 km", "That isn't a number"],
  ["9001", "Enter an elevation between −500 and 9000 m"],
  ["-2000 ft", "Enter an elevation between −1640 and 29500 ft"],
])("refuses %j", (text, expectedError) => {
  expect(parseElevation(text, { unitSystem: "metric", decimalSeparator: "." })).toEqual({ error: expectedError });
});
