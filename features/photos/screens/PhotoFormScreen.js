// Edits the details of route.params.photoIds.
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Footnote from '../../../components/common/Footnote';
import Row from '../../../components/common/Row';
import ChoiceField from '../../../components/forms/ChoiceField';
import DateField from '../../../components/forms/DateField';
import PickerField from '../../../components/forms/PickerField';
import RecordForm from '../../../components/forms/RecordForm';
import SwitchField from '../../../components/forms/SwitchField';
import TextField from '../../../components/forms/TextField';
import MediaImage from '../../../components/media/MediaImage';
import { RADIUS, SIZES } from '../../../constants/theme';
import { useDeps } from '../../../contexts/DepsContext';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { formatCount } from '../../../utils/numbers';
import useHouse from '../../houses/hooks/useHouse';
import { pickRoom } from '../components/photoDialogs';
import { PHOTO_STAGES } from '../constants';
import { getPhotoFormValues, photoFormSchema, savePhotoFormValues } from '../services/photoForm';
import { getPhotos } from '../services/photoQueries';

const MAX_PREVIEW_COUNT = 3;

function PhotoFields({ houseId }) {
  const deps = useDeps();
  const form = useFormContext();
  const mixedFieldNames = useWatch({ name: 'mixedFieldNames' });
  const isCaptionMixed = mixedFieldNames.includes('caption');
  return (
    <>
      <TextField
        name="caption"
        label="Caption"
        placeholder={isCaptionMixed ? 'Several' : 'Water line, 3 ft above the floor'}
        hint={isCaptionMixed && 'A caption here replaces the ones they have'}
        isGrowing
      />
      <ChoiceField name="stage" label="Stage" options={PHOTO_STAGES} />
      <Row isEqualWidth>
        <DateField name="date" label="Date" placeholder="Several" />
        <PickerField
          name="room"
          label="Room"
          placeholder="Several"
          formatValue={(room) => (room === '' ? 'No room' : room)}
          pickValue={(room) => pickRoom(deps, houseId, room)}
        />
      </Row>
      <SwitchField
        name="isConcealed"
        label="Concealed work"
        hint={
          mixedFieldNames.includes('isConcealed') ? 'On for some of these photos' : 'Pipes and wires before plastering'
        }
        onChange={() =>
          form.setValue(
            'mixedFieldNames',
            mixedFieldNames.filter((name) => name !== 'isConcealed'),
          )
        }
      />
    </>
  );
}

export default function PhotoFormScreen({ route }) {
  const { houseId, photoIds } = route.params;
  const { houseName, isCompleted } = useHouse(houseId);
  const previewPhotos = useLiveQuery(getPhotos, photoIds.slice(0, MAX_PREVIEW_COUNT)).data ?? [];
  const isBatch = photoIds.length > 1;

  return (
    <RecordForm
      isEditing
      title={`${isCompleted ? 'View' : 'Edit'} ${isBatch ? formatCount(photoIds.length, 'photo') : 'photo'}`}
      subtitle={houseName}
      schema={photoFormSchema}
      isReadOnly={isCompleted}
      loadValues={(deps) => getPhotoFormValues(deps, photoIds)}
      onSave={(deps, values) => savePhotoFormValues(deps, photoIds, values)}
    >
      <Row style={styles.previews}>
        {previewPhotos.map((photo) => (
          <MediaImage key={photo.id} path={photo.thumbnailPath} style={styles.preview} />
        ))}
        {photoIds.length > MAX_PREVIEW_COUNT && (
          <AppText tone="secondary">+{photoIds.length - MAX_PREVIEW_COUNT}</AppText>
        )}
      </Row>
      <PhotoFields houseId={houseId} />
      {isBatch && <Footnote text="What you change applies to all these photos. The rest stays as it is." />}
    </RecordForm>
  );
}

const styles = StyleSheet.create({
  previews: { height: SIZES.thumbnailLarge },
  preview: { width: SIZES.thumbnailLarge, height: SIZES.thumbnailLarge, borderRadius: RADIUS.control },
});
