// Says why a screen has nothing to show and what to do next. Children are its actions.
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

export default function EmptyState({ icon, illustration, title, message, children }) {
  return (
    <View style={styles.container}>
      {illustration ?? <Icon name={icon} size={SIZES.iconHero} tone="muted" />}
      <AppText variant={illustration ? 'hero' : 'heading'} align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText tone="secondary" align="center">
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.lg },
});
