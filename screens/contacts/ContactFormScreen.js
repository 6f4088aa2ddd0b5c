// Adds or edits a contact, and deletes or archives it.
import ChoiceField from '../../components/forms/ChoiceField';
import RecordForm from '../../components/forms/RecordForm';
import SelectField from '../../components/forms/SelectField';
import TextField from '../../components/forms/TextField';
import { confirmAction, confirmDeletion } from '../../components/overlays/dialogs';
import { ROUTES } from '../../constants/routes';
import { CONTACT_KINDS, PHONE_NUMBER_ADVICE } from '../../features/contacts/constants';
import {
  CONTACT_DEFAULTS,
  contactSchema,
  createContact,
  deleteContact,
  findContactByPhone,
  getContact,
  isContactReferenced,
  updateContact,
} from '../../features/contacts/services/contactService';
import useHouse from '../../features/houses/hooks/useHouse';
import { isServiceNumber, normalizePhoneNumber } from '../../utils/phoneNumbers';

const WARNING_LABELS = { confirmLabel: 'Save anyway', cancelLabel: 'Change it' };

/** Resolves to the title and message of a warning about a new or changed number, or to null. */
async function findPhoneWarning(deps, contact, contactId) {
  const phone = contact.phone.trim();
  if (phone === '' || (contactId && (await getContact(deps, contactId)).phone === phone)) return null;
  if (!normalizePhoneNumber(phone) && !isServiceNumber(phone)) {
    return { title: `WhatsApp cannot use ${phone}`, message: PHONE_NUMBER_ADVICE };
  }
  const duplicate = await findContactByPhone(deps, contact, contactId);
  return duplicate && { title: 'Same number twice?', message: `${duplicate.name} already has this number.` };
}

export default function ContactFormScreen({ navigation, route }) {
  const { houseId, contactId } = route.params;
  const { houseName } = useHouse(houseId);

  async function confirmSave(deps, contact) {
    const warning = await findPhoneWarning(deps, contact, contactId);
    return (!warning || (await confirmAction({ ...warning, ...WARNING_LABELS }))) && contact;
  }

  async function confirmRemoval(deps) {
    if (!(await isContactReferenced(deps, contactId))) {
      return confirmDeletion({ title: 'Delete this contact?', message: 'No record mentions them.' });
    }
    return confirmAction({
      title: 'Archive this contact?',
      message: 'Your records mention them, so their name and account stay. They are no longer offered in forms.',
      confirmLabel: 'Archive',
    });
  }

  function closeContactScreens() {
    const isDetailBelow = navigation.getState().routes.at(-2).name === ROUTES.contactDetail;
    navigation.pop(isDetailBelow ? 2 : 1);
  }

  const addProps = {
    title: 'Add contact',
    loadValues: () => ({ ...CONTACT_DEFAULTS, houseId }),
    onSave: createContact,
  };
  const editProps = {
    title: 'Edit contact',
    loadValues: (deps) => getContact(deps, contactId),
    onSave: (deps, contact) => updateContact(deps, contactId, contact),
    deletion: {
      label: 'Delete or archive contact',
      confirm: confirmRemoval,
      run: (deps) => deleteContact(deps, contactId),
      onDeleted: closeContactScreens,
    },
  };

  return (
    <RecordForm
      {...(contactId ? editProps : addProps)}
      subtitle={houseName}
      schema={contactSchema}
      confirmSave={confirmSave}
    >
      <TextField name="name" label="Name" placeholder="Person or shop" autoCapitalize="words" autoFocus={!contactId} />
      <SelectField name="kind" label="Kind" options={CONTACT_KINDS} />
      <TextField name="phone" label="Phone" placeholder="10-digit mobile number" inputMode="tel" />
      <ChoiceField
        name="houseId"
        label="Show in"
        options={[
          { key: houseId, label: 'This house' },
          { key: null, label: 'All houses' },
        ]}
      />
      <TextField name="note" label="Note" placeholder="Address, rates, who recommended them" multiline />
    </RecordForm>
  );
}
