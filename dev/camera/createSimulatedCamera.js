import { FRAME_CENTER, sampleRingColor } from "../../src/core/color/sampleFrame";
import { createScriptedCamera } from "./createScriptedCamera";
import { createExposureSignal, createPulseSignal } from "./createSignals";
import { drawCoins } from "./scenes/drawCoins";
import { drawColorCards } from "./scenes/drawColorCards";
import { drawFingertip } from "./scenes/drawFingertip";
import { drawLitSurface } from "./scenes/drawLitSurface";
import { drawSmallPrint } from "./scenes/drawSmallPrint";
import { SimulatedCameraView } from "./SimulatedCameraView";

const FULL_FEATURES = { hasTorch: true, hasStabilization: true, hasFocus: true, maxZoom: 15 };
const BASIC_FEATURES = { hasTorch: false, hasStabilization: false, hasFocus: false, maxZoom: 4 };

/** The Camera of the generated scenes. The capture mode selects the scene. */
export function createSimulatedCamera(scenario) {
  const scenes = {
    color: drawColorCards,
    magnifier: drawSmallPrint,
    pulse: scenario.finger === "lifted" ? drawLitSurface : drawFingertip,
    exposure: drawLitSurface,
    photo: drawCoins,
  };
  const readPulseColor = createPulseSignal(scenario.finger);
  let startCount = 0;
  let canvas = null;
  let frame = null;

  function handleDraw(drawnCanvas) {
    canvas = drawnCanvas;
    frame = null;
  }

  function readFrame() {
    const { width, height } = canvas;
    frame ??= {
      data: canvas.getContext("2d").getImageData(0, 0, width, height).data,
      width,
      height,
      bytesPerRow: 4 * width,
      channelOrder: "rgba",
    };
    return frame;
  }

  const { useSession, ...events } = createScriptedCamera({
    features: scenario.camera === "basic" ? BASIC_FEATURES : FULL_FEATURES,
    isBusy: () => ++startCount === 1 && scenario.camera === "busy",
    readColor: (timestampMs, captureMode) =>
      captureMode === "pulse" ? readPulseColor(timestampMs) : sampleRingColor(readFrame(), FRAME_CENTER),
    readExposure: createExposureSignal(scenario.exposure),
  });

  function View({ captureMode, zoom, isTorchOn, onStateChange }) {
    useSession({ captureMode, onStateChange });
    return (
      <SimulatedCameraView drawScene={scenes[captureMode]} zoom={zoom} isTorchOn={isTorchOn} onDraw={handleDraw} />
    );
  }

  return {
    ...events,
    View,
    captureStill: async () => ({
      uri: canvas.toDataURL("image/jpeg", 0.95),
      width: canvas.width,
      height: canvas.height,
      frame: readFrame(),
    }),
    focusAt: async () => true,
    lockMetering: async () => scenario.camera !== "basic",
    unlockMetering: async () => true,
  };
}
