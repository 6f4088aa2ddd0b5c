import { ROUTES } from '../../constants/routes';

export const EXPENSE_IMPORT_SCREENS = {
  [ROUTES.expenseImport]: () => require('../../features/expenseImport/screens/ExpenseImportScreen').default,
  [ROUTES.expenseImportPreview]: () => require('../../features/expenseImport/screens/ImportPreviewScreen').default,
  [ROUTES.expenseImportResult]: () => require('../../features/expenseImport/screens/ImportResultScreen').default,
};
