// Shows the app in a phone-sized frame beside the dev panel. In a narrow window the app fills the window.
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import DevPanel from './DevPanel';

const MIN_PANEL_WINDOW_WIDTH = 800;

export default function PreviewFrame({ children }) {
  const hasPanel = useWindowDimensions().width >= MIN_PANEL_WINDOW_WIDTH;
  return (
    <View style={hasPanel ? styles.desktop : styles.fill}>
      <View style={hasPanel ? styles.phone : styles.fill}>{children}</View>
      {hasPanel && <DevPanel />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  desktop: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.xxl,
    padding: SPACING.lg,
    backgroundColor: COLORS.surfaceMuted,
  },
  phone: { width: 390, maxHeight: 844, borderRadius: 24, overflow: 'hidden', boxShadow: `0 8px 32px ${COLORS.scrim}` },
});
