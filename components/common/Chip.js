// A short choice. With isSelected set it is a radio button; without it, a plain button.
import { StyleSheet } from 'react-native';
import { COLORS, RADIUS, SIZES, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function Chip({ label, icon, isSelected, hasMenu, ...props }) {
  const tone = isSelected ? 'accent' : 'secondary';
  return (
    <Touchable
      {...(isSelected !== undefined && { role: 'radio', 'aria-checked': isSelected })}
      {...props}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={SIZES.iconSmall} tone={tone} />}
      <AppText variant={isSelected ? 'label' : 'small'} tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {hasMenu && <Icon name="chevron-down" size={SIZES.iconSmall} tone={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm - SIZES.border,
    borderRadius: RADIUS.control,
    borderWidth: SIZES.border,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  selected: { borderColor: COLORS.accent, backgroundColor: COLORS.accentFill },
  label: { flexShrink: 1 },
});
