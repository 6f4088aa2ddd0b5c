// Decides whether a contact is in use. A row of importedContacts only marks a contact's origin, so it is not a use.
import sql, { empty } from 'sql-template-tag';
import { joinConditions } from '../../../services/database/queries';
import { quoteIdentifier } from '../../../services/database/records';
import { listForeignKeys } from '../../../services/database/references';

/**
 * Resolves to a condition that holds for a row of `contacts` that no record refers to.
 * @param filtersByTable Maps a table name to an `AND …` clause that limits which of its rows, `referrers`, count.
 */
export async function buildUnusedContactCondition(deps, filtersByTable = {}) {
  const references = (await listForeignKeys(deps)).filter(
    ({ parentTable, childTable }) => parentTable === 'contacts' && childTable !== 'importedContacts',
  );
  return joinConditions(
    references.map(
      ({ childTable, childColumn }) => sql`NOT EXISTS (
        SELECT 1 FROM ${quoteIdentifier(childTable)} AS referrers
        WHERE referrers.${quoteIdentifier(childColumn)} = contacts.id ${filtersByTable[childTable] ?? empty})`,
    ),
  );
}

/** Makes undoing the import that created the contact keep it. Needs the deps of a transaction. */
export function deleteImportMarker(deps, contactId) {
  return deps.database.run(sql`DELETE FROM importedContacts WHERE contactId = ${contactId}`);
}

/** Prepares a merge: targetId stays marked only if one import created both contacts. Needs the deps of a transaction. */
export async function mergeImportMarkers(deps, { sourceId, targetId }) {
  await deps.database.run(sql`
    DELETE FROM importedContacts WHERE contactId = ${targetId}
      AND importId IS NOT (SELECT importId FROM importedContacts WHERE contactId = ${sourceId})`);
  await deleteImportMarker(deps, sourceId);
}
