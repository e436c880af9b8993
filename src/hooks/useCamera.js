import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { useIsActive } from "./useIsActive";
import { useServices } from "./useServices";

/**
 * Runs the camera while `isEnabled`, the screen is focused and the app is in the foreground. The options and events
 * are described in services/camera/createCamera.js. The two listeners need not be stable.
 *
 * Returns the Camera's actions, and:
 * - `preview`: the element that covers its parent with the camera image. The camera runs only while it is rendered.
 * - `status`: "starting" (also while stopped), "running" or "busy". For "busy", show CameraBusyScreen.
 * - `features`: CameraFeatures, or null until the camera has first run.
 * - `retryStart()`
 */
export function useCamera({
  captureMode,
  isEnabled = true,
  isTorchOn = false,
  zoom = 1,
  isStabilized = false,
  onColorSample,
  onExposureReading,
}) {
  const { camera } = useServices();
  const shouldRun = useIsActive() && isEnabled;
  const [status, setStatus] = useState("starting");
  const [features, setFeatures] = useState(null);
  if (!shouldRun && status !== "starting") setStatus("starting");

  const handleStateChange = useCallback((state) => {
    setStatus(state.status);
    if (state.features) setFeatures(state.features);
  }, []);

  const handleColorSample = useEffectEvent((sample) => onColorSample?.(sample));
  const handleExposureReading = useEffectEvent((reading) => onExposureReading?.(reading));

  useEffect(() => {
    if (!shouldRun) return undefined;
    const unsubscribeFromColor = camera.onColorSample((sample) => handleColorSample(sample));
    const unsubscribeFromExposure = camera.onExposureReading((reading) => handleExposureReading(reading));
    return () => {
      unsubscribeFromColor();
      unsubscribeFromExposure();
    };
  }, [camera, shouldRun]);

  const preview = shouldRun && status !== "busy" && (
    <camera.View
      captureMode={captureMode}
      isTorchOn={isTorchOn}
      zoom={zoom}
      isStabilized={isStabilized}
      onStateChange={handleStateChange}
    />
  );

  return {
    preview,
    status,
    features,
    retryStart: () => setStatus("starting"),
    captureStill: camera.captureStill,
    focusAt: camera.focusAt,
    lockMetering: camera.lockMetering,
    unlockMetering: camera.unlockMetering,
  };
}
