import * as fc from "fast-check";
import { parseNumberInput } from "./parseNumberInput.js";

const PROPERTY_OPTIONS = { seed: 31, numRuns: 1000 };

test.each([
  ["12.5", 12.5],
  [" 12 ", 12],
  [".5", 0.5],
  ["5.", 5],
  ["+7", 7],
  ["-4", -4],
  ["−4", -4],
  ["– 4", -4],
  ["-0", 0],
  ["1.500", 1.5],
  ["1,500", 1500],
  ["0,500", 0.5],
  ["1,5", 1.5],
  ["1,234,567.89", 1234567.89],
  ["12,34,567", 1234567],
  ["1 234 567", 1234567],
  ["1’234.5", 1234.5],
  ["1.234,5", 1234.5],
  ["2.5e3", 2500],
  ["1E−6", 0.000001],
  ["3/4", 0.75],
  ["11 / 2", 5.5],
  ["1 1/2", 1.5],
  ["2-1/4", 2.25],
  ["-1½", -1.5],
  ["⅜", 0.375],
  ["１２．５", 12.5],
  ["١٢٫٥", 12.5],
  ["123456789012345", 123456789012345],
  ["0.000123456789012345", 0.000123456789012345],
  ["1000000000000000000", 1e18],
])("reads %j as %d with a decimal point", (text, expected) => {
  expect(parseNumberInput(text, ".")).toEqual({ value: expected });
});

test.each([
  ["1,5", 1.5],
  ["1,500", 1.5],
  ["1.5", 1.5],
  ["0.500", 0.5],
  ["1.234,5", 1234.5],
  ["1.234.567", 1234567],
  ["1\u202f234,5", 1234.5],
  ["1,234.5", 1234.5],
  ["2,5e3", 2500],
])("reads %j as %d with a decimal comma", (text, expected) => {
  expect(parseNumberInput(text, ",")).toEqual({ value: expected });
});

test.each(["", "   "])("gives neither a value nor an error for %j", (text) => {
  expect(parseNumberInput(text, ".")).toEqual({});
});

test.each([
  ["abc", "That isn't a number"],
  ["0x10", "That isn't a number"],
  ["Infinity", "That isn't a number"],
  ["12 kg", "That isn't a number"],
  ["10³", "That isn't a number"],
  ["5-3", "That isn't a number"],
  ["--5", "That isn't a number"],
  ["-", "That isn't a number"],
  [".", "That isn't a number"],
  ["1/2/3", "That isn't a number"],
  ["1 000/3", "That isn't a number"],
  ["1.2.3", "Check the commas, points and spaces in this number"],
  ["1,23.4", "Check the commas, points and spaces in this number"],
  ["5 10", "Check the commas, points and spaces in this number"],
  ["5'10", "Check the commas, points and spaces in this number"],
  ["1/0", "A fraction can't divide by zero"],
  ["1 500/3", "The fraction after a whole number must be less than 1"],
  ["1234567890123456", "Use at most 15 significant digits"],
  ["1.234567890123456", "Use at most 15 significant digits"],
  ["1/1234567890123456", "Use at most 15 significant digits"],
  ["1e309", "That number is too large"],
  ["1e-400", "That number is too close to zero"],
  ["1".padEnd(61, "0"), "That number is too long"],
])("rejects %j with %j", (text, expected) => {
  expect(parseNumberInput(text, ".")).toEqual({ error: expected });
});

test("asks what a point before three digits means in a comma locale", () => {
  expect(parseNumberInput("1.500", ",")).toEqual({ error: "Did you mean 1500 or 1,500? Type it that way" });
});

test.each([
  ["en-US", "."],
  ["en-IN", "."],
  ["de-CH", "."],
  ["de-DE", ","],
  ["fr-FR", ","],
  ["sv-SE", ","],
])("reads back any number that Intl formats for %s", (localeTag, decimalSeparator) => {
  const formatter = new Intl.NumberFormat(localeTag, { minimumFractionDigits: 1, maximumFractionDigits: 9 });
  const property = fc.property(fc.integer(), fc.nat(9), (digits, decimals) => {
    const value = digits / 10 ** decimals;
    expect(parseNumberInput(formatter.format(value), decimalSeparator)).toEqual({ value });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("gives either a finite value or an error for any text that is not blank", () => {
  const numberLikeText = fc.string({ unit: fc.constantFrom(..."0011223456789.,' -+/e½") });
  const property = fc.property(fc.oneof(numberLikeText, fc.string({ unit: "binary" })), (text) => {
    fc.pre(text.trim() !== "");
    const { value, error } = parseNumberInput(text, ".");
    expect(Number.isFinite(value)).toBe(error === undefined);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
