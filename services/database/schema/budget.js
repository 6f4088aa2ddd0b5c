// Category budgets and money received.
import { defineDateColumn } from './fragments';

export const BUDGET_SCHEMA = `
CREATE TABLE categoryBudgets (
  houseId TEXT NOT NULL REFERENCES houses (id) ON DELETE CASCADE,
  category TEXT NOT NULL,
  plannedPaise INTEGER NOT NULL CHECK (plannedPaise > 0),
  PRIMARY KEY (houseId, category)
) STRICT;

CREATE TABLE fundReceipts (
  id TEXT PRIMARY KEY,
  houseId TEXT NOT NULL REFERENCES houses (id) ON DELETE CASCADE,
  ${defineDateColumn('date')},
  source TEXT NOT NULL,
  amountPaise INTEGER NOT NULL CHECK (amountPaise > 0),
  note TEXT NOT NULL
) STRICT;
CREATE INDEX fundReceipts_date ON fundReceipts (houseId, date);
`;
