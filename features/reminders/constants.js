// Times and limits of reminders.

export const REMINDER_HOUR = 9;

export const DEFAULT_LEAD_DAY_COUNT = 3;
export const MIN_LEAD_DAY_COUNT = 0;
export const MAX_LEAD_DAY_COUNT = 30;

// iOS keeps 64 scheduled notifications.
export const MAX_SCHEDULED_COUNT = 60;

// A kind without leadDayCount uses the setting. redactedTitle replaces the title while the lock is enabled.
export const REMINDER_KINDS = {
  Installment: { dateLabel: 'Due', redactedTitle: 'A payment is coming up' },
  Bill: { dateLabel: 'Due', redactedTitle: 'A bill is coming up' },
  ExpectedBill: { dateLabel: 'Expected', redactedTitle: 'A bill is coming up' },
  Service: { leadDayCount: 7, dateLabel: 'Due', redactedTitle: 'A service is coming up' },
  Amc: { leadDayCount: 7, dateLabel: 'Ends', redactedTitle: 'An AMC is ending' },
  Warranty: { leadDayCount: 30, dateLabel: 'Ends', redactedTitle: 'A warranty is ending' },
};
