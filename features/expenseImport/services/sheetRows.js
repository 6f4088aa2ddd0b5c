// Sorts the entries of a sheet into expense rows, skipped rows and errors.
import { MAX_AMOUNT_PAISE } from '../../../constants/limits';
import { ROW_BATCH_SIZE } from '../constants';
import { detectAmountFormat, isLedgerCredit, parseAmountCell, readAmountCell } from './sheetAmounts';
import { createDateReader } from './sheetDates';
import { SheetError, quoteCell } from './sheetError';
import { readGst } from './sheetGst';
import { createTextReader } from './sheetText';
import { createTotalDetector } from './sheetTotals';
import { findCategoryTerm, findDirection, findPaymentStatus } from './sheetWords';

const MAX_EXCERPT_LENGTH = 160;
const INCOME_LABEL_PATTERN =
  /^(?:income$|(?:money|cash|loan|funds?|amount|amt) (?:received|credited)\b|loan (?:disbursed|released)\b)/i;
const RECEIPT_LABEL_PATTERN = /^(?:received|recd\.?) from\b/i;
const SUMMARY_HEADING_PATTERN = /\b(?:summary|abstract|break[- ]?(?:up|down))\b/i;

const SKIP_REASONS = {
  Header: 'Column names or units',
  Total: 'A total of other rows',
  Balance: 'A balance, not a payment',
  Received: 'Money received, not spent',
  Unpaid: 'Not paid',
  NoAmount: 'No amount paid',
};

/** Returns the start of a record's text, by which the owner recognizes the row. */
export function buildExcerpt({ cells }) {
  return cells.filter(Boolean).join(' · ').slice(0, MAX_EXCERPT_LENGTH);
}

/**
 * Returns the key of SKIP_REASONS for an entry that records no payment, or null.
 * @throws {SheetError} If the entry is part paid and its amount is the whole bill, or if it may or may not be a payment.
 */
function classifyNonPayment(entry, amountPaise, { format, isSignReversed }) {
  if (amountPaise === 0) return parseAmountCell(entry.credit, format) ? 'Received' : 'NoAmount';
  const label = entry.category || entry.notes[0] || '';
  if (findDirection(entry.direction) === 'Credit' || INCOME_LABEL_PATTERN.test(label)) return 'Received';
  if (isLedgerCredit(entry.amount, format) || (isSignReversed && amountPaise > 0)) return 'Received';
  if (!entry.isPaidAmount && RECEIPT_LABEL_PATTERN.test(label) && !findCategoryTerm(label)) {
    throw new SheetError(
      `Row ${entry.rowNumber} is labelled as a receipt of money or of goods`,
      `${quoteCell(label)} could be money received or a purchase. If it is a purchase, start with what you bought.`,
    );
  }
  // An amount in a Paid column was paid, whatever the status of the rest of its bill.
  if (entry.isPaidAmount) return null;
  const statuses = [entry.status, entry.mode].map(findPaymentStatus);
  if (statuses.includes('PartPaid')) {
    throw new SheetError(
      `Row ${entry.rowNumber} has status PartPaid and no paid amount`,
      'This row is part paid, but does not say how much. Add a Paid column.',
    );
  }
  return statuses.includes('Unpaid') ? 'Unpaid' : null;
}

function readMoney(entry, parsedPaise, { format, isSignReversed }) {
  const statedPaise = parsedPaise ?? readAmountCell(entry.amount, { format, unit: entry.unit, label: 'amount' });
  const gst = readGst(entry, isSignReversed ? -statedPaise : statedPaise, format);
  if (Math.abs(gst.totalPaise) > MAX_AMOUNT_PAISE) {
    throw new SheetError(
      `amountPaise must be at most ${MAX_AMOUNT_PAISE}, received ${gst.totalPaise}`,
      'The amount is too large. One amount can be at most ₹100 crore.',
    );
  }
  return { amountPaise: gst.totalPaise, gstRate: gst.gstRate, gstPaise: gst.gstPaise };
}

/**
 * Yields `{ completedCount, totalCount }` after each batch, and returns the members of a sheet that describe its rows.
 * @throws {SheetError} If the dates prove both orders of day and month.
 */
export function* readEntries(entries, { delimiter, sourceKeyPrefix }, options) {
  const amountCells = entries.flatMap((entry) => [entry.amount, ...entry.gstAmounts]);
  const amountOptions = { format: detectAmountFormat(amountCells, delimiter), isSignReversed: options.isSignReversed };
  const { dateOrder, isDate, readDate } = createDateReader(entries, options);
  const { readText, listMatches } = createTextReader(options);
  const totalDetector = createTotalDetector(entries);
  const lastDatedRowNumber = entries.findLast((entry) => isDate(entry.date))?.rowNumber ?? 0;
  const result = { rows: [], rowDetails: [], skippedRows: [], errors: [], dateOrder, statedTotal: null };
  let dateText = '';

  /** Appends entry to result.rows, or returns the key of SKIP_REASONS. */
  function readEntry(entry) {
    if (entry.isHeader) return 'Header';
    const previousDateText = dateText;
    dateText = entry.date || dateText;
    if (entry.defect) throw new SheetError(`Row ${entry.rowNumber} is malformed`, entry.defect);

    const amountPaise = parseAmountCell(entry.amount, amountOptions.format, entry.unit);
    const summaryKind = totalDetector.classifyEntry(entry, amountPaise, isDate(entry.date));
    if (summaryKind) {
      // A later total includes the opening balance.
      if (summaryKind === 'Balance' && amountPaise && result.rows.length === 0) totalDetector.addAmount(amountPaise);
      // Undated rows below the closing total are usually a summary, so no date is carried down to them.
      const isClosingTotal = summaryKind === 'Total' && entry.rowNumber >= lastDatedRowNumber;
      if (isClosingTotal) dateText = '';
      else if (!isDate(entry.date)) dateText = previousDateText;
      if (isClosingTotal && amountPaise) {
        const isSum = totalDetector.countSummedRows(amountPaise) > 0;
        if (isSum || !result.statedTotal) result.statedTotal = { rowNumber: entry.rowNumber, amountPaise, isSum };
      }
      return summaryKind;
    }

    if (amountPaise) totalDetector.addAmount(amountPaise);
    const nonPaymentKind = classifyNonPayment(entry, amountPaise, amountOptions);
    if (nonPaymentKind) {
      const isBelowTable = nonPaymentKind === 'NoAmount' && entry.rowNumber > lastDatedRowNumber;
      if (isBelowTable && SUMMARY_HEADING_PATTERN.test(buildExcerpt(entry))) dateText = '';
      return nonPaymentKind;
    }
    if (isDate(entry.billDate)) {
      throw new SheetError(
        `Row ${entry.rowNumber} has a billDate and no payment date`,
        'This row has a bill date but no payment date. If it is paid, fill in when.',
      );
    }
    const date = readDate(dateText);
    const money = readMoney(entry, amountPaise, amountOptions);
    const { values, isCategoryUnknown, isModeUnknown } = readText(entry);
    const sourceKey = [sourceKeyPrefix, dateText, ...entry.cells.filter(Boolean)].join('\t');
    result.rows.push({ rowNumber: entry.rowNumber, date, ...money, ...values });
    result.rowDetails.push({ sourceKey, isCategoryUnknown, isModeUnknown });
    return null;
  }

  for (const [index, entry] of entries.entries()) {
    if (index > 0 && index % ROW_BATCH_SIZE === 0) yield { completedCount: index, totalCount: entries.length };
    const { rowNumber } = entry;
    try {
      const skipKind = readEntry(entry);
      if (skipKind)
        result.skippedRows.push({ rowNumber, reason: SKIP_REASONS[skipKind], excerpt: buildExcerpt(entry) });
    } catch (error) {
      if (!(error instanceof SheetError)) throw error;
      result.errors.push({ rowNumber, message: error.userMessage, excerpt: buildExcerpt(entry) });
    }
  }
  return { ...result, ...listMatches() };
}
