// Steps that the document specs share.
const { expect } = require('@playwright/test');

exports.SEARCH_LABEL = 'Search titles and text';

/** Opens the documents of a new house and resolves to its id. pdf.js pages lack stream iteration, as on an iPhone. */
exports.openDocumentList = async function openDocumentList(app, page) {
  await page.addInitScript(() => window !== window.top && delete ReadableStream.prototype[Symbol.asyncIterator]);
  const { id: houseId } = await app.callService('createHouse', { name: 'Plot 27' });
  await app.navigate('DocumentList', { houseId });
  return houseId;
};

/** Imports one file and accepts its title and type. */
exports.importPdfFile = async function importPdfFile(app, file) {
  await app.chooseFiles('Import PDF', file);
  await app.pressButton('Save');
};

exports.submitPassword = async function submitPassword(app, password) {
  await app.dialog.getByLabel('Password', { exact: true }).fill(password);
  await app.pressButton('Open');
};

exports.getViewerFrame = (app) => app.dialog.frameLocator('iframe');

/** Waits until the viewer has drawn the page, and resolves to the locator of its canvas. */
exports.waitForPageCanvas = async function waitForPageCanvas(app, pageNumber) {
  const pageSelector = `.page[data-page-number="${pageNumber}"][data-loaded]:not(.loadingIcon)`;
  const canvas = exports.getViewerFrame(app).locator(`${pageSelector} canvas`).first();
  await expect(canvas).toBeVisible();
  return canvas;
};
