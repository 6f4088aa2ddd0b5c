// Merges two contacts. It belongs to this feature because a vendor may have only one Credit account per house.
import sql from 'sql-template-tag';
import { deleteRecord, updateRecord } from '../../../services/database/records';
import { reassignReferences } from '../../../services/database/references';
import { runTransaction } from '../../../services/database/transactions';
import { AppError } from '../../../utils/errors';
import { getDialString } from '../../../utils/phoneNumbers';
import { getContact } from '../../contacts/services/contactService';
import { mergeImportMarkers } from '../../contacts/services/contactUsage';

async function mergeRecords(deps, table, { sourceId, targetId }) {
  await reassignReferences(deps, table, sourceId, targetId);
  await deleteRecord(deps, table, sourceId);
}

/** Returns the columns of target after it takes what only source has. A second number goes into the note. */
function mergeDetails(source, target) {
  const phone = target.phone || source.phone;
  const hasOtherPhone = source.phone !== '' && getDialString(source.phone) !== getDialString(phone);
  const noteLines = [target.note, source.note, hasOtherPhone && `Other number: ${source.phone}`];
  return {
    houseId: source.houseId === target.houseId ? target.houseId : null,
    kind: target.kind === 'Other' ? source.kind : target.kind,
    phone,
    note: [...new Set(noteLines.filter(Boolean))].join('\n'),
    isArchived: source.isArchived && target.isArchived,
  };
}

/** Moves every record of the contact sourceId to targetId and deletes sourceId. Resolves to the remaining contact. */
export function mergeContacts(deps, { sourceId, targetId }) {
  return runTransaction(deps, async (deps) => {
    if (sourceId === targetId) {
      throw new AppError(`sourceId and targetId must differ, received ${sourceId}`, {
        userMessage: 'Choose two different contacts.',
      });
    }
    const columns = mergeDetails(await getContact(deps, sourceId), await getContact(deps, targetId));
    const accountPairs = await deps.database.getAll(sql`
      SELECT source.id AS sourceId, target.id AS targetId
      FROM paymentSchedules AS source JOIN paymentSchedules AS target USING (houseId, kind)
      WHERE kind = 'Credit' AND source.contactId = ${sourceId} AND target.contactId = ${targetId}`);
    for (const accountPair of accountPairs) await mergeRecords(deps, 'paymentSchedules', accountPair);
    await mergeImportMarkers(deps, { sourceId, targetId });
    await mergeRecords(deps, 'contacts', { sourceId, targetId });
    return updateRecord(deps, 'contacts', targetId, columns);
  });
}
