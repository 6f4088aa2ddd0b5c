// Sources of money received, and the look of each budget level.
import { COLORS } from '../../constants/theme';

export const FUND_SOURCES = [
  { key: 'Savings', label: 'Savings', icon: 'wallet-outline' },
  { key: 'Loan', label: 'Loan release', icon: 'business-outline' },
  { key: 'Family', label: 'Family', icon: 'people-outline' },
  { key: 'Other', label: 'Other', icon: 'cash-outline' },
];

export const BUDGET_LEVEL_STYLES = {
  Ok: { color: COLORS.accent, tone: 'muted', navyColor: COLORS.onNavyAccent, navyTone: 'onNavyMuted' },
  Warning: { color: COLORS.warning, tone: 'warning', navyColor: COLORS.warning, navyTone: 'onNavyWarning' },
  Over: { color: COLORS.danger, tone: 'danger', navyColor: COLORS.danger, navyTone: 'onNavyDanger' },
};
