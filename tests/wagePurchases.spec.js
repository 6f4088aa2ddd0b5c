const { expect, test } = require('./support/fixtures');

test('a wage purchase keeps its payee and date, and deleting it returns its days to the sheet', async ({ app }) => {
  const { id: houseId } = await app.callService('createHouse', { name: 'Plot 27' });
  const { id: contactId } = await app.callService('createContact', { houseId, name: 'Mason team' });
  const crews = [{ trade: 'Mason', workers: 2, ratePaise: 90000, contactId }];
  for (const date of ['2027-01-04', '2027-01-05']) await app.callService('createDiaryEntry', { houseId, date, crews });
  await app.callService('settleWages', { houseId, contactId });

  await app.navigate('WageSheet', { houseId, contactId });
  await app.pressButton(/4 Jan to 5 Jan 2027/);
  await expect(app.getButton(/^Date:/)).toBeDisabled();
  await expect(app.getButton(/^Owed to:/)).toBeDisabled();
  await app.pressButton('Delete purchase');
  await expect(app.dialog).toContainText('The wages of 2 days (4 Jan to 5 Jan 2027) return to the wage sheet');
  await app.pressButton('Delete');
  await expect(app.getButton('Settle wages')).toBeVisible();
  expect(await app.callService('getWageSheet', { houseId, contactId })).toMatchObject({
    unsettledPaise: 360000,
    creditOwedPaise: 0,
  });
});
