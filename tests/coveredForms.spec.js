// A reminder opens a schedule above any form, so the records that the form holds can change while it is covered.
const { expect, test } = require('./support/fixtures');
const { goBackThrough } = require('./support/journeyDriver');

let houseId, contactId, scheduleId;

const getSummary = (app) => app.callService('getBudgetSummary', houseId);

async function enterLinkedExpense(app) {
  await app.pressButton('Add expense');
  await app.fillInput('Amount', '5,000');
  await app.selectChip('Cement');
  await app.pressButton('Paid to: Choose');
  await app.dialog.getByRole('button', { name: 'Vaigai Works' }).click();
  await app.pressButton(/^Counts as:/);
  await app.pressButton(/^Towards the balance/);
}

test.beforeEach(async ({ app }) => {
  houseId = (await app.callService('createHouse', { name: 'Plot 27' })).id;
  contactId = (await app.callService('createContact', { houseId, name: 'Vaigai Works' })).id;
  const installments = [{ label: 'Roof slab', amountPaise: 6_000_000, dueDate: '2027-01-04' }];
  const contract = { houseId, contactId, totalPaise: 10_000_000, installments };
  scheduleId = (await app.callService('createSchedule', contract)).id;
  await app.pressButton(/Plot 27/);
});

test('a payment form asks before it repeats a payment that was recorded above it', async ({ app }) => {
  await app.pressButton('Pay ₹60,000 to Vaigai Works');
  await expect(app.getInput('Amount')).toHaveValue('60,000');
  await app.navigate('ScheduleDetail', { houseId, scheduleId });
  await app.pressButton('Pay a sum');
  await app.fillInput('Amount', '60,000');
  await app.pressButton('Mark paid');
  await goBackThrough(app, 'Pay Vaigai Works');
  await app.pressButton('Mark paid');
  await expect(app.dialog).toContainText('You recorded ₹60,000 to Vaigai Works');
  await app.pressButton('Go back');
  expect(await getSummary(app)).toMatchObject({ spentPaise: 6_000_000, owedPaise: 4_000_000 });
});

test('an expense whose contract was deleted saves unlinked', async ({ app }) => {
  await enterLinkedExpense(app);
  await app.callService('deleteSchedule', scheduleId);
  await app.pressButton('Save');
  await expect.poll(() => getSummary(app)).toMatchObject({ spentPaise: 500_000, owedPaise: 0 });
});

test('an expense whose vendor was merged asks for the vendor and the balance again', async ({ app }) => {
  const { id: targetId } = await app.callService('createContact', { houseId, name: 'Head mason' });
  await enterLinkedExpense(app);
  await app.callService('mergeContacts', { sourceId: contactId, targetId });
  await app.pressButton('Save');
  await expect(app.content).toContainText('That contact was deleted or merged');
  await app.pressButton('Paid to: Choose again');
  await app.dialog.getByRole('button', { name: 'Head mason' }).click();
  await app.pressButton('Save');
  await app.pressButton(/^Towards the balance/);
  await expect.poll(() => getSummary(app)).toMatchObject({ spentPaise: 500_000, owedPaise: 9_500_000 });
});

test('a contract form asks before it drops an installment that was added above it', async ({ app }) => {
  await app.navigate('ContractForm', { houseId, scheduleId });
  await app.fillInput('Work', 'Structure');
  await app.navigate('InstallmentForm', { houseId, scheduleId });
  await expect(app.getInput('Amount')).toHaveValue('40,000');
  await app.pressButton('Save');
  await expect(app.getControl('heading', 'Edit contract')).toBeVisible();
  await app.pressButton('Save');
  await expect(app.dialog).toContainText('Replace the newer changes?');
  await app.pressButton('Go back');
  expect((await app.callService('getSchedule', scheduleId)).installments).toHaveLength(2);
});

test('a delivery form asks before it overwrites its bill that was edited as an expense', async ({ app }) => {
  const { id: materialId } = await app.callService('createMaterial', { houseId, name: 'Cement', unit: 'bags' });
  const delivery = await app.callService('createDelivery', { houseId, materialId, qty: 50, ratePaise: 40_000 });
  await app.navigate('DeliveryForm', { houseId, moveId: delivery.id });
  await expect(app.getInput('Amount')).toHaveValue('20,000');
  await app.callService('updateExpense', delivery.expenseId, { amountPaise: 2_100_000 });
  await app.pressButton('Save');
  await app.pressButton('Go back');
  expect(await getSummary(app)).toMatchObject({ spentPaise: 2_100_000 });
  await app.pressButton('Save');
  await app.pressButton('Replace them');
  await expect.poll(() => getSummary(app)).toMatchObject({ spentPaise: 2_000_000 });
});

test('opening a covered form again returns to it with its unsaved values', async ({ app }) => {
  await app.pressButton('Pay ₹60,000 to Vaigai Works');
  await app.fillInput('Amount', '25,000');
  await app.navigate('ScheduleDetail', { houseId, scheduleId });
  await app.pressButton('Mark paid: Roof slab');
  await expect(app.getInput('Amount')).toHaveValue('25,000');
  await app.pressButton('Mark paid');
  await goBackThrough(app, 'Plot 27');
  expect(await getSummary(app)).toMatchObject({ spentPaise: 2_500_000 });
  expect(await app.callService('listDraftRoutes')).toEqual([]);
});

test('a restored draft asks before it overwrites a newer edit', async ({ app }) => {
  const route = { name: 'ContactForm', params: { houseId, contactId } };
  async function reloadWithNote(note) {
    await app.fillInput('Note', note);
    await expect.poll(() => app.callService('getDraftValues', route)).toMatchObject({ note });
    await app.reload();
    await expect(app.getInput('Note')).toHaveValue(note);
  }

  // A draft of format version 1 may lack baseValues.
  await app.callService('saveDraft', route, { note: 'Stored' });
  await app.reload();
  await expect(app.getInput('Note')).toHaveValue('Stored');
  await app.callService('updateContact', contactId, { name: 'Vaigai Builders' });
  await reloadWithNote('First');
  await reloadWithNote('Second');
  await app.pressButton('Save');
  await expect(app.dialog).toContainText('Replace the newer changes?');
  await app.pressButton('Go back');
  expect(await app.callService('getContact', contactId)).toMatchObject({ name: 'Vaigai Builders', note: '' });
});
