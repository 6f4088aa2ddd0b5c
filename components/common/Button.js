// A labelled button.
import { StyleSheet } from 'react-native';
import { COLORS, OPACITY, RADIUS, SIZES, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANT_TONES = { primary: 'onNavy', save: 'onNavy', secondary: 'default', danger: 'danger', link: 'accent' };

/** @param props.variant A key of VARIANT_TONES. */
export default function Button({ label, icon, iconTone, variant = 'primary', isCompact, style, ...props }) {
  const tone = VARIANT_TONES[variant];
  return (
    <Touchable
      {...props}
      style={[styles.button, styles[variant], isCompact && styles.compact, props.isDisabled && styles.disabled, style]}
    >
      {icon && <Icon name={icon} tone={iconTone ?? tone} />}
      <AppText variant="strong" tone={tone} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: SIZES.border,
    borderColor: COLORS.transparent,
  },
  compact: { minHeight: SIZES.touchTarget },
  disabled: { opacity: OPACITY.disabled },
  label: { flexShrink: 1 },
  primary: { backgroundColor: COLORS.primary },
  save: { backgroundColor: COLORS.success },
  secondary: { backgroundColor: COLORS.surface, borderColor: COLORS.inputBorder },
  danger: { backgroundColor: COLORS.dangerFill, borderColor: COLORS.dangerBorder },
  link: { paddingHorizontal: 0 },
});
