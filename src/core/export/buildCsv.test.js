import Papa from "papaparse";
import { createAreaRecord, createSwatchRecord } from "../../../test/recordKinds";
import { createRecord } from "../../../test/records";
import { buildCsv } from "./buildCsv";

const METRIC_OPTIONS = { unitSystem: "metric", projects: [{ id: "project-1", name: "Maple Street" }] };
const ALTITUDE_RECORD = createRecord({ values: [{ label: "Altitude", value: -1.5, unit: "m" }] });

function exportRows(record, options = METRIC_OPTIONS) {
  return Papa.parse(buildCsv([record], options), { header: true }).data;
}

test("writes a byte order mark, a header and one row per value", () => {
  const csv = buildCsv([createAreaRecord({ projectId: "project-1", note: "Oak" })], METRIC_OPTIONS);

  expect(csv.split("\r\n")).toEqual([
    "\uFEFFDate,Project,Name,Tool,Label,Value,Unit,Text,Note",
    "2027-01-08 09:15:00,Maple Street,Bedroom,Area,Area,12,m²,,Oak",
    "2027-01-08 09:15:00,Maple Street,Bedroom,Area,Perimeter,14,m,,Oak",
  ]);
});

test("writes imperial lengths as decimal feet", () => {
  const record = createRecord({ values: [{ label: "Length", value: 4.7244, unit: "m" }] });

  expect(exportRows(record, { unitSystem: "imperial" })).toMatchObject([{ Value: "15.5", Unit: "ft" }]);
});

test("keeps words out of the Value column", () => {
  expect(exportRows(createSwatchRecord())[0]).toMatchObject({ Label: "HEX", Value: "", Text: "#FF0000" });
});

test("leaves the project empty when it no longer exists", () => {
  expect(exportRows(createRecord({ projectId: "deleted" }))).toMatchObject([{ Project: "" }]);
});

test("accepts a measurement without projectId or deletedAt", () => {
  const { projectId, deletedAt, ...measurement } = createRecord();

  expect(exportRows(measurement)).toMatchObject([{ Name: "Counter run", Value: "2.44" }]);
});

test.each(['2" × 4", oak', "First line\nSecond line", "a/b\\c;d", "厨房 مطبخ", "<script>"])(
  "round-trips the note %p",
  (note) => {
    expect(exportRows(createRecord({ note }))).toMatchObject([{ Note: note }]);
  },
);

test.each(["=1+1", "+1", "-2+3", "@SUM(A1)", "\t=1", "=1+1\nSecond line", "-1,5\n=1"])(
  "prefixes the formula %p",
  (text) => {
    expect(exportRows(createRecord({ name: text, note: text }))).toMatchObject([
      { Name: `'${text}`, Note: `'${text}` },
    ]);
  },
);

test("keeps a negative value a number", () => {
  expect(exportRows(ALTITUDE_RECORD)).toMatchObject([{ Value: "-1.5" }]);
});

test("uses semicolons and decimal commas for a comma locale", () => {
  expect(buildCsv([ALTITUDE_RECORD], { unitSystem: "metric", decimalSeparator: "," })).toContain(";Altitude;-1,5;m;");
});

test("adds the wall area of a room with a ceiling height", () => {
  const rows = exportRows(createAreaRecord({ roomSetup: { ceilingHeightM: 2.5 } }));

  expect(rows).toContainEqual(expect.objectContaining({ Label: "Wall area, less openings", Value: "35" }));
});
