// A bordered text input; label is its accessible name.
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { COLORS, SIZES, SPACING, TEXT_VARIANTS } from '../../constants/theme';
import AppText from './AppText';
import { inputStyles } from './inputStyles';

/**
 * @param props.prefix Text before the input, such as `₹`.
 * @param props.suffix Text after the input, such as a unit.
 * @param props.isGrowing Accepts several lines but starts one line high; `multiline` starts three lines high.
 * @param props.header An element inside the box above the input; footer, leading and trailing are the other sides.
 */
export default function TextBox({
  label,
  variant = 'body',
  prefix,
  suffix,
  header,
  footer,
  leading,
  trailing,
  isInvalid,
  isGrowing,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = TEXT_VARIANTS[variant];
  return (
    <View style={[inputStyles.box, isFocused && inputStyles.active, isInvalid && inputStyles.invalid]}>
      {header}
      <View style={inputStyles.line}>
        {leading}
        {prefix && (
          <AppText aria-hidden variant={variant} style={styles.prefix}>
            {prefix}
          </AppText>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          placeholderTextColor={COLORS.textMuted}
          multiline={isGrowing}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            { fontFamily, fontSize },
            (isGrowing || inputProps.multiline) && styles.growing,
            inputProps.multiline && styles.tall,
          ]}
        />
        {Boolean(suffix) && (
          <AppText variant="small" tone="muted">
            {suffix}
          </AppText>
        )}
        {trailing}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  prefix: { marginRight: SPACING.xxs - SPACING.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget - 2 * SIZES.border,
    padding: 0,
    color: COLORS.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  growing: {
    maxHeight: 2 * SIZES.chart,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md - SIZES.border,
    textAlignVertical: 'top',
  },
  tall: { minHeight: SIZES.thumbnailLarge },
});
