import { format } from "date-fns/format";
import { formatValue, formatValueParts } from "../format/formatValue.js";
import { getToolTitle } from "./toolIds.js";

const METHOD_LABELS = { depth: "Depth scanner", plane: "Camera", typed: "Typed values" };

export function formatRgb({ r, g, b }) {
  return `${r}, ${g}, ${b}`;
}

export function formatHsb({ h, s, b }) {
  return `${Math.round(h)}°, ${Math.round(s)}%, ${Math.round(b)}%`;
}

/** Returns the {number, unit} texts of the main result of a record or a draft. */
export function formatHeadlineParts(record, formatOptions) {
  if (record.values.length > 0) return formatValueParts(record.values[0], formatOptions);
  return { number: getTextHeadline(record), unit: "" };
}

export function formatHeadline(record, formatOptions) {
  if (record.toolId === "dimension") return record.values.map((item) => formatValue(item, formatOptions)).join(" × ");
  return record.values.length > 0 ? formatValue(record.values[0], formatOptions) : getTextHeadline(record);
}

/** Returns every result of `record` as a {label, text} row, the headline first. */
export function listRecordRows(record, formatOptions) {
  const valueRows = record.values.map((item) => ({
    label: item.isTyped ? `${item.label} (typed)` : item.label,
    text: formatValue(item, formatOptions),
  }));
  return [...valueRows, ...listTextRows(record)];
}

/** Returns the {label, text} rows for the results of `record` that are not numbers. */
export function listTextRows({ swatch, details = [], method }) {
  const methodRows = method ? [{ label: "Measured with", text: METHOD_LABELS[method] }] : [];
  return [...(swatch ? listSwatchRows(swatch) : []), ...details, ...methodRows];
}

export function formatRecordCaption(record) {
  return `${getToolTitle(record.toolId)} · ${formatDateTime(record.createdAt)}`;
}

/** Returns `record` as plain text for sharing. */
export function formatRecordText(record, formatOptions) {
  const heading = `${record.name}\n${formatRecordCaption(record)}`;
  const rows = listRecordRows(record, formatOptions).map(({ label, text }) => `${label}: ${text}`);
  return `${[heading, rows.join("\n"), record.note].filter(Boolean).join("\n\n")}\n`;
}

export function createDefaultName(toolId, timestampMs) {
  return `${getToolTitle(toolId)} ${formatDateTime(timestampMs)}`;
}

function formatDateTime(timestampMs) {
  return format(timestampMs, "MMM d, yyyy HH:mm");
}

function getTextHeadline({ swatch, details }) {
  return swatch?.hex ?? details?.[0]?.text ?? "";
}

function listSwatchRows({ hex, rgb, hsb, name }) {
  return [
    { label: "HEX", text: hex },
    { label: "RGB", text: formatRgb(rgb) },
    { label: "HSB", text: formatHsb(hsb) },
    { label: "Nearest color", text: name },
  ];
}
