// Input limits and stored sizes.

export const MAX_AMOUNT_PAISE = 100_000_000_000;
export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '2100-12-31';
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_AREA_SQFT = 100_000_000;
export const MAX_QUANTITY = 1_000_000_000;
export const MAX_PDF_BYTES = 100 * 1024 * 1024;
export const MAX_PDF_PAGE_COUNT = 2_000;
export const MAX_SCAN_PAGE_COUNT = 50;
export const MAX_CSV_BYTES = 20 * 1024 * 1024;
export const MAX_CSV_ROW_COUNT = 100_000;
export const MAX_BACKUP_ENTRY_COUNT = 500_000;

export const IMAGE_MAX_EDGE_PX = 2560;
export const THUMBNAIL_MAX_EDGE_PX = 400;
export const JPEG_QUALITY = 0.8;
export const MAX_GALLERY_SELECTION_COUNT = 20;

export const PAGE_SIZE = 50;
// A row limit that selects everything, in SQL and in Array.prototype.slice.
export const NO_LIMIT = 2 ** 31 - 1;
