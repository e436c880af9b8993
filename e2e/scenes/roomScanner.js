import { openToolWithPermission, pressButton, selectOption, submitSaveSheet, waitForText } from "../support/actions.js";
import { openSavedRecord } from "../support/historyActions.js";

function waitForLastWall(page) {
  return page.locator("[data-scan-complete=true]").waitFor();
}

function setVisibilityState(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, visibilityState);
}

function createIncompleteScanScene(roomScan, expectedText) {
  return {
    query: `roomScan=${roomScan}`,
    async run(page, capture) {
      await openToolWithPermission(page, "Room scanner");
      await waitForLastWall(page);
      await pressButton(page, "Finish");
      await waitForText(page, expectedText);
      await capture(roomScan);
    },
  };
}

export const SCENES = [
  {
    async run(page, capture) {
      await openToolWithPermission(page, "Room scanner");
      await capture("start");
      await waitForLastWall(page);
      await capture("scanning");
      await pressButton(page, "Finish");
      await capture("processing");
      await waitForText(page, "Ceiling height");
      await capture("plan");
      await selectOption(page, "Imperial");
      await pressButton(page, "Enlarge plan");
      await capture("enlarged");
      await pressButton(page, "Fit plan to screen");
      await pressButton(page, "Save");
      await submitSaveSheet(page, "Living room");
      await capture("saved");
      await openSavedRecord(page, "Living room");
      await capture("record");
    },
  },
  createIncompleteScanScene("open", "Floor area (estimate)"),
  createIncompleteScanScene("closet", "Floor area (closed rooms)"),
  createIncompleteScanScene("partial", "Scan more of the room"),
  createIncompleteScanScene("fewWalls", "Too few walls"),
  createIncompleteScanScene("exportFailed", "Couldn't draw the plan"),
  {
    query: "roomScan=failed",
    async run(page, capture) {
      await openToolWithPermission(page, "Room scanner");
      await waitForText(page, "The scan stopped");
      await capture("failed");
      await pressButton(page, "Scan again");
      await setVisibilityState(page, "hidden");
      await waitForText(page, "The scan was interrupted");
      await setVisibilityState(page, "visible");
      await capture("interrupted");
    },
  },
  {
    query: "depthScanner=false",
    async run(page, capture) {
      await page.getByRole("button", { name: /^Room scanner/ }).click();
      await capture("explainer");
    },
  },
];
