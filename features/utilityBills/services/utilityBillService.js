// Writes utility bills.
import sql from 'sql-template-tag';
import { z } from 'zod';
import { MAX_QUANTITY } from '../../../constants/limits';
import { findOption } from '../../../utils/collections';
import { buildDateOrderCheck } from '../../../utils/dateOrder';
import { getToday } from '../../../utils/dates';
import { fromThousandths, toThousandths } from '../../../utils/quantities';
import {
  attachmentsSchema,
  buildMoneySchema,
  buildNumberSchema,
  buildOptionSchema,
  dateSchema,
  idSchema,
  noteSchema,
} from '../../../utils/validation';
import { assertHouseCompleted } from '../../houses/services/houseGuards';
import { defineHouseRecord, getReferencedRecord } from '../../houses/services/houseRecords';
import { UTILITY_TYPES } from '../constants';
import { getPrecedingPeriod } from './billCycles';

/** A bill with a connection has the type of that connection. */
export const utilityBillRecord = defineHouseRecord({
  table: 'utilityBills',
  schema: z
    .object({
      houseId: idSchema,
      connectionId: idSchema.nullable(),
      type: buildOptionSchema(UTILITY_TYPES, 'Choose a type'),
      periodStart: dateSchema,
      periodEnd: dateSchema,
      amountPaise: buildMoneySchema({ isZeroAllowed: true }),
      units: buildNumberSchema({ max: MAX_QUANTITY, isZeroAllowed: true }).nullable(),
      dueDate: dateSchema,
      paidDate: dateSchema.nullable(),
      expectedDate: dateSchema.nullable(),
      note: noteSchema,
      receipts: attachmentsSchema,
    })
    .superRefine(buildDateOrderCheck('periodStart', 'periodEnd', 'The period cannot end before it starts')),
  getDefaults: (deps) => ({
    connectionId: null,
    type: 'Electricity',
    ...getPrecedingPeriod(getToday(deps), 1),
    amountPaise: null,
    units: null,
    dueDate: getToday(deps),
    paidDate: null,
    expectedDate: null,
    note: '',
    receipts: [],
  }),
  assertWritable: assertHouseCompleted,
  attachments: { ownerColumn: 'utilityBillId', roles: { receipts: 'main' } },
  async toColumns(deps, { units, ...bill }, storedBill) {
    const connection = await getReferencedRecord(deps, 'utilityConnections', bill, 'connectionId');
    const type = connection?.type ?? bill.type;
    const isMoved = storedBill && storedBill.connectionId !== bill.connectionId;
    return {
      ...bill,
      type,
      expectedDate: connection && !isMoved ? bill.expectedDate : null,
      unitsThousandths: findOption(UTILITY_TYPES, type).isMetered ? toThousandths(units) : null,
    };
  },
  toFormValues: (deps, { unitsThousandths }) => ({ units: fromThousandths(unitsThousandths) }),
});

export const createUtilityBill = utilityBillRecord.create;

export function markBillPaid(deps, id, paidDate = getToday(deps)) {
  return utilityBillRecord.update(deps, id, { paidDate });
}

/**
 * Resolves to another bill of the same connection whose period overlaps that of bill, or to null. Bills without a
 * connection are compared by type. Periods that share only the day of a meter reading do not overlap.
 */
export function findDuplicateBill(deps, { id, houseId, connectionId, type, periodStart, periodEnd }) {
  return deps.database.getFirst(sql`
    SELECT id, periodStart, periodEnd, amountPaise FROM utilityBills
    WHERE houseId = ${houseId} AND type = ${type} AND coalesce(connectionId = ${connectionId}, 1) AND id IS NOT ${id}
      AND ((periodStart < ${periodEnd} AND periodEnd > ${periodStart})
        OR (periodStart = ${periodStart} AND periodEnd = ${periodEnd}))
    LIMIT 1`);
}
