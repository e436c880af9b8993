import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { mountCamera, startCamera } from "../../../test/mountCamera";
import { emitCameraEvent, emitFrame, visionCamera } from "../../../test/mocks/mockVisionCamera";
import { advanceTime } from "../../../test/clock";

const ORANGE = { red: 250, green: 120, blue: 10 };

// A big-endian JPEG header whose EXIF holds ExposureTime 1/100, FNumber 18/10 and ISOSpeedRatings 100.
const EXIF_JPEG_HEX = [
  "ffd8 ffe1 005c 457869660000 4d4d002a00000008",
  "0001 8769 0004 00000001 0000001a 00000000",
  "0003 829a 0005 00000001 00000044 829d 0005 00000001 0000004c 8827 0003 00000001 00640000 00000000",
  "00000001 00000064 00000012 0000000a ffd9",
].join("");

const parseHex = (text) => Uint8Array.from(text.match(/\w\w/g), (digits) => parseInt(digits, 16)).buffer;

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
