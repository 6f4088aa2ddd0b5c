// Contacts. A null houseId means that the contact belongs to all houses.

export const CONTACTS_SCHEMA = `
CREATE TABLE contacts (
  id TEXT PRIMARY KEY,
  houseId TEXT REFERENCES houses (id) ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (name <> ''),
  kind TEXT NOT NULL,
  phone TEXT NOT NULL,
  note TEXT NOT NULL,
  isArchived INTEGER NOT NULL DEFAULT 0 CHECK (isArchived IN (0, 1)),
  searchText TEXT NOT NULL
) STRICT;
CREATE INDEX contacts_houseId ON contacts (houseId);
`;
