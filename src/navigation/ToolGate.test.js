import { screen } from "@testing-library/react-native";
import { createFakeServices } from "../../test/createFakeServices";
import { openTool, pressButton, relaunchApp, setAppState } from "../../test/renderApp";

const createServices = (cameraStatus) => createFakeServices({ permissions: { camera: cameraStatus } });

test("the camera stays off until it is allowed", async () => {
  const { arSession } = await openTool("Distance", createServices("undetermined"));

  expect(screen.getByText("Allow the camera")).toBeOnTheScreen();
  expect(arSession.isRunning()).toBe(false);
});

test("Allow starts the tool", async () => {
  const { arSession } = await openTool("Distance", createServices("undetermined"));

  await pressButton("Allow");

  expect(arSession.isRunning()).toBe(true);
});

test("a refusal that Android reports as undetermined stays on screen as denied", async () => {
  const { permissions } = await openTool("Distance", createServices("undetermined"));
  permissions.requestAccess.mockResolvedValue(false);

  await pressButton("Allow");
  await setAppState("background");
  await setAppState("active");

  expect(screen.getByText("Camera access is off")).toBeOnTheScreen();
});

test("access granted in system settings starts the tool on return", async () => {
  const { arSession, permissions } = await openTool("Distance", createServices("denied"));

  await setAppState("background");
  permissions.statuses.camera = "granted";
  await setAppState("active");

  expect(arSession.isRunning()).toBe(true);
});

test("a motion gate without a system prompt shows only once", async () => {
  const services = await openTool("Level", createFakeServices({ permissions: { motion: "notRequired" } }));
  await pressButton("Allow");
  services.permissions.statuses.motion = "notRequired";

  await relaunchApp(services);
  await pressButton("Level");

  expect(screen.queryByText("Allow motion sensors")).not.toBeOnTheScreen();
});

test("availability is checked before permission", async () => {
  const services = createServices("undetermined");
  services.arSession.isSupported = async () => false;

  await openTool("Distance", services);

  expect(screen.getByText("Not available on this device")).toBeOnTheScreen();
});

test("a failed availability check can be retried", async () => {
  const services = createFakeServices();
  jest.spyOn(services.arSession, "isSupported").mockRejectedValueOnce(new Error("UNKNOWN"));
  await openTool("Distance", services);

  await pressButton("Retry");

  expect(services.arSession.isRunning()).toBe(true);
});

test("a render error is contained to the tool", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const services = createFakeServices();
  services.arSession.View = () => {
    throw new Error("Native view is not registered");
  };

  await openTool("Distance", services);
  consoleError.mockRestore();

  expect(screen.getByText("This tool stopped working")).toBeOnTheScreen();
});

test("the guide explains the accuracy limit", async () => {
  await openTool("Distance");

  await pressButton("Guide");

  expect(screen.getByText(/±1 cm is the best case/)).toBeOnTheScreen();
});
