/**
 * @typedef {object} SimulatedRoom Positions are [x, z] in meters.
 * @property {number[][]} floorCorners
 * @property {{start: number[], end: number[], heightM: number}[]} walls In the order in which a scan finds them.
 * @property {{kind: string, wallIndex: number, start: number[], end: number[], sillM: number, heightM: number}[]} openings
 */

const CEILING_HEIGHT_M = 2.5;

/** Returns the closed SimulatedRoom with a wall from each of `floorCorners` to the next. */
export function createRoom(floorCorners, openings = []) {
  const walls = floorCorners.map((start, index) => createWall(start, floorCorners[(index + 1) % floorCorners.length]));
  return { floorCorners, walls, openings };
}

export function createWall(start, end) {
  return { start, end, heightM: CEILING_HEIGHT_M };
}

/** Returns `room` as a scan sees it after its first `wallCount` walls. */
export function limitWallCount(room, wallCount) {
  return {
    ...room,
    walls: room.walls.slice(0, wallCount),
    openings: room.openings.filter(({ wallIndex }) => wallIndex < wallCount),
  };
}

/** 19.04 m² with a perimeter of 19.20 m, one window and one door. */
export const L_SHAPED_ROOM = createRoom(
  [
    [0, 0],
    [5, 0],
    [5, 2.4],
    [3.2, 2.4],
    [3.2, 4.6],
    [0, 4.6],
  ],
  [
    { kind: "window", wallIndex: 0, start: [1.5, 0], end: [3.1, 0], sillM: 0.9, heightM: 1.2 },
    { kind: "door", wallIndex: 4, start: [1.45, 4.6], end: [0.6, 4.6], sillM: 0, heightM: 2 },
  ],
);
