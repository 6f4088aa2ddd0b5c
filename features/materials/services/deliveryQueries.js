// Reads the values of the delivery form, and the link between a stock receipt and its bill.
import sql from 'sql-template-tag';
import { listAttachments } from '../../../services/attachments/attachments';
import { getRecord } from '../../../services/database/records';
import { readSnapshot } from '../../../services/database/transactions';
import { calculatePricePaise, calculateRatePaise, fromThousandths } from '../../../utils/quantities';
import { getExpenseFormValues } from '../../expenses/services/expenseService';
import { getBillTotalPaise } from '../../expenses/services/gst';
import { getPurchaseDefaults, getPurchaseFormValues } from '../../payments/services/creditService';
import { getVendorTerms } from '../../payments/services/vendorQueries';
import { getMaterial } from './materialQueries';
import { quantitySchema } from './materialSchemas';

/** Returns the key of DELIVERY_PAYMENTS for a stockMoves row. */
function getDeliveryPayment({ expenseId, purchaseId }) {
  if (expenseId) return 'Now';
  return purchaseId ? 'Later' : 'None';
}

/** Resolves to the form values of the bill of a stockMoves row, or to null if it has none. */
export async function findDeliveryBill(deps, { expenseId, purchaseId }) {
  if (expenseId) return getExpenseFormValues(deps, expenseId);
  return purchaseId ? getPurchaseFormValues(deps, purchaseId) : null;
}

/** Returns `{ amountPaise }` if isRateEntered, and otherwise `{ ratePaise }`. It is null while an input is invalid. */
export function deriveDeliveryPrice({ qty, ratePaise, amountPaise, isRateEntered }) {
  const isValid =
    quantitySchema.safeParse(qty).success && Number.isSafeInteger(isRateEntered ? ratePaise : amountPaise);
  return isRateEntered
    ? { amountPaise: isValid ? calculatePricePaise(qty, ratePaise) : null, gstPaise: null }
    : { ratePaise: isValid ? calculateRatePaise(qty, amountPaise) : null };
}

/** Resolves to the payment that a delivery from the vendor starts with: on credit if they hold an advance. */
export async function suggestDeliveryPayment(deps, { houseId, contactId }) {
  return contactId && (await getVendorTerms(deps, { houseId, contactId })).heldAdvancePaise > 0 ? 'Later' : 'Now';
}

/** Resolves to the values of a new delivery. */
export function getDeliveryDefaults(deps, { houseId, materialId = null, newMaterial = null, contactId = null }) {
  return readSnapshot(deps, async (deps) => {
    const { category = null } = materialId ? await getMaterial(deps, materialId) : (newMaterial ?? {});
    const vendor = { houseId, contactId };
    return {
      ...(await getPurchaseDefaults(deps, houseId)),
      ...vendor,
      payment: await suggestDeliveryPayment(deps, vendor),
      materialId,
      category,
      newMaterial,
      qty: null,
      ratePaise: null,
      isRateEntered: false,
      isBillLocked: false,
    };
  });
}

/** Resolves to the values of deliverySchema. isBillLocked marks a split bill or a refund, which only its own form edits. */
export function getDeliveryFormValues(deps, moveId) {
  return readSnapshot(deps, async (deps) => {
    const move = await getRecord(deps, 'stockMoves', moveId);
    const values = {
      ...(await getDeliveryDefaults(deps, move)),
      ...((await findDeliveryBill(deps, move)) ?? {
        attachments: await listAttachments(deps, { stockMoveId: moveId }),
      }),
      payment: getDeliveryPayment(move),
      qty: fromThousandths(move.quantityThousandths),
      date: move.date,
      note: move.note,
    };
    return { ...values, ...deriveDeliveryPrice(values), isBillLocked: values.parts.length > 0 || values.isRefund };
  });
}

/**
 * Resolves to `{ moveId, payment, name, unit, qty, billPaise }` of the delivery that has one of the given ids, or to
 * null. billPaise is null without a bill.
 */
export function findDelivery(deps, { moveId, expenseId, purchaseId }) {
  return readSnapshot(deps, async (deps) => {
    const move = await deps.database.getFirst(sql`
      SELECT stockMoves.*, name, unit FROM stockMoves JOIN materials ON materials.id = materialId
      WHERE stockMoves.id = ${moveId} OR purchaseId = ${purchaseId}
        OR expenseId = (SELECT groupId FROM expenses WHERE id = ${expenseId})`);
    if (!move) return null;
    const bill = await findDeliveryBill(deps, move);
    return {
      moveId: move.id,
      payment: getDeliveryPayment(move),
      name: move.name,
      unit: move.unit,
      qty: fromThousandths(move.quantityThousandths),
      billPaise: bill && getBillTotalPaise(bill),
    };
  });
}
