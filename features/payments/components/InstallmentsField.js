// The installments of a Contract, with an equal and a stage-wise split to start from.
import { useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Column from '../../../components/common/Column';
import IconButton from '../../../components/common/IconButton';
import Row from '../../../components/common/Row';
import Section from '../../../components/common/Section';
import DateField from '../../../components/forms/DateField';
import MoneyField from '../../../components/forms/MoneyField';
import TextField from '../../../components/forms/TextField';
import { confirmAction, pickDate, showMessage } from '../../../components/overlays/dialogs';
import { openOverlay } from '../../../contexts/overlays';
import { formatCount } from '../../../utils/numbers';
import { getSchedulablePaise, getUnscheduledPaise } from '../services/contractSchema';
import { splitByStages, splitEqually } from '../services/installmentPlans';
import EqualSplitSheet from './EqualSplitSheet';

const VISIBLE_CARD_STEP = 12;

async function pickEqualSplit(totalPaise) {
  const plan = await openOverlay(EqualSplitSheet, { totalPaise });
  const firstDate = plan && (await pickDate({ title: 'First due date' }));
  return firstDate && splitEqually(totalPaise, { ...plan, firstDate });
}

function InstallmentCard({ index, onMoveUp, onRemove }) {
  const title = `Installment ${index + 1}`;
  return (
    <Card role="group" aria-label={title}>
      <Row gap="xs">
        <Column isFlexible>
          <TextField name={`installments.${index}.label`} aria-label="Stage or name" placeholder={title} />
        </Column>
        {index > 0 && (
          <IconButton icon="arrow-up-outline" label="Move up" tone="secondary" isOutlined onPress={onMoveUp} />
        )}
        <IconButton icon="trash-outline" label="Remove" tone="danger" isOutlined onPress={onRemove} />
      </Row>
      <Row isEqualWidth>
        <MoneyField name={`installments.${index}.amountPaise`} inputLabel="Installment amount" placeholder="Amount" />
        <DateField name={`installments.${index}.dueDate`} inputLabel="Due date" isOptional isCompact />
      </Row>
    </Card>
  );
}

export default function InstallmentsField() {
  const form = useFormContext();
  const { fields, append, remove, replace, swap } = useFieldArray({ name: 'installments', keyName: 'fieldKey' });
  const [visibleCount, setVisibleCount] = useState(VISIBLE_CARD_STEP);

  async function applyPlan(buildInstallments) {
    if (!(await form.trigger(['totalPaise', 'advancePaise']))) return;
    const totalPaise = getSchedulablePaise(form.getValues());
    if (!(totalPaise > 0)) {
      await showMessage({ title: 'Nothing to split', message: 'Enter a total that is more than the advance.' });
      return;
    }
    const dialog = {
      title: 'Replace the installments?',
      message: 'Payments already made still count.',
      confirmLabel: 'Replace',
    };
    if (fields.length > 0 && !(await confirmAction(dialog))) return;
    const installments = await buildInstallments(totalPaise);
    if (installments) replace(installments);
  }

  function addInstallment() {
    const unscheduledPaise = getUnscheduledPaise(form.getValues());
    append({ label: '', amountPaise: unscheduledPaise > 0 ? unscheduledPaise : null, dueDate: null });
    setVisibleCount(Math.max(visibleCount, fields.length + 1));
  }

  return (
    <Section title="Installments" detail={fields.length > 0 ? formatCount(fields.length, 'installment') : 'Optional'}>
      <Row isEqualWidth>
        <Button variant="secondary" isCompact label="Split equally" onPress={() => applyPlan(pickEqualSplit)} />
        <Button variant="secondary" isCompact label="Split by stage" onPress={() => applyPlan(splitByStages)} />
      </Row>
      {fields.slice(0, visibleCount).map(({ fieldKey }, index) => (
        <InstallmentCard
          key={fieldKey}
          index={index}
          onMoveUp={() => swap(index, index - 1)}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length > visibleCount ? (
        <Button
          variant="link"
          label="Show more installments"
          onPress={() => setVisibleCount(visibleCount + VISIBLE_CARD_STEP)}
        />
      ) : (
        <Button variant="link" icon="add" label="Add installment" onPress={addInstallment} />
      )}
    </Section>
  );
}
