// The form screen of every kind of record: loading, validation, draft, save, discard and delete.
import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import { useDeps } from '../../contexts/DepsContext';
import { deleteDraft, getDraftValues } from '../../services/drafts';
import { RecordNotFoundError } from '../../utils/errors';
import QueryStatus from '../common/QueryStatus';
import Screen from '../common/Screen';
import RecordEditor from './RecordEditor';

async function loadInitialValues(deps, route, loadValues) {
  try {
    const savedValues = await loadValues(deps);
    return { savedValues, draftValues: await getDraftValues(deps, route) };
  } catch (error) {
    if (error instanceof RecordNotFoundError) await deleteDraft(deps, route);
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
 * @param props.isReadOnly Shows the values with no way to change them.
 * @param props.summary An element that stays above Save.
 * @param props.actions Further header actions. title, subtitle and saveLabel are texts.
 */
export default function RecordForm({ loadValues, ...editorProps }) {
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
    setState({ savedValues, draftValues: null });
    remountEditor();
  }

  if (!state.savedValues) {
    return (
      <Screen kind="form" title={editorProps.title} subtitle={editorProps.subtitle}>
        <QueryStatus query={{ ...state, reload }} />
      </Screen>
    );
  }
  return <RecordEditor key={editorKey} {...editorProps} {...state} onRestart={restartForm} />;
}
