const { expect, test } = require('./support/fixtures');

let addExpense;

test.beforeEach(async ({ app }) => {
  const house = await app.callService('createHouse', { name: 'Plot 27', budgetPaise: 100000000 });
  addExpense = (amountPaise) => app.callService('createExpense', { houseId: house.id, category: 'Steel', amountPaise });
  await addExpense(89999999);
  await app.pressButton(/Plot 27/);
});

test('warns from 90% of the budget and above 100%, to the paisa', async ({ app }) => {
  await expect(app.getControl('group', 'Budget')).toContainText('₹8,99,999.99');
  await expect(app.content).not.toContainText('of the budget is used');
  await addExpense(1);
  await expect(app.content).toContainText('90% or more of the budget is used');
  await addExpense(10000001);
  await expect(app.content).toContainText('Over the budget by ₹0.01');
});

test('compares category budgets with spending and with the budget', async ({ app }) => {
  await app.pressButton('Budget by category');
  await app.pressButton('Edit planned amounts');
  await app.fillInput('Steel', '8L');
  await app.pressButton('Save');
  await expect(app.getButton(/^Steel/)).toContainText('₹99,999.99 over');
  await expect(app.content).toContainText('₹2,00,000 of the ₹10,00,000 budget is not planned yet');
});

test('shows money in hand once money is received', async ({ app }) => {
  await app.pressButton(/^Money received/);
  await app.pressButton('Add money received');
  await app.fillInput('Amount', '10 lakh');
  await app.pressButton('Save');
  await app.pressButton('Back');
  await expect(app.getButton(/^Money in hand/)).toContainText('₹1,00,000.01');
});

test('keeps the Short currency display after a reload', async ({ app }) => {
  await app.selectTab('Settings');
  await app.selectChip('₹12.35L');
  await app.reload();
  await expect(app.getButton(/Plot 27/)).toContainText('₹9.00L');
});
