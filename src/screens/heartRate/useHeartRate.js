import { useEffect, useState } from "react";
import { createStore } from "zustand";
import { shallow } from "zustand/shallow";
import { computeWaveform } from "../../core/pulse/computeWaveform";
import { createPulseRecorder } from "../../core/pulse/createPulseRecorder";
import { estimateHeartRate } from "../../core/pulse/estimateHeartRate";
import { createRateLimiter } from "../../core/sensors/samples";
import { useCamera } from "../../hooks/useCamera";
import { useHaptics } from "../../hooks/useHaptics";

// Every second frame at 30 Hz.
const WAVEFORM_INTERVAL_MS = 60;
// The torch heats the glass that the finger will touch.
const FINGER_TIMEOUT_MS = 60000;

const WAITING_STATE = { phase: "waiting" };
const STOPPED_STATE = { phase: "stopped" };

/**
 * Takes one reading at a time. `state.phase` is "waiting" (for a finger), "recording" (with `remainingS`), "result"
 * (with `rateBpm`), "failed" or "stopped". The camera and the torch run only in the first two.
 * `waveformStore` holds the {waveform}, which changes 15 times a second without re-rendering the caller.
 */
export function useHeartRate() {
  const playHaptic = useHaptics();
  const [state, setState] = useState(WAITING_STATE);
  const [recorder] = useState(createPulseRecorder);
  const [waveformStore] = useState(() => createStore(() => ({ waveform: [] })));
  const [isWaveformDue] = useState(() => createRateLimiter(WAVEFORM_INTERVAL_MS));
  const isWaiting = state.phase === "waiting";
  const isRecording = state.phase === "recording";

  const camera = useCamera({
    captureMode: "pulse",
    isEnabled: isWaiting || isRecording,
    isTorchOn: true,
    onColorSample: handleColorSample,
  });
  const { lockMetering, unlockMetering } = camera;
  const isCameraRunning = camera.status === "running";
  if (isRecording && !isCameraRunning) setState(WAITING_STATE);

  useEffect(() => {
    if (!isCameraRunning) recorder.clearSamples();
  }, [isCameraRunning, recorder]);

  // Automatic exposure would counteract each beat. The estimate also works where the lock fails.
  useEffect(() => {
    if (!isRecording) return undefined;
    lockMetering();
    return () => {
      unlockMetering();
    };
  }, [isRecording, lockMetering, unlockMetering]);

  useEffect(() => {
    if (!isWaiting || !isCameraRunning) return undefined;
    const timer = setTimeout(() => setState(STOPPED_STATE), FINGER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isWaiting, isCameraRunning]);

  function handleColorSample(sample) {
    const previousCountdown = recorder.getCountdown();
    // Frames can arrive before the camera reports its start, and until it has stopped.
    if (!isCameraRunning || previousCountdown.remainingS === 0) return;

    recorder.addSample(sample);
    if (isWaveformDue(sample.timestampMs)) waveformStore.setState({ waveform: computeWaveform(recorder.getSamples()) });

    const countdown = recorder.getCountdown();
    if (!shallow(countdown, previousCountdown)) handleCountdownChange(countdown);
  }

  function handleCountdownChange(countdown) {
    if (countdown.remainingS > 0) {
      setState(countdown.isRecording ? { phase: "recording", remainingS: countdown.remainingS } : WAITING_STATE);
      return;
    }
    const rateBpm = estimateHeartRate(recorder.getSamples());
    setState(rateBpm === null ? { phase: "failed" } : { phase: "result", rateBpm });
    playHaptic(rateBpm === null ? "warning" : "success");
  }

  return {
    camera,
    state,
    waveformStore,
    startReading: () => setState(WAITING_STATE),
    cancelReading: () => setState(STOPPED_STATE),
  };
}
