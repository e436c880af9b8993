import { createAreaRecord, createScanRecord, createSwatchRecord } from "../../../test/recordKinds";
import { createRecord } from "../../../test/records";
import { PRINT_THEME } from "../../theme/createTheme";
import { createDefaultSettings } from "../settings/settingsSchema";
import { buildReportHtml } from "./buildReportHtml";

const MARKUP = `<script>"&'</script>`;

function buildHtml(records, overrides) {
  return buildReportHtml(records, {
    title: "Maple Street",
    nowMs: new Date(2027, 0, 9).getTime(),
    settings: createDefaultSettings("metric"),
    theme: PRINT_THEME,
    fonts: [],
    images: new Map(),
    ...overrides,
  });
}

function buildText(records) {
  return buildHtml(records).replace(/(\s*<[^>]+>\s*)+/g, " ");
}

test("starts with the title and the date", () => {
  expect(buildText([createRecord()])).toContain("Maple Street January 9, 2027 · 1 record");
});

test("totals the rooms", () => {
  const records = [createScanRecord(), createAreaRecord({ roomSetup: { ceilingHeightM: 2.5 } })];

  expect(buildText(records)).toContain("Total 24.00 m² 68.00 m² 27.00 m");
});

test("says which room's walls are missing from the totals", () => {
  expect(buildText([createScanRecord(), createAreaRecord()])).toContain("Bedroom No ceiling height");
});

test("lists the typed figures that the totals depend on", () => {
  const record = createAreaRecord({ roomSetup: { ceilingHeightM: 2.5, doors: { count: 2, widthM: 0.8, heightM: 2 } } });

  expect(buildText([record])).toContain("Ceiling height 2.50 m Doors 2 at 0.80 m × 2.00 m");
});

test("summarizes records when none is a room", () => {
  expect(buildText([createRecord()])).toContain("Summary Counter run Distance 2.44 m");
});

test("inlines a record's image", () => {
  const html = buildHtml([createRecord()], { images: new Map([["record-1", "QUJD"]]) });

  expect(html).toContain('src="data:image/jpeg;base64,QUJD"');
});

test.each([
  ["distance", createRecord],
  ["area", createAreaRecord],
  ["swatch", createSwatchRecord],
])("escapes the title and every text of %s records", (_, createKindRecord) => {
  const record = createKindRecord({ name: MARKUP, note: MARKUP, details: [{ label: MARKUP, text: MARKUP }] });

  const html = buildHtml([record, record], { title: MARKUP });

  expect(html).not.toContain("<script");
  expect(html).toContain("&lt;script&gt;&quot;&amp;&#39;&lt;/script&gt;");
});
