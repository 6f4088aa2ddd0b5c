// The measured levels of a recording as bars. A bar without a measurement is flat.
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SIZES, SPACING } from '../../../constants/theme';
import { WAVEFORM_BAR_COUNT, WAVEFORM_MAX_LEVEL } from '../constants';

const MIN_BAR_HEIGHT = SPACING.xs;
const HEIGHT_PER_LEVEL = (SPACING.xl - MIN_BAR_HEIGHT) / WAVEFORM_MAX_LEVEL;

/** @param props.filledFraction The share of the bars, from the left, that has the accent colour. */
export default function Waveform({ waveform, filledFraction }) {
  return (
    <View aria-hidden style={styles.bars}>
      {Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < filledFraction * WAVEFORM_BAR_COUNT && styles.filled,
            { height: MIN_BAR_HEIGHT + Number(waveform?.[index] ?? 0) * HEIGHT_PER_LEVEL },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { height: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: { width: `${50 / WAVEFORM_BAR_COUNT}%`, borderRadius: RADIUS.bar, backgroundColor: COLORS.onNavyMuted },
  filled: { backgroundColor: COLORS.accent },
});
