const { EXPECTED_FILES_CONTRACT, runFilesContract } = require('./support/filesContract');
const { expect, test } = require('./support/fixtures');

test('the browser stand-in meets the files contract', async ({ page }) => {
  const filesHandle = await page.evaluateHandle(() => window.plinthbook.adapters.files);
  expect(await filesHandle.evaluate(runFilesContract)).toEqual(EXPECTED_FILES_CONTRACT);
});

test('a newer database is not opened, and its file can be shared', async ({ app, page }) => {
  await page.evaluate(async () => {
    const { database } = await window.plinthbook.getDeps();
    await database.runExclusive((handle) => handle.executeScript('PRAGMA user_version = 999'));
  });
  await app.reload();
  await expect(app.content).toContainText('Update the app to open them');
  const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Share the records file')]);
  expect(download.suggestedFilename()).toBe('plinthbook.db');
});
