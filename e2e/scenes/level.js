import { openToolWithPermission, pressButton, waitForText } from "../support/actions.js";

/** Returns a scene that opens the Level with `query`, and captures it once `expectedText` is visible. */
function createStillScene(stateName, query, expectedText) {
  return {
    query,
    async run(page, capture) {
      await openToolWithPermission(page, "Level");
      await waitForText(page, expectedText);
      await capture(stateName);
    },
  };
}

export const SCENES = [
  createStillScene("surface", "", "Level · surface mode"),
  createStillScene("upright", "orientation=upright&tilt=6", "6.0°"),
  createStillScene("left-edge", "orientation=left&tilt=1.15&locale=us", "2.0%"),
  createStillScene("silent", "sensors=silent", "No signal from the sensor"),
  {
    query: "tilt=2.4",
    async run(page, capture) {
      await openToolWithPermission(page, "Level");
      await waitForText(page, "Raise front left");
      await pressButton(page, "Hold");
      await capture("held");
      await pressButton(page, "Resume");
      await pressButton(page, "Calibrate");
      await capture("calibration-first");
      await pressButton(page, "Measure first position");
      await pressButton(page, "Measure second position");
      await capture("calibration-second");
      await waitForText(page, "Calibrated");
      await capture("calibration-done");
      await pressButton(page, "Done");
      await pressButton(page, "Set zero");
      await capture("zero");
      await pressButton(page, "Save");
      await capture("save-sheet");
    },
  },
];
