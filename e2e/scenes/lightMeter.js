import { openToolWithPermission, pressButton, selectOption, submitSaveSheet, waitForText } from "../support/actions.js";
import { openSavedRecord } from "../support/historyActions.js";

export const SCENES = [
  {
    async run(page, capture) {
      await openToolWithPermission(page, "Light meter");
      await waitForText(page, "Indoor");
      await capture("live");
      await pressButton(page, "Hold");
      await pressButton(page, "Aperture, f/4");
      await capture("aperture");
      await selectOption(page, "f/11");
      await pressButton(page, "ND filter, None");
      await capture("filter");
      await selectOption(page, "10 stops");
      await capture("held");
      await pressButton(page, "Calibration, 0.0 stops");
      await capture("calibration");
      await pressButton(page, "Raise the reading");
      await pressButton(page, "Close");
      await pressButton(page, "Save");
      await submitSaveSheet(page, "Key light");
      await openSavedRecord(page, "Key light");
      await capture("record");
    },
  },
  {
    query: "lightSensor=true",
    async run(page, capture) {
      await pressButton(page, "Light meter");
      await waitForText(page, "Indoor");
      await selectOption(page, "ISO");
      await capture("sensor");
      await pressButton(page, "Use the camera");
      await capture("camera-gate");
    },
  },
  {
    query: "exposure=none",
    async run(page, capture) {
      await openToolWithPermission(page, "Light meter");
      await waitForText(page, "isn't reporting its exposure");
      await capture("no-exposure");
    },
  },
  {
    query: "lightSensor=true&sensors=silent",
    async run(page, capture) {
      await pressButton(page, "Light meter");
      await waitForText(page, "No signal from the sensor");
      await capture("silent");
    },
  },
];
