import { createDraft, evaluateDraft, setDraftText, setDraftUnit, swapDraft } from "./conversionDraft.js";
import { getUnitCategory } from "./unitCategories.js";

const METER_DRAFT = { fromUnitId: "meter", toUnitId: "foot", text: "1" };

test("a category opens on its common units", () => {
  expect(createDraft(getUnitCategory("kelvin"), [])).toEqual({
    fromUnitId: "celsius",
    toUnitId: "fahrenheit",
    text: "1",
  });
});

test("a category reopens on the units last used in it", () => {
  const recentConversions = [
    { category: "length", fromUnit: "mile", toUnit: "meter" },
    { category: "temperature", fromUnit: "kelvin", toUnit: "celsius" },
  ];

  const draft = createDraft(getUnitCategory("kelvin"), recentConversions);

  expect(draft).toMatchObject({ fromUnitId: "kelvin", toUnitId: "celsius" });
});

test("blank text gives neither a result nor an error", () => {
  expect(evaluateDraft(setDraftText(METER_DRAFT, " "), ".")).toEqual({});
});

test("a two-part value is read in the source unit", () => {
  expect(evaluateDraft({ fromUnitId: "hour", toUnitId: "minute", text: "1:30" }, ".")).toEqual({
    input: 1.5,
    output: 90,
  });
});

test("absolute zero is a valid temperature", () => {
  expect(evaluateDraft({ fromUnitId: "celsius", toUnitId: "kelvin", text: "-273.15" }, ".").output).toBe(0);
});

test.each([
  ["−300", "celsius", "fahrenheit", "That's below absolute zero, −273.15 °C"],
  ["-0.01", "kelvin", "celsius", "That's below absolute zero, 0 K"],
  ["0", "liter-per-100-kilometers", "mile-per-us-gallon", "These units need a value greater than zero"],
  ["-5", "kilometer-per-hour", "minute-per-mile", "These units need a value greater than zero"],
  ["90", "degree-of-slope", "percent-grade", "A slope must be less than 90°"],
  ["1e300", "parsec", "picometer", "The result is too large to show"],
])("%s %s to %s gives the error %j", (text, fromUnitId, toUnitId, expected) => {
  expect(evaluateDraft({ fromUnitId, toUnitId, text }, ".")).toEqual({ error: expected });
});

test("a swap keeps the unrounded result as the input", () => {
  expect(evaluateDraft(swapDraft(METER_DRAFT, "."), ".").input).toBeCloseTo(3.280839895013123, 14);
});

test("a swap writes the input with the locale's separator", () => {
  expect(swapDraft(METER_DRAFT, ",").text).toBe("3,2808399");
});

test("two swaps restore the conversion", () => {
  expect(swapDraft(swapDraft(METER_DRAFT, "."), ".")).toMatchObject(METER_DRAFT);
});

test("a swap without a result keeps the text", () => {
  expect(swapDraft(setDraftText(METER_DRAFT, "abc"), ".")).toEqual({
    fromUnitId: "foot",
    toUnitId: "meter",
    text: "abc",
  });
});

test("typing replaces the unrounded value of a swap", () => {
  const draft = setDraftText(swapDraft(METER_DRAFT, "."), "3");

  expect(evaluateDraft(draft, ".").input).toBe(3);
});

test.each([
  ["a unit of the same category keeps the other side", "toUnitId", "mile", ["meter", "mile"]],
  ["the other side's unit exchanges the two", "fromUnitId", "foot", ["foot", "meter"]],
  ["a unit of another category moves the other side there", "fromUnitId", "fahrenheit", ["fahrenheit", "celsius"]],
])("choosing %s", (_, side, unitId, [fromUnitId, toUnitId]) => {
  expect(setDraftUnit(METER_DRAFT, side, unitId)).toEqual({ fromUnitId, toUnitId, text: "1" });
});

test("the other side is kept when the new category also has that unit", () => {
  const draft = { fromUnitId: "cooking-us-cup", toUnitId: "cooking-liter", text: "1" };

  expect(setDraftUnit(draft, "toUnitId", "cubic-inch").fromUnitId).toBe("us-cup");
});
