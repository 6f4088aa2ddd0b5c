// Expenses and budget. The comment after a name lists its params.

export const EXPENSE_ROUTES = {
  expenseList: 'ExpenseList', // houseId, category?, contactId?
  expenseForm: 'ExpenseForm', // houseId, and expenseId to edit or repeatedExpenseId to copy
  categoryBudgets: 'CategoryBudgets', // houseId
  categoryBudgetForm: 'CategoryBudgetForm', // houseId
  fundReceiptList: 'FundReceiptList', // houseId
  fundReceiptForm: 'FundReceiptForm', // houseId, recordId?
};
