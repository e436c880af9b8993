import { formatValue } from "../format/formatValue.js";

/**
 * Returns the overlay's content in world space: {edges, faces, labels, markers}.
 * Edges that end at `livePoint`, which is not placed yet, get the color "live".
 */
export function createScene({ shape, points, livePoint = null, formatOptions }) {
  const isLive = ({ start, end, color }) =>
    color !== "guide" && color !== "error" && (start === livePoint || end === livePoint);
  const edges = shape.edges.map((edge) => (isLive(edge) ? { ...edge, color: "live" } : edge));
  const colorByEndPoint = new Map(edges.filter(({ value }) => value).map(({ end, color }) => [end, color]));

  return {
    edges,
    faces: shape.faces,
    labels: edges.flatMap(({ value, color }, edgeIndex) =>
      value ? { edgeIndex, color, text: formatValue(value, formatOptions) } : [],
    ),
    markers: points.map((point) => {
      const color = colorByEndPoint.get(point);
      return { point, color: color === "pink" || color === "purple" ? color : "blue" };
    }),
  };
}
