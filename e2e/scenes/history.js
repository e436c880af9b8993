import { enterText, pressButton, selectOption, waitForText } from "../support/actions.js";
import { startRowSwipe } from "../support/historyActions.js";

export const SCENES = [
  {
    query: "records=sample",
    async run(page, capture) {
      await pressButton(page, "History");
      await capture("list");
      await startRowSwipe(page, "Counter run");
      await capture("swipe");
      await page.mouse.up();
      await waitForText(page, "Undo");
      await capture("undo");
      await pressButton(page, "Undo");
      await selectOption(page, "Maple Street");
      await selectOption(page, "Area");
      await capture("filters");
      await pressButton(page, "Export list");
      await capture("export");
      await pressButton(page, "Close");
      await enterText(page, "Search names and notes", "garage");
      await capture("no-matches");
    },
  },
];
