// Site photos. Each row owns one attachment. An empty room means that none was chosen.
import { defineAttachmentOwner, defineDateColumn } from './fragments';

export const PHOTO_SCHEMA = `
CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  houseId TEXT NOT NULL REFERENCES houses (id) ON DELETE CASCADE,
  ${defineDateColumn('date')},
  stage TEXT NOT NULL CHECK (stage IN ('Before', 'During', 'After')),
  caption TEXT NOT NULL,
  room TEXT NOT NULL COLLATE NOCASE,
  isConcealed INTEGER NOT NULL CHECK (isConcealed IN (0, 1)),
  searchText TEXT NOT NULL
) STRICT;
CREATE INDEX photos_date ON photos (houseId, date, id);
CREATE INDEX photos_stage ON photos (houseId, stage, date, id);
CREATE INDEX photos_room ON photos (houseId, room, date, id, stage);
CREATE INDEX photos_concealed ON photos (houseId, room = '', room, date, id, stage) WHERE isConcealed;
${defineAttachmentOwner('photoId', 'photos')}
`;
