import { createElement, createRef, useEffect, useState } from "react";
import { createEmitter } from "../../utils/createEmitter";

/**
 * @typedef {"color" | "magnifier" | "pulse" | "exposure" | "photo"} CaptureMode Selects the lens and the outputs.
 *
 * @typedef {object} CameraFeatures
 * @property {boolean} hasTorch
 * @property {boolean} hasStabilization
 * @property {boolean} hasFocus Whether `focusAt` works.
 * @property {number} maxZoom Relative to the main lens. The minimum is 1.
 *
 * @typedef {object} CameraState
 * @property {"starting" | "running" | "busy"} status "busy" also covers an interruption, an error and a silent stream.
 * @property {CameraFeatures} [features] Present with "running".
 *
 * @typedef {{timestampMs: number, red: number, green: number, blue: number}} ColorSample Unrounded, from 0 to 255: a
 *   robust average over the ring in color mode, a mean over a wide area in pulse mode. `timestampMs` is the frame's
 *   capture time from an arbitrary origin.
 *
 * @typedef {object} ExposureReading All three numbers are positive.
 * @property {number} exposureDurationS
 * @property {number} iso
 * @property {number} aperture The f-number.
 * @property {"live" | "photo"} source The running camera at 4 Hz (iOS), or a photo's EXIF at under 1 Hz (Android).
 *
 * @typedef {{uri: string, width: number, height: number, frame?: PixelFrame}} Still A temporary JPEG and its upright
 *   size in pixels. In color mode, `frame` holds the uncompressed pixels.
 *
 * @typedef {object} CameraViewProps
 * @property {CaptureMode} captureMode Constant while the view is mounted.
 * @property {boolean} isTorchOn Ignored without a torch.
 * @property {number} zoom From 1 to `maxZoom`.
 * @property {boolean} isStabilized
 * @property {(state: CameraState) => void} onStateChange
 *
 * @typedef {object} Camera Screens use it through useCamera. Each `on…` method returns the function that unsubscribes.
 * @property {React.ComponentType<CameraViewProps>} View Covers its parent with the camera image. The camera runs while
 *   the view is mounted. It starts with automatic metering, and the torch goes off when it unmounts.
 * @property {(listener: (sample: ColorSample) => void) => Function} onColorSample About 30 Hz in color and pulse mode.
 * @property {(listener: (reading: ExposureReading | null) => void) => Function} onExposureReading In exposure mode.
 *   Null means that the device gave no exposure data.
 * @property {() => Promise<Still>} captureStill In color, magnifier and photo mode. Rejects on failure.
 * @property {(point: {x: number, y: number}) => Promise<boolean>} focusAt `point` is in points from the view's top
 *   left. Resolves to whether it succeeded, as do the next two.
 * @property {() => Promise<boolean>} lockMetering Meters the center, then holds exposure and white balance.
 * @property {() => Promise<boolean>} unlockMetering
 */

// VisionCamera is evaluated on first use, which keeps it out of the app's startup.
const SESSION_LOADERS = {
  color: () => require("./FrameSession").FrameSession,
  pulse: () => require("./FrameSession").FrameSession,
  magnifier: () => require("./PhotoSession").PhotoSession,
  photo: () => require("./PhotoSession").PhotoSession,
  exposure: () => require("./ExposureSession").ExposureSession,
};

/** Mounts the session of `captureMode` while it holds `cameraLock`. */
function LockedSession({ cameraLock, ...props }) {
  const { captureMode, onStateChange } = props;
  const [hasLock, setHasLock] = useState(false);

  useEffect(() => {
    onStateChange({ status: "starting" });
    const acquisition = cameraLock.acquireCamera();
    acquisition.then(() => setHasLock(true));
    return () => {
      acquisition.then((releaseCamera) => releaseCamera());
    };
  }, [cameraLock, onStateChange]);

  if (!hasLock) return null;
  return createElement(SESSION_LOADERS[captureMode](), props);
}

/** @returns {Camera} */
export function createCamera({ cameraLock }) {
  const colorEmitter = createEmitter();
  const exposureEmitter = createEmitter();
  const sessionRef = createRef();

  // A change of stabilization remounts the session. Android reports no reliable event after a reconfiguration in
  // place, and it drops the zoom and the torch that are set too early.
  const View = (props) => (
    <LockedSession
      key={String(props.isStabilized)}
      {...props}
      ref={sessionRef}
      cameraLock={cameraLock}
      onColorSample={colorEmitter.emit}
      onExposureReading={exposureEmitter.emit}
    />
  );

  return {
    View,
    onColorSample: colorEmitter.subscribe,
    onExposureReading: exposureEmitter.subscribe,
    async captureStill() {
      if (!sessionRef.current) throw new Error("captureStill requires a running camera");
      return sessionRef.current.captureStill();
    },
    focusAt: async (point) => sessionRef.current?.focusAt(point) ?? false,
    lockMetering: async () => sessionRef.current?.lockMetering() ?? false,
    unlockMetering: async () => sessionRef.current?.unlockMetering() ?? false,
  };
}
