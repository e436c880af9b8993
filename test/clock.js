import { act } from "@testing-library/react-native";
import { AppState } from "react-native";
import { createEmitter } from "../src/utils/createEmitter";

// Importing this module gives each test of the file fake timers and an app in the foreground.

// Long enough for pending promises, a navigation and a sheet's first frame.
export const SETTLE_DURATION_MS = 50;

let appStateEmitter;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 10, 31) });
  appStateEmitter = createEmitter();
  AppState.currentState = "active";
  AppState.addEventListener = (eventName, listener) => ({ remove: appStateEmitter.subscribe(listener) });
});

afterEach(() => jest.clearAllTimers());

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** `appState` is "active", "inactive" or "background". */
export async function setAppState(appState) {
  AppState.currentState = appState;
  await act(async () => appStateEmitter.emit(appState));
  await advanceTime(SETTLE_DURATION_MS);
}
