const { expect, test } = require('./support/fixtures');
const { createJpegFile } = require('./support/testImages');

let houseId, contactId;

function addWageDay(app) {
  const crews = [{ trade: 'Mason', workers: 2, ratePaise: 90000, contactId }];
  return app.callService('createDiaryEntry', { houseId, crews });
}

test.beforeEach(async ({ app }) => {
  houseId = (await app.callService('createHouse', { name: 'Plot 27', startDate: '2026-03-01' })).id;
  contactId = (await app.callService('createContact', { houseId, name: 'Vaigai Works' })).id;
  await app.pressButton(/Plot 27/);
});

test('acceptance 7: a completed house moves to Home, and its construction record is read-only', async ({ app }) => {
  const expense = await app.callService('createExpense', { houseId, category: 'Sand', amountPaise: 11800000 });
  await app.callService('createPurchase', { houseId, contactId, category: 'Cement', amountPaise: 200000 });
  await app.pressButton('Mark Completed');
  await expect(app.getControl('group', 'Final cost')).toContainText('₹1,20,000');
  await expect(app.getControl('group', 'Still owed by vendor')).toContainText('Vaigai Works₹2,000');
  await app.setDate('Handover date', '28/2/2026');
  await app.pressButton('Mark Completed');
  await expect(app.content).toContainText('Handover cannot be before the start date, 1 Mar 2026');
  await app.setDate('Handover date', '5/1/2027');
  await app.pressButton('Mark Completed');

  await expect(app.getButton('Maintenance')).toBeVisible();
  expect(await app.callService('getHouse', houseId)).toMatchObject({ status: 'Completed', handoverDate: '2027-01-05' });
  await app.pressButton('Back');
  await app.selectTab('Building');
  await expect(app.getButton(/Plot 27/)).toBeHidden();
  await app.selectTab('Home');
  await app.pressButton(/Plot 27/);
  await app.pressButton(/^Construction record/);
  await expect(app.content).toContainText('Read-only');
  await expect(app.getButton(/^(Add expense|Mark Completed)$/)).toHaveCount(0);
  await app.navigate('ExpenseForm', { houseId, expenseId: expense.id });
  await expect(app.getButton(/^Date:/)).toBeDisabled();
  await expect(app.getButton('Save')).toBeHidden();
});

test('wages are settled and an After photo is added from the confirmation', async ({ app, page }) => {
  await addWageDay(app);
  await app.pressButton('Mark Completed');
  await expect(app.content).toContainText('Add After photos first');
  await app.chooseFiles('Add an After photo', [await createJpegFile(page)]);
  await expect.poll(() => app.callService('countPhotos', { houseId })).toBe(1);
  await app.pressButton('Back');
  await expect(app.content).toContainText('1 After photo');

  await app.getControl('group', 'Unsettled wages').getByRole('button').click();
  for (const buttonName of ['Settle wages', 'Settle', 'Later', 'Back']) await app.pressButton(buttonName);
  await expect(app.getControl('group', 'Still owed by vendor')).toContainText('₹1,800');
  await expect(app.getControl('group', 'Unsettled wages')).toBeHidden();
});

test('Edit house completes through the confirmation, and says what reopening hides', async ({ app }) => {
  await app.pressButton('Edit house');
  await app.fillInput('City', 'Madurai');
  await app.selectChip('Completed');
  await app.pressButton('Save');
  await expect(app.getControl('group', 'Final cost')).toBeVisible();
  expect(await app.callService('getHouse', houseId)).toMatchObject({ city: 'Madurai', status: 'UnderConstruction' });
  await app.setDate('Handover date', '5/1/2027');
  await app.pressButton('Mark Completed');
  await expect(app.getButton('Maintenance')).toBeVisible();

  await app.callService('createParkingSlot', { houseId, label: 'Portico' });
  await app.pressButton('Edit house');
  await app.selectChip('Under construction');
  await app.pressButton('Save');
  await expect(app.dialog).toContainText('until you mark it Completed again: • 1 parking slot');
  await app.pressButton('Not now');
  expect(await app.callService('getHouse', houseId)).toMatchObject({ status: 'Completed' });
  await app.pressButton('Save');
  await app.pressButton('Reopen');
  await expect(app.getButton('Add expense')).toBeVisible();
  await app.pressButton('Mark Completed');
  await expect(app.getButton('Handover date: 5 Jan 2027')).toBeVisible();
});

test('Coming up offers dated and undated construction dues until they are paid', async ({ app }) => {
  const installments = [{ dueDate: '2027-01-04', amountPaise: 6000000 }];
  await app.callService('createSchedule', { houseId, contactId, totalPaise: 10000000, installments });
  await app.pressButton('Mark Completed');
  await expect(app.getControl('group', 'Final cost')).toBeVisible();
  await app.pressButton('Mark Completed');

  const comingUp = app.getControl('group', 'Coming up');
  await expect(comingUp).toContainText('Still owed for construction₹1,00,000');
  for (const expectedText of ['₹60,000Overdue', '₹40,000No date']) {
    await expect(comingUp).toContainText(expectedText);
    await app.pressButton('Pay: Vaigai Works');
    await app.pressButton('Mark paid');
  }
  await expect(comingUp).toContainText('Nothing is due');
  await expect(comingUp).not.toContainText('Still owed');
  await expect(app.content).toContainText('Built for ₹1,00,000');
});
