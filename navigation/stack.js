// The stack navigator. Screens draw their own header.
import { createStackNavigator } from '@react-navigation/stack';
import { COLORS } from '../constants/theme';
import { TRANSITION_LISTENERS } from '../contexts/screenTransition';

export const Stack = createStackNavigator();

export const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1, backgroundColor: COLORS.background } };

/** Returns a Stack.Screen for each entry of loadersByRoute. */
export function renderScreens(loadersByRoute) {
  return Object.entries(loadersByRoute).map(([routeName, loadScreen]) => (
    <Stack.Screen key={routeName} name={routeName} getComponent={loadScreen} listeners={TRANSITION_LISTENERS} />
  ));
}
