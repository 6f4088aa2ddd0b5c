// The stack navigator. Screens draw their own header.
import { createStackNavigator } from '@react-navigation/stack';
import { COLORS } from '../constants/theme';
import { TRANSITION_LISTENERS } from '../contexts/screenTransition';
import { getDraftId } from '../services/drafts';

export const Stack = createStackNavigator();

export const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1, backgroundColor: COLORS.background } };

/** Identifies a form by its draft, so that opening it again returns to it, and other params open a separate form. */
function createIdGetter(routeName) {
  return routeName.endsWith('Form') ? ({ params }) => getDraftId({ name: routeName, params }) : undefined;
}

/** Returns a Stack.Screen for each entry of loadersByRoute. */
export function renderScreens(loadersByRoute) {
  return Object.entries(loadersByRoute).map(([routeName, loadScreen]) => (
    <Stack.Screen
      key={routeName}
      name={routeName}
      getId={createIdGetter(routeName)}
      getComponent={loadScreen}
      listeners={TRANSITION_LISTENERS}
    />
  ));
}
