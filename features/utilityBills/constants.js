// Utility types and repeat intervals. A metered type has units used.

export const UTILITY_TYPES = [
  {
    key: 'Electricity',
    label: 'Electricity',
    billLabel: 'Electricity bill',
    icon: 'flash-outline',
    synonyms: ['eb', 'current', 'power'],
    isMetered: true,
  },
  { key: 'Water', label: 'Water', billLabel: 'Water bill', icon: 'water-outline', synonyms: [], isMetered: true },
  {
    key: 'Gas',
    label: 'Gas',
    billLabel: 'Gas bill',
    icon: 'flame-outline',
    synonyms: ['lpg', 'cylinder'],
    isMetered: true,
  },
  {
    key: 'PropertyTax',
    label: 'Property tax',
    billLabel: 'Property tax',
    icon: 'business-outline',
    synonyms: ['house tax'],
  },
  { key: 'Society', label: 'Society', billLabel: 'Society charges', icon: 'people-outline', synonyms: ['association'] },
];

// The key is the number of months between bills.
export const REPEAT_INTERVALS = [
  { key: null, label: 'Does not repeat', shortLabel: 'No repeat' },
  { key: 1, label: 'Every month', shortLabel: '1 month' },
  { key: 2, label: 'Every 2 months', shortLabel: '2 months' },
  { key: 3, label: 'Every 3 months', shortLabel: '3 months' },
  { key: 6, label: 'Every 6 months', shortLabel: '6 months' },
  { key: 12, label: 'Every year', shortLabel: '1 year' },
];
