// Houses, settings, attachments and the device tables.
import { defineAttachmentOwner, defineDateColumn } from './fragments';

export const CORE_SCHEMA = `
CREATE TABLE houses (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  city TEXT NOT NULL,
  plotAreaSqft REAL NOT NULL CHECK (plotAreaSqft >= 0),
  plotAreaUnit TEXT NOT NULL,
  builtUpSqft REAL NOT NULL CHECK (builtUpSqft >= 0),
  budgetPaise INTEGER NOT NULL CHECK (budgetPaise >= 0),
  ${defineDateColumn('startDate', { isNullable: true })},
  status TEXT NOT NULL CHECK (status IN ('Planning', 'UnderConstruction', 'Completed')),
  ${defineDateColumn('handoverDate', { isNullable: true })},
  createdAt TEXT NOT NULL,
  CHECK (handoverDate >= startDate)
) STRICT;

CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL CHECK (json_valid(value))) STRICT;

CREATE TABLE deviceState (key TEXT PRIMARY KEY, value TEXT NOT NULL CHECK (json_valid(value))) STRICT;
INSERT INTO deviceState VALUES ('mediaDirectory', '"media"');

CREATE TABLE drafts (
  id TEXT PRIMARY KEY,
  houseId TEXT REFERENCES houses (id) ON DELETE CASCADE,
  routeName TEXT NOT NULL,
  routeParams TEXT NOT NULL,
  formValues TEXT NOT NULL
) STRICT;

-- path is relative to the document directory and names a file or a directory.
CREATE TABLE pendingFileDeletions (path TEXT PRIMARY KEY) STRICT;

-- path and thumbnailPath are relative to the media directory. Each owner table adds its own foreign key column.
CREATE TABLE attachments (
  id TEXT PRIMARY KEY,
  role TEXT NOT NULL DEFAULT 'main',
  position INTEGER NOT NULL DEFAULT 0,
  mimeType TEXT NOT NULL,
  fileName TEXT NOT NULL DEFAULT '',
  path TEXT NOT NULL UNIQUE CHECK (path GLOB '[0-9A-Za-z]*' AND instr(path, '..') = 0),
  thumbnailPath TEXT CHECK (thumbnailPath GLOB '[0-9A-Za-z]*' AND instr(thumbnailPath, '..') = 0),
  byteCount INTEGER NOT NULL,
  width INTEGER,
  height INTEGER,
  durationSec INTEGER,
  ${defineDateColumn('capturedDate', { isNullable: true })}
) STRICT;
${defineAttachmentOwner('draftId', 'drafts')}

CREATE TRIGGER attachments_queueFileDeletion AFTER DELETE ON attachments BEGIN
  INSERT OR IGNORE INTO pendingFileDeletions
  SELECT (value ->> '$') || '/' || mediaPath
  FROM deviceState, (SELECT old.path AS mediaPath UNION SELECT old.thumbnailPath)
  WHERE key = 'mediaDirectory' AND mediaPath IS NOT NULL;
END;
`;
