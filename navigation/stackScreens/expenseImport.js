export const EXPENSE_IMPORT_SCREENS = {};
