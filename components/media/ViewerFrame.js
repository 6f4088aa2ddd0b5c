// The full-screen navy frame of the image and PDF viewers.
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COLORS, SIZES, SPACING } from '../../constants/theme';
import useBackButton from '../../hooks/useBackButton';
import AppText from '../common/AppText';
import Column from '../common/Column';
import IconButton from '../common/IconButton';

/** @param props.actions A list of `{ icon, label, onPress }`; falsy entries are skipped. */
export default function ViewerFrame({ title, subtitle, actions, onDismiss, children }) {
  useBackButton(onDismiss);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <SafeAreaView role="dialog" aria-modal aria-label={title} style={styles.viewer}>
      <StatusBar style="light" />
      <View style={styles.header}>
        <IconButton icon="close-outline" label="Close" tone="onNavy" onPress={() => onDismiss()} />
        <Column isFlexible>
          <AppText variant="heading" tone="onNavy" numberOfLines={1}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" tone="onNavyMuted" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </Column>
        {actions.filter(Boolean).map((action) => (
          <IconButton key={action.label} tone="onNavy" {...action} />
        ))}
      </View>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: COLORS.navy },
  header: { minHeight: SIZES.header, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
});
