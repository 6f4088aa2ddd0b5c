import fc from 'fast-check';
import sql from 'sql-template-tag';
import { MAX_AMOUNT_PAISE } from '../../../constants/limits';
import { importSheet } from '../../../tests/support/expenseSheets';
import { PROPERTY_OPTIONS } from '../../../tests/support/properties';
import { createTestDeps, dumpTables } from '../../../tests/support/testDeps';
import { findOption, sumBy } from '../../../utils/collections';
import { formatCsv } from '../../../utils/csv';
import { addCalendarDays } from '../../../utils/dates';
import { CancelledError } from '../../../utils/errors';
import { createContact } from '../../contacts/services/contactService';
import { EXPENSE_CATEGORIES, PAYMENT_MODES } from '../../expenses/constants';
import { getSpentPaise, listExpenses } from '../../expenses/services/expenseQueries';
import { createExpense, deleteExpense, updateExpense } from '../../expenses/services/expenseService';
import { calculateGst } from '../../expenses/services/gst';
import { completeHouse, createHouse, deleteHouse } from '../../houses/services/houseService';
import { previewExpenseSheet } from './expenseImportService';

const TANKER_LINE = '20/08/2026,Water tanker,900';
const TANKER_LINES = ['Date,Note,Amount', TANKER_LINE, TANKER_LINE];

let deps;
let houseId;

const importLines = (lines, options) => importSheet(deps, houseId, lines, options);
const listBills = async () => (await listExpenses(deps, { houseId })).rows;

async function listDuplicateKinds(lines) {
  const { rows, duplicates } = await previewExpenseSheet(deps, { houseId, text: lines.join('\n') });
  return rows.map((row) => duplicates.get(row.rowNumber)?.kind ?? null);
}

beforeEach(async () => {
  deps = await createTestDeps();
  houseId = (await createHouse(deps, { name: 'House' })).id;
});

it('saves a two-digit year in the century of the preview', async () => {
  await importLines('Date,Amount\n22-11-25,600');
  expect(await listBills()).toMatchObject([{ date: '2025-11-22', amountPaise: 60000 }]);
});

it('reuses contacts, creates the missing ones once, and names those that received rows', async () => {
  const otherHouse = await createHouse(deps, { name: 'Other house' });
  await createContact(deps, { houseId: otherHouse.id, name: 'Sand Depot' });
  const sharedContact = await createContact(deps, { name: 'S.K. Traders' });
  const result = await importLines([
    'Date,Vendor,Amount',
    '3/4/26,sk traders,900',
    '3/4/26,Sand Depot,50',
    '4/4/26,SAND  DEPOT,20',
    '4/4/26,,1',
  ]);
  expect(result).toMatchObject({
    expenseCount: 4,
    totalPaise: 97100,
    contacts: [
      { id: sharedContact.id, isCreated: false, expenseCount: 1, totalPaise: 90000 },
      { name: 'Sand Depot', isCreated: true, expenseCount: 2, totalPaise: 7000 },
    ],
  });
});

describe('duplicates', () => {
  it('counts identical rows of one file, and later adds only a further one', async () => {
    await importLines(TANKER_LINES);
    expect(await getSpentPaise(deps, houseId)).toBe(180000);
    expect(await importLines(TANKER_LINES)).toBeNull();
    expect(await importLines([...TANKER_LINES, TANKER_LINE])).toMatchObject({ expenseCount: 1 });
  });

  it('adds the rows once when two imports overlap', async () => {
    await Promise.all([importLines(TANKER_LINES), importLines(TANKER_LINES)]);
    expect(await getSpentPaise(deps, houseId)).toBe(180000);
  });

  it('adds nothing after an edit or a deletion, also from a file saved another way', async () => {
    await importLines(TANKER_LINES);
    const [firstBill, secondBill] = await listBills();
    await updateExpense(deps, firstBill.id, { amountPaise: 5, date: '2026-01-01', note: 'Edited' });
    await deleteExpense(deps, secondBill.id);
    expect(await listDuplicateKinds(TANKER_LINES)).toEqual(['Identical', 'Removed']);
    expect(await importLines(['Amount;Date;Details', ...Array(2).fill('₹900.00;20 Aug 26;WATER TANKER')])).toBeNull();
  });

  it('adds nothing when the first import had corrections', async () => {
    const lines = ['Date,Category,Amount,Settled', '3/4/26,Lorry,900,850'];
    const columnFields = ['date', 'category', null, 'amount'];
    await importLines(lines, {
      options: { columnFields, isMonthFirst: true, chosenCategories: new Map([['lorry', 'Sand']]) },
    });
    expect(await listBills()).toMatchObject([{ date: '2026-03-04', categories: ['Sand'], amountPaise: 85000 }]);
    expect(await importLines(lines)).toBeNull();
  });

  it('imports each of two amount columns in turn', async () => {
    const lines = ['Date,Material cost,Labour cost', '3/4/26,900,200'];
    await importLines(lines, { options: { columnFields: ['date', 'amount', null] } });
    await importLines(lines, { options: { columnFields: ['date', null, 'amount'] } });
    expect(await getSpentPaise(deps, houseId)).toBe(110000);
  });

  it('keeps a deselected row out until the owner selects it', async () => {
    expect(await importLines(TANKER_LINES, { selection: { 3: false } })).toMatchObject({ expenseCount: 1 });
    expect(await importLines(TANKER_LINES)).toBeNull();
    expect(await importLines(TANKER_LINES, { selection: { 3: true } })).toMatchObject({ expenseCount: 1 });
    expect(await listDuplicateKinds([...TANKER_LINES, TANKER_LINE])).toEqual(['Identical', 'Identical', null]);
  });

  it('recognizes expenses that were entered in the form, in this house only', async () => {
    const { id: contactId } = await createContact(deps, { houseId, name: 'Depot' });
    await createExpense(deps, {
      houseId,
      contactId,
      date: '2026-04-03',
      category: 'Sand',
      amountPaise: 90000,
      note: 'Sand',
    });
    const listKinds = (...lines) => listDuplicateKinds(['Date,Note,Vendor,Amount', ...lines]);
    expect(await listKinds('3/4/26,M-sand,,900', '3/4/26,Sand,Depot,900')).toEqual([null, 'Identical']);
    expect(await listKinds('3/4/26,Sand,Quarry,900', '3/4/26,Steel,,900', '3/4/26,M-sand,,900')).toEqual([
      null,
      null,
      'Similar',
    ]);
    houseId = (await createHouse(deps, { name: 'Other house' })).id;
    expect(await listKinds('3/4/26,Sand,Depot,900')).toEqual([null]);
  });
});

describe('transaction', () => {
  const LINES = ['Date,Vendor,Amount', ...Array(2500).fill('3/4/26,Depot,5'), '4/4/26,Depot,7'];

  it('changes nothing when cancelled', async () => {
    const expectedTables = await dumpTables(deps);
    const controller = new AbortController();
    const task = { signal: controller.signal, reportProgress: () => controller.abort() };
    await expect(importLines(LINES, { task })).rejects.toThrow(CancelledError);
    expect(await dumpTables(deps)).toEqual(expectedTables);
  });

  it('changes nothing when the last insert fails', async () => {
    const expectedTables = await dumpTables(deps);
    await deps.database.runExclusive((handle) =>
      handle.executeScript(`CREATE TEMP TRIGGER failInsert BEFORE INSERT ON expenses WHEN new.amountPaise = 700
        BEGIN SELECT RAISE(ABORT, 'disk is full'); END`),
    );
    await expect(importLines(LINES)).rejects.toThrow('disk is full');
    expect(await dumpTables(deps)).toEqual(expectedTables);
  });

  it('refuses a completed house, and goes with a deleted one', async () => {
    await importLines(LINES.slice(0, 2));
    await completeHouse(deps, { houseId });
    await expect(importLines(TANKER_LINES)).rejects.toMatchObject({ name: 'HouseStatusError' });
    await deleteHouse(deps, houseId);
    expect(await dumpTables(deps)).toMatchObject({ expenseImports: [], importedRows: [], importedContacts: [] });
  });
});

it('imports the expenses report back to the same values', async () => {
  const pickKey = (options) => fc.constantFrom(...options.map((option) => option.key));
  const expenseArbitrary = fc.record({
    date: fc.nat(700).map((dayCount) => addCalendarDays('2025-01-01', dayCount)),
    category: pickKey(EXPENSE_CATEGORIES),
    mode: pickKey(PAYMENT_MODES),
    vendorName: fc.constantFrom('', 'Total', '@Home', 'Vel, Sons & "Co"', 'முருகன் ஸ்டோர்ஸ்'),
    note: fc.constantFrom(
      '',
      'Total',
      'Opening balance',
      'do',
      '-',
      '000',
      '=40*410',
      "'=1",
      '+2 helpers',
      'Rods, 8" bends\nsecond trip',
      'மணல் रेत ₹',
      'ज़मीन \u095b',
      'a;b\tc',
    ),
    amountPaise: fc.integer({ min: -MAX_AMOUNT_PAISE, max: MAX_AMOUNT_PAISE }).filter(Boolean),
    gstRate: fc.constantFrom(0, 0.25, 5, 12, 18, 28),
    gstPaise: fc.constantFrom(null, null, 0, 1),
  });
  const expectedRows = fc
    .sample(expenseArbitrary, PROPERTY_OPTIONS)
    .map((expense) => ({ ...expense, gstPaise: calculateGst(expense).gstPaise }));
  const text = formatCsv([
    ['Date', 'Category', 'Vendor', 'Note', 'Mode', 'Price before tax', 'GST rate', 'GST amount', 'Amount'],
    ...expectedRows.map((row) => [
      row.date,
      findOption(EXPENSE_CATEGORIES, row.category).label,
      row.vendorName,
      row.note,
      findOption(PAYMENT_MODES, row.mode).label,
      (row.amountPaise - row.gstPaise) / 100,
      row.gstRate,
      row.gstPaise / 100,
      row.amountPaise / 100,
    ]),
    ['Total', '', '', '', '', '', '', sumBy(expectedRows, 'gstPaise') / 100, sumBy(expectedRows, 'amountPaise') / 100],
  ]);

  expect((await previewExpenseSheet(deps, { houseId, text })).errors).toEqual([]);
  await importLines(text);
  const actualRows = await deps.database.getAll(sql`
    SELECT date, category, mode, coalesce(name, '') AS vendorName, expenses.note, amountPaise, gstRate, gstPaise
    FROM expenses LEFT JOIN contacts ON contacts.id = contactId ORDER BY date, expenses.id`);
  expect(actualRows).toEqual(expectedRows.sort((left, right) => left.date.localeCompare(right.date)));
});
