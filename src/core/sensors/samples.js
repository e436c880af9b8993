import { computeMean } from "../math/statistics.js";

/** Returns `sample` after those of `samples` that precede it by at most `windowMs`. */
export function appendSample(samples, sample, windowMs) {
  return [...samples.filter(({ t }) => t < sample.t && t >= sample.t - windowMs), sample];
}

export function listValues(samples) {
  return samples.map(({ v }) => v);
}

/** Returns the weight that a first-order low-pass filter gives to a sample `elapsedMs` after the previous one. */
export function computeLowPassWeight(elapsedMs, timeConstantMs) {
  return 1 - Math.exp(-elapsedMs / timeConstantMs);
}

/** Returns `isDue(timestampMs)`, which is true on its first call and then once per `intervalMs`. */
export function createRateLimiter(intervalMs) {
  let lastTimestampMs = -Infinity;
  return function isDue(timestampMs) {
    // The absolute value keeps the limiter running after the clock is set back.
    if (Math.abs(timestampMs - lastTimestampMs) < intervalMs) return false;
    lastTimestampMs = timestampMs;
    return true;
  };
}

/** Returns the {session, samples} of a draft whose last sample was taken at `endedAt`, or {} for a single sample. */
export function createSensorSessionFields(samples, endedAt) {
  if (samples.length < 2) return {};
  const values = listValues(samples);
  const sessionSamples = samples.map(({ t, v }) => ({ t: Math.round(t - samples[0].t), v }));
  return {
    samples: sessionSamples,
    session: {
      startedAt: endedAt - sessionSamples.at(-1).t,
      endedAt,
      min: Math.min(...values),
      avg: computeMean(values),
      max: Math.max(...values),
    },
  };
}
