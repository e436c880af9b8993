import { convertToFileUri } from "../fileUri";

const JPEG_QUALITY = 90;

/** Saves a native `image`, releases it, and resolves to its Still. */
export async function saveStill(image) {
  try {
    const path = await image.saveToTemporaryFileAsync("jpg", JPEG_QUALITY);
    return { uri: convertToFileUri(path), width: image.width, height: image.height };
  } finally {
    image.dispose();
  }
}
