import { pressButton } from "../support/actions.js";
import { pressRow } from "../support/historyActions.js";

const RECORD_NAMES_BY_KIND = {
  room: "Kitchen",
  swatch: "Backsplash tile",
  area: "Living room",
  session: "Workshop noise",
  reading: "Key light",
};

export const SCENES = [
  {
    query: "records=sample",
    async run(page, capture) {
      await pressButton(page, "History");
      await pressRow(page, "Counter run");
      await capture("distance");
      await pressButton(page, "Edit name and note");
      await capture("edit");
      await pressButton(page, "Close");
      await pressButton(page, "Share");
      await capture("share");
      await pressButton(page, "Close");
      await pressRow(page, "Project");
      await capture("move");
      await pressButton(page, "New project");
      await capture("new-project");
      await pressButton(page, "Close");
      for (const [kind, name] of Object.entries(RECORD_NAMES_BY_KIND)) {
        await pressButton(page, "Back");
        await page.getByRole("searchbox").fill(name);
        await pressRow(page, name);
        await capture(kind);
      }
    },
  },
];
