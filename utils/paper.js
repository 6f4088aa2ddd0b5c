// The geometry of a printed page, in points.

const A4_SHORT_EDGE_PT = 595;
const A4_LONG_EDGE_PT = 842;

/** Returns `{ width, height }` of an A4 sheet. */
export function getPaperSize(isLandscape) {
  return isLandscape
    ? { width: A4_LONG_EDGE_PT, height: A4_SHORT_EDGE_PT }
    : { width: A4_SHORT_EDGE_PT, height: A4_LONG_EDGE_PT };
}

/** Returns htmlDocument, a result of buildHtmlDocument, with the CSS rule that sets the page margins in Chromium. */
export function addPageMarginRule(htmlDocument, marginPt) {
  return htmlDocument.replace('</head>', `<style>@page { margin: ${marginPt}pt }</style></head>`);
}
