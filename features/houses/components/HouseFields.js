// The fields of the house form.
import { useFormContext, useWatch } from 'react-hook-form';
import Row from '../../../components/common/Row';
import ChoiceField from '../../../components/forms/ChoiceField';
import DateField from '../../../components/forms/DateField';
import MoneyField from '../../../components/forms/MoneyField';
import NumberField from '../../../components/forms/NumberField';
import TextField from '../../../components/forms/TextField';
import useToday from '../../../hooks/useToday';
import { HOUSE_STATUSES } from '../constants';
import { getStatusTransition } from '../services/statusTransitions';
import PlotAreaField from './PlotAreaField';

const COMPLETION_HINT = 'After Save, you check what is owed and confirm the handover.';
const REOPENING_HINT =
  'Reopening hides maintenance, appliances, bills, warranties and parking. It deletes none of them.';

/** @param props.storedStatus The saved status of an existing house. */
export default function HouseFields({ isNew, storedStatus }) {
  const form = useFormContext();
  const today = useToday();
  const houseStatus = useWatch({ name: 'status' });
  const { isCompleting, isReopening } = getStatusTransition(storedStatus, houseStatus);

  function handleStatusChange(newStatus) {
    if (isNew && newStatus === 'Completed' && form.getValues('startDate') === today) form.setValue('startDate', null);
  }

  return (
    <>
      <TextField
        name="name"
        label="House name"
        placeholder="Anna Nagar house"
        autoCapitalize="words"
        autoFocus={isNew}
      />
      <Row isEqualWidth>
        <TextField name="city" label="City" autoCapitalize="words" />
        <NumberField name="builtUpSqft" label="Built-up area" suffix="sq ft" />
      </Row>
      <PlotAreaField />
      <MoneyField name="budgetPaise" label="Budget" hint="You can leave this empty." />
      <ChoiceField
        name="status"
        label="Status"
        options={HOUSE_STATUSES}
        hint={(isCompleting && COMPLETION_HINT) || (isReopening && REOPENING_HINT)}
        onChange={handleStatusChange}
      />
      <Row isEqualWidth>
        <DateField name="startDate" label="Start date" isOptional />
        {houseStatus === 'Completed' && !isCompleting && (
          <DateField name="handoverDate" label="Handover date" isOptional />
        )}
      </Row>
    </>
  );
}
