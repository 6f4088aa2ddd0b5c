// House statuses and plot area units.

export const HOUSE_STATUSES = [
  { key: 'Planning', label: 'Planning', tone: 'neutral' },
  { key: 'UnderConstruction', label: 'Under construction', tone: 'accent' },
  { key: 'Completed', label: 'Completed', tone: 'success' },
];

export const PLOT_AREA_UNITS = [
  { key: 'Sqft', label: 'sq ft', sqftPerUnit: 1 },
  { key: 'Cent', label: 'cents', sqftPerUnit: 435.6 },
  { key: 'Ground', label: 'grounds', sqftPerUnit: 2400 },
];

export const COMING_UP_DAY_COUNT = 30;
