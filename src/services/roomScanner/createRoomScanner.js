import { File } from "expo-file-system";
import { Platform } from "react-native";
import { createStore } from "zustand";
import { createEmitter } from "../../utils/createEmitter";
import { createSerialQueue } from "../../utils/createSerialQueue";
import { resolveWithTimeout, waitForDelay } from "../../utils/timing";
import { RoomCaptureView } from "./RoomCaptureView";

/**
 * @typedef {object} RoomScanner
 * @property {() => Promise<void>} startScan Idempotent. Rejects on a device without a depth scanner.
 * @property {() => Promise<RoomScan>} finishScan Rejects if RoomPlan fails, after 30 s, or on `stopScan`.
 * @property {() => Promise<void>} stopScan Idempotent. Releases the camera. Keep `View` mounted until it resolves:
 *   once unmounted, the native view cannot be stopped and holds the camera until it is deallocated.
 * @property {(listener: (error: Error) => void) => Function} onError Reports a failure before `finishScan`.
 *   Returns the function that unsubscribes.
 * @property {React.ComponentType} View Fills its parent with the camera image and the detected walls.
 */

const EXPORT_TIMEOUT_MS = 30000;
// Lets `running={false}` reach the native view before it unmounts.
const STOP_DELAY_MS = 100;

/** @returns {RoomScanner} */
export function createRoomScanner({ cameraLock, device }) {
  // `phase` is "scanning", "finishing" or "stopping" while there is a capture.
  const store = createStore(() => ({ capture: null, phase: null }));
  const errorEmitter = createEmitter();
  const enqueueTask = createSerialQueue();

  function handleError(error) {
    if (store.getState().phase === "scanning") errorEmitter.emit(error);
  }

  async function startScan() {
    if (store.getState().capture) return;
    // The library has no support check, and its view can crash on a device without LiDAR.
    if (Platform.OS !== "ios" || !(await device.hasDepthScanner())) {
      throw new Error("RoomPlan requires an iOS device with a depth scanner");
    }
    const releaseCamera = await cameraLock.acquireCamera();
    store.setState({ capture: createCapture({ releaseCamera, onError: handleError }), phase: "scanning" });
  }

  async function finishScan() {
    const { capture, phase } = store.getState();
    if (phase !== "scanning") throw new Error(`finishScan requires phase "scanning", received ${phase}`);
    store.setState({ phase: "finishing" });

    const timeoutOutcome = { error: new Error(`RoomPlan did not export within ${EXPORT_TIMEOUT_MS} ms`) };
    const { error, fileUrls } = await resolveWithTimeout(capture.outcome, EXPORT_TIMEOUT_MS, timeoutOutcome);
    if (error) throw error;
    return readExport(fileUrls);
  }

  async function stopScan() {
    const { capture, phase } = store.getState();
    if (!capture) return;
    capture.cancelExport();
    // Finishing has already paused the AR session; see patches/expo-roomplan.
    if (phase === "scanning") {
      store.setState({ phase: "stopping" });
      await waitForDelay(STOP_DELAY_MS);
    }
    store.setState({ capture: null, phase: null });
    capture.releaseCamera();
  }

  return {
    startScan: () => enqueueTask(startScan),
    finishScan,
    stopScan: () => enqueueTask(stopScan),
    onError: errorEmitter.subscribe,
    View: () => <RoomCaptureView store={store} />,
  };
}

/** The events of one mount of the native view. `outcome` resolves to {fileUrls} or {error}, whichever comes first. */
function createCapture({ releaseCamera, onError }) {
  let resolveOutcome;
  const outcome = new Promise((resolve) => {
    resolveOutcome = resolve;
  });

  return {
    outcome,
    releaseCamera,
    cancelExport: () => resolveOutcome({ error: new Error("stopScan was called before the export") }),
    handleExport: (fileUrls) => resolveOutcome({ fileUrls }),

    /** Status "OK" is ignored, because it can precede the export. */
    handleStatus({ status, errorMessage }) {
      if (status !== "Error") return;
      const error = new Error(`RoomPlan failed: ${errorMessage}`);
      resolveOutcome({ error });
      onError(error);
    },
  };
}

/** Parses the exported JSON, then deletes it and the 3D model of the user's room that is exported with it. */
async function readExport({ jsonUrl, scanUrl }) {
  const { parseRoomPlanExport } = require("../../core/floorPlan/parseRoomPlanExport");
  const jsonFile = new File(jsonUrl);
  try {
    return parseRoomPlanExport(await jsonFile.text());
  } finally {
    [jsonFile, new File(scanUrl)].filter((file) => file.exists).forEach((file) => file.delete());
  }
}
