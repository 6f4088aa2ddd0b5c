// Reads the GST of a row. CGST, SGST and IGST columns add up.
import { parseDecimal } from '../../../utils/numbers';
import { GST_RATES } from '../../expenses/constants';
import { calculateGst } from '../../expenses/services/gst';
import { parseAmountCell, readAmountCell } from './sheetAmounts';
import { SheetError, quoteCell } from './sheetError';

const NO_GST_PATTERN = /^(?:[-–—]{0,3}|nil|no|none|n\/?a|exempt|included|incl\.?)$/i;
const ROUNDING_TOLERANCE_PAISE = 50;

function readRateCell(cell) {
  const rate = parseDecimal(cell.replace(/%$/, '').replace(',', '.'));
  if (rate === null || rate < 0) return NaN;
  // A percentage cell that lost its format holds a fraction.
  return (!cell.endsWith('%') && GST_RATES.find(({ key }) => key / 100 === rate)?.key) || rate;
}

function readRate(cells) {
  const rate = cells.reduce((sum, cell) => sum + readRateCell(cell), 0);
  if (rate <= 100) return Number(rate.toFixed(2));
  const quotedText = quoteCell(cells.join(' + '));
  throw new SheetError(
    `gstRate must be from 0 to 100, received ${quotedText}`,
    `The GST rate ${quotedText} is not a percentage. Write it like 18.`,
  );
}

/** Returns the standard rate that gives bill.gstPaise, or 0 if none does. */
function inferRate(bill) {
  const isMatchingRate = ({ key: gstRate }) =>
    Math.abs(Math.abs(calculateGst({ ...bill, gstRate, gstPaise: null }).gstPaise) - Math.abs(bill.gstPaise)) <=
    ROUNDING_TOLERANCE_PAISE;
  return GST_RATES.find(isMatchingRate)?.key ?? 0;
}

/**
 * Returns the changes to bill if its stated GST is a standard rate on top of the amount, or is that of a larger bill
 * of which the amount pays a part.
 */
function reconcileStatedGst(bill, entry, format) {
  if (!bill.gstPaise || inferRate(bill) > 0) return null;
  if (entry.mayExcludeGst && inferRate({ ...bill, isGstExtra: true }) > 0) return { isGstExtra: true };
  const gstRate = entry.billAmounts
    .map((cell) => parseAmountCell(cell, format, entry.unit) ?? 0)
    .flatMap((amountPaise) => [false, true].map((isGstExtra) => inferRate({ ...bill, amountPaise, isGstExtra })))
    .find(Boolean);
  return gstRate && { gstRate, gstPaise: null };
}

/**
 * Returns `{ totalPaise, gstRate, gstPaise }` of an entry whose amount column holds amountPaise.
 * @throws {SheetError} If a GST cell cannot be read, or the GST exceeds amountPaise.
 */
export function readGst(entry, amountPaise, format) {
  const rateCells = entry.gstRates.filter((cell) => !NO_GST_PATTERN.test(cell));
  const amountCells = entry.gstAmounts.filter((cell) => !NO_GST_PATTERN.test(cell));
  if (rateCells.length + amountCells.length === 0) return { totalPaise: amountPaise, gstRate: 0, gstPaise: 0 };

  const addAmount = (sum, cell) => sum + readAmountCell(cell, { format, unit: entry.unit, label: 'GST amount' });
  const statedPaise = amountCells.length > 0 ? amountCells.reduce(addAmount, 0) : null;
  const statedBill = { amountPaise, gstPaise: statedPaise, isGstExtra: entry.isGstExtra };
  const bill = { ...statedBill, ...reconcileStatedGst(statedBill, entry, format) };
  if (Math.abs(bill.gstPaise) > Math.abs(amountPaise)) {
    throw new SheetError(
      `gstPaise must be at most ${amountPaise}, received ${statedPaise}`,
      'The GST is more than the amount.',
    );
  }
  const gstRate = bill.gstRate ?? (rateCells.length > 0 ? readRate(rateCells) : inferRate(bill));
  const { totalPaise, gstPaise } = calculateGst({ ...bill, gstRate });
  return { totalPaise, gstRate, gstPaise };
}
