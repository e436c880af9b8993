import { enterText, pressButton, selectOption } from "../support/actions.js";

async function submitValue(page, text) {
  await enterText(page, "Value", text);
  await page.keyboard.press("Enter");
}

export const SCENES = [
  {
    async run(page, capture) {
      await pressButton(page, "Unit converter");
      await capture("start");
      await selectOption(page, "Temperature");
      await enterText(page, "Value", "-300");
      await capture("error");
      await submitValue(page, "100");
      await pressButton(page, "All");
      await capture("categories");
      await selectOption(page, /^Fuel economy/);
      await submitValue(page, "5");
      await pressButton(page, "Swap units");
      await capture("swapped");
      await selectOption(page, "Length");
      await submitValue(page, "12.5");
      await capture("result");
      await pressButton(page, "From: Feet");
      await capture("picker");
      await enterText(page, "Search all units", "gal");
      await capture("search");
      await enterText(page, "Search all units", "dollar");
      await capture("no-match");
      await enterText(page, "Search all units", "light year");
      await selectOption(page, /^Light-years/);
      await enterText(page, "Value", "123456789.012345");
      await capture("long");
      await pressButton(page, "Clear value");
      await capture("empty");
    },
  },
];
