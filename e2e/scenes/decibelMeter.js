import { openToolWithPermission, pressButton, submitSaveSheet, waitForText } from "../support/actions.js";
import { advanceAudio } from "../support/audioActions.js";
import { openSavedRecord } from "../support/historyActions.js";

const TEXT_BY_SCENARIO = {
  loud: /Lawn mower|Power tools/,
  overload: "Overload",
  call: "Microphone in use",
  silent: "No sound is coming in",
  busy: "Couldn't use the microphone",
};

export const SCENES = [
  {
    async run(page, capture) {
      await openToolWithPermission(page, "Decibel meter");
      await waitForText(page, "Conversation");
      await advanceAudio(page, 60000);
      await waitForText(page, /Session 1:/);
      await capture("live");
      await pressButton(page, "Save session");
      await submitSaveSheet(page, "Workshop noise");
      await pressButton(page, /Weighting and calibration/);
      await capture("settings");
      await pressButton(page, "Close");
      await pressButton(page, "Guide");
      await capture("guide");
      await pressButton(page, "Close");
      await openSavedRecord(page, "Workshop noise");
      await capture("record");
    },
  },
  ...Object.entries(TEXT_BY_SCENARIO).map(([scenario, text]) => ({
    query: `microphone=${scenario}`,
    async run(page, capture) {
      await openToolWithPermission(page, "Decibel meter");
      await waitForText(page, text);
      await capture(scenario);
    },
  })),
];
