import { AppState, Platform } from "react-native";
import { createStore } from "zustand";
import { createEmitter } from "../../utils/createEmitter";
import { createSerialQueue } from "../../utils/createSerialQueue";
import { createTrackingMonitor } from "./createTrackingMonitor";
import { createViroConnection } from "./createViroConnection";
import { isArSupported } from "./viro";
import { ViroView } from "./ViroView";

/**
 * @typedef {object} TrackingEvent
 * @property {"normal" | "limited" | "unavailable"} state
 * @property {null | "initializing" | "relocalizing" | "excessiveMotion" | "insufficientFeatures" |
 *   "insufficientLight" | "timeout"} reason
 * @property {number} sessionId A change invalidates earlier world points.
 *
 * @typedef {object} ArSession Screen positions are points from the view's top left. Each `on…` method returns the
 *   function that unsubscribes.
 * @property {() => Promise<boolean>} isSupported
 * @property {() => Promise<{hasDepthScanner: boolean}>} getCapabilities Opens no camera and never rejects.
 * @property {() => Promise<void>} start Idempotent. Failures arrive through `onTrackingState`.
 * @property {() => Promise<void>} stop Idempotent.
 * @property {(x: number, y: number) => Promise<Hit | null>} hitTest
 * @property {(listener: (event: TrackingEvent) => void) => Function} onTrackingState Replays the current event.
 * @property {(listener: (hit: Hit | null) => void) => Function} onCenterHit At most 15 Hz.
 * @property {(listener: (pose: CameraPose) => void) => Function} onCameraPose Once per rendered frame.
 * @property {() => Promise<string | null>} captureSnapshot Resolves to the URI of a temporary camera image.
 * @property {React.ComponentType} View Fills its parent with the camera image between `start` and `stop`.
 */

const POLL_INTERVAL_MS = 67;

/** @returns {ArSession} */
export function createArSession({ cameraLock, device }) {
  const store = createStore(() => ({ connection: null }));
  const tracking = createTrackingMonitor();
  const hitEmitter = createEmitter();
  const poseEmitter = createEmitter();
  const enqueueTask = createSerialQueue();
  let releaseResources = null;
  let isPaused = false;
  let isPollPending = false;

  const getConnection = () => store.getState().connection;
  const getCapabilities = async () => ({ hasDepthScanner: await device.hasDepthScanner().catch(() => false) });

  async function pollCenterHit() {
    if (isPollPending || isPaused) return;
    isPollPending = true;
    try {
      hitEmitter.emit(await getConnection().pollCenterHit());
    } finally {
      isPollPending = false;
    }
  }

  function handleTrackingUpdate(state, reason) {
    if (!getConnection()) return;
    tracking.recordViroEvent(state, reason);
    if (!isPaused) tracking.resumeTracking();
  }

  // Viro releases the camera by itself in the background, and on iOS also while the app is inactive.
  // Remounting it would repeat Android's ARCore install prompt.
  function handleAppStateChange(appState) {
    isPaused = appState === "background" || appState === "inactive";
    if (isPaused) tracking.pauseTracking();
    else tracking.resumeTracking();
  }

  async function startSession() {
    if (getConnection()) return;
    const { hasDepthScanner } = await getCapabilities();
    const releaseCamera = await cameraLock.acquireCamera();
    const connection = createViroConnection({
      isDepthEnabled: hasDepthScanner || Platform.OS === "android",
      isTracking: tracking.isTracking,
      onTrackingUpdate: handleTrackingUpdate,
      onPose: poseEmitter.emit,
    });
    store.setState({ connection });
    handleAppStateChange(AppState.currentState);

    const appStateSubscription = AppState.addEventListener("change", handleAppStateChange);
    const pollTimer = setInterval(pollCenterHit, POLL_INTERVAL_MS);
    releaseResources = () => {
      clearInterval(pollTimer);
      appStateSubscription.remove();
      releaseCamera();
    };
  }

  function stopSession() {
    if (!getConnection()) return;
    store.setState({ connection: null });
    releaseResources();
    tracking.resetTracking();
  }

  return {
    isSupported: () => isArSupported(),
    getCapabilities,
    start: () => enqueueTask(startSession),
    stop: () => enqueueTask(stopSession),
    hitTest: async (x, y) => getConnection()?.hitTest(x, y) ?? null,
    // Queued with `stop`, because Android throws on its UI thread if the view unmounts during a screenshot.
    captureSnapshot: () => enqueueTask(() => getConnection()?.captureSnapshot() ?? null),
    onTrackingState: tracking.subscribe,
    onCenterHit: hitEmitter.subscribe,
    onCameraPose: poseEmitter.subscribe,
    View: () => <ViroView store={store} />,
  };
}
