// Reads and writes contacts.
import sql from 'sql-template-tag';
import { z } from 'zod';
import { deleteRecord, findRecord, getRecord, insertRecord, updateRecord } from '../../../services/database/records';
import { listReferringHouseIds } from '../../../services/database/references';
import { runTransaction } from '../../../services/database/transactions';
import { AppError } from '../../../utils/errors';
import { getDialString } from '../../../utils/phoneNumbers';
import { buildSearchText } from '../../../utils/text';
import {
  buildNameSchema,
  buildOptionSchema,
  idSchema,
  noteSchema,
  parseFields,
  shortTextSchema,
} from '../../../utils/validation';
import { getHouse } from '../../houses/services/houseService';
import { CONTACT_KINDS } from '../constants';
import { buildUnusedContactCondition, deleteImportMarker } from './contactUsage';

export const contactSchema = z.object({
  houseId: idSchema.nullable(),
  name: buildNameSchema('Enter a name'),
  kind: buildOptionSchema(CONTACT_KINDS, 'Choose a kind'),
  phone: shortTextSchema.refine(
    (text) => text.trim() === '' || getDialString(text) !== null,
    'Enter one phone number, like 98765 43210. Put any other in the note',
  ),
  note: noteSchema,
});

export const CONTACT_DEFAULTS = { houseId: null, name: '', kind: 'Other', phone: '', note: '' };

const toColumns = (contact) => ({ ...contact, searchText: buildSearchText(contact.name) });

export async function createContact(deps, fields) {
  const contact = parseFields(contactSchema, fields, CONTACT_DEFAULTS);
  return runTransaction(deps, (deps) => insertRecord(deps, 'contacts', toColumns(contact)));
}

async function assertUnusedByOtherHouses(deps, contactId, houseId) {
  const houseIds = await listReferringHouseIds(deps, 'contacts', contactId);
  const otherHouseId = houseIds.find((id) => id !== null && id !== houseId);
  if (!otherHouseId) return;
  throw new AppError(`Contact ${contactId} cannot move to house ${houseId}: house ${otherHouseId} refers to it`, {
    field: 'houseId',
    userMessage: `${(await getHouse(deps, otherHouseId)).name} has records with this contact, so keep it for all houses`,
  });
}

/** @throws {AppError} If fields.houseId narrows the contact to one house while records of another refer to it. */
export function updateContact(deps, id, fields) {
  return runTransaction(deps, async (deps) => {
    const storedContact = await getContact(deps, id);
    const contact = parseFields(contactSchema, fields, storedContact);
    if (contact.houseId !== storedContact.houseId) await deleteImportMarker(deps, id);
    if (contact.houseId !== null) await assertUnusedByOtherHouses(deps, id, contact.houseId);
    return updateRecord(deps, 'contacts', id, toColumns(contact));
  });
}

export function setContactArchived(deps, id, isArchived) {
  return runTransaction(deps, (deps) => updateRecord(deps, 'contacts', id, { isArchived }));
}

export async function isContactReferenced(deps, id) {
  const unusedCondition = await buildUnusedContactCondition(deps);
  return (
    (await deps.database.getValue(sql`SELECT count(*) FROM contacts WHERE id = ${id} AND NOT (${unusedCondition})`)) > 0
  );
}

/** Deletes the contact, or archives it if any record refers to it. */
export function deleteContact(deps, id) {
  return runTransaction(deps, async (deps) => {
    if (await isContactReferenced(deps, id)) await setContactArchived(deps, id, true);
    else await deleteRecord(deps, 'contacts', id);
  });
}

export function getContact(deps, id) {
  return getRecord(deps, 'contacts', id);
}

/** Resolves to another contact with the same number that shares a house with this one, or to null. */
export async function findContactByPhone(deps, { houseId, phone }, excludedId) {
  const dialString = getDialString(phone);
  if (!dialString) return null;
  const contacts = await deps.database.getAll(sql`
    SELECT * FROM contacts WHERE phone <> '' AND id IS NOT ${excludedId} AND coalesce(houseId = ${houseId}, 1)`);
  return contacts.find((contact) => getDialString(contact.phone) === dialString) ?? null;
}

export function findContact(deps, id) {
  return findRecord(deps, 'contacts', id);
}

/** Lists the contacts of the house and those of all houses, by name. */
export function listContacts(deps, houseId, { isArchivedIncluded = false } = {}) {
  return deps.database.getAll(sql`
    SELECT * FROM contacts WHERE (houseId = ${houseId} OR houseId IS NULL) AND (${isArchivedIncluded} OR NOT isArchived)
    ORDER BY name COLLATE NOCASE`);
}

/**
 * A record may only refer to a contact of its own house or of all houses, so that deleting a house affects no other.
 * @throws {AppError} If contactId is not null and names no contact, or one of another house.
 */
export async function assertContactAvailable(deps, contactId, houseId) {
  if (contactId === null) return;
  const contact = await findContact(deps, contactId);
  if (!contact) {
    throw new AppError(`contacts has no row with id ${contactId}`, {
      field: 'contactId',
      userMessage: 'That contact was deleted or merged. Choose again',
    });
  }
  if (contact.houseId !== null && contact.houseId !== houseId) {
    throw new AppError(`Contact ${contactId} belongs to house ${contact.houseId}, not to ${houseId}`, {
      field: 'contactId',
      userMessage: `${contact.name} belongs to another house.`,
    });
  }
}
