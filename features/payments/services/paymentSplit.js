// Attributes amounts on a schedule to categories and GST rates.
import { groupBy, sumBy } from '../../../utils/collections';
import { scalePaise } from '../../../utils/money';
import { allocatePayments } from './allocation';

/** Returns the shares of parts from startPaise to endPaise. The GST of adjacent ranges adds up to the paisa. */
function sliceParts(parts, startPaise, endPaise) {
  let offsetPaise = 0;
  return parts.flatMap((part) => {
    const [fromPaise, toPaise] = [startPaise, endPaise].map((paise) =>
      Math.min(Math.max(paise - offsetPaise, 0), part.amountPaise),
    );
    offsetPaise += part.amountPaise;
    if (toPaise <= fromPaise) return [];
    const getGstPaise = (paise) => scalePaise(part.gstPaise, paise, part.amountPaise);
    return { ...part, amountPaise: toPaise - fromPaise, gstPaise: getGstPaise(toPaise) - getGstPaise(fromPaise) };
  });
}

/** Returns the category of money on schedule that belongs to no purchase. */
function getFallbackCategory(schedule) {
  return schedule.installments.at(-1)?.parts?.at(-1).category ?? schedule.category;
}

/** Returns entries of `{ category, amountPaise }` that add up to schedule.pendingPaise. */
export function listOwedParts(schedule) {
  const parts = schedule.installments.flatMap(({ parts, amountPaise, outstandingPaise }) =>
    sliceParts(parts ?? [], amountPaise - outstandingPaise, amountPaise),
  );
  const amountPaise = schedule.pendingPaise - sumBy(parts, 'amountPaise');
  return amountPaise > 0 ? [...parts, { category: getFallbackCategory(schedule), amountPaise }] : parts;
}

/**
 * Returns `{ parts, purchaseIds }` for a new payment to a Credit account: one part per category and GST rate of the
 * purchases that it covers. An amount beyond the purchases has no GST.
 * @param account A result of getSchedule.
 * @param payment `{ amountPaise, date, installmentId }` with a positive amount.
 */
export function proposePaymentSplit(account, { amountPaise, date, installmentId }) {
  const payments = [...account.payments, { id: 'proposed', amountPaise, date, installmentId }];
  const nextPurchases = allocatePayments({ ...account, payments }, date).installments;
  const shares = account.installments.flatMap((purchase, index) =>
    sliceParts(
      purchase.parts,
      purchase.amountPaise - purchase.outstandingPaise,
      purchase.amountPaise - nextPurchases[index].outstandingPaise,
    ).map((part) => ({ ...part, purchaseId: purchase.id })),
  );
  const purchaseIds = [...new Set(shares.map((share) => share.purchaseId))];
  const excessPaise = amountPaise - sumBy(shares, 'amountPaise');
  if (excessPaise > 0) {
    shares.push({ category: getFallbackCategory(account), amountPaise: excessPaise, gstRate: 0, gstPaise: 0 });
  }
  const parts = [...groupBy(shares, (share) => `${share.category} ${share.gstRate}`).values()].map((group) => ({
    category: group[0].category,
    amountPaise: sumBy(group, 'amountPaise'),
    gstRate: group[0].gstRate,
    gstPaise: sumBy(group, 'gstPaise'),
  }));
  return { parts, purchaseIds };
}
