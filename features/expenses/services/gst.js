// GST arithmetic.
import { sumBy } from '../../../utils/collections';
import { scalePaise } from '../../../utils/money';
import { getFieldNumber } from '../../../utils/numbers';

/**
 * Returns `{ totalPaise, gstPaise, preTaxPaise }`, each with the sign of amountPaise.
 * @param bill.amountPaise The total, or the price before tax if isGstExtra.
 * @param bill.gstRate A percentage with at most two decimals.
 * @param bill.gstPaise The GST amount that the owner edited, or null to compute it from gstRate.
 */
export function calculateGst({ amountPaise, gstRate, gstPaise = null, isGstExtra = false }) {
  const basisPoints = Math.round(gstRate * 100);
  const taxPaise =
    gstPaise === null
      ? scalePaise(amountPaise, basisPoints, isGstExtra ? 10_000 : 10_000 + basisPoints)
      : Math.sign(amountPaise) * Math.abs(gstPaise) || 0;
  const totalPaise = isGstExtra ? amountPaise + taxPaise : amountPaise;
  return { totalPaise, gstPaise: taxPaise, preTaxPaise: totalPaise - taxPaise };
}

/** The inverse of calculateGst: returns the unsigned `{ amountPaise, gstRate, gstPaise }` that a form shows for row. */
export function toGstFormValues(row) {
  const gstPaise = Math.abs(row.gstPaise);
  const amountPaise = Math.abs(row.amountPaise) - (row.isGstExtra ? gstPaise : 0);
  const isEdited = calculateGst({ ...row, amountPaise, gstPaise: null }).gstPaise !== gstPaise;
  return { amountPaise, gstRate: row.gstRate, gstPaise: isEdited ? gstPaise : null };
}

/** Returns the signed total of bill, with GST. While a form is being filled, an amount that is no number counts as 0. */
export function getBillTotalPaise(bill) {
  const totals = (bill.parts.length > 0 ? bill.parts : [bill]).map(({ amountPaise, gstRate, gstPaise }) =>
    calculateGst({
      amountPaise: Math.abs(getFieldNumber(amountPaise)),
      gstRate,
      gstPaise: getFieldNumber(gstPaise, null),
      isGstExtra: bill.isGstExtra,
    }),
  );
  return (bill.isRefund || bill.amountPaise < 0 ? -1 : 1) * sumBy(totals, 'totalPaise');
}
