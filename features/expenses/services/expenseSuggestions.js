// Lookups that make the expense form quicker and safer.
import sql from 'sql-template-tag';
import { deduplicateBy } from '../../../utils/collections';
import { COMMON_CATEGORY_KEYS } from '../constants';
import { getBillTotalPaise } from './gst';

const RECENT_EXPENSE_COUNT = 60;

/** Resolves to `{ categoryKeys, vendors }`, most recent first. A vendor has the values of their last expense. */
export async function getRecentChoices(deps, houseId) {
  const rows = await deps.database.getAll(sql`
    SELECT category, mode, gstRate, contacts.id AS contactId, contacts.name
    FROM expenses LEFT JOIN contacts ON contacts.id = expenses.contactId AND NOT contacts.isArchived
    WHERE expenses.houseId = ${houseId} ORDER BY date DESC, groupId DESC LIMIT ${RECENT_EXPENSE_COUNT}`);
  const vendors = deduplicateBy(
    rows.filter((row) => row.contactId),
    (row) => row.contactId,
  );
  return {
    categoryKeys: [...new Set([...rows.map((row) => row.category), ...COMMON_CATEGORY_KEYS])],
    vendors,
  };
}

/**
 * Resolves to true if another bill has the vendor, total and date of bill.
 * @param bill Values matching expenseSchema.
 * @param excludedId The id of the bill that is being edited.
 */
export async function hasDuplicateExpense(deps, bill, excludedId) {
  const duplicate = await deps.database.getFirst(sql`
    SELECT groupId FROM expenses
    WHERE houseId = ${bill.houseId} AND date = ${bill.date} AND contactId IS ${bill.contactId}
      AND groupId IS NOT ${excludedId}
    GROUP BY groupId HAVING sum(amountPaise) = ${getBillTotalPaise(bill)} LIMIT 1`);
  return duplicate !== null;
}
