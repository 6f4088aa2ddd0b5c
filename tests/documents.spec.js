const fs = require('node:fs');
const { PDFDocument } = require('pdf-lib');
const { expectAccessible } = require('./support/accessibility');
const {
  SEARCH_LABEL,
  getViewerFrame,
  importPdfFile,
  openDocumentList,
  submitPassword,
  waitForPageCanvas,
} = require('./support/documentDriver');
const { expect, test } = require('./support/fixtures');
const { createPdfFile, createTamilPdfFile } = require('./support/testPdfs');

let houseId;

const createPageTexts = (pageCount) => Array.from({ length: pageCount }, (_, index) => `Clause ${index + 1}/A applies`);

/** Resolves to a one-page file with the given text operators, which may use the fonts F1 and F2. */
async function createTextOperatorFile(name, textOperators) {
  const pdf = await PDFDocument.create();
  const { node } = pdf.addPage();
  for (const [fontName, BaseFont] of Object.entries({ F1: 'Helvetica', F2: 'Helvetica-Bold' })) {
    node.setFontDictionary(pdf.context.obj(fontName), pdf.context.obj({ Type: 'Font', Subtype: 'Type1', BaseFont }));
  }
  node.addContentStream(pdf.context.register(pdf.context.stream(`BT 50 760 Td ${textOperators} ET`)));
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(await pdf.save()) };
}

test.beforeEach(async ({ app, page }) => {
  houseId = await openDocumentList(app, page);
});

test('opens a search hit at its page, draws only nearby pages, and zooms', async ({ app, page }) => {
  await importPdfFile(app, await createPdfFile('Sale deed.pdf', createPageTexts(60)));
  await expect(app.getControl('group', 'Not added yet').getByRole('button')).toHaveText([
    /Patta/,
    /Chitta/,
    /EC/,
    /plan/,
  ]);
  await expectAccessible(page);
  await app.fillInput(SEARCH_LABEL, '41/a');
  await app.pressButton(/^Sale deed.*60 pages.*Page 41.*Clause 41\/A applies/);

  const frame = getViewerFrame(app);
  await expect(frame.locator('mark')).toHaveText('41/A');
  await expect(frame.locator('mark')).toBeInViewport();
  await expect(app.getInput('Page number')).toHaveValue('41');
  expect(await frame.locator('.page canvas').count()).toBeLessThan(8);
  await expectAccessible(page);

  await frame.locator('[data-page-number="10"]').evaluate((element) => element.scrollIntoView());
  await expect(app.getInput('Page number')).toHaveValue('10');
  await app.fillInput('Page number', '99');
  await page.keyboard.press('Enter');
  await expect(app.getButton('Next page')).toBeDisabled();
  await app.pressButton('Zoom in');
  const canvas = await waitForPageCanvas(app, 60);
  await expect.poll(async () => (await canvas.boundingBox())?.width).toBeGreaterThan(570);
  await page.mouse.dblclick(200, 400);
  await expect(app.getButton('Zoom out')).toBeDisabled();
});

test('loads pdf.js only while it has work, and finds every word of a Tamil PDF', async ({ app, page }) => {
  const resourceUrls = await page.evaluate(() => performance.getEntriesByType('resource').map((entry) => entry.name));
  expect(resourceUrls.filter((url) => url.includes('pdf-viewer'))).toEqual([]);
  const text = 'மதுரை மாவட்டம் பட்டா உரிமையாளர் பெயர் சொத்து கோயில் தெரு';
  await importPdfFile(app, await createTamilPdfFile('Extract.pdf', text));
  await app.fillInput(SEARCH_LABEL, text);
  await expect(app.getButton(/^Extract.*Page 1.*மதுரை/)).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
});

test('marks each occurrence of a word, also across a change of font', async ({ app }) => {
  const textOperators = '/F1 16 Tf (142/3B, 142/3B and 142/) Tj /F2 16 Tf (3B north) Tj';
  await importPdfFile(app, await createTextOperatorFile('Extract.pdf', textOperators));
  await app.fillInput(SEARCH_LABEL, '142/3b');
  await app.pressButton(/^Extract.*Page 1/);
  await expect(getViewerFrame(app).locator('mark')).toHaveText(['142/3B', '142/3B', '142/', '3B']);
});

test('imports several files, names the refused ones and keeps a damaged one', async ({ app }) => {
  const createFile = (name, content) => ({ name, mimeType: 'application/pdf', buffer: Buffer.from(content) });
  await app.chooseFiles('Import PDF', [
    createFile('Notes.pdf', 'plain text'),
    createFile('Damaged.pdf', '%PDF-1.7 truncated'),
    await createPdfFile('Register.pdf', Array(2001).fill('')),
    await createPdfFile('Patta.pdf', ['Patta No. 1184']),
  ]);
  await expect(app.dialog).toContainText(/2 of 4 files were added.*“Notes.pdf” is not a PDF.*at most 2,000 pages/);
  await app.pressButton('OK');
  await app.fillInput(SEARCH_LABEL, '1184');
  await expect(app.getButton(/^Patta.*Page 1/)).toBeVisible();
  await app.fillInput(SEARCH_LABEL, 'damaged');
  await app.pressButton(/^Damaged.*found by its title only/);
  await expect(app.dialog).toContainText('The file may be damaged');
});

test('shows the progress of extraction and resumes it after a restart', async ({ app, page }) => {
  // The pdf.js page never receives the request for page 25 until the app is reloaded.
  await page.evaluate(() => {
    const { pdfView } = window.plinthbook.adapters;
    const { readPageHtml } = pdfView;
    const listener = `(event) => event.data.includes('"parameters":[25]') && event.stopImmediatePropagation()`;
    pdfView.readPageHtml = async () =>
      `${await readPageHtml()}<script>addEventListener('message', ${listener})</script>`;
  });
  await importPdfFile(app, await createPdfFile('Deed.pdf', createPageTexts(45)));
  await expect(app.getButton(/^Deed/)).toContainText('Reading the text for search: 20 of 45 pages');
  await app.reload();
  await app.navigate('DocumentList', { houseId, query: '45/A' });
  await expect(app.getButton(/^Deed.*Page 45/)).toBeVisible();
});

test('asks for a password, and then finds the text', async ({ app }) => {
  await importPdfFile(app, await createPdfFile('Loan letter.pdf', ['Sanctioned amount'], { password: 'RAVI1980' }));
  await app.pressButton(/^Loan letter.*password/);
  await submitPassword(app, 'ravi1980');
  await expect(app.dialog.getByRole('alert')).toContainText('That password is not right');
  await submitPassword(app, 'RAVI1980');
  await expect(getViewerFrame(app).getByText('Sanctioned amount')).toBeVisible();
  await app.pressButton('Close');
  await app.fillInput(SEARCH_LABEL, 'sanctioned');
  await expect(app.getButton(/^Loan letter.*Page 1/)).toBeVisible();
});

test('renders no link, runs no script, and offers a retry when the viewer restarts', async ({ app, page }) => {
  const dialogMessages = [];
  page.on('dialog', (dialog) => dialogMessages.push(dialog.message()));
  const linkUrl = new URL('/link', page.url()).href;
  await importPdfFile(app, await createPdfFile('Offer.pdf', [`See ${linkUrl}`, 'Second', 'Third'], { linkUrl }));
  await app.pressButton(/^Offer/);
  const frame = getViewerFrame(app);
  await frame.getByText(linkUrl).click();
  await expect(frame.getByRole('link')).toHaveCount(0);
  await app.pressButton('Next page');
  await expect(app.getInput('Page number')).toHaveValue('2');

  await frame.locator('body').evaluate(() => setTimeout(() => location.reload()));
  await app.pressButton('Try again');
  await expect(frame.getByText('Second')).toBeInViewport();
  await expect(app.getInput('Page number')).toHaveValue('2');
  expect(dialogMessages).toEqual([]);
});

test('renames, shares and deletes a document of a completed house', async ({ app, page }) => {
  await app.callService('completeHouse', { houseId });
  const file = await createPdfFile('DOC-0001.pdf', ['Village extract']);
  await importPdfFile(app, file);
  await app.pressButton(/^DOC-0001/);
  await app.pressButton('Rename or change type');
  await app.fillInput('Title', 'சிட்டா 142/3B');
  await app.selectChip('Chitta');
  await app.pressButton('Save');
  await expect(app.getButton(/^சிட்டா 142\/3B Chitta/)).toBeVisible();

  await app.pressButton(/^Options for/);
  const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Share')]);
  expect(await app.listDeviceEvents('share')).toEqual(['சிட்டா 142 3B.pdf']);
  expect(fs.readFileSync(await download.path()).equals(file.buffer)).toBe(true);

  await app.pressButton(/^Options for/);
  await app.pressButton('Delete');
  await expect(app.dialog).toContainText('This cannot be undone');
  await app.pressButton('Delete');
  await expect(app.content).toContainText('No documents yet');
});

test('opens a PDF bill in the same viewer, and removes it from there', async ({ app, page }) => {
  const { buffer, mimeType } = await createPdfFile('Invoice.pdf', ['40 bags of cement']);
  const bill = { id: 'bill', mimeType, path: 'bill.pdf', byteCount: buffer.length };
  await page.evaluate(
    ([uri, bytes]) => window.plinthbook.adapters.files.writeBytes(uri, new Uint8Array(bytes)),
    [await app.callService('getMediaUri', bill.path), [...buffer]],
  );
  await app.callService('addDraftAttachment', { name: 'ExpenseForm', params: { houseId } }, 'attachments', bill);
  await app.navigate('ExpenseForm', { houseId });
  await app.pressButton(/^Bill.* 1$/);
  await expect(getViewerFrame(app).getByText('40 bags of cement')).toBeVisible();
  await app.pressButton('Remove');
  await expect(app.dialog).toContainText('Remove this bill');
  await app.pressButton('Remove');
  await expect(app.getButton(/^Add bill/)).toBeVisible();
  await expect(app.getButton(/^Bill.* 1$/)).toHaveCount(0);
});
