// The base of every control. It ignores presses while an async onPress is pending, and reports its rejection.
import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { OPACITY } from '../../constants/theme';
import { reportError } from '../../contexts/overlays';
import { isTransitionStarting } from '../../contexts/screenTransition';

export default function Touchable({ onPress, isDisabled, style, ...props }) {
  const isPending = useRef(false);

  async function handlePress() {
    if (isPending.current || isTransitionStarting()) return;
    isPending.current = true;
    try {
      await onPress();
    } catch (error) {
      reportError(error);
    } finally {
      isPending.current = false;
    }
  }

  return (
    <Pressable
      role="button"
      {...props}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITY.pressed },
});
