// Schedules, installments and adjustments. Payments are expenses rows that name a schedule.
import { defineAttachmentOwner, defineDateColumn } from './fragments';

export const PAYMENT_SCHEMA = `
-- totalPaise is the agreed total of a Contract, before adjustments. The purchases of a Credit account make up its total.
CREATE TABLE paymentSchedules (
  id TEXT PRIMARY KEY,
  houseId TEXT NOT NULL REFERENCES houses (id) ON DELETE CASCADE,
  contactId TEXT NOT NULL REFERENCES contacts (id),
  kind TEXT NOT NULL CHECK (kind IN ('Contract', 'Credit')),
  title TEXT NOT NULL CHECK (title <> ''),
  category TEXT NOT NULL,
  ${defineDateColumn('date')},
  totalPaise INTEGER NOT NULL CHECK (iif(kind = 'Contract', totalPaise > 0, totalPaise = 0)),
  quantityThousandths INTEGER CHECK (quantityThousandths > 0),
  unit TEXT NOT NULL DEFAULT '',
  ratePaise INTEGER CHECK (ratePaise > 0),
  searchText TEXT NOT NULL,
  CHECK ((quantityThousandths IS NULL) = (ratePaise IS NULL))
) STRICT;
CREATE INDEX paymentSchedules_houseId ON paymentSchedules (houseId);
CREATE INDEX paymentSchedules_contactId ON paymentSchedules (contactId, houseId);
CREATE UNIQUE INDEX paymentSchedules_creditAccount ON paymentSchedules (contactId, houseId) WHERE kind = 'Credit';

-- An installment of a Credit account is a purchase. It has a purchaseDate and parts, a JSON array of
-- { category, amountPaise, gstRate, gstPaise }.
CREATE TABLE paymentInstallments (
  id TEXT PRIMARY KEY,
  houseId TEXT NOT NULL REFERENCES houses (id) ON DELETE CASCADE,
  scheduleId TEXT NOT NULL REFERENCES paymentSchedules (id) ON DELETE CASCADE,
  position INTEGER NOT NULL DEFAULT 0,
  amountPaise INTEGER NOT NULL CHECK (amountPaise > 0),
  ${defineDateColumn('dueDate', { isNullable: true })},
  ${defineDateColumn('purchaseDate', { isNullable: true })},
  isGstExtra INTEGER NOT NULL DEFAULT 0 CHECK (isGstExtra IN (0, 1)),
  parts TEXT CHECK (parts IS NULL OR json_array_length(parts) > 0),
  label TEXT NOT NULL,
  searchText TEXT NOT NULL,
  CHECK ((purchaseDate IS NULL) = (parts IS NULL))
) STRICT;
CREATE INDEX paymentInstallments_houseId ON paymentInstallments (houseId);
CREATE INDEX paymentInstallments_scheduleId
  ON paymentInstallments (scheduleId, purchaseDate, position, id, amountPaise, dueDate);
${defineAttachmentOwner('installmentId', 'paymentInstallments')}

CREATE TABLE paymentAdjustments (
  id TEXT PRIMARY KEY,
  houseId TEXT NOT NULL REFERENCES houses (id) ON DELETE CASCADE,
  scheduleId TEXT NOT NULL REFERENCES paymentSchedules (id) ON DELETE CASCADE,
  ${defineDateColumn('date')},
  amountPaise INTEGER NOT NULL CHECK (amountPaise <> 0),
  note TEXT NOT NULL,
  searchText TEXT NOT NULL
) STRICT;
CREATE INDEX paymentAdjustments_houseId ON paymentAdjustments (houseId);
CREATE INDEX paymentAdjustments_scheduleId ON paymentAdjustments (scheduleId, amountPaise);
`;
