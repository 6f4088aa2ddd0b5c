// The kinds of record that the search finds, in the order of their groups.

export const RECORD_TYPES = [
  { key: 'Contact', label: 'Contacts' },
  { key: 'Document', label: 'Documents' },
  { key: 'Material', label: 'Materials' },
  { key: 'Appliance', label: 'Appliances' },
  { key: 'Expense', label: 'Expenses' },
  { key: 'Contract', label: 'Contracts' },
  { key: 'Purchase', label: 'Credit purchases' },
  { key: 'FundReceipt', label: 'Money received' },
  { key: 'DiaryEntry', label: 'Diary' },
  { key: 'Photo', label: 'Photos' },
  { key: 'StockMove', label: 'Stock notes' },
  { key: 'Warranty', label: 'Warranties' },
  { key: 'MaintenanceEntry', label: 'Maintenance' },
  { key: 'Amc', label: 'AMCs' },
  { key: 'UtilityConnection', label: 'Utility connections' },
  { key: 'UtilityBill', label: 'Utility bills' },
  { key: 'ParkingSlot', label: 'Parking' },
  { key: 'Estimate', label: 'Saved estimates' },
];

export const PREVIEW_ROW_COUNT = 3;
export const SEARCH_DEBOUNCE_MS = 150;
