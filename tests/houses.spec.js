const { version } = require('../package.json');
const { expect, test } = require('./support/fixtures');

test('acceptance 1: a fresh install shows the empty state and makes no request', async ({ app, page }) => {
  await expect(app.getButton('Add your first house')).toBeVisible();
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await app.selectTab('Home');
  await expect(app.getButton('Add an existing home')).toBeVisible();
  await app.selectTab('Settings');
  await app.pressButton('About Plinthbook');
  await expect(app.content).toContainText(`Version ${version}`);
  expect(requestedUrls).toEqual([]);
});

test('converts a plot area in cents and shows a dash without a built-up area', async ({ app }) => {
  await app.pressButton('Add your first house');
  await app.pressButton('Save');
  await expect(app.content).toContainText('Give the house a name');
  await app.fillInput('House name', 'Plot 27');
  await app.fillInput('Plot area', '5.5');
  await app.selectChip('cents');
  await expect(app.content).toContainText('= 2,395.8 sq ft');
  await app.pressButton('Save');
  await expect(app.getControl('group', 'Cost per sq ft: —')).toBeVisible();
  await app.pressButton('Edit house');
  await expect(app.getInput('Plot area')).toHaveValue('5.5');
});

test('deleting a house that has records asks for its name', async ({ app }) => {
  const house = await app.callService('createHouse', { name: 'Plot 27' });
  await app.callService('createExpense', { houseId: house.id, category: 'Sand', amountPaise: 100 });
  await app.pressButton(/Plot 27/);
  await app.pressButton('Edit house');
  await app.pressButton('Delete house');
  await expect(app.getButton('Delete')).toBeDisabled();
  await app.fillInput(/Type the name/, 'plot 27');
  await app.pressButton('Delete');
  await expect(app.getButton('Add your first house')).toBeVisible();
});

test('opens on Home when every house is Completed', async ({ app }) => {
  await app.callService('createHouse', { name: 'Plot 27', status: 'Completed' });
  await app.reload();
  await expect(app.getButton(/Plot 27/)).toBeVisible();
  await app.selectTab('Building');
  await expect(app.content).toContainText('Nothing is being built');
  await expect(app.getButton('Add your first house')).toBeHidden();
});
