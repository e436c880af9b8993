import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";
import { usePhotoOutput } from "react-native-vision-camera";
import { resolveWithTimeout } from "../../utils/timing";
import { CameraSession } from "./CameraSession";
import { readPhotoExposure } from "./photos";

const POLL_INTERVALS_MS = { live: 250, photo: 1000 };
const READ_TIMEOUT_MS = 5000;
const PHOTO_OUTPUT_OPTIONS = { targetResolution: { width: 480, height: 640 }, containerFormat: "jpeg", quality: 0.2 };

/** Emits the result of the async `readValues` while the camera runs. A read starts only after the previous one ends. */
function useExposurePolling(source, readValues, { onExposureReading, ref }) {
  const readExposure = useEffectEvent(async () => {
    const values = await resolveWithTimeout(readValues(), READ_TIMEOUT_MS, null).catch(() => null);
    return values && Object.values(values).every((value) => value > 0) ? { ...values, source } : null;
  });

  useEffect(() => {
    let isPolling = true;
    let timer = setTimeout(pollExposure, POLL_INTERVALS_MS[source]);

    async function pollExposure() {
      if (ref.current) {
        const reading = await readExposure();
        if (!isPolling) return;
        onExposureReading(reading);
      }
      timer = setTimeout(pollExposure, POLL_INTERVALS_MS[source]);
    }

    return () => {
      isPolling = false;
      clearTimeout(timer);
    };
  }, [source, ref, onExposureReading]);
}

function LiveExposureSession(props) {
  useExposurePolling("live", async () => props.ref.current.readExposure(), props);
  return <CameraSession {...props} />;
}

function PhotoExposureSession(props) {
  const photoOutput = usePhotoOutput(PHOTO_OUTPUT_OPTIONS);
  useExposurePolling("photo", () => readPhotoExposure(photoOutput), props);
  return <CameraSession {...props} outputs={[photoOutput]} />;
}

/** The session of the exposure mode. VisionCamera has no live exposure values on Android. */
export const ExposureSession = Platform.OS === "ios" ? LiveExposureSession : PhotoExposureSession;
