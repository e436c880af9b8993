import { formatNote } from "./notes";

test.each([
  [440, "A4, 0 cents"],
  [439.99, "A4, 0 cents"],
  [440.3, "A4, +1 cent"],
  [432, "A4, −32 cents"],
  [452.8, "A4, +50 cents"],
  [453, "A#4, −50 cents"],
  [246.94, "B3, 0 cents"],
  [261.63, "C4, 0 cents"],
  [27.5, "A0, 0 cents"],
])("names %d Hz as %s", (frequencyHz, expectedText) => {
  expect(formatNote(frequencyHz)).toBe(expectedText);
});
