// The menu of a contact's page.
import { useNavigation } from '@react-navigation/native';
import { confirmAction, pickOption, showMessage } from '../../components/overlays/dialogs';
import { ROUTES } from '../../constants/routes';
import { useDeps } from '../../contexts/DepsContext';
import { toContactOption } from '../../features/contacts/services/contactOptions';
import { listContacts, setContactArchived } from '../../features/contacts/services/contactService';
import { openActionMenu } from '../../features/payments/components/actionMenu';
import { mergeContacts } from '../../features/payments/services/contactMerge';
import { findOption } from '../../utils/collections';

/** Returns the function that opens the menu. */
export default function useContactMenu({ houseId, contact, isCompleted }) {
  const deps = useDeps();
  const navigation = useNavigation();
  const openRoute = (routeName) => navigation.navigate(routeName, { houseId, contactId: contact.id });

  async function mergeIntoOtherContact() {
    const options = (await listContacts(deps, houseId)).filter(({ id }) => id !== contact.id).map(toContactOption);
    if (options.length === 0) {
      await showMessage({ title: 'Nothing to merge with', message: 'This house has no other contact.' });
      return;
    }
    const targetId = await pickOption({ title: 'Which contact stays?', options });
    if (!targetId) return;
    const message = `Every record and balance of ${contact.name} moves to ${findOption(options, targetId).label}. This cannot be undone.`;
    if (!(await confirmAction({ title: 'Merge these contacts?', message, confirmLabel: 'Merge' }))) return;
    await mergeContacts(deps, { sourceId: contact.id, targetId });
    navigation.replace(ROUTES.contactDetail, { houseId, contactId: targetId });
  }

  const accountActions = [
    { label: 'Add contract', icon: 'document-text-outline', run: () => openRoute(ROUTES.contractForm) },
    { label: 'Add purchase or opening balance', icon: 'cart-outline', run: () => openRoute(ROUTES.purchaseForm) },
    { label: 'Link expenses', icon: 'link-outline', run: () => openRoute(ROUTES.expenseLinking) },
  ];
  return () =>
    openActionMenu(contact.name, [
      ...(isCompleted ? [] : accountActions),
      { label: 'Merge with another contact', icon: 'git-merge-outline', run: mergeIntoOtherContact },
      {
        label: contact.isArchived ? 'Restore from the archive' : 'Archive',
        icon: 'archive-outline',
        run: () => setContactArchived(deps, contact.id, !contact.isArchived),
      },
    ]);
}
