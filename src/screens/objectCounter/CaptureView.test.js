import { screen } from "@testing-library/react-native";
import { View } from "react-native";
import { createFakeServices } from "../../../test/createFakeServices";
import { dispatchEvent, dispatchLayout, openTool, pressButton, setAppState } from "../../../test/renderApp";
import { runObjectCounterFlow } from "../../../test/toolFlows/objectCounter";

const TITLE = "Object counter";

test.each([
  ["on Back", () => pressButton("Back")],
  ["once there is a photo", runObjectCounterFlow],
])("releases the camera %s", async (_, leaveCamera) => {
  const { camera } = await openTool(TITLE);
  expect(camera.isRunning()).toBe(true);

  await leaveCamera();

  expect(camera.isRunning()).toBe(false);
});

test("stops the camera in the background", async () => {
  const { camera } = await openTool(TITLE);

  await setAppState("background");

  expect(camera.isRunning()).toBe(false);
});

test("restarts the camera on return to the foreground", async () => {
  const { camera } = await openTool(TITLE);
  await setAppState("background");

  await setAppState("active");

  expect(camera.isRunning()).toBe(true);
});

test("counts only the part of the still inside the frame", async () => {
  const { contourDetector } = await openTool(TITLE);
  View.prototype.measure.mockImplementationOnce((onMeasure) => onMeasure(0, 0, 400, 500, 0, 100));
  await dispatchEvent(screen.getByTestId("count-frame"), "layout");
  await dispatchLayout(screen.getByTestId("count-preview"), { width: 400, height: 800 });

  await runObjectCounterFlow();

  const expectedCropRect = { originX: 200, originY: 200, width: 800, height: 1000 };
  expect(contourDetector.preparePhoto).toHaveBeenCalledWith("file:///cache/still.jpg", expectedCropRect);
});

test("counts a picked photo when camera access is denied", async () => {
  await openTool(TITLE, createFakeServices({ permissions: { camera: "denied" } }));

  await pressButton("Choose a photo instead");

  expect(screen.getByTestId("readout")).toHaveTextContent("12 objects");
});

test("offers the system settings after a canceled pick without camera access", async () => {
  const services = await openTool(TITLE, createFakeServices({ permissions: { camera: "denied" } }));
  services.imagePicker.pickPhoto.mockResolvedValue(null);

  await pressButton("Choose a photo instead");

  expect(screen.getByText("Count from a photo")).toBeOnTheScreen();
  expect(screen.getByLabelText("Open Settings")).toBeOnTheScreen();
});

test.each([
  ["missing", ({ device }) => jest.spyOn(device, "hasCamera").mockResolvedValue(false)],
  ["busy", ({ camera }) => camera.setBusy(true)],
])("counts a picked photo when the camera is %s", async (_, disableCamera) => {
  const services = createFakeServices();
  disableCamera(services);
  await openTool(TITLE, services);

  await pressButton("Choose a photo");

  expect(screen.getByTestId("readout")).toHaveTextContent("12 objects");
});

test("a failed capture shows a toast and can be repeated", async () => {
  const { camera } = await openTool(TITLE);
  camera.captureStill.mockRejectedValueOnce(new Error("capture failed"));

  await pressButton("Take photo and count");

  expect(screen.getByText("Couldn't take the photo. Please try again.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Take photo and count")).toBeEnabled();
});
