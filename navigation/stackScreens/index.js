// The screens of the root stack by route name. Each loader evaluates its module when the screen first opens.
import { CORE_SCREENS } from './core';
import { EXPENSE_SCREENS } from './expenses';

export const STACK_SCREENS = { ...CORE_SCREENS, ...EXPENSE_SCREENS };
