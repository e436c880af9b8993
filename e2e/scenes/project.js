import { findButton, pressButton, selectOption } from "../support/actions.js";
import { openProject, pressRow } from "../support/historyActions.js";

export const SCENES = [
  {
    query: "records=sample",
    async run(page, capture) {
      await openProject(page, "Maple Street");
      await capture("totals");
      await findButton(page, "Share palette").evaluate((element) => element.scrollIntoView());
      await capture("palette");
      await pressButton(page, "Export");
      await capture("export");
      await pressButton(page, "Close");
      await pressButton(page, "Project options");
      await capture("options");
      await pressButton(page, "Delete project");
      await capture("delete");
    },
  },
  {
    query: "records=sample",
    async run(page, capture) {
      await openProject(page, "Harbor Studio");
      await capture("without-rooms");
      for (const name of ["Key light", "Workshop noise"]) {
        await pressRow(page, name);
        await pressRow(page, "Project");
        await selectOption(page, "No project");
        await pressButton(page, "Back");
      }
      await capture("empty");
    },
  },
  {
    query: "records=sample",
    async run(page, capture) {
      await openProject(page, "Maple Street");
      // The third image never decodes, which holds the progress at one half.
      await page.evaluate(() => {
        const decodeImage = window.createImageBitmap;
        let callCount = 0;
        window.createImageBitmap = (blob, options) =>
          ++callCount < 3 ? decodeImage(blob, options) : new Promise(() => {});
      });
      await pressButton(page, "Share PDF");
      await page.locator('[aria-valuenow="50"]').waitFor();
      await capture("progress");
    },
  },
];
