/** Returns the pixels of the image that lie inside the convex polygon `vertices`. */
export function listPolygonPixels(vertices, { width, height }) {
  const crossingsByRow = [];
  vertices.forEach((start, vertexIndex) => {
    const end = vertices[(vertexIndex + 1) % vertices.length];
    const bottom = Math.min(Math.max(start.y, end.y), height);
    for (let y = Math.max(Math.ceil(Math.min(start.y, end.y)), 0); y < bottom; y++) {
      (crossingsByRow[y] ??= []).push(start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y));
    }
  });

  const pixels = [];
  crossingsByRow.forEach((crossings, y) => {
    const left = Math.max(Math.ceil(Math.min(...crossings)), 0);
    const right = Math.min(Math.max(...crossings), width - 1);
    for (let x = left; x <= right; x++) pixels.push(y * width + x);
  });
  return pixels;
}
