import { listPolygonEdges } from "../../src/core/geometry/polygon";
import { createCamera, projectSegment } from "../../src/core/geometry/projection";
import { computeCentroid, computeDistance, interpolatePoints, translatePoint } from "../../src/core/geometry/vector";
import { createPose } from "../ar/createPose";
import { fillFace } from "../ar/fillFace";
import { SCAN_POSITION } from "./scanProgress";
import { L_SHAPED_ROOM } from "./simulatedRooms";

const WALL_COLORS = ["#9DA79F", "#B5AFA4", "#8F8A82", "#A9A398", "#B9B3A8", "#A39D93"];
const OPENING_COLORS = { window: "#BFDDF5", door: "#7A5A3C" };
const TRIM_COLOR = "#D9D5CE";
const PLANK_WIDTH_M = 0.2;
const PLANK_COUNT = 23;
const MODEL_CENTER = { x: 2.4, y: 0.8, z: 2.2 };
const MODEL_DISTANCE_M = 20;

function listFloorPoints(corners) {
  return corners.map(([x, z]) => ({ x, y: 0, z }));
}

/** Returns the corners of the first `fraction` of a wall or an opening. */
function listSurfacePoints({ start: [x, z], end: [endX, endZ], sillM = 0, heightM }, fraction = 1) {
  const tip = { x: x + fraction * (endX - x), z: z + fraction * (endZ - z) };
  return [
    { x, y: sillM, z },
    { ...tip, y: sillM },
    { ...tip, y: sillM + heightM },
    { x, y: sillM + heightM, z },
  ];
}

function createPlankFace(index) {
  const [nearZ, farZ] = [index * PLANK_WIDTH_M, (index + 0.98) * PLANK_WIDTH_M];
  const corners = [
    [0, nearZ],
    [5, nearZ],
    [5, farZ],
    [0, farZ],
  ];
  return { color: `hsl(30 34% ${41 + ((index * 7) % 5)}%)`, points: listFloorPoints(corners) };
}

function createOpeningFaces(opening) {
  const framePoints = listSurfacePoints(opening);
  const center = computeCentroid(framePoints);
  return [
    { color: TRIM_COLOR, points: framePoints },
    { color: OPENING_COLORS[opening.kind], points: framePoints.map((point) => interpolatePoints(center, point, 0.9)) },
  ];
}

// Back to front. No wall hides another from SCAN_POSITION.
const ROOM_FACES = [
  { color: "#5E432B", points: listFloorPoints(L_SHAPED_ROOM.floorCorners) },
  ...Array.from({ length: PLANK_COUNT }, (_, index) => createPlankFace(index)),
  ...L_SHAPED_ROOM.walls.flatMap((wall, index) => [
    { color: WALL_COLORS[index], points: listSurfacePoints(wall) },
    { color: TRIM_COLOR, points: listSurfacePoints({ ...wall, heightM: 0.09 }) },
  ]),
  ...L_SHAPED_ROOM.openings.flatMap(createOpeningFaces),
];

/** Draws what RoomPlan's view shows: the camera image, the outlines of the detected surfaces, and a small model. */
export function drawScan(context, viewSize, room, { yawRad, wallFractions }) {
  const walls = room.walls.flatMap((wall, index) =>
    wallFractions[index] > 0 ? [listSurfacePoints(wall, wallFractions[index])] : [],
  );
  const openings = room.openings
    .filter(({ wallIndex }) => wallFractions[wallIndex] > 0.6)
    .map((opening) => listSurfacePoints(opening));
  const camera = createCamera({
    ...createPose({ yawRad, pitchRad: -0.2 }, viewSize),
    position: SCAN_POSITION,
    focalLengthPt: 0.42 * viewSize.height,
  });

  context.fillStyle = "#C4C1BB";
  context.fillRect(0, 0, viewSize.width, viewSize.height);
  ROOM_FACES.forEach((face) => fillFace(context, camera, face));
  strokeOutlines(context, camera, [...walls, ...openings]);
  drawModel(context, viewSize, { yawRad, walls, floorCorners: room.floorCorners });
}

function drawModel(context, viewSize, { yawRad, walls, floorCorners }) {
  const pose = createPose({ yawRad, pitchRad: -0.85 }, viewSize);
  const position = translatePoint(MODEL_CENTER, pose.forward, -MODEL_DISTANCE_M);
  const camera = createCamera({ ...pose, position });
  const computeDepth = (points) => computeDistance(computeCentroid(points), position);

  context.save();
  context.translate(0, 0.34 * viewSize.height);
  fillFace(context, camera, { color: "#FFFFFF73", points: listFloorPoints(floorCorners) });
  for (const points of [...walls].sort((a, b) => computeDepth(b) - computeDepth(a))) {
    const isAlongX = points[0].z === points[1].z;
    fillFace(context, camera, { color: isAlongX ? "#FFFFFFF2" : "#DFE2E8F2", points });
  }
  context.restore();
}

function strokeOutlines(context, camera, outlines) {
  const segments = outlines.flatMap(listPolygonEdges).map(([start, end]) => projectSegment(start, end, camera));
  context.save();
  context.beginPath();
  for (const { start, end } of segments.filter(Boolean)) {
    context.moveTo(start.x, start.y);
    context.lineTo(end.x, end.y);
  }
  Object.assign(context, {
    strokeStyle: "#FFFFFF",
    lineWidth: 3,
    lineCap: "round",
    shadowColor: "#FFFFFF",
    shadowBlur: 12,
  });
  context.stroke();
  context.restore();
}
