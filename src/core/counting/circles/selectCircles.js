import { listPolygonPixels } from "../raster/listPolygonPixels.js";

const MIN_SEPARATION_RATIO = 0.8;

/** The radius counts, so that the rim of a coin or a washer outranks the rings inside it. */
function scoreCircle({ edgeSupport, edgeStrength, majorRadiusPx }) {
  return edgeSupport ** 3 * majorRadiusPx * Math.sqrt(edgeStrength);
}

function isOverlapping({ x, y, majorRadiusPx }, circles) {
  for (let index = 0, end = circles.length; index < end; index++) {
    const other = circles[index];
    const dx = other.x - x;
    const dy = other.y - y;
    const minDistancePx = MIN_SEPARATION_RATIO * (majorRadiusPx + other.majorRadiusPx);
    if (dx * dx + dy * dy < minDistancePx * minDistancePx) return true;
  }
  return false;
}

/**
 * Returns `selectedCircles` extended by non-maximum suppression: from the best of `candidates` down, each one that
 * overlaps no selected circle gets its `pixels`, and is selected if `isAcceptable(circle)`.
 */
export function selectCircles(candidates, selectedCircles, size, isAcceptable) {
  const rankedCandidates = candidates
    .map((candidate) => ({ candidate, score: scoreCircle(candidate) }))
    .sort((a, b) => b.score - a.score);
  const circles = [...selectedCircles];
  for (const { candidate } of rankedCandidates) {
    if (isOverlapping(candidate, circles)) continue;
    const circle = { ...candidate, pixels: listPolygonPixels(candidate.contour, size) };
    if (isAcceptable(circle)) circles.push(circle);
  }
  return circles;
}
