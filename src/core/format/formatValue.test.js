import { formatValue } from "./formatValue.js";

const METRIC = { unitSystem: "metric", decimals: 2, inchDenominator: 16 };
const IMPERIAL = { ...METRIC, unitSystem: "imperial" };

test.each([
  [{ value: 19.04, unit: "m²" }, "19.04 m²", "204.94 ft²"],
  [{ value: 0.0025, unit: "m²" }, "25.0 cm²", "3.9 in²"],
  [{ value: 0.11, unit: "m³" }, "0.11 m³", "3.88 ft³"],
  [{ value: 110, unit: "L" }, "110.00 L", "29.06 US gal"],
  [{ value: 3.4, unit: "m", isSigned: true }, "+3.4 m", "+11.2 ft"],
])("formats %j in both unit systems", (item, expectedMetric, expectedImperial) => {
  expect([formatValue(item, METRIC), formatValue(item, IMPERIAL)]).toEqual([expectedMetric, expectedImperial]);
});

test.each([
  [{ value: -0.04, unit: "°" }, "0.0°"],
  [{ value: 65.84, unit: "dB(A)" }, "65.8 dB(A)"],
  [{ value: 1013.26, unit: "hPa" }, "1013.3 hPa"],
  [{ value: 71.6, unit: "BPM" }, "72 BPM"],
  [{ value: 12, unit: "" }, "12"],
  [{ value: 1250.2, unit: "lx" }, "≈ 1,250 lx"],
  [{ value: 0.42, unit: "lx" }, "≈ 0.4 lx"],
])("ignores the decimals setting for %j", (item, expected) => {
  expect(formatValue(item, { ...METRIC, decimals: 3 })).toBe(expected);
});

test("keeps the millimeters of a typed length", () => {
  expect(formatValue({ value: 0.797, unit: "m", isTyped: true }, METRIC)).toBe("0.797 m");
});

test("rounds a half up", () => {
  expect(formatValue({ value: 10.075, unit: "m²" }, METRIC)).toBe("10.08 m²");
});

test("does not round a small area to zero", () => {
  expect(formatValue({ value: 0.3, unit: "m²" }, { ...METRIC, decimals: 0 })).toBe("0.3 m²");
});
