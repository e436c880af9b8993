import { clampValue, convertToDegrees } from "../math/numbers.js";
import { computeDotProduct, normalizeVector } from "./vector.js";

/** Returns the angle between two vectors, from 0 to 180. */
export function computeAngleDeg(a, b) {
  const cosine = computeDotProduct(normalizeVector(a), normalizeVector(b));
  return convertToDegrees(Math.acos(clampValue(cosine, -1, 1)));
}
