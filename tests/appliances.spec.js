const { expect, test } = require('./support/homeFixtures');
const { createJpegFile } = require('./support/testImages');

test('acceptance 8: an appliance whose warranty ends in 20 days is listed as ≤30 days', async ({ app, page }) => {
  await app.pressButton('Appliances');
  await app.pressButton('Add appliance');
  await app.fillInput('Name', 'Washing machine');
  await app.setDate('Warranty ends', '6/1/2027');
  await app.pressButton('Save');
  await expect(page.getByRole('alert')).toContainText('cannot end before the purchase');
  await app.setDate('Warranty ends', '27/1/2027');
  const file = await createJpegFile(page);
  await app.pressButton('Add serial plate photo');
  await app.chooseFiles('Take a photo', file);
  await expect(app.getButton('Serial plate photo 1')).toBeVisible();
  await app.pressButton('Save');
  await app.pressButton('Back');

  await app.pressButton('Warranties');
  await expect(app.getControl('heading', '≤30 days')).toBeVisible();
  await app.pressButton('Washing machine, Plot 27, 27 Jan 2027, 20 days left, ≤30 days');
  await expect(app.getButton('Serial plate 1')).toBeVisible();
});

test('a warranty length follows its start date, and the timeline filters by house', async ({ app }) => {
  const flat = await app.callService('createHouse', { name: 'Flat', status: 'Completed' });
  await app.callService('createWarranty', { houseId: flat.id, item: 'Anti-termite', end: '2030-01-01' });
  await app.pressButton('Warranties');
  await app.pressButton('House: All');
  await app.pressButton('Plot 27');
  await app.pressButton('Add warranty');
  await app.fillInput('What it covers', 'Waterproofing');
  await app.pressButton('Other length');
  await app.pressButton(/^7 years/);
  await expect(app.getButton('Ends: 6 Jan 2034')).toBeVisible();
  await app.setDate('Starts', '15/2/2024');
  await app.pressButton('Save');

  await expect(app.getButton(/^Waterproofing/)).toContainText('14 Feb 2031');
  await expect(app.getButton(/^Anti-termite/)).toBeHidden();
  await app.pressButton('House: Plot 27');
  await app.pressButton('All houses');
  await expect(app.getButton(/^Anti-termite/)).toContainText('Flat');
});

test('a repair says what covers it, and stays when its appliance is deleted', async ({ app, houseId }) => {
  const fields = { name: 'Hall AC', purchaseDate: '2026-01-08', warrantyEnd: '2027-01-07', pricePaise: 4_000_000 };
  await app.callService('createAppliance', { houseId, ...fields });
  await app.pressButton('View: Hall AC warranty');
  await app.pressButton('Add service or repair');
  await expect(app.getControl('radio', 'AC')).toBeChecked();
  await expect(app.content).toContainText('Under warranty until 7 Jan 2027');
  await app.setDate('Date', '8/1/2027');
  await expect(app.content).toContainText('No warranty or AMC covers this date');
  await app.fillInput('Cost', '2,400');
  await app.pressButton('Save');
  await expect(app.getControl('group', 'Total cost so far')).toContainText('₹42,400');

  await app.pressButton('Edit appliance');
  await app.pressButton('Delete appliance');
  await app.pressButton('Delete');
  await app.pressButton('Maintenance');
  await expect(app.getButton(/^Hall AC/)).toContainText('₹2,400');
});
