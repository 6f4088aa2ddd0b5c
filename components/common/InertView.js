// A container whose content, while isInert, takes no input and is hidden from screen readers.
import { StyleSheet, View } from 'react-native';

export default function InertView({ isInert, style, children }) {
  return (
    <View
      collapsable={false}
      aria-hidden={isInert}
      inert={isInert}
      style={[styles.fill, isInert && styles.inert, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
