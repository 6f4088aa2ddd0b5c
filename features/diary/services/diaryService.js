// Writes of diary entries. Each function joins the caller's transaction, and rejects for a Completed house.
import { saveAttachments } from '../../../services/attachments/attachments';
import { deleteRecord, insertRecord, insertRecords, updateRecord } from '../../../services/database/records';
import { runTransaction } from '../../../services/database/transactions';
import { formatDate, getToday } from '../../../utils/dates';
import { AppError } from '../../../utils/errors';
import { toThousandths } from '../../../utils/quantities';
import { buildSearchText } from '../../../utils/text';
import { parseFields } from '../../../utils/validation';
import { assertConstructionEditable } from '../../houses/services/houseGuards';
import { createPhotos, deletePhotos, updatePhotos } from '../../photos/services/photoService';
import { SettledDayError, isCrewSettled, saveCrews } from './crewService';
import { findDiaryEntry, getDiaryEntry } from './diaryQueries';
import { countWorkers, diaryEntrySchema } from './diarySchema';

const EMPTY_ENTRY = {
  id: null,
  weather: null,
  workDone: '',
  workers: null,
  crews: [],
  visitors: '',
  issues: '',
  photos: [],
  voiceNotes: [],
};

/** Resolves to the form values of the entry of date, or of a new one, whose id is null. */
export async function getDiaryFormValues(deps, { houseId, date }) {
  const entry = await findDiaryEntry(deps, { houseId, date });
  if (!entry) return { ...EMPTY_ENTRY, houseId, date };
  return { ...entry, workers: entry.crews.length === 0 && entry.workers > 0 ? entry.workers : null };
}

/** Returns the diaryEntries columns, without id, of validated values. */
export function toEntryColumns(values) {
  const { houseId, date, weather, workDone, visitors, issues } = values;
  return {
    houseId,
    date,
    weather,
    workDone,
    visitors,
    issues,
    workerThousandths: toThousandths(countWorkers(values)),
    searchText: buildSearchText(workDone, visitors, issues),
  };
}

async function assertDateAvailable(deps, { houseId, date }) {
  if (date > getToday(deps)) {
    throw new AppError(`date must not be in the future, received ${date}`, {
      field: 'date',
      userMessage: 'Choose today or an earlier day',
    });
  }
  if (await findDiaryEntry(deps, { houseId, date })) {
    throw new AppError(`House ${houseId} already has a diary entry for ${date}`, {
      field: 'date',
      userMessage: `${formatDate(date)} already has an entry. Add to that one, or choose another day`,
    });
  }
}

/** A member of photos without photoId is an attachment of the draft. */
async function savePhotos(deps, { id, houseId, date }, photos, storedEntry) {
  const isKept = (photoId) => photos.some((photo) => photo.photoId === photoId);
  const storedIds = storedEntry.photos.map((photo) => photo.photoId);
  const removedIds = storedIds.filter((photoId) => !isKept(photoId));
  await deletePhotos(deps, removedIds);
  if (date !== storedEntry.date) await updatePhotos(deps, storedIds.filter(isKept), { date });

  const addedPhotos = await createPhotos(deps, {
    houseId,
    date,
    attachments: photos.filter((photo) => !photo.photoId),
  });
  const links = addedPhotos.map((photo) => ({ photoId: photo.id, diaryId: id }));
  await insertRecords(deps, 'diaryPhotos', links);
}

async function writeEntry(deps, values, storedEntry) {
  await assertConstructionEditable(deps, values.houseId);
  if (values.date !== storedEntry.date) {
    if (storedEntry.crews.some(isCrewSettled)) throw new SettledDayError(storedEntry, 'its date cannot be changed');
    await assertDateAvailable(deps, values);
  }
  const row = await (storedEntry.id
    ? updateRecord(deps, 'diaryEntries', storedEntry.id, toEntryColumns(values))
    : insertRecord(deps, 'diaryEntries', toEntryColumns(values)));
  await saveCrews(deps, row, values.crews, storedEntry.crews);
  await savePhotos(deps, row, values.photos, storedEntry);
  await saveAttachments(deps, { diaryId: row.id }, values.voiceNotes);
  return getDiaryEntry(deps, row.id);
}

/**
 * Resolves to the new entry, as getDiaryEntry does.
 * @param fields Values matching diaryEntrySchema. The date defaults to today.
 * @throws {AppError} If the date is in the future or already has an entry.
 */
export function createDiaryEntry(deps, fields) {
  return runTransaction(deps, async (deps) =>
    writeEntry(deps, parseFields(diaryEntrySchema, fields, { ...EMPTY_ENTRY, date: getToday(deps) }), EMPTY_ENTRY),
  );
}

/** @throws {SettledDayError} If fields changes the date or the crews of settled wages. */
export function updateDiaryEntry(deps, id, fields) {
  return runTransaction(deps, async (deps) => {
    const entry = await getDiaryEntry(deps, id);
    return writeEntry(deps, parseFields(diaryEntrySchema, { ...fields, houseId: entry.houseId }, entry), entry);
  });
}

/** @throws {SettledDayError} If any wages of entry are settled. */
export function assertEntryDeletable(entry) {
  if (entry.crews.some(isCrewSettled)) throw new SettledDayError(entry, 'this entry cannot be deleted');
}

/** Deletes the entry with its crews and voice notes and, unless isKeepingPhotos, its photos. */
export function deleteDiaryEntry(deps, id, { isKeepingPhotos = false } = {}) {
  return runTransaction(deps, async (deps) => {
    const entry = await getDiaryEntry(deps, id);
    await assertConstructionEditable(deps, entry.houseId);
    assertEntryDeletable(entry);
    if (!isKeepingPhotos) await deletePhotos(deps, entry.photoIds);
    await deleteRecord(deps, 'diaryEntries', id);
  });
}
