// The reminder switch, and the lead days of installments and bills.
import { z } from 'zod';
import { getSetting, setSetting } from '../../../services/settings';
import { DEFAULT_LEAD_DAY_COUNT, MAX_LEAD_DAY_COUNT, MIN_LEAD_DAY_COUNT } from '../constants';

const ENABLED_KEY = 'remindersEnabled';
const LEAD_DAYS_KEY = 'reminderLeadDays';

const leadDayCountSchema = z.number().int().min(MIN_LEAD_DAY_COUNT).max(MAX_LEAD_DAY_COUNT);

export async function getReminderSettings(deps) {
  return {
    isEnabled: (await getSetting(deps, ENABLED_KEY)) ?? true,
    leadDayCount: (await getSetting(deps, LEAD_DAYS_KEY)) ?? DEFAULT_LEAD_DAY_COUNT,
  };
}

export async function setRemindersEnabled(deps, isEnabled) {
  await setSetting(deps, ENABLED_KEY, z.boolean().parse(isEnabled));
}

export async function setReminderLeadDays(deps, leadDayCount) {
  await setSetting(deps, LEAD_DAYS_KEY, leadDayCountSchema.parse(leadDayCount));
}
