import { format } from "date-fns/format";
import { formatCount } from "../format/formatNumber.js";
import {
  findRoomWarning,
  formatRoomQuantities,
  listMaterialRows,
  listRoomSetupRows,
} from "../materials/describeMaterials.js";
import { computeRoomQuantities, listCountedRooms, sumRoomQuantities } from "../materials/roomQuantities.js";
import { formatHeadline, formatRecordCaption, listRecordRows } from "../records/describeRecord.js";
import { getToolTitle } from "../records/toolIds.js";
import { buildReportCss } from "./buildReportCss.js";
import { escapeHtml } from "./escapeHtml.js";

const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";

/**
 * Returns a self-contained HTML document that reports `records` under `title`, rooms first.
 * - `settings`: the format options and material rates.
 * - `theme`, `fonts`: see buildReportCss.
 * - `images`: a Map from a record's id to its JPEG in base64.
 */
export function buildReportHtml(records, { title, nowMs, settings, theme, fonts, images }) {
  const rooms = listCountedRooms(records);
  const orderedRecords = [...rooms, ...records.filter((record) => !rooms.includes(record))];
  const isCollection = records.length > 1;
  const sections = [
    renderHeader(title, nowMs, records.length),
    rooms.length > 0 && renderRoomTotals(rooms, settings),
    rooms.length === 0 && renderSummary(records, settings),
    isCollection && renderPalette(records.filter(({ swatch }) => swatch)),
    // WebKit ignores page-break-after: avoid, so the heading is inside the first record's unbreakable section.
    ...orderedRecords.map((record, index) => {
      const heading = index === 0 ? "<h2>Measurements</h2>" : "";
      return `<section>${heading}${renderRecord(record, images.get(record.id), settings)}</section>`;
    }),
  ];

  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${buildReportCss(theme, fonts)}</style>
</head>
<body>${sections.filter(Boolean).join("\n")}</body>
</html>`;
}

function renderHeader(title, nowMs, recordCount) {
  return `<header>
<p class="overline">Measurement report</p>
<h1>${escapeHtml(title)}</h1>
<p class="secondary">${format(nowMs, "MMMM d, yyyy")} · ${formatCount(recordCount, "record")} · Made with Handspan</p>
</header>`;
}

function renderNumberCell(text) {
  return `<td class="number">${escapeHtml(text)}</td>`;
}

function renderQuantityCells(quantities, formatOptions) {
  const { floor, walls, baseboard } = formatRoomQuantities(quantities, formatOptions);
  return [floor, walls, baseboard].map(renderNumberCell).join("");
}

function renderRoomTotals(rooms, settings) {
  const quantitiesList = rooms.map(computeRoomQuantities);
  const totals = sumRoomQuantities(quantitiesList);
  const roomRows = rooms.map((room, index) => {
    const warning = findRoomWarning(room, quantitiesList[index]);
    const nameHtml = escapeHtml(room.name) + (warning ? `<p class="warning">${escapeHtml(warning)}</p>` : "");
    return `<tr><td>${nameHtml}</td>${renderQuantityCells(quantitiesList[index], settings)}</tr>`;
  });

  return `<h2>Totals</h2>
<table>
<thead><tr><th>Room</th><th class="number">Floor</th><th class="number">Net walls</th><th class="number">Baseboard</th></tr></thead>
<tbody>${roomRows.join("")}</tbody>
<tfoot><tr><td>Total</td>${renderQuantityCells(totals, settings)}</tr></tfoot>
</table>
<section><h2>Materials</h2>${renderAmountTable(listMaterialRows(totals, settings))}</section>`;
}

function renderSummary(records, formatOptions) {
  const rows = records.map((record) => ({
    label: record.name,
    caption: getToolTitle(record.toolId),
    amount: formatHeadline(record, formatOptions),
  }));
  return `<h2>Summary</h2>${renderAmountTable(rows)}`;
}

function renderAmountTable(rows) {
  const rowsHtml = rows.map(
    ({ label, caption, amount }) => `<tr><td>${escapeHtml(label)}</td><td class="secondary">${escapeHtml(caption)}</td>
<td class="number"><strong>${escapeHtml(amount)}</strong></td></tr>`,
  );
  return `<table>${rowsHtml.join("")}</table>`;
}

function renderSwatch({ hex }) {
  return `<div class="swatch" style="background: ${escapeHtml(hex)}"></div>`;
}

function renderPalette(swatchRecords) {
  if (swatchRecords.length === 0) return "";
  const figures = swatchRecords.map(
    ({ name, swatch }) => `<figure>${renderSwatch(swatch)}<strong>${escapeHtml(name)}</strong>
<p class="secondary">${escapeHtml(swatch.hex)}</p></figure>`,
  );
  return `<section><h2>Palette</h2>${figures.join("")}</section>`;
}

function renderMedia({ swatch, roomPlan }, imageBase64) {
  if (swatch) return `<div class="media">${renderSwatch(swatch)}</div>`;
  if (!imageBase64) return "";
  const className = roomPlan ? "media plan" : "media";
  return `<div class="${className}"><img alt="" src="data:image/jpeg;base64,${imageBase64}"></div>`;
}

function renderRecord(record, imageBase64, formatOptions) {
  const rows = [...listRecordRows(record, formatOptions), ...listRoomSetupRows(record.roomSetup ?? {}, formatOptions)];
  const valueRows = rows.map(({ label, text }) => `<tr><td>${escapeHtml(label)}</td>${renderNumberCell(text)}</tr>`);
  return `<div class="record"><div class="details">
<h3>${escapeHtml(record.name)}</h3>
<p class="secondary">${escapeHtml(formatRecordCaption(record))}</p>
<table>${valueRows.join("")}</table>
${record.note ? `<p class="note" dir="auto">${escapeHtml(record.note)}</p>` : ""}
</div>${renderMedia(record, imageBase64)}</div>`;
}
