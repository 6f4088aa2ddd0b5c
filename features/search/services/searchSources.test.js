import { createPaymentFixture } from '../../../tests/support/paymentFixtures';
import { importFakePdf } from '../../../tests/support/testDocuments';
import { applianceRecord, createAppliance } from '../../appliances/services/applianceService';
import { createFundReceipt } from '../../budget/services/fundReceiptService';
import { createContact } from '../../contacts/services/contactService';
import { createHouse } from '../../houses/services/houseService';
import { createAmc } from '../../maintenance/services/amcService';
import { createMaintenanceEntry } from '../../maintenance/services/maintenanceService';
import { createParkingSlot } from '../../parking/services/parkingService';
import { createAdjustment } from '../../payments/services/adjustmentService';
import { createUtilityConnection } from '../../utilityBills/services/connectionService';
import { createUtilityBill } from '../../utilityBills/services/utilityBillService';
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
  for (const query of ['gx-4471', 'GX4471', 'gx 4471']) expect(await listValues(query, 'id')).toEqual([appliance.id]);
  expect(await listValues('geyser', 'recordType')).toEqual(['Appliance', 'Warranty', 'Amc']);
  expect(await listValues('geyser warranty', 'recordType')).toEqual(['Warranty']);
  expect(await listValues('geyser amc', 'recordType')).toEqual(['Amc']);
});

it('finds money received by its source, note and amount', async () => {
  const { id } = await createFundReceipt(deps, { houseId, source: 'Loan', amountPaise: 50_000_000, note: 'வங்கி' });
  await createFundReceipt(deps, { houseId, amountPaise: 5_000_000 });
  for (const query of ['loan', 'வங்கி', '5 lakh', 'received 5,00,000']) {
    expect(await listValues(query, 'id')).toEqual([id]);
  }
});

describe('home records', () => {
  beforeEach(async () => {
    houseId = (await createHouse(deps, { name: 'Flat', status: 'Completed' })).id;
  });

  it.each(['TN 58 AB 1234', 'tn58ab1234', 'TN-58-AB-1234', 'TN.58.AB.1234'])(
    'finds the vehicle number %s with any separators',
    async (vehicleNo) => {
      const { id } = await createParkingSlot(deps, { houseId, label: 'Portico', vehicleNo });
      await createParkingSlot(deps, { houseId, label: 'Stairs', vehicleNo: 'TN 58 AC 1235' });
      for (const query of ['TN58AB1234', 'tn 58 ab 1234', 'TN-58-AB-1234', 'tn58 ab1234', 'portico 1234']) {
        expect(await listValues(query, 'id')).toEqual([id]);
      }
    },
  );

  it('finds a connection and its bills by type, label and consumer number, and a bill by its note', async () => {
    const connection = await createUtilityConnection(deps, { houseId, label: 'Café', consumerNumber: '05-123-4567' });
    const bill = await createUtilityBill(deps, { houseId, connectionId: connection.id, amountPaise: 100 });
    const otherBill = await createUtilityBill(deps, { houseId, type: 'Gas', amountPaise: 0, note: 'Mani’s refill' });
    for (const query of ['CAFÉ', 'electricity', 'eb', '051234567', '05 123 4567', '05/123/4567']) {
      expect(await listValues(query, 'id')).toEqual([connection.id, bill.id]);
    }
    expect(await listValues("lpg bill mani's", 'id')).toEqual([otherBill.id]);
    expect(await listValues('café refill', 'id')).toEqual([]);
  });

  it('finds a service, an AMC and a bill by their amount, and none by a cost of zero', async () => {
    for (const amountPaise of [1_250_000, 0]) {
      await createMaintenanceEntry(deps, { houseId, category: 'Painting', costPaise: amountPaise });
      await createAmc(deps, { houseId, provider: 'Lift Care', amountPaise });
      await createUtilityBill(deps, { houseId, amountPaise });
    }
    const expectedRows = ['MaintenanceEntry', 'Amc', 'UtilityBill'].map((recordType) => ({
      recordType,
      isAmountMatch: true,
    }));
    for (const query of ['12500', 'Rs. 12,500', '12.5 k']) {
      expect(await searchRecords(deps, { query })).toMatchObject(expectedRows);
    }
    expect(await searchRecords(deps, { houseId, query: '0' })).toEqual([]);
  });

  it('finds a service and an AMC by a synonym of their category', async () => {
    await createMaintenanceEntry(deps, { houseId, category: 'PestControl' });
    await createAmc(deps, { houseId, category: 'PestControl', provider: 'Vaigai Services' });
    expect(await listValues('termite', 'recordType')).toEqual(['MaintenanceEntry', 'Amc']);
  });

  it('finds a service and an AMC by the same words before and after their appliance is deleted', async () => {
    const { id: applianceId } = await createAppliance(deps, { houseId, name: 'Amma’s ÉCLAIR ＭＸ மிக்ஸி' });
    await createMaintenanceEntry(deps, { houseId, applianceId, category: 'Other' });
    await createAmc(deps, { houseId, applianceId, provider: 'Vaigai Services' });
    const query = "amma's éclair mx மிக்ஸி";
    expect(await listValues(query, 'recordType')).toEqual(['Appliance', 'MaintenanceEntry', 'Amc']);
    await applianceRecord.remove(deps, applianceId);
    expect(await listValues(query, 'recordType')).toEqual(['MaintenanceEntry', 'Amc']);
  });
});
