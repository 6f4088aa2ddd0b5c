// The tiles of the Home dashboard. Each opens routeName with the houseId and its params.
import { ROUTES } from '../../constants/routes';

export const HOME_TILES = [
  { label: 'Maintenance', icon: 'construct-outline', routeName: ROUTES.maintenanceList },
  { label: 'Appliances', icon: 'tv-outline', routeName: ROUTES.applianceList },
  { label: 'Utility bills', icon: 'flash-outline', routeName: ROUTES.utilityBillList },
  {
    label: 'Warranties',
    icon: 'shield-checkmark-outline',
    routeName: ROUTES.warrantyTimeline,
    params: { houseId: null },
  },
  { label: 'Parking', icon: 'car-outline', routeName: ROUTES.parkingList },
  { label: 'Reports', icon: 'bar-chart-outline', routeName: ROUTES.reports },
  { label: 'Documents', icon: 'document-text-outline', routeName: ROUTES.documentList },
  { label: 'Contacts', icon: 'people-outline', routeName: ROUTES.contactList },
];
