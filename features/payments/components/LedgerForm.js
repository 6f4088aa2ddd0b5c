// RecordForm for a record that other screens write too. A reminder can open those screens above the form.
import { useRef } from 'react';
import RecordForm from '../../../components/forms/RecordForm';
import { confirmAction } from '../../../components/overlays/dialogs';

const OVERWRITE_DIALOG = {
  title: 'Replace the newer changes?',
  message: 'You changed this on another screen after you opened it here. To keep those changes, cancel this form.',
  confirmLabel: 'Replace them',
  cancelLabel: 'Go back',
  isDestructive: true,
};

/** @param props.isEditing Makes Save ask first if the result of loadValues has changed since the form opened. */
export default function LedgerForm({ isEditing, loadValues, confirmSave = (deps, values) => values, ...formProps }) {
  const loadedJson = useRef(null);

  async function loadInitialValues(deps) {
    const values = await loadValues(deps);
    loadedJson.current = JSON.stringify(values);
    return values;
  }

  async function confirmOverwrite(deps, values) {
    const isStale = isEditing && JSON.stringify(await loadValues(deps)) !== loadedJson.current;
    return (!isStale || (await confirmAction(OVERWRITE_DIALOG))) && confirmSave(deps, values);
  }

  return <RecordForm {...formProps} loadValues={loadInitialValues} confirmSave={confirmOverwrite} />;
}
