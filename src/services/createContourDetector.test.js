import { ImageManipulator } from "expo-image-manipulator";
import { generateScene } from "../../dev/counting/generateScene";
import { createImageManipulatorMock } from "../../test/mocks/createImageManipulatorMock";
import { createContourDetector } from "./createContourDetector";

jest.mock("expo-image-manipulator", () => ({ ImageManipulator: {} }));

const PHOTO_URI = "file:///photo.heic";
const THREE_COINS = generateScene({ width: 200, height: 150, count: 3, radiusPx: 14 });

function createDetector(photo = THREE_COINS) {
  Object.assign(ImageManipulator, createImageManipulatorMock());
  ImageManipulator.photosByUri.set(PHOTO_URI, photo);
  return createContourDetector();
}

describe("preparePhoto", () => {
  test("returns a JPEG with a long side of 1600 px", async () => {
    const photo = await createDetector({ width: 3024, height: 4032 }).preparePhoto(PHOTO_URI);

    expect(photo).toEqual({ uri: "file:///cache/reduced.jpeg", width: 1200, height: 1600 });
  });

  test("does not enlarge a small photo", async () => {
    const photo = await createDetector({ width: 800, height: 600 }).preparePhoto(PHOTO_URI);

    expect(photo).toMatchObject({ width: 800, height: 600 });
  });

  test("crops before it reduces", async () => {
    const cropRect = { originX: 500, originY: 0, width: 2000, height: 4000 };

    const photo = await createDetector({ width: 3000, height: 4000 }).preparePhoto(PHOTO_URI, cropRect);

    expect(photo).toMatchObject({ width: 800, height: 1600 });
  });

  test("reduces a 48-megapixel photo by at most half per step", async () => {
    await createDetector({ width: 8000, height: 6000 }).preparePhoto(PHOTO_URI);

    expect(ImageManipulator.contexts[0].resize.mock.calls.map(([{ width }]) => width)).toEqual([6400, 3200, 1600]);
  });

  test("releases the native bitmaps", async () => {
    await createDetector().preparePhoto(PHOTO_URI);

    expect(ImageManipulator.images.map(({ release }) => release.mock.calls.length)).toEqual([1, 1]);
  });

  test("releases the context of an unreadable photo", async () => {
    await expect(createDetector().preparePhoto("file:///missing.jpg")).rejects.toThrow("Could not load");

    expect(ImageManipulator.contexts[0].release).toHaveBeenCalled();
  });
});

describe("detect", () => {
  test("finds the objects in the decoded pixels", async () => {
    expect(await createDetector().detect(PHOTO_URI, 0.5, 0)).toHaveLength(3);
  });

  test("reports rising progress", async () => {
    const fractions = [];

    await createDetector().detect(PHOTO_URI, 0.5, 0, { onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions.length).toBeGreaterThan(5);
    expect([0, ...fractions, 1]).toEqual([0, ...fractions, 1].sort((a, b) => a - b));
  });

  test("stops at the next stage when a timer aborts it", async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => setTimeout(() => controller.abort(), 0));

    const detection = createDetector().detect(PHOTO_URI, 0.5, 0, { signal: controller.signal, onProgress });

    await expect(detection).rejects.toMatchObject({ name: "AbortError" });
    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  test("rejects an aborted call even if the result is cached", async () => {
    const detector = createDetector();
    await detector.detect(PHOTO_URI, 0.5, 0);

    const detection = detector.detect(PHOTO_URI, 0.5, 0, { signal: { aborted: true } });

    await expect(detection).rejects.toMatchObject({ name: "AbortError" });
  });

  test("only filters when minSize changes", async () => {
    const detector = createDetector();
    const onProgress = jest.fn();
    const largeObjects = await detector.detect(PHOTO_URI, 0.5, 0.2);

    const allObjects = await detector.detect(PHOTO_URI, 0.5, 0, { onProgress });

    expect([largeObjects.length, allObjects.length]).toEqual([0, 3]);
    expect(onProgress).not.toHaveBeenCalled();
  });

  test("reruns on the pixels already decoded when sensitivity changes", async () => {
    const detector = createDetector();
    const onProgress = jest.fn();
    await detector.detect(PHOTO_URI, 0.5, 0);

    await detector.detect(PHOTO_URI, 0.8, 0, { onProgress });

    expect(onProgress).toHaveBeenCalled();
    expect(ImageManipulator.contexts).toHaveLength(1);
  });

  test("does not reuse the result of another photo", async () => {
    const detector = createDetector();
    ImageManipulator.photosByUri.set("file:///empty.jpg", generateScene({ width: 200, height: 150, count: 0 }));
    await detector.detect(PHOTO_URI, 0.5, 0);

    expect(await detector.detect("file:///empty.jpg", 0.5, 0)).toEqual([]);
  });
});
