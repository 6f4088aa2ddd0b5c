// The box that text inputs and select buttons share.
import { StyleSheet } from 'react-native';
import { COLORS, RADIUS, SIZES, SPACING } from '../../constants/theme';

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: SIZES.border,
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.surface,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  compact: { gap: SPACING.xxs, paddingLeft: SPACING.sm, paddingRight: SPACING.xs },
  active: { borderColor: COLORS.accent },
  invalid: { borderColor: COLORS.danger },
});
