import { createBoxObject } from "../../../test/detectedObjects.js";
import { addMark, computeBadgeRadiusPx, findMarkAt, listMarks, NO_EDITS, removeMark } from "./marks.js";

const HIT_RADIUS = { x: 0.05, y: 0.05 };
const LEFT_COIN = createBoxObject(0.25, 0.25, 0.25, 0.25);
const RIGHT_COIN = createBoxObject(0.5, 0.25, 0.25, 0.25);
const MERGED_COINS = createBoxObject(0.25, 0.25, 0.5, 0.25);
const LEFT_CENTER = { x: 0.375, y: 0.375 };
const RIGHT_CENTER = { x: 0.625, y: 0.375 };

function removeObject(object) {
  return removeMark(NO_EDITS, listMarks([object], NO_EDITS)[0]);
}

function listPositions(objects, edits) {
  return listMarks(objects, edits).map(({ position }) => position);
}

test("an added mark follows the detected objects", () => {
  expect(listPositions([RIGHT_COIN], addMark(NO_EDITS, { x: 0.1, y: 0.1 }))).toEqual([
    RIGHT_CENTER,
    { x: 0.1, y: 0.1 },
  ]);
});

test("the number of an L-shaped object lies on the object", () => {
  const outline = [
    [0, 0],
    [0.25, 0],
    [0.25, 0.75],
    [1, 0.75],
    [1, 1],
    [0, 1],
  ].map(([x, y]) => ({ x, y }));

  expect(listPositions([{ x: 0, y: 0, w: 1, h: 1, outline }], NO_EDITS)).toEqual([{ x: 0.125, y: 0.5 }]);
});

test("a removed object stays removed when it is detected again with another outline", () => {
  const largerLeftCoin = createBoxObject(0.22, 0.23, 0.28, 0.29);

  expect(listPositions([RIGHT_COIN, largerLeftCoin], removeObject(LEFT_COIN))).toEqual([RIGHT_CENTER]);
});

test("a removal does not move to a neighbor when its object is no longer detected", () => {
  expect(listPositions([RIGHT_COIN], removeObject(LEFT_COIN))).toEqual([RIGHT_CENTER]);
});

test("a removed speck does not remove the object that later absorbs it", () => {
  const speck = createBoxObject(0.3, 0.3, 0.02, 0.02);

  expect(listPositions([LEFT_COIN], removeObject(speck))).toEqual([LEFT_CENTER]);
});

test("an object without area can be removed", () => {
  const line = createBoxObject(0.3, 0.3, 0.2, 0);

  expect(listMarks([line], removeObject(line))).toEqual([]);
});

test("an object that was marked by hand and is detected later counts once", () => {
  expect(listMarks([LEFT_COIN], addMark(NO_EDITS, { x: 0.3, y: 0.3 }))).toHaveLength(1);
});

test("an object that is both detected and marked by hand takes one removal", () => {
  const edits = addMark(NO_EDITS, LEFT_CENTER);
  const [mark] = listMarks([LEFT_COIN], edits);

  expect(listMarks([LEFT_COIN], removeMark(edits, mark))).toEqual([]);
});

test("two added marks count twice inside one merged outline", () => {
  expect(listMarks([MERGED_COINS], addMark(addMark(NO_EDITS, LEFT_CENTER), RIGHT_CENTER))).toHaveLength(2);
});

test("a merged pair that was corrected by hand still counts twice once the detector splits it", () => {
  const edits = addMark(addMark(removeObject(MERGED_COINS), LEFT_CENTER), RIGHT_CENTER);

  expect(listMarks([LEFT_COIN, RIGHT_COIN], edits)).toHaveLength(2);
});

test("a tap inside an object selects it, although a neighbor's number is nearer", () => {
  const marks = listMarks([createBoxObject(0.51, 0.3, 0.01, 0.01), LEFT_COIN], NO_EDITS);

  expect(findMarkAt(marks, { x: 0.49, y: 0.3 }, HIT_RADIUS).object).toBe(LEFT_COIN);
});

test("a tap beside small objects selects the nearest", () => {
  const grains = [createBoxObject(0.1, 0.1, 0.01, 0.01), createBoxObject(0.15, 0.1, 0.01, 0.01)];

  expect(findMarkAt(listMarks(grains, NO_EDITS), { x: 0.14, y: 0.1 }, HIT_RADIUS).object).toBe(grains[1]);
});

test("a tap outside every outline and hit radius selects nothing", () => {
  expect(findMarkAt(listMarks([LEFT_COIN], NO_EDITS), { x: 0.51, y: 0.375 }, HIT_RADIUS)).toBeUndefined();
});

test.each([
  [0.01, 9],
  [0.05, 15],
  [0.5, 27],
])("objects %d of a 1000 px photo wide get badges with a radius of %d px", (size, expected) => {
  expect(computeBadgeRadiusPx([createBoxObject(0, 0, size, size)], { width: 1000, height: 1000 })).toBeCloseTo(
    expected,
  );
});
