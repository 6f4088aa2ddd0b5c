// The owner's text for backups.
import dayjs from 'dayjs';
import { formatDate, toCalendarDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { TABLE_LABELS } from '../constants';

const MAX_LISTED_NAME_COUNT = 3;

/** Formats the time of a backup as `7 Jan 2027, 11:00 am`. */
export function formatBackupTime({ createdAt }) {
  const time = new Date(createdAt);
  return `${formatDate(toCalendarDate(time))}, ${dayjs(time).format('h:mm a')}`;
}

/** Returns `{ title, subtitle }` for the result of getLastBackup. */
export function describeLastBackup(lastBackup) {
  if (!lastBackup) return { title: 'No backup yet', subtitle: 'This phone holds the only copy' };
  const { date, ageDayCount, hasChanges, newRecordCount } = lastBackup;
  const changeText = newRecordCount > 0 ? `${formatCount(newRecordCount, 'new record')} since` : 'changes made since';
  return {
    title: `Last backup ${['today', 'yesterday'][ageDayCount] ?? `${formatCount(ageDayCount, 'day')} ago`}`,
    subtitle: joinDetails(formatDate(date), hasChanges ? changeText : 'no changes since'),
  };
}

export function describeMissingAttachments(attachments) {
  const fileNames = attachments.map((attachment) => attachment.fileName).filter(Boolean);
  const quotedNames = fileNames.slice(0, MAX_LISTED_NAME_COUNT).map((fileName) => `“${fileName}”`);
  const nameText = quotedNames.length > 0 ? `, including ${quotedNames.join(', ')}` : '';
  return `${formatCount(attachments.length, 'picture or file', 'pictures or files')} could not be found on this phone${nameText}. Everything else is in the backup.`;
}

/**
 * Returns `{ label, counts }` for each kind of record that occurs in countSets.
 * @param countSets A list of row counts by table name.
 */
export function listCountRows(countSets) {
  const countUnlabelledRows = (counts) =>
    Object.entries(counts).reduce((sum, [tableName, count]) => sum + (tableName in TABLE_LABELS ? 0 : count), 0);
  const rows = Object.entries(TABLE_LABELS).map(([tableName, label]) => ({
    label,
    counts: countSets.map((counts) => counts[tableName] ?? 0),
  }));
  rows.push({ label: 'Other details', counts: countSets.map(countUnlabelledRows) });
  return rows.filter((row) => row.label === TABLE_LABELS.houses || row.counts.some((count) => count > 0));
}
