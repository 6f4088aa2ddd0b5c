// The bar at the top of a screen.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SIZES, SPACING } from '../../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';

const BACK_BUTTONS = {
  detail: { icon: 'chevron-back', label: 'Back' },
  form: { icon: 'close-outline', label: 'Close' },
};

/**
 * @param props.kind `root` for a tab's first screen, `detail` or `form`.
 * @param props.actions A list of `{ icon, label, onPress }`; falsy entries are skipped.
 */
export default function ScreenHeader({ title, subtitle, kind = 'detail', actions = [] }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isRoot = kind === 'root';
  return (
    <View style={[styles.header, { paddingTop: insets.top, minHeight: SIZES.header + insets.top }]}>
      {!isRoot && <IconButton {...BACK_BUTTONS[kind]} onPress={() => navigation.goBack()} />}
      <View style={[styles.titles, isRoot && styles.rootTitles, !actions.some(Boolean) && styles.titlesWithoutActions]}>
        <AppText role="heading" aria-level={1} variant={isRoot ? 'title' : 'heading'} numberOfLines={1}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions.filter(Boolean).map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: SIZES.border,
    borderColor: COLORS.border,
    backgroundColor: COLORS.header,
  },
  titles: { flex: 1 },
  titlesWithoutActions: { paddingRight: SPACING.md },
  rootTitles: { paddingLeft: SPACING.md },
});
