/** @typedef {{x: number, y: number, z: number}} Point3 Meters in a right-handed world space with +y up. */

export const WORLD_UP = { x: 0, y: 1, z: 0 };

export function addVectors(a, b) {
  "worklet";
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

export function subtractVectors(a, b) {
  "worklet";
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function scaleVector(vector, factor) {
  "worklet";
  return { x: vector.x * factor, y: vector.y * factor, z: vector.z * factor };
}

/** Returns `point + direction * distance`. */
export function translatePoint(point, direction, distance) {
  "worklet";
  return addVectors(point, scaleVector(direction, distance));
}

export function computeDotProduct(a, b) {
  "worklet";
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function computeCrossProduct(a, b) {
  "worklet";
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function computeMagnitude(vector) {
  "worklet";
  return Math.sqrt(computeDotProduct(vector, vector));
}

export function computeDistance(a, b) {
  "worklet";
  return computeMagnitude(subtractVectors(b, a));
}

/** Returns the unit vector along `vector`. The zero vector is returned unchanged. */
export function normalizeVector(vector) {
  "worklet";
  const magnitude = computeMagnitude(vector);
  return magnitude === 0 ? vector : scaleVector(vector, 1 / magnitude);
}

/** Returns the point at `fraction` (0 to 1) of the way from `start` to `end`. */
export function interpolatePoints(start, end, fraction) {
  "worklet";
  return translatePoint(start, subtractVectors(end, start), fraction);
}

export function computeCentroid(points) {
  return scaleVector(points.reduce(addVectors), 1 / points.length);
}

/** Returns two unit vectors that are perpendicular to each other and to the unit vector `normal`. */
export function createPlaneAxes(normal) {
  "worklet";
  const reference = Math.abs(normal.y) > 0.9 ? { x: 0, y: 0, z: -1 } : WORLD_UP;
  const xAxis = normalizeVector(computeCrossProduct(reference, normal));
  return { xAxis, yAxis: computeCrossProduct(normal, xAxis) };
}
