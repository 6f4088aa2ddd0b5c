// Delivered reminders, a device table.

export const REMINDER_SCHEMA = `
CREATE TABLE deliveredReminders (identifier TEXT PRIMARY KEY) STRICT;
`;
