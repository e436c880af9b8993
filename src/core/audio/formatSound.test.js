import { formatDuration } from "./formatSound";

test.each([
  [900, "0:00"],
  [64000, "1:04"],
  [3599900, "59:59"],
  [3725000, "1:02:05"],
])("formats %i ms as %s", (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});
