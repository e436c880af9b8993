import { usePhotoOutput } from "react-native-vision-camera";
import { CameraSession } from "./CameraSession";
import { capturePhotoStill } from "./photos";

const OUTPUT_OPTIONS = { targetResolution: { width: 1944, height: 2592 }, containerFormat: "jpeg" };

/** The session of the magnifier and photo modes. */
export function PhotoSession({ isStabilized, ...props }) {
  const photoOutput = usePhotoOutput(OUTPUT_OPTIONS);
  return (
    <CameraSession
      {...props}
      outputs={[photoOutput]}
      constraints={[{ previewStabilizationMode: isStabilized ? "preview-optimized" : "off" }]}
      captureStill={() => capturePhotoStill(photoOutput)}
    />
  );
}
