// Adjustments raise or lower the total of a schedule and move no money.
import { z } from 'zod';
import { deleteRecord, getRecord, insertRecord, updateRecord } from '../../../services/database/records';
import { runTransaction } from '../../../services/database/transactions';
import { getToday } from '../../../utils/dates';
import { AppError } from '../../../utils/errors';
import { formatRupees } from '../../../utils/money';
import { buildSearchText } from '../../../utils/text';
import { buildMoneySchema, dateSchema, idSchema, noteSchema, parseFields } from '../../../utils/validation';
import { assertConstructionEditable } from '../../houses/services/houseGuards';
import { getSchedule } from './scheduleQueries';

const TABLE = 'paymentAdjustments';

// A negative amountPaise is a deduction whatever isDeduction says.
export const adjustmentSchema = z.object({
  scheduleId: idSchema,
  amountPaise: buildMoneySchema({ isNegativeAllowed: true }),
  isDeduction: z.boolean(),
  date: dateSchema,
  note: noteSchema,
});

export function getAdjustmentDefaults(deps, scheduleId) {
  return { scheduleId, amountPaise: null, isDeduction: false, date: getToday(deps), note: '' };
}

function toFormValues({ scheduleId, amountPaise, date, note }) {
  return { scheduleId, amountPaise: Math.abs(amountPaise), isDeduction: amountPaise < 0, date, note };
}

export async function getAdjustmentFormValues(deps, id) {
  return toFormValues(await getRecord(deps, TABLE, id));
}

function toColumns({ id: scheduleId, houseId }, { amountPaise, date, note }) {
  return { houseId, scheduleId, amountPaise, date, note, searchText: buildSearchText(note) };
}

/** Resolves to the columns of adjustment, which replaces one of storedPaise. */
async function resolveColumns(deps, adjustment, storedPaise = 0) {
  const schedule = await getSchedule(deps, adjustment.scheduleId);
  await assertConstructionEditable(deps, schedule.houseId);
  const amountPaise = adjustment.isDeduction ? -Math.abs(adjustment.amountPaise) : adjustment.amountPaise;
  const totalPaise = schedule.totalPaise - storedPaise;
  if (amountPaise < Math.min(0, storedPaise, -totalPaise)) {
    throw new AppError(`amountPaise must be at least ${-totalPaise}, received ${amountPaise}`, {
      field: 'amountPaise',
      userMessage: `A deduction can be at most the total, ${formatRupees(totalPaise)}`,
    });
  }
  return toColumns(schedule, { ...adjustment, amountPaise });
}

/** @param fields Values matching adjustmentSchema. */
export function createAdjustment(deps, fields) {
  return runTransaction(deps, async (deps) => {
    const adjustment = parseFields(adjustmentSchema, fields, getAdjustmentDefaults(deps));
    return insertRecord(deps, TABLE, await resolveColumns(deps, adjustment));
  });
}

export function updateAdjustment(deps, id, fields) {
  return runTransaction(deps, async (deps) => {
    const row = await getRecord(deps, TABLE, id);
    const adjustment = parseFields(adjustmentSchema, { ...fields, scheduleId: row.scheduleId }, toFormValues(row));
    return updateRecord(deps, TABLE, id, await resolveColumns(deps, adjustment, row.amountPaise));
  });
}

export function deleteAdjustment(deps, id) {
  return runTransaction(deps, async (deps) => {
    await assertConstructionEditable(deps, (await getRecord(deps, TABLE, id)).houseId);
    await deleteRecord(deps, TABLE, id);
  });
}

/**
 * Adds the adjustment that brings the balance of the schedule to zero. Resolves to it, or to null if none is needed.
 * A Completed house allows it while something is owed.
 */
export function settleSchedule(deps, scheduleId) {
  return runTransaction(deps, async (deps) => {
    const schedule = await getSchedule(deps, scheduleId);
    if (schedule.pendingPaise === 0) await assertConstructionEditable(deps, schedule.houseId);
    const amountPaise = schedule.excessPaise - schedule.pendingPaise;
    if (amountPaise === 0) return null;
    return insertRecord(
      deps,
      TABLE,
      toColumns(schedule, { amountPaise, date: getToday(deps), note: 'Settled in full' }),
    );
  });
}
