// A list row that is one switch.
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SIZES, SPACING } from '../../constants/theme';
import ListRow from './ListRow';

export default function SwitchRow({ value, onChange, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: SIZES.touchTarget,
    padding: SPACING.xxs,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.inputBorder,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: COLORS.accent },
  thumb: {
    width: SIZES.icon,
    height: SIZES.icon,
    borderRadius: RADIUS.control - SPACING.xxs,
    backgroundColor: COLORS.surface,
  },
});
