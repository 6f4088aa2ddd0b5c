// The write services that every plain record of a house needs.
import { listAttachments, saveAttachments } from '../../../services/attachments/attachments';
import { deleteRecord, getRecord, insertRecord, updateRecord } from '../../../services/database/records';
import { readSnapshot, runTransaction } from '../../../services/database/transactions';
import { AppError } from '../../../utils/errors';
import { buildSearchText } from '../../../utils/text';
import { parseFields } from '../../../utils/validation';

/**
 * Resolves to the row of table that values[fieldName] refers to, or to null if that field is null.
 * @throws {AppError} If the row does not belong to values.houseId.
 */
export async function getReferencedRecord(deps, table, values, fieldName) {
  if (values[fieldName] === null) return null;
  const row = await getRecord(deps, table, values[fieldName]);
  if (row.houseId === values.houseId) return row;
  throw new AppError(`${fieldName} ${row.id} belongs to house ${row.houseId}, not to ${values.houseId}`, {
    field: fieldName,
    userMessage: 'That belongs to another house.',
  });
}

/**
 * Returns `{ schema, getDefaults, getFormValues, create, update, remove }` for a table with `id` and `houseId`.
 * HouseRecordForm takes the result.
 * @param definition.getDefaults Takes deps and houseId, and returns the default of every other field.
 * @param definition.assertWritable Takes deps and houseId, and rejects if the house does not accept the write.
 * @param definition.searchFields Names of the fields that make up the `searchText` column.
 * @param definition.attachments `{ ownerColumn, roles }`, where roles maps each attachment field to its role.
 * @param definition.toColumns Takes deps, the values and the stored row (null on create) inside the transaction, and
 *   returns the columns. It may reject to refuse the write.
 * @param definition.toFormValues Takes deps and the stored row, and returns the values that differ from its columns.
 * @param definition.writeRelatedRows Takes deps, the written row and the values, inside the same transaction.
 */
export function defineHouseRecord(definition) {
  const { table, schema, assertWritable, searchFields, attachments, toColumns = (deps, values) => values } = definition;
  const attachmentRoles = Object.entries(attachments?.roles ?? {});

  async function getDefaults(deps, houseId) {
    return { ...(await definition.getDefaults(deps, houseId)), houseId };
  }

  function getFormValues(deps, id) {
    return readSnapshot(deps, async (deps) => {
      const row = await getRecord(deps, table, id);
      const values = { ...row, ...(await definition.toFormValues?.(deps, row)) };
      for (const [fieldName, role] of attachmentRoles) {
        values[fieldName] = await listAttachments(deps, { [attachments.ownerColumn]: id }, role);
      }
      return values;
    });
  }

  async function writeRow(deps, values, storedRow) {
    await assertWritable(deps, values.houseId);
    const columns = { ...(await toColumns(deps, values, storedRow)) };
    for (const [fieldName] of attachmentRoles) delete columns[fieldName];
    if (searchFields) columns.searchText = buildSearchText(...searchFields.map((fieldName) => values[fieldName]));

    const row = await (storedRow
      ? updateRecord(deps, table, storedRow.id, columns)
      : insertRecord(deps, table, columns));
    for (const [fieldName, role] of attachmentRoles) {
      await saveAttachments(deps, { [attachments.ownerColumn]: row.id }, values[fieldName], role);
    }
    await definition.writeRelatedRows?.(deps, row, values);
    return row;
  }

  return {
    schema,
    getDefaults,
    getFormValues,

    create: (deps, fields) =>
      runTransaction(deps, async (deps) =>
        writeRow(deps, parseFields(schema, fields, await getDefaults(deps, fields.houseId)), null),
      ),

    update: (deps, id, fields) =>
      runTransaction(deps, async (deps) => {
        const storedValues = await getFormValues(deps, id);
        const values = parseFields(schema, { ...fields, houseId: storedValues.houseId }, storedValues);
        return writeRow(deps, values, storedValues);
      }),

    remove: (deps, id) =>
      runTransaction(deps, async (deps) => {
        await assertWritable(deps, (await getRecord(deps, table, id)).houseId);
        await deleteRecord(deps, table, id);
      }),
  };
}
