import { createBoxObject } from "../detectedObjects";

export const FAKE_PHOTO_SIZE = { width: 1200, height: 1600 };

export const FIRST_OBJECT_CENTER = { x: 0.2, y: 0.15 };

/** Four rows of three boxes. */
export const FAKE_OBJECTS = [0.1, 0.3, 0.5, 0.7].flatMap((y) =>
  [0.15, 0.45, 0.75].map((x) => createBoxObject(x, y, 0.1, 0.1)),
);

/** A ContourDetector that finds FAKE_OBJECTS in every photo. */
export function createFakeContourDetector() {
  let photoCount = 0;
  return {
    preparePhoto: jest.fn(async () => ({ uri: `file:///cache/prepared-${++photoCount}.jpg`, ...FAKE_PHOTO_SIZE })),
    detect: jest.fn(async () => FAKE_OBJECTS.map((object) => ({ ...object }))),
  };
}
