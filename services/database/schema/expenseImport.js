// Import of expense sheets.

export const EXPENSE_IMPORT_SCHEMA = '';
