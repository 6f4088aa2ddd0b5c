// A contact of the house, picked from a sheet or created there by name. Other props go to PickerField.
import { useWatch } from 'react-hook-form';
import PickerField from '../../../components/forms/PickerField';
import { pickOption } from '../../../components/overlays/dialogs';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { useDeps } from '../../../contexts/DepsContext';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { normalizeSearchText } from '../../../utils/text';
import { toContactOption } from '../services/contactOptions';
import { createContact, findContact, listContacts } from '../services/contactService';

const NO_CONTACT_OPTION = { key: null, label: 'Nobody', icon: 'remove-circle-outline' };

/** @param props.newContactKind The kind of a contact that is created here. */
export default function ContactField({ houseId, newContactKind, isRequired, ...props }) {
  const deps = useDeps();
  const contact = useLiveQuery(findContact, useWatch({ name: props.name })).data;

  async function pickContactId(selectedKey) {
    const options = (await listContacts(deps, houseId)).map(toContactOption);
    const isNewName = (name) =>
      options.every((option) => normalizeSearchText(option.label) !== normalizeSearchText(name));
    const choice = await pickOption({
      title: props.inputLabel ?? props.label,
      options: selectedKey && !isRequired ? [NO_CONTACT_OPTION, ...options] : options,
      selectedKey,
      searchProps: { label: 'Search or type a new name', autoCapitalize: 'words', maxLength: MAX_NAME_LENGTH },
      getQueryOption: (name) =>
        name !== '' &&
        isNewName(name) && { key: { name }, label: `Add “${name}”`, icon: 'person-add-outline', tone: 'accent' },
    });
    return choice?.name ? (await createContact(deps, { houseId, name: choice.name, kind: newContactKind })).id : choice;
  }

  return <PickerField {...props} formatValue={() => contact?.name ?? ' '} pickValue={pickContactId} />;
}
