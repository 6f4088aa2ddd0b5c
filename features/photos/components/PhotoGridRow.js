// One row of a photo grid beside the timeline's axis. The first row of a section has its heading.
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Row from '../../../components/common/Row';
import { COLORS, SIZES, SPACING } from '../../../constants/theme';

export const COLUMN_COUNT = 3;

const MARKER_SIZE = SIZES.bar + SPACING.xxs;
const AXIS_WIDTH = SPACING.xxs;

/** @param props.heading `{ title, detail }`, or null. */
export default function PhotoGridRow({ heading, photos, isFirst, renderPhoto }) {
  return (
    <View>
      <View style={[styles.axis, isFirst && styles.firstAxis]} />
      {heading && (
        <Row style={styles.heading}>
          <View style={[styles.marker, isFirst && styles.firstMarker]} />
          <AppText role="heading" aria-level={2} variant="strong" numberOfLines={2} style={styles.title}>
            {heading.title}
          </AppText>
          <AppText variant="small" tone="muted" align="right" numberOfLines={1} isFlexible>
            {heading.detail}
          </AppText>
        </Row>
      )}
      <Row isEqualWidth style={styles.photos}>
        {Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => (
          <View key={columnIndex}>{photos[columnIndex] && renderPhoto(photos[columnIndex])}</View>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: (MARKER_SIZE - AXIS_WIDTH) / 2,
    width: AXIS_WIDTH,
    backgroundColor: COLORS.border,
  },
  firstAxis: { top: SPACING.lg },
  heading: { paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginRight: SPACING.lg - MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    backgroundColor: COLORS.onNavyMuted,
  },
  firstMarker: { backgroundColor: COLORS.accent },
  title: { flexShrink: 1 },
  photos: { paddingLeft: SPACING.xl, paddingBottom: SPACING.sm },
});
