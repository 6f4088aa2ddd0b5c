// The navy page of the lock screen and of the passcode steps in Settings.
import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import AppText from '../../../components/common/AppText';
import IconButton from '../../../components/common/IconButton';
import Logo from '../../../components/common/Logo';
import { COLORS, SIZES, SPACING } from '../../../constants/theme';

// In a shorter window the logo would push the keypad off the screen.
const MIN_LOGO_WINDOW_HEIGHT = 720;

/** @param props.onClose Adds a Close button. */
export default function LockFrame({ title, footer, onClose, children }) {
  const hasLogo = useWindowDimensions().height >= MIN_LOGO_WINDOW_HEIGHT;
  return (
    <SafeAreaView role="main" style={styles.page}>
      <StatusBar style="light" />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
        <View style={styles.body}>
          <View style={styles.heading}>
            {hasLogo && <Logo />}
            <AppText role="heading" aria-level={1} variant="title" tone="onNavy" align="center">
              {title}
            </AppText>
          </View>
          {children}
        </View>
        <View style={styles.footer}>{footer}</View>
        {onClose && (
          <IconButton icon="close-outline" label="Close" tone="onNavy" onPress={onClose} style={styles.close} />
        )}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.navy },
  scrollContent: { flexGrow: 1, alignItems: 'center', gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.lg },
  body: { flexGrow: 1, width: '100%', maxWidth: SIZES.dialogWidth, justifyContent: 'center', gap: SPACING.xs },
  heading: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.lg },
  footer: { width: '100%', maxWidth: SIZES.dialogWidth, minHeight: SIZES.button, justifyContent: 'center' },
  close: { position: 'absolute', top: SPACING.xs, left: SPACING.xs },
});
