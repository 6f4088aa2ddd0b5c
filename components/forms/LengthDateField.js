// A date that is picked directly or as a number of months from the date field startName. Other props go to DateField.
import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import useToday from '../../hooks/useToday';
import { formatDate, formatMonthCount, getPeriodEnd } from '../../utils/dates';
import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';
import Column from '../common/Column';
import { pickOption } from '../overlays/dialogs';
import DateField from './DateField';
import useFormField from './useFormField';

const toOption = (monthCount) => ({ key: monthCount, label: formatMonthCount(monthCount) });

/**
 * A date that equals one of the lengths follows a change of the start date.
 * @param props.chipMonthCounts The lengths shown as chips. With sheetMonthCounts, a last chip offers those.
 * @param props.getDate Takes the start date and a month count, and returns the date.
 */
export default function LengthDateField({
  startName,
  chipMonthCounts,
  sheetMonthCounts,
  getDate = getPeriodEnd,
  ...props
}) {
  const form = useFormContext();
  const today = useToday();
  const startDate = useWatch({ name: startName });
  const { value, setValue, errorMessage, isReadOnly } = useFormField(props.name, props.onChange);
  const previousStartDate = useRef(startDate);

  const findMonthCount = (fromDate) =>
    fromDate && (sheetMonthCounts ?? chipMonthCounts).find((monthCount) => getDate(fromDate, monthCount) === value);
  const selectedMonthCount = findMonthCount(startDate);

  const followStartDate = useEffectEvent(() => {
    const monthCount = startDate !== previousStartDate.current && findMonthCount(previousStartDate.current);
    previousStartDate.current = startDate;
    if (monthCount && startDate) setValue(getDate(startDate, monthCount));
    else if (errorMessage) form.trigger(props.name);
  });
  useEffect(() => followStartDate(), [startDate]);

  function setMonthCount(monthCount) {
    if (!startDate) form.setValue(startName, today);
    return setValue(getDate(startDate ?? today, monthCount));
  }

  async function pickMonthCount() {
    const options = sheetMonthCounts.map((monthCount) => ({
      ...toOption(monthCount),
      detail: `Until ${formatDate(getDate(startDate ?? today, monthCount))}`,
    }));
    const monthCount = await pickOption({ title: 'Length', options, selectedKey: selectedMonthCount });
    if (monthCount) await setMonthCount(monthCount);
  }

  const isSheetLength = selectedMonthCount && !chipMonthCounts.includes(selectedMonthCount);
  const visibleMonthCounts = isSheetLength ? [...chipMonthCounts.slice(0, -1), selectedMonthCount] : chipMonthCounts;
  return (
    <Column gap="sm">
      <DateField {...props} />
      {!isReadOnly && (
        <ChipGroup
          label={`${props.label} after`}
          options={visibleMonthCounts.map(toOption)}
          value={selectedMonthCount}
          onChange={setMonthCount}
        >
          {sheetMonthCounts && <Chip label="Other" aria-label="Other length" hasMenu onPress={pickMonthCount} />}
        </ChipGroup>
      )}
    </Column>
  );
}
