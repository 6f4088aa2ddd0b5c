// Documents.

export const DOCUMENT_SCHEMA = '';
