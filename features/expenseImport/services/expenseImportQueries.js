// Reads past imports. expenseCount and totalPaise are those at the time of the import.
import sql from 'sql-template-tag';
import { getRecord } from '../../../services/database/records';
import { readSnapshot } from '../../../services/database/transactions';

/** Lists the imports of the house, newest first. */
export function listExpenseImports(deps, houseId) {
  return deps.database.getAll(sql`SELECT * FROM expenseImports WHERE houseId = ${houseId} ORDER BY id DESC`);
}

/** Returns a FROM clause whose `expenses` are the import's as they are now, with the parts of bills split since. */
export function buildImportedExpenseSource(importId) {
  return sql`
    FROM importedRows
    CROSS JOIN expenses AS bills ON importedRows.importId = ${importId} AND bills.id = importedRows.expenseId
    CROSS JOIN expenses
      ON expenses.houseId = bills.houseId AND expenses.date = bills.date AND expenses.groupId = bills.id`;
}

/**
 * Resolves to the import with `contacts`: `{ id, name, kind, isCreated, expenseCount, totalPaise, linkableCount }` of
 * each contact that has expenses from it, largest total first. linkableCount counts those expenses that could become
 * payments, and is 0 for a contact without a schedule in the house.
 */
export function getExpenseImport(deps, importId) {
  return readSnapshot(deps, async (deps) => ({
    ...(await getRecord(deps, 'expenseImports', importId)),
    contacts: await deps.database.getAll(sql`
      SELECT contacts.id, contacts.name, contacts.kind, totals.expenseCount, totals.totalPaise,
        iif(EXISTS (SELECT 1 FROM paymentSchedules WHERE contactId = contacts.id AND houseId = totals.houseId),
          totals.unlinkedCount, 0) AS linkableCount,
        EXISTS (SELECT 1 FROM importedContacts WHERE contactId = contacts.id AND importId = ${importId}) AS isCreated
      FROM (
        SELECT bills.contactId, count(DISTINCT bills.rowid) AS expenseCount, sum(expenses.amountPaise) AS totalPaise,
          bills.houseId, count(DISTINCT bills.rowid)
            FILTER (WHERE bills.scheduleId IS NULL AND bills.isLinkable AND bills.amountPaise > 0) AS unlinkedCount
        ${buildImportedExpenseSource(importId)} GROUP BY bills.contactId
      ) AS totals
      JOIN contacts ON contacts.id = totals.contactId ORDER BY totals.totalPaise DESC, contacts.id`),
  }));
}
