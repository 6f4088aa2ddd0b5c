// The quick actions and tiles of the construction dashboard. Each opens routeName with the houseId and its params.
import { ROUTES } from '../../constants/routes';

export const QUICK_ACTIONS = [
  { label: 'Expense', accessibleName: 'Add expense', icon: 'add-circle-outline', routeName: ROUTES.expenseForm },
  { label: 'Photo', accessibleName: 'Add photo', icon: 'camera-outline', routeName: ROUTES.photoCapture },
  { label: 'Diary', accessibleName: 'Add diary entry', icon: 'reader-outline', routeName: ROUTES.diaryForm },
  { label: 'Delivery', accessibleName: 'Add delivery', icon: 'download-outline', routeName: ROUTES.deliveryForm },
];

export const SECTION_TILES = [
  { label: 'Expenses', icon: 'receipt-outline', routeName: ROUTES.expenseList },
  { label: 'Payments', icon: 'wallet-outline', routeName: ROUTES.scheduleList },
  { label: 'Contacts', icon: 'people-outline', routeName: ROUTES.contactList },
  { label: 'Documents', icon: 'document-text-outline', routeName: ROUTES.documentList },
  { label: 'Diary', icon: 'book-outline', routeName: ROUTES.diaryList },
  { label: 'Photos', icon: 'images-outline', routeName: ROUTES.photoTimeline },
  { label: 'Materials', icon: 'cube-outline', routeName: ROUTES.materialList },
  { label: 'Reports', icon: 'bar-chart-outline', routeName: ROUTES.reports },
];
