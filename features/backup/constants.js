// The archive layout, the prompt interval and the owner's words for tables.

export const BACKUP_FORMAT = 'plinthbook-backup';
export const BACKUP_MIME_TYPE = 'application/zip';
export const MANIFEST_PATH = 'manifest.json';
export const MEDIA_PATH_PREFIX = 'media/';
export const TABLE_PATH_PREFIX = 'tables/';
export const TABLE_PATH_SUFFIX = '.jsonl';

export const PROMPT_DAY_COUNT = 14;

// Display only: a table without a label is backed up like any other, and counted under "Other details".
export const TABLE_LABELS = {
  houses: 'Houses',
  expenses: 'Expenses',
  fundReceipts: 'Money received',
  contacts: 'Contacts',
  paymentSchedules: 'Contracts and credit',
  paymentInstallments: 'Installments and purchases',
  diaryEntries: 'Diary entries',
  materials: 'Materials',
  stockMoves: 'Stock entries',
  photos: 'Site photos',
  documents: 'Documents',
  calcSnapshots: 'Saved estimates',
  appliances: 'Appliances',
  warranties: 'Warranties',
  maintenanceEntries: 'Maintenance',
  amcs: 'AMCs',
  utilityBills: 'Utility bills',
  parkingSlots: 'Parking slots',
  attachments: 'Attached files',
};
