// Limits and templates of payment schedules.

export const DUE_WINDOW_DAY_COUNT = 7;
export const MAX_INSTALLMENT_COUNT = 2000;
export const MAX_SPLIT_COUNT = 104;

export const SPLIT_INTERVALS = [
  { key: 'Week', label: 'Weekly' },
  { key: 'Month', label: 'Monthly' },
];

// A usual division of a building contract. The percentages add up to 100.
export const CONSTRUCTION_STAGES = [
  { label: 'After foundation', percent: 15 },
  { label: 'After plinth', percent: 10 },
  { label: 'After roof slab', percent: 25 },
  { label: 'After brickwork', percent: 15 },
  { label: 'After plastering', percent: 15 },
  { label: 'After flooring and finishing', percent: 15 },
  { label: 'At handover', percent: 5 },
];
