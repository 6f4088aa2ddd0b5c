// Contacts as options of a sheet.
import { findOption } from '../../../utils/collections';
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
