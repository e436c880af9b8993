import { getUnit, UNIT_CATEGORIES } from "./unitCategories.js";

const UNITS = UNIT_CATEGORIES.flatMap(({ units }) => units);

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

test("has at least 30 categories", () => {
  expect(UNIT_CATEGORIES.length).toBeGreaterThanOrEqual(30);
});

test("has at least 370 distinct units", () => {
  expect(new Set(UNITS.map(({ name }) => name)).size).toBeGreaterThanOrEqual(370);
});

test("unit ids are unique across categories", () => {
  expect(listDuplicates(UNITS.map(({ id }) => id))).toEqual([]);
});

test("symbols are unique within a category", () => {
  expect(UNIT_CATEGORIES.flatMap(({ units }) => listDuplicates(units.map(({ symbol }) => symbol)))).toEqual([]);
});

test("every common unit is in its category", () => {
  const missingIds = UNIT_CATEGORIES.flatMap(({ commonUnitIds, units }) =>
    commonUnitIds.filter((unitId) => !units.some(({ id }) => id === unitId)),
  );

  expect(missingIds).toEqual([]);
});

test("a unit that differs between countries names its variant", () => {
  const variantNames = UNITS.map(({ name }) => name).filter((name) =>
    /gallon|pint|quart|fluid ounce|cup|spoon|bushel|hundredweight|\btons$/i.test(name),
  );

  expect(variantNames.filter((name) => !/\b(US|imperial|metric|Australian|Japanese)\b/i.test(name))).toEqual([]);
});

test("getUnit names an unknown id in its error", () => {
  expect(() => getUnit("smoot")).toThrow('received "smoot"');
});
