import { openToolWithPermission, pressButton, submitSaveSheet, waitForText } from "../support/actions.js";
import { advanceAudio } from "../support/audioActions.js";
import { openSavedRecord } from "../support/historyActions.js";

export const SCENES = [
  {
    async run(page, capture) {
      await openToolWithPermission(page, "Frequency analyzer");
      await waitForText(page, "Fundamental");
      await advanceAudio(page, 10000);
      await capture("live");
      await waitForText(page, /Hz · E2/);
      await pressButton(page, "Pause");
      await capture("paused");
      await pressButton(page, "Save");
      await submitSaveSheet(page, "Low E string");
      await openSavedRecord(page, "Low E string");
      await capture("record");
    },
  },
  {
    query: "microphone=noise",
    async run(page, capture) {
      await openToolWithPermission(page, "Frequency analyzer");
      await waitForText(page, "No clear tone");
      await advanceAudio(page, 4000);
      await capture("noise");
    },
  },
];
