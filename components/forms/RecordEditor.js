// The body of RecordForm once its values are loaded. RecordForm documents the props.
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDeps } from '../../contexts/DepsContext';
import { runLongTask } from '../../contexts/longTask';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Row from '../common/Row';
import Screen from '../common/Screen';
import { RecordFormContext } from './RecordFormContext';
import useFormDraft from './useFormDraft';
import useFormErrors from './useFormErrors';

export default function RecordEditor({
  title,
  subtitle,
  actions = [],
  saveLabel = 'Save',
  schema,
  savedValues,
  draftValues,
  baseValues,
  confirmSave,
  onSave,
  onSaved,
  getNextValues,
  onRestart,
  deletion,
  isReadOnly = false,
  summary,
  children,
}) {
  const deps = useDeps();
  const navigation = useNavigation();
  const form = useForm({
    defaultValues: { ...savedValues, ...draftValues },
    resolver: zodResolver(schema, undefined, { raw: true }),
  });
  const { formMessage, fieldViews, scrollRef, contentRef, showFieldErrors, showError, clearMessage } =
    useFormErrors(form);
  const { flushDraft, commitForm, registerPendingInput, finishPendingInputs } = useFormDraft(form, {
    savedValues,
    baseValues,
    hasDraft: draftValues !== null,
    onError: showError,
  });
  const isSubmitting = useRef(false);
  const context = useMemo(
    () => ({ isReadOnly, flushDraft, registerPendingInput, fieldViews }),
    [isReadOnly, flushDraft, registerPendingInput, fieldViews],
  );
  const goBack = () => navigation.goBack();

  /** Resolves to `{ values, result }` after the commit, or to null if nothing was saved. */
  async function saveValues() {
    let outcome = null;
    clearMessage();
    if (!(await finishPendingInputs())) return null;
    await form
      .handleSubmit(async (validValues) => {
        const values = await confirmSave(deps, validValues);
        if (values) outcome = { values, result: await commitForm((deps) => onSave(deps, values)) };
      }, showFieldErrors)()
      .catch(showError);
    return outcome;
  }

  // isSubmitting stays set after a commit, so a second tap during the closing animation saves nothing.
  async function submitForm(continueAfterSave) {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    const outcome = await saveValues();
    isSubmitting.current = outcome !== null;
    if (!outcome) return;
    deps.haptics.signalSuccess();
    await continueAfterSave(outcome);
  }

  const saveAndClose = () => submitForm(({ result }) => (onSaved ?? goBack)(result));
  const saveAndRestart = () =>
    submitForm(async ({ values, result }) => onRestart(await getNextValues(deps, values, result)));

  async function deleteRecord() {
    const answer = (await finishPendingInputs()) && (await deletion.confirm(deps));
    if (!answer) return;
    await runLongTask({ title: 'Deleting' }, () => commitForm((deps) => deletion.run(deps, answer)));
    isSubmitting.current = true;
    await (deletion.onDeleted ?? goBack)();
  }

  const footer = (
    <>
      {formMessage ? <Notice tone="danger" message={formMessage} /> : summary}
      <Row>
        <Button variant="danger" label="Cancel" onPress={goBack} style={styles.cancel} />
        <Button variant="save" icon="checkmark" label={saveLabel} onPress={saveAndClose} style={styles.save} />
      </Row>
    </>
  );
  const deleteAction = deletion && {
    icon: 'trash-outline',
    label: deletion.label,
    tone: 'danger',
    onPress: deleteRecord,
  };

  return (
    <FormProvider {...form}>
      <RecordFormContext value={context}>
        <Screen
          kind="form"
          title={title}
          subtitle={subtitle}
          actions={isReadOnly ? [] : [...actions, deleteAction]}
          footer={!isReadOnly && footer}
          scrollRef={scrollRef}
          contentRef={contentRef}
        >
          {draftValues && (
            <Notice tone="accent" icon="time-outline" message="This is what you were entering. It is not saved yet." />
          )}
          {children}
          {getNextValues && !isReadOnly && (
            <Button variant="secondary" icon="add" label="Save and add another" onPress={saveAndRestart} />
          )}
        </Screen>
      </RecordFormContext>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  cancel: { flex: 3 },
  save: { flex: 7 },
});
