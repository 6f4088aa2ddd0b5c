// Reads and writes contacts.
import sql from 'sql-template-tag';
import { z } from 'zod';
import { findRecord, getRecord, insertRecord } from '../../../services/database/records';
import { runTransaction } from '../../../services/database/transactions';
import { AppError } from '../../../utils/errors';
import { buildSearchText } from '../../../utils/text';
import {
  buildNameSchema,
  buildOptionSchema,
  idSchema,
  noteSchema,
  parseFields,
  shortTextSchema,
} from '../../../utils/validation';
import { CONTACT_KINDS } from '../constants';

export const contactSchema = z.object({
  houseId: idSchema.nullable(),
  name: buildNameSchema('Enter a name'),
  kind: buildOptionSchema(CONTACT_KINDS, 'Choose a kind'),
  phone: shortTextSchema,
  note: noteSchema,
});

const CONTACT_DEFAULTS = { houseId: null, name: '', kind: 'Other', phone: '', note: '' };

export async function createContact(deps, fields) {
  const contact = parseFields(contactSchema, fields, CONTACT_DEFAULTS);
  const searchText = buildSearchText(contact.name);
  return runTransaction(deps, (deps) => insertRecord(deps, 'contacts', { ...contact, searchText }));
}

export function findContact(deps, id) {
  return findRecord(deps, 'contacts', id);
}

/** Lists the unarchived contacts of the house and those of all houses, by name. */
export function listContacts(deps, houseId) {
  return deps.database.getAll(sql`
    SELECT * FROM contacts WHERE (houseId = ${houseId} OR houseId IS NULL) AND NOT isArchived
    ORDER BY name COLLATE NOCASE`);
}

/**
 * A record may only refer to a contact of its own house or of all houses, so that deleting a house affects no other.
 * @throws {AppError} If contactId is not null and names a contact of another house.
 */
export async function assertContactAvailable(deps, contactId, houseId) {
  if (contactId === null) return;
  const contact = await getRecord(deps, 'contacts', contactId);
  if (contact.houseId !== null && contact.houseId !== houseId) {
    throw new AppError(`Contact ${contactId} belongs to house ${contact.houseId}, not to ${houseId}`, {
      field: 'contactId',
      userMessage: `${contact.name} belongs to another house.`,
    });
  }
}
