// Opens the dialer or WhatsApp for a contact.
import { useNavigation } from '@react-navigation/native';
import { confirmAction } from '../../../components/overlays/dialogs';
import { ROUTES } from '../../../constants/routes';
import { useDeps } from '../../../contexts/DepsContext';
import { showToast } from '../../../contexts/overlays';
import { buildCallUrl, buildWhatsAppUrl } from '../../../utils/phoneNumbers';
import { PHONE_NUMBER_ADVICE } from '../constants';

/** Returns `{ callContact(contact), messageContact(contact, message) }`. Each offers to fix a number it cannot use. */
export default function useContactActions(houseId) {
  const deps = useDeps();
  const navigation = useNavigation();

  async function openLink(contact, url, { appName, failureMessage }) {
    if (url) {
      await deps.links.openUrl(url).catch(() => showToast(failureMessage));
      return;
    }
    const title = contact.phone ? `${appName} cannot use ${contact.phone}` : 'No phone number yet';
    if (await confirmAction({ title, message: PHONE_NUMBER_ADVICE, confirmLabel: 'Edit contact' })) {
      navigation.navigate(ROUTES.contactForm, { houseId, contactId: contact.id });
    }
  }

  return {
    callContact: (contact) =>
      openLink(contact, buildCallUrl(contact.phone), {
        appName: 'The phone',
        failureMessage: `This phone could not call ${contact.phone}`,
      }),
    messageContact: (contact, message) =>
      openLink(contact, buildWhatsAppUrl(contact.phone, message), {
        appName: 'WhatsApp',
        failureMessage: 'WhatsApp is not installed on this phone',
      }),
  };
}
