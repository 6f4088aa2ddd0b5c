// Version 1 of the schema: one script per area.
import { BUDGET_SCHEMA } from './budget';
import { CALCULATOR_SCHEMA } from './calculators';
import { CONTACTS_SCHEMA } from './contacts';
import { CORE_SCHEMA } from './core';
import { DIARY_SCHEMA } from './diary';
import { DOCUMENT_SCHEMA } from './documents';
import { EXPENSE_IMPORT_SCHEMA } from './expenseImport';
import { EXPENSES_SCHEMA } from './expenses';
import { HOME_SCHEMA } from './home';
import { MATERIAL_SCHEMA } from './materials';
import { PAYMENT_SCHEMA } from './payments';
import { PHOTO_SCHEMA } from './photos';
import { REMINDER_SCHEMA } from './reminders';

export const INITIAL_SCHEMA = [
  CORE_SCHEMA,
  CONTACTS_SCHEMA,
  EXPENSES_SCHEMA,
  BUDGET_SCHEMA,
  PAYMENT_SCHEMA,
  CALCULATOR_SCHEMA,
  DOCUMENT_SCHEMA,
  PHOTO_SCHEMA,
  HOME_SCHEMA,
  EXPENSE_IMPORT_SCHEMA,
  DIARY_SCHEMA,
  MATERIAL_SCHEMA,
  REMINDER_SCHEMA,
].join('\n');

// These tables describe the phone and not the house, so a backup omits them.
export const DEVICE_TABLES = ['deliveredReminders', 'deviceState', 'drafts', 'pendingFileDeletions'];
