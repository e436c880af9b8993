import { createLevelHistory } from "./createLevelHistory";

function recordLevels(levelsDb) {
  const history = createLevelHistory(4);
  levelsDb.forEach((v, index) => history.addLevel({ t: 100 * (index + 1), v }));
  return history.getSamples();
}

test("keeps every level up to its capacity", () => {
  expect(recordLevels([50, 60, 70, 80]).map(({ t }) => t)).toEqual([100, 200, 300, 400]);
});

test("merges adjacent intervals into their energy mean above its capacity", () => {
  expect(recordLevels([50, 90, 60, 60, 70])).toEqual([
    { t: 200, v: expect.closeTo(87, 1) },
    { t: 400, v: expect.closeTo(60, 1) },
    { t: 500, v: expect.closeTo(70, 1) },
  ]);
});

test("keeps its intervals even through repeated merges", () => {
  expect(recordLevels(Array(32).fill(60)).map(({ t }) => t)).toEqual([800, 1600, 2400, 3200]);
});
