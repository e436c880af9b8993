const MARGIN_PT = 44;

/** The page of a report for each unit system: A4 or US Letter. */
export const REPORT_PAGES = {
  metric: { widthPt: 595, heightPt: 842, marginPt: MARGIN_PT },
  imperial: { widthPt: 612, heightPt: 792, marginPt: MARGIN_PT },
};

/** Returns `html` with the CSS rule from which Chromium takes the size, margins and number of each page. */
export function addPageRule(html, { widthPt, heightPt, marginPt }) {
  const pageNumberRule = `@bottom-right { content: counter(page) " / " counter(pages); font: 8pt Inter; color: gray; }`;
  const pageRule = `@page { size: ${widthPt}pt ${heightPt}pt; margin: ${marginPt}pt; ${pageNumberRule} }`;
  return html.replace("</head>", `<style>${pageRule}</style></head>`);
}
