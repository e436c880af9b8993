import { computeTiltAngleDeg, subtractTilts } from "./levelReading.js";

const REQUIRED_REST_DURATION_MS = 2000;
const MAX_REST_DEVIATION_DEG = 0.4;
// A camera bump and a sensor offset together stay below this.
const MAX_BIAS_DEG = 5;

/** Returns `trackRest(pose, timestampMs)`, which returns the progress from 0 to 1. A movement restarts it. */
export function createRestTracker() {
  let start = null;
  return function trackRest(pose, timestampMs) {
    if (start === null || hasMoved(start.pose, pose)) start = { pose, timestampMs };
    return Math.min((timestampMs - start.timestampMs) / REQUIRED_REST_DURATION_MS, 1);
  };
}

function hasMoved(startPose, pose) {
  if (pose.orientation !== startPose.orientation) return true;
  return computeTiltAngleDeg(subtractTilts(pose.tiltDeg, startPose.tiltDeg)) > MAX_REST_DEVIATION_DEG;
}

/**
 * Returns {biasDeg} from two poses on one spot, a half turn apart. The turn reverses the surface's tilt and keeps
 * the phone's own, so their mean is the bias. Otherwise returns {error}: "orientationChanged" or "biasTooLarge".
 */
export function computeLevelBias(firstPose, secondPose) {
  if (firstPose.orientation !== secondPose.orientation) return { error: "orientationChanged" };
  const biasDeg = {
    x: (firstPose.tiltDeg.x + secondPose.tiltDeg.x) / 2,
    y: (firstPose.tiltDeg.y + secondPose.tiltDeg.y) / 2,
  };
  return computeTiltAngleDeg(biasDeg) > MAX_BIAS_DEG ? { error: "biasTooLarge" } : { biasDeg };
}
