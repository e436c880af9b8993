import { encode } from "jpeg-js";
import { openToolWithPermission, pickFile, pressButton, submitSaveSheet, waitForText } from "../support/actions.js";
import { openSavedRecord } from "../support/historyActions.js";

const PHOTO_WIDTH_PX = 1200;
const PHOTO_HEIGHT_PX = 900;
const SEED_SPACING_PX = 100;

/** A grid of 108 slanted ellipses. */
function isOnSeed(x, y) {
  const offsetX = (x % SEED_SPACING_PX) - SEED_SPACING_PX / 2;
  const offsetY = (y % SEED_SPACING_PX) - SEED_SPACING_PX / 2;
  return Math.hypot((offsetX + offsetY) / 48, (offsetX - offsetY) / 28) < 1;
}

/** Presses `buttonName` and picks a dark photo that is light wherever `isOnObject(x, y)`. */
async function pickPhoto(page, buttonName, isOnObject) {
  const data = Buffer.alloc(PHOTO_WIDTH_PX * PHOTO_HEIGHT_PX * 4, 60);
  for (let index = 0; index < PHOTO_WIDTH_PX * PHOTO_HEIGHT_PX; index++) {
    if (isOnObject(index % PHOTO_WIDTH_PX, Math.floor(index / PHOTO_WIDTH_PX))) data.set([230, 215, 170], index * 4);
  }
  const buffer = encode({ data, width: PHOTO_WIDTH_PX, height: PHOTO_HEIGHT_PX }, 90).data;
  await pickFile(page, buttonName, { name: "photo.jpg", mimeType: "image/jpeg", buffer });
}

async function tapMark(page, number) {
  const box = await page.getByTestId("zoomable-image").getByText(String(number), { exact: true }).boundingBox();
  await page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
}

export const SCENES = [
  {
    async run(page, capture) {
      await openToolWithPermission(page, "Object counter");
      await capture("camera");
      await pressButton(page, "Take photo and count");
      await waitForText(page, "12 objects");
      await capture("result");
      await tapMark(page, 5);
      await waitForText(page, "11 objects");
      await pressButton(page, "Retake");
      await capture("retake");
    },
  },
  {
    query: "camera=denied",
    async run(page, capture) {
      await pressButton(page, "Object counter");
      await pickPhoto(page, "Choose a photo instead", isOnSeed);
      await waitForText(page, "108 objects");
      await tapMark(page, 40);
      await waitForText(page, "107 objects");
      await page.mouse.down();
      await page.mouse.up();
      await waitForText(page, "108 objects");
      await capture("edited");
      await pressButton(page, "Save");
      await submitSaveSheet(page, "Seeds");
      await capture("saved");
      await pickPhoto(page, "Photos", () => false);
      await waitForText(page, "No objects found");
      await capture("empty");
      await openSavedRecord(page, "Seeds");
      await capture("record");
    },
  },
  {
    query: "camera=missing",
    async run(page, capture) {
      await openToolWithPermission(page, "Object counter");
      await capture("no-camera");
    },
  },
  {
    query: "camera=busy",
    async run(page, capture) {
      await openToolWithPermission(page, "Object counter");
      await waitForText(page, "The camera didn't start");
      await capture("busy");
    },
  },
];
