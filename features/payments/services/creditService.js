// Writes purchases and advances on a vendor's Credit account. Every function joins its caller's transaction.
import sql from 'sql-template-tag';
import { listAttachments, saveAttachments } from '../../../services/attachments/attachments';
import { getRecord, insertRecord, updateRecord } from '../../../services/database/records';
import { readSnapshot, runTransaction } from '../../../services/database/transactions';
import { sumBy } from '../../../utils/collections';
import { buildSearchText } from '../../../utils/text';
import { buildMoneySchema, dateSchema, parseFields } from '../../../utils/validation';
import { assertContactAvailable } from '../../contacts/services/contactService';
import { EXPENSE_SHAPE, buildBillSchema } from '../../expenses/services/expenseSchema';
import {
  buildPartColumns,
  createExpense,
  getExpenseDefaults,
  parseBillUpdate,
  toAmountFormValues,
} from '../../expenses/services/expenseService';
import { getBillTotalPaise } from '../../expenses/services/gst';
import { assertConstructionEditable } from '../../houses/services/houseGuards';
import { vendorIdSchema } from './contractSchema';
import { assertWageFieldsUnchanged } from './wagePurchases';

export { deleteInstallment as deletePurchase } from './installmentService';

const CREDIT_ACCOUNT_TITLE = 'Credit account';
const CREDIT_SHAPE = { contactId: vendorIdSchema, amountPaise: buildMoneySchema() };

export const purchaseSchema = buildBillSchema({ ...CREDIT_SHAPE, dueDate: dateSchema.nullable() });
const advanceSchema = buildBillSchema({ ...EXPENSE_SHAPE, ...CREDIT_SHAPE });

/** Resolves to the id of the Credit account of bill's vendor and house, which it creates if there is none. */
export async function ensureCreditAccount(deps, bill) {
  const { houseId, contactId, date } = bill;
  await assertConstructionEditable(deps, houseId);
  await assertContactAvailable(deps, contactId, houseId);
  const accountId = await deps.database.getValue(sql`
    SELECT id FROM paymentSchedules WHERE contactId = ${contactId} AND houseId = ${houseId} AND kind = 'Credit'`);
  if (accountId) return accountId;
  const account = await insertRecord(deps, 'paymentSchedules', {
    houseId,
    contactId,
    date,
    kind: 'Credit',
    title: CREDIT_ACCOUNT_TITLE,
    category: bill.parts[0]?.category ?? bill.category,
    totalPaise: 0,
    searchText: buildSearchText(CREDIT_ACCOUNT_TITLE),
  });
  return account.id;
}

export async function getPurchaseDefaults(deps, houseId) {
  return { ...(await getExpenseDefaults(deps, houseId)), dueDate: null };
}

/** Resolves to the values of purchaseSchema for the purchase. */
export function getPurchaseFormValues(deps, id) {
  return readSnapshot(deps, async (deps) => {
    const purchase = await getRecord(deps, 'paymentInstallments', id);
    return {
      ...toAmountFormValues(JSON.parse(purchase.parts), purchase.isGstExtra),
      houseId: purchase.houseId,
      contactId: (await getRecord(deps, 'paymentSchedules', purchase.scheduleId)).contactId,
      date: purchase.purchaseDate,
      dueDate: purchase.dueDate,
      note: purchase.label,
      attachments: await listAttachments(deps, { installmentId: id }),
    };
  });
}

/** Returns the paymentInstallments columns, without id, of a validated purchase. */
export function toPurchaseColumns(purchase, scheduleId) {
  const parts = buildPartColumns(purchase);
  return {
    houseId: purchase.houseId,
    scheduleId,
    amountPaise: sumBy(parts, 'amountPaise'),
    dueDate: purchase.dueDate,
    purchaseDate: purchase.date,
    isGstExtra: purchase.isGstExtra,
    parts: JSON.stringify(parts, ['category', 'amountPaise', 'gstRate', 'gstPaise']),
    label: purchase.note,
    searchText: buildSearchText(purchase.note),
  };
}

async function writePurchase(deps, purchase, id) {
  const columns = toPurchaseColumns(purchase, await ensureCreditAccount(deps, purchase));
  const row = await (id
    ? updateRecord(deps, 'paymentInstallments', id, columns)
    : insertRecord(deps, 'paymentInstallments', columns));
  await saveAttachments(deps, { installmentId: row.id }, purchase.attachments);
  return row;
}

/**
 * Adds a purchase, which is owed and not yet spent. Resolves to its paymentInstallments row.
 * @param fields Values matching purchaseSchema: those of an expense, and dueDate.
 */
export function createPurchase(deps, fields) {
  return runTransaction(deps, async (deps) =>
    writePurchase(deps, parseFields(purchaseSchema, fields, await getPurchaseDefaults(deps, fields.houseId))),
  );
}

/**
 * Updates a purchase and keeps its id. After a change of vendor, its payments stay with the vendor who got them.
 * @throws {AppError} If the purchase settles wages and fields changes its vendor or date.
 */
export function updatePurchase(deps, id, fields) {
  return runTransaction(deps, async (deps) => {
    const storedPurchase = await getPurchaseFormValues(deps, id);
    const purchase = parseBillUpdate(purchaseSchema, fields, storedPurchase);
    await assertWageFieldsUnchanged(deps, id, purchase, storedPurchase);
    const row = await writePurchase(deps, purchase, id);
    await deps.database.run(sql`
      UPDATE expenses SET installmentId = NULL WHERE installmentId = ${id} AND scheduleId <> ${row.scheduleId}`);
    return row;
  });
}

/** Resolves to true if a purchase other than excludedId has the vendor, total and date of purchase. */
export async function hasDuplicatePurchase(deps, purchase, excludedId) {
  const duplicate = await deps.database.getFirst(sql`
    SELECT id FROM paymentInstallments
    WHERE scheduleId IN (SELECT id FROM paymentSchedules WHERE contactId = ${purchase.contactId})
      AND houseId = ${purchase.houseId} AND purchaseDate = ${purchase.date}
      AND amountPaise = ${getBillTotalPaise(purchase)} AND id IS NOT ${excludedId} LIMIT 1`);
  return duplicate !== null;
}

/** Pays an advance, which later purchases use up. Takes the fields of createExpense and resolves to the expense. */
export function createAdvance(deps, fields) {
  return runTransaction(deps, async (deps) => {
    const bill = parseFields(advanceSchema, fields, await getExpenseDefaults(deps, fields.houseId));
    return createExpense(deps, { ...bill, scheduleId: await ensureCreditAccount(deps, bill), isAdvance: true });
  });
}
