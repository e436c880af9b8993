import { listPathSegments } from "../geometry/polygon.js";
import { computePointDistance, findLineIntersection, findNearestFraction } from "./segment.js";

// The ends of scanned walls miss each other by up to 2 cm.
export const JOIN_DISTANCE_M = 0.03;

/** Returns `walls` as distinct segments that meet only at their ends, where they share exact coordinates. */
export function joinWalls(walls) {
  const nodes = findNodes(walls);
  const segmentsByKey = new Map();
  for (const wall of walls) {
    const wallNodes = nodes
      .filter((node) => isOnWall(node, wall))
      .sort((a, b) => findNearestFraction(a, wall) - findNearestFraction(b, wall));
    for (const [start, end] of listPathSegments(wallNodes)) {
      segmentsByKey.set(createSegmentKey({ start, end }), { start, end });
    }
  }
  return [...segmentsByKey.values()];
}

/** Returns the same key for a segment and its reverse. */
export function createSegmentKey({ start, end }) {
  return [`${start.x},${start.y}`, `${end.x},${end.y}`].sort().join(" ");
}

/** Intersections come first, so that a wall that is too short or too long ends at the true corner. */
function findNodes(walls) {
  const nodes = [];
  for (const point of [...findIntersections(walls), ...walls.flatMap(({ start, end }) => [start, end])]) {
    const hasNode = nodes.some((node) => Math.hypot(node.x - point.x, node.y - point.y) <= JOIN_DISTANCE_M);
    if (!hasNode) nodes.push(point);
  }
  return nodes;
}

function findIntersections(walls) {
  const intersections = [];
  walls.forEach((wall, index) => {
    for (const otherWall of walls.slice(index + 1)) {
      const point = findLineIntersection(wall, otherWall);
      if (point && isOnWall(point, wall) && isOnWall(point, otherWall)) intersections.push(point);
    }
  });
  return intersections;
}

function isOnWall(point, wall) {
  return computePointDistance(point, wall) <= JOIN_DISTANCE_M;
}
