// Previews a sheet against a house, and commits its rows.
import sql from 'sql-template-tag';
import { buildValueList } from '../../../services/database/queries';
import { createId, insertRecord, insertRecords } from '../../../services/database/records';
import { runTransaction } from '../../../services/database/transactions';
import { yieldToEventLoop } from '../../../utils/async';
import { sumBy } from '../../../utils/collections';
import { getToday } from '../../../utils/dates';
import { assertNotCancelled } from '../../../utils/errors';
import { normalizeSearchText } from '../../../utils/text';
import { parseFields } from '../../../utils/validation';
import { createContact } from '../../contacts/services/contactService';
import { expenseSchema } from '../../expenses/services/expenseSchema';
import { buildPartColumns, getExpenseDefaults } from '../../expenses/services/expenseService';
import { assertConstructionEditable } from '../../houses/services/houseGuards';
import { ROW_BATCH_SIZE } from '../constants';
import { buildValueKey, findDuplicateRows, isRowSelected } from './duplicateRows';
import { getExpenseImport } from './expenseImportQueries';
import { parseExpenseSheetAsync } from './expenseSheet';

/**
 * Resolves to the result of parseExpenseSheet, with rowDetails merged into `rows` and with `duplicates`
 * from findDuplicateRows.
 * @param task `{ reportProgress, signal }`, as runLongTask passes it.
 */
export async function previewExpenseSheet(deps, { houseId, text, options }, task) {
  const { rowDetails, ...sheet } = await parseExpenseSheetAsync(text, { ...options, today: getToday(deps) }, task);
  const rows = sheet.rows.map((row, index) => ({ ...row, ...rowDetails[index] }));
  return { ...sheet, rows, duplicates: await findDuplicateRows(deps, houseId, rows) };
}

/** Names that differ only in letter case, spaces or full stops are one vendor. */
function buildVendorKey(vendorName) {
  return normalizeSearchText(vendorName).replace(/[ .]/g, '');
}

/** Resolves to a Map from each vendorName of rows to a contact id, and creates the contacts that are missing. */
async function resolveVendors(deps, { id: importId, houseId }, rows, signal) {
  // Of several contacts with one key, the last is used: an unarchived one, and then the house's own.
  const contacts = await deps.database.getAll(sql`
    SELECT id, name FROM contacts WHERE houseId = ${houseId} OR houseId IS NULL
    ORDER BY isArchived DESC, houseId IS NULL DESC, id DESC`);
  const idsByKey = new Map(contacts.map((contact) => [buildVendorKey(contact.name), contact.id]));
  const idsByName = new Map();
  const createdContacts = [];

  for (const vendorName of new Set(rows.map((row) => row.vendorName).filter(Boolean))) {
    assertNotCancelled(signal);
    const key = buildVendorKey(vendorName);
    if (!idsByKey.has(key)) {
      const contact = await createContact(deps, { houseId, name: vendorName });
      idsByKey.set(key, contact.id);
      createdContacts.push({ contactId: contact.id, importId });
    }
    idsByName.set(vendorName, idsByKey.get(key));
  }
  await insertRecords(deps, 'importedContacts', createdContacts);
  return idsByName;
}

function compareRowsByDate(left, right) {
  if (left.date === right.date) return left.rowNumber - right.rowNumber;
  return left.date < right.date ? -1 : 1;
}

function buildImportedRow(importId, row, expenseId) {
  return { id: expenseId ?? createId(), importId, expenseId, sourceKey: row.sourceKey, valueKey: buildValueKey(row) };
}

async function insertExpenses(deps, expenseImport, rows, { reportProgress, signal }) {
  const defaults = await getExpenseDefaults(deps, expenseImport.houseId);
  const contactIdsByName = await resolveVendors(deps, expenseImport, rows, signal);

  for (let startIndex = 0; startIndex < rows.length; startIndex += ROW_BATCH_SIZE) {
    const batch = rows.slice(startIndex, startIndex + ROW_BATCH_SIZE);
    const expenses = batch.map((row) => {
      const id = createId();
      const bill = parseFields(expenseSchema, { ...row, contactId: contactIdsByName.get(row.vendorName) }, defaults);
      return { ...buildPartColumns(bill)[0], id, groupId: id };
    });
    const importedRows = batch.map((row, index) => buildImportedRow(expenseImport.id, row, expenses[index].id));
    await insertRecords(deps, 'expenses', expenses);
    await insertRecords(deps, 'importedRows', importedRows);

    reportProgress?.({ completedCount: startIndex + batch.length, totalCount: rows.length });
    await yieldToEventLoop();
    assertNotCancelled(signal);
  }
}

/**
 * Adds the selected rows to the house in one transaction. Resolves to the result of getExpenseImport, whose `contacts`
 * are those that received rows, or to null if no row is selected.
 * @param fields.rows All rows of previewExpenseSheet.
 * @param fields.selection As for isRowSelected.
 * @param task `{ reportProgress, signal }`; aborting signal rolls the import back.
 * @throws {HouseStatusError} If the house is Completed.
 */
export function importExpenseRows(deps, { houseId, fileName, rows, selection = {} }, task = {}) {
  return runTransaction(deps, async (deps) => {
    await assertConstructionEditable(deps, houseId);
    const duplicates = await findDuplicateRows(deps, houseId, rows);
    const selectedRows = rows.filter((row) => isRowSelected(row, duplicates, selection));
    if (selectedRows.length === 0) return null;

    const expenseImport = await insertRecord(deps, 'expenseImports', {
      houseId,
      fileName,
      date: getToday(deps),
      expenseCount: selectedRows.length,
      totalPaise: sumBy(selectedRows, 'amountPaise'),
    });
    // In date order, neighbouring rows share the pages of the date indexes.
    await insertExpenses(deps, expenseImport, selectedRows.sort(compareRowsByDate), task);

    // A deselected row is recorded without an expense, so that it stays deselected until the owner selects it.
    const deselectedRows = rows
      .filter(({ rowNumber }) => selection[rowNumber] === false && !duplicates.has(rowNumber))
      .map((row) => buildImportedRow(expenseImport.id, row, null));
    const reselectedIds = selectedRows
      .map((row) => duplicates.get(row.rowNumber))
      .filter((duplicate) => duplicate?.kind === 'Removed')
      .map((duplicate) => duplicate.id);
    await insertRecords(deps, 'importedRows', deselectedRows);
    await deps.database.run(sql`DELETE FROM importedRows WHERE id IN ${buildValueList(reselectedIds)}`);
    return getExpenseImport(deps, expenseImport.id);
  });
}
