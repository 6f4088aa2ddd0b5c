// A calendar date. With isOptional, the value may be null. Other props go to PickerField.
import { formatDate } from '../../utils/dates';
import { pickDate } from '../overlays/dialogs';
import PickerField from './PickerField';

export default function DateField({ isOptional, ...props }) {
  return (
    <PickerField
      icon="calendar-clear-outline"
      placeholder={isOptional ? 'No date' : 'Choose'}
      {...props}
      formatValue={formatDate}
      pickValue={(date) => pickDate({ title: props.inputLabel ?? props.label, date, isOptional })}
    />
  );
}
