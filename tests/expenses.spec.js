const { expect, test } = require('./support/fixtures');
const { createJpegFile } = require('./support/testImages');

async function enterExpense(app, amountText, categoryLabel = 'Cement') {
  await app.fillInput('Amount', amountText);
  await app.selectChip(categoryLabel);
}

async function addBillPhoto(app, page, options) {
  const file = await createJpegFile(page, options);
  await app.pressButton('Add bill photo');
  await app.chooseFiles('Take a photo', file);
  await expect(app.getButton('Bill photo 1')).toBeVisible();
}

test('acceptance 2: an expense moves spent, cost per sq ft and percent used', async ({ app }) => {
  await app.pressButton('Add your first house');
  await app.fillInput('House name', 'Plot 27');
  await app.fillInput('Built-up area', '1,000');
  await app.fillInput('Budget', '20,00,000');
  await app.pressButton('Save');
  await app.pressButton('Add expense');
  await enterExpense(app, '1,18,000');
  await app.selectChip('18%');
  await expect(app.content).toContainText('One lakh eighteen thousand rupees');
  await expect(app.content).toContainText('₹1,00,000 + 18% = ₹1,18,000');
  await app.pressButton('Save');

  await expect(app.getControl('group', 'Budget')).toContainText(/5\.9% used.*₹1,18,000/);
  await expect(app.getControl('group', 'Cost per sq ft: ₹118')).toBeVisible();
  await app.reload();
  await expect(app.getButton(/Plot 27/)).toContainText(/₹1,18,000.*5\.9% used/);
});

test.describe('expense form', () => {
  let houseId;
  const listAmounts = async (app) =>
    (await app.callService('listExpenses', { houseId })).rows.map((row) => row.amountPaise);

  test.beforeEach(async ({ app }) => {
    houseId = (await app.callService('createHouse', { name: 'Plot 27' })).id;
    await app.pressButton(/Plot 27/);
    await app.pressButton('Expenses');
    await app.pressButton('Add expense');
  });

  test('acceptance 9: a denied camera offers Settings and the expense still saves', async ({ app }) => {
    await app.setDevice({ deniedPermissions: ['camera'] });
    await enterExpense(app, '500');
    await app.pressButton('Add bill photo');
    await app.pressButton('Take a photo');
    await expect(app.dialog).toContainText('needs the camera');
    await app.pressButton('Settings');
    await app.pressButton('Save');
    await expect(app.getButton(/^Cement/)).toContainText('₹500');
    expect(await app.listDeviceEvents('link')).toEqual(['app-settings:']);
  });

  test('explains each invalid amount and date beside its field', async ({ app, page }) => {
    await app.selectChip('Sand');
    const expectedMessages = {
      '': 'Enter an amount, like',
      0: 'above zero',
      '12,50': 'two ways',
      '101 cr': '₹100 crore',
    };
    for (const [amountText, expectedMessage] of Object.entries(expectedMessages)) {
      await app.fillInput('Amount', amountText);
      await app.pressButton('Save');
      await expect(page.getByRole('alert')).toContainText(expectedMessage);
    }
    await app.setDate('Date', '31/2/2026');
    await expect(app.dialog).toContainText('not a real date');
    expect(await listAmounts(app)).toEqual([]);
  });

  test('keeps each typed character while the amount is incomplete', async ({ app }) => {
    await app.getInput('Amount').pressSequentially('12,50,000.5');
    await expect(app.getInput('Amount')).toHaveValue('12,50,000.5');
    await app.selectChip('Cement');
    await app.pressButton('Save');
    await app.pressButton(/^Cement/);
    await expect(app.getInput('Amount')).toHaveValue('12,50,000.50');
    await app.pressButton('Save');
    await expect(app.getButton(/^Cement/)).toContainText('₹12,50,000.50');
  });

  test('a double tap on Save stores one expense', async ({ app }) => {
    await enterExpense(app, '4100');
    await app.getButton('Save').dblclick({ delay: 20 });
    await expect.poll(() => listAmounts(app)).toEqual([410000]);
    await app.reload();
    expect(await listAmounts(app)).toEqual([410000]);
  });

  test('a full disk keeps the form filled, and a later Save succeeds', async ({ app, page }) => {
    await app.setDevice({ isDiskFull: true });
    await enterExpense(app, '4100');
    await app.pressButton('Save');
    await expect(page.getByRole('alert')).toContainText('out of space');
    expect(await listAmounts(app)).toEqual([]);
    await app.setDevice({ isDiskFull: false });
    await app.pressButton('Save');
    await expect(app.getButton(/^Cement/)).toContainText('₹4,100');
  });

  test('a reload restores the unfinished form with its upright photo', async ({ app, page }) => {
    await enterExpense(app, '4100');
    await addBillPhoto(app, page, { width: 4000, height: 3000, orientation: 6 });
    await app.reload();
    await expect(app.getInput('Amount')).toHaveValue('4,100');
    await app.pressButton('Save');
    await expect(app.getButton(/Plot 27/)).toContainText('₹4,100');
    const { rows } = await app.callService('listExpenses', { houseId });
    expect(await app.callService('listAttachments', { expenseId: rows[0].id })).toMatchObject([
      { width: 1920, height: 2560 },
    ]);
  });

  test('Back asks before discarding, and a discarded form does not return', async ({ app, page }) => {
    await enterExpense(app, '4100');
    await page.keyboard.press('Escape');
    await app.pressButton('Keep editing');
    await app.pressButton('Cancel');
    await app.pressButton('Discard');
    await expect(app.content).toContainText('No expenses yet');
    expect(await app.callService('listDraftRoutes')).toEqual([]);
  });

  test('a missing photo shows a placeholder and can be removed', async ({ app, page }) => {
    await enterExpense(app, '4100');
    await addBillPhoto(app, page);
    await app.pressButton('Save');
    await page.evaluate(() => window.plinthbook.adapters.files.remove('file:///documents/media'));
    await app.pressButton(/^Cement/);
    await expect(page.getByLabel('Missing file')).toBeVisible();
    await app.pressButton('Bill photo 1');
    await app.pressButton('Remove');
    await app.pressButton('Remove');
    await expect(app.getButton('Add bill photo')).toBeVisible();
    await expect(app.getButton('Bill photo 1')).toHaveCount(0);
  });

  test('a split bill is listed and deleted as one', async ({ app }) => {
    await enterExpense(app, '10000');
    await app.pressButton(/^More/);
    await app.getControl('switch', /^Split/).click();
    await app.getInput('Part amount').first().fill('6000');
    await app.pressButton('Use the remaining ₹4,000');
    await app.pressButton('Category: Choose');
    await app.fillInput('Search', 'tmt');
    await app.pressButton('Steel');
    await app.pressButton('Save');
    await expect(app.getButton(/^Cement, Steel/)).toContainText('₹10,000');

    await app.pressButton('Category: All');
    await app.pressButton('Steel');
    await expect(app.getControl('group', 'Total')).toContainText('₹4,000');
    await app.pressButton(/^Steel/);
    await app.pressButton('Delete expense');
    await app.pressButton('Delete');
    await expect.poll(() => listAmounts(app)).toEqual([]);
  });

  test('Save and add another offers the vendor as a chip, and Repeat warns of a duplicate', async ({ app }) => {
    await enterExpense(app, '1180', 'Steel');
    await app.selectChip('18%');
    await app.pressButton('Paid to: Choose');
    await app.fillInput(/new name/, 'Marutham Cements');
    await app.pressButton('Add “Marutham Cements”');
    await expect(app.getButton('Paid to: Marutham Cements')).toBeVisible();
    await app.pressButton('Save and add another');

    await app.pressButton('Marutham Cements');
    await expect(app.getControl('radio', 'Steel')).toBeChecked();
    await expect(app.getControl('radio', '18%')).toBeChecked();
    await app.fillInput('Amount', '-590');
    await app.pressButton('Save');
    await expect(app.getControl('group', 'Total')).toContainText('₹590');

    await app.pressButton(/₹1,180/);
    await app.pressButton('Repeat');
    await expect(app.getControl('heading', 'Add expense')).toBeVisible();
    await app.pressButton('Save');
    await app.pressButton('Save anyway');
    await expect(app.getControl('group', 'Total')).toContainText('₹1,770');
  });

  test.describe('at 00:30 in Asia/Kolkata', () => {
    test.use({ currentTime: '2026-04-01T00:30:00+05:30' });

    test('dates the expense on the local day', async ({ app }) => {
      await enterExpense(app, '500');
      await app.pressButton('Save');
      await expect(app.content).toContainText('Today, 1 Apr 2026');
    });
  });

  test.describe('in America/Los_Angeles', () => {
    test.use({ timezoneId: 'America/Los_Angeles' });

    test('keeps the day that was picked in the calendar', async ({ app }) => {
      await enterExpense(app, '500');
      await app.pressButton(/^Date:/);
      await app.pressButton('Previous month');
      await app.pressButton('1 Dec 2026');
      await app.pressButton('Save');
      await expect(app.getControl('heading', '1 Dec 2026')).toBeVisible();
    });
  });
});
