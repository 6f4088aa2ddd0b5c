// The columns of a report. A column is `{ type, key, label, asOfText, isSummed }`, where key names a row member.

function createColumnBuilder(type, defaults) {
  return (key, label, options) => ({ type, key, label, ...defaults, ...options });
}

/** The owner's text, which may be of any length. */
export const buildTextColumn = createColumnBuilder('text');
/** A short label of the app, such as a category. */
export const buildLabelColumn = createColumnBuilder('label');
export const buildStatusColumn = createColumnBuilder('status');
export const buildDateColumn = createColumnBuilder('date');
export const buildNumberColumn = createColumnBuilder('number');
export const buildPercentColumn = createColumnBuilder('percent');
/** Integer paise. */
export const buildMoneyColumn = createColumnBuilder('money', { isSummed: true });

/** Returns the sums over rows of the columns with isSummed, by key. A column without any value has the sum null. */
export function sumColumns(columns, rows) {
  const sumColumn = (key) => rows.reduce((sum, row) => (typeof row[key] === 'number' ? sum + row[key] : sum), null);
  return Object.fromEntries(columns.filter((column) => column.isSummed).map(({ key }) => [key, sumColumn(key)]));
}

/** Returns the labels of options, a list of `{ key, label }`, by key. */
export function indexLabels(options) {
  return Object.fromEntries(options.map(({ key, label }) => [key, label]));
}
