// Undoes an import as a whole, and says beforehand what goes with it.
import sql from 'sql-template-tag';
import { buildValueList } from '../../../services/database/queries';
import { deleteRecord, getRecord } from '../../../services/database/records';
import { readSnapshot, runTransaction } from '../../../services/database/transactions';
import { formatRupees } from '../../../utils/money';
import { formatCount, formatNumber } from '../../../utils/numbers';
import { buildUnusedContactCondition } from '../../contacts/services/contactUsage';
import { assertConstructionEditable } from '../../houses/services/houseGuards';
import { buildImportedExpenseSource } from './expenseImportQueries';

/** Lists the ids of contacts that the import created, that have gained no details, and that only its expenses name. */
async function listRemovableContactIds(deps, importId) {
  const otherExpenseCondition = sql`AND NOT EXISTS (
    SELECT 1 FROM importedRows WHERE expenseId = referrers.groupId AND importId = ${importId})`;
  const unusedCondition = await buildUnusedContactCondition(deps, { expenses: otherExpenseCondition });
  return deps.database.getJson(sql`
    SELECT json_group_array(contacts.id) FROM importedContacts JOIN contacts ON contacts.id = contactId
    WHERE importId = ${importId} AND houseId IS NOT NULL AND phone = '' AND note = '' AND ${unusedCondition}`);
}

/**
 * Resolves to what undoExpenseImport would delete:
 * `{ expenseCount, totalPaise, paymentCount, editedCount, attachmentCount, contactCount }`.
 * paymentCount counts the expenses that are linked to a schedule.
 */
export function getUndoImpact(deps, importId) {
  return readSnapshot(deps, async (deps) => ({
    ...(await deps.database.getFirst(sql`
      SELECT count(*) AS expenseCount, coalesce(sum(isEdited), 0) AS editedCount,
        count((SELECT scheduleId FROM expenses WHERE id = links.expenseId)) AS paymentCount,
        coalesce(sum((SELECT count(*) FROM attachments WHERE expenseId = links.expenseId)), 0) AS attachmentCount,
        (SELECT coalesce(sum(expenses.amountPaise), 0) ${buildImportedExpenseSource(importId)}) AS totalPaise
      FROM importedRows AS links WHERE importId = ${importId} AND expenseId IS NOT NULL`)),
    contactCount: (await listRemovableContactIds(deps, importId)).length,
  }));
}

function describeDeletedExpenses({ expenseCount, totalPaise, paymentCount }) {
  if (expenseCount === 0) return 'The expenses from this import are already deleted.';
  const summary = `This deletes ${formatCount(expenseCount, 'expense')}, ${formatRupees(totalPaise)} in all.`;
  if (paymentCount === 0) return summary;
  const paymentText = `${formatNumber(paymentCount)} ${paymentCount === 1 ? 'is now a payment' : 'are now payments'}`;
  return `${summary} ${paymentText} on a contract or credit account, and will no longer count as paid.`;
}

/** Returns the owner's text for the result of getUndoImpact. */
export function describeUndoImpact(impact) {
  const { editedCount, attachmentCount, contactCount } = impact;
  const dependents = [
    editedCount > 0 && `your later changes to ${formatCount(editedCount, 'expense')}`,
    attachmentCount > 0 && `${formatCount(attachmentCount, 'bill photo')} added since`,
    contactCount > 0 && `${formatCount(contactCount, 'contact')} that only this import uses`,
  ].filter(Boolean);
  const summary = describeDeletedExpenses(impact);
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
