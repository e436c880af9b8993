// The world origin is where the phone was when the scan started: above the floor, and not square to the walls.
const FLOOR_LEVEL_M = -1.4;
const DEFAULT_HEADING_RAD = 0.6;

/** Returns a SimulatedRoom in the JSON structure of RoomPlan's CapturedStructure, turned by `headingRad`. */
export function createRoomPlanExport({ walls, openings, floorCorners }, headingRad = DEFAULT_HEADING_RAD) {
  const listOpenings = (kind) =>
    openings
      .filter((opening) => opening.kind === kind)
      .map((opening, index) => ({
        ...createSurface(opening, headingRad),
        identifier: `${kind}-${index}`,
        parentIdentifier: `wall-${opening.wallIndex}`,
      }));

  return {
    version: 2,
    walls: walls.map((wall, index) => ({ ...createSurface(wall, headingRad), identifier: `wall-${index}` })),
    doors: listOpenings("door"),
    windows: listOpenings("window"),
    openings: listOpenings("opening"),
    floors: [createFloor(floorCorners, headingRad)],
    objects: [],
  };
}

function createSurface({ start, end, heightM, sillM = 0 }, headingRad) {
  const [startX, startZ] = rotatePosition(start, headingRad);
  const [endX, endZ] = rotatePosition(end, headingRad);
  const widthM = Math.hypot(endX - startX, endZ - startZ);
  const [axisX, axisZ] = [(endX - startX) / widthM, (endZ - startZ) / widthM];
  const columns = [
    [axisX, 0, axisZ, 0],
    [0, 1, 0, 0],
    [-axisZ, 0, axisX, 0],
    [(startX + endX) / 2, FLOOR_LEVEL_M + sillM + heightM / 2, (startZ + endZ) / 2, 1],
  ];
  return { parentIdentifier: null, dimensions: [widthM, heightM, 0], transform: columns.flat(), polygonCorners: [] };
}

/** A floor's own x and y axes are horizontal. */
function createFloor(floorCorners, headingRad) {
  const [axisX, axisZ] = rotatePosition([1, 0], headingRad);
  const columns = [
    [axisX, 0, axisZ, 0],
    [axisZ, 0, -axisX, 0],
    [0, 1, 0, 0],
    [0, FLOOR_LEVEL_M, 0, 1],
  ];
  return {
    identifier: "floor-0",
    dimensions: [0, 0, 0],
    transform: columns.flat(),
    polygonCorners: floorCorners.map(([x, z]) => [x, -z, 0]),
  };
}

function rotatePosition([x, z], angleRad) {
  return [x * Math.cos(angleRad) - z * Math.sin(angleRad), x * Math.sin(angleRad) + z * Math.cos(angleRad)];
}
