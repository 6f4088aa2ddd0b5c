// Materials, stock moves and deliveries.
import { defineAttachmentOwner, defineDateColumn } from './fragments';

export const MATERIAL_SCHEMA = `
CREATE TABLE materials (
  id TEXT PRIMARY KEY,
  houseId TEXT NOT NULL REFERENCES houses (id) ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (name <> ''),
  unit TEXT NOT NULL CHECK (unit <> ''),
  category TEXT NOT NULL,
  reorderThousandths INTEGER NOT NULL CHECK (reorderThousandths >= 0),
  isArchived INTEGER NOT NULL DEFAULT 0 CHECK (isArchived IN (0, 1)),
  searchText TEXT NOT NULL
) STRICT;
CREATE INDEX materials_houseId ON materials (houseId);

-- A Receipt is a delivery. Its bill, an expense or a purchase, holds the amount, the supplier and the photos.
-- Only a Receipt without a bill has its own contactId and attachments.
CREATE TABLE stockMoves (
  id TEXT PRIMARY KEY,
  houseId TEXT NOT NULL REFERENCES houses (id) ON DELETE CASCADE,
  materialId TEXT NOT NULL REFERENCES materials (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('Opening', 'Receipt', 'Use', 'Count')),
  ${defineDateColumn('date')},
  quantityThousandths INTEGER NOT NULL CHECK (quantityThousandths <> 0),
  expenseId TEXT REFERENCES expenses (id) ON DELETE SET NULL,
  purchaseId TEXT REFERENCES paymentInstallments (id) ON DELETE SET NULL,
  contactId TEXT REFERENCES contacts (id),
  note TEXT NOT NULL,
  searchText TEXT NOT NULL,
  CHECK (kind = 'Count' OR (kind = 'Use') = (quantityThousandths < 0)),
  CHECK ((expenseId IS NOT NULL) + (purchaseId IS NOT NULL) + (contactId IS NOT NULL) <= (kind = 'Receipt'))
) STRICT;
CREATE INDEX stockMoves_houseId ON stockMoves (houseId);
CREATE INDEX stockMoves_materialId ON stockMoves (materialId, date, id, quantityThousandths);
CREATE INDEX stockMoves_kind ON stockMoves (materialId, kind, date, id, quantityThousandths);
CREATE UNIQUE INDEX stockMoves_expenseId ON stockMoves (expenseId) WHERE expenseId IS NOT NULL;
CREATE UNIQUE INDEX stockMoves_purchaseId ON stockMoves (purchaseId) WHERE purchaseId IS NOT NULL;
CREATE INDEX stockMoves_contactId ON stockMoves (contactId) WHERE contactId IS NOT NULL;
${defineAttachmentOwner('stockMoveId', 'stockMoves')}
`;
