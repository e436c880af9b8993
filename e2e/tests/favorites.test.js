import assert from "node:assert/strict";
import { findButton, waitForText } from "../support/actions.js";
import { testApp } from "../support/appTest.js";

const LONG_PRESS_DURATION_MS = 900;

async function pinTools(page, titles) {
  for (const title of titles) {
    await findButton(page, title).click({ delay: LONG_PRESS_DURATION_MS });
    await findButton(page, `${title}, favorite`).waitFor();
  }
}

function listFavoriteLabels(page) {
  return page.getByRole("button", { name: /, favorite$/ }).evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel));
}

testApp("dragging a favorite stores the new order", "", async (page) => {
  await pinTools(page, ["Distance", "Area"]);
  await findButton(page, "Area, favorite").hover();
  const target = await findButton(page, "Area, favorite").boundingBox();

  await findButton(page, "Distance, favorite").hover();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await page.mouse.move(target.x + target.width * 0.8, target.y + target.height / 2, { steps: 30 });
  await page.mouse.up();
  await page.waitForFunction(() => localStorage.settings.includes('["area","distance"]'));
  await page.reload();
  await findButton(page, "Area, favorite").waitFor();

  assert.deepEqual(await listFavoriteLabels(page), ["Area, favorite", "Distance, favorite"]);
});

testApp("a long press on a favorite unpins it", "", async (page) => {
  await pinTools(page, ["Distance", "Area"]);

  await findButton(page, "Distance, favorite").click({ delay: LONG_PRESS_DURATION_MS });
  await waitForText(page, "Distance unpinned");

  assert.deepEqual(await listFavoriteLabels(page), ["Area, favorite"]);
});
