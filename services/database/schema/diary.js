// The site diary and wages.
import { defineAttachmentOwner, defineDateColumn } from './fragments';

export const DIARY_SCHEMA = `
-- workerThousandths is the sum over the entry's crews, or the one number that was entered without crews.
CREATE TABLE diaryEntries (
  id TEXT PRIMARY KEY,
  houseId TEXT NOT NULL REFERENCES houses (id) ON DELETE CASCADE,
  ${defineDateColumn('date')},
  weather TEXT CHECK (weather IN ('Sunny', 'Cloudy', 'Rain', 'HeavyRain', 'Windy')),
  workerThousandths INTEGER NOT NULL CHECK (workerThousandths >= 0 AND workerThousandths % 500 = 0),
  workDone TEXT NOT NULL,
  visitors TEXT NOT NULL,
  issues TEXT NOT NULL,
  searchText TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX diaryEntries_date ON diaryEntries (houseId, date);

-- The attachments of an entry are its voice notes. waveform has one digit per bar: the peak level, from 0 to 9.
${defineAttachmentOwner('diaryId', 'diaryEntries')}
ALTER TABLE attachments ADD COLUMN waveform TEXT CHECK (waveform NOT GLOB '*[^0-9]*');

-- A crew is the workers of one trade on one day. purchaseId is the purchase that settled its wages.
CREATE TABLE diaryCrews (
  id TEXT PRIMARY KEY,
  houseId TEXT NOT NULL REFERENCES houses (id) ON DELETE CASCADE,
  diaryId TEXT NOT NULL REFERENCES diaryEntries (id) ON DELETE CASCADE,
  trade TEXT NOT NULL,
  workerThousandths INTEGER NOT NULL CHECK (workerThousandths > 0 AND workerThousandths % 500 = 0),
  ratePaise INTEGER CHECK (ratePaise > 0),
  wagePaise INTEGER NOT NULL CHECK (wagePaise = coalesce((ratePaise * workerThousandths + 500) / 1000, 0)),
  contactId TEXT REFERENCES contacts (id),
  purchaseId TEXT REFERENCES paymentInstallments (id) ON DELETE SET NULL,
  CHECK ((ratePaise IS NULL) = (contactId IS NULL)),
  CHECK (purchaseId IS NULL OR contactId IS NOT NULL)
) STRICT;
CREATE INDEX diaryCrews_houseId ON diaryCrews (houseId, contactId, purchaseId);
CREATE INDEX diaryCrews_diaryId ON diaryCrews (diaryId, trade);
CREATE INDEX diaryCrews_contactId ON diaryCrews (contactId) WHERE contactId IS NOT NULL;
CREATE INDEX diaryCrews_purchaseId ON diaryCrews (purchaseId) WHERE purchaseId IS NOT NULL;

CREATE TABLE diaryPhotos (
  photoId TEXT PRIMARY KEY REFERENCES photos (id) ON DELETE CASCADE,
  diaryId TEXT NOT NULL REFERENCES diaryEntries (id) ON DELETE CASCADE
) STRICT;
CREATE INDEX diaryPhotos_diaryId ON diaryPhotos (diaryId);
`;
