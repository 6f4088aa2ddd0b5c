// Version 1 of the schema: one script per area.
import { BUDGET_SCHEMA } from './budget';
import { CONTACTS_SCHEMA } from './contacts';
import { CORE_SCHEMA } from './core';
import { EXPENSES_SCHEMA } from './expenses';

export const INITIAL_SCHEMA = [CORE_SCHEMA, CONTACTS_SCHEMA, EXPENSES_SCHEMA, BUDGET_SCHEMA].join('\n');

// These tables describe the phone and not the house, so a backup omits them.
export const DEVICE_TABLES = ['deviceState', 'drafts', 'pendingFileDeletions'];
