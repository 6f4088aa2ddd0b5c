// A row of filters, each of which opens a sheet.
import { findOption } from '../../utils/collections';
import { pickOption } from '../overlays/dialogs';
import Row from './Row';
import SelectButton from './SelectButton';

/**
 * @param props.filters A list of `{ name, label, allLabel, options }`, whose value is an option key or null for all,
 *   or of `{ name, label, text, pickValue }` for a filter with its own sheet. A filter with `isLoading` is disabled,
 *   because an open sheet keeps the options that it started with.
 * @param props.onChange Receives an object with the changed member of values.
 */
export default function FilterBar({ filters, values, onChange }) {
  async function changeFilter({ name, label, allLabel, options, pickValue }) {
    const value = await (pickValue?.(values[name]) ??
      pickOption({
        title: label,
        options: [{ key: null, label: allLabel, icon: options[0]?.icon && 'list-outline' }, ...options],
        selectedKey: values[name],
      }));
    if (value !== undefined) onChange({ [name]: value });
  }

  return (
    <Row isEqualWidth>
      {filters.map((filter) => {
        const text = filter.options ? findOption(filter.options, values[filter.name])?.label : filter.text;
        return (
          <SelectButton
            key={filter.name}
            aria-label={`${filter.label}: ${text ?? 'All'}`}
            text={text ?? filter.label}
            isActive={Boolean(text)}
            isDisabled={filter.isLoading}
            isCompact
            onPress={() => changeFilter(filter)}
          />
        );
      })}
    </Row>
  );
}
