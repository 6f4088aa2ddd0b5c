// The tab that shows first after a launch or a restore.
import { ROUTES } from '../../../constants/routes';
import { hasOnlyCompletedHouses } from './houseService';

/** Resolves to the first route of the root stack. It selects Home if only that tab has houses. */
export async function getInitialTabsRoute(deps) {
  const tabName = (await hasOnlyCompletedHouses(deps)) ? ROUTES.homeTab : ROUTES.buildingTab;
  return { name: ROUTES.tabs, state: { routes: [{ name: tabName }] } };
}
