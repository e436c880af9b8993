import { enterText, openToolWithPermission, pressButton, selectOption, waitForText } from "../support/actions.js";

export const SCENES = [
  {
    query: "records=sample",
    async run(page, capture) {
      await openToolWithPermission(page, "Barometer");
      await waitForText(page, /^\+3\.\d m$/);
      await capture("rising");
      await selectOption(page, "Altitude");
      await capture("altitude");
    },
  },
  {
    query: "elevation=high&locale=us",
    async run(page, capture) {
      await openToolWithPermission(page, "Barometer");
      await waitForText(page, "Set your elevation");
      await capture("no-elevation");
      await pressButton(page, "Set your elevation");
      await enterText(page, "Feet above sea level", "5,280");
      await capture("elevation-sheet");
      await pressButton(page, "Set elevation");
      await waitForText(page, "at sea level");
      await capture("elevation-set");
    },
  },
];
