// The scrim and surface of a dialog or a bottom sheet.
import { useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, RADIUS, SIZES, SPACING } from '../../constants/theme';
import useBackButton from '../../hooks/useBackButton';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';

/**
 * @param props.onDismiss Called for Back and, in a sheet, for a tap outside or on Close.
 * @param props.toolbar An element that stays above the scrolling children.
 */
export default function OverlayFrame({ title, isSheet, onDismiss, toolbar, children }) {
  const insets = useSafeAreaInsets();
  useBackButton(onDismiss);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View style={[isSheet ? styles.sheetArea : styles.dialogArea, { paddingTop: insets.top + SIZES.header }]}>
        {isSheet && <Pressable aria-hidden tabIndex={-1} onPress={() => onDismiss()} style={StyleSheet.absoluteFill} />}
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.surface, isSheet ? [styles.sheet, { paddingBottom: insets.bottom }] : styles.dialog]}
        >
          <View style={styles.header}>
            <AppText role="heading" aria-level={2} variant="heading" isFlexible>
              {title}
            </AppText>
            {isSheet && (
              <IconButton icon="close-outline" label="Close" onPress={() => onDismiss()} style={styles.close} />
            )}
          </View>
          {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content} style={styles.scroll}>
            {children}
          </ScrollView>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: COLORS.scrim },
  dialogArea: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  sheetArea: { flex: 1, justifyContent: 'flex-end' },
  surface: { flexShrink: 1, backgroundColor: COLORS.surface },
  dialog: { width: '100%', maxWidth: SIZES.dialogWidth, borderRadius: RADIUS.dialog },
  sheet: { borderTopLeftRadius: RADIUS.dialog, borderTopRightRadius: RADIUS.dialog },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.lg, paddingBottom: SPACING.md },
  close: { margin: -SPACING.md },
  toolbar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  scroll: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
