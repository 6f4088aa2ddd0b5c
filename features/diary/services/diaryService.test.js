import { purgeDeletedFiles } from '../../../services/attachments/mediaFiles';
import { importFile } from '../../../services/attachments/mediaImport';
import { addDraftAttachment } from '../../../services/drafts';
import {
  TEST_DRAFT_ROUTE,
  createDraftImage,
  createTestDeps,
  listStoredFiles,
  writeCacheFile,
} from '../../../tests/support/testDeps';
import { HouseStatusError } from '../../houses/services/houseGuards';
import { completeHouse, createHouse } from '../../houses/services/houseService';
import { listPhotos } from '../../photos/services/photoQueries';
import { deletePhotos } from '../../photos/services/photoService';
import { findPreviousWorkers, listDiaryDays, listDiaryEntries } from './diaryQueries';
import { createDiaryEntry, deleteDiaryEntry, getDiaryFormValues, updateDiaryEntry } from './diaryService';

let deps;
let houseId;

const addEntry = (fields) => createDiaryEntry(deps, { houseId, workDone: 'Plastering', ...fields });
const listPhotoDates = async () => (await listPhotos(deps, { houseId })).rows.map((photo) => photo.date);
const listDates = (entries) => entries.map((entry) => entry.date);

beforeEach(async () => {
  deps = await createTestDeps();
  houseId = (await createHouse(deps, { name: 'Plot 27' })).id;
});

it('keeps one entry per house and day, and loads it for a second one', async () => {
  const entry = await addEntry({ workers: 9 });
  const earlierEntry = await addEntry({ date: '2027-01-06' });
  await expect(addEntry({})).rejects.toMatchObject({ field: 'date' });
  await expect(updateDiaryEntry(deps, earlierEntry.id, { date: entry.date })).rejects.toMatchObject({ field: 'date' });
  expect(await getDiaryFormValues(deps, { houseId, date: '2027-01-07' })).toMatchObject({ id: entry.id, workers: 9 });
  const otherHouse = await createHouse(deps, { name: 'Plot 28' });
  expect(await addEntry({ houseId: otherHouse.id })).toMatchObject({ date: '2027-01-07' });
});

it.each([
  ['workDone', { workDone: '  ' }],
  ['date', { date: '2027-01-08' }],
  ['date', { date: '2026-02-30' }],
  ['weather', { weather: 'Snow' }],
  ['workers', { workers: -1 }],
  ['workers', { workers: 2.3 }],
  ['workers', { workers: '4,5' }],
  ['crews.0.contactId', { crews: [{ trade: 'Mason', workers: 1, ratePaise: 90_000 }] }],
  ['crews.0.ratePaise', { crews: [{ trade: 'Mason', workers: 1, contactId: 'contact' }] }],
])('rejects %s in %j', async (field, fields) => {
  await expect(addEntry(fields)).rejects.toMatchObject({ field });
});

it('sums crews with half days, drops empty ones and copies the last day with workers', async () => {
  const crews = [
    { trade: 'Mason', workers: 2.5 },
    { trade: 'Painter', workers: 0 },
    { trade: 'Helper', workers: 4 },
  ];
  await addEntry({ date: '2027-01-04', workers: 20, crews });
  await addEntry({ date: '2027-01-05' });
  await addEntry({ date: '2027-01-07', workers: 3 });
  expect(await findPreviousWorkers(deps, { houseId, date: '2027-01-06' })).toEqual({
    date: '2027-01-04',
    workers: 6.5,
    crews: [crews[0], crews[2]].map((crew) => ({ ...crew, ratePaise: null, contactId: null })),
  });
  expect(await findPreviousWorkers(deps, { houseId, date: '2027-01-04' })).toBeNull();
});

it('pages, searches all three texts literally and reads an inclusive range', async () => {
  await addEntry({ date: '2027-01-02', visitors: 'Architect' });
  await addEntry({ date: '2027-01-03', issues: 'சிமெண்ட் 50% short' });
  await addEntry({ date: '2027-01-01' });
  const findDates = async (filter) => listDates((await listDiaryEntries(deps, { houseId, ...filter })).rows);
  const { nextCursor } = await listDiaryEntries(deps, { houseId, limit: 2 });
  expect(await findDates({ cursor: nextCursor })).toEqual(['2027-01-01']);
  expect(await findDates({ query: 'ARCHITECT plaster' })).toEqual(['2027-01-02']);
  expect(await findDates({ query: '% சிமெண்ட்' })).toEqual(['2027-01-03']);
  const days = await listDiaryDays(deps, { houseId, startDate: '2027-01-02', endDate: '2027-01-03' });
  expect(listDates(days)).toEqual(['2027-01-02', '2027-01-03']);
});

it("keeps the timeline in step with an entry's photos and date", async () => {
  const photos = [await createDraftImage(deps), await createDraftImage(deps), await createDraftImage(deps)];
  const entry = await addEntry({ date: '2027-01-05', photos });
  expect(await listPhotoDates()).toEqual(['2027-01-05', '2027-01-05', '2027-01-05']);
  await deletePhotos(deps, [entry.photos[0].photoId]);
  await updateDiaryEntry(deps, entry.id, { date: '2027-01-04', photos: entry.photos.slice(0, 2) });
  expect(await listPhotoDates()).toEqual(['2027-01-04']);
});

it.each([
  [false, 0],
  [true, 2],
])('deletes with isKeepingPhotos %s and leaves %i files', async (isKeepingPhotos, expectedFileCount) => {
  const source = { uri: await writeCacheFile(deps, 'audio'), extension: 'm4a', mimeType: 'audio/mp4', durationSec: 4 };
  const voiceNote = await importFile(deps, source, (columns) =>
    addDraftAttachment(deps, TEST_DRAFT_ROUTE, 'voiceNotes', columns),
  );
  const entry = await addEntry({ photos: [await createDraftImage(deps)], voiceNotes: [voiceNote] });
  expect(listStoredFiles(deps)).toHaveLength(3);
  await deleteDiaryEntry(deps, entry.id, { isKeepingPhotos });
  await purgeDeletedFiles(deps);
  expect(listStoredFiles(deps)).toHaveLength(expectedFileCount);
});

it('rejects every write for a Completed house', async () => {
  const { id } = await addEntry({});
  await completeHouse(deps, { houseId, handoverDate: '2027-01-07' });
  await expect(addEntry({ date: '2027-01-01' })).rejects.toThrow(HouseStatusError);
  await expect(updateDiaryEntry(deps, id, { workers: 2 })).rejects.toThrow(HouseStatusError);
  await expect(deleteDiaryEntry(deps, id)).rejects.toThrow(HouseStatusError);
});
