// The date of the diary form. Choosing a day that has another entry offers to open that entry.
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import PickerField from '../../../components/forms/PickerField';
import { confirmAction, pickDate } from '../../../components/overlays/dialogs';
import { ROUTES } from '../../../constants/routes';
import { useDeps } from '../../../contexts/DepsContext';
import useToday from '../../../hooks/useToday';
import { formatDate, formatDateHeading } from '../../../utils/dates';
import { isCrewSettled } from '../services/crewService';
import { findDiaryEntry } from '../services/diaryQueries';

export default function EntryDateField({ houseId, entryId }) {
  const deps = useDeps();
  const navigation = useNavigation();
  const today = useToday();
  const isSettled = useWatch({ name: 'crews' }).some(isCrewSettled);

  async function pickAvailableDate(currentDate) {
    const date = await pickDate({ title: 'Date', date: currentDate });
    const entry = date && (await findDiaryEntry(deps, { houseId, date }));
    if (!entry || entry.id === entryId) return date;
    const isConfirmed = await confirmAction({
      title: `${formatDate(date)} already has an entry`,
      message: 'The diary has one entry for each day. You can add to that one.',
      confirmLabel: 'Open it',
    });
    if (isConfirmed) navigation.replace(ROUTES.diaryForm, { houseId, date });
    return undefined;
  }

  return (
    <PickerField
      name="date"
      label="Date"
      icon="calendar-clear-outline"
      formatValue={(date) => formatDateHeading(date, today)}
      pickValue={pickAvailableDate}
      {...(isSettled && {
        isDisabled: true,
        hint: 'To change the date or the settled workers, delete their settlement in Wages.',
      })}
    />
  );
}
