import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { mountCamera, startCamera } from "../../../test/mountCamera";
import { emitCameraEvent, emitFrame, visionCamera } from "../../../test/mocks/mockVisionCamera";
import { advanceTime } from "../../../test/clock";
import { createCameraLock } from "../cameraLock";

const ORANGE = { red: 250, green: 120, blue: 10 };

describe("ownership", () => {
  test("waits for the camera lock", async () => {
    const cameraLock = createCameraLock();
    const releaseCamera = await cameraLock.acquireCamera();
    await mountCamera({ captureMode: "photo" }, cameraLock);
    expect(visionCamera.props).toBeNull();

    releaseCamera();
    await advanceTime(500);

    expect(visionCamera.props.isActive).toBe(true);
  });

  test("releases the lock when it unmounts while still waiting", async () => {
    const cameraLock = createCameraLock();
    const releaseCamera = await cameraLock.acquireCamera();
    await mountCamera({ captureMode: "photo" }, cameraLock);
    const onAcquired = jest.fn();

    screen.unmount();
    releaseCamera();
    cameraLock.acquireCamera().then(onAcquired);
    await advanceTime(1000);

    expect(onAcquired).toHaveBeenCalled();
  });

  test("turns the torch off when it unmounts", async () => {
    await startCamera({ captureMode: "pulse", isTorchOn: true });

    screen.unmount();

    expect(visionCamera.controller.setTorchMode.mock.calls).toEqual([["on"], ["off"]]);
  });
});

describe("state", () => {
  test("reports the features once it runs", async () => {
    const { getState } = await startCamera({ captureMode: "photo" });

    expect(getState()).toEqual({
      status: "running",
      features: { hasTorch: true, hasStabilization: true, hasFocus: true, maxZoom: 20 },
    });
  });

  test.each([
    ["onInterruptionStarted", "video-device-in-use-by-another-client", "busy"],
    ["onInterruptionStarted", "unknown", "busy"],
    ["onInterruptionStarted", "video-device-not-available-in-background", "running"],
    ["onError", new Error("Fatal camera error"), "busy"],
    ["onStopped", undefined, "starting"],
  ])("after %s(%s) the status is %s", async (callbackName, argument, expectedStatus) => {
    const { getState } = await startCamera({ captureMode: "photo" });

    await emitCameraEvent(callbackName, argument);

    expect(getState().status).toBe(expectedStatus);
  });

  test("is busy when the camera has not started after 8 s", async () => {
    const { getState } = await mountCamera({ captureMode: "photo" });

    await advanceTime(8000);

    expect(getState().status).toBe("busy");
  });

  test("is busy when frames stop arriving", async () => {
    const { getState } = await startCamera({ captureMode: "color" });
    await advanceTime(4000);
    await emitFrame(() => ORANGE);
    await advanceTime(3000);
    expect(getState().status).toBe("running");

    await advanceTime(3000);

    expect(getState().status).toBe("busy");
  });
});

describe("controls", () => {
  test("sends no command before the camera has started", async () => {
    await mountCamera({ captureMode: "magnifier", isTorchOn: true, zoom: 2 });

    expect(visionCamera.controller.setTorchMode).not.toHaveBeenCalled();
    expect(visionCamera.controller.setZoom).not.toHaveBeenCalled();
  });

  test("keeps running when a zoom command is superseded", async () => {
    const { getState, setProps } = await startCamera({ captureMode: "magnifier" });
    visionCamera.controller.setZoom.mockRejectedValue(new Error("OperationCanceledException"));

    setProps({ zoom: 3 });
    await advanceTime(0);

    expect(getState().status).toBe("running");
  });

  test("magnifies with the close-focusing device on iOS", async () => {
    await startCamera({ captureMode: "magnifier" });

    expect(visionCamera.props.device.type).toBe(Platform.select({ ios: "triple", android: "wide-angle" }));
  });

  test.each([
    [3, { ios: 6, android: 3 }],
    [50, { ios: 20, android: 20 }],
  ])("converts %d× of the main lens to the device's zoom %j", async (zoom, expectedZooms) => {
    await startCamera({ captureMode: "magnifier", zoom });

    expect(visionCamera.controller.setZoom).toHaveBeenLastCalledWith(Platform.select(expectedZooms));
  });

  test("restores the torch after a change of stabilization", async () => {
    const { setProps } = await startCamera({ captureMode: "magnifier", isTorchOn: true });

    setProps({ isStabilized: true });
    await advanceTime(500);
    await emitCameraEvent("onStarted");

    expect(visionCamera.props.constraints).toEqual([{ previewStabilizationMode: "preview-optimized" }]);
    expect(visionCamera.controller.setTorchMode.mock.calls).toEqual([["on"], ["off"], ["on"]]);
  });

  test("focuses with only the supported metering modes", async () => {
    visionCamera.devices[0].supportsExposureMetering = false;
    const { camera } = await startCamera({ captureMode: "photo" });

    await camera.focusAt({ x: 40, y: 80 });

    expect(visionCamera.focusTo).toHaveBeenCalledWith({ x: 40, y: 80 }, { modes: ["AF"] });
  });
});

describe("metering lock", () => {
  async function lockMetering(camera) {
    const lock = camera.lockMetering();
    await advanceTime(1000);
    return lock;
  }

  test("is reset on entry", async () => {
    await startCamera({ captureMode: "exposure" });

    expect(visionCamera.controller.resetFocus).toHaveBeenCalledTimes(1);
  });

  test("holds without a time limit, even when the values had already settled", async () => {
    const { camera } = await startCamera({ captureMode: "color" });

    expect(await lockMetering(camera)).toBe(true);
    expect(visionCamera.controller.focusTo.mock.lastCall[1]).toMatchObject({
      adaptiveness: "locked",
      autoResetAfter: null,
    });
  });

  test("fails on a device that cannot hold its white balance", async () => {
    Object.assign(visionCamera.devices[0], { supportsWhiteBalanceMetering: false, supportsWhiteBalanceLocking: false });
    const { camera } = await startCamera({ captureMode: "color" });

    expect(await lockMetering(camera)).toBe(false);
  });

  test("is not applied after the view has unmounted", async () => {
    const { camera } = await startCamera({ captureMode: "pulse" });
    camera.lockMetering();

    screen.unmount();
    await advanceTime(1000);

    expect(visionCamera.controller.lockCurrentExposure).not.toHaveBeenCalled();
  });
});
