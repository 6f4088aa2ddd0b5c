// A status word on a tinted background.
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SPACING } from '../../constants/theme';
import AppText from './AppText';

const TEXT_TONE_OVERRIDES = { neutral: 'secondary', navy: 'onNavy' };

/** @param props.tone `neutral`, `accent`, `success`, `warning`, `danger` or `navy`. */
export default function Badge({ label, tone = 'neutral', style }) {
  return (
    <View style={[styles.badge, styles[tone], style]}>
      <AppText variant="tag" tone={TEXT_TONE_OVERRIDES[tone] ?? tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xxs, borderRadius: RADIUS.control },
  neutral: { backgroundColor: COLORS.surfaceMuted },
  accent: { backgroundColor: COLORS.accentFill },
  success: { backgroundColor: COLORS.successFill },
  warning: { backgroundColor: COLORS.warningBadge },
  danger: { backgroundColor: COLORS.dangerFill },
  navy: { backgroundColor: COLORS.navy },
});
