// Reads a Credit account without its history, so that the work depends on what is open and not on the account's age.
import sql from 'sql-template-tag';
import { sumBy } from '../../../utils/collections';
import { allocatePayments } from './allocation';

const sumAmounts = (source) => sql`(SELECT coalesce(sum(amountPaise), 0) FROM ${source})`;

// Money that names no purchase pays the oldest first, so what is owed lies on the newest purchases that their own
// payments do not cover. recentPurchases goes back from the newest one until those remainders reach owedPaise.
// Extras belong to no purchase. The newest purchase is always kept, because it gives the category of an advance.
export const OPEN_ACCOUNT_JSON = sql`
  WITH RECURSIVE totals AS (
    SELECT ${sumAmounts(sql`paymentInstallments WHERE scheduleId = paymentSchedules.id`)} AS purchasedPaise,
      -${sumAmounts(sql`paymentAdjustments WHERE scheduleId = paymentSchedules.id AND amountPaise < 0`)} AS deductedPaise,
      coalesce(sum(amountPaise), 0) AS spentPaise, coalesce(sum(amountPaise) FILTER (WHERE isAdvance), 0) AS advancePaise
    FROM expenses WHERE scheduleId = paymentSchedules.id),
  recentPurchases (rank, purchaseDate, position, id, linkedPaise, amountPaise, owedPaise, totalsJson) AS (
    SELECT 0, '9999-99-99', 0, '', 0, 0, purchasedPaise - deductedPaise - spentPaise,
      json_object('purchasedPaise', purchasedPaise, 'spentPaise', spentPaise, 'advancePaise', max(0, advancePaise))
    FROM totals
    UNION ALL
    SELECT rank + 1, older.purchaseDate, older.position, older.id,
      ${sumAmounts(sql`expenses WHERE installmentId = older.id`)}, older.amountPaise,
      owedPaise - max(0, newer.amountPaise - linkedPaise), NULL
    FROM recentPurchases AS newer CROSS JOIN paymentInstallments AS older ON older.rowid = (
      SELECT rowid FROM paymentInstallments WHERE scheduleId = paymentSchedules.id
        AND (purchaseDate, position, id) < (newer.purchaseDate, newer.position, newer.id)
      ORDER BY purchaseDate DESC, position DESC, id DESC LIMIT 1)
    WHERE rank = 0 OR owedPaise > max(0, newer.amountPaise - linkedPaise))
  SELECT json_object('totals', json(max(totalsJson)), 'purchases',
    json_group_array(json_object('id', id, 'label', label, 'amountPaise', recent.amountPaise, 'dueDate', dueDate,
      'purchaseDate', recent.purchaseDate, 'parts', json(parts), 'linkedPaise', linkedPaise) ORDER BY rank DESC)
    FILTER (WHERE rank = 1 OR linkedPaise < recent.amountPaise))
  FROM recentPurchases AS recent LEFT JOIN paymentInstallments USING (id)`;

/**
 * Returns schedule with the members of allocatePayments. Its payments are undated sums: one per listed purchase, and
 * one for all other money less the omitted purchases.
 * @param account The parsed value of OPEN_ACCOUNT_JSON.
 */
export function allocateOpenPurchases(schedule, { totals, purchases }, today) {
  const { purchasedPaise, spentPaise, advancePaise } = totals;
  const omittedPaise = purchasedPaise - sumBy(purchases, 'amountPaise');
  const buildPayment = (installmentId, amountPaise) => ({ id: null, date: '', amountPaise, installmentId });
  const payments = [
    ...purchases.map(({ id, linkedPaise }) => buildPayment(id, linkedPaise)),
    buildPayment(null, spentPaise - sumBy(purchases, 'linkedPaise') - omittedPaise),
  ];
  const allocation = allocatePayments({ ...schedule, installments: purchases, payments }, today);
  return {
    ...schedule,
    ...allocation,
    payments,
    totalPaise: allocation.totalPaise + omittedPaise,
    advancePaise,
    paidPaise: spentPaise - advancePaise,
  };
}
