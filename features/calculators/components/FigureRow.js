// One figure of a result: label and caption at the left; exact quantity and quantity to buy at the right.
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Column from '../../../components/common/Column';
import { COLORS, SIZES, SPACING } from '../../../constants/theme';
import { formatFigure } from '../services/definitions/figures';

const LIGHT_TONES = { text: 'default', caption: 'muted', purchase: 'accent' };
const NAVY_TONES = { text: 'onNavy', caption: 'onNavyMuted', purchase: 'onNavyAccent' };

export default function FigureRow({ figure, isOnNavy }) {
  const tones = isOnNavy ? NAVY_TONES : LIGHT_TONES;
  return (
    <View
      accessible
      role="group"
      aria-label={formatFigure(figure)}
      style={[styles.row, isOnNavy ? styles.navyRow : styles.lightRow]}
    >
      <Column isFlexible>
        <AppText tone={tones.text}>{figure.label}</AppText>
        {Boolean(figure.caption) && (
          <AppText variant="caption" tone={tones.caption}>
            {figure.caption}
          </AppText>
        )}
      </Column>
      <View style={styles.values}>
        <AppText variant="strong" tone={tones.text} align="right" isNumeric>
          {figure.value}
        </AppText>
        {Boolean(figure.purchase) && (
          <AppText variant="tag" tone={tones.purchase} align="right">
            {figure.purchase}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lightRow: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  navyRow: { paddingTop: SPACING.sm, borderTopWidth: SIZES.border, borderColor: COLORS.primary },
  values: { maxWidth: '65%' },
});
