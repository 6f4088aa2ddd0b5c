const { expect, test } = require('./support/fixtures');

const SEARCH_LABEL = 'Search words or an amount';

test('finds an expense by its amount from the Building tab, and shows its edit', async ({ app, page }) => {
  const { id: houseId } = await app.callService('createHouse', { name: 'Plot 27' });
  await app.callService('createExpense', { houseId, category: 'Cement', amountPaise: 15_000_000, note: 'Roof slab' });
  await app.pressButton('Search everything');
  await expect(app.getInput(SEARCH_LABEL)).toBeFocused();
  await app.fillInput(SEARCH_LABEL, '%_"[(');
  await expect(page.getByText('Nothing matches')).toBeVisible();

  await app.fillInput(SEARCH_LABEL, 'Rs. 1.5 lakh');
  await expect(app.getButton(/Roof slab/)).toContainText('₹1,50,000');
  await expect(app.getButton(/Roof slab/)).not.toContainText('Plot 27');
  await app.pressButton(/Roof slab/);
  await app.fillInput('Note', 'Portico slab');
  await app.pressButton('Save');
  await expect(app.getButton(/Portico slab/)).toBeVisible();
  await expect(app.getInput(SEARCH_LABEL)).toHaveValue('Rs. 1.5 lakh');
});

test('a search from a dashboard covers its house, and widens to all houses', async ({ app }) => {
  await app.callService('createHouse', { name: 'Plot 27' });
  const flat = await app.callService('createHouse', { name: 'Flat', status: 'Completed' });
  await app.callService('createAppliance', { houseId: flat.id, name: 'Geyser', serial: 'GX-4471' });
  await app.callService('createContact', { name: 'Selvam', phone: '90000 04471' });
  await app.pressButton(/Plot 27/);
  await app.pressButton('Search this house');
  await app.fillInput(SEARCH_LABEL, '4471');
  await expect(app.getButton(/Selvam/)).toBeVisible();
  await expect(app.getButton(/Geyser/)).toBeHidden();

  await app.pressButton('Search all houses');
  await expect(app.getButton(/Geyser/)).toContainText(/Flat.*Serial GX-4471/);
  await app.pressButton(/Selvam/);
  await app.pressButton('Flat');
  await expect(app.getControl('heading', 'Selvam')).toBeVisible();
});

test('Show all scrolls to a match beyond the first page', async ({ app, page }) => {
  const { id: houseId } = await app.callService('createHouse', { name: 'Plot 27' });
  await app.pressButton('Search everything');
  for (let index = 0; index < 55; index += 1) {
    const note = index === 0 ? 'Oldest parapet' : 'Parapet';
    await app.callService('createExpense', { houseId, category: 'Cement', amountPaise: 100, note });
  }
  await app.fillInput(SEARCH_LABEL, 'parapet');
  await expect(app.getButton(/Parapet/)).toHaveCount(3);
  await app.pressButton('Show all: Expenses');
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.getButton(/Oldest parapet/)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a result of each type opens its record', async ({ app, page }) => {
  test.slow();
  await app.loadDemoData();
  await app.navigate('Search');
  for (const [recordType, titleField] of [
    ['Contact', 'name'],
    ['Material', 'name'],
    ['Appliance', 'name'],
    ['Contract', 'title'],
    ['Purchase', 'vendorName'],
    ['FundReceipt', 'houseName'],
    ['DiaryEntry', 'workDone'],
    ['Photo', 'caption'],
    ['StockMove', 'materialName'],
    ['Warranty', 'houseName'],
    ['MaintenanceEntry', 'note'],
    ['Amc', 'applianceName'],
    ['UtilityConnection', 'consumerNumber'],
    ['UtilityBill', 'houseName'],
    ['ParkingSlot', 'houseName'],
    ['Estimate', 'name'],
  ]) {
    const [row] = (await app.callService('listSearchMatches', { recordType, query: 'e' })).rows;
    await app.navigate('SearchMatches', { recordType, query: 'e' });
    await app.content.getByRole('button').first().click();
    const getRouteParams = () => page.evaluate(() => window.plinthbook.navigationRef.getCurrentRoute().params);
    await expect.poll(async () => Object.values(await getRouteParams())).toContain(row.id);
    await expect(page.getByText(row[titleField]).filter({ visible: true }).first()).toBeVisible();
  }
});
