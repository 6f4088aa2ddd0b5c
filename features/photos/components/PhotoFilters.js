// The search box and the stage, room and concealed-work filters of a photo grid.
import { StyleSheet } from 'react-native';
import Chip from '../../../components/common/Chip';
import ChipGroup from '../../../components/common/ChipGroup';
import Column from '../../../components/common/Column';
import FilterBar from '../../../components/common/FilterBar';
import Row from '../../../components/common/Row';
import SearchBox from '../../../components/common/SearchBox';
import { SPACING } from '../../../constants/theme';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { PHOTO_STAGES } from '../constants';
import { listPhotoRooms } from '../services/photoQueries';
import { toRoomOption } from './photoDialogs';

const STAGE_OPTIONS = [{ key: null, label: 'All' }, ...PHOTO_STAGES];

/** @param props.onChange Receives the changed members of filter. */
export default function PhotoFilters({ filter, onChange }) {
  const { data: rooms = [], isLoading } = useLiveQuery(listPhotoRooms, filter.houseId);
  // The chosen room stays an option after its last photo is moved or deleted, because the filter still applies.
  const roomOptions = [...new Set([...rooms, filter.room])].filter(Boolean).map(toRoomOption);
  return (
    <Column gap="sm" style={styles.filters}>
      {filter.query !== null && (
        <SearchBox
          label="Search captions or rooms"
          autoFocus
          value={filter.query}
          onChange={(query) => onChange({ query })}
        />
      )}
      <ChipGroup label="Stage" options={STAGE_OPTIONS} value={filter.stage} onChange={(stage) => onChange({ stage })} />
      <Row isEqualWidth>
        <FilterBar
          values={filter}
          onChange={onChange}
          filters={[{ name: 'room', label: 'Room', allLabel: 'All rooms', options: roomOptions, isLoading }]}
        />
        <Chip
          role="checkbox"
          label="Concealed work"
          icon={filter.isConcealed ? 'checkmark' : 'layers-outline'}
          isSelected={filter.isConcealed}
          onPress={() => onChange({ isConcealed: !filter.isConcealed })}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  filters: { padding: SPACING.lg, paddingBottom: SPACING.sm },
});
