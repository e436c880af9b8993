import { computeAngleDeg } from "../../geometry/angle.js";
import { interpolatePoints, translatePoint } from "../../geometry/vector.js";
import {
  computeDirection,
  computeLength,
  computeSegmentDistance,
  findNearestFraction,
  sliceSegment,
} from "../segment.js";

const CONTACT_DISTANCE_M = 0.05;
const PARALLEL_TOLERANCE_DEG = 5;

/** Returns the polylines to stroke at wall thickness: the solid parts of each wall, and a mitre at each corner. */
export function layoutWalls({ walls, openings, pointsPerMeter }) {
  const contactDistancePt = CONTACT_DISTANCE_M * pointsPerMeter;
  const solidParts = walls.flatMap((wall) => {
    const wallOpenings = openings.filter((opening) => isInWall(opening, wall, contactDistancePt));
    return listSolidParts(wall, wallOpenings);
  });
  return [...solidParts.map(({ start, end }) => [start, end]), ...listCorners(walls, contactDistancePt)];
}

/** Decided by position, because an opening can lack a `wallId` or continue into the next wall. */
function isInWall(opening, wall, contactDistancePt) {
  if (computeSegmentDistance(opening, wall) > contactDistancePt) return false;
  const angleDeg = computeAngleDeg(computeDirection(opening), computeDirection(wall));
  return Math.min(angleDeg, 180 - angleDeg) <= PARALLEL_TOLERANCE_DEG;
}

function listSolidParts(wall, openings) {
  const gaps = openings
    .map(({ start, end }) => [findNearestFraction(start, wall), findNearestFraction(end, wall)].sort((a, b) => a - b))
    .sort((a, b) => a[0] - b[0]);

  const parts = [];
  let partStart = 0;
  for (const [gapStart, gapEnd] of gaps) {
    if (gapStart > partStart) parts.push(sliceSegment(wall, partStart, gapStart));
    partStart = Math.max(partStart, gapEnd);
  }
  return [...parts, sliceSegment(wall, partStart, 1)].filter((part) => computeLength(part) > 0);
}

function listCorners(walls, contactDistancePt) {
  // Each wall appears once from each of its ends.
  const arms = walls.flatMap(({ start, end }) => [
    { start, end },
    { start: end, end: start },
  ]);
  const areInContact = (a, b) => Math.hypot(a.x - b.x, a.y - b.y) <= contactDistancePt;

  function createCorner(firstArm, secondArm) {
    const vertex = interpolatePoints(firstArm.start, secondArm.start, 0.5);
    const getArmEnd = (arm) => translatePoint(vertex, computeDirection(arm), contactDistancePt / 2);
    return [getArmEnd(firstArm), vertex, getArmEnd(secondArm)];
  }

  return arms.flatMap((firstArm, index) =>
    arms
      .slice(index + 1)
      .filter((secondArm) => areInContact(firstArm.start, secondArm.start))
      .map((secondArm) => createCorner(firstArm, secondArm)),
  );
}
