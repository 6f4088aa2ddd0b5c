import { ROUTES } from '../../constants/routes';

export const REPORT_SCREENS = {
  [ROUTES.reports]: () => require('../../features/reports/screens/ReportsScreen').default,
};
