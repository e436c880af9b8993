import { projectPolygon } from "../../src/core/geometry/projection";

/** Fills a world polygon, {color, points}, as `camera` sees it on a 2D canvas `context`. */
export function fillFace(context, camera, { color, points }) {
  context.beginPath();
  projectPolygon(points, camera).forEach(({ x, y }) => context.lineTo(x, y));
  context.fillStyle = color;
  context.fill();
}
