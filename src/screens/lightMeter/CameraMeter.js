import { useState } from "react";
import { View } from "react-native";
import { CameraBusyScreen } from "../../components/CameraBusyScreen";
import { computeIlluminanceLx } from "../../core/light/illuminance";
import { useCamera } from "../../hooks/useCamera";
import { LightInstrument } from "./LightInstrument";
import { SOURCE_TEXTS } from "./lightText";

const NO_EXPOSURE_WARNING =
  "The camera isn't reporting its exposure. If this continues, this camera can't measure light.";

/** A LightInstrument that reads reflected light from the camera's automatic exposure. */
export function CameraMeter(instrumentProps) {
  // Undefined until the running camera first reports, and null when it has no exposure data.
  const [exposure, setExposure] = useState();
  const { preview, status, retryStart } = useCamera({ captureMode: "exposure", onExposureReading: setExposure });
  if (status !== "running" && exposure !== undefined) setExposure(undefined);

  if (status === "busy") return <CameraBusyScreen onRetry={retryStart} extraActions={instrumentProps.switchActions} />;

  const source = {
    id: "camera",
    ...SOURCE_TEXTS[exposure?.source ?? "live"],
    thumbnail: <View className="my-1 size-16 overflow-hidden rounded-field bg-black">{preview}</View>,
    uncalibratedLx: exposure ? computeIlluminanceLx(exposure) : null,
    warning: exposure === null ? NO_EXPOSURE_WARNING : undefined,
  };
  return <LightInstrument {...instrumentProps} source={source} />;
}
