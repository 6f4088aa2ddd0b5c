// Delivered reminders, a device table. A notification can fire while the app is closed, so its row is written when it
// is scheduled and counts as a delivery from fireTimeMs on.
import { defineDateColumn } from './fragments';

export const REMINDER_SCHEMA = `
CREATE TABLE deliveredReminders (
  identifier TEXT PRIMARY KEY,
  ${defineDateColumn('dueDate')},
  fireTimeMs INTEGER NOT NULL
) STRICT;
`;
