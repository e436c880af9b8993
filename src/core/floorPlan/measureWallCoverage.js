import { interpolatePoints } from "../geometry/vector.js";
import { computeSum } from "../math/statistics.js";
import {
  computeLength,
  computePointDistance,
  computeSegmentDistance,
  listOutlineSegments,
  sliceSegment,
} from "./segment.js";

export const MAX_WALL_DISTANCE_M = 0.1;
const SAMPLE_SPACING_M = 0.02;

/**
 * Returns the `coveredFraction` of `outline` that lies within 10 cm of one of `walls`, and the rest of it as
 * `missingEdges`. Each missing edge is extended by those 10 cm, so that it meets the walls.
 */
export function measureWallCoverage(outline, walls) {
  const edges = listOutlineSegments(outline);
  const gaps = edges.flatMap((edge) => findGaps(edge, walls));
  const gapLengthM = computeSum(gaps.map(({ startM, endM }) => endM - startM));
  return {
    coveredFraction: 1 - gapLengthM / computeSum(edges.map(computeLength)),
    missingEdges: gaps.map(createMissingEdge),
  };
}

/** Returns the runs of `edge` without a wall, as distances from its start. */
function findGaps(edge, walls) {
  const nearbyWalls = walls.filter((wall) => computeSegmentDistance(edge, wall) <= MAX_WALL_DISTANCE_M);
  const sampleCount = Math.ceil(computeLength(edge) / SAMPLE_SPACING_M);
  const stepM = computeLength(edge) / sampleCount;
  const gaps = [];
  let wasCovered = true;
  for (let index = 0; index < sampleCount; index++) {
    const point = interpolatePoints(edge.start, edge.end, (index + 0.5) / sampleCount);
    const isCovered = nearbyWalls.some((wall) => computePointDistance(point, wall) <= MAX_WALL_DISTANCE_M);
    if (!isCovered && wasCovered) gaps.push({ edge, startM: index * stepM });
    if (!isCovered) gaps[gaps.length - 1].endM = (index + 1) * stepM;
    wasCovered = isCovered;
  }
  return gaps;
}

function createMissingEdge({ edge, startM, endM }) {
  const lengthM = computeLength(edge);
  const startFraction = Math.max(0, (startM - MAX_WALL_DISTANCE_M) / lengthM);
  const endFraction = Math.min(1, (endM + MAX_WALL_DISTANCE_M) / lengthM);
  return sliceSegment(edge, startFraction, endFraction);
}
