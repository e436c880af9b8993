import { useEffect, useEffectEvent, useState } from "react";
import { useIsActive } from "./useIsActive";
import { useServices } from "./useServices";

const START_TIMEOUT_MS = 3000;
const SILENCE_TIMEOUT_MS = 1500;

/**
 * Calls `onBuffer({samples, sampleRateHz, timestampMs})` while `isEnabled` and the screen is active. Returns:
 * - `isLive`: whether sound is arriving.
 * - `failure`: null, "interrupted", "silent" or "error". Show MicrophoneFailureScreen for it.
 * - `restartMicrophone()`. The stream also recovers by itself from an interruption and from silence.
 */
export function useMicrophone(onBuffer, isEnabled = true) {
  const { audio } = useServices();
  const shouldRun = useIsActive() && isEnabled;
  const [status, setStatus] = useState("starting");
  const [restartCount, setRestartCount] = useState(0);
  const handleBuffer = useEffectEvent(onBuffer);

  useEffect(() => {
    if (!shouldRun) return undefined;
    const stopStream = startStream(audio, {
      onBuffer: (buffer) => handleBuffer(buffer),
      onStatus: setStatus,
      onInterruptionEnd: () => setRestartCount(restartCount + 1),
    });
    return () => {
      stopStream();
      setStatus("starting");
    };
  }, [audio, shouldRun, restartCount]);

  return {
    isLive: status === "live",
    failure: status === "starting" || status === "live" ? null : status,
    restartMicrophone: () => setRestartCount(restartCount + 1),
  };
}

/** Starts the AudioSource `audio`, and returns the function that stops it. */
function startStream(audio, { onBuffer, onStatus, onInterruptionEnd }) {
  let silenceTimer = setTimeout(() => reportFailure("silent"), START_TIMEOUT_MS);
  let nextTimestampMs = null;
  let isStopped = false;

  function reportFailure(failure) {
    clearTimeout(silenceTimer);
    nextTimestampMs = null;
    if (!isStopped) onStatus(failure);
  }

  function handleBuffer({ samples, sampleRateHz }) {
    // Counting samples keeps the time exact when a busy JavaScript thread receives buffers late.
    const timestampMs = nextTimestampMs ?? Date.now();
    nextTimestampMs = timestampMs + (1000 * samples.length) / sampleRateHz;
    // A working microphone always has noise, so zeros mean that the system muted it.
    if (samples.every((sample) => sample === 0)) return;

    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(() => reportFailure("silent"), SILENCE_TIMEOUT_MS);
    onStatus("live");
    onBuffer({ samples, sampleRateHz, timestampMs });
  }

  const unsubscribeFromBuffers = audio.onBuffer(handleBuffer);

  /** A buffer that was already queued must not clear the failure. */
  function endStream(failure) {
    unsubscribeFromBuffers();
    reportFailure(failure);
  }

  const unsubscribeFromErrors = audio.onError(() => endStream("error"));
  const unsubscribeFromInterruptions = audio.onInterruption((isInterrupted) =>
    isInterrupted ? endStream("interrupted") : onInterruptionEnd(),
  );
  audio.start().catch(() => endStream("error"));

  return function stopStream() {
    isStopped = true;
    clearTimeout(silenceTimer);
    unsubscribeFromBuffers();
    unsubscribeFromErrors();
    unsubscribeFromInterruptions();
    audio.stop();
  };
}
