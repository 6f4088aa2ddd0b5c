// A labelled choice among options, a list of `{ key, label }`, that opens in a sheet.
import Section from '../../../components/common/Section';
import SelectButton from '../../../components/common/SelectButton';
import { pickOption } from '../../../components/overlays/dialogs';
import { findOption } from '../../../utils/collections';

export default function OptionSelect({ label, options, value, onChange }) {
  async function pickValue() {
    const key = await pickOption({ title: label, options, selectedKey: value });
    if (key !== undefined && key !== value) onChange(key);
  }

  return (
    <Section title={label}>
      <SelectButton label={label} text={findOption(options, value)?.label} placeholder="Choose" onPress={pickValue} />
    </Section>
  );
}
