import { createEmitter } from "../../utils/createEmitter";

const VIRO_STATE_UNAVAILABLE = 1;
const VIRO_STATE_NORMAL = 3;
const REASON_BY_VIRO_REASON = { 2: "excessiveMotion", 3: "insufficientFeatures", 4: "insufficientLight" };

// Some Android phones alternate between tracking and not tracking about ten times a second.
const LOSS_DEBOUNCE_MS = 200;
// Viro has no event for a busy camera or a failed session.
const STARTUP_TIMEOUT_MS = 15000;

/** Maps Viro's tracking events to TrackingEvents. */
export function createTrackingMonitor() {
  const emitter = createEmitter();
  let event = { state: "limited", reason: "initializing", sessionId: 0 };
  let viroEvent = null;
  let hasTracked = false;
  let lossTimer;
  let startupTimer;

  function emitState(state, reason, sessionId = event.sessionId) {
    if (state === event.state && reason === event.reason && sessionId === event.sessionId) return;
    event = { state, reason, sessionId };
    emitter.emit(event);
  }

  function clearTimers() {
    clearTimeout(lossTimer);
    clearTimeout(startupTimer);
  }

  function applyViroEvent() {
    clearTimers();
    if (viroEvent?.state === VIRO_STATE_NORMAL) {
      hasTracked = true;
      emitState("normal", null);
      return;
    }

    // Android reports poor light and fast motion as unavailable with a reason; both are limited tracking.
    const reason = REASON_BY_VIRO_REASON[viroEvent?.reason];
    lossTimer = setTimeout(() => emitState("limited", reason ?? getDefaultReason()), LOSS_DEBOUNCE_MS);
    if (!viroEvent || (viroEvent.state === VIRO_STATE_UNAVAILABLE && !reason)) {
      startupTimer = setTimeout(() => emitState("unavailable", "timeout"), STARTUP_TIMEOUT_MS);
    }
  }

  function getDefaultReason() {
    return hasTracked ? "relocalizing" : "initializing";
  }

  /** Stops the timers and invalidates the world origin. */
  function pauseTracking() {
    clearTimers();
    emitState("limited", getDefaultReason(), event.sessionId + 1);
  }

  return {
    subscribe(listener) {
      listener(event);
      return emitter.subscribe(listener);
    },
    /** Unlike the emitted state, this is not debounced. Viro's poses are invalid while it is false. */
    isTracking: () => event.state === "normal" && viroEvent?.state === VIRO_STATE_NORMAL,
    /** Stores Viro's latest event. While the session is paused, it takes effect at `resumeTracking`. */
    recordViroEvent(state, reason) {
      viroEvent = { state, reason };
    },
    resumeTracking: applyViroEvent,
    pauseTracking,
    resetTracking() {
      viroEvent = null;
      hasTracked = false;
      pauseTracking();
    },
  };
}
