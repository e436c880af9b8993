import { RUG_CORNERS, TAPE } from "../../dev/ar/roomLayout.mjs";
import { enterText, openToolWithPermission, pressButton, selectOption, submitSaveSheet } from "../support/actions.js";
import { startAiming } from "../support/measureActions.js";

export const SCENES = [
  {
    async run(page, capture) {
      await openToolWithPermission(page, "Distance");
      const { aimAt, addPoints } = await startAiming(page);
      await capture("start");
      await addPoints([TAPE.start]);
      await aimAt(TAPE.end);
      await capture("live");
      await pressButton(page, "Add Point");
      await capture("result");
      await pressButton(page, "Save");
      await capture("save-sheet");
      await submitSaveSheet(page, "Counter run");
      await capture("saved");
      await addPoints([RUG_CORNERS[1]]);
      await selectOption(page, "Imperial");
      await capture("path");
      await pressButton(page, "Type segment 1");
      await enterText(page, "Figure from your tape", "abc");
      await pressButton(page, "Use this length");
      await capture("typed-error");
      await enterText(page, "Figure from your tape", `3' 3 1/2"`);
      await pressButton(page, "Use this length");
      await pressButton(page, "Back");
      await capture("unsaved");
      await pressButton(page, "Discard");
      await pressButton(page, "History");
      await capture("history");
      await page.getByText("Counter run").click();
      await capture("record");
    },
  },
];
