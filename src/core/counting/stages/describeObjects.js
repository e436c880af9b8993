import { clampValue } from "../../math/numbers.js";

const MAX_OUTLINE_POINT_COUNT = 48;

function describeObject({ contour, area }, { width, height }) {
  const stride = Math.ceil(contour.length / MAX_OUTLINE_POINT_COUNT);
  const outline = contour
    .filter((_, index) => index % stride === 0)
    .map(({ x, y }) => ({ x: clampValue((x + 0.5) / width, 0, 1), y: clampValue((y + 0.5) / height, 0, 1) }));
  const xs = outline.map((point) => point.x);
  const ys = outline.map((point) => point.y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  const size = (2 * Math.sqrt(area / Math.PI)) / Math.max(width, height);
  return { x, y, w: Math.max(...xs) - x, h: Math.max(...ys) - y, size, outline };
}

/** A row holds the topmost remaining object and every object whose center is above that object's bottom. */
function sortInReadingOrder(objects) {
  const getCenterY = ({ y, h }) => y + h / 2;
  const rows = [];
  for (const object of [...objects].sort((a, b) => getCenterY(a) - getCenterY(b))) {
    const row = rows[rows.length - 1];
    if (row && getCenterY(object) < row[0].y + row[0].h) row.push(object);
    else rows.push([object]);
  }
  return rows.flatMap((row) => row.sort((a, b) => a.x - b.x));
}

/** Converts `shapes` in pixels to DetectedObjects in reading order. */
export function describeObjects(shapes, imageSize) {
  return sortInReadingOrder(shapes.map((shape) => describeObject(shape, imageSize)));
}
