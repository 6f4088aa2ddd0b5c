// The tabs. Building and Home each have a stack, so that their dashboards keep the tab bar.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ROUTES } from '../constants/routes';
import { STACK_OPTIONS, Stack, renderScreens } from './stack';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const BUILDING_SCREENS = {
  [ROUTES.buildingList]: () => require('../screens/building/BuildingListScreen').default,
  [ROUTES.houseDashboard]: () => require('../screens/houseDashboard/HouseDashboardScreen').default,
};

const HOME_SCREENS = {
  [ROUTES.homeList]: () => require('../screens/home/HomeListScreen').default,
  [ROUTES.homeDashboard]: () => require('../screens/home/HomeDashboardScreen').default,
};

function BuildingStack() {
  return <Stack.Navigator screenOptions={STACK_OPTIONS}>{renderScreens(BUILDING_SCREENS)}</Stack.Navigator>;
}

function HomeStack() {
  return <Stack.Navigator screenOptions={STACK_OPTIONS}>{renderScreens(HOME_SCREENS)}</Stack.Navigator>;
}

export default function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen
        name={ROUTES.buildingTab}
        component={BuildingStack}
        options={{ title: 'Building', icon: 'hammer-outline' }}
      />
      <Tab.Screen name={ROUTES.homeTab} component={HomeStack} options={{ title: 'Home', icon: 'home-outline' }} />
      <Tab.Screen
        name={ROUTES.calculatorsTab}
        getComponent={() => require('../features/calculators/screens/CalculatorListScreen').default}
        options={{ title: 'Calculators', icon: 'calculator-outline' }}
      />
      <Tab.Screen
        name={ROUTES.settings}
        getComponent={() => require('../screens/settings/SettingsScreen').default}
        options={{ title: 'Settings', icon: 'settings-outline' }}
      />
    </Tab.Navigator>
  );
}
