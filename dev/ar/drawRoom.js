import { createCamera } from "../../src/core/geometry/projection";
import {
  computeCrossProduct,
  computeDotProduct,
  interpolatePoints,
  normalizeVector,
  subtractVectors,
  translatePoint,
  WORLD_UP,
} from "../../src/core/geometry/vector";
import { fillFace } from "./fillFace";
import { BOX, CAMERA_POSITION, CYLINDER, getCylinderPoint, ROOM, RUG_CORNERS, TAPE } from "./roomLayout.mjs";

const PLANK_WIDTH_M = 0.2;
const PLANK_LENGTH_M = 1.4;
const CYLINDER_FACET_COUNT = 64;

const createRange = (length) => Array.from({ length }, (_, index) => index);

function createLevelFace({ min, max }, y, color) {
  const corners = [
    [min.x, min.z],
    [max.x, min.z],
    [max.x, max.z],
    [min.x, max.z],
  ];
  return { color, points: corners.map(([x, z]) => ({ x, y, z })) };
}

function createUprightFace(start, end, heightM, color) {
  return {
    color,
    points: [
      { ...start, y: 0 },
      { ...end, y: 0 },
      { ...end, y: heightM },
      { ...start, y: heightM },
    ],
  };
}

function expandBounds({ min, max }, marginM) {
  return { min: { x: min.x - marginM, z: min.z - marginM }, max: { x: max.x + marginM, z: max.z + marginM } };
}

function createFloorFaces() {
  const planks = createRange(22).flatMap((column) =>
    createRange(5).map((row) => {
      const min = {
        x: ROOM.min.x + column * PLANK_WIDTH_M,
        z: ROOM.min.z + (row - ((column * 0.37) % 1)) * PLANK_LENGTH_M,
      };
      const bounds = { min, max: { x: min.x + PLANK_WIDTH_M, z: min.z + PLANK_LENGTH_M } };
      return createLevelFace(expandBounds(bounds, -0.0015), 0, `hsl(30 36% ${45 + ((column * 7 + row * 3) % 5)}%)`);
    }),
  );
  return [createLevelFace(ROOM, 0, "#6F5033"), ...planks];
}

function createWallFaces() {
  const corners = createLevelFace(ROOM, 0).points;
  return ["#CFC9BD", "#B4B0AC", "#C6C0B6", "#BDB7AD"].flatMap((color, index) => [
    createUprightFace(corners[index], corners[(index + 1) % 4], ROOM.max.y, color),
    createUprightFace(corners[index], corners[(index + 1) % 4], 0.09, "#F1EEE8"),
  ]);
}

function createRugFaces() {
  const bounds = { min: RUG_CORNERS[3], max: RUG_CORNERS[1] };
  return ["#E4DCCB", "#A65A43", "#E4DCCB"].map((color, index) =>
    createLevelFace(expandBounds(bounds, -0.045 * index), 0, color),
  );
}

function createTapeFaces() {
  const across = normalizeVector(computeCrossProduct(subtractVectors(TAPE.end, TAPE.start), WORLD_UP));
  const getPoint = (fraction, offsetM) =>
    translatePoint(interpolatePoints(TAPE.start, TAPE.end, fraction), across, offsetM);
  const createStrip = (from, to, edgeM, color) => ({
    color,
    points: [getPoint(from, -0.03), getPoint(to, -0.03), getPoint(to, edgeM), getPoint(from, edgeM)],
  });
  const ticks = createRange(51).map((index) =>
    createStrip(index / 50 - 0.0015, index / 50 + 0.0015, index % 5 === 0 ? 0.03 : -0.008, "#2B2410"),
  );
  return [createStrip(0, 1, 0.03, "#F6CB2F"), ...ticks];
}

function createBoxFaces() {
  const [, backRight, frontRight, frontLeft] = createLevelFace(BOX, 0).points;
  return [
    ...[0.015, 0.03, 0.045].map((marginM) => createLevelFace(expandBounds(BOX, marginM), 0, "#00000014")),
    createUprightFace(frontLeft, frontRight, BOX.max.y, "#C39A62"),
    createUprightFace(frontRight, backRight, BOX.max.y, "#A67E4B"),
    createLevelFace(BOX, BOX.max.y, "#DDB983"),
  ];
}

function createCylinderFaces() {
  const getRimPoint = (index, y) => getCylinderPoint((2 * Math.PI * index) / CYLINDER_FACET_COUNT, y);
  const indices = createRange(CYLINDER_FACET_COUNT);
  const sideFaces = indices.flatMap((index) => {
    const start = getRimPoint(index, 0);
    const normal = normalizeVector(subtractVectors(start, CYLINDER.center));
    if (computeDotProduct(normal, subtractVectors(CAMERA_POSITION, start)) < -0.1) return [];
    // Facets overlap, so that antialiasing leaves no seams.
    return createUprightFace(
      start,
      getRimPoint(index + 1.5, 0),
      CYLINDER.heightM,
      `hsl(175 22% ${40 + 14 * normal.z}%)`,
    );
  });
  const shadowPoints = indices.map((index) => interpolatePoints(CYLINDER.center, getRimPoint(index, 0), 1.15));
  const topPoints = indices.map((index) => getRimPoint(index, CYLINDER.heightM));
  return [{ color: "#0000002E", points: shadowPoints }, ...sideFaces, { color: "#A5C6C2", points: topPoints }];
}

// Back to front, as seen from the fixed camera position.
const FACES = [
  ...createFloorFaces(),
  ...createWallFaces(),
  ...createRugFaces(),
  ...createTapeFaces(),
  ...createBoxFaces(),
  ...createCylinderFaces(),
];

/** Draws the simulated room as seen from `pose`, in points, on a 2D canvas `context`. */
export function drawRoom(context, pose) {
  const camera = createCamera(pose);
  context.fillStyle = "#E9E6E0";
  context.fillRect(0, 0, 2 * pose.principalPoint.x, 2 * pose.principalPoint.y);
  FACES.forEach((face) => fillFace(context, camera, face));
}
