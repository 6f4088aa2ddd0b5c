// Money received for a house: savings, family money and loan releases.
import sql from 'sql-template-tag';
import { z } from 'zod';
import { joinConditions } from '../../../services/database/queries';
import { readSnapshot } from '../../../services/database/transactions';
import { sumBy } from '../../../utils/collections';
import { getToday } from '../../../utils/dates';
import { buildMoneySchema, buildOptionSchema, dateSchema, idSchema, noteSchema } from '../../../utils/validation';
import { getSpentPaise } from '../../expenses/services/expenseQueries';
import { assertConstructionEditable } from '../../houses/services/houseGuards';
import { defineHouseRecord } from '../../houses/services/houseRecords';
import { FUND_SOURCES } from '../constants';

export const fundReceiptRecord = defineHouseRecord({
  table: 'fundReceipts',
  schema: z.object({
    houseId: idSchema,
    amountPaise: buildMoneySchema(),
    source: buildOptionSchema(FUND_SOURCES, 'Choose where it came from'),
    date: dateSchema,
    note: noteSchema,
  }),
  getDefaults: (deps) => ({ amountPaise: null, source: 'Savings', date: getToday(deps), note: '' }),
  assertWritable: assertConstructionEditable,
});

export const createFundReceipt = fundReceiptRecord.create;

/** Lists the receipts of houseId or, without it, of every house, newest first. */
export function listFundReceipts(deps, houseId) {
  return deps.database.getAll(sql`
    SELECT * FROM fundReceipts WHERE ${joinConditions([houseId && sql`houseId = ${houseId}`])}
    ORDER BY date DESC, id DESC`);
}

/**
 * Resolves to `{ receipts, receivedPaise, spentPaise, inHandPaise }`, with the newest receipt first.
 * @param knownSpentPaise The sum of expenses, if the caller has read it in the same snapshot.
 */
export function getFundSummary(deps, houseId, knownSpentPaise) {
  return readSnapshot(deps, async (deps) => {
    const receipts = await listFundReceipts(deps, houseId);
    const receivedPaise = sumBy(receipts, 'amountPaise');
    const spentPaise = knownSpentPaise ?? (await getSpentPaise(deps, houseId));
    return { receipts, receivedPaise, spentPaise, inHandPaise: receivedPaise - spentPaise };
  });
}
