// Reads a table as JSON Lines. SQLite builds the UTF-8 bytes, so JavaScript does no work per row.
import sql, { join, raw } from 'sql-template-tag';
import { joinConditions } from '../../../services/database/queries';
import { quoteIdentifier } from '../../../services/database/records';

const TARGET_BATCH_BYTES = 512 * 1024;
const INITIAL_BATCH_SIZE = 16;
const MAX_BATCH_SIZE = 1000;

function buildValueExpression({ name, type }) {
  const column = quoteIdentifier(name);
  // The phone's SQLite writes only 15 significant digits to JSON, which do not identify a double.
  if (type === 'REAL') return sql`json(iif(${column} IS NULL, NULL, format('%!.20g', ${column})))`;
  if (type === 'BLOB') return sql`iif(${column} IS NULL, NULL, hex(${column}))`;
  return column;
}

function buildRowExpression(columns) {
  const members = columns.map((column) => sql`${column.name}, ${buildValueExpression(column)}`);
  return sql`json_object(${join(members)})`;
}

/**
 * Returns readNextBatch(), which resolves to the bytes of the next lines of table, or to null after the last row.
 * @param deps The deps of a snapshot.
 * @param onRows Is awaited with the row count of each batch.
 */
export function createTableReader(deps, table, onRows) {
  const rowExpression = buildRowExpression(table.columns);
  const keyColumns = table.keyNames.map(quoteIdentifier);
  const key = join(keyColumns);
  const aliasedKey = join(keyColumns.map((column, index) => sql`${column} AS ${raw(`key${index}`)}`));
  let batchSize = INITIAL_BATCH_SIZE;
  // The key of the next row: undefined before the first batch, and null after the last one.
  let cursor;

  return async function readNextBatch() {
    if (cursor === null) return null;
    const condition = joinConditions([table.condition, cursor && sql`(${key}) >= (${join(Object.values(cursor))})`]);
    const source = sql`${quoteIdentifier(table.name)} WHERE ${condition} ORDER BY ${key}`;
    const { bytes, rowCount } = await deps.database.getFirst(sql`
      SELECT CAST(group_concat(line, char(10)) || char(10) AS BLOB) AS bytes, count(*) AS rowCount
      FROM (SELECT ${rowExpression} AS line FROM ${source} LIMIT ${batchSize})`);
    if (rowCount === 0) return null;
    cursor = await deps.database.getFirst(sql`SELECT ${aliasedKey} FROM ${source} LIMIT 1 OFFSET ${rowCount}`);
    batchSize = Math.min(MAX_BATCH_SIZE, rowCount * 2, Math.ceil((rowCount * TARGET_BATCH_BYTES) / bytes.length));
    await onRows(rowCount);
    return bytes;
  };
}
