import { listRelatedValues } from "./listRelatedValues.js";

function listSymbols(input, fromUnitId, toUnitId) {
  return listRelatedValues(input, fromUnitId, toUnitId).map(({ unit }) => unit.symbol);
}

test("gives the input in three common units besides the two on screen", () => {
  expect(listRelatedValues(12.5, "foot", "meter")).toMatchObject([
    { unit: { symbol: "in" }, value: expect.closeTo(150) },
    { unit: { symbol: "cm" }, value: expect.closeTo(381) },
    { unit: { symbol: "yd" }, value: expect.closeTo(4.17) },
  ]);
});

test("prefers the units in which the value has a readable size", () => {
  expect(listSymbols(42195, "meter", "foot")).toEqual(["yd", "km", "mi"]);
});

test("omits a reciprocal unit for an input of zero", () => {
  expect(listSymbols(0, "mile-per-us-gallon", "kilometer-per-liter")).toEqual(["imp mpg"]);
});
