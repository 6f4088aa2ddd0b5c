// Contacts as options of a sheet, and their search.
import { findOption } from '../../../utils/collections';
import { getDialString } from '../../../utils/phoneNumbers';
import { buildSearchText, splitSearchWords } from '../../../utils/text';
import { CONTACT_KINDS } from '../constants';

export function toContactOption(contact) {
  const kind = findOption(CONTACT_KINDS, contact.kind);
  const kindLabel = contact.kind === 'Other' ? '' : kind.label;
  return {
    key: contact.id,
    label: contact.name,
    icon: kind.icon,
    detail: kindLabel,
    synonyms: [kindLabel, ...kind.synonyms],
  };
}

/** Returns the contacts whose name, kind, number or note contains every word of query. */
export function filterContacts(contacts, query) {
  const words = splitSearchWords(query);
  if (words.length === 0) return contacts;
  const queryDialString = getDialString(query);
  return contacts.filter((contact) => {
    if (queryDialString && getDialString(contact.phone)?.includes(queryDialString)) return true;
    const searchText = buildSearchText(contact.name, contact.phone, contact.note, ...toContactOption(contact).synonyms);
    return words.every((word) => searchText.includes(word));
  });
}
