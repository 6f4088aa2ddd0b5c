// A message on a tinted strip, optionally pressable or followed by an action.
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SIZES, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const TONE_ICONS = {
  secondary: 'information-circle-outline',
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

/** @param props.tone A key of TONE_ICONS. */
export default function Notice({ message, tone = 'secondary', icon = TONE_ICONS[tone], onPress, action }) {
  const Container = onPress ? Touchable : View;
  const containerProps = onPress ? { onPress } : { role: tone === 'danger' ? 'alert' : undefined };
  return (
    <View style={[styles.notice, styles[tone]]}>
      <Container {...containerProps} style={styles.content}>
        <Icon name={icon} tone={tone} />
        <AppText variant="small" tone={tone} isFlexible>
          {message}
        </AppText>
        {onPress && !action && <Icon name="chevron-forward" size={SIZES.iconSmall} tone={tone} />}
      </Container>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.card, borderWidth: SIZES.border },
  content: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  secondary: { borderColor: COLORS.border, backgroundColor: COLORS.surfaceMuted },
  accent: { borderColor: COLORS.accentBorder, backgroundColor: COLORS.accentFill },
  success: { borderColor: COLORS.successFill, backgroundColor: COLORS.successFill },
  warning: { borderColor: COLORS.warningBorder, backgroundColor: COLORS.warningFill },
  danger: { borderColor: COLORS.dangerBorder, backgroundColor: COLORS.dangerFill },
});
