const { expectAccessible } = require('./support/accessibility');
const { expect, test } = require('./support/fixtures');

const SHEET = [
  'Ground floor accounts',
  'Date,Particulars,Paid to,Amount,Mode',
  '3/4/26,Cement 100 bags,Marutham Cements,"Rs. 41,000/-",GPay',
  ',Lorry hire,,"2,500",Cash',
  '5/4/26,மணல்,முருகன் ஸ்டோர்ஸ்,"16,500",Cash',
  '6/4/26,Steel,,ask engineer,',
  ',Total,,"60,000",',
].join('\r\n');

let houseId;

const chooseSheet = (app, content) =>
  app.chooseFiles('Choose a CSV file', { name: 'accounts.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });

async function pickMapping(app, rowName, optionName) {
  await app.pressButton(rowName);
  await app.dialog.getByRole('button', { name: optionName, exact: true }).click();
  await expect(app.getButton(rowName)).toContainText(optionName);
}

test.beforeEach(async ({ app }) => {
  houseId = (await app.callService('createHouse', { name: 'Plot 27' })).id;
  await app.navigate('ExpenseList', { houseId });
  await app.pressButton('Import a sheet');
});

test('previews a sheet, imports it once, and finds nothing new in it afterwards', async ({ app, page }) => {
  await chooseSheet(app, SHEET);
  await expect(app.getControl('group', 'To import')).toContainText('3 expenses₹60,0003 Apr 2026 to 5 Apr 2026');
  await expect(app.content).toContainText('add up to the sheet’s own total');
  await expectAccessible(page);
  await app.pressButton(/^1 row cannot be read/);
  await expect(app.content).toContainText('Row 6: The amount “ask engineer”');
  await app.selectChip('Skipped (2)');
  await expect(app.content).toContainText('Row 7: A total of other rows');

  await app.pressButton('Import 3 expenses');
  await expect(app.getButton(/^Marutham Cements/)).toContainText('₹41,000 · 1 expense · New contact');
  await expectAccessible(page);
  await app.pressButton('See expenses');
  await expect(app.getControl('group', 'Total')).toContainText('3 expenses₹60,000');

  await app.pressButton('Import a sheet');
  await chooseSheet(app, SHEET);
  await expect(app.getButton('Nothing to import')).toBeDisabled();
  await expect(app.getControl('checkbox', /Already in the house/)).toHaveCount(3);
});

test('applies the owner’s corrections to rows, dates and categories', async ({ app, page }) => {
  await chooseSheet(app, SHEET);
  await app.getControl('checkbox', /^Cement/).click();
  await app.pressButton('Swap day and month');
  await expect(app.getControl('group', 'To import')).toContainText('2 expenses₹19,0004 Mar 2026 to 4 May 2026');
  await app.pressButton(/^1 row will go under Other/);
  await pickMapping(app, /Lorry hire/, 'Site work');
  await expectAccessible(page);
  await app.pressButton('Close');
  await app.pressButton('Keep checking');

  await app.pressButton('Import 2 expenses');
  await expect(app.getControl('group', 'Imported')).toContainText('₹19,000');
  expect((await app.callService('listExpenses', { houseId })).rows).toMatchObject([
    { date: '2026-05-04', categories: ['Sand'], vendorName: 'முருகன் ஸ்டோர்ஸ்' },
    { date: '2026-03-04', categories: ['SiteWork'], note: 'Lorry hire' },
  ]);
});

test('asks for the columns of a sheet that has no header', async ({ app, page }) => {
  await chooseSheet(app, '13/4/26;Sand;500\n14/4/26;Steel;900');
  await expect(app.content).toContainText('No date or amount column was found');
  await pickMapping(app, /^Column 1/, 'Date');
  await pickMapping(app, /^Column 3/, 'Amount paid');
  await pickMapping(app, /^Column 2/, 'Category');
  await expectAccessible(page);
  await app.selectChip('Rows');
  await expect(app.getControl('checkbox', /^Steel/)).toContainText('₹900');
  await expect(app.getButton('Import 2 expenses')).toBeEnabled();
});

test('undoes a past import after a restart, and says what goes with it', async ({ app, page }) => {
  await app.callService('createExpense', { houseId, category: 'Steel', amountPaise: 70000 });
  await chooseSheet(app, SHEET);
  await app.pressButton('Import 3 expenses');
  await expect(app.getButton('Undo import')).toBeVisible();
  await app.reload();

  await app.navigate('ExpenseImport', { houseId });
  await app.pressButton(/^accounts\.csv/);
  await app.pressButton('Undo import');
  await expect(app.dialog).toContainText('This deletes 3 expenses, ₹60,000 in all');
  await expect(app.dialog).toContainText('2 contacts');
  await app.pressButton('Undo');
  await expect(app.content).toContainText('No imports yet');
  await expectAccessible(page);
  expect(await app.callService('getSpentPaise', houseId)).toBe(70000);
});

test('keeps the preview when the write fails', async ({ app }) => {
  await chooseSheet(app, SHEET);
  await expect(app.getButton('Import 3 expenses')).toBeEnabled();
  await app.setDevice({ isDiskFull: true });
  await app.pressButton('Import 3 expenses');
  await expect(app.dialog).toContainText('out of space');
  await app.setDevice({ isDiskFull: false });
  await app.pressButton('OK');
  await app.pressButton('Import 3 expenses');
  await expect(app.getControl('group', 'Imported')).toContainText('₹60,000');
});

test('says how to save a file that is not UTF-8', async ({ app }) => {
  await chooseSheet(app, Buffer.from(`\uFEFF${SHEET}`, 'utf16le'));
  await expect(app.dialog).toContainText('save it as “CSV UTF-8”');
});

test('mounts only the visible rows of a long sheet', async ({ app, page }) => {
  await chooseSheet(app, `Date,Note,Amount\n${'13/4/26,Water tanker,900\n'.repeat(5000)}`);
  await expect(app.getControl('checkbox', /Row 2$/)).toBeChecked();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(50);
  await app.pressButton('Import 5,000 expenses');
  await expect(app.getControl('group', 'Imported')).toContainText('₹45,00,000');
});

test('offers to link the rows of a vendor who has a contract, and counts them before an undo', async ({ app }) => {
  const { id: contactId } = await app.callService('createContact', { houseId, name: 'Marutham Cements' });
  await app.callService('createSchedule', { houseId, contactId, totalPaise: 10000000 });
  await chooseSheet(app, SHEET);
  await app.pressButton('Import 3 expenses');
  await expect(app.getButton(/^Link expenses/)).toHaveCount(1);
  for (const buttonName of ['Link expenses of Marutham Cements', 'Tick all', 'Link 1'])
    await app.pressButton(buttonName);
  await expect(app.getButton('Undo import')).toBeVisible();
  await expect(app.getButton(/^Link expenses/)).toHaveCount(0);
  expect(await app.callService('getOwedPaise', houseId)).toBe(5900000);
  await app.pressButton('Undo import');
  await expect(app.dialog).toContainText('1 is now a payment on a contract or credit account');
});
