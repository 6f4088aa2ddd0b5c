// The first photos of an entry in one row. The viewer swipes through all of them.
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/common/Badge';
import Row from '../../../components/common/Row';
import Touchable from '../../../components/common/Touchable';
import MediaImage from '../../../components/media/MediaImage';
import { viewAttachment } from '../../../components/media/viewAttachment';
import { COLORS, RADIUS, SPACING } from '../../../constants/theme';

const COLUMN_COUNT = 3;

export default function EntryPhotos({ photos, title }) {
  const hiddenCount = photos.length - COLUMN_COUNT;

  function renderCell(_, index) {
    const photo = photos[index];
    if (!photo) return <View key={index} />;
    return (
      <Touchable
        key={photo.id}
        aria-label={`Photo ${index + 1} of ${photos.length}`}
        onPress={() => viewAttachment(photo, { title, siblings: photos })}
        style={styles.tile}
      >
        <MediaImage path={photo.thumbnailPath} style={StyleSheet.absoluteFill} />
        {index === COLUMN_COUNT - 1 && hiddenCount > 0 && (
          <Badge label={`+${hiddenCount}`} tone="navy" style={styles.badge} />
        )}
      </Touchable>
    );
  }

  return <Row isEqualWidth>{Array.from({ length: COLUMN_COUNT }, renderCell)}</Row>;
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 10 / 7, overflow: 'hidden', borderRadius: RADIUS.control, backgroundColor: COLORS.surfaceMuted },
  badge: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs },
});
