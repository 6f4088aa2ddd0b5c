import { createExpense, getExpenseFormValues } from '../features/expenses/services/expenseService';
import { createHouse } from '../features/houses/services/houseService';
import { TEST_DRAFT_ROUTE, createDraftImage, createTestDeps, listStoredFiles } from '../tests/support/testDeps';
import {
  commitDraft,
  deleteDraft,
  discardDraft,
  getDraftValues,
  listDraftRoutes,
  pickDraftImages,
  recoverDraftImages,
  saveDraft,
} from './drafts';

let deps;
let bill;

beforeEach(async () => {
  deps = await createTestDeps();
  const house = await createHouse(deps, { name: 'House' });
  await saveDraft(deps, TEST_DRAFT_ROUTE, { note: 'typed', attachments: [] });
  bill = { houseId: house.id, category: 'Sand', amountPaise: 100, attachments: [await createDraftImage(deps)] };
});

it('restores an attachment that was stored after the last saveDraft', async () => {
  expect(await getDraftValues(deps, TEST_DRAFT_ROUTE)).toMatchObject({ note: 'typed', attachments: bill.attachments });
});

it('moves attachments to the record and deletes the draft on commit', async () => {
  const expense = await commitDraft(deps, TEST_DRAFT_ROUTE, (deps) => createExpense(deps, bill));
  expect((await getExpenseFormValues(deps, expense.id)).attachments).toMatchObject(bill.attachments);
  expect(await listDraftRoutes(deps)).toEqual([]);
  expect(listStoredFiles(deps)).toHaveLength(2);
});

it('keeps the draft and its files when the write rejects', async () => {
  await expect(
    commitDraft(deps, TEST_DRAFT_ROUTE, (deps) => createExpense(deps, { ...bill, amountPaise: 0 })),
  ).rejects.toThrow('amountPaise');
  expect((await getDraftValues(deps, TEST_DRAFT_ROUTE)).attachments).toHaveLength(1);
  expect(listStoredFiles(deps)).toHaveLength(2);
});

it('deletes the files of a discarded draft', async () => {
  await deleteDraft(deps, TEST_DRAFT_ROUTE);
  expect(listStoredFiles(deps)).toEqual([]);
});

describe('a draft that is discarded on a full disk', () => {
  beforeEach(async () => {
    jest.spyOn(deps.database, 'runExclusive').mockRejectedValueOnce(new Error('database or disk is full'));
    await discardDraft(deps, TEST_DRAFT_ROUTE);
  });

  it('is hidden, and is deleted after the next commit', async () => {
    expect(await getDraftValues(deps, TEST_DRAFT_ROUTE)).toBeNull();
    await createHouse(deps, { name: 'Second house' });
    expect(await listDraftRoutes(deps)).toEqual([]);
  });

  it('passes no attachment to the next draft of its form, which survives the retry', async () => {
    await saveDraft(deps, TEST_DRAFT_ROUTE, { note: 'next' });
    await createHouse(deps, { name: 'Second house' });
    expect(await getDraftValues(deps, TEST_DRAFT_ROUTE)).toEqual({ note: 'next' });
    expect(listStoredFiles(deps)).toEqual([]);
  });
});

it('recovers the images of an interrupted camera launch once, for the same field only', async () => {
  const recoverImages = jest.fn(async () => [{ uri: 'file:///captured.jpg' }]);
  await new Promise((notifyLaunched) => {
    deps.imagePicker = { pickImages: () => new Promise(() => notifyLaunched()), recoverImages };
    pickDraftImages(deps, TEST_DRAFT_ROUTE, 'attachments', 'camera');
  });
  expect(await recoverDraftImages(deps, TEST_DRAFT_ROUTE, 'otherField')).toEqual([]);
  expect(await recoverDraftImages(deps, TEST_DRAFT_ROUTE, 'attachments')).toHaveLength(1);
  expect(await recoverDraftImages(deps, TEST_DRAFT_ROUTE, 'attachments')).toEqual([]);
  expect(recoverImages).toHaveBeenCalledWith(deps.clock.getCurrentTime().getTime());
});
