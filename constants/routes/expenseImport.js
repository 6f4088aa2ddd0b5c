// Import of expense sheets. The comment after a name lists its params.

export const EXPENSE_IMPORT_ROUTES = {
  expenseImport: 'ExpenseImport', // houseId
  expenseImportPreview: 'ExpenseImportPreview', // houseId, fileName, text
  expenseImportResult: 'ExpenseImportResult', // houseId, importId
};
