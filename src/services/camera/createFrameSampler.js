import { Platform } from "react-native";
import { HybridFrameConverter } from "react-native-vision-camera";
import { createSynchronizable, scheduleOnRN } from "react-native-worklets";
import { FRAME_CENTER, sampleRingColor, sampleWideColor } from "../../core/color/sampleFrame";
import { resolveWithTimeout } from "../../utils/timing";
import { saveStill } from "./saveStill";

const IS_IOS = Platform.OS === "ios";
// A frame's timestamp is in seconds on iOS and in nanoseconds on Android.
const MS_PER_TIMESTAMP_UNIT = IS_IOS ? 1000 : 1e-6;
const STILL_TIMEOUT_MS = 2000;

/** The result shares the frame's memory, so it is valid only until `frame.dispose()`. */
function readPixelFrame(frame) {
  "worklet";
  // iOS lists no planes for a BGRA frame. Android's whole-frame buffer needs a HardwareBuffer lock, which can fail.
  const buffer = IS_IOS ? frame.getPixelBuffer() : frame.getPlanes()[0].getPixelBuffer();
  return {
    data: new Uint8Array(buffer),
    width: frame.width,
    height: frame.height,
    bytesPerRow: frame.bytesPerRow,
    channelOrder: frame.pixelFormat === "rgb-bgra-8-bit" ? "bgra" : "rgba",
  };
}

/** `handleFrame` is the worklet for the camera's thread. `captureStill` keeps the next frame that it samples. */
export function createFrameSampler(captureMode, onColorSample) {
  const isStillRequested = createSynchronizable(false);
  let resolveCapture = null;
  let sampleCount = 0;

  function handleSample(sample) {
    sampleCount += 1;
    onColorSample(sample);
  }

  function handleCapture(capture) {
    resolveCapture(capture);
  }

  function handleFrame(frame) {
    "worklet";
    try {
      const pixelFrame = readPixelFrame(frame);
      const color = captureMode === "pulse" ? sampleWideColor(pixelFrame) : sampleRingColor(pixelFrame, FRAME_CENTER);
      if (!color) return;
      scheduleOnRN(handleSample, { timestampMs: frame.timestamp * MS_PER_TIMESTAMP_UNIT, ...color });

      if (!isStillRequested.getBlocking()) return;
      isStillRequested.setBlocking(false);
      // scheduleOnRN copies the pixels before it returns.
      scheduleOnRN(handleCapture, { image: HybridFrameConverter.convertFrameToImage(frame), pixelFrame });
    } finally {
      frame.dispose();
    }
  }

  async function captureStill() {
    const nextCapture = new Promise((resolve) => {
      resolveCapture = resolve;
    });
    isStillRequested.setBlocking(true);
    const capture = await resolveWithTimeout(nextCapture, STILL_TIMEOUT_MS, null);
    if (!capture) throw new Error(`No frame arrived within ${STILL_TIMEOUT_MS} ms`);
    return { ...(await saveStill(capture.image)), frame: capture.pixelFrame };
  }

  return { handleFrame, captureStill, getSampleCount: () => sampleCount };
}
