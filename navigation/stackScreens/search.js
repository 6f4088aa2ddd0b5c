import { ROUTES } from '../../constants/routes';

export const SEARCH_SCREENS = {
  [ROUTES.search]: () => require('../../features/search/screens/SearchScreen').default,
  [ROUTES.searchMatches]: () => require('../../features/search/screens/SearchMatchesScreen').default,
};
