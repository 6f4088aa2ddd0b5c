// One picture of a scan, with its buttons.
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Column from '../../../components/common/Column';
import IconButton from '../../../components/common/IconButton';
import Row from '../../../components/common/Row';
import Touchable from '../../../components/common/Touchable';
import MediaImage from '../../../components/media/MediaImage';
import { COLORS, RADIUS, SIZES, SPACING } from '../../../constants/theme';

/** @param props.onMove Receives -1 or 1. */
export default function ScanPageRow({ page, pageNumber, isLast, onView, onRotate, onRetake, onRemove, onMove }) {
  const pageName = `page ${pageNumber}`;
  return (
    <Row style={styles.row}>
      <Touchable aria-label={`View ${pageName}`} onPress={onView} style={styles.thumbnail}>
        <MediaImage path={page.thumbnailPath} contentFit="contain" style={StyleSheet.absoluteFill} />
      </Touchable>
      <Column gap="sm" isFlexible>
        <AppText variant="strong">Page {pageNumber}</AppText>
        <Row gap="xs">
          <IconButton icon="refresh-outline" label={`Rotate ${pageName}`} isOutlined onPress={onRotate} />
          <IconButton icon="camera-outline" label={`Retake ${pageName}`} isOutlined onPress={onRetake} />
          <IconButton icon="trash-outline" label={`Remove ${pageName}`} tone="danger" isOutlined onPress={onRemove} />
        </Row>
      </Column>
      <Column>
        <IconButton
          icon="arrow-up"
          label={`Move ${pageName} up`}
          isDisabled={pageNumber === 1}
          onPress={() => onMove(-1)}
        />
        <IconButton icon="arrow-down" label={`Move ${pageName} down`} isDisabled={isLast} onPress={() => onMove(1)} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.sm, paddingRight: SPACING.xs },
  thumbnail: {
    width: SIZES.thumbnailLarge,
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    borderWidth: SIZES.border,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surfaceMuted,
  },
});
