// A bordered surface.
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SIZES, SPACING } from '../../constants/theme';

/**
 * @param props.isList Removes the padding and draws a divider between children.
 * @param props.isHero Uses the navy surface, whose text takes the `onNavy…` tones.
 */
export default function Card({ isList, isHero, style, children, ...props }) {
  return (
    <View {...props} style={[styles.card, !isList && styles.padded, isHero && styles.hero, style]}>
      {isList
        ? Children.toArray(children).map((child, index) => (
            <View key={child.key} style={index > 0 && styles.divided}>
              {child}
            </View>
          ))
        : children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: SIZES.border,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  padded: { gap: SPACING.sm, padding: SPACING.lg },
  hero: { borderColor: COLORS.navy, backgroundColor: COLORS.navy },
  divided: { borderTopWidth: SIZES.border, borderColor: COLORS.border },
});
