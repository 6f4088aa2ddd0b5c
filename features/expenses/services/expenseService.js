// Writes bills. A bill is stored as one expenses row per part, and its id is the groupId of those rows.
import sql from 'sql-template-tag';
import { listAttachments, saveAttachments } from '../../../services/attachments/attachments';
import {
  createId,
  deleteRecord,
  findRecord,
  getRecord,
  insertRecord,
  updateRecord,
} from '../../../services/database/records';
import { readSnapshot, runTransaction } from '../../../services/database/transactions';
import { getSetting, setSetting } from '../../../services/settings';
import { sumBy } from '../../../utils/collections';
import { getToday } from '../../../utils/dates';
import { buildSearchText } from '../../../utils/text';
import { parseFields } from '../../../utils/validation';
import { assertContactAvailable } from '../../contacts/services/contactService';
import { assertConstructionEditable } from '../../houses/services/houseGuards';
import { expenseSchema } from './expenseSchema';
import { calculateGst, getBillTotalPaise, toGstFormValues } from './gst';
import { NO_SCHEDULE_LINK, resolveLinkColumns } from './scheduleLinks';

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
    ...NO_SCHEDULE_LINK,
    isLinkable: true,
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
  const storedBill = storedRows.length > 0 ? summarizeRows(storedRows) : null;
  const linkColumns = await resolveLinkColumns(deps, bill, getBillTotalPaise(bill), storedBill);
  await assertContactAvailable(deps, bill.contactId, bill.houseId);

  const groupId = storedRows[0]?.id ?? createId();
  const rows = [];
  for (const [index, partColumns] of buildPartColumns(bill).entries()) {
    const columns = { ...partColumns, ...linkColumns };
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

/** Returns the amount, category, GST and parts that a form shows for the stored parts of a bill. */
export function toAmountFormValues(storedParts, isGstExtra) {
  const parts = storedParts.map((part) => ({ category: part.category, ...toGstFormValues({ ...part, isGstExtra }) }));
  const isSplit = parts.length > 1;
  return {
    ...parts[0],
    isGstExtra,
    amountPaise: sumBy(parts, 'amountPaise'),
    gstPaise: isSplit ? null : parts[0].gstPaise,
    parts: isSplit ? parts : [],
  };
}

/** Resolves to the values of expenseSchema for the bill that contains the expense id. */
export function getExpenseFormValues(deps, id) {
  return readSnapshot(deps, async (deps) => {
    const rows = await listBillRows(deps, id);
    const { houseId, groupId, date, mode, contactId, note, scheduleId, installmentId, isAdvance } = rows[0];
    return {
      ...toAmountFormValues(rows, rows[0].isGstExtra),
      houseId,
      date,
      mode,
      contactId,
      note,
      scheduleId,
      installmentId,
      isAdvance,
      isLinkable: rows[0].isLinkable,
      isRefund: rows[0].amountPaise < 0,
      attachments: await listAttachments(deps, { expenseId: groupId }),
    };
  });
}

/** Resolves to form values that repeat the bill today, without its photos and its link to a schedule. */
export async function getRepeatedExpenseValues(deps, id) {
  return {
    ...(await getExpenseFormValues(deps, id)),
    ...NO_SCHEDULE_LINK,
    isLinkable: true,
    date: getToday(deps),
    attachments: [],
  };
}

export function findExpense(deps, id) {
  return findRecord(deps, 'expenses', id);
}

/**
 * Inserts a bill and resolves to its first row, with the amounts of the whole bill.
 * @param fields Values matching expenseSchema.
 * @throws {HouseStatusError} If the house is Completed and the bill does not pay a balance.
 */
export function createExpense(deps, fields) {
  return runTransaction(deps, async (deps) => {
    const defaults = await getExpenseDefaults(deps, fields.houseId);
    const bill = parseFields(expenseSchema, fields, defaults);
    if (bill.mode !== defaults.mode) await setSetting(deps, LAST_PAYMENT_MODE_KEY, bill.mode);
    return writeBill(deps, bill, []);
  });
}

/** Validates fields over the storedValues of a bill. An edited GST amount is kept until the amount or rate changes. */
export function parseBillUpdate(schema, fields, storedValues) {
  const isChanged = (fieldName) => (fields[fieldName] ?? storedValues[fieldName]) !== storedValues[fieldName];
  const gstPaise = ['amountPaise', 'gstRate', 'isGstExtra'].some(isChanged) ? null : storedValues.gstPaise;
  return parseFields(schema, { ...fields, houseId: storedValues.houseId }, { ...storedValues, gstPaise });
}

/** Updates the bill that contains the expense id. fields.scheduleId links it to a schedule, or unlinks it if null. */
export function updateExpense(deps, id, fields) {
  return runTransaction(deps, async (deps) => {
    const storedValues = await getExpenseFormValues(deps, id);
    const isRelinked = fields.scheduleId !== undefined && fields.scheduleId !== storedValues.scheduleId;
    const bill = parseBillUpdate(expenseSchema, fields, { ...storedValues, ...(isRelinked && NO_SCHEDULE_LINK) });
    return writeBill(deps, bill, await listBillRows(deps, id));
  });
}

/** Deletes the bill that contains the expense id, with all of its parts and photos. */
export function deleteExpense(deps, id) {
  return runTransaction(deps, async (deps) => {
    const rows = await listBillRows(deps, id);
    if (!rows[0].isAfterCompletion) await assertConstructionEditable(deps, rows[0].houseId);
    for (const row of rows) await deleteRecord(deps, 'expenses', row.id);
  });
}
