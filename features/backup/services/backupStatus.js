// The last confirmed backup, and the changes that it lacks.
import sql from 'sql-template-tag';
import { FIRST_CHANGE_KEY, readSnapshot, runDeviceTransaction } from '../../../services/database/transactions';
import { getDeviceState, setDeviceState } from '../../../services/settings';
import { countDaysBetween, getToday, toCalendarDate } from '../../../utils/dates';
import { PROMPT_DAY_COUNT, TABLE_LABELS } from '../constants';
import { getRecordCounts } from './backupTables';

const LAST_BACKUP_KEY = 'lastBackup';

/** Makes the backup with this manifest the last one. Needs the deps of a transaction. */
export async function recordBackup(deps, { createdAt, counts }, { hasLaterChanges }) {
  await setDeviceState(deps, LAST_BACKUP_KEY, { createdAt, counts });
  if (hasLaterChanges) await setDeviceState(deps, FIRST_CHANGE_KEY, createdAt);
  else await deps.database.run(sql`DELETE FROM deviceState WHERE key = ${FIRST_CHANGE_KEY}`);
}

/**
 * Records the owner's confirmation that a copy is outside the phone.
 * @param backup The result of exportBackup.
 */
export async function confirmBackup(deps, { manifest, commitCount }) {
  const { getCommitCount, notifySubscribers } = deps.database;
  await runDeviceTransaction(deps, (deps) =>
    recordBackup(deps, manifest, { hasLaterChanges: getCommitCount() !== commitCount }),
  );
  notifySubscribers({ isCommit: false });
}

/** An attachment is part of its record, so it is not counted. */
function countNewRecords(counts, backupCounts) {
  return Object.keys(counts)
    .filter((tableName) => tableName in TABLE_LABELS && tableName !== 'attachments')
    .reduce((sum, tableName) => sum + Math.max(0, counts[tableName] - (backupCounts[tableName] ?? 0)), 0);
}

/** Resolves to `{ date, ageDayCount, hasChanges, newRecordCount }`, or to null if no backup was confirmed. */
export function getLastBackup(deps) {
  return readSnapshot(deps, async (deps) => {
    const backup = await getDeviceState(deps, LAST_BACKUP_KEY);
    if (!backup) return null;
    const date = toCalendarDate(new Date(backup.createdAt));
    const hasChanges = (await getDeviceState(deps, FIRST_CHANGE_KEY)) !== null;
    return {
      date,
      ageDayCount: Math.max(0, countDaysBetween(date, getToday(deps))),
      hasChanges,
      newRecordCount: hasChanges ? countNewRecords(await getRecordCounts(deps), backup.counts) : 0,
    };
  });
}

/** Resolves to `{ dayCount }`, the age of the oldest change without a backup, or to null if no prompt is due. */
export async function getBackupPrompt(deps) {
  const firstChangeAt = await getDeviceState(deps, FIRST_CHANGE_KEY);
  if (firstChangeAt === null) return null;
  const dayCount = countDaysBetween(toCalendarDate(new Date(firstChangeAt)), getToday(deps));
  const isDue = dayCount >= PROMPT_DAY_COUNT && (await deps.database.getValue(sql`SELECT count(*) FROM houses`)) > 0;
  return isDue ? { dayCount } : null;
}
