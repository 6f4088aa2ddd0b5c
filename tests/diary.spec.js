const { expect, test } = require('./support/fixtures');

let houseId;

async function addWageDays(app, dates) {
  const contactId = (await app.callService('createContact', { houseId, name: 'Mason team' })).id;
  const crews = [{ trade: 'Mason', workers: 2.5, ratePaise: 95_000, contactId }];
  for (const date of dates) await app.callService('createDiaryEntry', { houseId, date, crews, workDone: 'Brickwork' });
  return contactId;
}

test.beforeEach(async ({ app }) => {
  houseId = (await app.callService('createHouse', { name: 'Plot 27' })).id;
  await app.pressButton(/Plot 27/);
});

test('an entry takes two taps from the dashboard, and a second one for the day opens the first', async ({ app }) => {
  await addWageDays(app, ['2027-01-05']);
  await app.pressButton('Add diary entry');
  await app.fillInput('Work done', 'Plastered the hall');
  await app.pressButton('Save');
  await app.pressButton('Add diary entry');
  await expect(app.getInput('Work done')).toHaveValue('Plastered the hall');
  await app.setDate('Date', '5/1/2027');
  await app.pressButton('Open it');
  await expect(app.getInput('Work done')).toHaveValue('Brickwork');
});

test('counts a trade with a half day and a new payee, and copies it to the next day', async ({ app }) => {
  await app.navigate('DiaryForm', { houseId, date: '2027-01-06' });
  await app.pressButton('Count by trade');
  await app.pressButton('Masons');
  await app.fillInput('Number of Masons', '2.5');
  await app.fillInput('Daily wage of Masons', '900');
  await app.pressButton('Save');
  await expect(app.content).toContainText('Choose who gets these wages');
  await app.pressButton(/^Masons paid to/);
  await app.fillInput('Search or type a new name', 'Mason team');
  await app.pressButton('Add “Mason team”');
  await app.pressButton('Add a trade');
  await app.pressButton('Painters');
  await app.pressButton('Remove painters');
  await app.pressButton('Save');

  await app.pressButton('Add diary entry');
  await app.pressButton(/^Same workers as last time/);
  await app.pressButton('Increase Masons');
  await expect(app.content).toContainText('3.5 workers');
  await app.pressButton('Save');
  await expect
    .poll(() => app.callService('listUnsettledWages', houseId))
    .toMatchObject([{ payeeName: 'Mason team', unsettledPaise: 540_000, dayCount: 2 }]);
});

test('settles rounded wages less the advance, and fixes the days until the purchase is deleted', async ({ app }) => {
  await addWageDays(app, ['2027-01-05', '2027-01-06', '2027-01-07']);
  await app.navigate('DiaryList', { houseId });
  await app.pressButton('Wages');
  await app.pressButton(/^Mason team/);
  await app.pressButton('Give advance');
  await app.fillInput('Advance', '1000');
  await app.pressButton('Mark paid');
  await app.pressButton('Settle wages');
  await app.setDate('Settle up to', '6/1/2027');
  await app.selectChip('₹4,800');
  await app.pressButton('Settle');
  await expect(app.dialog).toContainText('Pay ₹3,800 now?');
  await app.pressButton('Pay now');
  await app.pressButton('Mark paid');
  await expect(app.getControl('group', 'Wages to settle')).toContainText('₹2,375');
  expect(await app.callService('getBudgetSummary', houseId)).toMatchObject({ spentPaise: 480_000, owedPaise: 0 });

  await app.navigate('DiaryForm', { houseId, date: '2027-01-05' });
  await expect(app.content.getByText('Settled', { exact: true })).toBeVisible();
  await expect(app.getButton('Increase Masons')).toBeHidden();
  await app.pressButton('Cancel');
  await app.pressButton(/^5 Jan to 6 Jan 2027/);
  await app.pressButton('Delete purchase');
  await app.pressButton('Delete');
  await expect(app.getControl('group', 'Wages to settle')).toContainText('₹7,125');
});

test('finds an entry by search and by calendar, deletes it and adds a missed day', async ({ app }) => {
  await addWageDays(app, ['2027-01-06']);
  await app.callService('createDiaryEntry', { houseId, date: '2026-12-30', visitors: 'Bank valuer' });
  await app.navigate('DiaryList', { houseId });
  await app.pressButton('Calendar');
  await app.pressButton('Previous month');
  await app.pressButton('30 Dec 2026, has an entry');
  await expect(app.content).toContainText('Bank valuer');
  await app.pressButton('29 Dec 2026');
  await app.pressButton('Add entry for 29 Dec 2026');
  await app.selectChip('Heavy rain');
  await app.pressButton('Save');
  await expect(app.content).toContainText('2 entries · 1 rainy day');

  await app.pressButton('Back');
  await app.pressButton('Search the diary');
  await app.fillInput('Search work, visitors and issues', 'valuer');
  await expect(app.getButton(/^6 Jan 2027/)).toBeHidden();
  await app.pressButton(/^30 Dec 2026/);
  await app.pressButton('Edit diary entry');
  await app.pressButton('Delete diary entry');
  await app.pressButton('Delete');
  await expect(app.content).toContainText('No entries match');
});

test('the diary and wages of a completed house are read-only', async ({ app }) => {
  await addWageDays(app, ['2027-01-06']);
  await app.callService('completeHouse', { houseId, handoverDate: '2027-01-07' });
  await app.navigate('DiaryList', { houseId });
  await expect(app.content).toContainText('Brickwork');
  await expect(app.getButton(/diary entry$/)).toHaveCount(0);
  await app.pressButton('Wages');
  await app.pressButton(/^Mason team/);
  await expect(app.content).toContainText('2.5 days × ₹950');
  await expect(app.getButton(/Settle wages|Give advance/)).toHaveCount(0);
});
