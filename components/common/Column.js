// Lays children out vertically.
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';

/** @param props.gap A key of SPACING. */
export default function Column({ gap, isFlexible, style, ...props }) {
  return <View {...props} style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
