// Finds the rows of a sheet that a house already has. Each stored record accounts for one row at most, so identical
// rows within a file all count.
import sql from 'sql-template-tag';
import { readSnapshot } from '../../../services/database/transactions';
import { groupBy } from '../../../utils/collections';
import { normalizeSearchText } from '../../../utils/text';

/** Returns a key of the values of row that does not depend on how the sheet spells them. */
export function buildValueKey({ date, amountPaise, vendorName, note, category }) {
  return normalizeSearchText([date, amountPaise, vendorName, note || category].join('|'));
}

function buildSimilarityKey({ date, amountPaise, category }, vendorName) {
  return `${date}|${amountPaise}|${category}|${normalizeSearchText(vendorName)}`;
}

// A record's id is that of its expense, so an expense and the imported row that created it are matched only once.
function listImportedRows(deps, houseId) {
  return deps.database.getJson(sql`
    SELECT json_group_array(json_object(
      'id', coalesce(expenseId, importedRows.id), 'isRemoved', expenseId IS NULL,
      'sourceKey', sourceKey, 'valueKey', valueKey))
    FROM expenseImports JOIN importedRows ON importId = expenseImports.id WHERE houseId = ${houseId}`);
}

async function listCandidateExpenses(deps, houseId, rows) {
  const dates = [...new Set(rows.map((row) => row.date))].sort();
  const expenses = await deps.database.getJson(sql`
    SELECT json_group_array(json_object(
      'id', id, 'date', date, 'amountPaise', amountPaise, 'category', category, 'note', note,
      'vendorName', coalesce((SELECT name FROM contacts WHERE id = contactId), '')))
    FROM expenses WHERE houseId = ${houseId} AND date BETWEEN ${dates[0]} AND ${dates.at(-1)}`);
  const buildKey = ({ date, amountPaise }) => `${date}|${amountPaise}`;
  const rowKeys = new Set(rows.map(buildKey));
  return expenses.filter((expense) => rowKeys.has(buildKey(expense)));
}

/**
 * Resolves to a Map from rowNumber to `{ kind, id }` for each of rows that the house already has.
 * kind is a key of DUPLICATE_LABELS; id names the expense or, for `Removed`, the importedRows row.
 */
export function findDuplicateRows(deps, houseId, rows) {
  return readSnapshot(deps, async (deps) => {
    const importedRows = await listImportedRows(deps, houseId);
    const expenses = await listCandidateExpenses(deps, houseId, rows);
    const duplicates = new Map();
    const matchedIds = new Set();

    function matchRows(kind, records, getRecordKey, getRowKey = getRecordKey) {
      const recordsByKey = groupBy(
        records.filter((record) => !matchedIds.has(record.id)),
        getRecordKey,
      );
      if (recordsByKey.size === 0) return;
      for (const row of rows) {
        const record = !duplicates.has(row.rowNumber) && recordsByKey.get(getRowKey(row))?.pop();
        if (!record) continue;
        matchedIds.add(record.id);
        duplicates.set(row.rowNumber, { kind, id: record.id });
      }
    }

    function matchImportedRows(kind, isRemoved) {
      const records = importedRows.filter((record) => Boolean(record.isRemoved) === isRemoved);
      matchRows(kind, records, (record) => record.sourceKey);
      matchRows(kind, records, (record) => record.valueKey, buildValueKey);
    }

    matchImportedRows('Identical', false);
    matchRows('Identical', expenses, buildValueKey);
    matchImportedRows('Removed', true);

    // Similar rows have the same vendor, or no vendor on one side.
    const buildVendorKey = (record) => buildSimilarityKey(record, record.vendorName);
    const buildVendorlessKey = (record) => buildSimilarityKey(record, '');
    matchRows('Similar', expenses, buildVendorKey);
    matchRows('Similar', expenses, buildVendorKey, buildVendorlessKey);
    matchRows('Similar', expenses, buildVendorlessKey, buildVendorKey);
    return duplicates;
  });
}

/**
 * Returns true if row is to be imported: by default, if it is no duplicate.
 * @param selection The owner's choices, as booleans by rowNumber.
 */
export function isRowSelected({ rowNumber }, duplicates, selection) {
  return selection[rowNumber] ?? !duplicates.has(rowNumber);
}
