/** The 3-4 chamfer metric: an axial step costs 3 and a diagonal step 4. */
export const DISTANCE_UNITS_PER_PX = 3;
const DIAGONAL_STEP = 4;

/** Propagates distances through `pixels` from the top left (`direction` 1) or from the bottom right (-1). */
function sweepDistances(distances, pixels, width, direction) {
  const rowStep = direction * width;
  let position = direction > 0 ? 0 : pixels.length - 1;
  for (let remainingCount = pixels.length; remainingCount > 0; remainingCount--, position += direction) {
    const index = pixels[position];
    const sameRow = distances[index - direction];
    const sameColumn = distances[index - rowStep];
    const left = distances[index - rowStep - 1];
    const right = distances[index - rowStep + 1];
    const axial = (sameRow < sameColumn ? sameRow : sameColumn) + DISTANCE_UNITS_PER_PX;
    const diagonal = (left < right ? left : right) + DIAGONAL_STEP;
    const distance = axial < diagonal ? axial : diagonal;
    if (direction > 0 || distance < distances[index]) distances[index] = distance;
  }
}

/** Returns the distance from each of `pixels`, which are in ascending order, to the nearest pixel not among them. */
export function computeDistanceMap(pixels, { width, height }) {
  const distances = new Uint16Array(width * height);
  sweepDistances(distances, pixels, width, 1);
  sweepDistances(distances, pixels, width, -1);
  return distances;
}
