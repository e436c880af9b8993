import { mkdirSync, readdirSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { launchBrowser } from "./support/browser.js";
import { DEVICES, openApp } from "./support/openApp.js";
import { startServer } from "./support/server.js";
import { writeContactSheet } from "./support/writeContactSheet.js";

const ANIMATION_DURATION_MS = 600;
const IMAGES_PER_SHEET = 5;

const { values: options, positionals: selectedNames } = parseArgs({
  allowPositionals: true,
  options: {
    url: { type: "string" },
    themes: { type: "string", default: "light,dark" },
    devices: { type: "string", default: "phone" },
    scale: { type: "string", default: "1" },
  },
});

/** Runs the scenes that `scenes/<name>.js` exports, each {query, expectedError, run(page, capture)}. */
async function captureScenes(browser, { name, url, theme, device }) {
  const { SCENES } = await import(`./scenes/${name}.js`);
  const outputDirectory = path.join("screenshots", `${device}-${theme}`);
  mkdirSync(outputDirectory, { recursive: true });
  const imagePaths = [];

  for (const { query, expectedError, run } of SCENES) {
    const { page, problems } = await openApp(browser, { url, query, theme, device, pixelRatio: Number(options.scale) });
    async function capture(stateName) {
      const imagePath = path.join(outputDirectory, `${name}-${stateName}.png`);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: imagePath });
      imagePaths.push(imagePath);
    }
    try {
      await run(page, capture);
    } catch (error) {
      problems.push(error.message);
      await capture(`failure-${imagePaths.length}`);
    }
    const unexpectedProblems = problems.filter((problem) => !expectedError || !problem.includes(expectedError));
    unexpectedProblems.forEach((problem) => console.error(`${name} (${device}, ${theme}): ${problem}`));
    if (unexpectedProblems.length > 0) process.exitCode = 1;
    await page.close();
  }

  for (let index = 0; index < imagePaths.length; index += IMAGES_PER_SHEET) {
    const outputPath = path.join("screenshots", `${name}-${device}-${theme}-${index / IMAGES_PER_SHEET + 1}.png`);
    const sheetImagePaths = imagePaths.slice(index, index + IMAGES_PER_SHEET);
    const imageWidthPx = DEVICES[device].viewport.width;
    await writeContactSheet(browser, { imagePaths: sheetImagePaths, imageWidthPx, outputPath });
    console.log(outputPath);
  }
}

if (!options.url) await import("../scripts/exportDev.js");
const [browser, server] = await Promise.all([launchBrowser(), startServer()]);
const allNames = readdirSync("e2e/scenes").map((fileName) => path.basename(fileName, ".js"));

try {
  for (const name of selectedNames.length > 0 ? selectedNames : allNames) {
    for (const device of options.devices.split(",")) {
      for (const theme of options.themes.split(",")) {
        await captureScenes(browser, { name, url: options.url ?? server.url, theme, device });
      }
    }
  }
} finally {
  await browser.close();
  server.stopServer();
}
