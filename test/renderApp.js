import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Image } from "react-native";
import App from "../App";
import { advanceTime, SETTLE_DURATION_MS } from "./clock";
import { createFakeServices } from "./createFakeServices";

export { advanceTime, setAppState } from "./clock";

const IMAGE_RENDER_DURATION_MS = 200;

beforeEach(() => {
  jest.spyOn(Image, "getSize").mockImplementation((uri, onSuccess) => onSuccess(800, 600));
});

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

/** Does not await the handler's own promise, which may need the fake clock to advance. */
export async function dispatchEvent(element, eventName, ...eventArguments) {
  await act(async () => {
    fireEvent(element, eventName, ...eventArguments);
  });
}

/** Reports `layout`, {width, height} in points, to `element`. The test renderer has no layout pass. */
export function dispatchLayout(element, layout) {
  return dispatchEvent(element, "layout", { nativeEvent: { layout } });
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
