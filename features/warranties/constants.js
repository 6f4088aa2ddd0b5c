// Warranty statuses and lengths.
import { COLORS } from '../../constants/theme';

export const EXPIRING_SOON_DAY_COUNT = 30;

export const WARRANTY_STATUSES = [
  { key: 'Expired', label: 'Expired', tone: 'danger', color: COLORS.danger },
  { key: 'ExpiringSoon', label: '≤30 days', tone: 'warning', color: COLORS.warning },
  { key: 'Ok', label: 'OK', tone: 'success', color: COLORS.success },
];

// Props of LengthDateField.
export const WARRANTY_LENGTHS = {
  chipMonthCounts: [12, 24, 60],
  sheetMonthCounts: [3, 6, 12, 18, 24, 30, 36, 42, 48, 60, 72, 84, 96, 120, 144, 180, 240, 300, 360],
};
