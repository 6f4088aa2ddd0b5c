// The quick actions and tiles of the construction dashboard. Each opens routeName with the houseId and its params.
import { ROUTES } from '../../constants/routes';

export const QUICK_ACTIONS = [
  { label: 'Expense', accessibleName: 'Add expense', icon: 'add-circle-outline', routeName: ROUTES.expenseForm },
];

export const SECTION_TILES = [{ label: 'Expenses', icon: 'receipt-outline', routeName: ROUTES.expenseList }];
