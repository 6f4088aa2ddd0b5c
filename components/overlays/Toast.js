// A short message that disappears by itself.
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, RADIUS, SIZES, SPACING } from '../../constants/theme';
import { useOverlayStore } from '../../contexts/overlays';
import AppText from '../common/AppText';

const TOAST_DURATION_MS = 3500;

export default function Toast() {
  const toast = useOverlayStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => useOverlayStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    toast && (
      <View role="status" style={[styles.toast, { marginBottom: insets.bottom }]}>
        <AppText tone="onNavy" align="center">
          {toast.message}
        </AppText>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SIZES.header + SPACING.xxl,
    padding: SPACING.md,
    borderRadius: RADIUS.dialog,
    backgroundColor: COLORS.primary,
    pointerEvents: 'none',
  },
});
