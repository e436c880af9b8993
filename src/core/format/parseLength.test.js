import * as fc from "fast-check";
import { formatLength } from "./formatLength.js";
import { parseCorrectedLength, parseLength } from "./parseLength.js";

const PROPERTY_OPTIONS = { seed: 11, numRuns: 500 };

test.each([
  [`4'2-1/4"`, 50.25],
  ["4’ 2 ¼”", 50.25],
  ["4 ft 2.25 in", 50.25],
  ["4 ft. 2¼ in.", 50.25],
  [`4'-2 1/4"`, 50.25],
  ["15′6″", 186],
  ["15'6", 186],
  ["15' 6''", 186],
  ["5 Feet, 3 Inches", 63],
  [`3/8"`, 0.375],
  ["12.5", 150],
  ["2 yd", 72],
  ["15 6", 186],
  [`15-6 1/2"`, 186.5],
  ["15 1/2", 186],
  [`15 11/16"`, 15.6875],
  ["1,200 in", 1200],
])("reads %s as %d inches", (text, expectedInches) => {
  expect(parseLength(text, "imperial") / 0.0254).toBeCloseTo(expectedInches, 9);
});

test.each([
  ["79,7 cm", 0.797],
  ["2.44", 2.44],
  [" 2,440 m ", 2.44],
  ["2,440 mm", 2.44],
  ["2 440mm", 2.44],
  ["1 m 20", 1.2],
  ["1m 20cm", 1.2],
  [".5 metres", 0.5],
  ["6 ft", 1.8288],
  ["٢ m", 2],
])("reads %s as %d m", (text, expectedM) => {
  expect(parseLength(text, "metric")).toBeCloseTo(expectedM, 9);
});

test.each([
  "",
  "abc",
  "-2 m",
  "−2",
  "1/0 in",
  "2 3",
  "1.2.3",
  "3 in 2 ft",
  "2 m 3 in",
  "5 kg",
  "1e3",
  "m",
  `2'73/8"`,
  `15'66"`,
])("rejects %j", (text) => {
  expect(parseLength(text, "metric")).toBeNull();
});

test.each([
  ["metric", 0.0005],
  ["imperial", 0.0008],
])("reads every %s length that formatLength writes", (unitSystem, toleranceM) => {
  const property = fc.property(fc.double({ min: 0, max: 500, noNaN: true }), (lengthM) => {
    const text = formatLength(lengthM, { unitSystem, decimals: 3, inchDenominator: 16 });
    expect(Math.abs((parseLength(text, unitSystem) ?? NaN) - lengthM)).toBeLessThanOrEqual(toleranceM + 1e-9);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ["31 3/8", "imperial", 0.796925],
  ["2.5", "imperial", 0.762],
  ["79,7", "metric", 0.797],
  ["797", "metric", 0.797],
  ["4.7", "metric", 4.7],
  ["80 m", "metric", 80],
])("reads %s in %s over a measured 0.8 m as %d m", (text, unitSystem, expectedM) => {
  expect(parseCorrectedLength(text, unitSystem, 0.8)).toBeCloseTo(expectedM, 9);
});

test("returns a finite non-negative length or null for any text", () => {
  const lengthLikeText = fc.string({ unit: fc.constantFrom(..."0123456789 .,/-'\"¼mcftin") });
  const property = fc.property(fc.oneof(lengthLikeText, fc.string({ unit: "binary" })), (text) => {
    const lengthM = parseLength(text, "imperial");
    expect(lengthM === null || (Number.isFinite(lengthM) && lengthM >= 0)).toBe(true);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
