export const RESTING_RANGE_BPM = { min: 60, max: 100 };

const TEXT_BY_PHASE = {
  waiting: { title: "Cover the lens and flash", message: "Your fingertip turns the circle red." },
  recording: { title: "Reading your pulse", message: "Keep still and breathe normally." },
  failed: { title: "Couldn't read pulse; keep finger still", message: "The beats were too unclear to count." },
  stopped: { title: "Ready when you are", message: "A reading takes 15 seconds." },
};

const NO_TORCH_TEXT = { title: "Cover the lens", message: "There's no flash, so face the lens toward a lamp." };

/** Returns the {title, message} for a state of useHeartRate, and an `announcement` where the title is not enough. */
export function describeState({ phase, rateBpm }, hasTorch) {
  if (phase === "waiting" && !hasTorch) return NO_TORCH_TEXT;
  if (phase !== "result") return TEXT_BY_PHASE[phase];

  const displayedBpm = Math.round(rateBpm);
  return {
    title: "Your heart rate",
    message: `${compareWithRestingRange(displayedBpm)} the usual adult resting range.`,
    announcement: `${displayedBpm} beats per minute`,
  };
}

function compareWithRestingRange(rateBpm) {
  if (rateBpm < RESTING_RANGE_BPM.min) return "Below";
  return rateBpm > RESTING_RANGE_BPM.max ? "Above" : "Within";
}
