// Adds or edits a utility connection.
import { useWatch } from 'react-hook-form';
import ChoiceField from '../../../components/forms/ChoiceField';
import DateField from '../../../components/forms/DateField';
import TextField from '../../../components/forms/TextField';
import HouseRecordForm from '../../houses/components/HouseRecordForm';
import { REPEAT_INTERVALS, UTILITY_TYPES } from '../constants';
import { connectionRecord } from '../services/connectionService';

function FirstDueDateField() {
  const isRepeating = useWatch({ name: 'repeatMonthCount' }) !== null;
  return (
    isRepeating && (
      <DateField name="firstDueDate" label="First due date" hint="Every later bill is counted from this date." />
    )
  );
}

export default function ConnectionFormScreen() {
  return (
    <HouseRecordForm
      record={connectionRecord}
      noun="connection"
      deletionMessage="Its reminders end. The bills that you entered stay."
      hasDetailScreen
    >
      <ChoiceField name="type" label="Type" options={UTILITY_TYPES} hasIcons />
      <TextField name="label" label="Label" placeholder="Ground floor" />
      <TextField name="consumerNumber" label="Consumer number" autoCapitalize="characters" autoCorrect={false} />
      <ChoiceField name="repeatMonthCount" label="Time between bills" options={REPEAT_INTERVALS} />
      <FirstDueDateField />
    </HouseRecordForm>
  );
}
