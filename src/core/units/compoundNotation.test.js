import { formatCompoundValue, parseCompoundValue } from "./compoundNotation.js";
import { getUnit } from "./unitCategories.js";

const FORMAT_OPTIONS = { unitSystem: "metric", decimals: 2, inchDenominator: 16 };

test.each([
  [`5' 6"`, "foot", 5.5],
  ["5’10 1/2”", "inch", 70.5],
  ["4:30", "pace-minute-per-kilometer", 4.5],
  ["7:45", "hour", 7.75],
])("reads %s in %s as %d", (text, unitId, expected) => {
  expect(parseCompoundValue(text, getUnit(unitId))).toBeCloseTo(expected, 12);
});

test.each([
  ["5", "inch"],
  [`5' 6"`, "meter"],
  ["1,500 ft", "foot"],
  ["1'500", "foot"],
  ["4:75", "minute"],
  ["4:30", "kilogram"],
])("does not read %s in %s as two parts", (text, unitId) => {
  expect(parseCompoundValue(text, getUnit(unitId))).toBeNull();
});

test.each([
  [5.875, "foot", "5′ 10 1/2″"],
  [8.047, "minute-per-mile", "8:03 min/mi"],
  [7.999, "minute-per-mile", null],
  [-5.5, "foot", null],
  [5.5, "meter", null],
])("the two-part form of %d %s is %s", (value, unitId, expected) => {
  expect(formatCompoundValue(value, getUnit(unitId), FORMAT_OPTIONS)).toBe(expected);
});
