// The fields that a column of an expense sheet can hold, and the labels of the preview.

// A field with isRepeatable may be held by several columns.
export const SHEET_FIELDS = [
  { key: 'date', label: 'Date', icon: 'calendar-outline' },
  { key: 'amount', label: 'Amount paid', icon: 'cash-outline' },
  { key: 'category', label: 'Category', icon: 'pricetag-outline' },
  { key: 'vendor', label: 'Paid to', icon: 'person-outline' },
  { key: 'note', label: 'Note', icon: 'document-text-outline', isRepeatable: true },
  { key: 'mode', label: 'Payment mode', icon: 'card-outline' },
  { key: 'preTax', label: 'Price before tax', icon: 'receipt-outline' },
  { key: 'gstRate', label: 'GST rate', icon: 'receipt-outline', isRepeatable: true },
  { key: 'gstAmount', label: 'GST amount', icon: 'receipt-outline', isRepeatable: true },
  { key: 'credit', label: 'Money received', icon: 'wallet-outline' },
  { key: 'status', label: 'Paid or not', icon: 'checkmark-done-outline' },
  { key: 'direction', label: 'Debit or credit', icon: 'swap-vertical-outline' },
  { key: null, label: 'Not used', icon: 'remove-outline' },
];

export const PREVIEW_TABS = ['Rows', 'Columns', 'Categories'].map((key) => ({ key, label: key }));

export const ROW_GROUPS = [
  { key: 'New', label: 'New' },
  { key: 'Duplicate', label: 'Seen before' },
  { key: 'Invalid', label: 'Cannot be read' },
  { key: 'Skipped', label: 'Skipped' },
];

export const DUPLICATE_LABELS = {
  Identical: 'Already in the house',
  Similar: 'Same date, amount and category as an expense in the house',
  Removed: 'Unticked or deleted in an earlier import',
};

// Rows handled between two yields to the UI.
export const ROW_BATCH_SIZE = 2000;
