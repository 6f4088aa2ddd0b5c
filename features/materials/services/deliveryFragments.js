// SQL expressions over a stockMoves row. They read its bill, so that they follow a later edit of that bill.
import sql from 'sql-template-tag';

export const SUPPLIER_ID = sql`coalesce(
  stockMoves.contactId,
  (SELECT contactId FROM expenses WHERE id = stockMoves.expenseId),
  (SELECT contactId FROM paymentSchedules
    WHERE id = (SELECT scheduleId FROM paymentInstallments WHERE id = stockMoves.purchaseId)))`;

// The cost with GST, or null without a bill. Of a split bill, only the parts in the category of the `materials` row
// count, if it has any.
export const COST_PAISE = sql`CASE
  WHEN stockMoves.expenseId IS NOT NULL THEN (
    SELECT coalesce(sum(iif(parts.category = materials.category, parts.amountPaise, NULL)), sum(parts.amountPaise))
    FROM expenses AS bill JOIN expenses AS parts USING (houseId, date, groupId)
    WHERE bill.id = stockMoves.expenseId AND bill.amountPaise > 0)
  WHEN stockMoves.purchaseId IS NOT NULL THEN (
    SELECT coalesce(sum(iif(value ->> 'category' = materials.category, value ->> 'amountPaise', NULL)), bill.amountPaise)
    FROM paymentInstallments AS bill, json_each(bill.parts) WHERE bill.id = stockMoves.purchaseId)
  END`;
