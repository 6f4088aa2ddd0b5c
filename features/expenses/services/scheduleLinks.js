// The rules for a bill that is a payment on a schedule. Every write of a bill passes through them.
import sql from 'sql-template-tag';
import { getRecord } from '../../../services/database/records';
import { AppError } from '../../../utils/errors';
import { formatRupees } from '../../../utils/money';
import { assertConstructionEditable } from '../../houses/services/houseGuards';
import { getHouse } from '../../houses/services/houseService';

export const NO_SCHEDULE_LINK = { scheduleId: null, installmentId: null, isAdvance: false };

// The total of a paymentSchedules row minus its payments. It is negative while the vendor holds an advance.
export const SCHEDULE_BALANCE = sql`(
  iif(paymentSchedules.kind = 'Contract', paymentSchedules.totalPaise,
    (SELECT coalesce(sum(amountPaise), 0) FROM paymentInstallments WHERE scheduleId = paymentSchedules.id))
  + (SELECT coalesce(sum(amountPaise), 0) FROM paymentAdjustments WHERE scheduleId = paymentSchedules.id)
  - (SELECT coalesce(sum(amountPaise), 0) FROM expenses WHERE scheduleId = paymentSchedules.id))`;

/**
 * Lists `{ id, kind, title, balancePaise, refundablePaise }` for each schedule of the vendor.
 * @param filter.excludedBillId A bill that the amounts leave out, because it is being edited.
 */
export async function listScheduleBalances(deps, { houseId, contactId, excludedBillId }) {
  const rows = await deps.database.getAll(sql`
    SELECT id, kind, title,
      ${SCHEDULE_BALANCE} + (
        SELECT coalesce(sum(amountPaise), 0) FROM expenses
        WHERE scheduleId = paymentSchedules.id AND groupId = ${excludedBillId}) AS balancePaise,
      (SELECT coalesce(sum(amountPaise), 0) FROM expenses
        WHERE scheduleId = paymentSchedules.id AND isAdvance AND groupId IS NOT ${excludedBillId}) AS advancePaise
    FROM paymentSchedules WHERE contactId = ${contactId} AND houseId = ${houseId} ORDER BY id`);
  return rows.map(({ advancePaise, ...row }) => ({
    ...row,
    refundablePaise: Math.max(0, -row.balancePaise, row.kind === 'Contract' ? advancePaise : 0),
  }));
}

function assertAmountAtMost(amountPaise, maxPaise, userMessage) {
  if (amountPaise <= maxPaise) return;
  throw new AppError(`amountPaise must be at most ${maxPaise} for this schedule, received ${amountPaise}`, {
    field: 'amountPaise',
    userMessage,
  });
}

async function getLinkedBalance(deps, { houseId, contactId, scheduleId, installmentId }, excludedBillId) {
  const balances = await listScheduleBalances(deps, { houseId, contactId, excludedBillId });
  const balance = balances.find(({ id }) => id === scheduleId);
  if (!balance) {
    throw new AppError(`Contact ${contactId} has no schedule ${scheduleId} in house ${houseId}`, {
      field: 'contactId',
      userMessage: 'This payment counts towards another vendor’s balance. Unlink it first.',
    });
  }
  if (installmentId && (await getRecord(deps, 'paymentInstallments', installmentId)).scheduleId !== scheduleId) {
    throw new AppError(`Installment ${installmentId} does not belong to schedule ${scheduleId}`, {
      userMessage: 'That installment belongs to another contract or account.',
    });
  }
  return balance;
}

/**
 * Resolves to the columns that link the rows of bill to its schedule.
 * @param totalPaise The signed total of bill.
 * @param storedBill The stored first row with the total of all rows, or null for a new bill.
 * @throws {HouseStatusError} If the house is Completed, unless bill pays a balance or corrects such a payment.
 */
export async function resolveLinkColumns(deps, bill, totalPaise, storedBill) {
  const { houseId, scheduleId, isLinkable = true } = bill;
  if (!scheduleId) {
    await assertConstructionEditable(deps, houseId);
    return { ...NO_SCHEDULE_LINK, isAfterCompletion: false, isLinkable };
  }
  if (!isLinkable) {
    throw new AppError(`scheduleId must be null while isLinkable is false, received ${scheduleId}`, {
      userMessage: 'This expense paid for its own goods, so it cannot count towards a balance.',
    });
  }

  const { balancePaise, refundablePaise } = await getLinkedBalance(deps, bill, storedBill?.id);
  const isAdvance = Boolean(bill.isAdvance) || totalPaise < 0;
  const isSameSchedule = storedBill?.scheduleId === scheduleId;
  const isAfterCompletion = (await getHouse(deps, houseId)).status === 'Completed';
  if (isAfterCompletion) {
    const isWritable = storedBill ? storedBill.isAfterCompletion && isSameSchedule : balancePaise > 0;
    if (isAdvance || !isWritable) await assertConstructionEditable(deps, houseId);
    const userMessage = `This house is completed, so pay at most the ${formatRupees(balancePaise)} still owed`;
    assertAmountAtMost(totalPaise, balancePaise, userMessage);
  } else if (!isSameSchedule || totalPaise < storedBill.amountPaise) {
    const userMessage = `The vendor holds an advance of ${formatRupees(refundablePaise)}. Enter any more as a separate refund`;
    assertAmountAtMost(-totalPaise, refundablePaise, userMessage);
  }
  return { scheduleId, installmentId: isAdvance ? null : (bill.installmentId ?? null), isAdvance, isAfterCompletion };
}
