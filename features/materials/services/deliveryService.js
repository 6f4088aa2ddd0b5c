// Writes a delivery: a stock receipt and its bill, which is an expense, a credit purchase or absent.
import sql from 'sql-template-tag';
import { MAX_NOTE_LENGTH } from '../../../constants/limits';
import { saveAttachments } from '../../../services/attachments/attachments';
import { getRecord, quoteIdentifier, updateRecord } from '../../../services/database/records';
import { runTransaction } from '../../../services/database/transactions';
import { fromThousandths, toThousandths } from '../../../utils/quantities';
import { joinDetails } from '../../../utils/text';
import { assertContactAvailable } from '../../contacts/services/contactService';
import { createExpense, deleteExpense, parseBillUpdate, updateExpense } from '../../expenses/services/expenseService';
import { createPurchase, deletePurchase, updatePurchase } from '../../payments/services/creditService';
import { deriveDeliveryPrice, findDeliveryBill, getDeliveryDefaults, getDeliveryFormValues } from './deliveryQueries';
import { deliverySchema } from './materialSchemas';
import { createMaterial, setMaterialArchived } from './materialService';
import { formatStockQuantity } from './materialText';
import { subtractOpeningOverlap } from './openingStock';
import { removeStockMove, writeStockMove } from './stockLedger';

const NO_LINKS = { expenseId: null, purchaseId: null, contactId: null };

function getAttachmentOwner({ id, expenseId, purchaseId }) {
  if (expenseId) return { expenseId };
  return purchaseId ? { installmentId: purchaseId } : { stockMoveId: id };
}

async function deleteBill(deps, { expenseId, purchaseId }) {
  if (expenseId) await deleteExpense(deps, expenseId);
  if (purchaseId) await deletePurchase(deps, purchaseId);
}

/** Gives move the link columns of links, transfers its attachments and deletes its former bill. Resolves to the row. */
async function replaceBill(deps, move, links) {
  const linkedMove = await updateRecord(deps, 'stockMoves', move.id, { ...NO_LINKS, ...links });
  const [[sourceColumn, sourceId]] = Object.entries(getAttachmentOwner(move));
  const [[targetColumn, targetId]] = Object.entries(getAttachmentOwner(linkedMove));
  if (sourceId === targetId) return linkedMove;
  await deps.database.run(sql`
    UPDATE attachments SET ${quoteIdentifier(sourceColumn)} = NULL, ${quoteIdentifier(targetColumn)} = ${targetId}
    WHERE ${quoteIdentifier(sourceColumn)} = ${sourceId}`);
  await deleteBill(deps, move);
  return linkedMove;
}

async function buildBillNote(deps, { materialId, quantityThousandths, note }) {
  const { name, unit } = await getRecord(deps, 'materials', materialId);
  return joinDetails(`${name}, ${formatStockQuantity(fromThousandths(quantityThousandths), unit)}`, note)
    .slice(0, MAX_NOTE_LENGTH)
    .trim();
}

/** Resolves to the bill's `{ date, note }`. Each follows move, unless the owner has changed it on the bill. */
async function resolveBillDetails(deps, move, storedMove) {
  const storedBill = storedMove && (await findDeliveryBill(deps, storedMove));
  const hasOwnDate = storedBill && storedBill.date !== storedMove.date;
  const hasOwnNote = storedBill && storedBill.note !== (await buildBillNote(deps, storedMove));
  return {
    date: hasOwnDate ? storedBill.date : move.date,
    note: hasOwnNote ? storedBill.note : await buildBillNote(deps, move),
  };
}

/** Creates or updates the bill that bill.payment calls for, and resolves to the link column of move. */
async function writeBill(deps, bill, { expenseId, purchaseId }) {
  const newBill = { ...bill, attachments: [], isLinkable: false };
  if (bill.payment === 'Now') {
    return { expenseId: (await (expenseId ? updateExpense(deps, expenseId, bill) : createExpense(deps, newBill))).id };
  }
  if (bill.payment === 'Later') {
    return {
      purchaseId: (await (purchaseId ? updatePurchase(deps, purchaseId, bill) : createPurchase(deps, newBill))).id,
    };
  }
  await assertContactAvailable(deps, bill.contactId, bill.houseId);
  return { contactId: bill.contactId };
}

async function writeDelivery(deps, fields, baseValues, storedMove) {
  const isRateEntered = fields.amountPaise === undefined && fields.ratePaise !== undefined;
  const price = isRateEntered && deriveDeliveryPrice({ ...baseValues, ...fields, isRateEntered });
  const { isBillLocked } = baseValues;
  const delivery = parseBillUpdate(deliverySchema, { ...fields, ...price, isBillLocked }, baseValues);
  const { houseId, date, note, qty, newMaterial } = delivery;
  const materialId =
    delivery.materialId ?? (await createMaterial(deps, { ...newMaterial, category: delivery.category, houseId })).id;
  const columns = { houseId, materialId, kind: 'Receipt', date, note, quantityThousandths: toThousandths(qty) };
  const move = await writeStockMove(deps, columns, storedMove);
  if (isBillLocked) return move;

  const links = await writeBill(deps, { ...delivery, ...(await resolveBillDetails(deps, move, storedMove)) }, move);
  const linkedMove = await replaceBill(deps, move, links);
  await saveAttachments(deps, getAttachmentOwner(linkedMove), delivery.attachments);
  return linkedMove;
}

/**
 * Adds a delivery and resolves to its stockMoves row. An archived material becomes active again.
 * @param fields Values matching deliverySchema, with amountPaise or ratePaise.
 * @param fields.isInOpeningStock True if an opening stock with a later date already contains the delivery.
 */
export function createDelivery(deps, fields) {
  return runTransaction(deps, async (deps) => {
    const move = await writeDelivery(deps, fields, await getDeliveryDefaults(deps, fields), null);
    if (fields.isInOpeningStock) {
      await subtractOpeningOverlap(deps, { ...move, qty: fromThousandths(move.quantityThousandths) });
    }
    await setMaterialArchived(deps, move.materialId, false);
    return move;
  });
}

/** Updates both halves. A changed fields.payment replaces the bill and keeps its attachments. */
export function updateDelivery(deps, moveId, fields) {
  return runTransaction(deps, async (deps) =>
    writeDelivery(deps, fields, await getDeliveryFormValues(deps, moveId), await getRecord(deps, 'stockMoves', moveId)),
  );
}

/** @param scope `Both`, `Stock` to keep the bill, or `Bill` to keep the receipt with its supplier and attachments. */
export function deleteDelivery(deps, moveId, scope) {
  return runTransaction(deps, async (deps) => {
    const move = await getRecord(deps, 'stockMoves', moveId);
    if (scope === 'Bill') {
      await replaceBill(deps, move, { contactId: ((await findDeliveryBill(deps, move)) ?? move).contactId });
      return;
    }
    await removeStockMove(deps, move);
    if (scope === 'Both') await deleteBill(deps, move);
  });
}
