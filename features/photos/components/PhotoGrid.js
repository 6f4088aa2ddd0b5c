// The thumbnails of a filter, in sections by date or, for concealed work, by room. Only visible rows are mounted.
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import EmptyState from '../../../components/common/EmptyState';
import QueryList from '../../../components/common/QueryList';
import QueryStatus from '../../../components/common/QueryStatus';
import { SPACING } from '../../../constants/theme';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useToday from '../../../hooks/useToday';
import { groupBy } from '../../../utils/collections';
import { formatDateHeading } from '../../../utils/dates';
import { listGridPhotos } from '../services/photoQueries';
import PhotoGridRow, { COLUMN_COUNT } from './PhotoGridRow';
import PhotoTile from './PhotoTile';

function buildGridRows(photos, today) {
  return [...groupBy(photos, (photo) => photo.sectionKey)].flatMap(([sectionKey, sectionPhotos]) => {
    const heading = {
      title: sectionKey === sectionPhotos[0].date ? formatDateHeading(sectionKey, today) : sectionKey || 'No room',
      detail: sectionPhotos.find((photo) => photo.caption)?.caption,
    };
    const photosByRow = groupBy(sectionPhotos, (photo) => Math.floor(photo.indexInSection / COLUMN_COUNT));
    return [...photosByRow].map(([rowIndex, rowPhotos]) => ({
      key: `${rowIndex} ${sectionKey}`,
      heading: rowIndex === 0 ? heading : null,
      photos: rowPhotos,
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
  const query = usePagedQuery(listGridPhotos, filter);
  const rows = useMemo(() => query.data && buildGridRows(query.data, today), [query.data, today]);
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
    <QueryList
      key={JSON.stringify(filter)}
      query={query}
      data={rows}
      renderItem={({ item: { heading, photos }, index }) => (
        <PhotoGridRow heading={heading} photos={photos} isFirst={index === 0} renderPhoto={renderPhoto} />
      )}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.heading ? 'firstRow' : 'row')}
      contentContainerStyle={styles.content}
      ListEmptyComponent={<EmptyState {...getEmptyState(filter, isReadOnly)} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
