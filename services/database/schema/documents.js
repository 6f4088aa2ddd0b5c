// Property documents. Extracted text is in separate tables, so that a list query never reads it.
import { defineAttachmentOwner } from './fragments';

export const DOCUMENT_SCHEMA = `
-- pageCount is null until pdf.js has opened the file. Extraction resumes after page extractedPageCount.
CREATE TABLE documents (
  id TEXT PRIMARY KEY,
  houseId TEXT NOT NULL REFERENCES houses (id) ON DELETE CASCADE,
  type TEXT NOT NULL CHECK (type IN ('SaleDeed', 'Patta', 'Chitta', 'EC', 'ApprovedPlan', 'Agreement', 'Other')),
  title TEXT NOT NULL CHECK (title <> ''),
  searchText TEXT NOT NULL,
  addedAt TEXT NOT NULL,
  pageCount INTEGER CHECK (pageCount >= 0),
  extractedPageCount INTEGER NOT NULL DEFAULT 0 CHECK (extractedPageCount BETWEEN 0 AND coalesce(pageCount, 0)),
  textStatus TEXT NOT NULL CHECK (textStatus IN ('Pending', 'Ready', 'Empty', 'Locked', 'Failed'))
) STRICT;
CREATE INDEX documents_houseId ON documents (houseId, type);
CREATE INDEX documents_pending ON documents (id) WHERE textStatus = 'Pending';
${defineAttachmentOwner('documentId', 'documents')}

CREATE TABLE documentPages (
  documentId TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
  pageNumber INTEGER NOT NULL CHECK (pageNumber >= 1),
  text TEXT NOT NULL CHECK (text <> ''),
  PRIMARY KEY (documentId, pageNumber)
) STRICT;

-- Line N of words holds the normalized words that first occur on page N.
CREATE TABLE documentWords (
  documentId TEXT PRIMARY KEY REFERENCES documents (id) ON DELETE CASCADE,
  words TEXT NOT NULL
) STRICT;
`;
