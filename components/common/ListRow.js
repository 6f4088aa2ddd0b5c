// One row of a list: icon, title and subtitle at the left; value and detail at the right.
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import useIsNarrow from '../../hooks/useIsNarrow';
import AppText from './AppText';
import Icon from './Icon';
import IconBox from './IconBox';
import Touchable from './Touchable';

/**
 * @param props.icon Is omitted on a narrow screen if the row has a value.
 * @param props.leading An element that replaces the icon.
 * @param props.titleLineCount The maximum number of lines of the title; 0 for no limit.
 * @param props.titleAccessory An element after the title, such as a Badge. subtitleAccessory precedes the subtitle.
 * @param props.trailing An element at the right, inside the pressable area.
 * @param props.actions Buttons at the right, outside the pressable area.
 */
export default function ListRow({
  icon,
  leading,
  title,
  titleTone,
  titleLineCount = 2,
  titleAccessory,
  subtitle,
  subtitleTone = 'muted',
  subtitleAccessory,
  value,
  valueTone,
  detail,
  detailTone = 'muted',
  trailing,
  hasChevron,
  actions,
  ...touchableProps
}) {
  const isIconHidden = useIsNarrow() && Boolean(value);
  const Container = touchableProps.onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Container
        {...(touchableProps.onPress && touchableProps)}
        style={[styles.content, actions && styles.beforeActions]}
      >
        {leading ?? (icon && !isIconHidden && <IconBox name={icon} />)}
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="strong" tone={titleTone} numberOfLines={titleLineCount} style={styles.title}>
              {title}
            </AppText>
            {titleAccessory}
          </View>
          {Boolean(subtitle) && (
            <View style={subtitleAccessory && styles.subtitleRow}>
              {subtitleAccessory}
              <AppText variant="caption" tone={subtitleTone} numberOfLines={2}>
                {subtitle}
              </AppText>
            </View>
          )}
        </View>
        {Boolean(value || detail) && (
          <View style={styles.values}>
            {Boolean(value) && (
              <AppText variant="strong" tone={valueTone} align="right" isNumeric>
                {value}
              </AppText>
            )}
            {Boolean(detail) && (
              <AppText variant="caption" tone={detailTone} align="right">
                {detail}
              </AppText>
            )}
          </View>
        )}
        {trailing}
        {hasChevron && <Icon name="chevron-forward" size={SIZES.iconSmall} tone="muted" />}
      </Container>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  beforeActions: { paddingRight: SPACING.md },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  subtitleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingTop: SPACING.xxs,
  },
  title: { flexShrink: 1 },
  values: { maxWidth: '60%' },
  actions: { flexDirection: 'row', gap: SPACING.sm, paddingRight: SPACING.sm, paddingVertical: SPACING.sm },
});
