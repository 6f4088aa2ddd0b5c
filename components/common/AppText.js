// Text in one of TEXT_VARIANTS and TEXT_TONES.
import { StyleSheet, Text } from 'react-native';
import { TEXT_TONES, TEXT_VARIANTS } from '../../constants/theme';

const MAX_FONT_SIZE_MULTIPLIER = 1.6;

/** @param props.isNumeric Uses tabular figures, so that amounts align in a column. */
export default function AppText({ variant = 'body', tone = 'default', align, isNumeric, isFlexible, style, ...props }) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
      {...props}
      style={[
        variantStyles[variant],
        toneStyles[tone],
        align && styles[align],
        isNumeric && styles.numeric,
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);
const toneStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(TEXT_TONES).map(([tone, color]) => [tone, { color }])),
);
const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  numeric: { fontVariant: ['tabular-nums'] },
  flexible: { flex: 1, minWidth: 0 },
});
