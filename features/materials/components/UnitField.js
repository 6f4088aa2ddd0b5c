// A usual unit, or one that the owner types. Other props go to PickerField.
import PickerField from '../../../components/forms/PickerField';
import { pickOption } from '../../../components/overlays/dialogs';
import { USUAL_UNITS } from '../constants';

const MAX_UNIT_LENGTH = 20;

function pickUnit(selectedKey) {
  return pickOption({
    title: 'Unit',
    options: USUAL_UNITS.map((unit) => ({ key: unit, label: unit })),
    selectedKey,
    searchProps: { label: 'Search or type a unit', autoCapitalize: 'none', maxLength: MAX_UNIT_LENGTH },
    getQueryOption: (unit) =>
      unit !== '' && !USUAL_UNITS.includes(unit) && { key: unit, label: `Use “${unit}”`, tone: 'accent' },
  });
}

export default function UnitField(props) {
  return <PickerField label="Unit" {...props} formatValue={String} pickValue={pickUnit} />;
}
