// Settles a wage sheet as one Labour purchase on the payee's Credit account.
import sql from 'sql-template-tag';
import { z } from 'zod';
import { buildValueList } from '../../../services/database/queries';
import { runTransaction } from '../../../services/database/transactions';
import { formatPeriod, getToday } from '../../../utils/dates';
import { AppError } from '../../../utils/errors';
import { formatRupees } from '../../../utils/money';
import { buildMoneySchema, dateSchema, idSchema, parseFields } from '../../../utils/validation';
import { getExpenseDefaults } from '../../expenses/services/expenseService';
import { createPurchase } from '../../payments/services/creditService';
import { getWageSheet } from './wageQueries';

export const NO_WAGES_MESSAGE = 'There are no unsettled wages up to this day';

/** sheetPaise is the total of the sheet that the owner saw, and amountPaise is that total as the owner rounded it. */
export const settlementSchema = z.object({
  houseId: idSchema,
  contactId: idSchema,
  endDate: dateSchema,
  sheetPaise: z.int(),
  amountPaise: buildMoneySchema(),
});

/** Resolves to the fields of createAdvance, with an empty amount. */
export async function getWageAdvanceDefaults(deps, { houseId, contactId }) {
  return { ...(await getExpenseDefaults(deps, houseId)), contactId, category: 'Labour', note: 'Advance on wages' };
}

/** Resolves to values of settlementSchema that settle the exact wages up to endDate. */
export async function getSettlementDefaults(deps, { houseId, contactId, endDate = getToday(deps) }) {
  const { unsettledPaise } = await getWageSheet(deps, { houseId, contactId, endDate });
  return { houseId, contactId, endDate, sheetPaise: unsettledPaise, amountPaise: unsettledPaise || null };
}

/**
 * Settles the payee's unsettled days up to endDate, and resolves to the purchase. Deleting it unsettles those days.
 * @param fields houseId, contactId and any other values of settlementSchema.
 * @throws {AppError} If there is no such day, or if their total is no longer fields.sheetPaise.
 */
export function settleWages(deps, fields) {
  return runTransaction(deps, async (deps) => {
    const { houseId, contactId, endDate = getToday(deps) } = fields;
    const { days, unsettledPaise } = await getWageSheet(deps, { houseId, contactId, endDate });
    if (days.length === 0) {
      throw new AppError(`Contact ${contactId} has no unsettled crew up to ${endDate}`, {
        field: 'endDate',
        userMessage: NO_WAGES_MESSAGE,
      });
    }
    const defaults = { endDate, sheetPaise: unsettledPaise, amountPaise: unsettledPaise };
    const { sheetPaise, amountPaise } = parseFields(settlementSchema, fields, defaults);
    if (sheetPaise !== unsettledPaise) {
      throw new AppError(`sheetPaise must be ${unsettledPaise}, received ${sheetPaise}`, {
        userMessage: `The diary has changed, and these wages now come to ${formatRupees(unsettledPaise)}. Cancel and settle again.`,
      });
    }

    const lastDate = days.at(-1).date;
    const note = `Wages, ${formatPeriod(days[0].date, lastDate)}`;
    const purchase = await createPurchase(deps, {
      houseId,
      contactId,
      amountPaise,
      note,
      category: 'Labour',
      date: lastDate,
    });
    const crewIds = days.flatMap((day) => day.crews.map((crew) => crew.id));
    await deps.database.run(
      sql`UPDATE diaryCrews SET purchaseId = ${purchase.id} WHERE id IN ${buildValueList(crewIds)}`,
    );
    return purchase;
  });
}
