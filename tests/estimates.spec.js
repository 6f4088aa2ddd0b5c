const { expect, test } = require('./support/fixtures');

const HOUSE_FIELDS = { name: 'Plot 27', builtUpSqft: 1500, budgetPaise: 300000000 };

test('saves an estimate to a house, reopens it after a reload and deletes it', async ({ app }) => {
  const { id: houseId } = await app.callService('createHouse', HOUSE_FIELDS);
  await app.callService('createHouse', { name: 'Farm house' });
  await app.pressButton(/Plot 27/);
  await app.pressButton('Saved estimates');
  await app.pressButton('New estimate');
  await app.pressButton(/^Steel/);
  await app.fillInput('Steel per sq ft', '4.5');
  await app.pressButton('Save to house');
  await app.fillInput('Name', 'Two floors');
  await app.pressButton('Save');
  await app.pressButton('Back');
  await expect(app.getButton(/^Two floors/)).toContainText('6,750 kg');

  await app.callService('updateHouse', houseId, { builtUpSqft: 900 });
  await app.reload();
  await app.navigate('EstimateList', { houseId });
  await app.pressButton(/^Two floors/);
  await app.pressButton('Open in the calculator');
  await expect(app.getInput('Built-up area')).toHaveValue('1,500');
  await app.fillInput('Built-up area', '2000');
  await app.pressButton('Back');
  await expect(app.getControl('group', 'Result')).toContainText('6,750 kg');
  await app.pressButton('Delete estimate');
  await app.pressButton('Delete');
  await expect(app.content).toContainText('No saved estimates yet');
});

test('saves a cost before any house exists, starts a house from it and moves the estimate there', async ({ app }) => {
  await app.navigate('Calculator', { calculator: 'ConstructionCost' });
  await app.selectChip('Premium');
  await expect(app.getInput('Rate')).toHaveValue('3,100');
  await app.pressButton('Save to house');
  await app.pressButton('Save');
  await app.pressButton('Start a new house from this');
  await expect(app.getInput('Budget')).toHaveValue('34,10,000');
  await app.fillInput('House name', 'Plot 27');
  await app.pressButton('Save');
  await expect(app.getControl('group', 'Budget')).toContainText('₹34,10,000');

  await app.selectTab('Calculators');
  await app.pressButton('Saved estimates');
  await app.pressButton(/No house yet/);
  await app.pressButton('Rename or move');
  await app.pressButton(/^House:/);
  await app.pressButton(/^Plot 27/);
  await app.pressButton('Save');
  await app.pressButton('Back');
  await expect(app.getButton(/^Construction cost/)).toContainText('Plot 27');
});

test('shows the budget that a cost replaces, and offers none for a completed house', async ({ app }) => {
  const { id: houseId } = await app.callService('createHouse', HOUSE_FIELDS);
  await app.callService('createHouse', { name: 'Old home', builtUpSqft: 800, status: 'Completed' });
  const getBudgetPaise = async () => (await app.callService('getHouse', houseId)).budgetPaise;
  await app.navigate('Calculator', { calculator: 'ConstructionCost' });
  await app.pressButton('Use as the budget');
  await expect(app.dialog).toContainText('Budget now₹30,00,000New budget₹39,60,000');
  await app.pressButton('Cancel');
  expect(await getBudgetPaise()).toBe(300000000);
  await app.pressButton('Use as the budget');
  await app.pressButton('Replace');
  await expect.poll(getBudgetPaise).toBe(396000000);

  await app.pressButton(/^House:/);
  await app.pressButton(/^Old home/);
  await expect(app.getInput('Built-up area')).toHaveValue('800');
  await expect(app.getButton('Use as the budget')).toBeHidden();
});

test('shows the category budgets that a plan replaces', async ({ app }) => {
  const { id: houseId } = await app.callService('createHouse', HOUSE_FIELDS);
  await app.callService('saveCategoryBudgets', houseId, { Steel: 50000000 });
  await app.navigate('Calculator', { calculator: 'BudgetPlan' });
  await expect(app.getInput('Total budget')).toHaveValue('30,00,000');
  await app.pressButton('Use as category budgets');
  await expect(app.dialog).toContainText('SteelReplaces ₹5,00,000₹3,30,000');
  await app.pressButton('Replace');
  await app.navigate('CategoryBudgets', { houseId });
  await expect(app.getButton(/^Steel/)).toContainText('₹3,30,000');
});
