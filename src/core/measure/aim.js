import { computeAngleDeg } from "../geometry/angle.js";
import { createCamera, projectPoint } from "../geometry/projection.js";
import { computeDistance } from "../geometry/vector.js";
import { computeMedian } from "../math/statistics.js";
import { isTracingOutline } from "./trace.js";

/** @typedef {{hit: Hit | null, pose: CameraPose | null, timestampMs: number}} AimSample */

const SNAP_RADIUS_PT = 16;
const SAMPLE_WINDOW_MS = 600;
const MIN_STEADY_SAMPLE_COUNT = 3;
const MAX_STEADY_ROTATION_DEG = 0.35;
const MAX_STEADY_TRANSLATION_M = 0.01;

/** Returns `samples` with `sample` appended and the expired ones removed. */
export function appendAimSample(samples, sample) {
  return [...samples.filter(({ timestampMs }) => sample.timestampMs - timestampMs <= SAMPLE_WINDOW_MS), sample];
}

/**
 * Returns the per-axis median of the hits that were taken from the latest sample's pose, which one outlier cannot
 * move. While the camera is moving, returns the latest hit, which may be null.
 */
export function computeSteadyHit(samples) {
  const latest = samples.at(-1);
  const hits = samples.filter(({ hit, pose }) => hit && isSameAim(pose, latest.pose)).map(({ hit }) => hit);
  if (hits.length < MIN_STEADY_SAMPLE_COUNT) return latest.hit;

  const [x, y, z] = ["x", "y", "z"].map((axis) => computeMedian(hits.map((hit) => hit[axis])));
  return { ...hits.at(-1), x, y, z };
}

/** Returns {point, isSnapped}: the point that Add Point would place for this aim, or null if there is none. */
export function resolveAim(trace, hit, pose) {
  const { mode, points } = trace;
  if (mode.resolvePoint && !isTracingOutline(trace)) {
    return { point: mode.resolvePoint(trace, hit, pose), isSnapped: false };
  }
  const snapTarget = pose && findSnapTarget(points.slice(0, -1), pose);
  return snapTarget ? { point: { ...snapTarget }, isSnapped: true } : { point: hit, isSnapped: false };
}

function isSameAim(pose, otherPose) {
  if (!pose || !otherPose) return false;
  return (
    computeAngleDeg(pose.forward, otherPose.forward) <= MAX_STEADY_ROTATION_DEG &&
    computeDistance(pose.position, otherPose.position) <= MAX_STEADY_TRANSLATION_M
  );
}

function findSnapTarget(candidates, pose) {
  const camera = createCamera(pose);
  const distancesPt = candidates.map((candidate) => {
    const position = projectPoint(candidate, camera);
    return position ? Math.hypot(position.x - pose.principalPoint.x, position.y - pose.principalPoint.y) : Infinity;
  });
  const minDistancePt = Math.min(...distancesPt);
  return minDistancePt <= SNAP_RADIUS_PT ? candidates[distancesPt.indexOf(minDistancePt)] : null;
}
