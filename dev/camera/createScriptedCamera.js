import { useEffect } from "react";
import { createEmitter } from "../../src/utils/createEmitter";

const FRAME_INTERVAL_MS = 33;
const EXPOSURE_INTERVAL_MS = 250;

/**
 * The event side of a Camera. `script` is read at each event:
 * - `features`: CameraFeatures.
 * - `isBusy()`: whether this start fails.
 * - `readColor(timestampMs, captureMode)`: a Color, or null for a dropped frame.
 * - `readExposure(timestampMs)`: an ExposureReading or null.
 */
export function createScriptedCamera(script) {
  const colorEmitter = createEmitter();
  const exposureEmitter = createEmitter();

  function emitColorSample(captureMode) {
    const timestampMs = performance.now();
    const color = script.readColor(timestampMs, captureMode);
    if (color) colorEmitter.emit({ timestampMs, ...color });
  }

  function startStream(captureMode) {
    if (captureMode === "color" || captureMode === "pulse") {
      return setInterval(() => emitColorSample(captureMode), FRAME_INTERVAL_MS);
    }
    if (captureMode === "exposure") {
      return setInterval(() => exposureEmitter.emit(script.readExposure(performance.now())), EXPOSURE_INTERVAL_MS);
    }
    return null;
  }

  /** Runs the camera while the calling View is mounted. */
  function useSession({ captureMode, onStateChange }) {
    useEffect(() => {
      if (script.isBusy()) {
        onStateChange({ status: "busy" });
        return undefined;
      }
      const streamTimer = startStream(captureMode);
      onStateChange({ status: "running", features: script.features });
      return () => clearInterval(streamTimer);
    }, [captureMode, onStateChange]);
  }

  return { useSession, onColorSample: colorEmitter.subscribe, onExposureReading: exposureEmitter.subscribe };
}
