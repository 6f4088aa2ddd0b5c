// One of options, a list of `{ key, label, icon }`, as chips.
import { useWindowDimensions } from 'react-native';
import { SIZES } from '../../constants/theme';
import { findOption } from '../../utils/collections';
import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';
import { pickOption } from '../overlays/dialogs';
import FieldFrame from './FieldFrame';
import useFormField from './useFormField';

const CHARACTER_WIDTH = 7;
const CHIP_PADDING_WIDTH = 24;
const RESERVED_WIDTH = 104;

/** Returns the leading options whose chips fit, by estimate, on one line beside the chip that opens all options. */
function fitOptions(options, { width, fontScale }) {
  let usedWidth = RESERVED_WIDTH;
  return options.filter((option, index) => {
    usedWidth += (option.shortLabel ?? option.label).length * CHARACTER_WIDTH * fontScale + CHIP_PADDING_WIDTH;
    return index === 0 || usedWidth <= Math.min(width, SIZES.dialogWidth);
  });
}

function selectChipOptions(options, chipKeys, value, dimensions) {
  const toOptions = (keys) => [...new Set(keys)].map((key) => findOption(options, key)).filter(Boolean);
  const fittingOptions = fitOptions(toOptions(chipKeys), dimensions);
  return findOption(fittingOptions, value) ? fittingOptions : fitOptions(toOptions([value, ...chipKeys]), dimensions);
}

/** @param props.chipKeys Shows one line of these keys, always with the chosen one; a last chip opens all options. */
export default function ChoiceField({ name, label, detail, hint, options, chipKeys, hasIcons, onChange }) {
  const { value, setValue, errorMessage, isReadOnly } = useFormField(name, onChange);
  const dimensions = useWindowDimensions();

  async function chooseFromAll() {
    const key = await pickOption({ title: label, options, selectedKey: value });
    if (key !== undefined) await setValue(key);
  }

  return (
    <FieldFrame name={name} label={label} detail={detail} hint={hint} errorMessage={errorMessage}>
      <ChipGroup
        label={label}
        options={chipKeys ? selectChipOptions(options, chipKeys, value, dimensions) : options}
        value={value}
        hasIcons={hasIcons}
        isDisabled={isReadOnly}
        onChange={setValue}
      >
        {chipKeys && !isReadOnly && <Chip label={`All ${options.length}`} hasMenu onPress={chooseFromAll} />}
      </ChipGroup>
    </FieldFrame>
  );
}
