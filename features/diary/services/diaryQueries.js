// Reads of the diary. An entry is `{ id, houseId, date, weather, workers, workDone, visitors, issues, crews, photoIds,
// voiceNoteCount }`, and a crew is `{ id, trade, workers, ratePaise, wagePaise, contactId, purchaseId }`.
import sql, { raw } from 'sql-template-tag';
import { NO_LIMIT, PAGE_SIZE } from '../../../constants/limits';
import { ATTACHMENT_COLUMNS } from '../../../services/attachments/attachments';
import { buildLimitClause, buildPage, buildSearchCondition, joinConditions } from '../../../services/database/queries';
import { readSnapshot } from '../../../services/database/transactions';
import { RecordNotFoundError } from '../../../utils/errors';
import { listPhotoAttachments } from '../../photos/services/photoQueries';
import { THOUSANDTHS_PER_WORKER } from '../constants';

export const WORKER_COUNT = raw(`workerThousandths / ${THOUSANDTHS_PER_WORKER}.0`);

/** Resolves to the entries that meet every condition, newest first. */
function selectEntries(deps, conditions, limit) {
  return deps.database.getJson(sql`
    SELECT json_group_array(json_object(
      'id', id, 'houseId', houseId, 'date', date, 'weather', weather, 'workers', ${WORKER_COUNT},
      'workDone', workDone, 'visitors', visitors, 'issues', issues,
      'crews', json((
        SELECT json_group_array(json_object(
          'id', id, 'trade', trade, 'workers', ${WORKER_COUNT}, 'ratePaise', ratePaise, 'wagePaise', wagePaise,
          'contactId', contactId, 'purchaseId', purchaseId))
        FROM (SELECT * FROM diaryCrews WHERE diaryId = entries.id ORDER BY id))),
      'photoIds', json((SELECT json_group_array(photoId) FROM diaryPhotos WHERE diaryId = entries.id)),
      'voiceNoteCount', (SELECT count(*) FROM attachments WHERE diaryId = entries.id)))
    FROM (SELECT * FROM diaryEntries WHERE ${joinConditions(conditions)} ORDER BY date DESC ${buildLimitClause(limit)}) AS entries`);
}

/** Resolves to `{ rows, nextCursor }`, newest first. */
export async function listDiaryEntries(deps, { houseId, query, cursor, limit = PAGE_SIZE }) {
  const conditions = [sql`houseId = ${houseId}`, query && buildSearchCondition(query), cursor && sql`date < ${cursor}`];
  return buildPage(await selectEntries(deps, conditions, limit), limit, (entry) => entry.date);
}

/** Resolves to every entry from startDate to endDate, oldest first. Both bounds are inclusive and optional. */
export async function listDiaryDays(deps, { houseId, startDate, endDate }) {
  const conditions = [
    sql`houseId = ${houseId}`,
    startDate && sql`date >= ${startDate}`,
    endDate && sql`date <= ${endDate}`,
  ];
  return (await selectEntries(deps, conditions, NO_LIMIT)).reverse();
}

function findEntryWithMedia(deps, conditions) {
  return readSnapshot(deps, async (deps) => {
    const [entry] = await selectEntries(deps, conditions, 1);
    if (!entry) return null;
    const voiceNotes = await deps.database.getAll(sql`
      SELECT ${ATTACHMENT_COLUMNS}, waveform FROM attachments WHERE diaryId = ${entry.id} ORDER BY position`);
    return { ...entry, voiceNotes, photos: await listPhotoAttachments(deps, entry.photoIds) };
  });
}

/**
 * Resolves to the entry, with the attachments `photos` and `voiceNotes`.
 * @throws {RecordNotFoundError}
 */
export async function getDiaryEntry(deps, id) {
  const entry = await findEntryWithMedia(deps, [sql`id = ${id}`]);
  if (!entry) throw new RecordNotFoundError('diaryEntries', id);
  return entry;
}

/** Like getDiaryEntry, for the entry of date or, without date, the newest one. Resolves to null if there is none. */
export function findDiaryEntry(deps, { houseId, date }) {
  return findEntryWithMedia(deps, [sql`houseId = ${houseId}`, date && sql`date = ${date}`]);
}

/** Resolves to `{ date, workers, crews }` of the last entry with workers before date, or to null. Its crews are copies. */
export async function findPreviousWorkers(deps, { houseId, date }) {
  const [entry] = await selectEntries(
    deps,
    [sql`houseId = ${houseId} AND date < ${date} AND workerThousandths > 0`],
    1,
  );
  if (!entry) return null;
  const crews = entry.crews.map(({ trade, workers, ratePaise, contactId }) => ({
    trade,
    workers,
    ratePaise,
    contactId,
  }));
  return { date: entry.date, workers: entry.workers, crews };
}

/** Resolves to a crew of one worker, with the rate and payee that the trade last had on or before date. */
export async function getCrewDefaults(deps, { houseId, date, trade }) {
  const wageTerms = await deps.database.getFirst(sql`
    SELECT ratePaise, contactId FROM diaryEntries CROSS JOIN diaryCrews ON diaryId = diaryEntries.id
    WHERE diaryEntries.houseId = ${houseId} AND date <= ${date} AND trade = ${trade} ORDER BY date DESC LIMIT 1`);
  return { trade, workers: 1, ratePaise: null, contactId: null, ...wageTerms };
}
