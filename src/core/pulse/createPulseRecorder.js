import { isFingerOnLens } from "./isFingerOnLens.js";

export const READING_DURATION_S = 15;

// The finger and the automatic exposure settle before the countdown starts.
const SETTLE_DURATION_MS = 500;
// A shorter loss of the finger's color is an exposure glitch, and only its frames are dropped.
const LIFT_DURATION_MS = 120;
const MAX_FRAME_GAP_MS = 1000;

/**
 * Collects 15 s of uninterrupted fingertip samples, {timestampMs, red, green, blue}. A lifted finger or a gap in the
 * stream discards them and restarts the countdown.
 */
export function createPulseRecorder() {
  let contact = null;
  let samples = [];

  function isContactLost(timestampMs, hasFinger) {
    const gapMs = timestampMs - contact.endMs;
    return gapMs < 0 || gapMs > (hasFinger ? MAX_FRAME_GAP_MS : LIFT_DURATION_MS);
  }

  function addSample(sample) {
    const { timestampMs } = sample;
    const hasFinger = isFingerOnLens(sample);
    if (contact && isContactLost(timestampMs, hasFinger)) clearSamples();
    if (!hasFinger) return;

    contact = { startMs: contact?.startMs ?? timestampMs, endMs: timestampMs };
    if (timestampMs - contact.startMs >= SETTLE_DURATION_MS) samples.push(sample);
  }

  function clearSamples() {
    contact = null;
    samples = [];
  }

  /** Returns {isRecording, remainingS}. `remainingS` counts down in whole seconds, and is 0 once complete. */
  function getCountdown() {
    if (samples.length === 0) return { isRecording: false, remainingS: READING_DURATION_S };
    const elapsedS = (samples.at(-1).timestampMs - samples[0].timestampMs) / 1000;
    return { isRecording: true, remainingS: Math.max(0, Math.ceil(READING_DURATION_S - elapsedS)) };
  }

  return { addSample, clearSamples, getCountdown, getSamples: () => samples };
}
