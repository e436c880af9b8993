import { computeDotProduct, normalizeVector, subtractVectors, translatePoint, WORLD_UP } from "../geometry/vector.js";

// A steeper hit is the side of the object, not the surface that it stands on.
const MIN_BASE_NORMAL_Y = 0.7;
// At a smaller cosine between the aim and the direction to the height line, the intersection is unstable.
const MIN_AIM_COSINE = 0.1;

/** Returns the normal of the surface under an object whose first point is `hit`. */
export function getBaseNormal(hit) {
  return hit.normal && hit.normal.y > MIN_BASE_NORMAL_Y ? hit.normal : WORLD_UP;
}

/** Returns the signed distance of `point` from the plane through `origin` with the unit `normal`. */
export function computeElevation(point, origin, normal) {
  return computeDotProduct(subtractVectors(point, origin), normal);
}

/** Returns `point` moved along `normal` onto the plane through `origin`, with its other properties kept. */
export function projectOntoBase(point, origin, normal) {
  return { ...point, ...translatePoint(point, normal, -computeElevation(point, origin, normal)) };
}

/**
 * Returns the point on the line from `origin` along `normal` that is level with the aim, or null when the camera
 * faces away. The aim ray is intersected with the plane that contains the line and faces the camera, so aiming
 * beside the line gives the same height, and no detected surface is needed.
 */
export function findHeightPoint(origin, normal, pose) {
  if (!pose) return null;
  const planeNormal = normalizeVector(subtractVectors(origin, projectOntoBase(pose.position, origin, normal)));
  const aimCosine = computeDotProduct(pose.forward, planeNormal);
  if (aimCosine < MIN_AIM_COSINE) return null;

  const rangeM = computeElevation(origin, pose.position, planeNormal) / aimCosine;
  const heightM = computeElevation(translatePoint(pose.position, pose.forward, rangeM), origin, normal);
  return { ...origin, ...translatePoint(origin, normal, heightM) };
}
