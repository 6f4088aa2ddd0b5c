// The question before a diary entry is deleted.
import { confirmDeletion, showDialog } from '../../../components/overlays/dialogs';
import { sumBy } from '../../../utils/collections';
import { formatDate } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { formatCount } from '../../../utils/numbers';
import { getDiaryEntry } from '../services/diaryQueries';
import { assertEntryDeletable } from '../services/diaryService';

/**
 * Resolves to the options of deleteDiaryEntry, or to a falsy value if the owner keeps the entry.
 * @throws {SettledDayError}
 */
export async function confirmEntryDeletion(deps, entryId) {
  const entry = await getDiaryEntry(deps, entryId);
  assertEntryDeletable(entry);
  const wagePaise = sumBy(entry.crews, 'wagePaise');
  const parts = [
    entry.voiceNotes.length > 0 && formatCount(entry.voiceNotes.length, 'voice note'),
    entry.photos.length > 0 && formatCount(entry.photos.length, 'photo'),
    wagePaise > 0 && `${formatRupees(wagePaise)} of unsettled wages`,
  ].filter(Boolean);
  const partsText = [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
  const dialog = {
    title: `Delete the entry for ${formatDate(entry.date)}?`,
    message: `${partsText && `This also deletes ${partsText}. `}It cannot be undone.`,
  };
  if (entry.photos.length === 0) return (await confirmDeletion(dialog)) && {};

  const actions = [
    { label: 'Keep' },
    { key: 'entry', label: 'Delete, but keep the photos', variant: 'danger' },
    { key: 'all', label: 'Delete all', variant: 'danger' },
  ];
  const scope = await showDialog({ ...dialog, actions });
  return scope && { isKeepingPhotos: scope === 'entry' };
}
