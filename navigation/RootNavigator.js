// The root stack: the tabs, and every screen that covers the tab bar.
import { NavigationContainer } from '@react-navigation/native';
import { ROUTES } from '../constants/routes';
import useQueryRefresh from '../hooks/useQueryRefresh';
import { navigationRef } from './navigationRef';
import { STACK_OPTIONS, Stack, renderScreens } from './stack';
import { STACK_SCREENS } from './stackScreens';
import TabNavigator from './TabNavigator';

const DOCUMENT_TITLE = { enabled: false };

/** @param props.draftRoutes The forms that were unfinished when the app last ended; they open again. */
export default function RootNavigator({ tabsRoute, draftRoutes }) {
  useQueryRefresh();
  return (
    <NavigationContainer
      ref={navigationRef}
      documentTitle={DOCUMENT_TITLE}
      initialState={{ routes: [tabsRoute, ...draftRoutes] }}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
        {renderScreens(STACK_SCREENS)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
