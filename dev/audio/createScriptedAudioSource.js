import { createEmitter } from "../../src/utils/createEmitter";

const BUFFER_DURATION_MS = 25;
// A browser suspends the timers of a hidden tab, and all the sound since then would arrive at once.
const MAX_BACKLOG_MS = 65000;

/**
 * An AudioSource that plays `signal({sampleRateHz, durationS, startS})`, which returns that span as PCM. Like a
 * microphone, it follows the clock: a late timer delivers every buffer that is due.
 */
export function createScriptedAudioSource({ sampleRateHz, nominalOffsetDb, signal }) {
  const bufferEmitter = createEmitter();
  const interruptionEmitter = createEmitter();
  const errorEmitter = createEmitter();
  let playedMs = 0;
  let deliveredUntilMs = 0;
  let timer = null;

  function emitDueBuffers() {
    const nowMs = Date.now();
    deliveredUntilMs = Math.max(deliveredUntilMs, nowMs - MAX_BACKLOG_MS);
    while (deliveredUntilMs + BUFFER_DURATION_MS <= nowMs) {
      const samples = signal({ sampleRateHz, durationS: BUFFER_DURATION_MS / 1000, startS: playedMs / 1000 });
      playedMs += BUFFER_DURATION_MS;
      deliveredUntilMs += BUFFER_DURATION_MS;
      bufferEmitter.emit({ samples, sampleRateHz });
    }
  }

  function stopTimer() {
    clearInterval(timer);
    timer = null;
  }

  return {
    nominalOffsetDb,
    async start() {
      deliveredUntilMs = Date.now();
      timer ??= setInterval(emitDueBuffers, BUFFER_DURATION_MS);
    },
    stop: async () => stopTimer(),
    onBuffer: bufferEmitter.subscribe,
    onInterruption: interruptionEmitter.subscribe,
    onError: errorEmitter.subscribe,

    isRunning: () => timer !== null,
    setInterrupted(isInterrupted) {
      if (isInterrupted) stopTimer();
      interruptionEmitter.emit(isInterrupted);
    },
    failStream() {
      stopTimer();
      errorEmitter.emit();
    },
  };
}
