import { readAllPages } from '../../../tests/support/readAllPages';
import { createSearchableHouse } from '../../../tests/support/searchFixtures';
import { createTestDeps } from '../../../tests/support/testDeps';
import { createFundReceipt } from '../../budget/services/fundReceiptService';
import { completeHouse, updateHouse } from '../../houses/services/houseService';
import { createParkingSlot } from '../../parking/services/parkingService';
import { createUtilityConnection } from '../../utilityBills/services/connectionService';
import { createUtilityBill } from '../../utilityBills/services/utilityBillService';
import { RECORD_TYPES } from '../constants';
import { getSearchPreview, listSearchMatches, searchRecords } from './searchService';

const ALL_TYPES = RECORD_TYPES.map(({ key }) => key);
const HOME_TYPES = [
  'Appliance',
  'Warranty',
  'MaintenanceEntry',
  'Amc',
  'UtilityConnection',
  'UtilityBill',
  'ParkingSlot',
];
const DATES = ['2027-01-04', '2027-01-02', '2027-01-03'];

let deps;
const listTypes = async (filter) => (await searchRecords(deps, filter)).map((row) => row.recordType);

async function addHouse(name, dates = ['2027-01-05']) {
  const text = 'Verandah Kolam';
  const houseId = await createSearchableHouse(deps, { name, text, dates });
  await updateHouse(deps, houseId, { status: 'UnderConstruction' });
  for (const date of dates) await createFundReceipt(deps, { houseId, date, amountPaise: 100, note: text });
  await completeHouse(deps, { houseId });
  for (const dueDate of dates) {
    await createUtilityConnection(deps, { houseId, label: text, consumerNumber: '05-123' });
    await createUtilityBill(deps, { houseId, dueDate, amountPaise: 100, note: text });
    await createParkingSlot(deps, { houseId, label: text });
  }
  return houseId;
}

beforeEach(async () => {
  deps = await createTestDeps();
});

it('finds every record type when all words match, in any order and letter case', async () => {
  await addHouse('Plot 27');
  expect(await listTypes({ query: ' KOLAM   veran ' })).toEqual(ALL_TYPES);
  expect(await listTypes({ query: 'kolam balcony' })).toEqual([]);
  expect(await listTypes({ query: 'marutham kolam' })).toEqual(['Expense', 'Contract', 'Purchase']);
});

it('searches one house with houseId, and names the house of each row', async () => {
  const houseId = await addHouse('Plot 27');
  await addHouse('Flat');
  expect(await searchRecords(deps, { query: 'kolam' })).toHaveLength(2 * ALL_TYPES.length);
  expect(await searchRecords(deps, { query: 'kolam', houseId })).toMatchObject(
    ALL_TYPES.map((recordType) => ({ recordType, id: expect.any(String), houseId, houseName: 'Plot 27' })),
  );
});

it('hides the home records of a reopened house', async () => {
  const houseId = await addHouse('Plot 27');
  await updateHouse(deps, houseId, { status: 'UnderConstruction' });
  const expectedTypes = ALL_TYPES.filter((recordType) => !HOME_TYPES.includes(recordType));
  expect(await listTypes({ query: 'kolam' })).toEqual(expectedTypes);
  expect(await listTypes({ query: 'kolam', houseId })).toEqual(expectedTypes);
});

it('pages through each match once, also when houses share dates', async () => {
  await addHouse('Plot 27', DATES);
  await addHouse('Flat', DATES);
  const allRows = await searchRecords(deps, { query: 'kolam' });
  expect(allRows).toHaveLength(6 * ALL_TYPES.length);

  for (const limit of [1, 2, 3, 5]) {
    const actualIds = [];
    for (const recordType of ALL_TYPES) {
      const rows = await readAllPages(deps, listSearchMatches, { recordType, query: 'kolam', limit });
      actualIds.push(...rows.map((row) => row.id));
    }
    expect(actualIds).toEqual(allRows.map((row) => row.id));
  }
});

it('ends a preview group in an overflow row only if it has more than three matches', async () => {
  const houseId = await addHouse('Plot 27', DATES);
  await addHouse('Flat');
  const listOverflowTypes = async (filter) =>
    (await getSearchPreview(deps, filter)).rows.filter((row) => row.isOverflow).map((row) => row.recordType);
  expect(await listOverflowTypes({ query: 'kolam', houseId })).toEqual([]);
  expect(await listOverflowTypes({ query: 'kolam' })).toEqual(ALL_TYPES);
});

it('matches nothing for a blank query, special characters or thousands of words', async () => {
  await addHouse('Plot 27');
  const longQuery = Array.from({ length: 3000 }, (_, index) => index + 1).join(' ');
  const queries = [
    undefined,
    null,
    '',
    ' \n',
    '\0',
    '\u200B',
    '%',
    '_',
    "'",
    '"',
    '[',
    '(',
    '\\',
    '.*',
    "' OR 1=1 --",
    longQuery,
  ];
  for (const query of queries) expect(await searchRecords(deps, { query })).toEqual([]);
});
