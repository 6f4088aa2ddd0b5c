// Saved estimates. houseId is null for one that was saved before its house was added.

export const CALCULATOR_SCHEMA = `
CREATE TABLE calcSnapshots (
  id TEXT PRIMARY KEY,
  houseId TEXT REFERENCES houses (id) ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (name <> ''),
  calculator TEXT NOT NULL,
  inputs TEXT NOT NULL CHECK (json_type(inputs) = 'object'),
  outputs TEXT NOT NULL CHECK (json_type(outputs) = 'object'),
  units TEXT NOT NULL CHECK (json_type(units) = 'object'),
  createdAt TEXT NOT NULL,
  searchText TEXT NOT NULL
) STRICT;
CREATE INDEX calcSnapshots_houseId ON calcSnapshots (houseId, id);
`;
