import { waitForDelay } from "../utils/timing";

const PHOTO_SIZE_PX = 1600;
const PHOTO_SAVE_OPTIONS = { format: "jpeg", compress: 0.9 };
// Skia.Data.fromURI never settles for an unreadable file, so the pixels reach Skia as Base64.
const DETECTION_SAVE_OPTIONS = { format: "png", base64: true };

/** React Native's AbortSignal has no throwIfAborted. */
function throwIfAborted(signal) {
  if (!signal?.aborted) return;
  throw Object.assign(new Error("Detection was aborted through options.signal"), { name: "AbortError" });
}

/** Android resizes bilinearly, which aliases beyond a factor of 2, so each step at most halves the size. */
function listResizeSteps({ width, height }, maxSizePx) {
  const steps = [];
  for (let scale = maxSizePx / Math.max(width, height); scale < 1; scale *= 2) {
    steps.unshift({ width: Math.round(width * scale), height: Math.round(height * scale) });
  }
  return steps;
}

/** Saves an upright copy of the image at `uri` to the cache directory, with a long side of at most `maxSizePx`. */
async function saveReducedCopy(uri, maxSizePx, saveOptions, cropRect) {
  const { ImageManipulator } = require("expo-image-manipulator");
  const context = ImageManipulator.manipulate(uri);
  let uprightImage;
  let reducedImage;
  try {
    if (cropRect) context.crop(cropRect);
    // Only a rendered image reports its size after the EXIF rotation.
    uprightImage = await context.renderAsync();
    listResizeSteps(uprightImage, maxSizePx).forEach((size) => context.resize(size));
    reducedImage = await context.renderAsync();
    return await reducedImage.saveAsync(saveOptions);
  } finally {
    // A 48-megapixel bitmap holds 190 MB of native memory until it is released.
    uprightImage?.release();
    reducedImage?.release();
    context.release();
  }
}

function decodePixels(base64) {
  const { AlphaType, ColorType, Skia } = require("@shopify/react-native-skia");
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
  if (!image) throw new Error("Skia could not decode the reduced image");
  const size = { width: image.width(), height: image.height() };
  const data = image.readPixels(0, 0, { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul });
  image.dispose();
  if (!data) throw new Error(`Skia could not read the pixels of a ${size.width} × ${size.height} image`);
  return { data, ...size };
}

/** Runs the generator `stages` to its result, and lets input and rendering run after each stage. */
async function runStages(stages, { signal, onProgress }) {
  let step = stages.next();
  while (!step.done) {
    onProgress?.(step.value);
    await waitForDelay(0);
    throwIfAborted(signal);
    step = stages.next();
  }
  return step.value;
}

export function createContourDetector() {
  let lastImage = null;
  let lastRun = null;

  async function loadPixels(imageUri, signal) {
    if (lastImage?.imageUri === imageUri) return lastImage.pixels;
    const { DETECTION_SIZE_PX } = require("../core/counting/detectObjects");
    const { base64 } = await saveReducedCopy(imageUri, DETECTION_SIZE_PX, DETECTION_SAVE_OPTIONS);
    throwIfAborted(signal);
    lastImage = { imageUri, pixels: decodePixels(base64) };
    return lastImage.pixels;
  }

  return {
    /**
     * Resolves to `{uri, width, height}` of an upright JPEG of the photo at `sourceUri`, for display and saving.
     * The optional `cropRect` is `{originX, originY, width, height}` in whole pixels of the upright photo.
     */
    async preparePhoto(sourceUri, cropRect) {
      const { uri, width, height } = await saveReducedCopy(sourceUri, PHOTO_SIZE_PX, PHOTO_SAVE_OPTIONS, cropRect);
      return { uri, width, height };
    },

    /**
     * Resolves to the DetectedObjects of the photo at `imageUri`, or rejects with an "AbortError" once `signal`
     * aborts. A call that changes only `minSize` filters the previous result.
     */
    async detect(imageUri, sensitivity, minSize, { signal, onProgress } = {}) {
      const { filterBySize, runDetectionStages } = require("../core/counting/detectObjects");
      throwIfAborted(signal);
      if (lastRun?.imageUri !== imageUri || lastRun.sensitivity !== sensitivity) {
        const pixels = await loadPixels(imageUri, signal);
        const objects = await runStages(runDetectionStages(pixels, sensitivity), { signal, onProgress });
        lastRun = { imageUri, sensitivity, objects };
      }
      return filterBySize(lastRun.objects, minSize);
    },
  };
}
