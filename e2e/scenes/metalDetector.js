import { openToolWithPermission, pressButton, submitSaveSheet, waitForText } from "../support/actions.js";
import { openSavedRecord } from "../support/historyActions.js";

export const SCENES = [
  {
    async run(page, capture) {
      await openToolWithPermission(page, "Metal detector");
      await capture("starting");
      await waitForText(page, "Metal detected");
      await capture("alert");
      await waitForText(page, "No metal nearby");
      await capture("clear");
      await pressButton(page, "Save");
      await submitSaveSheet(page, "Hall stud");
      await openSavedRecord(page, "Hall stud");
      await capture("record");
    },
  },
];
