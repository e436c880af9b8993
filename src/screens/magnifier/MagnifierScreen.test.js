import { screen } from "@testing-library/react-native";
import { createFakeServices } from "../../../test/createFakeServices";
import { performGesture, performTap } from "../../../test/imageActions";
import { readStoredRecords } from "../../../test/records";
import { dispatchEvent, openTool, pressButton, setAppState, submitSaveSheet } from "../../../test/renderApp";
import { runMagnifierFlow } from "../../../test/toolFlows/magnifier";

test.each([
  [0, 1],
  [0.5, 4],
  [1, 16],
])("slider position %d zooms a 16× camera to %d×", async (position, expectedZoom) => {
  const { camera } = await openTool("Magnifier");

  await dispatchEvent(screen.getByLabelText("Zoom"), "valueChange", position);

  expect(camera.getViewProps().zoom).toBe(expectedZoom);
});

test.each([
  [1.5, "3.0×"],
  [0.1, "1.0×"],
])("a pinch by a factor of %d takes 2× to %s", async (scale, expectedText) => {
  await openTool("Magnifier");

  await performGesture("zoom-pinch", [{ scale: 1 }, { scale: 1 }, { scale }]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("focuses where the image is tapped", async () => {
  const { camera } = await openTool("Magnifier");

  await performTap("focus-tap", { x: 120, y: 300 });

  expect(camera.focusAt).toHaveBeenCalledWith({ x: 120, y: 300 });
});

test("turns stabilization off", async () => {
  const { camera } = await openTool("Magnifier");

  await pressButton("Stabilize", "switch");

  expect(camera.getViewProps().isStabilized).toBe(false);
});

test("disables the controls that the device lacks and says why", async () => {
  const services = createFakeServices();
  services.camera.setFeatures({ hasTorch: false, hasStabilization: false });

  await openTool("Magnifier", services);

  expect(screen.getByRole("switch", { name: "Torch" })).toBeDisabled();
  expect(screen.getByRole("switch", { name: "Stabilize" })).toBeDisabled();
  expect(screen.getByText("This camera has no torch or stabilization")).toBeOnTheScreen();
});

test("stops the camera while frozen", async () => {
  const { camera } = await openTool("Magnifier");

  await runMagnifierFlow();

  expect(camera.isRunning()).toBe(false);
});

test("restores the torch on going live", async () => {
  const { camera } = await openTool("Magnifier");
  await pressButton("Torch", "switch");
  await runMagnifierFlow();

  await pressButton("Go live");

  expect(camera.isTorchOn()).toBe(true);
});

test("stays live with a toast when freezing fails", async () => {
  const { camera } = await openTool("Magnifier");
  camera.captureStill.mockRejectedValue(new Error("Capture failed"));

  await pressButton("Freeze");

  expect(screen.getByText("Couldn't freeze the image. Please try again.")).toBeOnTheScreen();
  expect(camera.isRunning()).toBe(true);
});

test("saves the frozen image with its zoom", async () => {
  const services = await openTool("Magnifier");
  await runMagnifierFlow();

  await pressButton("Save");
  await submitSaveSheet("Serial number");

  const [record] = readStoredRecords(services);
  expect(record).toMatchObject({ values: [], details: [{ label: "Zoom", text: "2.0×" }] });
  expect(services.files.hasFile(record.snapshotPath)).toBe(true);
});

test.each([
  ["on Back", () => pressButton("Back")],
  ["in the background", () => setAppState("background")],
])("releases the camera %s", async (_, leaveTool) => {
  const { camera } = await openTool("Magnifier");

  await leaveTool();

  expect(camera.isRunning()).toBe(false);
});

test("retries a busy camera on return to the foreground", async () => {
  const services = createFakeServices();
  services.camera.setBusy(true);
  await openTool("Magnifier", services);
  expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();

  await setAppState("background");
  services.camera.setBusy(false);
  await setAppState("active");

  expect(screen.getByRole("button", { name: "Freeze" })).toBeEnabled();
});
