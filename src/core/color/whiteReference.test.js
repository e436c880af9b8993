import { correctColor, findWhiteProblem } from "./whiteReference";

const createColor = ([red, green, blue]) => ({ red, green, blue });
const correctLevels = (levels, whiteLevels) =>
  Object.values(correctColor(createColor(levels), createColor(whiteLevels))).map(Math.round);

test("maps a tinted white card to neutral 90% reflectance", () => {
  expect(correctLevels([200, 180, 150], [200, 180, 150])).toEqual([243, 243, 243]);
});

test("recovers an 18% gray card from half the exposure", () => {
  // In sRGB, the linear values 0.09, 0.45 and 0.18 are the levels 84.6, 178.9 and 117.6.
  expect(correctLevels([84.6, 84.6, 84.6], [178.9, 178.9, 178.9])).toEqual([118, 118, 118]);
});

test("limits a color brighter than the card to 255", () => {
  expect(correctLevels([250, 0, 0], [120, 120, 120])).toEqual([255, 0, 0]);
});

test.each([
  [[237, 230, 218], null],
  [[118, 118, 118], null],
  [[40, 40, 40], "tooDark"],
  [[196, 85, 59], "notWhite"],
  [[255, 250, 240], "clipped"],
])("finds the problem of %j as a white card: %s", (levels, expectedProblem) => {
  expect(findWhiteProblem(createColor(levels))).toBe(expectedProblem);
});
