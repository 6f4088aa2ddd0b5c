const { expect, test } = require('./support/fixtures');
const { expectScheduled } = require('./support/notificationDriver');

let houseId;
let vendor;

const getSummary = (app) => app.callService('getBudgetSummary', houseId);
const expectFigure = (app, name) => expect(app.getControl('group', name)).toBeVisible();

function addContract(app, fields) {
  const installments = [{ label: 'Roof slab', amountPaise: 6000000, dueDate: '2027-01-04' }];
  return app.callService('createSchedule', { ...vendor, totalPaise: 10000000, installments, ...fields });
}

async function startContract(app, totalText, advanceText) {
  await app.pressButton('Payments');
  await app.pressButton('Add contract');
  await app.pressButton('Vendor: Choose');
  await app.dialog.getByRole('button', { name: 'Vaigai Traders' }).click();
  await app.fillInput('Agreed total', totalText);
  await app.fillInput('Advance paid', advanceText);
}

async function enterBill(app, amountText, categoryLabel, switchName) {
  await app.pressButton('Add expense');
  await app.fillInput('Amount', amountText);
  await app.pressButton('All 19');
  await app.dialog.getByRole('button', { name: categoryLabel }).click();
  await app.pressButton('Paid to: Choose');
  await app.dialog.getByRole('button', { name: 'Vaigai Traders' }).click();
  if (switchName) {
    await app.pressButton(/^More/);
    await app.getControl('switch', switchName).click();
  }
  await app.pressButton('Save');
}

async function payAmount(app, buttonName, amountText) {
  await app.pressButton(buttonName);
  await app.fillInput('Amount', amountText);
  await app.pressButton('Mark paid');
}

test.beforeEach(async ({ app }) => {
  houseId = (await app.callService('createHouse', { name: 'Plot 27', budgetPaise: 200000000 })).id;
  vendor = { houseId, contactId: (await app.callService('createContact', { houseId, name: 'Vaigai Traders' })).id };
  await app.pressButton(/Plot 27/);
});

test('a contract is paid in parts, and deleting a payment restores its installment and reminder', async ({ app }) => {
  await startContract(app, '5,00,000', '50,000');
  await app.pressButton('Split equally');
  await app.fillInput('Number of installments', '3');
  await app.pressButton('Choose the first date');
  await app.pressButton('20 Jan 2027');
  await app.pressButton('Save');
  await payAmount(app, 'Mark paid: Installment 1', '1,00,000');
  await payAmount(app, 'Pay a sum', '80,000');

  await expectFigure(app, 'Pending: ₹2,70,000');
  await expect(app.getControl('group', 'Installment 1')).toContainText('Paid₹1,50,000on 7 Jan 2027');
  await expect(app.getControl('group', 'Installment 2')).toContainText('₹1,20,000 left of ₹1,50,000Due 20 Feb 2027');
  expect(await getSummary(app)).toMatchObject({ spentPaise: 23000000 });
  const laterReminder = { body: '₹1,50,000 · Due 20 Mar 2027 · Installment 3 · Plot 27' };
  await expectScheduled(app, [{ body: '₹1,20,000 · Due 20 Feb 2027 · Installment 2 · Plot 27' }, laterReminder]);

  await app.pressButton(/^Payment.*₹80,000/);
  await app.pressButton('Delete expense');
  await app.pressButton('Delete');
  await expect(app.getControl('group', 'Installment 1')).toContainText('₹50,000 left of ₹1,50,000');
  await expectScheduled(app, [
    { body: '₹50,000 · Due 20 Jan 2027 · Installment 1 · Plot 27', fireTimeMs: Date.parse('2027-01-17T09:00+05:30') },
    { body: '₹1,50,000 · Due 20 Feb 2027 · Installment 2 · Plot 27' },
    laterReminder,
  ]);
});

test('a lump sum is split over two bills on credit, and a return lowers what is owed', async ({ app }) => {
  await enterBill(app, '82,000', 'Cement', /^Pay later/);
  await enterBill(app, '1,18,000', 'Steel', /^Pay later/);
  await expectFigure(app, 'Still owed: ₹2,00,000');
  await app.pressButton('Payments');
  await app.pressButton(/^Vaigai Traders/);
  await payAmount(app, 'Pay a sum', '1,50,000');
  await expectFigure(app, 'Pending: ₹50,000');

  await app.pressButton('More actions');
  await app.pressButton('Add a return or discount');
  await app.fillInput('Amount', '4,100');
  await app.pressButton('Save');
  await expectFigure(app, 'Pending: ₹45,900');
  await app.pressButton('Back');
  await expect(app.getControl('heading', 'Payments')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.content).toContainText('Cement₹82,000Steel₹68,000');
  await expectFigure(app, 'Left after dues: ₹18,04,100');
});

test('a purchase uses up an advance without adding to spent', async ({ app }) => {
  await enterBill(app, '50,000', 'Bricks and blocks', /^Advance/);
  await enterBill(app, '47,500', 'Bricks and blocks');
  await app.pressButton(/^Take it from the advance/);
  await app.pressButton('Contacts');
  await expect(app.getButton(/^Vaigai Traders/)).toContainText('₹2,500 advance with vendor');
  expect(await getSummary(app)).toMatchObject({ spentPaise: 5000000, owedPaise: 0 });
});

test('an overdue payment is settled from the dashboard in two taps, once despite a double tap', async ({ app }) => {
  await addContract(app);
  await app.pressButton('Back');
  await app.pressButton(/1 payment overdue/);
  await expect(app.content).toContainText('Overdue by 3 days');
  await app.pressButton('Pay ₹60,000 to Vaigai Traders');
  await app.getButton('Mark paid').dblclick({ delay: 20 });
  await expect.poll(() => getSummary(app)).toMatchObject({ spentPaise: 6000000, owedPaise: 4000000 });
  await app.reload();
  expect(await getSummary(app)).toMatchObject({ spentPaise: 6000000 });
});

test('an expense for a vendor with a balance asks what it is, and can be linked later', async ({ app }) => {
  await app.callService('createPurchase', { ...vendor, category: 'Steel', amountPaise: 10000000 });
  await enterBill(app, '10,000', 'Cement');
  await app.pressButton(/^Towards the balance.*₹90,000 owed/);
  await app.pressButton('Count it like the bills');
  await expect(app.content).toContainText('Steel₹10,000');

  await enterBill(app, '5,000', 'Cement');
  await app.pressButton(/^New purchase or extra work/);
  await expectFigure(app, 'Still owed: ₹90,000');
  await app.pressButton('Expenses');
  await app.pressButton(/^Cement/);
  await app.pressButton('Counts as: New purchase or extra work');
  await app.pressButton(/^Towards the balance/);
  await app.pressButton('Save');
  await expect.poll(() => getSummary(app)).toMatchObject({ spentPaise: 1500000, owedPaise: 8500000 });
});

test('too high an advance is explained, and too high installments get two offers in order', async ({ app, page }) => {
  await startContract(app, '1,00,000', '');
  await app.pressButton('Split by stage');
  await app.fillInput('Advance paid', '2,00,000');
  await app.pressButton('Save');
  await expect(page.getByRole('alert')).toContainText('Lower the advance or raise the total');

  await app.fillInput('Advance paid', '20,000');
  await app.pressButton('Save');
  await app.pressButton('Keep them as they are');
  await expect(app.getButton('Raise the total to ₹1,20,000')).toBeVisible();
  await app.pressButton('Go back');
  await app.pressButton('Save');
  await app.pressButton('Take the advance off them');
  await expect(app.getControl('group', 'After roof slab')).toContainText('₹20,000');

  await app.pressButton('Add installment');
  await app.fillInput('Amount', '5,000');
  await app.pressButton('Save');
  await app.pressButton('Raise the total to ₹1,05,000');
  await expectFigure(app, 'Pending: ₹85,000');
});

test('a new contract takes over the expenses that are already entered', async ({ app }) => {
  for (const amountPaise of [1000000, 2500000]) {
    await app.callService('createExpense', { ...vendor, category: 'Labour', amountPaise });
  }
  await startContract(app, '', '10,000');
  await app.pressButton(/^More/);
  await app.fillInput('Quantity', '1,000.5');
  await app.fillInput('Rate per unit', '100');
  await app.pressButton('Save');
  await app.pressButton('Yes, that is the advance');
  await app.getControl('checkbox', /₹25,000/).click();
  await app.pressButton('Link 1');
  await expectFigure(app, 'Pending: ₹65,050');
  expect(await getSummary(app)).toMatchObject({ spentPaise: 3500000 });
});

test('editing a contract reorders its installments and keeps their payments', async ({ app }) => {
  const installments = ['Plinth', 'Slab', 'Walls'].map((label) => ({ label, amountPaise: 3000000 }));
  const { id: scheduleId } = await addContract(app, { installments });
  await app.navigate('ScheduleDetail', { houseId, scheduleId });
  await payAmount(app, 'Mark paid: Slab', '30,000');
  await app.pressButton('Edit contract');
  await app.getButton('Move up').last().click();
  await app.getButton('Remove').first().click();
  await app.pressButton('Save');
  await expect(app.content).toContainText('2 installments₹60,000');
  expect((await app.callService('getSchedule', scheduleId)).installments).toMatchObject([
    { label: 'Walls', status: 'Due' },
    { label: 'Slab', status: 'Paid' },
  ]);
});

test('the proposed split can be changed, and a refund returns the excess', async ({ app }) => {
  const { scheduleId } = await app.callService('createPurchase', { ...vendor, category: 'Steel', amountPaise: 800000 });
  await app.navigate('PaymentForm', { houseId, scheduleId });
  await app.fillInput('Amount', '10,000');
  await app.pressButton('Change the split');
  await app.pressButton('Category: Steel');
  await app.pressButton('Fabrication');
  await app.pressButton('Mark paid');
  await enterBill(app, '2,000', 'Fabrication', /^This is a refund/);
  await app.pressButton(/^Advance returned.*nothing owed/);
  await expect(app.content).toContainText('Fabrication₹8,000');
  expect(await app.callService('getSchedule', scheduleId)).toMatchObject({ pendingPaise: 0, excessPaise: 0 });
});

test('a completed house offers only paying, correcting, moving a date and settling', async ({ app }) => {
  const { id: scheduleId } = await addContract(app, { advancePaise: 100000 });
  await app.callService('completeHouse', { houseId });
  await app.navigate('ScheduleDetail', { houseId, scheduleId });
  await app.pressButton('Move date: Roof slab');
  await app.pressButton('25 Jan 2027');
  await expect(app.getButton(/^(Add installment|Edit contract)$/)).toHaveCount(0);
  await payAmount(app, 'Mark paid: Roof slab', '1,000');
  await app.pressButton(/^Payment/);
  await app.fillInput('Amount', '10,000');
  await app.pressButton('Save');
  await expect(app.getControl('group', 'Roof slab')).toContainText('₹50,000 left of ₹60,000Due 25 Jan 2027');

  await app.pressButton(/^Advance/);
  await expect(app.getInput('Amount')).not.toBeEditable();
  await app.pressButton('Close');
  await app.pressButton('More actions');
  await expect(app.dialog).not.toContainText(/Add|Link|Delete/);
  await app.pressButton('Settle in full');
  await app.pressButton('Settle');
  await expectFigure(app, 'Pending: ₹0');
  await expect(app.getButton('Pay a sum')).toHaveCount(0);
});
