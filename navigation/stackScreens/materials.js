import { ROUTES } from '../../constants/routes';

export const MATERIAL_SCREENS = {
  [ROUTES.materialList]: () => require('../../features/materials/screens/MaterialListScreen').default,
  [ROUTES.materialDetail]: () => require('../../features/materials/screens/MaterialDetailScreen').default,
  [ROUTES.materialForm]: () => require('../../features/materials/screens/MaterialFormScreen').default,
  [ROUTES.stockMoveForm]: () => require('../../features/materials/screens/StockMoveFormScreen').default,
  [ROUTES.deliveryForm]: () => require('../../screens/deliveryForm/DeliveryFormScreen').default,
};
