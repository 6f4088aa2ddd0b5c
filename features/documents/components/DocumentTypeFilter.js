// One line of type chips; the last one opens the remaining types. A value of null means all types.
import { useWindowDimensions } from 'react-native';
import Chip from '../../../components/common/Chip';
import ChipGroup from '../../../components/common/ChipGroup';
import { pickOption } from '../../../components/overlays/dialogs';
import { findOption } from '../../../utils/collections';
import { DOCUMENT_TYPES } from '../constants';

const OPTIONS = [{ key: null, label: 'All' }, ...DOCUMENT_TYPES];
const CHIP_KEYS = [null, 'SaleDeed', 'Patta', 'EC'];
const MIN_WIDTH_FOR_ALL_CHIPS = 360;

export default function DocumentTypeFilter({ value, onChange }) {
  const { width, fontScale } = useWindowDimensions();
  const fittingKeys = width / fontScale >= MIN_WIDTH_FOR_ALL_CHIPS ? CHIP_KEYS : CHIP_KEYS.slice(0, -1);
  const chipKeys = fittingKeys.includes(value) ? fittingKeys : [...fittingKeys.slice(0, -2), value];

  async function chooseFromAll() {
    const key = await pickOption({ title: 'Type', options: OPTIONS, selectedKey: value });
    if (key !== undefined) onChange(key);
  }

  return (
    <ChipGroup label="Type" options={chipKeys.map((key) => findOption(OPTIONS, key))} value={value} onChange={onChange}>
      <Chip label="More" aria-label="More types" hasMenu onPress={chooseFromAll} />
    </ChipGroup>
  );
}
