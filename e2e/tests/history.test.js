import { pressButton } from "../support/actions.js";
import { testApp } from "../support/appTest.js";
import { findRows, startRowSwipe } from "../support/historyActions.js";

testApp("a swiped record vanishes, and Undo brings it back", "records=sample", async (page) => {
  await pressButton(page, "History");

  await startRowSwipe(page, "Counter run");
  await page.mouse.up();
  await findRows(page, "Counter run").waitFor({ state: "hidden" });
  await pressButton(page, "Undo");

  await findRows(page, "Counter run").waitFor();
});
