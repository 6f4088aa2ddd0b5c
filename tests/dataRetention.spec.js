const { waitForPageCanvas } = require('./support/documentDriver');
const { expect, test: baseTest } = require('./support/fixtures');
const { expectScheduled } = require('./support/notificationDriver');
const { restoreInNewInstallation } = require('./support/restoreDriver');
const { createJpegFile } = require('./support/testImages');
const { createPdfFile } = require('./support/testPdfs');

const test = baseTest.extend({
  async newPage({ browser }, runTest) {
    const context = await browser.newContext();
    await runTest(await context.newPage());
    await context.close();
  },
});

/** Adds a house with a bill photo, a PDF and a voice note through the forms, and resolves to its record ids. */
async function addHouseWithFiles(app, page, name) {
  const { id: houseId } = await app.callService('createHouse', { name });
  const { id: expenseId } = await app.callService('createExpense', { houseId, category: 'Sand', amountPaise: 100 });
  await app.navigate('ExpenseForm', { houseId, expenseId });
  await app.pressButton('Add bill photo');
  await app.chooseFiles('Take a photo', await createJpegFile(page));
  await expect(app.getButton('Bill photo 1')).toBeVisible();
  await app.pressButton('Add bill photo');
  await app.chooseFiles('Choose a PDF', await createPdfFile('invoice.pdf', [`Invoice for ${name}`]));
  await expect(app.getButton('Bill photo 2')).toBeVisible();
  await app.pressButton('Save');
  await expect(app.getButton(new RegExp(name))).toBeVisible();

  await app.navigate('DiaryForm', { houseId });
  await app.pressButton('Record a voice note');
  await expect(app.content.getByRole('timer')).toHaveText(/^0:(0[3-9]|[1-5]\d)/);
  await app.pressButton('Save');
  await expect(app.getButton(new RegExp(name))).toBeVisible();
  return { houseId, expenseId };
}

/** Resolves to the media paths of the bill photo, its thumbnail, the PDF and the voice note. */
async function listMediaPaths(app, { houseId, expenseId }) {
  const { attachments } = await app.callService('getExpenseFormValues', expenseId);
  const { voiceNotes } = await app.callService('findDiaryEntry', { houseId });
  expect([attachments.length, voiceNotes.length]).toEqual([2, 1]);
  return [...attachments, ...voiceNotes].flatMap(({ path, thumbnailPath }) => [path, thumbnailPath]).filter(Boolean);
}

/** Resolves to the base64 content of each of mediaPaths, with null for a missing file. */
async function readMediaFiles(app, page, mediaPaths) {
  const uris = await Promise.all(mediaPaths.map((mediaPath) => app.callService('getMediaUri', mediaPath)));
  return page.evaluate((uris) => {
    const { files } = window.plinthbook.adapters;
    return Promise.all(uris.map(async (uri) => ((await files.getSize(uri)) === null ? null : files.readBase64(uri))));
  }, uris);
}

async function expectFilesToOpen(app, { houseId, expenseId }) {
  await app.navigate('ExpenseForm', { houseId, expenseId });
  await app.pressButton('Bill photo 1');
  await expect
    .poll(() =>
      app.dialog
        .locator('img')
        .last()
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
  await app.dialog.getByRole('button', { name: 'Close' }).click();
  await app.pressButton('Bill photo 2');
  await waitForPageCanvas(app, 1);
  await app.dialog.getByRole('button', { name: 'Close' }).click();

  await app.navigate('DiaryList', { houseId });
  await app.pressButton('Play voice note 1');
  await expect(app.getControl('slider', 'Position in voice note 1')).toHaveAttribute('aria-valuenow', /[1-9]/);
}

test('a restore schedules the reminder of an installment, with no restart or edit', async ({ app, page, newPage }) => {
  const { id: houseId } = await app.callService('createHouse', { name: 'Plot 27' });
  const { id: contactId } = await app.callService('createContact', { houseId, name: 'Vaigai Traders' });
  const installments = [{ dueDate: '2027-01-20', amountPaise: 6000000 }];
  await app.callService('createSchedule', { houseId, contactId, totalPaise: 6000000, installments });

  const newApp = await restoreInNewInstallation(app, page, newPage);
  await expectScheduled(newApp, [{ title: 'Pay Vaigai Traders', fireTimeMs: Date.parse('2027-01-17T09:00+05:30') }]);
});

test('a bill photo, a PDF and a voice note open with the same bytes after a restore', async ({
  app,
  page,
  newPage,
}) => {
  const ids = await addHouseWithFiles(app, page, 'Plot 27');
  const expectedContents = await readMediaFiles(app, page, await listMediaPaths(app, ids));
  expect(expectedContents).not.toContain(null);

  const newApp = await restoreInNewInstallation(app, page, newPage);
  expect(await newApp.callService('getMediaUri', 'file')).not.toBe(await app.callService('getMediaUri', 'file'));
  expect(await readMediaFiles(newApp, newPage, await listMediaPaths(newApp, ids))).toEqual(expectedContents);
  await expectFilesToOpen(newApp, ids);
});

test('deleting a house deletes its files and thumbnails, and those of another house still open', async ({
  app,
  page,
}) => {
  const deletedIds = await addHouseWithFiles(app, page, 'Plot 27');
  const keptIds = await addHouseWithFiles(app, page, 'Plot 28');
  const [deletedPaths, keptPaths] = [await listMediaPaths(app, deletedIds), await listMediaPaths(app, keptIds)];
  const expectedContents = await readMediaFiles(app, page, keptPaths);
  expect(await readMediaFiles(app, page, [...deletedPaths, ...keptPaths])).not.toContain(null);

  await app.pressButton(/Plot 27/);
  await app.pressButton('Edit house');
  await app.pressButton('Delete house');
  await app.fillInput(/Type the name/, 'Plot 27');
  await app.pressButton('Delete');
  await expect(app.getButton(/Plot 28/)).toBeVisible();
  await expect.poll(() => readMediaFiles(app, page, deletedPaths)).toEqual(deletedPaths.map(() => null));
  expect(await readMediaFiles(app, page, keptPaths)).toEqual(expectedContents);
  await expectFilesToOpen(app, keptIds);
});
