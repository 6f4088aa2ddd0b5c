// Turns the records of a table into entries, which hold the text of each field.
import { groupBy } from '../../../utils/collections';
import { unescapeFormula } from '../../../utils/csv';
import { ROW_BATCH_SIZE } from '../constants';
import { findTitleRule, findTitleUnit, findTitledFields, listMissingFields, normalizeTitle } from './columnTitles';
import { SAMPLE_ROW_COUNT, assertColumnsUsable, detectColumnFields } from './sheetColumns';
import { findPaymentStatus } from './sheetWords';

const DITTO_PATTERN =
  /^(?:["“”„〃]{1,2}|''|’’|,,|-{0,2} ?do\.? ?-{0,2}|ditto|same|same (?:day|date)|(?:same )?as above)$/i;
const PLACEHOLDER_PATTERN = /^(?:[-–—]{1,3}|n\/a|nil)$/i;
const LEADING_GROUP_PATTERN = /^\D{0,5}\d{1,3}$/;
const TRAILING_GROUP_PATTERN = /^\d{2,3}(?:\.\d\d?)?(?:\/-)?$/;
// A remark such as `No` is no payment status.
const PAYMENT_REMARK_PATTERN = /pa(?:id|y)|pending/i;

function buildLayout(titles, columnFields) {
  const indexesByField = groupBy([...columnFields.keys()], (index) => columnFields[index]);
  const rules = titles.map(findTitleRule);
  // Particulars come before remarks, whatever the order of the columns.
  const getRank = (index) => rules[index]?.rank ?? 0;
  indexesByField.get('note')?.sort((left, right) => getRank(left) - getRank(right) || left - right);
  const [amountIndex] = indexesByField.get('amount') ?? indexesByField.get('preTax');
  const [dateIndex] = indexesByField.get('date');
  const listUnusedIndexes = (field) =>
    [...titles.keys()].filter((index) => !columnFields[index] && rules[index]?.field === field);
  const billIndexes = [...listUnusedIndexes('amount'), ...(indexesByField.get('preTax') ?? [])];
  const amountRole = rules[amountIndex]?.role;
  return {
    titles,
    indexesByField,
    amountIndex,
    billIndexes,
    billDateIndex: rules[dateIndex]?.role === 'paid' ? listUnusedIndexes('date')[0] : undefined,
    remarkIndex: indexesByField.get('note')?.find((index) => /remark|comment/i.test(titles[index])),
    isPaidAmount:
      /\bpaid\b/.test(normalizeTitle(titles[amountIndex])) ||
      (billIndexes.length > 0 && (amountRole ?? 'paid') === 'paid'),
    mayExcludeGst: amountRole === 'plain' && !indexesByField.has('preTax'),
    unit: findTitleUnit(titles[amountIndex]),
  };
}

/** Returns true if an unquoted separator inside a value has moved the cells after it to the right. */
function hasShiftedCells(cells, { titles, amountIndex }) {
  if (cells.length > titles.length && cells.slice(titles.length).some(Boolean)) return true;
  const nextCell = cells[amountIndex + 1] ?? '';
  const mayBeSplit = TRAILING_GROUP_PATTERN.test(nextCell) && LEADING_GROUP_PATTERN.test(cells[amountIndex]);
  return mayBeSplit && (cells.length > titles.length || nextCell.startsWith('000'));
}

function isUnitCell(cell) {
  return /^\p{Sc}$/u.test(cell) || normalizeTitle(cell) === 'amount';
}

function describeDefect(record, layout) {
  if (record.quoteErrorCount > 0) return 'A quotation mark (") is out of place or never closed.';
  return hasShiftedCells(record.cells, layout)
    ? 'This row has more cells than it should. Put quotation marks around an amount or a note that has a comma.'
    : null;
}

function buildEntry(record, layout, previousEntry) {
  const { cells, rowNumber } = record;
  const { indexesByField, amountIndex, isPaidAmount, mayExcludeGst, unit } = layout;
  const remark = cells[layout.remarkIndex] ?? '';
  const isUnpaidRemark = PAYMENT_REMARK_PATTERN.test(remark) && findPaymentStatus(remark) === 'Unpaid';
  const listCells = (field) => (indexesByField.get(field) ?? []).map((index) => cells[index] ?? '');
  const resolveDitto = (cell, previousText = '') => (DITTO_PATTERN.test(cell) ? previousText : unescapeFormula(cell));
  function getText(field) {
    const [cell = ''] = listCells(field);
    return PLACEHOLDER_PATTERN.test(cell) ? '' : resolveDitto(cell, previousEntry?.[field]);
  }

  return {
    rowNumber,
    cells,
    defect: describeDefect(record, layout),
    date: resolveDitto(listCells('date')[0]),
    billDate: listCells('date')[0] === '' ? (cells[layout.billDateIndex] ?? '') : '',
    amount: unescapeFormula(cells[amountIndex] ?? ''),
    billAmounts: isPaidAmount ? layout.billIndexes.map((index) => cells[index] ?? '') : [],
    isPaidAmount,
    mayExcludeGst,
    unit,
    isGstExtra: !indexesByField.has('amount'),
    credit: getText('credit'),
    category: getText('category'),
    mode: getText('mode'),
    vendor: getText('vendor'),
    // A note is free text, except in a sheet whose categories come from it.
    notes: listCells('note').map((cell, index) =>
      indexesByField.has('category') ? unescapeFormula(cell) : resolveDitto(cell, previousEntry?.notes[index]),
    ),
    status: getText('status') || (isUnpaidRemark ? remark : ''),
    direction: getText('direction'),
    gstRates: listCells('gstRate'),
    gstAmounts: listCells('gstAmount').map(unescapeFormula),
  };
}

/**
 * Yields null after each batch, and returns one entry per record. An entry with isHeader is a row of units, or a further
 * header whose columns apply to the rows below it. An empty `date` stands for the date of the row above.
 * @throws {SheetError} If a header lacks usable columns.
 */
export function* buildEntries({ header, records }, columnFields) {
  assertColumnsUsable(columnFields, header);
  const buildHeaderKey = (titles) => titles.join('\n').trimEnd().toLowerCase();
  let layout = buildLayout(header.cells, columnFields);
  const layoutsByHeader = new Map([[buildHeaderKey(header.cells), layout]]);

  function findLayout(record, recordIndex) {
    const amountCell = record.cells[layout.amountIndex] ?? '';
    if (/[1-9]/.test(amountCell)) return null;
    const headerKey = buildHeaderKey(record.cells);
    if (!layoutsByHeader.has(headerKey) && listMissingFields(findTitledFields(record.cells)).length === 0) {
      const fields = detectColumnFields(record.cells, records.slice(recordIndex + 1, recordIndex + SAMPLE_ROW_COUNT));
      assertColumnsUsable(fields, record);
      layoutsByHeader.set(headerKey, buildLayout(record.cells, fields));
    }
    if (layoutsByHeader.has(headerKey)) return layoutsByHeader.get(headerKey);
    const isUnitRow = recordIndex === 0 && !/[1-9]/.test(headerKey) && isUnitCell(amountCell);
    return isUnitRow ? { ...layout, unit: findTitleUnit(amountCell) || layout.unit } : null;
  }

  const entries = [];
  let previousEntry;
  for (const [recordIndex, record] of records.entries()) {
    if (recordIndex > 0 && recordIndex % ROW_BATCH_SIZE === 0) yield null;
    const headerLayout = findLayout(record, recordIndex);
    layout = headerLayout ?? layout;
    const entry = buildEntry(record, layout, previousEntry);
    entry.isHeader = headerLayout !== null;
    if (!entry.isHeader) previousEntry = entry;
    entries.push(entry);
  }
  return entries;
}
