// The navy tab bar.
import { StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText';
import Icon from '../components/common/Icon';
import Touchable from '../components/common/Touchable';
import { COLORS, SIZES, SPACING } from '../constants/theme';

export default function TabBar({ state, descriptors, navigation, insets }) {
  function selectTab(route, isSelected) {
    // A tab's stack returns to its first screen when it receives tabPress while selected.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, icon } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const tone = isSelected ? 'onNavy' : 'onNavyMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(route, isSelected)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
            <Icon name={icon} size={SIZES.iconLarge} tone={tone} />
            <AppText variant={isSelected ? 'tag' : 'caption'} tone={tone} numberOfLines={1}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: COLORS.navy },
  tab: { flex: 1, alignItems: 'center', paddingBottom: SPACING.sm },
  indicator: { width: SIZES.iconHero, height: SPACING.xxs, marginBottom: SPACING.sm },
  selectedIndicator: { backgroundColor: COLORS.onNavyAccent },
});
