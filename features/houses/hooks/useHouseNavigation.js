// Navigation that follows a change to a house, which may have moved it to another tab.
import { CommonActions, useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes';

const BUILDING_ROUTES = [ROUTES.buildingTab, ROUTES.buildingList, ROUTES.houseDashboard];
const HOME_ROUTES = [ROUTES.homeTab, ROUTES.homeList, ROUTES.homeDashboard];

/** Returns `{ showDashboard, showHouseList }`. Each takes a house and closes all other screens. */
export default function useHouseNavigation() {
  const navigation = useNavigation();

  function resetToTab(house, screenCount) {
    const [tabName, listName, dashboardName] = house.status === 'Completed' ? HOME_ROUTES : BUILDING_ROUTES;
    const routes = [{ name: listName }, { name: dashboardName, params: { houseId: house.id } }].slice(0, screenCount);
    const tabState = { routes: [{ name: tabName, state: { routes } }] };
    navigation.dispatch(CommonActions.reset({ routes: [{ name: ROUTES.tabs, state: tabState }] }));
  }

  return { showDashboard: (house) => resetToTab(house, 2), showHouseList: (house) => resetToTab(house, 1) };
}
