import { normalizeVector, scaleVector } from "../geometry/vector.js";
import { convertToDegrees } from "../math/numbers.js";

/**
 * @typedef {"surface" | "bottomEdge" | "leftEdge" | "topEdge" | "rightEdge"} Orientation What the phone rests on.
 * @typedef {{x: number, y: number}} Tilt In degrees, as the user sees the screen: x is positive when the right side is
 *   high, and y when the far side is. On an edge, y is 0.
 * @typedef {object} LevelPose
 * @property {Orientation} orientation
 * @property {Tilt} tiltDeg
 * @property {number} leanDeg The screen's angle from vertical, positive when it faces upward.
 */

/** How far the phone is turned counterclockwise from portrait in each Orientation. */
export const ROTATIONS_DEG = { surface: 0, bottomEdge: 0, leftEdge: 90, topEdge: 180, rightEdge: -90 };
export const ORIENTATIONS = Object.keys(ROTATIONS_DEG);

const EDGES = ORIENTATIONS.filter((orientation) => orientation !== "surface");
const SWITCH_ANGLE_DEG = 45;
const SWITCH_HYSTERESIS_DEG = 5;

/** Returns the LevelPose for `gravity`. Near a switching angle, it keeps `previousOrientation` (optional). */
export function computeLevelPose(gravity, previousOrientation) {
  const up = normalizeVector(scaleVector(gravity, -1));
  const leanDeg = computeElevationDeg(up.z);
  const rollDeg = convertToDegrees(Math.atan2(up.x, up.y));

  if (isLyingFlat(leanDeg, previousOrientation)) {
    return { orientation: "surface", tiltDeg: { x: computeElevationDeg(up.x), y: computeElevationDeg(up.y) }, leanDeg };
  }
  const orientation = selectEdge(rollDeg, previousOrientation);
  return { orientation, tiltDeg: { x: computeEdgeAngleDeg(rollDeg, orientation), y: 0 }, leanDeg };
}

/** Returns the angle above the horizon of a device axis, from its component of the unit up vector. */
function computeElevationDeg(upComponent) {
  return convertToDegrees(Math.asin(upComponent));
}

function isLyingFlat(leanDeg, previousOrientation) {
  const hysteresisDeg = EDGES.includes(previousOrientation) ? SWITCH_HYSTERESIS_DEG : -SWITCH_HYSTERESIS_DEG;
  return Math.abs(leanDeg) > SWITCH_ANGLE_DEG + hysteresisDeg;
}

function selectEdge(rollDeg, previousOrientation) {
  const getDeviationDeg = (edge) => Math.abs(computeEdgeAngleDeg(rollDeg, edge));
  if (EDGES.includes(previousOrientation)) {
    if (getDeviationDeg(previousOrientation) <= SWITCH_ANGLE_DEG + SWITCH_HYSTERESIS_DEG) return previousOrientation;
  }
  return EDGES.find((edge) => getDeviationDeg(edge) <= SWITCH_ANGLE_DEG);
}

/** Returns the angle of `edge` from horizontal, from -180 to 180. */
function computeEdgeAngleDeg(rollDeg, edge) {
  const angleDeg = rollDeg - ROTATIONS_DEG[edge];
  return angleDeg - 360 * Math.round(angleDeg / 360);
}
