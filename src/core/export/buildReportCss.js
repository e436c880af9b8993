/** Returns the report's style sheet for a light `theme`, with `fonts`, [{weight, base64}], embedded as Inter. */
export function buildReportCss({ colors, accent }, fonts) {
  const fontRules = fonts.map(
    ({ weight, base64 }) =>
      `@font-face { font-family: Inter; font-weight: ${weight}; font-display: swap; src: url(data:font/ttf;base64,${base64}); }`,
  );

  return `${fontRules.join("\n")}
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: none; }
body { padding: 0 1pt; font: 9.5pt/1.45 Inter, sans-serif; color: ${colors.primary}; overflow-wrap: anywhere; }
header { padding-bottom: 12pt; border-bottom: 2pt solid ${accent.fill}; }
h1 { margin: 2pt 0; font-size: 25pt; line-height: 1.2; letter-spacing: -0.6pt; }
h2 { padding: 18pt 0 5pt; font-size: 13pt; letter-spacing: -0.2pt; }
h3 { font-size: 12pt; line-height: 1.3; }
h1, h2, h3, th, strong, tfoot, .overline { font-weight: 600; }
section, tr, figure { page-break-inside: avoid; }
.secondary, th { color: ${colors.secondary}; }
.warning { color: ${colors.warning}; font-size: 8pt; }
.overline, th { font-size: 7.5pt; letter-spacing: 0.5pt; text-transform: uppercase; }
.overline { color: ${accent.text}; }

table { width: 100%; border-collapse: collapse; }
th, td { padding: 5pt 8pt; border-bottom: 0.75pt solid ${colors.separator}; text-align: left; vertical-align: top; }
tfoot { display: table-row-group; }
tfoot td { border: 0; background: ${accent.tint}; }
.number { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }

figure { display: inline-block; width: 20%; padding: 3pt 8pt 5pt 0; vertical-align: top; }
.swatch { height: 44pt; margin-bottom: 4pt; }
.swatch, img { border: 0.75pt solid ${colors.separator}; border-radius: 8pt; }

.record { display: flex; gap: 16pt; padding: 12pt 0; border-top: 0.75pt solid ${colors.separator}; }
.details { flex: 1; min-width: 0; }
.details table { margin-top: 4pt; }
.details td { padding: 3pt 0; }
.details td.number { white-space: normal; }
.details tr:first-child { font-weight: 600; }
.details tr:first-child .number { color: ${accent.text}; }
.details tr:last-child td { border: 0; }
.media { width: 36%; }
.media.plan { width: 58%; }
.media .swatch { height: 100%; min-height: 44pt; }
.media img { display: block; max-width: 100%; max-height: 340pt; margin-left: auto; }
.note { margin-top: 6pt; padding: 6pt 9pt; border-radius: 6pt; background: ${colors.background}; white-space: pre-wrap; }`;
}
