import { EXPOSURE_SCALES } from "./exposureScales.js";
import { solveExposure } from "./solveExposure.js";

const SETUP = { solvedParameter: "shutterS", shutterS: 1 / 500, aperture: 2, iso: 400, filterStops: 0 };

test.each([
  ["shutterS", 1 / 500],
  ["aperture", 2],
  ["iso", 400],
])("solves %s for 1/500 s, f/2 and ISO 400 at EV 9", (solvedParameter, expectedValue) => {
  const setup = { ...SETUP, solvedParameter, [solvedParameter]: undefined };

  expect(solveExposure(9, setup)).toEqual({ value: expectedValue });
});

test("agrees with the sunny 16 rule at EV 15", () => {
  expect(solveExposure(15, { ...SETUP, aperture: 16, iso: 100 })).toEqual({ value: 1 / 125 });
});

test("rounds to the nearest third of a stop", () => {
  expect(solveExposure(9.3, SETUP)).toEqual({ value: 1 / 640 });
});

test("a 10-stop filter lengthens 1/500 s to 2 s", () => {
  expect(solveExposure(9, { ...SETUP, filterStops: 10 })).toEqual({ value: 2 });
});

test("gives a bulb duration beyond 30 s", () => {
  expect(solveExposure(0, { ...SETUP, aperture: 16, iso: 100 })).toEqual({ value: 256 });
});

test.each([
  ["shutterS", 14, "tooBright"],
  ["shutterS", -12, "tooDark"],
  ["aperture", 20, "tooBright"],
  ["aperture", 6, "tooDark"],
  ["iso", 14, "tooBright"],
  ["iso", 2, "tooDark"],
])("solving %s at EV %i reports %s", (solvedParameter, ev100, expectedError) => {
  expect(solveExposure(ev100, { ...SETUP, solvedParameter })).toEqual({ error: expectedError });
});

test.each([
  ["shutterS", (index) => 2 ** (index / 3 - 13)],
  ["aperture", (index) => 2 ** (index / 6)],
  ["iso", (index) => 25 * 2 ** (index / 3)],
])("every marked %s is within 8%% of its exact value", (parameter, computeExactValue) => {
  const errors = EXPOSURE_SCALES[parameter].values.map((value, index) =>
    Math.abs(value / computeExactValue(index) - 1),
  );

  expect(Math.max(...errors)).toBeLessThan(0.08);
});
