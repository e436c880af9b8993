import { searchUnits } from "./searchUnits.js";
import { getUnitCategory, UNIT_CATEGORIES } from "./unitCategories.js";

const LENGTH = getUnitCategory("meter");

test.each([
  ["feet", "foot"],
  [" Foot ", "foot"],
  ["sq ft", "square-foot"],
  ["m2", "square-meter"],
  ["m^3", "cubic-meter"],
  ["um", "micrometer"],
  ["litres", "liter"],
  ["gal", "us-gallon"],
  ["uk gallon", "imperial-gallon"],
  ["kmh", "kilometer-per-hour"],
  ["lbs", "pound"],
  ["ft-lbs", "pound-force-foot"],
  ["Mbps", "megabit-per-second"],
  ["f", "fahrenheit"],
  ["reaumur", "reaumur"],
  ["mW", "milliwatt"],
  ["MW", "megawatt"],
  ["temp", "celsius"],
])("the closest match for %j is %s", (query, expected) => {
  expect(searchUnits(query, LENGTH)[0].id).toBe(expected);
});

test("a term also matches inside a word, after the closer matches", () => {
  expect(searchUnits("ohm", LENGTH).map(({ id }) => id)).toEqual(["ohm", "milliohm", "kilohm", "megohm"]);
});

test("a unit of two categories appears once, in the preferred one", () => {
  const cooking = getUnitCategory("cooking-liter");

  expect(searchUnits("deciliter", cooking).map(({ id }) => id)).toEqual(["cooking-deciliter"]);
});

test.each(["dollar", "/"])("finds nothing for %j", (query) => {
  expect(searchUnits(query, LENGTH)).toEqual([]);
});

test.each(["name", "symbol"])("within its category, every unit is the closest match for its %s", (field) => {
  const missedUnits = UNIT_CATEGORIES.flatMap((category) =>
    category.units.filter((unit) => searchUnits(unit[field], category)[0] !== unit),
  );

  expect(missedUnits).toEqual([]);
});
