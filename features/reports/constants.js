// The reports, their formats, and the size of one PDF.

export const REPORTS = [
  { key: 'BudgetSummary', label: 'Budget summary', icon: 'pie-chart-outline', detail: 'Planned, spent, owed and left' },
  { key: 'Expenses', label: 'Expenses', icon: 'receipt-outline', detail: 'Every expense, with GST and vendor' },
  { key: 'Vendors', label: 'Vendors', icon: 'people-outline', detail: 'All balances, or one vendor’s statement' },
  { key: 'Payments', label: 'Payments', icon: 'wallet-outline', detail: 'Advances and installments, paid and due' },
  { key: 'Materials', label: 'Materials', icon: 'cube-outline', detail: 'Stock received and used, with cost' },
  { key: 'Maintenance', label: 'Maintenance', icon: 'construct-outline', detail: 'Services and AMCs, with next dates' },
  {
    key: 'ConstructionTimeline',
    label: 'Construction timeline',
    icon: 'time-outline',
    detail: 'Diary, payments and photos by day',
  },
];

export const REPORT_FORMATS = [
  { key: 'Pdf', label: 'PDF' },
  { key: 'Csv', label: 'CSV' },
];

// A renderer that runs out of memory ends the app on Android, so a longer report is printed in parts.
export const MAX_PDF_ROW_COUNT = 2500;
export const MAX_PDF_CHARACTER_COUNT = 300_000;
export const MAX_PDF_PHOTO_COUNT = 48;
