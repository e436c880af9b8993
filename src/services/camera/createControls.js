import { VisionCamera } from "react-native-vision-camera";
import { clampValue } from "../../core/math/numbers";
import { createSerialQueue } from "../../utils/createSerialQueue";
import { resolveWithTimeout } from "../../utils/timing";

/** The iOS multi-lens devices that include the ultra-wide lens, best first. They switch to it for close subjects. */
export const MACRO_DEVICE_TYPES = ["triple", "dual-wide"];

// Without `autoResetAfter: null`, a lock ends after 5 s.
const LOCK_OPTIONS = { adaptiveness: "locked", autoResetAfter: null };
const METERING_TIMEOUT_MS = 1000;

/** Resolves to whether `command` succeeded. A later command rejects a pending one, and the camera keeps running. */
async function runCommand(command) {
  try {
    await command();
    return true;
  } catch {
    return false;
  }
}

/** On an iOS device with the ultra-wide lens, a zoom of 1 selects that lens. Android lists no switch factors. */
function getMainLensZoom({ type, zoomLensSwitchFactors }) {
  return MACRO_DEVICE_TYPES.includes(type) ? (zoomLensSwitchFactors[0] ?? 1) : 1;
}

/** Returns the features and commands of a started camera. `cameraHandle` is the ref of VisionCamera's component. */
export function createControls(cameraHandle) {
  const { controller } = cameraHandle;
  const { device } = controller;
  const mainLensZoom = getMainLensZoom(device);
  const meteringSupport = {
    AF: device.supportsFocusMetering,
    AE: device.supportsExposureMetering,
    AWB: device.supportsWhiteBalanceMetering,
  };
  const filterModes = (modes) => modes.filter((mode) => meteringSupport[mode]);
  const enqueueTask = createSerialQueue();
  let isReleased = false;

  function lockAtCenter(modes) {
    const center = VisionCamera.createNormalizedMeteringPoint(0.5, 0.5);
    return runCommand(() => controller.focusTo(center, { ...LOCK_OPTIONS, modes: filterModes(modes) }));
  }

  /** The only lock on Android, where many devices cannot meter white balance. */
  async function lockByMetering() {
    const isLocked = await lockAtCenter(["AE", "AWB"]);
    return isLocked && meteringSupport.AE && meteringSupport.AWB;
  }

  /** iOS metering waits for each value to change, so it never locks a value that had already settled. */
  async function lockCurrentValues() {
    await resolveWithTimeout(lockAtCenter(["AE"]), METERING_TIMEOUT_MS);
    if (isReleased || !device.supportsWhiteBalanceLocking) return false;
    const lock = runCommand(() =>
      Promise.all([controller.lockCurrentExposure(), controller.lockCurrentWhiteBalance()]),
    );
    // These two complete with the next frame, so they stay pending if the camera stops.
    return resolveWithTimeout(lock, METERING_TIMEOUT_MS, false);
  }

  function setTorch(isOn) {
    if (device.hasTorch) runCommand(() => controller.setTorchMode(isOn ? "on" : "off"));
  }

  return {
    features: {
      hasTorch: device.hasTorch,
      // Android answers false for every other mode.
      hasStabilization: device.supportsPreviewStabilizationMode("standard"),
      hasFocus: meteringSupport.AF,
      maxZoom: Math.max(1, controller.maxZoom / mainLensZoom),
    },
    setTorch,
    setZoom: (zoom) =>
      runCommand(() => controller.setZoom(clampValue(zoom * mainLensZoom, controller.minZoom, controller.maxZoom))),
    focusAt: (point) => runCommand(() => cameraHandle.focusTo(point, { modes: filterModes(["AF", "AE"]) })),
    lockMetering: () => enqueueTask(device.supportsExposureLocking ? lockCurrentValues : lockByMetering),
    unlockMetering: () => enqueueTask(() => runCommand(() => controller.resetFocus())),
    /** Android reports zeros. */
    readExposure: () => ({
      exposureDurationS: controller.exposureDuration,
      iso: controller.iso,
      aperture: device.lensAperture,
    }),
    releaseControls() {
      isReleased = true;
      setTorch(false);
    },
  };
}
