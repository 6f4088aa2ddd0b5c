// One field of a calculator definition.
import ChipGroup from '../../../components/common/ChipGroup';
import ChoiceField from '../../../components/forms/ChoiceField';
import FieldFrame from '../../../components/forms/FieldFrame';
import MoneyField from '../../../components/forms/MoneyField';
import SwitchField from '../../../components/forms/SwitchField';
import { getFieldUnit } from '../services/calculatorValues';
import QuantityField from './QuantityField';

function PresetField({ field, inputs, onSelect }) {
  const presets = field.getPresets(inputs);
  const isApplied = (label) =>
    Object.entries(presets[label]).every(([inputName, value]) => inputs[inputName] === value);
  return (
    <FieldFrame label={field.label}>
      <ChipGroup
        label={field.label}
        options={Object.keys(presets).map((label) => ({ key: label, label }))}
        value={Object.keys(presets).find(isApplied)}
        onChange={(label) => onSelect(presets[label])}
      />
    </FieldFrame>
  );
}

/** @param props.editor The results of useCalculatorForm and useCalculatorUnits, merged. */
export default function CalculatorField({ field, rule, editor }) {
  if (field.kind === 'preset') return <PresetField field={field} inputs={editor.inputs} onSelect={editor.setValues} />;

  const fieldProps = {
    name: field.name,
    label: field.label,
    hint: field.hint,
    detail: field.getDetail?.(editor.inputs),
    onChange: () => editor.handleChange(field),
  };
  if (field.kind === 'choice') return <ChoiceField {...fieldProps} options={field.options} />;
  if (field.kind === 'switch') return <SwitchField {...fieldProps} />;

  const placeholder = rule.min === 0 ? '0' : undefined;
  if (field.kind === 'money') return <MoneyField {...fieldProps} placeholder={placeholder} />;

  const unit = getFieldUnit(field, editor.units);
  return (
    <QuantityField
      // Remounting drops text that was typed in the other unit system while the input kept its focus.
      key={field.unitsBySystem && unit.key}
      {...fieldProps}
      placeholder={placeholder}
      field={field}
      unit={unit}
      onUnitChange={(unitKey) => editor.setFieldUnit(field, unitKey)}
    />
  );
}
