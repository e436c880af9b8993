import { addRecentConversion, RECENT_CONVERSIONS_DOCUMENT } from "./recentConversions.js";

function createConversion(input, toUnit = "centimeter") {
  return { id: "id-1", category: "length", fromUnit: "meter", toUnit, input, output: input * 100, createdAt: 0 };
}

test("a repeated conversion moves to the start", () => {
  const conversions = addRecentConversion([createConversion(1), createConversion(2)], createConversion(2));

  expect(conversions.map(({ input }) => input)).toEqual([2, 1]);
});

test("the 13th conversion displaces the oldest", () => {
  const fullList = Array.from({ length: 12 }, (_, index) => createConversion(12 - index));

  const conversions = addRecentConversion(fullList, createConversion(13));

  expect(conversions.map(({ input }) => input)).toEqual([13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2]);
});

test.each(["smoot", "kilogram"])("a stored conversion from meters to %s is invalid", (toUnit) => {
  expect(RECENT_CONVERSIONS_DOCUMENT.schema.safeParse([createConversion(1, toUnit)]).success).toBe(false);
});
