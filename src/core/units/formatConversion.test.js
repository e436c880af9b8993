import * as fc from "fast-check";
import {
  formatDisplayNumber,
  formatPlainNumber,
  formatUnitValue,
  roundPrecisely,
  roundResult,
} from "./formatConversion.js";
import { parseNumberInput } from "./parseNumberInput.js";

test.each([
  [3.280839895, 2, 3.28],
  [3.280839895, 0, 3],
  [12.000000000000002, 3, 12],
  [1.005, 2, 1.01],
  [-2.675, 2, -2.68],
  [0.000001, 2, 0.000001],
  [-0.000621371, 2, -0.0006214],
  [0.3048, 0, 0.3048],
  [-0, 2, 0],
  [123456789012345, 3, 123456789012345],
  [9460730472580800, 2, 9.461e15],
])("rounds %d at %d decimals to %d", (value, decimals, expected) => {
  expect(roundResult(value, decimals)).toBe(expected);
});

test.each([
  [3.280839895013123, 3.2808399],
  [123456789012.3456, 123456789012.346],
  [0, 0],
])("the precise form of %d is %d", (value, expected) => {
  expect(roundPrecisely(value)).toBe(expected);
});

test.each([
  [1234.5, ".", "1234.5"],
  [-1234567.12345, ",", "−1\u202f234\u202f567,12345"],
  [0.000001, ".", "0.000001"],
  [1.602e-19, ".", "1.602 × 10⁻¹⁹"],
  [9.461e15, ".", "9.461 × 10¹⁵"],
])("displays %d with the separator %j as %s", (value, decimalSeparator, expected) => {
  expect(formatDisplayNumber(value, decimalSeparator)).toBe(expected);
});

test.each([
  ["°", "45°"],
  ["°F", "45 °F"],
])("formats 45 with the symbol %s as %s", (symbol, expected) => {
  expect(formatUnitValue(45, { symbol }, ".")).toBe(expected);
});

test("parseNumberInput reads back the plain form of any precise value", () => {
  const property = fc.property(
    fc.integer(),
    fc.integer({ min: -30, max: 30 }),
    fc.constantFrom(".", ","),
    (digits, exponent, separator) => {
      const value = roundPrecisely(digits * 10 ** exponent);
      expect(parseNumberInput(formatPlainNumber(value, separator), separator)).toEqual({ value });
    },
  );
  fc.assert(property, { seed: 47, numRuns: 1000 });
});
