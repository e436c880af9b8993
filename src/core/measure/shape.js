import { listPathSegments, listPolygonEdges } from "../geometry/polygon.js";
import { addVectors } from "../geometry/vector.js";

/**
 * @typedef {"blue" | "pink" | "purple" | "error" | "guide"} EdgeColor
 * @typedef {{start: Point3, end: Point3, color: EdgeColor, value?: ValueItem}} Edge `value` is its label.
 * @typedef {{edges: Edge[], faces: Point3[][]}} Shape What the overlay draws, in world space.
 */

export const EMPTY_MEASUREMENT = { values: [], shape: { edges: [], faces: [] } };

/** Returns the ValueItem for a length that the user can type over. */
export function createLengthValue({ typedLengths }, label, measuredM, color = "blue") {
  if (label in typedLengths) return { label, value: typedLengths[label], unit: "m", color, measuredM, isTyped: true };
  return { label, value: measuredM, unit: "m", color, measuredM };
}

export function createLabelledEdge(start, end, value) {
  return { start, end, color: value.color, value };
}

export function createPathEdges(points, color) {
  return listPathSegments(points).map(([start, end]) => ({ start, end, color }));
}

export function createLoopEdges(points, color) {
  return listPolygonEdges(points).map(([start, end]) => ({ start, end, color }));
}

/** Returns the top face and the guide edges of `basePoints` extruded by `offset`, with every nth side edge. */
export function extrudeOutline(basePoints, offset, sideEdgeInterval = 1) {
  const topFace = basePoints.map((point) => addVectors(point, offset));
  const sideEdges = basePoints
    .map((start, index) => ({ start, end: topFace[index], color: "guide" }))
    .filter((_, index) => index % sideEdgeInterval === 0);
  return { topFace, edges: [...createLoopEdges(topFace, "guide"), ...sideEdges] };
}
