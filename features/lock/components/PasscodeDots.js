// One dot per digit of the passcode, filled once that digit is entered.
import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES, SPACING } from '../../../constants/theme';

const DOT_SIZE = SPACING.md + SPACING.xxs;

export default function PasscodeDots({ dotCount, filledCount }) {
  return (
    <View accessible role="img" aria-label={`${filledCount} of ${dotCount} digits entered`} style={styles.dots}>
      {Array.from({ length: dotCount }, (_, index) => (
        <View key={index} style={[styles.dot, index < filledCount && styles.filled]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    flexGrow: 1,
    maxHeight: SIZES.row + SPACING.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: SIZES.border,
    borderColor: COLORS.onNavyMuted,
  },
  filled: { borderColor: COLORS.onNavy, backgroundColor: COLORS.onNavy },
});
