// The frame of every screen: header, content, and a footer that stays above the keyboard and the home bar.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SIZES, SPACING } from '../../constants/theme';
import ScreenHeader from './ScreenHeader';

/**
 * Other props go to ScreenHeader.
 * @param props.isScrollable False for content that scrolls by itself, such as a list; it then gets no padding.
 */
export default function Screen({ footer, isScrollable = true, scrollRef, contentRef, children, ...headerProps }) {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  return (
    <KeyboardAvoidingView
      inert={!isFocused}
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <ScreenHeader {...headerProps} />
      <View role="main" style={styles.fill}>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.grow}
          >
            <View ref={contentRef} collapsable={false} style={styles.content}>
              {children}
            </View>
          </ScrollView>
        ) : (
          children
        )}
      </View>
      <View style={[footer && styles.footer, { paddingBottom: bottomInset + (footer ? SPACING.md : 0) }]}>
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: SIZES.border,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
});
