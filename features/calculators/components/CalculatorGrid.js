// Calculators as tiles: two columns where they fit, in which case an odd count makes the first tile wide.
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import AppText from '../../../components/common/AppText';
import Column from '../../../components/common/Column';
import Touchable from '../../../components/common/Touchable';
import { COLORS, RADIUS, SIZES, SPACING } from '../../../constants/theme';
import CalculatorIcon from './CalculatorIcon';

const MIN_TWO_COLUMN_WIDTH = 360;

export default function CalculatorGrid({ calculators, onOpen }) {
  const { width, fontScale } = useWindowDimensions();
  const isWide = (index) => width / fontScale < MIN_TWO_COLUMN_WIDTH || (index === 0 && calculators.length % 2 === 1);
  return (
    <View style={styles.grid}>
      {calculators.map((calculator, index) => (
        <View key={calculator.key} style={[styles.cell, isWide(index) && styles.wideCell]}>
          <Touchable onPress={() => onOpen(calculator)} style={styles.tile}>
            <CalculatorIcon calculator={calculator} />
            <Column isFlexible>
              <AppText variant="strong">{calculator.label}</AppText>
              <AppText variant="caption" tone="muted">
                {calculator.detail}
              </AppText>
            </Column>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '50%', padding: SPACING.xs },
  wideCell: { width: '100%' },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md - SPACING.xxs,
    paddingRight: SPACING.xxs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: SIZES.border,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
});
