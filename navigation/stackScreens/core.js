import { ROUTES } from '../../constants/routes';

export const CORE_SCREENS = {
  [ROUTES.houseForm]: () => require('../../features/houses/screens/HouseFormScreen').default,
  [ROUTES.handover]: () => require('../../screens/handover/HandoverScreen').default,
  [ROUTES.about]: () => require('../../screens/settings/AboutScreen').default,
};
