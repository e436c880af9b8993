import { createEmitter } from "../../src/utils/createEmitter";

const FRAME_INTERVAL_MS = 67;

/** The event side of an ArSession. While it runs, it repeats the pose and center hit last given to `setAim`. */
export function createScriptedArSession({ hasDepthScanner }) {
  const trackingEmitter = createEmitter();
  const hitEmitter = createEmitter();
  const poseEmitter = createEmitter();
  let tracking = { state: "limited", reason: "initializing", sessionId: 1 };
  let aim = null;
  let frameTimer = null;

  function setTracking(state, reason = null, sessionId = tracking.sessionId) {
    tracking = { state, reason, sessionId };
    trackingEmitter.emit(tracking);
  }

  function emitFrame() {
    if (!aim || tracking.state !== "normal") return;
    poseEmitter.emit(aim.pose);
    hitEmitter.emit(aim.hit);
  }

  return {
    getCapabilities: async () => ({ hasDepthScanner }),
    async start() {
      frameTimer ??= setInterval(emitFrame, FRAME_INTERVAL_MS);
    },
    async stop() {
      clearInterval(frameTimer);
      frameTimer = null;
      setTracking("limited", "initializing", tracking.sessionId + 1);
    },
    hitTest: async () => aim?.hit ?? null,
    onTrackingState(listener) {
      listener(tracking);
      return trackingEmitter.subscribe(listener);
    },
    onCenterHit: hitEmitter.subscribe,
    onCameraPose: poseEmitter.subscribe,

    isRunning: () => frameTimer !== null,
    setTracking,
    setAim(pose, hit) {
      aim = { pose, hit };
      poseEmitter.emit(pose);
    },
  };
}
