// A horizontal bar of stacked segments. It is decorative: the text beside it states the values.
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SIZES, SPACING } from '../../constants/theme';

/**
 * @param props.segments A list of `{ value, color }`.
 * @param props.total The value of the whole track. If the segments exceed it, a notch marks it.
 * @param props.markerValue Draws a tick at this value.
 */
export default function ProgressBar({ segments, total, markerValue, isOnNavy }) {
  const filledValue = segments.reduce((sum, segment) => sum + Math.max(0, segment.value), 0);
  const toPercent = (value) => `${(100 * Math.max(0, value)) / (Math.max(total, filledValue) || 1)}%`;
  return (
    <View aria-hidden>
      <View style={[styles.track, isOnNavy && styles.navyTrack]}>
        {segments.map((segment, index) => (
          <View key={index} style={{ width: toPercent(segment.value), backgroundColor: segment.color }} />
        ))}
        {total > 0 && filledValue > total && <View style={[styles.notch, { left: toPercent(total) }]} />}
      </View>
      {markerValue > 0 && <View style={[styles.notch, styles.marker, { left: toPercent(markerValue) }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: SIZES.bar,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.bar,
    backgroundColor: COLORS.border,
  },
  navyTrack: { backgroundColor: COLORS.navyTrack },
  notch: { position: 'absolute', top: 0, bottom: 0, width: SPACING.xxs, backgroundColor: COLORS.surface },
  marker: { top: -SPACING.xs, bottom: -SPACING.xs, backgroundColor: COLORS.text },
});
