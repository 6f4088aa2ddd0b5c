// One choice among two or three options, a list of `{ key, label }`.
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SIZES, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

export default function SegmentedControl({ label, options, value, onChange, isDisabled }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.key === value;
        return (
          <Touchable
            key={option.key}
            role="radio"
            aria-checked={isSelected}
            isDisabled={isDisabled}
            onPress={() => onChange(option.key)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant={isSelected ? 'label' : 'small'} tone={isSelected ? 'default' : 'secondary'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: COLORS.border },
  segment: {
    flexGrow: 1,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: SIZES.border,
    borderColor: COLORS.transparent,
  },
  selected: { borderColor: COLORS.inputBorder, backgroundColor: COLORS.surface },
});
