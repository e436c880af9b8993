import { clampValue } from "../../src/core/math/numbers";

// The simulated user stands still and turns clockwise. A wall is found as the camera passes over it.

export const SCAN_POSITION = { x: 1.5, y: 1.4, z: 2 };

const FULL_TURN_RAD = 2 * Math.PI;
const START_YAW_RAD = computeYaw([0, 0]);
// Past a full turn, the camera comes to rest facing the first corner and the window.
const TOTAL_TURN_RAD = FULL_TURN_RAD + 0.4;
const TURN_DURATION_MS = 6500;

/** Returns the camera's `yawRad` and the detected fraction of each wall of `room`, `elapsedMs` into a scan. */
export function computeScanProgress(room, elapsedMs) {
  const turnRad = TOTAL_TURN_RAD * Math.sin((Math.PI / 2) * Math.min(1, elapsedMs / TURN_DURATION_MS));
  const wallFractions = room.walls.map(({ start, end }) => {
    const startTurnRad = wrapAngle(computeYaw(start) - START_YAW_RAD);
    return clampValue((turnRad - startTurnRad) / wrapAngle(computeYaw(end) - computeYaw(start)), 0, 1);
  });
  return { yawRad: START_YAW_RAD + turnRad, wallFractions };
}

function computeYaw([x, z]) {
  return Math.atan2(x - SCAN_POSITION.x, SCAN_POSITION.z - z);
}

function wrapAngle(angleRad) {
  return (angleRad + FULL_TURN_RAD) % FULL_TURN_RAD;
}
