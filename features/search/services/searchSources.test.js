import { createPaymentFixture } from '../../../tests/support/paymentFixtures';
import { importFakePdf } from '../../../tests/support/testDocuments';
import { createAppliance } from '../../appliances/services/applianceService';
import { createContact } from '../../contacts/services/contactService';
import { createHouse } from '../../houses/services/houseService';
import { createAmc } from '../../maintenance/services/amcService';
import { createAdjustment } from '../../payments/services/adjustmentService';
import { searchRecords } from './searchService';

let deps, houseId, addExpense, addPurchase, addContract;
const listValues = async (query, fieldName) => (await searchRecords(deps, { query })).map((row) => row[fieldName]);

beforeEach(async () => {
  ({ deps, houseId, addExpense, addPurchase, addContract } = await createPaymentFixture());
});

it('finds Tamil and Hindi titles', async () => {
  for (const title of ['பட்டா நகல்', 'बिक्री पत्र', 'Plan']) {
    await importFakePdf(deps, { houseId, fileName: `${title}.pdf`, pageTexts: [''] });
  }
  expect(await listValues('பட்டா', 'title')).toEqual(['பட்டா நகல்']);
  expect(await listValues('बिक्री', 'title')).toEqual(['बिक्री पत्र']);
});

it('treats wildcards, quotes and brackets as ordinary characters', async () => {
  for (const note of ['50% advance', '500 bricks', 'bill_7', 'bill 7', 'Mani’s 4" pipe [old]'])
    await addExpense({ note });
  expect(await listValues('50%', 'note')).toEqual(['50% advance']);
  expect(await listValues('bill_', 'note')).toEqual(['bill_7']);
  expect(await listValues(`[old] mani's 4"`, 'note')).toEqual(['Mani’s 4" pipe [old]']);
});

it('finds an expense, a contract and a purchase by an amount in any notation', async () => {
  const amountPaise = 11_800_000;
  await addExpense({ amountPaise, note: 'Roof' });
  await addExpense({ amountPaise: 1_180_000, note: 'Roof' });
  await addContract({ totalPaise: amountPaise, advancePaise: 0, installments: [{ amountPaise }] });
  await addPurchase({ amountPaise });
  const expectedRows = ['Expense', 'Contract', 'Purchase'].map((recordType) => ({
    recordType,
    amountPaise,
    isAmountMatch: true,
  }));
  for (const query of [
    '118000',
    'Rs. 1,18,000',
    '₹ 118,000.00 /-',
    '1.18 lakh',
    '1.18L',
    'Rs 1.18 Lakhs only',
    '118 k',
    '११८०००',
  ]) {
    expect(await searchRecords(deps, { query })).toMatchObject(expectedRows);
  }
  expect(await listValues('roof 1.18 lakh', 'amountPaise')).toEqual([amountPaise]);
  expect(await listValues('Rs. 11,800 roof', 'amountPaise')).toEqual([1_180_000]);
});

it('joins a currency to the number after it, or else to the number before it', async () => {
  const { id } = await addExpense({ note: 'Bill 7', amountPaise: 50_000 });
  expect(await listValues('bill 7 Rs 500', 'id')).toEqual([id]);
  expect(await listValues('500 rupees bill 7', 'id')).toEqual([id]);
});

it('matches the words of an amount as text too, and lists a record that has both once', async () => {
  await addExpense({ note: 'First part of 1.5 lakh', date: '2027-01-03' });
  await addExpense({ note: 'Paid 1.5 lakh', amountPaise: 15_000_000, date: '2027-01-02' });
  await addExpense({ note: 'Slab', amountPaise: 15_000_000, date: '2027-01-01' });
  expect(await listValues('1.5 lakh', 'note')).toEqual(['First part of 1.5 lakh', 'Paid 1.5 lakh', 'Slab']);
});

it('finds a contract by an installment, an adjustment, and its agreed or adjusted total', async () => {
  const { id } = await addContract({ advancePaise: 0, installments: [{ label: 'Lintel', amountPaise: 50_000_000 }] });
  await createAdjustment(deps, { houseId, scheduleId: id, amountPaise: 2_000_000, note: 'Pergola' });
  for (const query of ['lintel', 'pergola', '5 lakh', '5,20,000']) expect(await listValues(query, 'id')).toEqual([id]);
});

it('finds a contact of all houses once, by its phone number in any notation', async () => {
  await createHouse(deps, { name: 'Flat' });
  const { id } = await createContact(deps, { name: 'Selvam', phone: '98765 43210' });
  for (const query of ['9876543210', '+91 98765-43210', '098765 43210', '6543']) {
    expect(await searchRecords(deps, { query })).toMatchObject([{ recordType: 'Contact', id, isPhoneMatch: true }]);
  }
});

it('finds an appliance by its serial number, and its warranty and AMC by its name', async () => {
  const home = await createHouse(deps, { name: 'Flat', status: 'Completed' });
  const appliance = await createAppliance(deps, {
    houseId: home.id,
    name: 'Geyser',
    serial: 'GX-4471',
    warrantyEnd: '2028-01-01',
  });
  await createAmc(deps, { houseId: home.id, applianceId: appliance.id, provider: 'Vaigai Services' });
  expect(await listValues('gx-4471', 'id')).toEqual([appliance.id]);
  expect(await listValues('geyser', 'recordType')).toEqual(['Appliance', 'Warranty', 'Amc']);
  expect(await listValues('geyser warranty', 'recordType')).toEqual(['Warranty']);
  expect(await listValues('geyser amc', 'recordType')).toEqual(['Amc']);
});
