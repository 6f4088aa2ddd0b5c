// Keeps the values of a form in its draft, and asks before leaving discards them.
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDeps } from '../../contexts/DepsContext';
import { reportError } from '../../contexts/overlays';
import { commitDraft, discardDraft, saveDraft } from '../../services/drafts';
import { confirmAction } from '../overlays/dialogs';

const DRAFT_SAVE_DELAY_MS = 300;

const DISCARD_DIALOG = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

function createDraftController({ deps, route, form, savedValues, baseValues, hasDraft, onError }) {
  const pendingInputs = new Set();
  let timeoutId = null;
  let isStored = hasDraft;
  let isClosed = false;

  function hasUnsavedChanges() {
    const isChanged = ([fieldName, value]) =>
      JSON.stringify(value ?? null) !== JSON.stringify(savedValues[fieldName] ?? null);
    return !isClosed && (pendingInputs.size > 0 || Object.entries(form.getValues()).some(isChanged));
  }

  async function flushDraft() {
    clearTimeout(timeoutId);
    timeoutId = null;
    if (isClosed) return;
    isStored = true;
    await saveDraft(deps, route, form.getValues(), baseValues).catch(onError);
  }

  return {
    flushDraft,
    flushScheduledSave: () => timeoutId !== null && flushDraft(),

    hasUnsavedChanges,

    registerPendingInput(finishInput) {
      pendingInputs.add(finishInput);
      return () => pendingInputs.delete(finishInput);
    },

    finishPendingInputs: async () =>
      (await Promise.all([...pendingInputs].map((finishInput) => finishInput()))).every(Boolean),

    scheduleSave() {
      if (isStored || hasUnsavedChanges()) timeoutId ??= setTimeout(flushDraft, DRAFT_SAVE_DELAY_MS);
    },

    async commitForm(write) {
      isClosed = true;
      try {
        const result = await commitDraft(deps, route, write);
        isStored = false;
        return result;
      } catch (error) {
        isClosed = false;
        await flushDraft();
        throw error;
      }
    },

    async discardForm() {
      isClosed = true;
      if (!isStored) return;
      isStored = false;
      await discardDraft(deps, route);
    },
  };
}

/**
 * Returns `{ flushDraft, commitForm, registerPendingInput, finishPendingInputs }`. commitForm(write) runs write(deps)
 * and deletes the draft in one transaction. finishPendingInputs resolves to false if an input failed.
 */
export default function useFormDraft(form, options) {
  const deps = useDeps();
  const navigation = useNavigation();
  const route = useRoute();
  const [controller] = useState(() => createDraftController({ deps, route, form, ...options }));

  useEffect(() => {
    async function handleLeave(event) {
      const hasUnsavedChanges = controller.hasUnsavedChanges();
      if (hasUnsavedChanges) {
        event.preventDefault();
        if (!(await controller.finishPendingInputs())) return;
        if (!(await confirmAction(DISCARD_DIALOG))) return;
      }
      await controller.discardForm().catch(reportError);
      if (hasUnsavedChanges) navigation.dispatch(event.data.action);
    }

    const unsubscribers = [
      form.subscribe({ formState: { values: true }, callback: controller.scheduleSave }),
      deps.appState.subscribe(controller.flushScheduledSave),
      navigation.addListener('beforeRemove', handleLeave),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [controller, deps, form, navigation]);

  return controller;
}
