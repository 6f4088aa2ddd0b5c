// One of options, a list of `{ key, label, icon }`, chosen in a sheet. Other props go to PickerField.
import { findOption } from '../../utils/collections';
import { pickOption } from '../overlays/dialogs';
import PickerField from './PickerField';

export default function SelectField({ options, ...props }) {
  return (
    <PickerField
      {...props}
      formatValue={(key) => findOption(options, key)?.label ?? ' '}
      pickValue={(selectedKey) => pickOption({ title: props.inputLabel ?? props.label, options, selectedKey })}
    />
  );
}
