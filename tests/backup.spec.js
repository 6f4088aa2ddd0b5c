const fs = require('node:fs');
const JSZip = require('jszip');
const { expectAccessible } = require('./support/accessibility');
const { createAppDriver } = require('./support/appDriver');
const { expect, test } = require('./support/fixtures');

const DAY_MS = 24 * 60 * 60 * 1000;

const toZipFile = (buffer) => ({ name: 'backup.zip', mimeType: 'application/zip', buffer });

/** Makes a backup on the open export screen, and resolves to its bytes. */
async function downloadBackup(app, page, { buttonName = 'Share backup', answer = 'Yes, it is' } = {}) {
  await app.pressButton('Make backup');
  const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton(buttonName)]);
  expect(download.suggestedFilename()).toMatch(/^Plinthbook-backup-2027-01-\d\d-\d{6}\.zip$/);
  await app.pressButton(answer);
  return fs.readFileSync(await download.path());
}

async function createHouseBackup(app, page) {
  await app.callService('createHouse', { name: 'Backed-up house' });
  await app.navigate('BackupExport');
  const bytes = await downloadBackup(app, page);
  await expect(app.getButton(/Backed-up house/)).toBeVisible();
  return bytes;
}

test('acceptance 10: after export, reinstall and import, all counts match the manifest', async ({
  app,
  page,
  browser,
}) => {
  await app.loadDemoData();
  await app.selectTab('Settings');
  await expect(app.content).toContainText('No backup yet');
  await app.pressButton('Export backup');
  await expect(app.content).toContainText('Anyone who has the file can read it');
  await expectAccessible(page);
  const bytes = await downloadBackup(app, page);
  await expect(app.content).toContainText('Last backup today');
  const manifest = JSON.parse(await (await JSZip.loadAsync(bytes)).file('manifest.json').async('string'));
  expect(manifest.mediaFileCount).toBeGreaterThan(0);

  const newPage = await (await browser.newContext()).newPage();
  const newApp = createAppDriver(newPage);
  await newApp.open();
  await newApp.pressButton('Restore from a backup');
  await newApp.chooseFiles('Choose backup file', toZipFile(bytes));
  await expect(newApp.getControl('row', 'Houses: This phone 0, Backup 2')).toBeVisible();
  await expectAccessible(newPage);
  await newApp.pressButton('Restore backup');
  await expect(newApp.getControl('row', 'Houses: Backup 2, Restored 2')).toBeVisible();
  await expectAccessible(newPage);

  await newApp.reload();
  await expect(newApp.content).toContainText('Anna Nagar house');
  expect((await newApp.callService('exportBackup')).manifest).toEqual({ ...manifest, createdAt: expect.any(String) });
  await newPage.context().close();
});

test('an import warns, offers an export first, and closes the screens of replaced records', async ({ app, page }) => {
  const bytes = await createHouseBackup(app, page);
  await app.callService('createHouse', { name: 'Later house' });
  await app.pressButton(/Later house/);
  await app.selectTab('Settings');
  await app.pressButton('Import backup');
  await app.chooseFiles('Choose backup file', toZipFile(bytes));
  await expect(app.content).toContainText('replaces everything');
  await expect(app.content).toContainText('7 Jan 2027');
  await expect(app.getControl('row', 'Houses: This phone 2, Backup 1')).toBeVisible();

  await app.pressButton('Export this phone first');
  await downloadBackup(app, page, { buttonName: 'Save to a folder' });
  await app.pressButton('Replace everything');
  await app.pressButton('Replace');
  await app.pressButton('Done');
  await expect(app.getButton(/Backed-up house/)).toBeVisible();
  await expect(page.getByText(/Later house|has been deleted/)).toHaveCount(0);
});

test('a file that cannot be restored gets its own message and changes nothing', async ({ app, page }) => {
  const bytes = await createHouseBackup(app, page);
  const foreignBytes = await new JSZip().file('notes.txt', 'text').generateAsync({ type: 'nodebuffer' });
  for (const [buffer, expectedText] of [
    [Buffer.from('text'), 'not a backup file'],
    [foreignBytes, 'not a Plinthbook backup'],
    [bytes.subarray(0, bytes.length >> 1), 'cut short'],
  ]) {
    await app.navigate('BackupImport');
    await app.chooseFiles('Choose backup file', toZipFile(buffer));
    await expect(app.dialog).toContainText(expectedText);
    await app.pressButton('OK');
    await app.pressButton('Back');
    await expect(app.getButton(/Backed-up house/)).toBeVisible();
  }
});

test('both house tabs prompt after 14 days, until a copy is confirmed', async ({ app, page }) => {
  const prompt = app.getButton(/last 14 days are only on this phone/);
  await app.callService('createHouse', { name: 'House' });
  await app.backgroundApp(14 * DAY_MS);
  await expect(prompt).toBeVisible();
  await app.selectTab('Home');
  await expect(app.content).toContainText('No home here yet');
  await prompt.click();

  await downloadBackup(app, page, { answer: 'Not yet' });
  expect(await app.callService('getBackupPrompt')).toEqual({ dayCount: 14 });
  await app.pressButton('A copy is now outside this phone');
  await expect(app.content).toContainText('No home here yet');
  await expect(prompt).toBeHidden();
});

test('an export on a full phone says how much space it needs', async ({ app }) => {
  await app.navigate('BackupExport');
  await app.setDevice({ isDiskFull: true });
  await app.pressButton('Make backup');
  await expect(app.dialog).toContainText(/needs .+ of free space/);
});

// The browser has the phone's version of SQLite, which formats and parses doubles less exactly than the one in Jest.
test('doubles survive a backup exactly', async ({ app, page }) => {
  const expectedAreas = Array.from({ length: 30 }, (_, index) => Math.PI ** (index - 14));
  const ids = [];
  while (ids.length < expectedAreas.length) ids.push((await app.callService('createHouse', { name: 'House' })).id);
  await page.evaluate(
    async (valueLists) => {
      const { database } = await window.plinthbook.getDeps();
      const sql = 'UPDATE houses SET plotAreaSqft = ? WHERE id = ?';
      for (const values of valueLists) await database.runExclusive((handle) => handle.run({ sql, values }));
    },
    ids.map((id, index) => [expectedAreas[index], id]),
  );
  await app.callService('restoreBackup', await app.callService('exportBackup'));
  const houses = await app.callService('listHouses', { isCompleted: false });
  expect(houses.map((house) => house.plotAreaSqft).sort()).toEqual(expectedAreas.sort());
});

test('the database error screen survives a refused backup and restores a good one', async ({ app, page }) => {
  const bytes = await createHouseBackup(app, page);
  await page.evaluate(async () => {
    const { database } = await window.plinthbook.getDeps();
    await database.runExclusive((handle) => handle.executeScript('PRAGMA user_version = 999'));
  });
  await app.reload();

  const alteredZip = (await JSZip.loadAsync(bytes)).file('tables/houses.jsonl', '');
  await app.chooseFiles('Restore from a backup', toZipFile(await alteredZip.generateAsync({ type: 'nodebuffer' })));
  await app.pressButton('Restore');
  await expect(app.dialog).toContainText('does not hold the number of records');
  await app.reload();
  await expect(app.content).toContainText('Update the app to open them');

  await app.chooseFiles('Restore from a backup', toZipFile(bytes));
  await app.pressButton('Restore');
  await app.pressButton('Done');
  await expect(app.getButton(/Backed-up house/)).toBeVisible();
  await app.reload();
  await expect(app.getButton(/Backed-up house/)).toBeVisible();
});
