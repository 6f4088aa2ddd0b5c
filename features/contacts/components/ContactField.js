// A contact of the house, picked from a sheet or created there by name. Other props go to PickerField.
import { useWatch } from 'react-hook-form';
import PickerField from '../../../components/forms/PickerField';
import { useRecordForm } from '../../../components/forms/RecordFormContext';
import useFormField from '../../../components/forms/useFormField';
import { pickOption } from '../../../components/overlays/dialogs';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { useDeps } from '../../../contexts/DepsContext';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { normalizeSearchText } from '../../../utils/text';
import { toContactOption } from '../services/contactOptions';
import { createContact, findContact, listContacts } from '../services/contactService';

const NO_CONTACT_OPTION = { key: null, label: 'Nobody', icon: 'remove-circle-outline' };

// A reminder opens other screens above a form, where the contact that the form holds can be deleted or merged.
async function getContactName(deps, contactId) {
  return contactId && ((await findContact(deps, contactId))?.name ?? 'Choose again');
}

/** @param props.newContactKind The kind of a contact that is created here. */
export default function ContactField({ houseId, newContactKind, isRequired, ...props }) {
  const deps = useDeps();
  const contactName = useLiveQuery(getContactName, useWatch({ name: props.name })).data;
  const { setValue } = useFormField(props.name, props.onChange);
  const { registerPendingInput } = useRecordForm();

  // The sheet closes before the contact is stored, so Save must wait until the field holds its id.
  async function addContact(name) {
    const assignment = createContact(deps, { houseId, name, kind: newContactKind }).then(({ id }) => setValue(id));
    const unregisterInput = registerPendingInput(() =>
      assignment.then(
        () => true,
        () => false,
      ),
    );
    await assignment.finally(unregisterInput);
  }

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
    return choice?.name ? addContact(choice.name) : choice;
  }

  return <PickerField {...props} formatValue={() => contactName ?? ' '} pickValue={pickContactId} />;
}
