// Writes Contracts with their installments, and deletes schedules of either kind.
import sql from 'sql-template-tag';
import { buildValueList } from '../../../services/database/queries';
import { deleteRecord, insertRecord, updateRecord } from '../../../services/database/records';
import { runTransaction } from '../../../services/database/transactions';
import { getToday } from '../../../utils/dates';
import { AppError } from '../../../utils/errors';
import { formatRupees } from '../../../utils/money';
import { toThousandths } from '../../../utils/quantities';
import { buildSearchText } from '../../../utils/text';
import { parseFields } from '../../../utils/validation';
import { assertContactAvailable } from '../../contacts/services/contactService';
import { createExpense, getLastPaymentMode, updateExpense } from '../../expenses/services/expenseService';
import { assertConstructionEditable } from '../../houses/services/houseGuards';
import { describeOverflow, getOverflowPaise, newContractSchema, storedContractSchema } from './contractSchema';
import { describeCategories } from './paymentText';
import { getSchedule } from './scheduleQueries';

const COPIED_FIELD_NAMES = 'houseId contactId title category date quantity unit ratePaise advancePaise'.split(' ');

export async function getContractDefaults(deps, houseId) {
  return {
    houseId,
    contactId: null,
    title: '',
    category: 'Labour',
    date: getToday(deps),
    totalPaise: null,
    quantity: null,
    unit: 'sq ft',
    ratePaise: null,
    advancePaise: null,
    mode: await getLastPaymentMode(deps),
    installments: [],
  };
}

/**
 * Resolves to the values of storedContractSchema, with the read-only advancePaise, adjustmentPaise and trimmedPaise.
 * The last is what deductions have already trimmed from the installments, which must not prevent a later edit.
 */
export async function getContractFormValues(deps, id) {
  const { kind, agreedPaise, totalPaise, installments, ...schedule } = await getSchedule(deps, id);
  if (kind !== 'Contract') throw new Error(`Schedule ${id} must be a Contract, found ${kind}`);
  const values = {
    ...Object.fromEntries(COPIED_FIELD_NAMES.map((fieldName) => [fieldName, schedule[fieldName]])),
    totalPaise: agreedPaise,
    adjustmentPaise: totalPaise - agreedPaise,
    installments: installments.map(({ id, label, amountPaise, dueDate }) => ({ id, label, amountPaise, dueDate })),
  };
  return { ...values, trimmedPaise: getOverflowPaise(values) };
}

async function assertContractWritable(deps, contract) {
  await assertConstructionEditable(deps, contract.houseId);
  await assertContactAvailable(deps, contract.contactId, contract.houseId);
  if (getOverflowPaise(contract) > 0) {
    throw new AppError(`installments exceed totalPaise minus advancePaise by ${getOverflowPaise(contract)}`, {
      field: 'installments',
      userMessage: `${describeOverflow(contract)} Lower them or raise the total.`,
    });
  }
}

function toColumns({ houseId, contactId, category, date, totalPaise, quantity, unit, ratePaise, ...contract }) {
  const title = contract.title || `${describeCategories([category])} contract`;
  const quantityThousandths = toThousandths(quantity);
  const searchText = buildSearchText(title);
  return { houseId, contactId, title, category, date, totalPaise, quantityThousandths, unit, ratePaise, searchText };
}

/** Makes installments the list of schedule. An entry with one of storedIds keeps its row, and so its payments. */
async function writeInstallments(deps, schedule, installments, storedIds = new Set()) {
  const keptIds = installments.map(({ id }) => id).filter((id) => storedIds.has(id));
  await deps.database.run(sql`
    DELETE FROM paymentInstallments WHERE scheduleId = ${schedule.id} AND id NOT IN ${buildValueList(keptIds)}`);
  const ownerColumns = { houseId: schedule.houseId, scheduleId: schedule.id };
  for (const [position, { id, label = '', amountPaise, dueDate = null }] of installments.entries()) {
    const columns = { position, label: label.trim(), amountPaise, dueDate, searchText: buildSearchText(label) };
    if (storedIds.has(id)) await updateRecord(deps, 'paymentInstallments', id, columns);
    else await insertRecord(deps, 'paymentInstallments', { ...ownerColumns, ...columns });
  }
}

/**
 * Inserts a Contract with its installments and the expense of its advance. Resolves to the result of getSchedule.
 * @param fields Values matching newContractSchema.
 */
export function createSchedule(deps, fields) {
  return runTransaction(deps, async (deps) => {
    const contract = parseFields(newContractSchema, fields, await getContractDefaults(deps, fields.houseId));
    await assertContractWritable(deps, contract);
    const schedule = await insertRecord(deps, 'paymentSchedules', { ...toColumns(contract), kind: 'Contract' });
    await writeInstallments(deps, schedule, contract.installments);

    const { houseId, contactId, category, date, mode, advancePaise: amountPaise, advanceExpenseId } = contract;
    const link = { scheduleId: schedule.id, isAdvance: true };
    if (advanceExpenseId) {
      await updateExpense(deps, advanceExpenseId, link);
    } else if (amountPaise > 0) {
      const note = `Advance: ${schedule.title}`;
      await createExpense(deps, { houseId, contactId, category, date, mode, amountPaise, note, ...link });
    }
    return getSchedule(deps, schedule.id);
  });
}

/** Updates a Contract. fields.installments replaces its list, and its payments follow a change of vendor. */
export function updateSchedule(deps, id, fields) {
  return runTransaction(deps, async (deps) => {
    const storedValues = await getContractFormValues(deps, id);
    const { houseId, advancePaise } = storedValues;
    const contract = { ...storedValues, ...parseFields(storedContractSchema, { ...fields, houseId }, storedValues) };
    if (contract.totalPaise < Math.min(advancePaise, storedValues.totalPaise)) {
      throw new AppError(`totalPaise must be at least advancePaise ${advancePaise}, received ${contract.totalPaise}`, {
        field: 'totalPaise',
        userMessage: `The ${formatRupees(advancePaise)} advance is more than this total. Raise the total, or add a deduction`,
      });
    }
    await assertContractWritable(deps, contract);
    const schedule = await updateRecord(deps, 'paymentSchedules', id, toColumns(contract));
    const storedIds = new Set(storedValues.installments.map((installment) => installment.id));
    await writeInstallments(deps, schedule, contract.installments, storedIds);
    await deps.database.run(sql`UPDATE expenses SET contactId = ${contract.contactId} WHERE scheduleId = ${id}`);
    return getSchedule(deps, id);
  });
}

/**
 * Deletes a schedule with its installments and adjustments. Its expenses stay, unlinked.
 * @throws {AppError} If it is a Credit account that has purchases.
 */
export function deleteSchedule(deps, id) {
  return runTransaction(deps, async (deps) => {
    const { houseId, kind, installments } = await getSchedule(deps, id);
    await assertConstructionEditable(deps, houseId);
    if (kind === 'Credit' && installments.length > 0) {
      throw new AppError(`Credit account ${id} cannot be deleted: it has ${installments.length} purchases`, {
        userMessage: 'This account still has purchases. Delete them first.',
      });
    }
    await deps.database.run(sql`
      UPDATE expenses SET scheduleId = NULL, installmentId = NULL, isAdvance = 0, isAfterCompletion = 0
      WHERE scheduleId = ${id}`);
    await deleteRecord(deps, 'paymentSchedules', id);
  });
}
