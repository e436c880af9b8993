import { saveStill } from "./saveStill";

// The system plays the shutter sound regardless where the law requires it.
const CAPTURE_SETTINGS = { flashMode: "off", enableShutterSound: false };

/** Resolves to the result of `readPhoto`. A photo holds one of the camera's buffers until it is disposed. */
async function capturePhoto(photoOutput, readPhoto) {
  const photo = await photoOutput.capturePhoto(CAPTURE_SETTINGS, {});
  try {
    return await readPhoto(photo);
  } finally {
    photo.dispose();
  }
}

/** A photo's own size is in sensor orientation; its image is upright. */
export function capturePhotoStill(photoOutput) {
  return capturePhoto(photoOutput, async (photo) => saveStill(await photo.toImageAsync()));
}

/** Resolves to the {exposureDurationS, iso, aperture} of a photo that is never written to disk. */
export function readPhotoExposure(photoOutput) {
  const { parseExposureTags } = require("./parseExposureTags");
  return capturePhoto(photoOutput, async (photo) => parseExposureTags(await photo.getFileDataAsync()));
}
