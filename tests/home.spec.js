const { expect, test } = require('./support/homeFixtures');

const OVERDUE_SERVICE = { category: 'Plumbing', date: '2026-10-01', nextServiceDate: '2027-01-01', costPaise: 50_000 };

test('Done opens a filled-in entry that closes the service and plans the next', async ({ app, page, houseId }) => {
  await app.callService('createMaintenanceEntry', { houseId, ...OVERDUE_SERVICE });
  await expect(app.getButton(/^Plumbing service/)).toContainText('Overdue');
  await app.pressButton('Done: Plumbing service');
  await expect(app.getButton('Next service: 7 Apr 2027')).toBeVisible();
  await app.setDate('Next service', '6/1/2027');
  await app.pressButton('Save');
  await expect(page.getByRole('alert')).toContainText('The next service cannot be before this one');
  await app.selectChip('6 months');
  await app.pressButton('Save');

  await expect(app.getControl('group', 'Maintenance: ₹1,000')).toBeVisible();
  await app.pressButton('See the year ahead');
  await expect(app.getButton(/^Plumbing service/)).toContainText('Due 7 Jul 2027');
});

test('a later entry asks whether it was the open service, which can also be dismissed', async ({ app, houseId }) => {
  await app.callService('createMaintenanceEntry', { houseId, ...OVERDUE_SERVICE });
  await app.callService('createMaintenanceEntry', { houseId, ...OVERDUE_SERVICE, category: 'Painting' });
  await app.pressButton('Maintenance');
  for (const [answer, expectedCount] of Object.entries({ 'No, that is still due': 2, 'Yes, this was it': 1 })) {
    await app.pressButton('Add service or repair');
    await app.selectChip('Plumbing');
    await app.pressButton('Save');
    await expect(app.dialog).toContainText('Was this the service due on 1 Jan 2027?');
    await app.pressButton(answer);
    await expect(app.getButton(/^Done:/)).toHaveCount(expectedCount);
  }
  await app.pressButton(/^Painting.*Overdue/);
  await app.pressButton('Dismiss');
  await expect(app.dialog).toBeHidden();
  await expect(app.getButton(/^Done:/)).toHaveCount(0);
});

test('a saved service offers its next one, and its vendor as a chip', async ({ app, houseId }) => {
  const { id: contactId } = await app.callService('createContact', { houseId, name: 'Aruvi' });
  await app.callService('createMaintenanceEntry', { houseId, contactId, ...OVERDUE_SERVICE });
  await app.pressButton('Maintenance');
  await app.pressButton(/^Plumbing.*1 Oct 2026/);
  await app.fillInput('Cost', '900');
  await app.pressButton('Mark the next service done (due 1 Jan 2027)');
  await app.pressButton('Discard');
  await expect(app.getButton('Next service: 7 Apr 2027')).toBeVisible();
  await app.pressButton('Save');
  await expect(app.getButton(/^Plumbing.*1 Oct 2026/)).toContainText('₹500');
  await expect(app.getButton(/^Plumbing service/)).toContainText('Due 7 Apr 2027');

  await app.pressButton('Add service or repair');
  await app.pressButton('Aruvi');
  await expect(app.getControl('radio', 'Plumbing')).toBeChecked();
  await expect(app.getButton('Done by: Aruvi')).toBeVisible();
});

test('Renew starts the next AMC the day after the last one ends', async ({ app }) => {
  await app.pressButton('Maintenance');
  await app.selectChip('AMCs');
  await app.pressButton('Add AMC');
  await app.fillInput('Provider', 'Lift Care');
  await app.fillInput('Amount', '12k');
  await app.setDate('Starts', '15/1/2026');
  await app.pressButton('Save');
  await app.pressButton('Back');

  await expect(app.getButton(/^Lift Care AMC/)).toContainText('Ends 14 Jan 2027');
  await app.pressButton(/^Lift Care AMC/);
  await app.pressButton(/^Open the AMC/);
  await app.pressButton('Renew this AMC');
  await expect(app.getButton('Starts: 15 Jan 2027')).toBeVisible();
  await app.pressButton('Cancel');
  await app.pressButton('Renew: Lift Care AMC');
  await expect(app.getButton('Starts: 15 Jan 2027')).toBeVisible();
  await expect(app.getButton('Ends: 14 Jan 2028')).toBeVisible();
  await expect(app.getInput('Amount')).toHaveValue('12,000');
  await app.pressButton('Save');
  await expect(app.getControl('group', 'Coming up')).toContainText('Nothing is due');
});

test('an expected bill is entered, paid and counted, and the next one can be skipped', async ({ app }) => {
  await app.pressButton('Utility bills');
  await app.selectChip('Connections');
  await app.pressButton('Add connection');
  await app.selectChip('1 month');
  await app.setDate('First due date', '31/1/2027');
  await app.pressButton('Save');
  await app.pressButton(/^Electricity.*Every month/);
  await app.pressButton(/Expected 28 Feb 2027/);
  await app.pressButton('Skip this bill');
  await expect(app.getButton('Undo skipping 28 Feb 2027')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getButton('Add connection')).toBeVisible();
  await app.pressButton('Back');

  await app.pressButton('Enter: Electricity bill');
  await app.fillInput('Amount', '3,240');
  await app.pressButton('Save');
  await app.pressButton('Pay: Electricity bill');
  await app.pressButton('Today');
  await expect(app.getControl('group', 'Utility bills: ₹3,240')).toBeVisible();
  await app.pressButton('See the year ahead');
  await expect(app.getButton(/^Electricity bill/).first()).toContainText('Expected 31 Mar 2027');
});

test('a second bill for one period gets a warning, and the chart shows both', async ({ app, houseId }) => {
  const { id: connectionId } = await app.callService('createUtilityConnection', { houseId, label: 'Ground floor' });
  for (const month of ['2026-10', '2026-12']) {
    const period = { periodStart: `${month}-01`, periodEnd: `${month}-31`, dueDate: `${month}-31` };
    await app.callService('createUtilityBill', { houseId, connectionId, ...period, amountPaise: 90_000, units: 150 });
  }
  await app.pressButton('Utility bills');
  await app.pressButton('Add bill');
  await app.pressButton('Electricity · Ground floor');
  await app.fillInput('Amount', '0');
  await app.fillInput('Units used', '20.5');
  await app.pressButton('Save');
  await expect(app.dialog).toContainText('You entered ₹900 for Dec 2026');
  await app.pressButton('Save anyway');

  await expect(app.getControl('img', 'Dec 2026: ₹900')).toBeVisible();
  await app.selectChip('Units');
  await expect(app.getControl('img', 'Dec 2026: 170.5 units')).toBeVisible();
});

test('invalid units can be corrected after a change to a type without units', async ({ app, houseId }) => {
  await app.navigate('UtilityBillForm', { houseId });
  await app.fillInput('Amount', '3600');
  await app.fillInput('Units used', '1,2');
  await app.selectChip('Society');
  await app.pressButton('Save');
  await app.fillInput('Units used', '');
  await app.pressButton('Save');
  await expect(app.getButton('Pay: Society charges')).toBeVisible();
});

test('adds, edits and deletes a parking slot', async ({ app }) => {
  await app.pressButton('Parking');
  await app.pressButton('Add parking slot');
  await app.fillInput('Slot', 'Portico');
  await app.fillInput('Vehicle number', 'tn 00 aa 0001');
  await app.pressButton('Save');
  await app.pressButton(/^Portico/);
  await app.selectChip('Bike');
  await app.pressButton('Save');
  await app.pressButton(/Bike · TN 00 AA 0001/);
  await app.pressButton('Delete parking slot');
  await app.pressButton('Delete');
  await expect(app.content).toContainText('No parking slots yet');
});

test('the construction record opens read-only', async ({ app }) => {
  await app.pressButton(/^Construction record/);
  await expect(app.content).toContainText('Read-only');
  await expect(app.getButton('Add expense')).toBeHidden();
});
