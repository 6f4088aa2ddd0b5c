// The steps of journey.spec.js up to the handover, by title. Each ends on the construction dashboard.
const { expect } = require('@playwright/test');
const { countPresses, downloadFile, expectTotals, goBackThrough, typeInFocusedInput } = require('./journeyDriver');
const { createJpegFile } = require('./testImages');

// The shutter and the confirmation belong to the system camera, so the page does not receive them.
const SYSTEM_CAMERA_PRESS_COUNT = 2;

const SHEET = [
  'Date,Particulars,Paid to,Amount',
  '14/12/26,Cement 100 bags,Marutham Cements,"Rs. 41,000/-"',
  ',Lorry hire,,"2,500"',
  '15/12/26,மணல்,,"16,500"',
  ',Total,,"60,000"',
].join('\r\n');

async function addContactByName(app, fieldName, contactName) {
  await app.pressButton(fieldName);
  await app.fillInput('Search or type a new name', contactName);
  await app.pressButton(`Add “${contactName}”`);
}

exports.CONSTRUCTION_STEPS = {
  'estimate: 1,000 sq ft × ₹2,000 + 10% = ₹22,00,000': async ({ app }) => {
    await app.selectTab('Calculators');
    await app.pressButton(/^Construction cost/);
    await app.fillInput('Built-up area', '1000');
    await app.fillInput('Rate', '2000');
    await app.pressButton('Start a new house from this');
    await app.fillInput('House name', 'Plot 27');
    await app.pressButton('Save');
    await expectTotals(app, { spent: '₹0', owed: '₹0', left: '₹22,00,000' });
  },

  'budget: ₹3,00,000 planned for steel, and ₹10,00,000 received': async ({ app }) => {
    await app.pressButton('Budget by category');
    await app.pressButton('Edit planned amounts');
    await app.fillInput('Steel', '3L');
    await app.pressButton('Save');
    await expect(app.content).toContainText('₹19,00,000 of the ₹22,00,000 budget is not planned yet');
    await goBackThrough(app, 'Plot 27');
    await app.pressButton(/^Money received/);
    await app.pressButton('Add money received');
    await app.fillInput('Amount', '10 lakh');
    await app.pressButton('Save');
    await goBackThrough(app, 'Plot 27');
  },

  'import: ₹41,000 + ₹2,500 + ₹16,500': async ({ app }) => {
    await app.pressButton('Expenses');
    await app.pressButton('Import a sheet');
    await app.chooseFiles('Choose a CSV file', { name: 'site.csv', mimeType: 'text/csv', buffer: Buffer.from(SHEET) });
    await app.pressButton('Import 3 expenses');
    await app.pressButton('See expenses');
    await expect(app.getControl('group', 'Total')).toContainText('3 expenses₹60,000');
    await goBackThrough(app, 'Plot 27');
    await expectTotals(app, { spent: '₹60,000', owed: '₹0', left: '₹21,40,000' });
    await app.pressButton('Work has started');
    await expect(app.getButton('Work has started')).toBeHidden();
  },

  'expense of ₹1,18,000 in 3 presses': async ({ app, page }) => {
    const pressCount = await countPresses(page, async () => {
      await app.pressButton('Add expense');
      await typeInFocusedInput({ app, page }, 'Amount', '118000');
      await app.selectChip('Cement');
      await app.pressButton('Save');
    });
    expect(pressCount).toBe(3);
    await expectTotals(app, { spent: '₹1,78,000', owed: '₹0', left: '₹20,22,000' });
  },

  'contract: ₹5,00,000 as an advance of ₹50,000 and 3 × ₹1,50,000': async ({ app }) => {
    await app.pressButton('Payments');
    await app.pressButton('Add contract');
    await addContactByName(app, 'Vendor: Choose', 'Vaigai Works');
    await app.fillInput('Agreed total', '5L');
    await app.fillInput('Advance paid', '50k');
    await app.pressButton('Split equally');
    await app.fillInput('Number of installments', '3');
    await app.pressButton('Choose the first date');
    await app.pressButton('12 Jan 2027');
    await app.pressButton('Save');
    await expect(app.getControl('group', 'Pending: ₹4,50,000')).toBeVisible();
    await goBackThrough(app, 'Payments', 'Plot 27');
    await expectTotals(app, { spent: '₹2,28,000', owed: '₹4,50,000', left: '₹15,22,000' });
  },

  'deliveries: 2.5 × ₹6,500 paid, and 50 × ₹400 on credit': async ({ app }) => {
    await app.pressButton('Add delivery');
    await app.pressButton(/^Material:/);
    await app.pressButton('River sand');
    await app.fillInput('Quantity', '2.5');
    await app.fillInput('Rate', '6500');
    await app.pressButton('Save');

    await app.pressButton('Add delivery');
    await app.pressButton(/^Material:/);
    await app.pressButton('Cement');
    await app.pressButton(/^Supplier:/);
    await app.pressButton(/^Marutham Cements/);
    await app.selectChip('Pay later');
    await app.fillInput('Quantity', '50');
    await app.fillInput('Rate', '400');
    await app.pressButton('Save');
    await expectTotals(app, { spent: '₹2,44,250', owed: '₹4,70,000', left: '₹14,85,750' });
  },

  'photo in 3 presses': async ({ app, page }) => {
    const file = await createJpegFile(page);
    const pressCount = await countPresses(page, () => app.chooseFiles('Add photo', file));
    expect(pressCount + SYSTEM_CAMERA_PRESS_COUNT).toBe(3);
    await expect(app.getButton('During photo · 7 Jan 2027')).toBeVisible();
    await goBackThrough(app, 'Plot 27');
  },

  'diary in 2 presses': async ({ app, page }) => {
    const pressCount = await countPresses(page, async () => {
      await app.pressButton('Add diary entry');
      await typeInFocusedInput({ app, page }, 'Work done', 'Plinth beam cast');
      await app.pressButton('Save');
    });
    expect(pressCount).toBe(2);
  },

  'wages: 2.5 × ₹900, less an advance of ₹1,000': async ({ app }) => {
    await app.pressButton('Add diary entry');
    await expect(app.getInput('Work done')).toHaveValue('Plinth beam cast');
    await app.pressButton('Count by trade');
    await app.pressButton('Masons');
    await app.fillInput('Number of Masons', '2.5');
    await app.fillInput('Daily wage of Masons', '900');
    await addContactByName(app, /^Masons paid to/, 'Mason team');
    for (const name of ['Save', 'Diary', 'Wages', /^Mason team/, 'Give advance']) await app.pressButton(name);
    await app.fillInput('Advance', '1000');
    for (const name of ['Mark paid', 'Settle wages', 'Settle']) await app.pressButton(name);
    await expect(app.dialog).toContainText('Pay ₹1,250 now?');
    await app.pressButton('Pay now');
    await app.pressButton('Mark paid');
    await goBackThrough(app, 'Wages', 'Diary', 'Plot 27');
    await expectTotals(app, { spent: '₹2,46,500', owed: '₹4,70,000', left: '₹14,83,500' });
  },

  'due of ₹1,50,000 in 2 presses': async ({ app, page }) => {
    const pressCount = await countPresses(page, async () => {
      await app.pressButton('Pay ₹1,50,000 to Vaigai Works');
      await app.pressButton('Mark paid');
    });
    expect(pressCount).toBe(2);
    await expectTotals(app, { spent: '₹3,96,500', owed: '₹3,20,000', left: '₹14,83,500' });
    await expect(app.getButton(/^Money in hand/)).toContainText('₹6,03,500');
  },

  'call in 1 press from the contact list': async ({ app, page }) => {
    for (const name of ['Contacts', /^Marutham Cements/, 'Edit contact']) await app.pressButton(name);
    await app.fillInput('Phone', '90000 00001');
    await app.pressButton('Save');
    await goBackThrough(app, 'Contacts');
    expect(await countPresses(page, () => app.pressButton('Call Marutham Cements'))).toBe(1);
    await expect.poll(() => app.listDeviceEvents('link')).toEqual(['tel:+919000000001']);
    await goBackThrough(app, 'Plot 27');
  },

  'report: 9 expenses that add up to spent': async ({ app, page }) => {
    await app.pressButton('Reports');
    await app.selectChip(/Every expense/);
    await app.selectChip('CSV');
    const lines = (await downloadFile({ app, page }, 'Share')).toString().trim().split('\r\n');
    const amounts = lines.slice(1).map((line) => Number(line.split(',').at(-1)));
    expect(amounts).toEqual([41000, 2500, 16500, 118000, 50000, 16250, 1000, 1250, 150000, 396500]);
    await goBackThrough(app, 'Plot 27');
  },
};
