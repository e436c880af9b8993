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
    return spansPoint && computeOrientation(start, end, point) > 0 === end.y > start.y;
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
  for (let position = 0; position < edges.length; position += 1) {
    const edge = edges[position];
    for (let next = position + 1; next < edges.length && edges[next].minX <= edge.maxX; next += 1) {
      const indexGap = Math.abs(edge.index - edges[next].index);
      const areAdjacent = indexGap === 1 || indexGap === edges.length - 1;
      if (!areAdjacent && doEdgesTouch(edge, edges[next])) return [edge.index, edges[next].index];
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
