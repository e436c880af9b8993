import { clampValue } from "../math/numbers.js";
import { computeMean } from "../math/statistics.js";
import { computeSlope } from "./computeSlope.js";
import { isolatePulseBand } from "./filters.js";
import { resampleChannel, SIGNAL_INTERVAL_MS, SIGNAL_RATE_HZ } from "./resampleChannel.js";

export const WAVEFORM_DURATION_MS = 5000;
export const WAVEFORM_RANGE = [-2, 2.7];

const CLIPPED_RED_LEVEL = 253;
// The filters need this much signal before the first displayed point.
const FILTER_MARGIN_MS = 1500;
// Per sample. It sets a high-pass corner near 0.6 Hz, below the pulse and above breathing.
const DECAY_FACTOR = 0.88;
const DISPLAY_BAND = { smoothingSigma: 0.03 * SIGNAL_RATE_HZ, baselineRadius: 0.6 * SIGNAL_RATE_HZ };

/**
 * Returns the pulse wave at the end of `samples` as [{t, v}]. `t` is from −WAVEFORM_DURATION_MS to 0. `v` rises with
 * each beat, and fills WAVEFORM_RANGE whatever the strength of the pulse.
 */
export function computeWaveform(samples) {
  if (samples.length < 2) return [];
  const endMs = samples.at(-1).timestampMs;
  const recentSamples = samples.filter(
    ({ timestampMs }) => endMs - timestampMs <= WAVEFORM_DURATION_MS + FILTER_MARGIN_MS,
  );

  const isRedClipped = computeMean(recentSamples.map(({ red }) => red)) >= CLIPPED_RED_LEVEL;
  const slope = computeSlope(resampleChannel(recentSamples, isRedClipped ? "green" : "red"));
  if (!slope) return [];

  const startMs = recentSamples[0].timestampMs + SIGNAL_INTERVAL_MS - endMs;
  return isolatePulseBand(integrateSlope(slope), DISPLAY_BAND)
    .map((value, index) => ({ t: startMs + index * SIGNAL_INTERVAL_MS, v: clampValue(value, ...WAVEFORM_RANGE) }))
    .filter(({ t }) => t >= -WAVEFORM_DURATION_MS);
}

/** A leaky integrator is causal, so unlike a centered filter, it removes drift from the newest samples too. */
function integrateSlope(slope) {
  let level = 0;
  return slope.map((value) => {
    level = DECAY_FACTOR * level + value;
    return level;
  });
}
