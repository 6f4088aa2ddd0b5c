// Adds or edits the one diary entry of route.params.date, which defaults to today.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import AttachmentField from '../../../components/forms/AttachmentField';
import ChoiceField from '../../../components/forms/ChoiceField';
import RecordForm from '../../../components/forms/RecordForm';
import TextField from '../../../components/forms/TextField';
import { useDeps } from '../../../contexts/DepsContext';
import { getToday } from '../../../utils/dates';
import useHouse from '../../houses/hooks/useHouse';
import EntryDateField from '../components/EntryDateField';
import VoiceNotesField from '../components/VoiceNotesField';
import WorkersField from '../components/WorkersField';
import { confirmEntryDeletion } from '../components/diaryDialogs';
import { WEATHER_OPTIONS } from '../constants';
import { diaryEntrySchema } from '../services/diarySchema';
import { createDiaryEntry, deleteDiaryEntry, getDiaryFormValues, updateDiaryEntry } from '../services/diaryService';

function DiaryForm({ houseId, date }) {
  const navigation = useNavigation();
  const { houseName, isCompleted } = useHouse(houseId);
  const [entryId, setEntryId] = useState(null);

  async function loadValues(deps) {
    const values = await getDiaryFormValues(deps, { houseId, date });
    setEntryId(values.id);
    return values;
  }

  function closeDeletedEntry() {
    const previousRoute = navigation.getState().routes.at(-2);
    navigation.pop(previousRoute.params?.entryId === entryId ? 2 : 1);
  }

  return (
    <RecordForm
      title={isCompleted ? 'Diary entry' : `${entryId ? 'Edit' : 'Add'} diary entry`}
      subtitle={houseName}
      schema={diaryEntrySchema}
      isReadOnly={isCompleted}
      loadValues={loadValues}
      onSave={(deps, values) => (entryId ? updateDiaryEntry(deps, entryId, values) : createDiaryEntry(deps, values))}
      deletion={
        entryId && {
          label: 'Delete diary entry',
          confirm: (deps) => confirmEntryDeletion(deps, entryId),
          run: (deps, options) => deleteDiaryEntry(deps, entryId, options),
          onDeleted: closeDeletedEntry,
        }
      }
    >
      <EntryDateField houseId={houseId} entryId={entryId} />
      <ChoiceField name="weather" label="Weather" options={WEATHER_OPTIONS} />
      <TextField name="workDone" label="Work done" multiline autoFocus={!entryId && !isCompleted} />
      <VoiceNotesField name="voiceNotes" />
      <WorkersField houseId={houseId} />
      <AttachmentField name="photos" label="Site photos" itemLabel="Site photo" />
      <TextField name="visitors" label="Visitors" isGrowing />
      <TextField name="issues" label="Issues" isGrowing />
    </RecordForm>
  );
}

export default function DiaryFormScreen({ navigation, route }) {
  const deps = useDeps();
  const { houseId, date } = route.params;

  // The params identify the draft. With the date among them, a draft that reopens on a later day keeps its own entry.
  useEffect(() => {
    if (!date) navigation.setParams({ date: getToday(deps) });
  }, [date, deps, navigation]);

  return date ? <DiaryForm key={date} houseId={houseId} date={date} /> : null;
}
