import { useEffect } from "react";
import { createScriptedCamera } from "../../dev/camera/createScriptedCamera";
import { createFrame } from "../frames";

const STILL = { uri: "file:///cache/still.jpg", width: 1200, height: 1600 };

/** A Camera that runs as soon as its View mounts. It sees mid gray at f/1.8, 1/100 s and ISO 100. */
export function createFakeCamera() {
  let viewProps = null;
  const script = {
    features: { hasTorch: true, hasStabilization: true, hasFocus: true, maxZoom: 16 },
    isBusy: () => false,
    readColor: () => ({ red: 128, green: 128, blue: 128 }),
    readExposure: () => ({ exposureDurationS: 0.01, iso: 100, aperture: 1.8, source: "live" }),
  };
  const { useSession, ...events } = createScriptedCamera(script);

  function View(props) {
    useSession(props);
    useEffect(() => {
      viewProps = props;
      return () => {
        viewProps = null;
      };
    }, [props]);
    return null;
  }

  async function captureStill() {
    if (viewProps?.captureMode !== "color") return STILL;
    const color = script.readColor(performance.now());
    return { ...STILL, frame: createFrame(() => color) };
  }

  return {
    ...events,
    View,
    captureStill: jest.fn(captureStill),
    focusAt: jest.fn(async () => true),
    lockMetering: jest.fn(async () => true),
    unlockMetering: jest.fn(async () => true),

    isRunning: () => viewProps !== null,
    isTorchOn: () => viewProps?.isTorchOn ?? false,
    getViewProps: () => viewProps,

    /** `readColor(timestampMs)` returns each frame's {red, green, blue}, or null to drop the frame. */
    setColorSignal(readColor) {
      script.readColor = readColor;
    },
    setColor(color) {
      script.readColor = () => color;
    },
    setExposure(reading) {
      script.readExposure = () => reading;
    },
    /** Applies from the next start. */
    setFeatures(features) {
      script.features = { ...script.features, ...features };
    },
    /** While `isBusy`, every start fails. It also interrupts a running camera, which needs `act`. */
    setBusy(isBusy) {
      script.isBusy = () => isBusy;
      if (isBusy) viewProps?.onStateChange({ status: "busy" });
    },
  };
}
