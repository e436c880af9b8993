// The eight neighbors, clockwise from east.
const STEPS_X = [1, 1, 0, -1, -1, -1, 0, 1];
const STEPS_Y = [0, 1, 1, 1, 0, -1, -1, -1];
const NORTHEAST = 7;

/** Returns the outer boundary pixels, clockwise, of the area of `labels` whose first pixel is `startIndex`. */
export function traceContour(labels, width, startIndex) {
  const label = labels[startIndex];
  const contour = [];
  let x = startIndex % width;
  let y = Math.floor(startIndex / width);
  let direction = NORTHEAST;
  let firstDirection;
  for (;;) {
    let turnCount = 0;
    while (labels[(y + STEPS_Y[direction]) * width + x + STEPS_X[direction]] !== label) {
      if (++turnCount === 8) return [{ x, y }];
      direction = (direction + 1) % 8;
    }
    if (y * width + x === startIndex && direction === firstDirection) return contour;
    firstDirection ??= direction;
    contour.push({ x, y });
    x += STEPS_X[direction];
    y += STEPS_Y[direction];
    // Moore tracing resumes the search a quarter turn to the left of the last step.
    direction = (direction + 6) % 8;
  }
}
