import { openToolWithPermission, pressButton, waitForText } from "../support/actions.js";

/** Waits in steps, because the whole countdown is longer than one timeout. */
async function waitForCountdown(page, ...remainingSeconds) {
  for (const remainingS of remainingSeconds) {
    await page.getByLabel(new RegExp(`^[1-${remainingS}] seconds? left`)).waitFor();
  }
}

export const SCENES = [
  {
    query: "finger=lifted",
    async run(page, capture) {
      await openToolWithPermission(page, "Heart rate");
      await capture("waiting");
      await pressButton(page, "Cancel");
      await capture("stopped");
    },
  },
  {
    async run(page, capture) {
      await openToolWithPermission(page, "Heart rate");
      await waitForCountdown(page, 9);
      await capture("recording");
      await waitForText(page, "Your heart rate");
      await capture("result");
    },
  },
  {
    query: "finger=moving",
    async run(page, capture) {
      await openToolWithPermission(page, "Heart rate");
      await waitForCountdown(page, 9);
      await waitForText(page, "Couldn't read pulse");
      await capture("failed");
    },
  },
  {
    query: "finger=lifted&camera=basic",
    async run(page, capture) {
      await openToolWithPermission(page, "Heart rate");
      await capture("no-flash");
    },
  },
];
