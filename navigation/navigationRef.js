// The navigator's handle, for code outside any screen.
import { StackActions, createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

/**
 * Opens a route of the root stack above the current screen, unless it is that screen. `navigate` would instead hand the
 * params to a current screen of the same name, which may be an unsaved form of another record.
 */
export function pushRoute({ name, params }) {
  const currentRoute = navigationRef.getCurrentRoute();
  const isCurrent =
    currentRoute?.name === name && Object.entries(params).every(([key, value]) => currentRoute.params?.[key] === value);
  if (!isCurrent) navigationRef.dispatch(StackActions.push(name, params));
}
