// SQL expressions over a stockMoves row. They read its bill, so that they follow a later edit of that bill.
import sql from 'sql-template-tag';

export const SUPPLIER_ID = sql`coalesce(
  stockMoves.contactId,
  (SELECT contactId FROM expenses WHERE id = stockMoves.expenseId),
  (SELECT contactId FROM paymentSchedules
    WHERE id = (SELECT scheduleId FROM paymentInstallments WHERE id = stockMoves.purchaseId)))`;

// Joins keep their cursors open across rows, whereas a correlated subquery reopens its own for each row.
export const BILL_JOINS = sql`
  LEFT JOIN expenses AS expense ON expense.id = stockMoves.expenseId AND expense.amountPaise > 0
  LEFT JOIN paymentInstallments AS purchase ON purchase.id = stockMoves.purchaseId`;

// Needs BILL_JOINS. A refund does not count as a bill.
export const HAS_BILL = sql`coalesce(expense.amountPaise, purchase.amountPaise) IS NOT NULL`;

// The cost with GST, or null without a bill. Needs BILL_JOINS. Of a split bill, only the parts in the category of the
// `materials` row count, if it has any.
export const COST_PAISE = sql`CASE
  WHEN expense.id IN (SELECT groupId FROM expenses WHERE id <> groupId) THEN (
    SELECT coalesce(sum(iif(category = materials.category, amountPaise, NULL)), sum(amountPaise))
    FROM expenses WHERE houseId = expense.houseId AND date = expense.date AND groupId = expense.id)
  WHEN json_array_length(purchase.parts) > 1 THEN (
    SELECT coalesce(sum(iif(value ->> 'category' = materials.category, value ->> 'amountPaise', NULL)), purchase.amountPaise)
    FROM json_each(purchase.parts))
  ELSE coalesce(expense.amountPaise, purchase.amountPaise)
  END`;
