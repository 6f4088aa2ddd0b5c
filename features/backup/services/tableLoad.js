// Inserts the JSON Lines of a zip entry into a table.
import sql, { join, raw } from 'sql-template-tag';
import { quoteIdentifier } from '../../../services/database/records';
import { InvalidBackupError } from './backupErrors';
import { readZipEntryText } from './zipFiles';

const MAX_BATCH_SIZE = 1000;
const MAX_LINE_LENGTH = 64 * 1024 * 1024;

function parseRow(table, line) {
  try {
    return JSON.parse(line) ?? {};
  } catch (cause) {
    throw new InvalidBackupError('corrupt', `A line of ${table.name} is not JSON`, cause);
  }
}

/** Returns the values of line in the order of columnNames. */
function parseTuple(table, columnNames, line) {
  const row = parseRow(table, line);
  const tuple = columnNames.map((columnName) => row[columnName]);
  const keys = typeof row === 'object' ? Object.keys(row) : [];
  if (keys.length === tuple.length && !tuple.includes(undefined)) return tuple;

  const unknownKey = keys.find((key) => !columnNames.includes(key));
  throw unknownKey
    ? new InvalidBackupError('unknownColumn', `${table.name} has no column ${unknownKey}`)
    : new InvalidBackupError('corrupt', `A row of ${table.name} lacks ${columnNames[tuple.indexOf(undefined)]}`);
}

/**
 * Returns the expression that reads a column from a tuple. SQLite's conversion of text to a double can be off by one
 * bit, so the values of a REAL column are bound as parameters, and replaced in tuples by their parameter's index.
 */
function bindColumn({ type }, columnIndex, tuples) {
  const element = raw(`value ->> ${columnIndex}`);
  if (type === 'BLOB') return sql`unhex(${element})`;
  if (type !== 'REAL') return element;

  const indexesByValue = new Map();
  for (const tuple of tuples) {
    const value = tuple[columnIndex];
    if (!indexesByValue.has(value)) indexesByValue.set(value, indexesByValue.size);
    tuple[columnIndex] = indexesByValue.get(value);
  }
  const branches = [...indexesByValue].map(([value, index]) => sql`WHEN ${raw(String(index))} THEN ${value}`);
  return sql`CASE ${element} ${join(branches, ' ')} END`;
}

async function insertLines(deps, table, lines) {
  const columnNames = table.columns.map((column) => column.name);
  const remainingTuples = lines.filter((line) => line.trim()).map((line) => parseTuple(table, columnNames, line));
  while (remainingTuples.length > 0) {
    const tuples = remainingTuples.splice(0, MAX_BATCH_SIZE);
    const expressions = table.columns.map((column, index) => bindColumn(column, index, tuples));
    await deps.database.run(sql`
      INSERT INTO ${quoteIdentifier(table.name)} (${join(columnNames.map(quoteIdentifier))})
      SELECT ${join(expressions)} FROM json_each(${JSON.stringify(tuples)})`);
  }
}

/**
 * @param deps The deps of a transaction.
 * @param onRows Is awaited with the row count of each batch.
 * @throws {InvalidBackupError} If a line is not an object with exactly the columns of table.
 */
export async function loadTable(deps, table, entry, onRows) {
  let partialLine = '';
  await readZipEntryText(entry, async (text) => {
    const lines = text.split('\n');
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop();
    if (partialLine.length > MAX_LINE_LENGTH) {
      throw new InvalidBackupError('corrupt', `A line of ${table.name} exceeds ${MAX_LINE_LENGTH} characters`);
    }
    await insertLines(deps, table, lines);
    await onRows(lines.length);
  });
  await insertLines(deps, table, [partialLine]);
}
