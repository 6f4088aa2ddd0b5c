const { test } = require('./support/fixtures');
const { CONSTRUCTION_STEPS } = require('./support/journeyConstruction');
const { HOME_STEPS, deleteOnlyHouse, exportBackupFile, restoreBackupFile } = require('./support/journeyHome');

test('one house from its estimate to a restored backup, through the screens only', async ({ app, page }) => {
  test.slow();
  for (const [title, runStep] of Object.entries({ ...CONSTRUCTION_STEPS, ...HOME_STEPS })) {
    await test.step(title, () => runStep({ app, page }));
  }
  const buffer = await test.step('backup', () => exportBackupFile({ app, page }));
  await test.step('wipe', () => deleteOnlyHouse(app));
  await test.step('restore', () => restoreBackupFile(app, buffer));
});
