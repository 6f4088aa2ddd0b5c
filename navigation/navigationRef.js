// The navigator's handle, for code outside any screen.
import { StackActions, createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

/**
 * Pushes a route onto the root stack or, because two forms must not share a draft, returns to it if it is there.
 * `navigate` would hand the params to a current screen of the same name, which may be the form of another record.
 */
export function openRoute({ name, params }) {
  const { routes } = navigationRef.getRootState();
  const routeIndex = routes.findIndex(
    (route) => route.name === name && Object.entries(params).every(([key, value]) => route.params?.[key] === value),
  );
  if (routeIndex === -1) navigationRef.dispatch(StackActions.push(name, params));
  else if (routeIndex < routes.length - 1) navigationRef.dispatch(StackActions.pop(routes.length - 1 - routeIndex));
}
