import { screen, within } from "@testing-library/react-native";
import { createFakeServices } from "../createFakeServices";
import { openTool, renderApp } from "../renderApp";

function createServices(cameraPermission) {
  return createFakeServices({ hasDepthScanner: false, permissions: { camera: cameraPermission } });
}

test("without a depth scanner, the Room scanner tile has a badge", async () => {
  await renderApp(createServices("undetermined"));

  expect(within(screen.getByLabelText("Room scanner")).getByText("Needs depth scanner")).toBeOnTheScreen();
});

test("with a depth scanner, no tile has the badge", async () => {
  await renderApp();

  expect(screen.queryByText("Needs depth scanner")).not.toBeOnTheScreen();
});

test("without a depth scanner, the explainer shows in place of a permission prompt", async () => {
  const { permissions } = await openTool("Room scanner", createServices("undetermined"));

  expect(screen.getByText("Needs a depth scanner")).toBeOnTheScreen();
  expect(permissions.requestAccess).not.toHaveBeenCalled();
});

test("without a depth scanner, no camera session starts even with camera access", async () => {
  const { roomScanner, arSession } = await openTool("Room scanner", createServices("granted"));

  expect(roomScanner.startScan).not.toHaveBeenCalled();
  expect(arSession.isRunning()).toBe(false);
});
