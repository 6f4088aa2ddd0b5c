// The parts of a split bill, each with its category, amount and GST.
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Row from '../../../components/common/Row';
import Section from '../../../components/common/Section';
import MoneyField from '../../../components/forms/MoneyField';
import { useRecordForm } from '../../../components/forms/RecordFormContext';
import SelectField from '../../../components/forms/SelectField';
import { formatRupees } from '../../../utils/money';
import { getFieldNumber } from '../../../utils/numbers';
import { EXPENSE_CATEGORIES } from '../constants';
import GstField from './GstField';
import GstModeControl from './GstModeControl';

const MIN_PART_COUNT = 2;

const toPaise = (value) => Math.abs(getFieldNumber(value));

function describeUnassigned(unassignedPaise) {
  if (unassignedPaise === 0) return 'Adds up';
  return `${formatRupees(Math.abs(unassignedPaise))} ${unassignedPaise > 0 ? 'left to divide' : 'too much'}`;
}

export default function SplitPartsField() {
  const form = useFormContext();
  const { isReadOnly } = useRecordForm();
  const { fields: partFields, append, remove } = useFieldArray({ name: 'parts' });
  const [amountValue, parts] = useWatch({ name: ['amountPaise', 'parts'] });
  const unassignedPaise = parts.reduce((rest, part) => rest - toPaise(part.amountPaise), toPaise(amountValue));

  function handleAmountChange(index) {
    form.setValue(`parts.${index}.gstPaise`, null);
    form.clearErrors('amountPaise');
  }

  function assignRemainder(index) {
    form.setValue(`parts.${index}.amountPaise`, unassignedPaise, { shouldValidate: true });
    handleAmountChange(index);
  }

  const addPart = () =>
    append({ category: null, amountPaise: unassignedPaise > 0 ? unassignedPaise : null, gstRate: 0, gstPaise: null });

  return (
    <Section title="Parts of this bill" detail={describeUnassigned(unassignedPaise)}>
      {partFields.map((partField, index) => (
        <Card key={partField.id} role="group" aria-label={`Part ${index + 1}`}>
          <Row isEqualWidth>
            <SelectField name={`parts.${index}.category`} label="Category" options={EXPENSE_CATEGORIES} />
            <MoneyField
              name={`parts.${index}.amountPaise`}
              label="Part amount"
              onChange={() => handleAmountChange(index)}
            />
          </Row>
          {index > 0 && parts[index]?.amountPaise === null && unassignedPaise > 0 && (
            <Button
              variant="secondary"
              isCompact
              label={`Use the remaining ${formatRupees(unassignedPaise)}`}
              onPress={() => assignRemainder(index)}
            />
          )}
          <GstField prefix={`parts.${index}.`} />
          {!isReadOnly && partFields.length > MIN_PART_COUNT && (
            <Button variant="danger" isCompact label="Remove this part" onPress={() => remove(index)} />
          )}
        </Card>
      ))}
      <Row isSpread isWrapping>
        {!isReadOnly && <Button variant="link" icon="add" label="Add a part" onPress={addPart} />}
        <Row>
          <AppText tone="secondary">GST</AppText>
          <GstModeControl />
        </Row>
      </Row>
    </Section>
  );
}
