// A short message that disappears by itself. While the app is locked, it is neither shown nor announced.
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, RADIUS, SIZES, SPACING } from '../../constants/theme';
import { useIsAppLocked } from '../../contexts/AppLockedContext';
import { useOverlayStore } from '../../contexts/overlays';
import AppText from '../common/AppText';

const TOAST_DURATION_MS = 3500;

export default function Toast() {
  const isAppLocked = useIsAppLocked();
  const toast = useOverlayStore((state) => (isAppLocked ? null : state.toast));
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => useOverlayStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    toast && (
      <View role="status" style={[styles.container, { marginTop: insets.top }]}>
        <View style={styles.toast}>
          <AppText variant="label" tone="onNavy" align="center">
            {toast.message}
          </AppText>
        </View>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    // The keyboard would cover a toast at the bottom, and a toast on the header would hide Back.
    top: SIZES.header - SPACING.xs,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.dialog,
    borderWidth: SIZES.border,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.primary,
  },
});
