// One choice among options, a list of `{ key, label, shortLabel, icon }`, as wrapping chips. Children follow them.
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import Chip from './Chip';

export default function ChipGroup({ label, options, value, onChange, hasIcons, isDisabled, children }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.key}
          label={option.shortLabel ?? option.label}
          icon={hasIcons ? option.icon : undefined}
          isSelected={option.key === value}
          isDisabled={isDisabled}
          onPress={() => onChange(option.key)}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
