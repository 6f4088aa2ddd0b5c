// Imports the public PDFs through the screens. Their page counts, passwords and phrases are in SOURCES.md beside them.
const fs = require('node:fs');
const path = require('node:path');
const {
  SEARCH_LABEL,
  importPdfFile,
  openDocumentList,
  submitPassword,
  waitForPageCanvas,
} = require('../support/documentDriver');
const { expect, test } = require('../support/fixtures');

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../../../shared/fixtures/pdfs');
const MIN_DARK_PIXEL_COUNT = 50;

function readExpectations(fileName) {
  const lines = fs.readFileSync(path.join(FIXTURE_DIRECTORY, 'SOURCES.md'), 'utf8').split('\n');
  const [pagesCell, passwordCell, phraseCell] = lines
    .find((line) => line.startsWith(`| \`${fileName}\``))
    .split('|')
    .slice(4);
  const readCodeSpan = (cell) => /`(.+)`/.exec(cell)?.[1];
  return {
    pageCount: Number(pagesCell),
    password: readCodeSpan(passwordCell),
    phrase: readCodeSpan(phraseCell),
    pageNumber: /\(page (\d+)/.exec(phraseCell)?.[1] ?? '1',
  };
}

async function expectPageDrawn(app, pageNumber) {
  await expect(app.getInput('Page number')).toHaveValue(pageNumber);
  const darkPixelCount = await (
    await waitForPageCanvas(app, pageNumber)
  ).evaluate((canvas) => {
    const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    return data.filter((channel, index) => index % 4 === 0 && channel < 200 && channel > 0).length;
  });
  expect(darkPixelCount).toBeGreaterThan(MIN_DARK_PIXEL_COUNT);
}

for (const fileName of fs.readdirSync(FIXTURE_DIRECTORY).filter((entry) => entry.endsWith('.pdf'))) {
  test(`imports, renders and finds ${fileName}`, async ({ app, page }) => {
    const { pageCount, password, phrase, pageNumber } = readExpectations(fileName);
    const title = path.basename(fileName, '.pdf');
    const row = app.getButton(new RegExp(`^${title}`));
    await openDocumentList(app, page);
    await importPdfFile(app, path.join(FIXTURE_DIRECTORY, fileName));
    await row.click();
    if (password) await submitPassword(app, password);
    await expectPageDrawn(app, '1');
    await app.pressButton('Close');

    await app.fillInput(SEARCH_LABEL, phrase ?? title);
    await expect(app.content).toContainText('1 of 1 document matches');
    await expect(row).toContainText(`${pageCount} page`);
    await expect(row).toContainText(phrase ?? 'Scanned pages are found by their title only');
    await row.click();
    if (password) await submitPassword(app, password);
    await expectPageDrawn(app, pageNumber);
  });
}
