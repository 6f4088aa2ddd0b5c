// A number that is typed in the chosen unit and held in the unit that the formula takes.
import { useState } from 'react';
import SegmentedControl from '../../../components/common/SegmentedControl';
import NumberField from '../../../components/forms/NumberField';
import useFormField from '../../../components/forms/useFormField';
import { findOption } from '../../../utils/collections';

// A decimal keypad has no ' or " key. Android shows its text keyboard for this type.
const PUNCTUATION_KEYBOARD_PROPS = {
  inputMode: undefined,
  keyboardType: 'numbers-and-punctuation',
  autoCorrect: false,
  autoCapitalize: 'none',
};

function describeConversion({ unitOptions }, unit, value) {
  const text = unitOptions?.find((option) => option !== unit).describe(value);
  return text && text !== unit.describe(value) && `= ${text}`;
}

export default function QuantityField({ field, unit, onChange, onUnitChange, ...fieldProps }) {
  const { value, setValue } = useFormField(field.name, onChange);
  const [isTyped, setIsTyped] = useState(false);
  const isPositive = typeof value === 'number' && value > 0;

  // A typed number stays, so that "100" followed by "cft" means 100 cft. A value that was filled in is converted.
  function changeUnit(unitKey) {
    if (isTyped && typeof value === 'number')
      setValue(findOption(field.unitOptions, unitKey).parse(unit.format(value)));
    onUnitChange(unitKey);
  }

  function handleChange() {
    setIsTyped(true);
    onChange();
  }

  return (
    <NumberField
      {...fieldProps}
      {...(unit.hasPunctuation && PUNCTUATION_KEYBOARD_PROPS)}
      detail={isPositive && describeConversion(field, unit, value)}
      hint={(isPositive && unit.getHint?.(value)) || fieldProps.hint}
      prefix={unit.isMoney ? '₹' : undefined}
      suffix={!field.unitOptions && unit.label}
      parse={unit.parse}
      format={unit.format}
      onChange={handleChange}
      accessory={
        field.unitOptions && (
          <SegmentedControl
            label={`${field.label} unit`}
            options={field.unitOptions}
            value={unit.key}
            onChange={changeUnit}
          />
        )
      }
    />
  );
}
