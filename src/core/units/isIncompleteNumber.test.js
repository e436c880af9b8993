import { isIncompleteNumber } from "./isIncompleteNumber.js";

test.each(["-", "-.", "3/", "1 3", "2-", "1 3/1", "2e-", "4:3", "1,234,56"])("%j is incomplete", (text) => {
  expect(isIncompleteNumber(text)).toBe(true);
});

test.each(["abc", "0x", "-300", "1.500", "1.2.3", "1234567890123456"])("%j is not incomplete", (text) => {
  expect(isIncompleteNumber(text)).toBe(false);
});
