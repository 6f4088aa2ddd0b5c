// Asks before Back discards the owner's corrections to a preview.
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { confirmAction } from '../../../components/overlays/dialogs';

const DISCARD_DIALOG = {
  title: 'Leave without importing?',
  message: 'Nothing has been added yet, and the changes you made here will be lost.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep checking',
  isDestructive: true,
};

export default function useDiscardConfirmation(hasChanges) {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', async (event) => {
        // The result screen replaces the preview after an import.
        if (!hasChanges || event.data.action.type === 'REPLACE') return;
        event.preventDefault();
        if (await confirmAction(DISCARD_DIALOG)) navigation.dispatch(event.data.action);
      }),
    [hasChanges, navigation],
  );
}
