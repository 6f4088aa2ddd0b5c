/** Loads pdf-lib on first use. Metro cannot run its ES module build, whose tslib import has no default export. */
export function loadPdfLib() {
  return require('pdf-lib/dist/pdf-lib.min.js');
}
