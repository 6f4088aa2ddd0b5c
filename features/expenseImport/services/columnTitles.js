// The usual wordings of column titles.
import { splitWords } from './sheetWords';

const CURRENCY_WORD_PATTERN =
  /(?:^| )(?:in )?(?:rs|inr|rupees|ரூ|ரூபாய்|रु|रुपये|lakhs?|lacs?|crores?|thousands?|000)(?= |$)/g;
const FIGURE_PATTERN = /^(?:₹|rs\.?)? ?[-(]?\d[\d.,)/-]{0,20}$/i;
const DATE_LIKE_PATTERN = /^\d{1,4}[a-z]{0,2}[-/. ]\w{1,9}[-/. ]\d/i;
const UNIT_PATTERN = /\b(?:(lakh|lac|crore|thousand)s?|000s?)\b/i;

// Field, role and titles. Of several columns for one field, the one with the earliest rule is used.
const TITLE_RULES = [
  ['date', 'paid', 'paid date, date paid, payment date, date of payment, paid on'],
  ['date', 'plain', 'date, dates, dt, dated, txn date, transaction date, expense date, தேதி, दिनांक, तारीख'],
  ['date', 'other', 'bill date, invoice date, purchase date, value date, timestamp, when, நாள்'],
  ['amount', 'paid', 'paid, amount paid, paid amount, amt paid, paid amt, payment, payments, payment amount'],
  ['amount', 'paid', 'debit, debits, dr, debit amount, debit amt, dr amount, withdrawal, withdrawals, withdrawal amt'],
  ['amount', 'paid', 'withdrawal amount, spent, amount spent, money out, cash out, paid out, out'],
  ['amount', 'paid', 'paid so far, paid till date, actual, actual cost, actual amount'],
  ['amount', 'paid', 'given, amount given, cash given, you gave, भुगतान, भुगतान राशि, दिया, கொடுத்தது, செலுத்தியது'],
  ['amount', 'plain', 'amount, amounts, amt, தொகை, राशि, रकम'],
  ['amount', 'plain', 'cost, expense, expenses, expenditure, value, bill amount, bill amt, invoice amount, செலவு, खर्च'],
  ['amount', 'total', 'total paid'],
  ['amount', 'total', 'grand total, net amount, final amount, amount with gst, amount incl gst, amount including gst'],
  ['amount', 'total', 'net payable, total payable, invoice total, invoice value, कुल राशि, மொத்த தொகை'],
  ['amount', 'total', 'total, total amount, total amt, total cost, total price, total value, bill total, மொத்தம், कुल'],
  ['preTax', 'plain', 'price before tax, amount before tax, amount before gst, taxable value, taxable amount'],
  ['preTax', 'plain', 'amount excl gst, amount excluding gst, amount without gst, basic amount, base amount'],
  ['gstRate', 'plain', 'gst rate, gst percent, gst rate percent, tax rate, tax percent'],
  ['gstRate', 'part', 'cgst rate, cgst percent, sgst rate, sgst percent, igst rate, igst percent'],
  ['gstAmount', 'plain', 'gst, tax, gst amount, gst amt, tax amount, tax amt, total gst, total tax, gst paid'],
  ['gstAmount', 'part', 'cgst, sgst, igst, cgst amount, sgst amount, igst amount, cgst amt, sgst amt, igst amt'],
  ['credit', 'plain', 'credit, credits, cr, credit amount, credit amt, cr amount, received, amount received'],
  ['credit', 'plain', 'received amount, receipts, deposit, deposits, deposit amt, deposit amount, income, money in'],
  ['credit', 'plain', 'cash in, in, you got, வரவு, जमा'],
  [
    'status',
    'plain',
    'status, payment status, paid status, paid pending, paid unpaid, paid not paid, paid or not, paid due',
  ],
  ['direction', 'plain', 'dr cr, cr dr, debit credit, credit debit, income expense'],
  ['category', 'plain', 'category, categories, expense category, head, expense head, account head, வகை, श्रेणी'],
  ['category', 'other', 'type, expense type, type of expense, work type, type of work, transaction type, group'],
  ['mode', 'plain', 'mode, payment mode, mode of payment, pay mode, method, payment method, payment type'],
  ['mode', 'other', 'paid via, paid through, via, how paid'],
  [
    'vendor',
    'plain',
    'vendor, vendor name, paid to, payee, supplier, party, party name, given to, to whom, பெறுநர், किसको दिया',
  ],
  ['vendor', 'other', 'shop, shop name, dealer, merchant, contractor, contact, person, name, to, பெயர், नाम'],
  ['note', 'plain', 'particulars, particular, description, desc, details, detail, item, items, item name, narration'],
  [
    'note',
    'plain',
    'material, materials, work, purpose, for, paid for, towards, sub category, விவரம், விபரம், பொருள், विवरण, सामान',
  ],
  ['note', 'other', 'note, notes, remark, remarks, comment, comments, memo, குறிப்பு, टिप्पणी'],
];

// Tried on a title that TITLE_RULES lacks, unless it matches EXCLUDED_TITLE_PATTERN.
const PATTERN_RULES = [
  ['date', /\bdate\b/],
  ['date', /^day$/],
  ['category', /\bcategory\b/],
  ['mode', /\bmode\b/],
  ['vendor', /\b(?:vendor|supplier|payee|party|paid to)\b/],
  ['note', /\b(?:particulars?|description|details|narration|remarks?|notes?)\b/],
  ['amount', /\b(?:amount|amt|cost|spent|paid|advance)\b/],
  ['amount', /^(?:price|charges|wages?|கூலி|मजदूरी)$/],
  ['amount', /^bill$/],
];
const EXCLUDED_TITLE_PATTERN =
  /\b(?:due|balance|pending|remaining|outstanding|running|cumulative|budget|budgeted|estimated?|planned|unit|per|no|id|number|code|phone|mobile|gstin|gst|tax|tds|discount|words|by|from|be|received|usd|aed|eur|gbp|sgd)\b/;

const RULES_BY_TITLE = new Map(
  TITLE_RULES.flatMap(([field, role, titles], rank) =>
    titles.split(', ').map((title) => [splitWords(title).join(''), { field, role, rank }]),
  ),
);

/** Returns the words of title without punctuation, currency or unit. A title of only those means `amount`. */
export function normalizeTitle(title) {
  const phrase = splitWords(title.replaceAll('%', ' percent ').replaceAll('₹', ' rs ')).join(' ');
  return phrase && (phrase.replace(CURRENCY_WORD_PATTERN, '').trim() || 'amount');
}

/** Returns `{ field, role, rank }` for a column title, or null. A lower rank is a better match. */
export function findTitleRule(title) {
  const phrase = normalizeTitle(title);
  const rule = RULES_BY_TITLE.get(phrase.replaceAll(' ', ''));
  if (rule || EXCLUDED_TITLE_PATTERN.test(phrase)) return rule ?? null;
  const index = PATTERN_RULES.findIndex(([, pattern]) => pattern.test(phrase));
  return index === -1 ? null : { field: PATTERN_RULES[index][0], role: 'other', rank: TITLE_RULES.length + index };
}

/** Returns the multiplier that title names (`lakh` for `Amount in lakhs`), or an empty string. */
export function findTitleUnit(title) {
  const match = UNIT_PATTERN.exec(title);
  return match ? (match[1] ?? 'thousand') : '';
}

/**
 * Returns the Set of fields that cells name as titles. It is empty if they hold a date or an amount, other than a
 * labelled figure such as a total beside the header.
 */
export function findTitledFields(cells) {
  const isFigure = (index) => FIGURE_PATTERN.test(cells[index] ?? '');
  const isValue = (cell, index) =>
    DATE_LIKE_PATTERN.test(cell) || (isFigure(index) && (!cells[index - 1] || isFigure(index - 1)));
  if (cells.some(isValue)) return new Set();
  return new Set(
    cells.map((cell, index) => cell && !isFigure(index + 1) && findTitleRule(cell)?.field).filter(Boolean),
  );
}

/** Returns the required fields, `date` and `amount`, that the Set fields lacks. */
export function listMissingFields(fields) {
  return [!fields.has('date') && 'date', !fields.has('amount') && !fields.has('preTax') && 'amount'].filter(Boolean);
}
