// The stair steps of a convex digital outline fall short of its hull by about this much per contour pixel.
const STAIR_STEP_AREA_PX = 0.25;

function computeEnclosedArea(contour) {
  let doubleArea = 0;
  for (let index = 0, previous = contour[contour.length - 1]; index < contour.length; index++) {
    const point = contour[index];
    doubleArea += previous.x * point.y - previous.y * point.x;
    previous = point;
  }
  return Math.abs(doubleArea) / 2;
}

/** Returns one side of the convex hull of `sortedPoints` (Andrew's monotone chain). */
function buildHullChain(sortedPoints) {
  const chain = [];
  for (const point of sortedPoints) {
    while (chain.length >= 2) {
      const first = chain[chain.length - 2];
      const second = chain[chain.length - 1];
      if ((second.x - first.x) * (point.y - first.y) > (second.y - first.y) * (point.x - first.x)) break;
      chain.pop();
    }
    chain.push(point);
  }
  return chain;
}

/** A traced contour starts in its top row, and only the two ends of each row can be on the hull. */
function computeConvexHull(contour) {
  const leftEnds = [];
  const rightEnds = [];
  for (const point of contour) {
    const row = point.y - contour[0].y;
    if (!leftEnds[row] || point.x < leftEnds[row].x) leftEnds[row] = point;
    if (!rightEnds[row] || point.x > rightEnds[row].x) rightEnds[row] = point;
  }
  return buildHullChain(rightEnds).concat(buildHullChain(leftEnds.reverse()));
}

/** Returns the number of pixels on and inside a traced contour (Pick's theorem). */
export function countEnclosedPixels(contour) {
  return computeEnclosedArea(contour) + contour.length / 2 + 1;
}

/** Returns the fraction of its convex hull that a traced contour encloses: about 1 for a convex shape. */
export function computeSolidity(contour) {
  const concavityArea = computeEnclosedArea(computeConvexHull(contour)) - computeEnclosedArea(contour);
  const pixelCount = countEnclosedPixels(contour);
  return (pixelCount + STAIR_STEP_AREA_PX * contour.length) / (pixelCount + concavityArea);
}

/** Returns 4π × area / perimeter²: 1 for a circle, and less for any other shape. */
export function computeCircularity(contour) {
  const perimeter = contour.reduce((sum, point, index) => {
    const next = contour[(index + 1) % contour.length];
    return sum + Math.hypot(next.x - point.x, next.y - point.y);
  }, 0);
  return (4 * Math.PI * computeEnclosedArea(contour)) / perimeter ** 2;
}
