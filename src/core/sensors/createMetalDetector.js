import { computeMagnitude } from "../geometry/vector.js";
import { computeMedian } from "../math/statistics.js";
import { appendSample, listValues } from "./samples.js";

export const METAL_SAMPLE_RATE_HZ = 40;
export const ALERT_THRESHOLD_UT = 20;

// Above the few µT by which the field of a handheld phone varies away from metal.
const WEAK_THRESHOLD_UT = 8;
const HYSTERESIS_UT = 2;
const BASELINE_WINDOW_MS = 1000;
// A median of three removes a single-sample spike, such as the one from the phone's own vibration motor.
const MEDIAN_SAMPLE_COUNT = 3;

/** Returns "alert", "weak" or "none" for a change from the baseline in either direction. */
function classifyChange(changeUT, previousSignal) {
  const isReached = (signal, thresholdUT) =>
    Math.abs(changeUT) >= thresholdUT - (signal === previousSignal ? HYSTERESIS_UT : 0);
  if (isReached("alert", ALERT_THRESHOLD_UT)) return "alert";
  return isReached("weak", WEAK_THRESHOLD_UT) ? "weak" : "none";
}

function selectInitialBaseline(storedBaselineUT, ambientUT) {
  if (storedBaselineUT === null) return ambientUT;
  return classifyChange(ambientUT - storedBaselineUT) === "alert" ? ambientUT : storedBaselineUT;
}

/**
 * Returns a detector for magnetometer samples. The first second is its baseline when `storedBaselineUT` is null, or
 * so far from the present field that the detector would start with an alert.
 */
export function createMetalDetector(storedBaselineUT) {
  let recentSamples = [];
  let firstTimestampMs = null;
  let reading = null;

  const computeAmbientField = () => computeMedian(listValues(recentSamples));

  function computeReading({ baselineUT, peakChangeUT = 0, signal }) {
    const fieldUT = computeMedian(listValues(recentSamples.slice(-MEDIAN_SAMPLE_COUNT)));
    const changeUT = fieldUT - baselineUT;
    return {
      fieldUT,
      baselineUT,
      changeUT,
      peakChangeUT: Math.abs(changeUT) > Math.abs(peakChangeUT) ? changeUT : peakChangeUT,
      signal: classifyChange(changeUT, signal),
    };
  }

  return {
    addSample({ t, v }) {
      recentSamples = appendSample(recentSamples, { t, v: computeMagnitude(v) }, BASELINE_WINDOW_MS);
      firstTimestampMs ??= t;
      if (t - firstTimestampMs < BASELINE_WINDOW_MS) return;
      reading = computeReading(
        reading ?? { baselineUT: selectInitialBaseline(storedBaselineUT, computeAmbientField()) },
      );
    },

    /** Returns {fieldUT, baselineUT, changeUT, peakChangeUT, signal}, or null during the first second. */
    getReading: () => reading,

    /** Makes the last second the baseline, clears the peak, and returns the baseline in µT. */
    calibrateBaseline() {
      reading = computeReading({ baselineUT: computeAmbientField() });
      return reading.baselineUT;
    },
  };
}
