import { ImageManipulator } from "expo-image-manipulator";
import { generateScene } from "../../dev/counting/generateScene";
import { DEFAULT_MIN_SIZE, DEFAULT_SENSITIVITY } from "../../src/core/counting/detectionOptions";
import { createContourDetector } from "../../src/services/createContourDetector";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: require("../mocks/createImageManipulatorMock").createImageManipulatorMock(),
}));

function isCenteredOn({ x, y, w, h }, center) {
  return Math.hypot(x + w / 2 - center.x, y + h / 2 - center.y) < 0.01;
}

test("the real detector marks each of 12 coins on plain paper once", async () => {
  const photo = generateScene({ width: 800, height: 600, kind: "coin", count: 12, radiusPx: 40, surface: "paper" });
  ImageManipulator.photosByUri.set("file:///coins.jpg", photo);

  const objects = await createContourDetector().detect("file:///coins.jpg", DEFAULT_SENSITIVITY, DEFAULT_MIN_SIZE);

  expect(objects).toHaveLength(12);
  expect(photo.centers.filter((center) => objects.some((object) => isCenteredOn(object, center)))).toHaveLength(12);
});
