// The screens of the root stack by route name. Each loader evaluates its module when the screen first opens.
import { BACKUP_SCREENS } from './backup';
import { CALCULATOR_SCREENS } from './calculators';
import { CORE_SCREENS } from './core';
import { DIARY_SCREENS } from './diary';
import { DOCUMENT_SCREENS } from './documents';
import { EXPENSE_IMPORT_SCREENS } from './expenseImport';
import { EXPENSE_SCREENS } from './expenses';
import { HOME_SCREENS } from './home';
import { LOCK_SCREENS } from './lock';
import { MATERIAL_SCREENS } from './materials';
import { PAYMENT_SCREENS } from './payments';
import { PHOTO_SCREENS } from './photos';
import { REPORT_SCREENS } from './reports';
import { SEARCH_SCREENS } from './search';

export const STACK_SCREENS = {
  ...CORE_SCREENS,
  ...EXPENSE_SCREENS,
  ...PAYMENT_SCREENS,
  ...CALCULATOR_SCREENS,
  ...DOCUMENT_SCREENS,
  ...PHOTO_SCREENS,
  ...HOME_SCREENS,
  ...EXPENSE_IMPORT_SCREENS,
  ...BACKUP_SCREENS,
  ...LOCK_SCREENS,
  ...DIARY_SCREENS,
  ...MATERIAL_SCREENS,
  ...REPORT_SCREENS,
  ...SEARCH_SCREENS,
};
