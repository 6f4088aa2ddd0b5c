import { ROUTES } from '../../constants/routes';

export const CALCULATOR_SCREENS = {
  [ROUTES.calculator]: () => require('../../features/calculators/screens/CalculatorScreen').default,
  [ROUTES.estimateList]: () => require('../../features/calculators/screens/EstimateListScreen').default,
  [ROUTES.estimate]: () => require('../../features/calculators/screens/EstimateScreen').default,
  [ROUTES.estimateForm]: () => require('../../features/calculators/screens/EstimateFormScreen').default,
};
