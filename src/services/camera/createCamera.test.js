import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { emitCameraEvent, emitFrame, visionCamera } from "../../../test/fakes/mockVisionCamera";
import { advanceTime } from "../../../test/renderApp";
import { createCameraLock } from "../cameraLock";
import { createCamera } from "./createCamera";

const ORANGE = { red: 250, green: 120, blue: 10 };

// A big-endian JPEG header whose EXIF holds ExposureTime 1/100, FNumber 18/10 and ISOSpeedRatings 100.
const EXIF_JPEG_HEX = [
  "ffd8 ffe1 005c 457869660000 4d4d002a00000008",
  "0001 8769 0004 00000001 0000001a 00000000",
  "0003 829a 0005 00000001 00000044 829d 0005 00000001 0000004c 8827 0003 00000001 00640000 00000000",
  "00000001 00000064 00000012 0000000a ffd9",
].join("");

const parseHex = (text) => Uint8Array.from(text.match(/\w\w/g), (digits) => parseInt(digits, 16)).buffer;

/** Mounts the View, which has yet to receive VisionCamera's start event. */
async function mountCamera(initialProps, cameraLock = createCameraLock()) {
  const camera = createCamera({ cameraLock });
  const onStateChange = jest.fn();
  const samples = [];
  const readings = [];
  camera.onColorSample((sample) => samples.push(sample));
  camera.onExposureReading((reading) => readings.push(reading));
  const createView = (props) => (
    <camera.View
      zoom={1}
      isTorchOn={false}
      isStabilized={false}
      onStateChange={onStateChange}
      {...initialProps}
      {...props}
    />
  );
  render(createView());
  await advanceTime(0);
  return {
    camera,
    samples,
    readings,
    getState: () => onStateChange.mock.lastCall[0],
    setProps: (props) => screen.rerender(createView(props)),
  };
}

async function startCamera(props, cameraLock) {
  const mounted = await mountCamera(props, cameraLock);
  await emitCameraEvent("onStarted");
  return mounted;
}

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

describe("frames", () => {
  test.each(["color", "pulse"])("%s mode emits RGB with a timestamp in milliseconds", async (captureMode) => {
    const { samples } = await startCamera({ captureMode });

    await emitFrame(() => ORANGE, { timestampS: 2.5 });

    expect(samples).toEqual([{ timestampMs: 2500, ...ORANGE }]);
  });

  test("drops and disposes of a frame with a short buffer", async () => {
    const { samples } = await startCamera({ captureMode: "color" });

    const frame = await emitFrame(() => ORANGE, { missingByteCount: 1000 });

    expect(samples).toEqual([]);
    expect(frame.dispose).toHaveBeenCalledTimes(1);
  });

  test("keeps the identity of targetResolution across renders", async () => {
    const { setProps } = await startCamera({ captureMode: "color" });
    const { targetResolution } = visionCamera.props.outputs[0];

    setProps({ isTorchOn: true });

    expect(visionCamera.props.outputs[0].targetResolution).toBe(targetResolution);
  });
});

describe("captureStill", () => {
  test("returns the next frame with its pixels in color mode", async () => {
    const { camera } = await startCamera({ captureMode: "color" });

    const still = camera.captureStill();
    await emitFrame(() => ORANGE);

    expect(await still).toMatchObject({ uri: "file:///cache/image.jpg", width: 120, frame: { bytesPerRow: 512 } });
  });

  test("rejects when no frame arrives", async () => {
    const { camera } = await startCamera({ captureMode: "color" });

    await Promise.all([expect(camera.captureStill()).rejects.toThrow("No frame arrived"), advanceTime(2000)]);
  });

  test("returns an upright photo and disposes of it", async () => {
    const { camera } = await startCamera({ captureMode: "photo" });

    expect(await camera.captureStill()).toEqual({ uri: "file:///cache/image.jpg", width: 1944, height: 2592 });
    expect(visionCamera.photo.dispose).toHaveBeenCalledTimes(1);
  });

  test("rejects before the camera has started", async () => {
    const { camera } = await mountCamera({ captureMode: "photo" });

    await expect(camera.captureStill()).rejects.toThrow("requires a running camera");
  });
});

describe("exposure", () => {
  test("comes from the controller on iOS and from a photo's EXIF on Android", async () => {
    visionCamera.photo.getFileDataAsync.mockResolvedValue(parseHex(EXIF_JPEG_HEX));
    const { readings } = await startCamera({ captureMode: "exposure" });

    await advanceTime(1000);

    const source = Platform.select({ ios: "live", android: "photo" });
    expect(readings.at(-1)).toEqual({ exposureDurationS: 0.01, iso: 100, aperture: 1.8, source });
  });

  test("is null when the device gives no values", async () => {
    visionCamera.controller.iso = 0;
    visionCamera.photo.getFileDataAsync.mockResolvedValue(parseHex("ffd8 ffd9"));
    const { readings } = await startCamera({ captureMode: "exposure" });

    await advanceTime(1000);

    expect(readings.at(-1)).toBeNull();
  });

  test("is null when a photo never arrives", async () => {
    visionCamera.controller.iso = 0;
    visionCamera.photoOutput.capturePhoto.mockReturnValue(new Promise(() => {}));
    const { readings } = await startCamera({ captureMode: "exposure" });

    await advanceTime(6000);

    expect(readings.at(-1)).toBeNull();
  });

  test("is not read before the start or after the unmount", async () => {
    const { readings } = await mountCamera({ captureMode: "exposure" });
    await advanceTime(2000);
    await emitCameraEvent("onStarted");

    screen.unmount();
    await advanceTime(2000);

    expect(readings).toEqual([]);
  });
});
