// Writes bills. A bill is stored as one expenses row per part, and its id is the groupId of those rows.
import sql from 'sql-template-tag';
import { listAttachments, saveAttachments } from '../../../services/attachments/attachments';
import { createId, deleteRecord, getRecord, insertRecord, updateRecord } from '../../../services/database/records';
import { readSnapshot, runTransaction } from '../../../services/database/transactions';
import { getSetting, setSetting } from '../../../services/settings';
import { sumBy } from '../../../utils/collections';
import { getToday } from '../../../utils/dates';
import { buildSearchText } from '../../../utils/text';
import { parseFields } from '../../../utils/validation';
import { assertContactAvailable } from '../../contacts/services/contactService';
import { assertConstructionEditable } from '../../houses/services/houseGuards';
import { expenseSchema } from './expenseSchema';
import { calculateGst, toGstFormValues } from './gst';

const LAST_PAYMENT_MODE_KEY = 'lastPaymentMode';

export async function getLastPaymentMode(deps) {
  return (await getSetting(deps, LAST_PAYMENT_MODE_KEY)) ?? 'Cash';
}

export async function getExpenseDefaults(deps, houseId) {
  return {
    houseId,
    amountPaise: null,
    category: null,
    mode: await getLastPaymentMode(deps),
    date: getToday(deps),
    contactId: null,
    gstRate: 0,
    gstPaise: null,
    isGstExtra: false,
    isRefund: false,
    note: '',
    parts: [],
    attachments: [],
  };
}

/** Returns the expenses columns, without id and groupId, of each part of a validated bill. */
export function buildPartColumns(bill) {
  const { houseId, date, mode, contactId, note, isGstExtra } = bill;
  const sign = bill.isRefund || bill.amountPaise < 0 ? -1 : 1;
  const sharedColumns = { houseId, date, mode, contactId, note, isGstExtra, searchText: buildSearchText(note) };
  return (bill.parts.length > 0 ? bill.parts : [bill]).map((part) => {
    const { totalPaise, gstPaise } = calculateGst({
      ...part,
      amountPaise: sign * Math.abs(part.amountPaise),
      isGstExtra,
    });
    return { ...sharedColumns, category: part.category, amountPaise: totalPaise, gstRate: part.gstRate, gstPaise };
  });
}

/** Returns the first row of a bill with the totals of all rows. */
function summarizeRows(rows) {
  return { ...rows[0], amountPaise: sumBy(rows, 'amountPaise'), gstPaise: sumBy(rows, 'gstPaise') };
}

/** Replaces storedRows with the parts of bill. Row ids are reused in order, so references to the bill stay valid. */
async function writeBill(deps, bill, storedRows) {
  await assertConstructionEditable(deps, bill.houseId);
  await assertContactAvailable(deps, bill.contactId, bill.houseId);

  const groupId = storedRows[0]?.id ?? createId();
  const rows = [];
  for (const [index, columns] of buildPartColumns(bill).entries()) {
    rows.push(
      index < storedRows.length
        ? await updateRecord(deps, 'expenses', storedRows[index].id, columns)
        : await insertRecord(deps, 'expenses', { ...columns, id: index === 0 ? groupId : createId(), groupId }),
    );
  }
  for (const row of storedRows.slice(rows.length)) await deleteRecord(deps, 'expenses', row.id);
  await saveAttachments(deps, { expenseId: groupId }, bill.attachments);
  return summarizeRows(rows);
}

/** Lists the rows of the bill that contains the expense id, first part first. */
export async function listBillRows(deps, id) {
  const { houseId, date, groupId } = await getRecord(deps, 'expenses', id);
  return deps.database.getAll(sql`
    SELECT * FROM expenses WHERE houseId = ${houseId} AND date = ${date} AND groupId = ${groupId}
    ORDER BY id <> groupId, id`);
}

/** Resolves to the values of expenseSchema for the bill that contains the expense id. */
export function getExpenseFormValues(deps, id) {
  return readSnapshot(deps, async (deps) => {
    const rows = await listBillRows(deps, id);
    const { houseId, groupId, date, mode, contactId, note, isGstExtra, amountPaise } = rows[0];
    const parts = rows.map((row) => ({ category: row.category, ...toGstFormValues(row) }));
    const isSplit = parts.length > 1;
    return {
      ...parts[0],
      houseId,
      date,
      mode,
      contactId,
      note,
      isGstExtra,
      amountPaise: sumBy(parts, 'amountPaise'),
      gstPaise: isSplit ? null : parts[0].gstPaise,
      isRefund: amountPaise < 0,
      parts: isSplit ? parts : [],
      attachments: await listAttachments(deps, { expenseId: groupId }),
    };
  });
}

/** Resolves to form values that repeat the bill today, without its photos. */
export async function getRepeatedExpenseValues(deps, id) {
  return { ...(await getExpenseFormValues(deps, id)), date: getToday(deps), attachments: [] };
}

/**
 * Inserts a bill and resolves to its first row, with the amounts of the whole bill.
 * @param fields Values matching expenseSchema.
 * @throws {HouseStatusError} If the house is Completed.
 */
export function createExpense(deps, fields) {
  return runTransaction(deps, async (deps) => {
    const defaults = await getExpenseDefaults(deps, fields.houseId);
    const bill = parseFields(expenseSchema, fields, defaults);
    if (bill.mode !== defaults.mode) await setSetting(deps, LAST_PAYMENT_MODE_KEY, bill.mode);
    return writeBill(deps, bill, []);
  });
}

/** Updates the bill that contains the expense id. An edited GST amount is kept until the amount or rate changes. */
export function updateExpense(deps, id, fields) {
  return runTransaction(deps, async (deps) => {
    const storedValues = await getExpenseFormValues(deps, id);
    const isChanged = (fieldName) => (fields[fieldName] ?? storedValues[fieldName]) !== storedValues[fieldName];
    if (['amountPaise', 'gstRate', 'isGstExtra'].some(isChanged)) storedValues.gstPaise = null;
    const bill = parseFields(expenseSchema, { ...fields, houseId: storedValues.houseId }, storedValues);
    return writeBill(deps, bill, await listBillRows(deps, id));
  });
}

/** Deletes the bill that contains the expense id, with all of its parts and photos. */
export function deleteExpense(deps, id) {
  return runTransaction(deps, async (deps) => {
    const rows = await listBillRows(deps, id);
    await assertConstructionEditable(deps, rows[0].houseId);
    for (const row of rows) await deleteRecord(deps, 'expenses', row.id);
  });
}
