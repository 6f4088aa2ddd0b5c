// UI preferences, persisted through the preferences adapter.
import { create } from 'zustand';
import { formatRupees, formatShortRupees } from '../utils/money';

export const usePreferences = create(() => ({ currencyDisplay: 'Full' }));

/** Unreadable preferences must not block the records, so the defaults then stay. */
export async function loadPreferences(deps) {
  try {
    usePreferences.setState(await deps.preferences.readPreferences());
  } catch (error) {
    console.warn('readPreferences failed; the defaults apply', error);
  }
}

export function updatePreferences(deps, changes) {
  usePreferences.setState(changes);
  return deps.preferences.writePreferences(usePreferences.getState());
}

/** Returns the formatter for summary figures. Forms, ledgers and reports call formatRupees instead. */
export function useSummaryFormatter() {
  return usePreferences((preferences) => (preferences.currencyDisplay === 'Short' ? formatShortRupees : formatRupees));
}
