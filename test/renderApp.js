import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import App from "../App";
import { createEmitter } from "../src/utils/createEmitter";
import { createFakeServices } from "./createFakeServices";

// Long enough for pending promises, a navigation and a sheet's first frame.
const SETTLE_DURATION_MS = 50;
const IMAGE_RENDER_DURATION_MS = 200;

const appStateEmitter = createEmitter();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 10, 31) });
  AppState.currentState = "active";
  AppState.addEventListener = (eventName, listener) => ({ remove: appStateEmitter.subscribe(listener) });
});

afterEach(() => jest.clearAllTimers());

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real App with fake timers, and resolves to `services` once Home is visible. */
export async function renderApp(services = createFakeServices()) {
  render(<App services={services} />);
  await advanceTime(SETTLE_DURATION_MS);
  return services;
}

/** Ends the app with its pending timers, then starts it on the same storage. */
export async function relaunchApp(services) {
  screen.unmount();
  jest.clearAllTimers();
  await renderApp(services);
}

/** `appState` is "active" or "background". */
export async function setAppState(appState) {
  AppState.currentState = appState;
  await act(async () => appStateEmitter.emit(appState));
  await advanceTime(SETTLE_DURATION_MS);
}

/** Does not await the handler's own promise, which may need the fake clock to advance. */
export async function dispatchEvent(element, eventName, ...eventArguments) {
  await act(async () => {
    fireEvent(element, eventName, ...eventArguments);
  });
}

export async function pressButton(name, role = "button") {
  await dispatchEvent(screen.getByRole(role, { name }), "press");
  await advanceTime(SETTLE_DURATION_MS);
}

/** Presses a segment or a chip. */
export function selectOption(name) {
  return pressButton(name, "radio");
}

export async function enterText(label, text) {
  await dispatchEvent(screen.getByLabelText(label), "changeText", text);
}

export async function performAccessibilityAction(element, actionName) {
  await dispatchEvent(element, "accessibilityAction", { nativeEvent: { actionName } });
  await advanceTime(SETTLE_DURATION_MS);
}

/** Renders the app and opens the tool titled `title`. */
export async function openTool(title, services = createFakeServices()) {
  await renderApp(services);
  await pressButton(title);
  return services;
}

/** Completes a pending renderImage call. The test renderer never fires an image's load event by itself. */
export async function finishImageRendering() {
  const photo = screen.queryByTestId("rendered-photo", { includeHiddenElements: true });
  if (photo) await act(async () => photo.props.onLoad());
  await advanceTime(IMAGE_RENDER_DURATION_MS);
}

/** Submits the open Save sheet, under `name` if one is given. */
export async function submitSaveSheet(name) {
  if (name !== undefined) await enterText("Name", name);
  await pressButton("Save to History");
  await finishImageRendering();
}
