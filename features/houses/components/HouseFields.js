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
import PlotAreaField from './PlotAreaField';

export default function HouseFields({ isNew }) {
  const form = useFormContext();
  const today = useToday();
  const isCompleted = useWatch({ name: 'status' }) === 'Completed';

  function handleStatusChange(houseStatus) {
    if (houseStatus !== 'Completed') return;
    if (!isNew) form.setValue('handoverDate', form.getValues('handoverDate') ?? today);
    else if (form.getValues('startDate') === today) form.setValue('startDate', null);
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
      <ChoiceField name="status" label="Status" options={HOUSE_STATUSES} onChange={handleStatusChange} />
      <Row isEqualWidth>
        <DateField name="startDate" label="Start date" isOptional />
        {isCompleted && <DateField name="handoverDate" label="Handover date" isOptional />}
      </Row>
    </>
  );
}
