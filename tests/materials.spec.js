const { expect, test } = require('./support/fixtures');
const { createJpegFile } = require('./support/testImages');

let houseId, materialId, contactId;

const getTotals = async (app) => ({
  ...(await app.callService('getBudgetSummary', houseId)),
  ...(await app.callService('getMaterial', materialId)),
});
const addDelivery = (app, fields) =>
  app.callService('createDelivery', { houseId, materialId, contactId, qty: 50, ratePaise: 40_000, ...fields });
const openDashboard = (app) => app.pressButton(/Plot 27/);
const openMaterial = (app) => app.navigate('MaterialDetail', { houseId, materialId });

test.beforeEach(async ({ app }) => {
  houseId = (await app.callService('createHouse', { name: 'Plot 27' })).id;
  contactId = (await app.callService('createContact', { houseId, name: 'Marutham Cements', phone: '90000 00001' })).id;
});

test('acceptance 4: stock 10 at reorder level 12 warns, and a use of 11 is rejected', async ({ app }) => {
  await openDashboard(app);
  await app.pressButton('Materials');
  await app.pressButton('Add material');
  await app.selectChip('Cement');
  await app.fillInput('Stock on site', '10');
  await app.fillInput('Reorder level', '12');
  await app.pressButton('Save');
  await expect(app.getButton(/^Cement/)).toContainText(/Low.*10 bags/);
  await app.reload();
  await expect(app.getButton(/Plot 27/)).toContainText('Cement is low');
  await openDashboard(app);
  await app.pressButton(/Cement is low · 10 bags left/);
  await app.pressButton('Log use');
  await app.fillInput('Quantity used', '11');
  await app.pressButton('Save');
  await expect(app.content).toContainText('Cement stock on 7 Jan 2027 is 10 bags');
  await app.fillInput('Quantity used', '4');
  await app.pressButton('Save');
  await expect(app.getButton(/^Used/)).toContainText(/−4 bags.*6 bags left/);
});

test('a use or delivery before the opening stock asks whether that stock reflects it', async ({ app }) => {
  materialId = (await app.callService('createMaterial', { houseId, name: 'Cement', unit: 'bags', stock: 10 })).id;
  await openMaterial(app);
  await app.pressButton('Log use');
  await app.fillInput('Quantity used', '4');
  await app.setDate('Date', '5/1/2027');
  await app.pressButton('Save');
  await expect(app.dialog).toContainText('You entered 10 bags of Cement as on 7 Jan 2027');
  await app.pressButton('No, take it off: 6 bags now');
  await expect(app.getButton(/^Used/)).toContainText(/5 Jan 2027.*−4 bags.*6 bags left/);

  await app.pressButton('Add delivery');
  await app.fillInput('Quantity', '8');
  await app.fillInput('Rate', '400');
  await app.setDate('Date', '2/1/2027');
  await app.pressButton('Save');
  await expect(app.getButton('No, add it: 14 bags now')).toBeVisible();
  await app.pressButton('Yes: 6 bags now');
  await expect.poll(() => getTotals(app)).toMatchObject({ stock: 6, spentPaise: 320_000 });
});

test('a first delivery adds its material, stock, expense and bill photo, across a reload', async ({ app, page }) => {
  await openDashboard(app);
  await app.pressButton('Add delivery');
  await app.pressButton('Save');
  await expect(app.content).toContainText(/Choose a material.*Enter a number.*Enter an amount/);
  await app.pressButton(/^Material:/);
  await app.pressButton('River sand');
  await app.fillInput('Rate', '6,500');
  await app.fillInput('Quantity', '2.5');
  await expect(app.getInput('Amount')).toHaveValue('16,250');
  const file = await createJpegFile(page);
  await app.pressButton('Add bill photo');
  await app.chooseFiles('Take a photo', file);
  await expect(app.getButton('Bill photo 1')).toBeVisible();
  await app.reload();
  await app.pressButton('Save');
  await expect(page.getByText('River sand: 2.5 units in stock')).toBeVisible();

  await app.navigate('ExpenseList', { houseId });
  await app.pressButton(/River sand, 2.5 units/);
  await expect(app.getInput('Amount')).toHaveValue('16,250');
  await expect(app.getControl('radio', 'Sand')).toBeChecked();
  await expect(app.getButton('Bill photo 1')).toBeVisible();
});

test.describe('with a material', () => {
  test.beforeEach(async ({ app }) => {
    materialId = (await app.callService('createMaterial', { houseId, name: 'Cement', unit: 'bags', reorderLevel: 5 }))
      .id;
  });

  test('the dashboard warns at 3 days left and calls the last supplier, until archiving', async ({ app }) => {
    await addDelivery(app, { qty: 40 });
    await app.callService('createStockMove', { materialId, qty: -10 });
    await openDashboard(app);
    await app.pressButton('Call Marutham Cements');
    await expect.poll(async () => JSON.stringify(await app.listDeviceEvents('link'))).toContain('tel:+919000000001');
    await app.pressButton(/Cement is running out · 30 bags, about 3 days left/);
    await app.pressButton('No longer needed');
    await app.pressButton('Archive');
    await expect(app.getButton('Needed again')).toBeVisible();
    await app.pressButton('Back');
    await expect(app.getButton('Materials')).toBeVisible();
    await expect(app.content).not.toContainText('running out');
  });

  test('a supplier who holds an advance starts on credit, and an amount gives the rate', async ({ app }) => {
    await app.callService('createAdvance', { houseId, contactId, category: 'Cement', amountPaise: 500_000 });
    await openMaterial(app);
    await app.pressButton('Add delivery');
    await app.pressButton(/^Supplier:/);
    await app.pressButton(/^Marutham Cements/);
    await expect(app.getControl('radio', 'Pay later')).toBeChecked();
    await app.fillInput('Amount', '19,750');
    await app.fillInput('Quantity', '50');
    await expect(app.getInput('Rate')).toHaveValue('395');
    await app.pressButton('Save and add another');
    await expect(app.getInput('Amount')).toHaveValue('');
    await expect(app.getButton(/^Supplier:/)).toContainText('Marutham Cements');
    await expect(app.getControl('radio', 'Pay later')).toBeChecked();
    await app.pressButton('Close');
    await expect(app.getControl('group', 'Last rate: ₹395')).toBeVisible();
    expect(await getTotals(app)).toMatchObject({ stock: 50, spentPaise: 500_000, owedPaise: 1_475_000 });

    await app.callService('createAdvance', { houseId, contactId, category: 'Cement', amountPaise: 2_000_000 });
    await app.pressButton('Add delivery');
    await expect(app.getControl('radio', 'Paid now')).toBeChecked();
    await app.pressButton('Marutham Cements');
    await expect(app.getButton(/^Supplier:/)).toContainText('Marutham Cements');
    await expect(app.getControl('radio', 'Pay later')).toBeChecked();
  });

  test('a delivery that a contract covers drops its expense after a confirmation', async ({ app }) => {
    await app.callService('createSchedule', {
      houseId,
      contactId,
      title: 'Structure',
      category: 'Labour',
      totalPaise: 9_000_000,
    });
    await addDelivery(app);
    await openMaterial(app);
    await app.pressButton(/₹400 per bag/);
    await app.selectChip('In the contract');
    await app.pressButton('Save');
    await expect(app.dialog).toContainText('₹20,000 expense comes off');
    await app.pressButton('Change it');
    await expect.poll(() => getTotals(app)).toMatchObject({ stock: 50, spentPaise: 0, owedPaise: 9_000_000 });
  });

  test('a count stores the difference', async ({ app }) => {
    await addDelivery(app);
    await openMaterial(app);
    await app.pressButton('Count stock');
    await app.fillInput('Quantity on site', '47');
    await expect(app.content).toContainText('Your records show 50 bags, so 3 bags will be taken off');
    await app.pressButton('Save');
    await expect(app.getButton(/^Stock count/)).toContainText(/−3 bags.*47 bags left/);
  });

  test('deleting a delivery asks about its expense', async ({ app }) => {
    await app.navigate('DeliveryForm', { houseId, moveId: (await addDelivery(app)).id });
    await app.pressButton('Delete delivery');
    await app.pressButton('Delete only the delivery');
    await expect.poll(() => getTotals(app)).toMatchObject({ stock: 0, spentPaise: 2_000_000 });
  });

  test('deleting a purchase asks about its delivery', async ({ app }) => {
    const { purchaseId } = await addDelivery(app, { payment: 'Later' });
    await app.navigate('PurchaseForm', { houseId, purchaseId });
    await app.pressButton('Delete purchase');
    await app.pressButton('Delete both');
    await expect.poll(() => getTotals(app)).toMatchObject({ stock: 0, owedPaise: 0 });
  });

  test('deleting an expense cannot take a used delivery with it', async ({ app }) => {
    const { expenseId } = await addDelivery(app);
    await app.callService('createStockMove', { materialId, qty: -20 });
    await app.navigate('ExpenseForm', { houseId, expenseId });
    await app.pressButton('Delete expense');
    await app.pressButton('Delete both');
    await expect(app.dialog).toContainText('20 bags short');
    await app.pressButton('OK');
    expect(await getTotals(app)).toMatchObject({ stock: 30, spentPaise: 2_000_000 });
    await app.pressButton('Delete expense');
    await app.pressButton('Delete only the expense');
    await expect.poll(() => getTotals(app)).toMatchObject({ stock: 30, spentPaise: 0, supplier: { id: contactId } });
  });

  test('a Completed house is read-only and has no warning', async ({ app }) => {
    await addDelivery(app, { qty: 2 });
    await app.callService('completeHouse', { houseId, handoverDate: '2027-01-07' });
    const writeButtons = app.getButton(/^(Add|Log|Count|Edit|Delete|Save|No longer)/);
    await app.navigate('MaterialList', { houseId });
    await expect(app.content).toContainText('Left at handover');
    await expect(app.content).not.toContainText('Low');
    await expect(writeButtons).toHaveCount(0);
    await app.pressButton(/^Cement/);
    await expect(app.getControl('group', 'Average rate: ₹400')).toBeVisible();
    await expect(writeButtons).toHaveCount(0);
    await app.pressButton(/₹400 per bag/);
    await expect(app.getInput('Quantity')).not.toBeEditable();
    await expect(writeButtons).toHaveCount(0);
  });
});
