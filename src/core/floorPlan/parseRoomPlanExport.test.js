import * as fc from "fast-check";
import { createRoomPlanExport } from "../../../dev/roomScanner/createRoomPlanExport";
import { L_SHAPED_ROOM } from "../../../dev/roomScanner/simulatedRooms";
import { buildFloorPlan } from "./buildFloorPlan";
import { parseRoomPlanExport, RoomPlanExportError } from "./parseRoomPlanExport";

const PROPERTY_OPTIONS = { seed: 3, numRuns: 300 };
const VALID_TEXT = JSON.stringify(createRoomPlanExport(L_SHAPED_ROOM));

// 4 m along world z and 2.5 m high, centered on (1, 0.25, 2).
const SURFACE = {
  identifier: "A",
  dimensions: [4, 2.5, 0],
  transform: [0, 0, 1, 0, 0, 1, 0, 0, -1, 0, 0, 0, 1, 0.25, 2, 1],
};

function createTriangularFloor(sideM) {
  return {
    ...SURFACE,
    transform: [1, 0, 0, 0, 0, 0, -1, 0, 0, 1, 0, 0, 10, -1, 20, 1],
    polygonCorners: [
      [0, 0, 0],
      [sideM, 0, 0],
      [0, sideM, 0],
    ],
  };
}

function expectFinitePlanOrNamedError(json) {
  let plan;
  try {
    plan = buildFloorPlan(parseRoomPlanExport(json));
  } catch (error) {
    expect(error).toBeInstanceOf(RoomPlanExportError);
    return;
  }
  expect(Number.isFinite(plan.floorAreaM2 + plan.perimeterM + plan.netWallAreaM2 + plan.ceilingHeightM)).toBe(true);
}

test("reads a wall as the ends of its bottom edge", () => {
  const { walls } = parseRoomPlanExport({ walls: [SURFACE] });

  expect(walls).toEqual([{ id: "A", start: { x: 1, y: -1, z: 0 }, end: { x: 1, y: -1, z: 4 }, heightM: 2.5 }]);
});

test("reads JSON text and its parsed object alike", () => {
  expect(parseRoomPlanExport(VALID_TEXT)).toEqual(parseRoomPlanExport(JSON.parse(VALID_TEXT)));
});

test("reads the kind and the wall of each opening", () => {
  const child = { ...SURFACE, parentIdentifier: "A" };

  const { openings } = parseRoomPlanExport({ walls: [], doors: [child], windows: [child], openings: [SURFACE] });

  expect(openings).toMatchObject([
    { kind: "door", wallId: "A" },
    { kind: "window", wallId: "A" },
    { kind: "opening", wallId: null },
  ]);
});

test("gives a gable wall its mean height", () => {
  const polygonCorners = [
    [-2, -1.25, 0],
    [2, -1.25, 0],
    [0, 1.25, 0],
  ];

  const { walls } = parseRoomPlanExport({ walls: [{ ...SURFACE, polygonCorners }] });

  expect(walls[0].heightM).toBe(1.25);
});

test("reads the largest floor in world space", () => {
  const { floorOutline } = parseRoomPlanExport({ walls: [], floors: [1, 3].map(createTriangularFloor) });

  expect(floorOutline).toEqual([
    { x: 10, y: -1, z: 20 },
    { x: 13, y: -1, z: 20 },
    { x: 10, y: -1, z: 17 },
  ]);
});

test("drops a wall without width", () => {
  expect(parseRoomPlanExport({ walls: [{ ...SURFACE, dimensions: [0, 2.5, 0] }] }).walls).toEqual([]);
});

test.each([
  ["truncated text", VALID_TEXT.slice(0, 200), "json is not valid JSON"],
  ["null", null, "json is invalid"],
  ["an object without walls", {}, "json.walls is invalid"],
  ["a short transform", { walls: [{ ...SURFACE, transform: [1, 0] }] }, "json.walls.0.transform is invalid"],
  ["a NaN width", { walls: [{ ...SURFACE, dimensions: [NaN, 2, 0] }] }, "json.walls.0.dimensions.0 is invalid"],
  ["a negative height", { walls: [{ ...SURFACE, dimensions: [4, -2, 0] }] }, "json.walls.0.dimensions.1 is invalid"],
  ["501 walls", { walls: Array(501).fill(SURFACE) }, "json.walls is invalid"],
])("names the fault in %s", (_, json, expectedMessage) => {
  expect(() => parseRoomPlanExport(json)).toThrow(expectedMessage);
});

test("any value gives a finite plan or a RoomPlanExportError", () => {
  fc.assert(fc.property(fc.oneof(fc.anything(), fc.json()), expectFinitePlanOrNamedError), PROPERTY_OPTIONS);
});

test("an export with one number replaced gives a finite plan or a RoomPlanExportError", () => {
  const numberMatches = [...VALID_TEXT.matchAll(/(?<=[[,])[-\d.e]+/g)];
  const replacements = fc.oneof(fc.jsonValue(), fc.integer({ min: -20, max: 20 }));
  const property = fc.property(fc.constantFrom(...numberMatches), replacements, (match, replacement) => {
    const textAfterMatch = VALID_TEXT.slice(match.index + match[0].length);
    expectFinitePlanOrNamedError(VALID_TEXT.slice(0, match.index) + JSON.stringify(replacement) + textAfterMatch);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
