import { createTestDeps } from '../../../tests/support/testDeps';
import { getBudgetSummary } from '../../budget/services/budgetService';
import { createContact, deleteContact } from '../../contacts/services/contactService';
import { HouseStatusError } from '../../houses/services/houseGuards';
import { completeHouse, createHouse } from '../../houses/services/houseService';
import { mergeContacts } from '../../payments/services/contactMerge';
import { createAdvance, deletePurchase, updatePurchase } from '../../payments/services/creditService';
import { recordPayment } from '../../payments/services/paymentService';
import { SettledDayError } from './crewService';
import { getCrewDefaults } from './diaryQueries';
import { createDiaryEntry, deleteDiaryEntry, updateDiaryEntry } from './diaryService';
import { getWageSheet, listUnsettledWages, listWageSettlements } from './wageQueries';
import { getSettlementDefaults, settleWages } from './wageService';

let deps;
let houseId;
let contactId;

const buildCrew = (fields) => ({ trade: 'Mason', workers: 2, ratePaise: 90_000, contactId, ...fields });
const addDay = (date, ...crews) => createDiaryEntry(deps, { houseId, date, crews: crews.map(buildCrew) });
const settleSheet = (fields) => settleWages(deps, { houseId, contactId, ...fields });
const getSheet = () => getWageSheet(deps, { houseId, contactId });

beforeEach(async () => {
  deps = await createTestDeps();
  houseId = (await createHouse(deps, { name: 'Plot 27' })).id;
  contactId = (await createContact(deps, { name: 'Mason team' })).id;
});

it('totals by trade, rate and day, within one house', async () => {
  await addDay('2027-01-04', {}, { trade: 'Helper', workers: 1.5, ratePaise: 62_501 });
  await addDay('2027-01-05', { workers: 0.5 });
  await addDay('2027-01-06', { ratePaise: 100_000 });
  await createDiaryEntry(deps, { houseId: (await createHouse(deps, { name: 'Plot 28' })).id, crews: [buildCrew()] });
  const sheet = await getSheet();
  expect(sheet.trades).toEqual([
    { trade: 'Mason', ratePaise: 90_000, workers: 2.5, wagePaise: 225_000 },
    { trade: 'Helper', ratePaise: 62_501, workers: 1.5, wagePaise: 93_752 },
    { trade: 'Mason', ratePaise: 100_000, workers: 2, wagePaise: 200_000 },
  ]);
  expect(sheet.days.map((day) => day.wagePaise)).toEqual([273_752, 45_000, 200_000]);
  expect(await listUnsettledWages(deps, houseId)).toEqual([
    {
      contactId,
      payeeName: 'Mason team',
      unsettledPaise: 518_752,
      dayCount: 3,
      startDate: '2027-01-04',
      endDate: '2027-01-06',
    },
  ]);
  expect(await getCrewDefaults(deps, { houseId, date: '2027-01-05', trade: 'Mason' })).toMatchObject({
    ratePaise: 90_000,
    contactId,
  });
});

it('adds one rounded Labour purchase, deducts the advance and settles no day twice', async () => {
  await addDay('2027-01-04', {});
  await addDay('2027-01-05', { workers: 1.5 });
  await addDay('2027-01-06', {});
  await createAdvance(deps, { houseId, contactId, amountPaise: 100_000, category: 'Labour' });
  const purchase = await settleSheet({ endDate: '2027-01-05', amountPaise: 320_000 });
  expect(JSON.parse(purchase.parts)).toMatchObject([{ category: 'Labour', amountPaise: 320_000, gstPaise: 0 }]);
  expect(purchase.label).toBe('Wages, 4 Jan to 5 Jan 2027');
  expect(await getSheet()).toMatchObject({ unsettledPaise: 180_000, creditOwedPaise: 220_000, heldAdvancePaise: 0 });
  await expect(settleSheet({ endDate: '2027-01-05', amountPaise: 320_000 })).rejects.toMatchObject({
    field: 'endDate',
  });

  await recordPayment(deps, { scheduleId: purchase.scheduleId });
  expect(await getBudgetSummary(deps, houseId)).toMatchObject({ spentPaise: 320_000, owedPaise: 0 });
  await addDay('2027-01-02', { workers: 1 });
  expect((await settleSheet()).amountPaise).toBe(270_000);
});

it('rejects a settlement whose sheet has changed', async () => {
  await addDay('2027-01-04', {});
  const values = await getSettlementDefaults(deps, { houseId, contactId });
  await addDay('2027-01-05', {});
  await expect(settleWages(deps, values)).rejects.toThrow('sheetPaise must be 360000');
});

it('fixes settled crews until their purchase is deleted', async () => {
  const otherPayee = await createContact(deps, { houseId, name: 'Painter team' });
  const {
    id,
    crews: [settledCrew, otherCrew],
  } = await addDay('2027-01-04', {}, { trade: 'Painter', contactId: otherPayee.id });
  const purchase = await settleSheet();
  for (const fields of [
    { date: '2027-01-03' },
    { crews: [otherCrew] },
    { crews: [{ ...settledCrew, workers: 3 }] },
    { crews: [{ ...settledCrew, ratePaise: 1 }] },
    { crews: [{ ...settledCrew, contactId: otherPayee.id }] },
    { crews: [settledCrew, buildCrew()] },
    { crews: [settledCrew, { ...otherCrew, contactId }] },
  ]) {
    await expect(updateDiaryEntry(deps, id, fields)).rejects.toThrow(SettledDayError);
  }
  await expect(deleteDiaryEntry(deps, id)).rejects.toThrow(SettledDayError);
  await updateDiaryEntry(deps, id, { workDone: 'Plastering', crews: [settledCrew, { ...otherCrew, workers: 1 }] });
  expect(await listUnsettledWages(deps, houseId)).toMatchObject([{ contactId: otherPayee.id, unsettledPaise: 90_000 }]);

  await deletePurchase(deps, purchase.id);
  await updateDiaryEntry(deps, id, { crews: [{ ...settledCrew, workers: 3 }] });
  expect(await getSheet()).toMatchObject({ unsettledPaise: 270_000, creditOwedPaise: 0 });
});

it('deducts the payment of a deleted settlement from the next one', async () => {
  await addDay('2027-01-04', {});
  const purchase = await settleSheet();
  await recordPayment(deps, { scheduleId: purchase.scheduleId, installmentId: purchase.id });
  await deletePurchase(deps, purchase.id);
  await settleSheet();
  expect(await getSheet()).toMatchObject({ unsettledPaise: 0, creditOwedPaise: 0, heldAdvancePaise: 0 });
});

it('keeps settled and unsettled crews of one day apart through a merge of their payees', async () => {
  const source = await createContact(deps, { houseId, name: 'Masons' });
  const entry = await addDay('2027-01-04', {}, { workers: 1, contactId: source.id });
  const purchase = await settleSheet({ contactId: source.id });
  await addDay('2027-01-05', { contactId: source.id });
  await mergeContacts(deps, { sourceId: source.id, targetId: contactId });
  await updateDiaryEntry(deps, entry.id, { workDone: 'Plastering' });
  expect(await getSheet()).toMatchObject({ unsettledPaise: 360_000, creditOwedPaise: 90_000 });
  expect(await listWageSettlements(deps, { houseId, contactId })).toMatchObject([
    { id: purchase.id, amountPaise: 90_000, dayCount: 1 },
  ]);
});

it('lists the wages of an archived payee, and does not settle them for a Completed house', async () => {
  await addDay('2027-01-04', {});
  await deleteContact(deps, contactId);
  await completeHouse(deps, { houseId, handoverDate: '2027-01-07' });
  await expect(settleSheet()).rejects.toThrow(HouseStatusError);
  expect(await listUnsettledWages(deps, houseId)).toMatchObject([{ contactId, unsettledPaise: 180_000 }]);
});

it('refuses another vendor or date for a wage purchase, and shows an edited amount on the sheet', async () => {
  await addDay('2027-01-04', {});
  const { id } = await settleSheet();
  const otherContact = await createContact(deps, { name: 'Helper team' });
  await expect(updatePurchase(deps, id, { contactId: otherContact.id })).rejects.toMatchObject({ field: 'contactId' });
  await expect(updatePurchase(deps, id, { date: '2027-01-01' })).rejects.toMatchObject({ field: 'date' });

  await updatePurchase(deps, id, { amountPaise: 200_000, dueDate: '2027-01-10' });
  expect(await listWageSettlements(deps, { houseId, contactId })).toMatchObject([{ id, amountPaise: 200_000 }]);
  expect(await getSheet()).toMatchObject({ unsettledPaise: 0, creditOwedPaise: 200_000 });
});
