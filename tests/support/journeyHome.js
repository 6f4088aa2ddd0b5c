// The steps of journey.spec.js from the handover on.
const { expect } = require('@playwright/test');
const { downloadFile, expectTotals, goBackThrough } = require('./journeyDriver');

// Each step ends on the Home dashboard.
exports.HOME_STEPS = {
  'handover: ₹3,96,500 spent + ₹3,20,000 owed, of which ₹20,000 is paid afterwards': async ({ app }) => {
    await app.pressButton('Mark Completed');
    await expect(app.getControl('group', 'Final cost')).toContainText('₹7,16,500');
    await app.pressButton('Mark Completed');
    await app.pressButton('Pay: Marutham Cements');
    await app.pressButton('Mark paid');
    await expect(app.getControl('group', 'Coming up')).toContainText('Still owed for construction₹3,00,000');
  },

  'appliance with 20 days of warranty': async ({ app }) => {
    await app.pressButton('Appliances');
    await app.pressButton('Add appliance');
    await app.fillInput('Name', 'Water heater');
    await app.fillInput('Price', '12k');
    await app.setDate('Warranty ends', '27/1/2027');
    await app.pressButton('Save');
    await goBackThrough(app, 'Plot 27');
    await expect(app.getButton('View: Water heater warranty')).toBeVisible();
  },

  'utility bill of ₹3,240, which like the appliance is no construction cost': async ({ app }) => {
    await app.pressButton('Utility bills');
    await app.pressButton('Add bill');
    await app.fillInput('Amount', '3240');
    await app.pressButton('Save');
    await goBackThrough(app, 'Plot 27');
    await app.pressButton('Pay: Electricity bill');
    await app.pressButton('Today');
    await expect(app.getControl('group', 'Utility bills: ₹3,240')).toBeVisible();
    await expect(app.content).toContainText('Built for ₹4,16,500');
  },
};

/** Resolves to the bytes of a new backup. */
exports.exportBackupFile = async function exportBackupFile({ app, page }) {
  await app.selectTab('Settings');
  await app.pressButton('Export backup');
  await app.pressButton('Make backup');
  const buffer = await downloadFile({ app, page }, 'Share backup');
  await app.pressButton('Yes, it is');
  return buffer;
};

exports.deleteOnlyHouse = async function deleteOnlyHouse(app) {
  await app.selectTab('Home');
  await app.pressButton('Edit house');
  await app.pressButton('Delete house');
  await app.fillInput(/Type the name/, 'Plot 27');
  await app.pressButton('Delete');
  await expect(app.getButton('Add an existing home')).toBeVisible();
  await app.reload();
};

exports.restoreBackupFile = async function restoreBackupFile(app, buffer) {
  await app.pressButton('Restore from a backup');
  await app.chooseFiles('Choose backup file', { name: 'backup.zip', mimeType: 'application/zip', buffer });
  await expect(app.getControl('row', 'Expenses: This phone 0, Backup 10')).toBeVisible();
  await app.pressButton('Restore backup');
  await app.pressButton('Done');

  await expect(app.getControl('tab', 'Home')).toHaveAttribute('aria-selected', 'true');
  await app.pressButton(/Plot 27/);
  await expect(app.getControl('group', 'Utility bills: ₹3,240')).toBeVisible();
  await expect(app.getButton('View: Water heater warranty')).toBeVisible();
  await app.pressButton(/^Construction record/);
  await expectTotals(app, { spent: '₹4,16,500', owed: '₹3,00,000', left: '₹14,83,500' });
  await expect(app.getButton(/^Money in hand/)).toContainText('₹5,83,500');
  await app.pressButton('Photos');
  const thumbnail = app.getButton('During photo · 7 Jan 2027').locator('img');
  await expect.poll(() => thumbnail.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
};
