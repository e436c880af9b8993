import { filterGravity } from "./gravityFilter.js";
import { computeLevelPose } from "./levelPose.js";

export const LEVEL_SAMPLE_RATE_HZ = 60;

const WARM_UP_DURATION_MS = 300;
const MIN_REST_DURATION_MS = 300;
const MAX_TAP_DURATION_MS = 500;

/** Returns a meter that turns accelerometer samples into a steady LevelPose. */
export function createLevelMeter() {
  let filterState = null;
  let firstTimestampMs = null;
  let pose = null;
  let lastRest = null;

  return {
    addSample(sample) {
      filterState = filterGravity(filterState, sample);
      firstTimestampMs ??= sample.t;
      if (sample.t - firstTimestampMs < WARM_UP_DURATION_MS) return;

      pose = computeLevelPose(filterState.gravity, pose?.orientation);
      if (filterState.restDurationMs >= MIN_REST_DURATION_MS) lastRest = { t: sample.t, pose };
    },

    /** Returns the current pose, or null while the filter warms up. */
    getPose: () => pose,

    /** Like getPose, but ignores a movement that has just begun, because a tap on a button rocks the phone. */
    getPoseBeforeTap: () => (lastRest && filterState.t - lastRest.t <= MAX_TAP_DURATION_MS ? lastRest.pose : pose),
  };
}
