// The thumbnails of a filter, in sections by date or, for concealed work, by room. Only visible rows are mounted.
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import EmptyState from '../../../components/common/EmptyState';
import QueryStatus from '../../../components/common/QueryStatus';
import { SPACING } from '../../../constants/theme';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useToday from '../../../hooks/useToday';
import { groupBy } from '../../../utils/collections';
import { formatDateHeading } from '../../../utils/dates';
import { listPhotos } from '../services/photoQueries';
import PhotoGridRow, { COLUMN_COUNT } from './PhotoGridRow';
import PhotoTile from './PhotoTile';

// A new first row must be visible after an import, so the list does not anchor to the previous first row.
const CONTENT_POSITION = { disabled: true };

function buildGridRows(photos, isGroupedByRoom, today) {
  const sections = groupBy(photos, (photo) => (isGroupedByRoom ? photo.room : photo.date));
  return [...sections].flatMap(([sectionKey, sectionPhotos]) => {
    const heading = {
      title: isGroupedByRoom ? sectionKey || 'No room' : formatDateHeading(sectionKey, today),
      detail: sectionPhotos.find((photo) => photo.caption)?.caption,
    };
    return Array.from({ length: Math.ceil(sectionPhotos.length / COLUMN_COUNT) }, (_, rowIndex) => ({
      key: `${rowIndex} ${sectionKey}`,
      heading: rowIndex === 0 ? heading : null,
      photos: sectionPhotos.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
    }));
  });
}

function getEmptyState({ stage, room, query, isConcealed }, isReadOnly) {
  if (stage || room || query) {
    return { icon: 'search-outline', title: 'No photo matches', message: 'Change a filter or the search.' };
  }
  const emptyState = isConcealed
    ? {
        icon: 'layers-outline',
        title: 'No photos of concealed work',
        message: 'Photograph pipes and wires before plastering. Years later you will know where not to drill.',
      }
    : {
        icon: 'images-outline',
        title: 'No photos yet',
        message: 'Take one from the same spot every week, and compare them as the house goes up.',
      };
  return isReadOnly ? { ...emptyState, message: 'To add some, reopen the house from Edit house.' } : emptyState;
}

/** @param props.selectedIds Makes the tiles checkboxes unless it is null or undefined. */
export default function PhotoGrid({ filter, selectedIds, isReadOnly, onPress, onLongPress }) {
  const today = useToday();
  const query = usePagedQuery(listPhotos, filter);
  const rows = useMemo(
    () => query.data && buildGridRows(query.data, filter.isConcealed, today),
    [query.data, filter.isConcealed, today],
  );
  if (!rows) return <QueryStatus query={query} />;

  const renderPhoto = (photo) => (
    <PhotoTile
      photo={photo}
      isSelected={selectedIds?.includes(photo.id)}
      onPress={() => onPress(photo)}
      onLongPress={onLongPress && (() => onLongPress(photo))}
    />
  );

  return (
    <FlashList
      key={JSON.stringify(filter)}
      data={rows}
      renderItem={({ item: { heading, photos }, index }) => (
        <PhotoGridRow heading={heading} photos={photos} isFirst={index === 0} renderPhoto={renderPhoto} />
      )}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.heading ? 'firstRow' : 'row')}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={CONTENT_POSITION}
      contentContainerStyle={styles.content}
      ListEmptyComponent={<EmptyState {...getEmptyState(filter, isReadOnly)} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
