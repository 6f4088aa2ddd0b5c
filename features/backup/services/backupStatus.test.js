import { runTransaction } from '../../../services/database/transactions';
import { createDraftImage, createTestDeps } from '../../../tests/support/testDeps';
import { createExpense } from '../../expenses/services/expenseService';
import { createHouse, deleteHouse, updateHouse } from '../../houses/services/houseService';
import { confirmBackup, getBackupPrompt, getLastBackup } from './backupStatus';
import { describeLastBackup, listCountRows } from './backupText';
import { exportBackup } from './exportBackup';
import { restoreBackup } from './restoreBackup';

let elapsedDayCount;
let deps;
let houseId;

const addExpense = () => createExpense(deps, { houseId, category: 'Sand', amountPaise: 100 });
const readStatusText = async () => describeLastBackup(await getLastBackup(deps));

beforeEach(async () => {
  elapsedDayCount = 0;
  deps = await createTestDeps({ getCurrentTime: () => new Date(2027, 0, 7 + elapsedDayCount, 0, 30) });
  houseId = (await createHouse(deps, { name: 'House' })).id;
});

it('prompts 14 days after the oldest change, until an export is confirmed', async () => {
  elapsedDayCount = 13;
  await addExpense();
  expect(await getBackupPrompt(deps)).toBeNull();

  elapsedDayCount = 14;
  const backup = await exportBackup(deps);
  expect(await getBackupPrompt(deps)).toEqual({ dayCount: 14 });
  expect(await getLastBackup(deps)).toBeNull();

  await confirmBackup(deps, backup);
  expect(await getBackupPrompt(deps)).toBeNull();
  expect(await readStatusText()).toEqual({ title: 'Last backup today', subtitle: '21 Jan 2027 · no changes since' });
});

it('counts from the first change after a backup, and ignores drafts and empty transactions', async () => {
  await confirmBackup(deps, await exportBackup(deps));
  await createDraftImage(deps);
  await runTransaction(deps, async () => undefined);
  elapsedDayCount = 100;
  await updateHouse(deps, houseId, { name: 'Renamed' });
  expect(await getBackupPrompt(deps)).toBeNull();
  expect((await readStatusText()).subtitle).toBe('7 Jan 2027 · changes made since');

  elapsedDayCount = 114;
  await addExpense();
  expect(await getBackupPrompt(deps)).toEqual({ dayCount: 14 });
  expect(await readStatusText()).toEqual({
    title: 'Last backup 114 days ago',
    subtitle: '7 Jan 2027 · 1 new record since',
  });
});

it('still prompts for a change between the export and its confirmation', async () => {
  const backup = await exportBackup(deps);
  await addExpense();
  await confirmBackup(deps, backup);
  elapsedDayCount = 14;
  expect(await getBackupPrompt(deps)).toEqual({ dayCount: 14 });
});

it('does not prompt without a house', async () => {
  await deleteHouse(deps, houseId);
  elapsedDayCount = 30;
  expect(await getBackupPrompt(deps)).toBeNull();
});

it('takes a restored backup as the last one', async () => {
  const backup = await exportBackup(deps);
  elapsedDayCount = 30;
  await restoreBackup(deps, backup);
  expect(await getBackupPrompt(deps)).toBeNull();
  expect(await getLastBackup(deps)).toEqual({
    date: '2027-01-07',
    ageDayCount: 30,
    hasChanges: false,
    newRecordCount: 0,
  });
});

it('counts the rows of unlabelled tables together, and omits kinds without rows', () => {
  expect(listCountRows([{ houses: 0, expenses: 0, first: 2, second: 3 }, { contacts: 4 }])).toEqual([
    { label: 'Houses', counts: [0, 0] },
    { label: 'Contacts', counts: [0, 4] },
    { label: 'Other details', counts: [5, 0] },
  ]);
});
