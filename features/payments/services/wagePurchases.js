// The rule for a purchase that settles a wage sheet. It belongs to this feature because updatePurchase enforces it.
import sql from 'sql-template-tag';
import { AppError } from '../../../utils/errors';

const FIXED_FIELD_MESSAGES = {
  contactId: 'These are settled wages. To pay someone else, delete this purchase and correct the diary',
  date: 'Settled wages are dated by their last day. To change the days, delete this purchase and settle again',
};

/** Resolves to `{ dayCount, startDate, endDate }` of the diary days that the purchase settles, or to null if none. */
export function findSettledDays(deps, purchaseId) {
  return deps.database.getFirst(sql`
    SELECT count(DISTINCT date) AS dayCount, min(date) AS startDate, max(date) AS endDate
    FROM diaryCrews CROSS JOIN diaryEntries ON diaryEntries.id = diaryId
    WHERE purchaseId = ${purchaseId} GROUP BY purchaseId`);
}

/** @throws {AppError} If the purchase settles wages and its contactId or date differs from storedPurchase. */
export async function assertWageFieldsUnchanged(deps, purchaseId, purchase, storedPurchase) {
  const field = Object.keys(FIXED_FIELD_MESSAGES).find((name) => purchase[name] !== storedPurchase[name]);
  if (!field || !(await findSettledDays(deps, purchaseId))) return;
  throw new AppError(
    `${field} of wage purchase ${purchaseId} must stay ${storedPurchase[field]}, received ${purchase[field]}`,
    { field, userMessage: FIXED_FIELD_MESSAGES[field] },
  );
}
