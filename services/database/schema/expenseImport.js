// Import of expense sheets. importedRows identifies each row as it was in the sheet, by its cells (sourceKey) and by its
// values (valueKey). Its expenseId is null for a row that the owner deselected, or whose expense was deleted.
import { defineDateColumn } from './fragments';

export const EXPENSE_IMPORT_SCHEMA = `
CREATE TABLE expenseImports (
  id TEXT PRIMARY KEY,
  houseId TEXT NOT NULL REFERENCES houses (id) ON DELETE CASCADE,
  fileName TEXT NOT NULL,
  ${defineDateColumn('date')},
  expenseCount INTEGER NOT NULL CHECK (expenseCount > 0),
  totalPaise INTEGER NOT NULL
) STRICT;
CREATE INDEX expenseImports_houseId ON expenseImports (houseId);

CREATE TABLE importedRows (
  id TEXT PRIMARY KEY,
  importId TEXT NOT NULL REFERENCES expenseImports (id) ON DELETE CASCADE,
  expenseId TEXT REFERENCES expenses (id) ON DELETE SET NULL,
  sourceKey TEXT NOT NULL,
  valueKey TEXT NOT NULL,
  isEdited INTEGER NOT NULL DEFAULT 0 CHECK (isEdited IN (0, 1))
) STRICT;
CREATE INDEX importedRows_importId ON importedRows (importId);
CREATE UNIQUE INDEX importedRows_expenseId ON importedRows (expenseId);

CREATE TRIGGER importedRows_markEdited AFTER UPDATE ON expenses BEGIN
  UPDATE importedRows SET isEdited = 1 WHERE expenseId = new.id;
END;

-- The contacts that an import created.
CREATE TABLE importedContacts (
  contactId TEXT PRIMARY KEY REFERENCES contacts (id) ON DELETE CASCADE,
  importId TEXT NOT NULL REFERENCES expenseImports (id) ON DELETE CASCADE
) STRICT;
CREATE INDEX importedContacts_importId ON importedContacts (importId);
`;
