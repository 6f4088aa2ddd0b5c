// Makes a view a slider for screen readers and arrow keys.

const STEP_DIRECTIONS = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props of the view. onStep receives 1 or -1. */
export function buildSliderProps({ label, value, maxValue, valueText, onStep }) {
  const handleAction = (actionName) => STEP_DIRECTIONS[actionName] && onStep(STEP_DIRECTIONS[actionName]);
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': maxValue,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => handleAction(nativeEvent.actionName),
    onKeyDown: ({ nativeEvent }) => handleAction(nativeEvent.key),
    tabIndex: 0,
  };
}
