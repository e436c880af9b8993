import { isFingerOnLens } from "./isFingerOnLens.js";

test.each([
  ["a fingertip under the flash", { red: 235, green: 20, blue: 10 }],
  ["an overexposed fingertip", { red: 255, green: 150, blue: 30 }],
  ["a fingertip in room light", { red: 45, green: 6, blue: 5 }],
])("accepts %s", (_, color) => {
  expect(isFingerOnLens(color)).toBe(true);
});

test.each([
  ["a gray wall", { red: 128, green: 128, blue: 128 }],
  ["a wooden table", { red: 180, green: 120, blue: 70 }],
  ["a lamp", { red: 255, green: 255, blue: 240 }],
  ["darkness", { red: 8, green: 2, blue: 2 }],
])("rejects %s", (_, color) => {
  expect(isFingerOnLens(color)).toBe(false);
});
