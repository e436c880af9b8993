import Parser from "dxf-parser";
import * as fc from "fast-check";
import { L_SHAPED_ROOM, limitWallCount } from "../../../dev/roomScanner/simulatedRooms";
import { createRecord } from "../../../test/records";
import { buildRoomPlan, listRectangleCorners } from "../../../test/rooms";
import { createRoomDraft } from "../floorPlan/createRoomDraft";
import { computeSignedArea } from "../geometry/polygon";
import { buildDxf, hasDxfOutline } from "./buildDxf";

const ROOM = createRecord({ toolId: "roomScanner", name: "Living", ...createRoomDraft(buildRoomPlan(L_SHAPED_ROOM)) });
// 12 ft × 10 ft, traced clockwise as seen from above.
const AREA = createRecord({
  toolId: "area",
  points: listRectangleCorners(3.6576, 3.048).map(([x, z]) => ({ x, y: -1.4, z })),
});

function readDrawing(records, unitSystem = "metric") {
  return new Parser().parseSync(buildDxf(records, { unitSystem }));
}

function listEntities(drawing, layerName) {
  return drawing.entities.filter(({ layer }) => layer === layerName);
}

function listLineLengths(drawing, layerName) {
  return listEntities(drawing, layerName).map(({ vertices: [start, end] }) =>
    Number(Math.hypot(end.x - start.x, end.y - start.y).toFixed(6)),
  );
}

function listTexts(drawing, layerName) {
  return listEntities(drawing, layerName).map(({ text }) => text);
}

test.each([
  ["a room", ROOM, true],
  ["an area", AREA, true],
  ["an area without points", { ...AREA, points: undefined }, false],
  ["a distance with points", { ...AREA, toolId: "distance" }, false],
])("hasDxfOutline of %s", (_, record, expected) => {
  expect(hasDxfOutline(record)).toBe(expected);
});

test.each([
  ["metric", 6],
  ["imperial", 1],
])("declares the %s drawing unit as $INSUNITS %d", (unitSystem, expectedCode) => {
  expect(readDrawing([AREA], unitSystem).header.$INSUNITS).toBe(expectedCode);
});

test.each([
  ["WALLS", [5, 2.4, 1.8, 2.2, 3.2, 4.6]],
  ["DOORS", [0.85]],
  ["WINDOWS", [1.6]],
])("draws layer %s in meters", (layerName, expectedLengthsM) => {
  expect(listLineLengths(readDrawing([ROOM]), layerName)).toEqual(expectedLengthsM);
});

test("draws an imperial outline in inches", () => {
  const [outline] = listEntities(readDrawing([AREA], "imperial"), "OUTLINE");

  expect(Math.abs(computeSignedArea(outline.vertices))).toBeCloseTo(144 * 120);
});

test("squares a room to its longest wall", () => {
  const [start, end] = listEntities(readDrawing([ROOM]), "WALLS")[0].vertices;

  expect(start.y).toBeCloseTo(end.y);
});

test("keeps the clockwise walls of a room clockwise", () => {
  const corners = listEntities(readDrawing([ROOM]), "WALLS").map(({ vertices }) => vertices[0]);

  expect(computeSignedArea(corners)).toBeCloseTo(-19.04);
});

test("keeps a clockwise floor outline clockwise", () => {
  const [outline] = listEntities(readDrawing([AREA]), "OUTLINE");

  expect(computeSignedArea(outline.vertices)).toBeLessThan(0);
});

test.each([
  ["in front of", ([x, y]) => ({ x, y, z: -2 })],
  ["behind", ([x, y]) => ({ x: -x, y, z: 2 })],
])("draws a wall %s the origin upright, as the user saw it", (_, createPoint) => {
  const record = { ...AREA, name: "Wall", points: listRectangleCorners(1, 2).map(createPoint) };

  const [outline] = listEntities(readDrawing([record]), "OUTLINE");

  expect(outline.vertices[2]).toMatchObject({ x: expect.closeTo(1), y: expect.closeTo(2) });
});

test("puts the outline of an open room on its own layer", () => {
  const record = { ...ROOM, ...createRoomDraft(buildRoomPlan(limitWallCount(L_SHAPED_ROOM, 5))) };

  expect(listEntities(readDrawing([record]), "ESTIMATED_OUTLINE")).toHaveLength(1);
});

test("starts the second plan 2 m to the right of the first", () => {
  const [, secondOutline] = listEntities(readDrawing([ROOM, AREA]), "OUTLINE");

  expect(Math.min(...secondOutline.vertices.map(({ x }) => x))).toBeCloseTo(7);
});

test("skips a record without an outline", () => {
  expect(readDrawing([createRecord()]).entities).toEqual([]);
});

test("writes the length of each edge", () => {
  expect(listTexts(readDrawing([AREA], "imperial"), "LENGTHS")).toEqual([`12' 0"`, `10' 0"`, `12' 0"`, `10' 0"`]);
});

test("writes the name and the area under a plan", () => {
  expect(listTexts(readDrawing([ROOM]), "NAMES")).toEqual(["Living", "Floor area: 19.04 m²"]);
});

test.each([
  [`"Ann's" <script> =1+1`, `"Ann's" <script> =1+1`],
  ["Кухня 客厅 غرفة", "Кухня 客厅 غرفة"],
  ["Hall\r\n0\nEOF", "Hall 0 EOF"],
  ["Hall\\Porch 50%", "Hall\\Porch 50%"],
  ["\\U+0041", "\\U+005CU+0041"],
  ["%%d", "% %d"],
  ["A^J", "A^ J"],
])("writes the name %j as the text %j", (name, expectedText) => {
  expect(listTexts(readDrawing([{ ...AREA, name }]), "NAMES")[0]).toBe(expectedText);
});

test("no name changes the entities of the drawing", () => {
  const names = fc.string({ unit: fc.constantFrom("\n", "\r", "0", "EOF", "LINE", "\\", "%", "^", "é"), minLength: 1 });
  const property = fc.property(names, (name) => {
    expect(readDrawing([{ ...AREA, name }]).entities).toHaveLength(7);
  });

  fc.assert(property, { seed: 11, numRuns: 100 });
});
