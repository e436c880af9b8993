import { RUG_CORNERS } from "../../dev/ar/roomLayout.mjs";
import { enterText, openToolWithPermission, pressButton, selectOption, submitSaveSheet } from "../support/actions.js";
import { openProject, pressRow } from "../support/historyActions.js";
import { startAiming } from "../support/measureActions.js";

export const SCENES = [
  {
    query: "depthScanner=false&locale=us",
    async run(page, capture) {
      await openToolWithPermission(page, "Area");
      const { addPoints } = await startAiming(page);
      await addPoints(RUG_CORNERS);
      await pressButton(page, "Done");
      for (const [label, text] of Object.entries({ length: `15'6"`, width: `12'4"` })) {
        await pressButton(page, `Type ${label}`);
        await enterText(page, "Figure from your tape", text);
        await pressButton(page, "Use this length");
        await page.getByText("Use this length").waitFor({ state: "detached" });
      }
      await pressButton(page, "Save");
      await selectOption(page, "New");
      await enterText(page, "Project name", "Maple Street");
      await capture("new-project");
      await submitSaveSheet(page, "Living room");
      await pressButton(page, "Back");
      await openProject(page, "Maple Street");
      await capture("project-without-height");
      await pressRow(page, "Living room");
      await capture("without-height");
      await pressRow(page, "Add ceiling height");
      await enterText(page, "Floor to ceiling", "96");
      await pressButton(page, "Save");
      await capture("height-error");
      await enterText(page, "Floor to ceiling", "96 in");
      await pressButton(page, "Save");
      await pressButton(page, "Add a door");
      await pressButton(page, "Add a window");
      await capture("area");
      await pressRow(page, "Door size");
      await capture("door-size");
      await pressButton(page, "Close");
      await pressRow(page, "Flooring");
      await capture("rates");
      await pressButton(page, "Close");
      await selectOption(page, "Wall");
      await capture("wall");
    },
  },
  {
    query: "records=sample",
    async run(page, capture) {
      await openProject(page, "Maple Street");
      await pressRow(page, "Kitchen");
      await capture("scan");
    },
  },
];
