import * as fc from "fast-check";
import { createRandom } from "../../../dev/createRandom";
import { createRoom, createWall, L_SHAPED_ROOM, limitWallCount } from "../../../dev/roomScanner/simulatedRooms";
import { buildRoomPlan, createRectangularRoom, listRectangleCorners } from "../../../test/rooms";
import { computeLength } from "./segment";

const PROPERTY_OPTIONS = { seed: 5, numRuns: 100 };
const PARTITION = createWall([1, 0], [1, 3]);
const CLOSET_WALLS = [createWall([3, 0], [3, 1]), createWall([3, 1], [4, 1])];
const DOOR = { kind: "door", wallIndex: 0, start: [2, 0], end: [3, 0], sillM: 0, heightM: 2 };
const WINDOW = { kind: "window", wallIndex: 1, start: [4, 1], end: [4, 2.5], sillM: 1, heightM: 1 };

describe("a closed room", () => {
  test("has the same area and perimeter at any heading, wall order and wall direction", () => {
    const shuffledWalls = fc.shuffledSubarray(L_SHAPED_ROOM.walls, { minLength: 6 });
    const headings = fc.double({ min: 0, max: 2 * Math.PI, noNaN: true });
    const property = fc.property(shuffledWalls, headings, (orderedWalls, headingRad) => {
      const walls = orderedWalls.map((wall, index) => (index % 2 === 0 ? wall : createWall(wall.end, wall.start)));

      const plan = buildRoomPlan({ ...L_SHAPED_ROOM, walls }, headingRad);

      expect(plan).toMatchObject({ floorAreaM2: expect.closeTo(19.04, 4), perimeterM: expect.closeTo(19.2, 4) });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("stays closed when its wall ends miss by up to 2 cm", () => {
    const property = fc.property(fc.nat(), (seed) => {
      const { nextUniform } = createRandom(seed);
      function displacePosition([x, z]) {
        const angleRad = 2 * Math.PI * nextUniform();
        return [x + 0.01 * Math.cos(angleRad), z + 0.01 * Math.sin(angleRad)];
      }
      const walls = L_SHAPED_ROOM.walls.map(({ start, end }) =>
        createWall(displacePosition(start), displacePosition(end)),
      );

      expect(buildRoomPlan({ ...L_SHAPED_ROOM, walls }).isClosed).toBe(true);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each([
    ["no floor outline", []],
    ["a bounding rectangle as its floor outline", listRectangleCorners(5, 4.6)],
  ])("is measured from its walls with %s", (_, floorCorners) => {
    const plan = buildRoomPlan({ ...L_SHAPED_ROOM, floorCorners });

    expect(plan).toMatchObject({ isClosed: true, floorAreaM2: expect.closeTo(19.04) });
  });

  test.each([
    ["a partition", PARTITION],
    ["a stub wall inside", createWall([1, 0], [1, 1])],
    ["a stub wall outside", createWall([4, 0], [6, 0])],
    ["a separate wall outside", createWall([6, 0], [6, 3])],
  ])("leaves %s out of the perimeter", (_, wall) => {
    const plan = buildRoomPlan(createRectangularRoom({ extraWalls: [wall] }));

    expect(plan).toMatchObject({ isClosed: true, perimeterM: expect.closeTo(14) });
  });

  test("counts the floor of a freestanding closet once", () => {
    const closet = createRoom(listRectangleCorners(1, 1).map(([x, z]) => [x + 1, z + 1]));

    const plan = buildRoomPlan(createRectangularRoom({ extraWalls: closet.walls }));

    expect(plan.floorAreaM2).toBeCloseTo(12);
  });

  test("has one room outline on each side of a partition", () => {
    expect(buildRoomPlan(createRectangularRoom({ extraWalls: [PARTITION] })).roomOutlines).toHaveLength(2);
  });
});

describe("an open room", () => {
  const threeWalls = limitWallCount(createRectangularRoom(), 3);
  const twoWalls = limitWallCount(createRectangularRoom(), 2);

  test("takes its area from the floor outline", () => {
    expect(buildRoomPlan(threeWalls)).toMatchObject({ isClosed: false, floorAreaM2: expect.closeTo(12) });
  });

  test("has a missing edge in place of its missing wall", () => {
    expect(buildRoomPlan(threeWalls).missingEdges.map(computeLength)).toEqual([expect.closeTo(3)]);
  });

  // Walls of 4 m, 3 m and `lengthM`, and 10 cm past each free end, on an outline of 14 m.
  test.each([
    [2.65, "floorOutline"],
    [2.55, "none"],
  ])("on either side of 70%% coverage, a third wall of %d m gives the area source %s", (lengthM, expectedSource) => {
    const walls = [...twoWalls.walls, createWall([4, 3], [4 - lengthM, 3])];

    expect(buildRoomPlan({ ...twoWalls, walls }).areaSource).toBe(expectedSource);
  });

  test("is not closed by a closet", () => {
    const plan = buildRoomPlan({ ...threeWalls, walls: [...threeWalls.walls, ...CLOSET_WALLS] });

    expect(plan).toMatchObject({ isClosed: false, floorAreaM2: expect.closeTo(12) });
  });

  test("has the area of its closed rooms when under 70% of the outline has a wall", () => {
    const plan = buildRoomPlan({ ...twoWalls, walls: [...twoWalls.walls, ...CLOSET_WALLS] });

    expect(plan).toMatchObject({ areaSource: "closedRooms", floorAreaM2: expect.closeTo(1), missingEdges: [] });
  });

  test("counts one face of each wall when there is no outline", () => {
    expect(buildRoomPlan(twoWalls).netWallAreaM2).toBeCloseTo(17.5);
  });

  test("has no area without walls", () => {
    expect(buildRoomPlan(limitWallCount(twoWalls, 0))).toMatchObject({ areaSource: "none", floorAreaM2: 0 });
  });
});

describe("wall quantities", () => {
  test("wall area excludes doors and windows", () => {
    expect(buildRoomPlan(createRectangularRoom({ openings: [DOOR, WINDOW] })).netWallAreaM2).toBeCloseTo(31.5);
  });

  test("baseboard stops at a door and continues under a window", () => {
    expect(buildRoomPlan(createRectangularRoom({ openings: [DOOR, WINDOW] })).baseboardLengthM).toBeCloseTo(13);
  });

  test("a partition and its door count on both faces", () => {
    const door = { ...DOOR, wallIndex: 4, start: [1, 1], end: [1, 2] };

    const plan = buildRoomPlan(createRectangularRoom({ extraWalls: [PARTITION], openings: [door] }));

    expect(plan.netWallAreaM2).toBeCloseTo(46);
  });

  test("an outer wall that continues into the room has two faces only there", () => {
    const walls = L_SHAPED_ROOM.walls.with(2, createWall([5, 2.4], [2.2, 2.4]));

    expect(buildRoomPlan({ ...L_SHAPED_ROOM, walls, openings: [] }).baseboardLengthM).toBeCloseTo(21.2);
  });

  test("short low walls do not change the ceiling height", () => {
    const lowWalls = [0.5, 1, 1.5, 2, 2.5].map((x) => ({ ...createWall([x, 0], [x, 0.5]), heightM: 1 }));

    expect(buildRoomPlan(createRectangularRoom({ extraWalls: lowWalls })).ceilingHeightM).toBe(2.5);
  });
});
