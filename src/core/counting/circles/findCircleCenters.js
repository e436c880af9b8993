const MIN_EDGE_MAGNITUDE = 6;
const EDGE_NOISE_FACTOR = 2;
const MIN_CELL_VOTE_COUNT = 4;
const MIN_VOTE_COUNT = 20;
const MAX_CENTER_COUNT = 600;
const SUPPRESSION_RADIUS_PX = 3;

/** Each thinned edge pixel votes along its gradient, in both directions, for the centers that it could belong to. */
function accumulateVotes({ width, height, gradientX, gradientY, magnitude, noise }, minRadiusPx, maxRadiusPx) {
  const { sqrt } = Math;
  const threshold = Math.max(MIN_EDGE_MAGNITUDE, EDGE_NOISE_FACTOR * noise);
  const votes = new Uint16Array(width * height);
  for (let index = width, end = votes.length - width; index < end; index++) {
    const strength = magnitude[index];
    if (strength < threshold) continue;
    const dx = gradientX[index];
    const dy = gradientY[index];
    const step = dx * dx > dy * dy ? 1 : width;
    if (strength < magnitude[index - step] || strength <= magnitude[index + step]) continue;
    const length = sqrt(dx * dx + dy * dy);
    const unitX = dx / length;
    const unitY = dy / length;
    const roundingX = dx < 0 ? -0.5 : 0.5;
    const roundingY = dy < 0 ? -0.5 : 0.5;
    for (let radius = minRadiusPx; radius <= maxRadiusPx; radius++) {
      const offset = ((radius * unitY + roundingY) | 0) * width + ((radius * unitX + roundingX) | 0);
      // A vote beyond the left or right side wraps to the other one, where fitRims finds nothing.
      const forward = index + offset;
      const backward = index - offset;
      if (forward >= 0 && forward < end) votes[forward]++;
      if (backward >= 0 && backward < end) votes[backward]++;
    }
  }
  return votes;
}

function sumNeighborhood(votes, index, width) {
  let sum = 0;
  for (let center = index - width; center <= index + width; center += width) {
    sum += votes[center - 1] + votes[center] + votes[center + 1];
  }
  return sum;
}

/** Returns the likely {x, y} centers of circles in the radius range, by a gradient Hough transform. */
export function findCircleCenters(gradient, minRadiusPx, maxRadiusPx) {
  const { width } = gradient;
  const votes = accumulateVotes(gradient, minRadiusPx, maxRadiusPx);
  const peaks = [];
  const margin = minRadiusPx * width;
  for (let index = margin, end = votes.length - margin; index < end; index++) {
    const count = votes[index];
    if (count < MIN_CELL_VOTE_COUNT || count < votes[index - 1] || count < votes[index + 1]) continue;
    if (count < votes[index - width] || count < votes[index + width]) continue;
    const voteCount = sumNeighborhood(votes, index, width);
    if (voteCount >= MIN_VOTE_COUNT) peaks.push({ index, voteCount });
  }
  peaks.sort((a, b) => b.voteCount - a.voteCount);

  const isSuppressed = new Uint8Array(votes.length);
  const centers = [];
  for (const { index } of peaks) {
    if (isSuppressed[index]) continue;
    centers.push({ x: index % width, y: Math.floor(index / width) });
    if (centers.length === MAX_CENTER_COUNT) break;
    for (let row = -SUPPRESSION_RADIUS_PX; row <= SUPPRESSION_RADIUS_PX; row++) {
      const rowCenter = index + row * width;
      isSuppressed.fill(1, rowCenter - SUPPRESSION_RADIUS_PX, rowCenter + SUPPRESSION_RADIUS_PX + 1);
    }
  }
  return centers;
}
