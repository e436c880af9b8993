import { MAX_SESSION_SAMPLE_COUNT } from "../records/recordSchema.js";
import { createFrameBuffer } from "./createFrameBuffer.js";
import { createLevelHistory } from "./createLevelHistory.js";
import { createSoundLevelMeter } from "./createSoundLevelMeter.js";

export const RECENT_DURATION_MS = 60000;

const INTERVAL_MS = 100;
const CLIPPING_AMPLITUDE = 0.99;
const OVERLOAD_HOLD_MS = 1000;

/**
 * @typedef {object} SoundSessionState
 * @property {{currentDb: number, minDb: number, averageDb: number, maxDb: number}} reading
 * @property {number} startedAt
 * @property {number} elapsedMs Time since `startedAt`, including gaps.
 * @property {number} measuredMs The duration of the sound that was measured.
 * @property {{t: number, v: number}[]} recentSamples The levels of the last 60 s.
 * @property {boolean} isOverloaded The input clipped within the last second.
 * @property {boolean} wasOverloaded The input clipped at any time.
 */

/**
 * Returns a sound level meter with a time line. `meterOptions` are those of createSoundLevelMeter.
 * - `addBuffer({samples, timestampMs})` takes PCM and the time of its first sample. A jump in time leaves a gap.
 * - `onUpdate(state)` is called with a SoundSessionState for every 100 ms of sound.
 * - `getSamples()` returns at most 3,600 {t, v} levels that span the whole session.
 */
export function createSoundSession({ onUpdate, ...meterOptions }) {
  const { sampleRateHz } = meterOptions;
  const meter = createSoundLevelMeter(meterOptions);
  const history = createLevelHistory(MAX_SESSION_SAMPLE_COUNT);
  let recentSamples = [];
  let startedAt = null;
  let receivedSampleCount = 0;
  let gapMs = 0;
  let measuredMs = 0;
  let lastOverloadMs = -Infinity;

  function addInterval(samples) {
    meter.addSamples(samples);
    measuredMs += INTERVAL_MS;
    const elapsedMs = measuredMs + gapMs;
    if (isClipped(samples)) lastOverloadMs = elapsedMs;

    const reading = meter.getReading();
    const level = { t: elapsedMs, v: reading.currentDb };
    history.addLevel(level);
    recentSamples = appendRecentSample(recentSamples, level);

    onUpdate({
      reading,
      startedAt,
      elapsedMs,
      measuredMs,
      recentSamples,
      isOverloaded: elapsedMs - lastOverloadMs < OVERLOAD_HOLD_MS,
      wasOverloaded: Number.isFinite(lastOverloadMs),
    });
  }

  const addSamples = createFrameBuffer({
    frameLength: Math.round((sampleRateHz * INTERVAL_MS) / 1000),
    onFrame: addInterval,
  });

  function addBuffer({ samples, timestampMs }) {
    startedAt ??= Math.round(timestampMs);
    const receivedMs = (1000 * receivedSampleCount) / sampleRateHz;
    // The maximum keeps the time line in order if the system clock is set back.
    gapMs = Math.max(gapMs, Math.round(timestampMs - startedAt - receivedMs));
    receivedSampleCount += samples.length;
    addSamples(samples);
  }

  return { addBuffer, getSamples: history.getSamples };
}

function appendRecentSample(previousSamples, sample) {
  const samples = previousSamples.concat(sample);
  return samples.slice(samples.findIndex(({ t }) => t > sample.t - RECENT_DURATION_MS));
}

function isClipped(samples) {
  const sampleCount = samples.length;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index];
    if (sample >= CLIPPING_AMPLITUDE || sample <= -CLIPPING_AMPLITUDE) return true;
  }
  return false;
}
