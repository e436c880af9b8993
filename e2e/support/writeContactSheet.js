import { readFileSync } from "node:fs";
import path from "node:path";

/** Writes the PNGs at `imagePaths` side by side to `outputPath`, each `imageWidthPx` wide and captioned. */
export async function writeContactSheet(browser, { imagePaths, imageWidthPx, outputPath }) {
  const figures = imagePaths.map(
    (imagePath) => `<figure style="margin: 8px">
      <img width="${imageWidthPx}" style="border-radius: 28px" src="data:image/png;base64,${readFileSync(imagePath, "base64")}">
      <figcaption>${path.basename(imagePath, ".png")}</figcaption>
    </figure>`,
  );
  const page = await browser.newPage();
  await page.setContent(
    `<main style="display: inline-flex; background: #D8D8DE; font: 14px sans-serif; text-align: center">${figures.join("")}</main>`,
  );
  await page.locator("main").screenshot({ path: outputPath });
  await page.close();
}
