// Expenses. The rows of one bill share groupId, which is the id of its first row; that row owns the attachments.
// isAfterCompletion marks a payment that was recorded on a Completed house, where it stays correctable.
// isLinkable is 0 for a bill that another record states to be a purchase paid at once, such as a delivery.
import { defineAttachmentOwner, defineDateColumn } from './fragments';

export const EXPENSES_SCHEMA = `
CREATE TABLE expenses (
  id TEXT PRIMARY KEY,
  houseId TEXT NOT NULL REFERENCES houses (id) ON DELETE CASCADE,
  groupId TEXT NOT NULL,
  ${defineDateColumn('date')},
  category TEXT NOT NULL,
  amountPaise INTEGER NOT NULL CHECK (amountPaise <> 0),
  gstRate REAL NOT NULL CHECK (gstRate BETWEEN 0 AND 100),
  gstPaise INTEGER NOT NULL CHECK (gstPaise BETWEEN min(amountPaise, 0) AND max(amountPaise, 0)),
  isGstExtra INTEGER NOT NULL CHECK (isGstExtra IN (0, 1)),
  mode TEXT NOT NULL CHECK (mode IN ('Cash', 'UPI', 'Cheque', 'Card', 'BankTransfer')),
  contactId TEXT REFERENCES contacts (id),
  scheduleId TEXT REFERENCES paymentSchedules (id),
  installmentId TEXT REFERENCES paymentInstallments (id) ON DELETE SET NULL,
  isAdvance INTEGER NOT NULL DEFAULT 0 CHECK (isAdvance IN (0, 1)),
  isAfterCompletion INTEGER NOT NULL DEFAULT 0 CHECK (isAfterCompletion IN (0, 1)),
  isLinkable INTEGER NOT NULL DEFAULT 1 CHECK (isLinkable = 1 OR (isLinkable = 0 AND scheduleId IS NULL)),
  searchText TEXT NOT NULL,
  note TEXT NOT NULL,
  CHECK (scheduleId IS NOT NULL OR (installmentId IS NULL AND NOT isAdvance AND NOT isAfterCompletion)),
  CHECK (scheduleId IS NULL OR (contactId IS NOT NULL AND (amountPaise > 0 OR isAdvance)))
) STRICT;
CREATE INDEX expenses_date ON expenses (houseId, date, groupId, category, amountPaise);
CREATE INDEX expenses_category ON expenses (houseId, category, amountPaise);
CREATE INDEX expenses_laterParts ON expenses (groupId) WHERE id <> groupId;
CREATE INDEX expenses_contactId ON expenses (contactId, houseId, date, groupId, amountPaise) WHERE contactId IS NOT NULL;
CREATE INDEX expenses_scheduleId ON expenses (scheduleId, groupId, date, installmentId, isAdvance, mode, amountPaise)
  WHERE scheduleId IS NOT NULL;
CREATE INDEX expenses_installmentId ON expenses (installmentId, amountPaise) WHERE installmentId IS NOT NULL;
${defineAttachmentOwner('expenseId', 'expenses')}
`;
