import { ROUTES } from '../../constants/routes';

export const HOME_SCREENS = {
  [ROUTES.comingUp]: () => require('../../screens/home/ComingUpScreen').default,
  [ROUTES.maintenanceList]: () => require('../../features/maintenance/screens/MaintenanceListScreen').default,
  [ROUTES.maintenanceForm]: () => require('../../features/maintenance/screens/MaintenanceFormScreen').default,
  [ROUTES.amcForm]: () => require('../../features/maintenance/screens/AmcFormScreen').default,
  [ROUTES.applianceList]: () => require('../../features/appliances/screens/ApplianceListScreen').default,
  [ROUTES.applianceDetail]: () => require('../../features/maintenance/screens/ApplianceDetailScreen').default,
  [ROUTES.applianceForm]: () => require('../../features/appliances/screens/ApplianceFormScreen').default,
  [ROUTES.utilityBillList]: () => require('../../features/utilityBills/screens/UtilityBillListScreen').default,
  [ROUTES.utilityBillForm]: () => require('../../features/utilityBills/screens/UtilityBillFormScreen').default,
  [ROUTES.connectionDetail]: () => require('../../features/utilityBills/screens/ConnectionDetailScreen').default,
  [ROUTES.connectionForm]: () => require('../../features/utilityBills/screens/ConnectionFormScreen').default,
  [ROUTES.warrantyTimeline]: () => require('../../features/warranties/screens/WarrantyTimelineScreen').default,
  [ROUTES.warrantyForm]: () => require('../../features/warranties/screens/WarrantyFormScreen').default,
  [ROUTES.parkingList]: () => require('../../features/parking/screens/ParkingListScreen').default,
  [ROUTES.parkingForm]: () => require('../../features/parking/screens/ParkingFormScreen').default,
  [ROUTES.constructionRecord]: () => require('../../screens/houseDashboard/HouseDashboardScreen').default,
};
