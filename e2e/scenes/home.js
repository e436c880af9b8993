import { enterText, findButton, pressButton, waitForText } from "../support/actions.js";

export const SCENES = [
  {
    query: "depthScanner=false",
    async run(page, capture) {
      await capture("fresh");
      for (const title of ["Distance", "Level", "Color picker"]) {
        await findButton(page, title).click({ delay: 700 });
        await waitForText(page, `${title} pinned`);
      }
      await page.getByText("Color picker pinned").waitFor({ state: "detached" });
      await findButton(page, "History").scrollIntoViewIfNeeded();
      await capture("favorites");
      await enterText(page, "Search 18 tools", "floor");
      await capture("search");
      await enterText(page, "Search 18 tools", "xyz");
      await capture("no-results");
      await pressButton(page, "History");
      await capture("empty-history");
      await pressButton(page, "Back");
      await pressButton(page, "Settings");
      await capture("settings");
      await pressButton(page, "About privacy");
      await capture("privacy");
    },
  },
];
