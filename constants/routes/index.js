// Route names, one file per area. Screens open each other by these names, with no import.
import { BACKUP_ROUTES } from './backup';
import { CALCULATOR_ROUTES } from './calculators';
import { CORE_ROUTES } from './core';
import { DIARY_ROUTES } from './diary';
import { DOCUMENT_ROUTES } from './documents';
import { EXPENSE_IMPORT_ROUTES } from './expenseImport';
import { EXPENSE_ROUTES } from './expenses';
import { HOME_ROUTES } from './home';
import { LOCK_ROUTES } from './lock';
import { MATERIAL_ROUTES } from './materials';
import { PAYMENT_ROUTES } from './payments';
import { PHOTO_ROUTES } from './photos';
import { REPORT_ROUTES } from './reports';
import { SEARCH_ROUTES } from './search';

export const ROUTES = {
  ...CORE_ROUTES,
  ...EXPENSE_ROUTES,
  ...PAYMENT_ROUTES,
  ...CALCULATOR_ROUTES,
  ...DOCUMENT_ROUTES,
  ...PHOTO_ROUTES,
  ...HOME_ROUTES,
  ...EXPENSE_IMPORT_ROUTES,
  ...BACKUP_ROUTES,
  ...LOCK_ROUTES,
  ...DIARY_ROUTES,
  ...MATERIAL_ROUTES,
  ...REPORT_ROUTES,
  ...SEARCH_ROUTES,
};
