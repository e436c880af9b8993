import { screen } from "@testing-library/react-native";
import { createRandom } from "../../dev/createRandom";
import { createCamera } from "../../src/services/camera/createCamera";
import { createCameraLock } from "../../src/services/cameraLock";
import { createFakeServices } from "../createFakeServices";
import { emitCameraEvent, emitFrame } from "../mocks/mockVisionCamera";
import { readStoredRecords } from "../records";
import { openTool, pressButton, submitSaveSheet } from "../renderApp";

const PURE_RED_HEX_PATTERN = /^#[EF][0-9A-F]([0-2][0-9A-F]){2}$/;
const FRAME_COUNT = 5;

/** Opens the tool on the real camera adapter, which receives noisy frames in the platform's pixel format. */
async function aimAtRedCard() {
  const camera = createCamera({ cameraLock: createCameraLock() });
  const services = await openTool("Color picker", { ...createFakeServices(), camera });
  const { nextNormal } = createRandom(7);
  await emitCameraEvent("onStarted");
  for (let index = 0; index < FRAME_COUNT; index++) {
    await emitFrame(() => ({ red: 245 + 8 * nextNormal(), green: 12 + 8 * nextNormal(), blue: 14 + 8 * nextNormal() }));
  }
  return services;
}

test("a pure red card reads at least E0 for red and below 30 for green and blue", async () => {
  await aimAtRedCard();

  expect(screen.getByText(PURE_RED_HEX_PATTERN)).toBeOnTheScreen();
});

test("Save stores a swatch", async () => {
  const services = await aimAtRedCard();

  await pressButton("Save");
  await submitSaveSheet("Red card");

  expect(readStoredRecords(services)).toMatchObject([
    { name: "Red card", swatch: { hex: expect.stringMatching(PURE_RED_HEX_PATTERN), name: "Red" } },
  ]);
});
