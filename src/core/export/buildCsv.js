import { formatISO9075 } from "date-fns/formatISO9075";
import Papa from "papaparse";
import { convertValue } from "../format/formatValue.js";
import { listRoomSetupValues } from "../materials/roomQuantities.js";
import { listTextRows } from "../records/describeRecord.js";
import { getToolTitle } from "../records/toolIds.js";

const COLUMN_NAMES = ["Date", "Project", "Name", "Tool", "Label", "Value", "Unit", "Text", "Note"];

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = "\uFEFF";
// Text that a spreadsheet would evaluate. A negative number with a decimal comma is a string too, and is exempt.
const FORMULA_PATTERN = /^(?!-\d+,\d+(e-\d+)?$)[=+\-@\t\r]/;
// Removes the floating-point error of a unit conversion.
const SIGNIFICANT_DIGITS = 12;

/**
 * Returns `measurements` as CSV with one row per value. Numbers are in the Value column, in `unitSystem`, and results
 * that are words are in the Text column. `projects` is [{id, name}]. A `decimalSeparator` of "," selects the
 * semicolon-delimited form that spreadsheets expect in those locales.
 */
export function buildCsv(measurements, { unitSystem, projects = [], decimalSeparator = "." }) {
  const projectNames = new Map(projects.map(({ id, name }) => [id, name]));
  const hasDecimalComma = decimalSeparator === ",";

  function createValueCells(item) {
    const { value, unit } = convertValue(item, unitSystem);
    const number = Number(value.toPrecision(SIGNIFICANT_DIGITS));
    const needsComma = hasDecimalComma && String(number).includes(".");
    return [item.label, needsComma ? String(number).replace(".", ",") : number, unit, ""];
  }

  function createRows(record) {
    const { createdAt, projectId, name, toolId, values, swatch, details, note } = record;
    const recordCells = [formatISO9075(createdAt), projectNames.get(projectId) ?? "", name, getToolTitle(toolId)];
    const textCells = listTextRows({ swatch, details }).map(({ label, text }) => [label, "", "", text]);
    const valueCells = [...values, ...listRoomSetupValues(record)].map(createValueCells);
    return [...valueCells, ...textCells].map((cells) => [...recordCells, ...cells, note]);
  }

  const rows = [COLUMN_NAMES, ...measurements.flatMap(createRows)];
  const delimiter = hasDecimalComma ? ";" : ",";
  return BYTE_ORDER_MARK + Papa.unparse(rows, { delimiter, escapeFormulae: FORMULA_PATTERN });
}
