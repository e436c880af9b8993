import { findButton, pressButton } from "../support/actions.js";
import { openProject } from "../support/historyActions.js";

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
];
