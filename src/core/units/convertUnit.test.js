import { convertUnit } from "./convertUnit.js";
import { UNIT_CATEGORIES } from "./unitCategories.js";

test.each([
  [100, "celsius", "fahrenheit", 212],
  [-4, "celsius", "fahrenheit", 24.8],
  [32, "fahrenheit", "celsius", 0],
  [-459.67, "fahrenheit", "kelvin", 0],
  [80, "reaumur", "celsius", 100],
  [1, "us-gallon", "us-quart", 4],
  [1, "millimeter", "kilometer", 0.000001],
  [0.1, "foot", "foot", 0.1],
])("%d %s in %s is exactly %d", (value, fromUnitId, toUnitId, expected) => {
  expect(convertUnit(value, fromUnitId, toUnitId)).toBe(expected);
});

test.each([
  [1, "us-cup", "milliliter", 236.588],
  [1, "metric-cup", "milliliter", 250],
  [1, "imperial-cup", "milliliter", 284.131],
  [1, "cooking-us-cup", "cooking-us-tablespoon", 16],
  [1, "mile", "meter", 1609.344],
  [1, "acre", "square-meter", 4046.856],
  [1, "pound-per-square-inch", "pascal", 6894.757],
  [1, "british-thermal-unit", "joule", 1055.056],
  [1, "tola", "gram", 11.664],
  [1, "ounce-per-square-yard", "gram-per-square-meter", 33.906],
  [1, "metric-r-value", "us-r-value", 5.678],
  [350, "square-foot-per-us-gallon", "square-meter-per-liter", 8.59],
  [5, "liter-per-100-kilometers", "mile-per-us-gallon", 47.043],
  [5, "minute-per-kilometer", "kilometer-per-hour", 12],
  [5, "minute-per-kilometer", "minute-per-mile", 8.047],
  [20, "us-r-value", "us-u-factor", 0.05],
  [3200, "color-kelvin", "mired", 312.5],
  [6, "inch-per-foot", "degree-of-slope", 26.565],
  [45, "degree-of-slope", "percent-grade", 100],
  [12, "run-per-unit-of-rise", "percent-grade", 8.333],
])("%d %s in %s is %d to three decimals", (value, fromUnitId, toUnitId, expected) => {
  expect(convertUnit(value, fromUnitId, toUnitId)).toBeCloseTo(expected, 3);
});

test("a tiny absolute temperature keeps its digits", () => {
  expect(convertUnit(1e-15, "kelvin", "rankine")).toBeCloseTo(1.8e-15, 28);
});

test("a value survives a round trip between any two units of a category", () => {
  const pairs = UNIT_CATEGORIES.flatMap(({ units }) => units.flatMap((from) => units.map((to) => [from.id, to.id])));

  const failedPairs = pairs.filter(([fromUnitId, toUnitId]) => {
    const value = convertUnit(convertUnit(12.5, fromUnitId, toUnitId), toUnitId, fromUnitId);
    return value.toFixed(10) !== "12.5000000000";
  });

  expect(failedPairs).toEqual([]);
});

test.each([
  ["meter", "kilogram"],
  ["smoot", "smoot"],
])("refuses to convert %s to %s", (fromUnitId, toUnitId) => {
  expect(() => convertUnit(1, fromUnitId, toUnitId)).toThrow(RangeError);
});
