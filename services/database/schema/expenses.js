// Expenses. The rows of one bill share groupId, which is the id of its first row; that row owns the attachments.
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
  searchText TEXT NOT NULL,
  note TEXT NOT NULL
) STRICT;
CREATE INDEX expenses_date ON expenses (houseId, date, groupId, category, amountPaise);
CREATE INDEX expenses_category ON expenses (houseId, category, amountPaise);
CREATE INDEX expenses_contactId ON expenses (contactId, houseId, date, groupId, amountPaise) WHERE contactId IS NOT NULL;
${defineAttachmentOwner('expenseId', 'expenses')}
`;
