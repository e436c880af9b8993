import { convertToPlanePoint, fitPlane } from "./plane.js";

const COLLINEAR_TOLERANCE_M = 0.004;

/**
 * Returns {plane, vertices, isCollinear, crossingEdgeIndices} for at least 3 `points`.
 * `vertices` are their coordinates on the best-fit `plane`. Edge i runs from point i to the next one.
 */
export function analyzeOutline(points) {
  const plane = fitPlane(points);
  const vertices = points.map((point) => convertToPlanePoint(point, plane));
  const isCollinear = areCollinear(vertices);
  return {
    plane,
    vertices,
    isCollinear,
    crossingEdgeIndices: isCollinear ? [] : findCrossingEdges(vertices),
  };
}

/** Returns whether the {x, y} `point` is inside the polygon, by counting the edges to its right. */
export function isInsidePolygon(point, vertices) {
  const edgesToTheRight = vertices.filter((start, index) => {
    const end = vertices[(index + 1) % vertices.length];
    const spansPoint = start.y > point.y !== end.y > point.y;
    if (!spansPoint) return false;
    const isPointOnLeft = computeOrientation(start, end, point) > 0;
    const isEdgeAscending = end.y > start.y;
    return isPointOnLeft === isEdgeAscending;
  });
  return edgesToTheRight.length % 2 === 1;
}

/** Returns twice the signed area of the triangle: positive when `point` is left of the line. */
export function computeOrientation(start, end, point) {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

/** The vertices are centered on the origin, so the farthest one gives the direction of their line. */
function areCollinear(vertices) {
  const radii = vertices.map(({ x, y }) => Math.hypot(x, y));
  const maxRadius = Math.max(...radii);
  const farthest = vertices[radii.indexOf(maxRadius)];
  return vertices.every(({ x, y }) => Math.abs(farthest.x * y - farthest.y * x) <= COLLINEAR_TOLERANCE_M * maxRadius);
}

/** Returns the indices of the first two non-adjacent edges that touch, or an empty array. */
function findCrossingEdges(vertices) {
  const edges = vertices.map((start, index) => {
    const end = vertices[(index + 1) % vertices.length];
    return { index, start, end, minX: Math.min(start.x, end.x), maxX: Math.max(start.x, end.x) };
  });

  // Sorted by x, an edge needs comparing only with the following edges whose x range overlaps its own.
  edges.sort((a, b) => a.minX - b.minX);
  for (let sortedIndex = 0; sortedIndex < edges.length; sortedIndex++) {
    const edge = edges[sortedIndex];
    for (
      let nextIndex = sortedIndex + 1;
      nextIndex < edges.length && edges[nextIndex].minX <= edge.maxX;
      nextIndex += 1
    ) {
      const indexGap = Math.abs(edge.index - edges[nextIndex].index);
      const areAdjacent = indexGap === 1 || indexGap === edges.length - 1;
      if (!areAdjacent && doEdgesTouch(edge, edges[nextIndex])) return [edge.index, edges[nextIndex].index];
    }
  }
  return [];
}

function doEdgesTouch(a, b) {
  const isAbove = (edge, other) => Math.min(edge.start.y, edge.end.y) > Math.max(other.start.y, other.end.y);
  return !isAbove(a, b) && !isAbove(b, a) && isStraddling(a, b) && isStraddling(b, a);
}

function isStraddling(edge, { start, end }) {
  return computeOrientation(start, end, edge.start) * computeOrientation(start, end, edge.end) <= 0;
}
