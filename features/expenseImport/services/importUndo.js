// Undoes an import as a whole, and says beforehand what goes with it.
import sql, { empty } from 'sql-template-tag';
import { buildValueList, joinConditions } from '../../../services/database/queries';
import { deleteRecord, getRecord, quoteIdentifier } from '../../../services/database/records';
import { readSnapshot, runTransaction } from '../../../services/database/transactions';
import { formatRupees } from '../../../utils/money';
import { formatCount } from '../../../utils/numbers';
import { assertConstructionEditable } from '../../houses/services/houseGuards';
import { buildImportedExpenseSource } from './expenseImportQueries';

/** Lists the ids of contacts that the import created, that have gained no details, and that only its expenses name. */
async function listRemovableContactIds(deps, importId) {
  const references = await deps.database.getAll(sql`
    SELECT tables.name AS tableName, foreignKeys."from" AS columnName
    FROM sqlite_schema AS tables, pragma_foreign_key_list(tables.name) AS foreignKeys
    WHERE tables.type = 'table' AND foreignKeys."table" = 'contacts' AND tables.name <> 'importedContacts'`);
  const otherExpenseCondition = sql`AND NOT EXISTS (
    SELECT 1 FROM importedRows WHERE expenseId = referrers.groupId AND importId = ${importId})`;
  const conditions = references.map(
    ({ tableName, columnName }) => sql`NOT EXISTS (
      SELECT 1 FROM ${quoteIdentifier(tableName)} AS referrers
      WHERE referrers.${quoteIdentifier(columnName)} = contacts.id
      ${tableName === 'expenses' ? otherExpenseCondition : empty})`,
  );
  return deps.database.getJson(sql`
    SELECT json_group_array(contacts.id) FROM importedContacts JOIN contacts ON contacts.id = contactId
    WHERE importId = ${importId} AND houseId IS NOT NULL AND phone = '' AND note = '' AND ${joinConditions(conditions)}`);
}

/** Resolves to what undoExpenseImport would delete: `{ expenseCount, totalPaise, editedCount, attachmentCount, contactCount }`. */
export function getUndoImpact(deps, importId) {
  return readSnapshot(deps, async (deps) => ({
    ...(await deps.database.getFirst(sql`
      SELECT count(*) AS expenseCount, coalesce(sum(isEdited), 0) AS editedCount,
        coalesce(sum((SELECT count(*) FROM attachments WHERE expenseId = links.expenseId)), 0) AS attachmentCount,
        (SELECT coalesce(sum(expenses.amountPaise), 0) ${buildImportedExpenseSource(importId)}) AS totalPaise
      FROM importedRows AS links WHERE importId = ${importId} AND expenseId IS NOT NULL`)),
    contactCount: (await listRemovableContactIds(deps, importId)).length,
  }));
}

/** Returns the owner's text for the result of getUndoImpact. */
export function describeUndoImpact({ expenseCount, totalPaise, editedCount, attachmentCount, contactCount }) {
  const dependents = [
    editedCount > 0 && `your later changes to ${formatCount(editedCount, 'expense')}`,
    attachmentCount > 0 && `${formatCount(attachmentCount, 'bill photo')} added since`,
    contactCount > 0 && `${formatCount(contactCount, 'contact')} that only this import uses`,
  ].filter(Boolean);
  const summary =
    expenseCount > 0
      ? `This deletes ${formatCount(expenseCount, 'expense')}, ${formatRupees(totalPaise)} in all.`
      : 'The expenses from this import are already deleted.';
  return dependents.length > 0 ? [`${summary} These go too:`, ...dependents].join('\n• ') : summary;
}

/**
 * Deletes the import with everything that getUndoImpact counts, in one transaction.
 * @throws {HouseStatusError} If the house is Completed.
 */
export function undoExpenseImport(deps, importId) {
  return runTransaction(deps, async (deps) => {
    await assertConstructionEditable(deps, (await getRecord(deps, 'expenseImports', importId)).houseId);
    const contactIds = await listRemovableContactIds(deps, importId);
    const expenseRowids = await deps.database.getJson(
      sql`SELECT json_group_array(expenses.rowid) ${buildImportedExpenseSource(importId)}`,
    );
    // Deleting the import first avoids one update of importedRows per expense.
    await deleteRecord(deps, 'expenseImports', importId);
    await deps.database.run(sql`DELETE FROM expenses WHERE rowid IN ${buildValueList(expenseRowids)}`);
    await deps.database.run(sql`DELETE FROM contacts WHERE id IN ${buildValueList(contactIds)}`);
  });
}
