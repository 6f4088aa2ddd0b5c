// A button that shows only an icon; label is its accessible name.
import { StyleSheet } from 'react-native';
import { COLORS, OPACITY, RADIUS, SIZES } from '../../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, tone = 'default', isOutlined, style, ...props }) {
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, isOutlined && styles.outlined, props.isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} size={isOutlined ? SIZES.icon : SIZES.iconLarge} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZES.touchTarget, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  outlined: {
    borderWidth: SIZES.border,
    borderColor: COLORS.border,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.surface,
  },
  disabled: { opacity: OPACITY.disabled },
});
