const fs = require('node:fs');
const { PDFDocument } = require('pdf-lib');
const { openDocumentList, waitForPageCanvas } = require('./support/documentDriver');
const { expect, test } = require('./support/fixtures');
const { createJpegFile } = require('./support/testImages');

/** Resolves to the colour names at the top left, top right, bottom left and bottom right of the page's centre. */
async function readQuadrantColors(app, pageNumber) {
  await app.fillInput('Page number', String(pageNumber));
  await app.getInput('Page number').blur();
  return (await waitForPageCanvas(app, pageNumber)).evaluate((canvas) => {
    const colorNames = { '1,0,0': 'red', '0,1,0': 'lime', '0,0,1': 'blue', '1,1,1': 'white' };
    const readColor = (x, y) => {
      const [red, green, blue] = canvas.getContext('2d').getImageData(x * canvas.width, y * canvas.height, 1, 1).data;
      return colorNames[[red, green, blue].map((channel) => Math.round(channel / 255))];
    };
    return [0.4, 0.6].flatMap((y) => [0.4, 0.6].map((x) => readColor(x, y)));
  });
}

test.beforeEach(async ({ app, page }) => {
  await openDocumentList(app, page);
  await app.pressButton('Add Patta');
  await app.pressButton('Scan pages');
});

test('joins three reordered, rotated and retaken pictures into exactly three upright pages', async ({ app, page }) => {
  await app.chooseFiles(
    'Camera',
    await createJpegFile(page, { color: 'red', width: 4000, height: 3000, orientation: 6 }),
  );
  await expect(app.getButton('View page 1')).toBeVisible();
  await app.chooseFiles(
    'Gallery',
    await Promise.all(['black', 'blue', 'yellow'].map((color) => createJpegFile(page, { color }))),
  );
  await app.pressButton('Remove page 4');
  await app.pressButton('Remove');
  await app.pressButton('Rotate page 3');
  const thumbnail = app.getButton('View page 2').locator('img');
  const previousSource = await thumbnail.getAttribute('src');
  await app.pressButton('Retake page 2');
  await app.chooseFiles('Take a photo', await createJpegFile(page, { color: 'lime' }));
  await expect(thumbnail).not.toHaveAttribute('src', previousSource);
  await app.pressButton('Move page 1 down');
  await app.pressButton('Save as PDF');

  await app.pressButton(/^Patta.*3 pages.*Scanned pages are found by their title only/);
  expect(await readQuadrantColors(app, 1)).toEqual(['lime', 'white', 'lime', 'white']);
  expect(await readQuadrantColors(app, 2)).toEqual(['red', 'red', 'white', 'white']);
  expect(await readQuadrantColors(app, 3)).toEqual(['blue', 'blue', 'white', 'white']);
  const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Share')]);
  expect((await PDFDocument.load(fs.readFileSync(await download.path()))).getPageCount()).toBe(3);
});

test('needs a page, keeps its pages across a restart, and saves with the printer of the plain preview', async ({
  app,
  page,
}) => {
  await app.pressButton('Save as PDF');
  await expect(app.content).toContainText('Add at least one page');
  await app.chooseFiles('Gallery', [await createJpegFile(page), await createJpegFile(page)]);
  await expect(app.getButton('View page 2')).toBeVisible();

  await app.reload();
  await page.evaluate(() => delete window.printWithChromium);
  await app.pressButton('Save as PDF');
  await expect
    .poll(async () => (await app.callService('searchDocuments', {})).rows)
    .toMatchObject([{ title: 'Patta', pageCount: 2 }]);
});
