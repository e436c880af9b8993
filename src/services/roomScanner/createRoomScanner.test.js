import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { createRoomPlanExport } from "../../../dev/roomScanner/createRoomPlanExport";
import { L_SHAPED_ROOM } from "../../../dev/roomScanner/simulatedRooms";
import { advanceTime } from "../../../test/clock";
import { createRoomScanner } from "./createRoomScanner";

const FILE_URLS = { jsonUrl: "file:///tmp/Export/Room.json", scanUrl: "file:///tmp/Export/Room.usdz" };
const ERROR_STATUS = { status: "Error", errorMessage: "World tracking failure" };
const mockFileTexts = new Map();

jest.mock("expo-roomplan", () => {
  const { Platform: mockPlatform, View } = require("react-native");
  if (mockPlatform.OS !== "ios") throw new Error("Cannot find native module 'ExpoRoomPlan'");
  return { RoomPlanView: (props) => require("react/jsx-runtime").jsx(View, { testID: "room-plan", ...props }) };
});

jest.mock("expo-file-system", () => ({
  File: jest.fn((uri) => ({
    exists: mockFileTexts.has(uri),
    text: async () => mockFileTexts.get(uri),
    delete: () => mockFileTexts.delete(uri),
  })),
}));

const queryNativeView = () => screen.queryByTestId("room-plan");

function renderScanner({ hasDepthScanner = true, isCameraFree = true } = {}) {
  const releaseCamera = jest.fn();
  const scanner = createRoomScanner({
    cameraLock: { acquireCamera: () => (isCameraFree ? Promise.resolve(releaseCamera) : new Promise(() => {})) },
    device: { hasDepthScanner: async () => hasDepthScanner },
  });
  render(<scanner.View />);
  return { scanner, releaseCamera };
}

/** Calls a scanner method. The returned object gains a `value` or an `error` when the call settles. */
async function startCall(callMethod) {
  const call = {};
  await act(async () => {
    callMethod().then(
      (value) => Object.assign(call, { value }),
      (error) => Object.assign(call, { error }),
    );
  });
  await advanceTime(0);
  return call;
}

async function startScanner() {
  const context = renderScanner();
  await startCall(context.scanner.startScan);
  return context;
}

async function emitNativeEvent(eventName, nativeEvent) {
  fireEvent(queryNativeView(), eventName, { nativeEvent });
  await advanceTime(0);
}

function emitExport(jsonText = JSON.stringify(createRoomPlanExport(L_SHAPED_ROOM))) {
  mockFileTexts.set(FILE_URLS.jsonUrl, jsonText).set(FILE_URLS.scanUrl, "model");
  return emitNativeEvent("exported", FILE_URLS);
}

test("refuses to start without a depth scanner", async () => {
  const { scanner } = renderScanner({ hasDepthScanner: false });

  await expect(scanner.startScan()).rejects.toThrow("requires an iOS device with a depth scanner");
});

test("loads and mounts RoomPlan only on iOS", async () => {
  await startScanner();

  expect(queryNativeView() !== null).toBe(Platform.OS === "ios");
});

if (Platform.OS === "ios") {
  test("does not mount while another library holds the camera", async () => {
    const { scanner } = renderScanner({ isCameraFree: false });

    await startCall(scanner.startScan);

    expect(queryNativeView()).toBeNull();
  });

  test("scans with file locations requested and no finish trigger", async () => {
    await startScanner();

    expect(queryNativeView().props).toMatchObject({ running: true, sendFileLoc: true });
    expect(queryNativeView()).not.toHaveProp("finishTrigger");
  });

  test("finishScan sets the finish trigger", async () => {
    const { scanner } = await startScanner();

    await startCall(scanner.finishScan);

    expect(queryNativeView().props.finishTrigger).toBe(1);
  });

  test("finishScan resolves to the export that follows an OK status", async () => {
    const { scanner } = await startScanner();
    const call = await startCall(scanner.finishScan);

    await emitNativeEvent("status", { status: "OK" });
    await emitExport();

    expect(call.value.walls).toHaveLength(6);
  });

  test.each([
    ["a valid", undefined],
    ["an unreadable", "{"],
  ])("deletes both files of %s export", async (_, jsonText) => {
    const { scanner } = await startScanner();
    await startCall(scanner.finishScan);

    await emitExport(jsonText);

    expect(mockFileTexts.size).toBe(0);
  });

  test.each([
    ["a native error", () => emitNativeEvent("status", ERROR_STATUS), "World tracking failure"],
    ["an unreadable export", () => emitExport("{"), "json is not valid JSON"],
    ["30 s without an export", () => advanceTime(30000), "did not export within 30000 ms"],
    ["stopScan", (scanner) => startCall(scanner.stopScan), "stopScan was called"],
  ])("finishScan rejects after %s", async (_, causeFailure, expectedMessage) => {
    const { scanner } = await startScanner();
    const call = await startCall(scanner.finishScan);

    await causeFailure(scanner);

    expect(call.error.message).toContain(expectedMessage);
  });

  test("reports a native error during the scan", async () => {
    const { scanner } = await startScanner();
    const listener = jest.fn();
    scanner.onError(listener);

    await emitNativeEvent("status", ERROR_STATUS);

    expect(listener).toHaveBeenCalledWith(new Error("RoomPlan failed: World tracking failure"));
  });

  test("stopScan stops the native session before it unmounts the view", async () => {
    const { scanner } = await startScanner();

    await startCall(scanner.stopScan);

    expect(queryNativeView().props.running).toBe(false);
  });

  test("repeated calls to stopScan release the camera once", async () => {
    const { scanner, releaseCamera } = await startScanner();

    await startCall(scanner.stopScan);
    await startCall(scanner.stopScan);
    await advanceTime(100);

    expect(queryNativeView()).toBeNull();
    expect(releaseCamera).toHaveBeenCalledTimes(1);
  });

  test("a second scan starts without the first one's finish trigger", async () => {
    const { scanner } = await startScanner();
    await startCall(scanner.finishScan);
    await startCall(scanner.stopScan);

    await startCall(scanner.startScan);

    expect(queryNativeView().props).toMatchObject({ running: true });
    expect(queryNativeView()).not.toHaveProp("finishTrigger");
  });
}
