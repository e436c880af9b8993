import { computePressureTrend, formatSpan } from "./pressureHistory";

const MINUTE_MS = 60000;

/** `pressuresByMinute` maps a minute to its pressure in hPa. The last entry is the current sample. */
function computeTrend(pressuresByMinute) {
  const samples = Object.entries(pressuresByMinute).map(([minute, v]) => ({ t: minute * MINUTE_MS, v }));
  return computePressureTrend(samples.slice(0, -1), samples.at(-1));
}

test.each([
  [1024.4, "steady"],
  [1024.5, "rising"],
  [1022.4, "steady"],
  [1022.3, "falling"],
  [1013.4, "falling"],
])("1023.4 to %d hPa in 3 h is %s", (pressureHpa, expectedDirection) => {
  expect(computeTrend({ 0: 1023.4, 180: pressureHpa }).direction).toBe(expectedDirection);
});

test("a drop of 5 hPa in 60 s is steady", () => {
  expect(computeTrend({ 0: 1013.25, 1: 1008.25 }).direction).toBe("steady");
});

test("weather on both sides of an elevator ride adds up", () => {
  expect(computeTrend({ 0: 1010, 60: 1010.8, 61: 1005.8, 120: 1006.5 }).changeHpa).toBeCloseTo(1.5);
});

test("the chart samples are shifted to the current altitude", () => {
  const { samples } = computeTrend({ 0: 1010, 60: 1011, 61: 1006 });

  expect(samples.map(({ v }) => v)).toEqual([1005, 1006, 1006]);
});

test("the span excludes a gap in which the altitude changed", () => {
  expect(computeTrend({ 0: 1010, 120: 900, 150: 900.2 }).spanMs).toBe(1800000);
});

test("ignores samples older than 3 h", () => {
  expect(computeTrend({ 0: 1005, 181: 1010 })).toMatchObject({ changeHpa: 0, spanMs: 0 });
});

test.each([
  [1, "1 min"],
  [59.7, "1 h"],
  [96, "1 h 35 min"],
  [179, "3 h"],
])("formats %d minutes as %s", (minutes, expectedText) => {
  expect(formatSpan(minutes * MINUTE_MS)).toBe(expectedText);
});
