import { ROUTES } from '../../constants/routes';

export const EXPENSE_SCREENS = {
  [ROUTES.expenseList]: () => require('../../features/expenses/screens/ExpenseListScreen').default,
  [ROUTES.expenseForm]: () => require('../../screens/expenseForm/ExpenseFormScreen').default,
  [ROUTES.categoryBudgets]: () => require('../../features/budget/screens/CategoryBudgetScreen').default,
  [ROUTES.categoryBudgetForm]: () => require('../../features/budget/screens/CategoryBudgetFormScreen').default,
  [ROUTES.fundReceiptList]: () => require('../../features/budget/screens/FundReceiptListScreen').default,
  [ROUTES.fundReceiptForm]: () => require('../../features/budget/screens/FundReceiptFormScreen').default,
};
