import { openToolWithPermission, pressButton, submitSaveSheet, waitForText } from "../support/actions.js";
import { openSavedRecord } from "../support/historyActions.js";

// From the center of the simulated camera image to its white card, as fractions of the window's height.
const WHITE_CARD_OFFSET = { x: 0.15, y: -0.08 };

async function dragFromCenter(page, { x, y }) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.down();
  await page.mouse.move(width / 2 + x * height, height / 2 + y * height, { steps: 4 });
  await page.mouse.up();
}

export const SCENES = [
  {
    async run(page, capture) {
      await openToolWithPermission(page, "Color picker");
      await waitForText(page, "#C4553B");
      await capture("live");
      await dragFromCenter(page, { x: -WHITE_CARD_OFFSET.x, y: -WHITE_CARD_OFFSET.y });
      await waitForText(page, "#EDE6DA");
      await pressButton(page, "White card", "switch");
      await waitForText(page, "Matched to your white card");
      await capture("white");
      await pressButton(page, "Freeze");
      await waitForText(page, "Drag or tap to move the ring");
      await dragFromCenter(page, { x: 0.15, y: 0.12 });
      await capture("frozen");
      await pressButton(page, "Save");
      await capture("save-sheet");
      await submitSaveSheet(page, "Hall paint");
      await openSavedRecord(page, "Hall paint");
      await capture("record");
    },
  },
  {
    query: "camera=basic",
    async run(page, capture) {
      await openToolWithPermission(page, "Color picker");
      await pressButton(page, "White card", "switch");
      await waitForText(page, "can't hold its settings");
      await capture("basic-camera");
    },
  },
  {
    query: "camera=busy",
    async run(page, capture) {
      await openToolWithPermission(page, "Color picker");
      await waitForText(page, "The camera didn't start");
      await capture("busy");
      await pressButton(page, "Retry");
      await waitForText(page, "#C4553B");
    },
  },
];
