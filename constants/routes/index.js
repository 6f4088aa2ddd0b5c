// Route names, one file per area. Screens open each other by these names, with no import.
import { CORE_ROUTES } from './core';
import { EXPENSE_ROUTES } from './expenses';

export const ROUTES = { ...CORE_ROUTES, ...EXPENSE_ROUTES };
