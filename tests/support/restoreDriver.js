// Moves the app's data to a new installation through the backup screens.
const fs = require('node:fs');
const { expect } = require('@playwright/test');
const { createAppDriver } = require('./appDriver');

/** Exports a backup from app, restores it in the empty browser context of newPage, and resolves to that page's driver. */
exports.restoreInNewInstallation = async function restoreInNewInstallation(app, page, newPage) {
  await app.navigate('BackupExport');
  await app.pressButton('Make backup');
  const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Share backup')]);
  const buffer = fs.readFileSync(await download.path());

  const newApp = createAppDriver(newPage);
  await newApp.open();
  await newApp.pressButton('Restore from a backup');
  await newApp.chooseFiles('Choose backup file', { name: 'backup.zip', mimeType: 'application/zip', buffer });
  await newApp.pressButton('Restore backup');
  await expect(newApp.getControl('row', /^Houses: .*Restored/)).toBeVisible();
  await newApp.pressButton('Done');
  return newApp;
};
