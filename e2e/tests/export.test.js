import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import DxfReader from "dxf-parser";
import jpeg from "jpeg-js";
import Papa from "papaparse";
import { downloadFile, enterText, findButton, pressButton, selectOption } from "../support/actions.js";
import { testApp } from "../support/appTest.js";
import { openProject, pressRow } from "../support/historyActions.js";

/** Presses the button named `name`, and resolves to the {fileName, bytes} that it shares. */
async function downloadExport(page, name) {
  const download = await downloadFile(page, name);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Replaces the app with the report that the button named `name` produces. */
async function openReport(page, name) {
  const { bytes } = await downloadExport(page, name);
  await page.goto("about:blank");
  await page.setContent(bytes.toString());
}

testApp("a project's report renders its images and fonts without the app", "records=sample", async (page) => {
  await openProject(page, "Maple Street");

  await openReport(page, "Share PDF");

  const resources = await page.evaluate(async () => ({
    imageWidthsPx: [...document.images].map((image) => image.naturalWidth),
    fontStatuses: [...(await document.fonts.ready)].map((font) => font.status),
  }));
  assert.deepEqual(resources, { imageWidthsPx: [560, 560, 900, 560], fontStatuses: ["loaded", "loaded"] });
});

testApp("markup in a name is text in the report", "records=sample", async (page) => {
  const name = `<script>alert(1)</script> "厨房" & <b>`;
  await pressButton(page, "History");
  await pressRow(page, "Counter run");
  await pressButton(page, "Edit name and note");
  await enterText(page, "Name", name);
  await pressButton(page, "Save");
  await findButton(page, "Save").waitFor({ state: "detached" });
  await pressButton(page, "Share");

  await openReport(page, "PDF report");

  assert.equal(await page.locator("h1").innerText(), name);
  assert.equal(await page.locator("script, b").count(), 0);
});

testApp("the filtered History exports as CSV", "records=sample", async (page) => {
  await pressButton(page, "History");
  await selectOption(page, "Distance");
  await pressButton(page, "Export list");

  const { bytes } = await downloadExport(page, "CSV spreadsheet");

  const { data } = Papa.parse(bytes.toString(), { header: true, dynamicTyping: true });
  assert.deepEqual(
    data.map((row) => [row.Project, row.Name, row.Value, row.Unit]),
    [["Maple Street", "Counter run", 2.44, "m"]],
  );
});

testApp("a scanned room exports as DXF with its true wall lengths", "records=sample", async (page) => {
  await pressButton(page, "History");
  await pressRow(page, "Kitchen");
  await pressButton(page, "Share");

  const { fileName, bytes } = await downloadExport(page, "DXF drawing");

  const walls = new DxfReader().parseSync(bytes.toString()).entities.filter(({ layer }) => layer === "WALLS");
  const lengthsM = walls.map(({ vertices: [start, end] }) => Math.hypot(end.x - start.x, end.y - start.y).toFixed(2));
  assert.equal(fileName, "Kitchen.dxf");
  assert.deepEqual(lengthsM.sort(), ["1.80", "2.20", "2.40", "3.20", "4.60", "5.00"]);
});

testApp("a palette is shared as one image", "records=sample", async (page) => {
  await openProject(page, "Maple Street");

  const { fileName, bytes } = await downloadExport(page, "Share palette");

  assert.equal(fileName, "Maple Street palette.jpg");
  assert.equal(jpeg.decode(bytes).width, 800);
});
