import { openToolWithPermission, pressButton, submitSaveSheet, waitForText } from "../support/actions.js";
import { openSavedRecord } from "../support/historyActions.js";

export const SCENES = [
  {
    async run(page, capture) {
      await openToolWithPermission(page, "Magnifier");
      await waitForText(page, "2.0×");
      await capture("live");
      await pressButton(page, "Torch", "switch");
      await page.getByRole("slider").click();
      await page.getByRole("img", { name: "Camera image" }).click();
      await capture("focus");
      await pressButton(page, "Freeze");
      await pressButton(page, "Zoom in");
      await capture("frozen");
      await pressButton(page, "Save");
      await capture("save-sheet");
      await submitSaveSheet(page, "Paint label");
      await capture("saved");
      await openSavedRecord(page, "Paint label");
      await capture("record");
    },
  },
  {
    query: "camera=basic",
    async run(page, capture) {
      await openToolWithPermission(page, "Magnifier");
      await waitForText(page, "This camera has no torch");
      await capture("basic-camera");
    },
  },
];
