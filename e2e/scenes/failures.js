import { openToolWithPermission, pressButton, waitForText } from "../support/actions.js";

export const SCENES = [
  {
    query: "tracking=unknown",
    async run(page, capture) {
      await pressButton(page, "Distance");
      await waitForText(page, "Couldn't check this device");
      await capture("availability");
    },
  },
  {
    query: "tracking=crash",
    expectedError: "Simulated render error",
    async run(page, capture) {
      await openToolWithPermission(page, "Distance");
      await waitForText(page, "This tool stopped working");
      await capture("error-boundary");
    },
  },
  {
    query: "detector=failed",
    async run(page, capture) {
      await openToolWithPermission(page, "Object counter");
      await page.getByText("Count", { exact: true }).click();
      await waitForText(page, "Couldn't count the objects");
      await capture("detection");
    },
  },
  {
    query: "storage=unreadable",
    async run(page, capture) {
      await waitForText(page, "Your settings couldn't be read");
      await capture("settings-read");
      await pressButton(page, "History");
      await waitForText(page, "Couldn't load your records");
      await capture("history-read");
    },
  },
  {
    query: "storage=corrupt&records=sample",
    async run(page, capture) {
      await pressButton(page, "History");
      await waitForText(page, "Nothing was deleted");
      await capture("corrupt-history");
      await pressButton(page, "Back");
      await pressButton(page, "Settings");
      await waitForText(page, "A backup holds everything else");
      await capture("corrupt-settings");
    },
  },
  {
    query: "storage=slow&records=sample",
    async run(page, capture) {
      await pressButton(page, "History");
      await waitForText(page, "Loading your records");
      await capture("history-loading");
      await waitForText(page, "Kitchen");
      await pressButton(page, "Back");
      await pressButton(page, "Settings");
      await pressButton(page, "Back up");
      await waitForText(page, "Backing up");
      await capture("backup-progress");
    },
  },
];
