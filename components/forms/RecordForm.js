// The form screen of every kind of record: loading, validation, draft, save, discard and delete.
import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import { useDeps } from '../../contexts/DepsContext';
import { discardDraft, getDraftValues } from '../../services/drafts';
import { RecordNotFoundError } from '../../utils/errors';
import QueryStatus from '../common/QueryStatus';
import Screen from '../common/Screen';
import { confirmAction } from '../overlays/dialogs';
import RecordEditor from './RecordEditor';

const OVERWRITE_DIALOG = {
  title: 'Replace the newer changes?',
  message: 'You changed this on another screen after you opened it here. To keep those changes, cancel this form.',
  confirmLabel: 'Replace them',
  cancelLabel: 'Go back',
  isDestructive: true,
};

/** Leaves out the columns that schema lacks, such as the progress of text extraction, which no form overwrites. */
function serializeValues(schema, values) {
  return JSON.stringify(schema.safeParse(values).data ?? values);
}

async function loadInitialValues(deps, route, loadValues) {
  try {
    const savedValues = await loadValues(deps);
    const draft = await getDraftValues(deps, route);
    const { baseValues = savedValues, ...draftValues } = draft ?? {};
    return { savedValues, baseValues, draftValues: draft && draftValues };
  } catch (error) {
    if (error instanceof RecordNotFoundError) await discardDraft(deps, route);
    throw error;
  }
}

/**
 * The route's name and params identify the draft, so params must be JSON and must not change while the form is open.
 * @param props.schema The zod schema that the service also uses.
 * @param props.loadValues Takes deps and resolves to the stored values or the defaults.
 * @param props.confirmSave Takes deps and the valid values, and may open dialogs. Resolves to the values to save, or
 *   to a falsy value to stay on the form.
 * @param props.onSave Takes deps and the values. It runs in the transaction that deletes the draft.
 * @param props.onSaved Takes the result of onSave. The default goes back.
 * @param props.getNextValues Adds "Save and add another". Takes deps, the saved values and the result of onSave.
 * @param props.deletion `{ label, confirm, run, onDeleted }`. confirm(deps) resolves to a truthy answer, which
 *   run(deps, answer) receives inside a transaction.
 * @param props.isEditing loadValues reads a stored record, so Save asks first if that has changed since the editing
 *   began, also before a restart. It defaults to true for a form with a deletion.
 * @param props.isReadOnly Shows the values with no way to change them.
 * @param props.summary An element that stays above Save.
 * @param props.actions Further header actions. title, subtitle and saveLabel are texts.
 */
export default function RecordForm({ loadValues, confirmSave = (deps, values) => values, ...editorProps }) {
  const { schema, deletion, isEditing = Boolean(deletion) } = editorProps;
  const deps = useDeps();
  const route = useRoute();
  const [state, setState] = useState({ isLoading: true });
  const [attemptCount, reload] = useReducer((count) => count + 1, 0);
  const [editorKey, remountEditor] = useReducer((count) => count + 1, 0);

  const loadState = useEffectEvent(() =>
    loadInitialValues(deps, route, loadValues).then(setState, (error) => setState({ error })),
  );
  useEffect(() => {
    loadState();
  }, [attemptCount]);

  function restartForm(savedValues) {
    setState({ savedValues, baseValues: savedValues, draftValues: null });
    remountEditor();
  }

  async function confirmOverwrite(deps, values) {
    const isStale =
      isEditing && serializeValues(schema, await loadValues(deps)) !== serializeValues(schema, state.baseValues);
    return (!isStale || (await confirmAction(OVERWRITE_DIALOG))) && confirmSave(deps, values);
  }

  if (!state.savedValues) {
    return (
      <Screen kind="form" title={editorProps.title} subtitle={editorProps.subtitle}>
        <QueryStatus query={{ ...state, reload }} />
      </Screen>
    );
  }
  return (
    <RecordEditor
      key={editorKey}
      {...editorProps}
      {...state}
      baseValues={isEditing ? state.baseValues : undefined}
      confirmSave={confirmOverwrite}
      onRestart={restartForm}
    />
  );
}
