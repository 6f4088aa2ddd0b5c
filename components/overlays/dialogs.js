// Dialogs and sheets as async functions.
import { openOverlay } from '../../contexts/overlays';
import { DATE_RANGE_PRESETS, formatDateBounds, resolveDateRange } from '../../utils/dateRanges';
import { PermissionDeniedError, getUserMessage } from '../../utils/errors';
import DateSheet from './DateSheet';
import Dialog from './Dialog';
import OptionSheet from './OptionSheet';

/** Takes the props of Dialog and resolves to the key of the pressed action, or to undefined for Back. */
export function showDialog(props) {
  return openOverlay(Dialog, props);
}

export function showMessage({ title, message }) {
  return showDialog({ title, message, actions: [{ label: 'OK', variant: 'primary' }] });
}

/** Resolves to true if the owner presses confirmLabel. Other props go to Dialog. */
export async function confirmAction({ confirmLabel, cancelLabel = 'Cancel', isDestructive, ...props }) {
  const actions = [
    { label: cancelLabel },
    { key: true, label: confirmLabel, variant: isDestructive ? 'danger' : 'primary' },
  ];
  return (await showDialog({ ...props, actions })) === true;
}

/** Resolves to true if the owner presses Delete. props.message says what goes with the record. */
export function confirmDeletion(props) {
  return confirmAction({ confirmLabel: 'Delete', cancelLabel: 'Keep', isDestructive: true, ...props });
}

/** Takes the props of OptionSheet and resolves to the chosen key, or to undefined if the sheet is dismissed. */
export function pickOption(props) {
  return openOverlay(OptionSheet, props);
}

/** Takes the props of DateSheet and resolves to the date, to null for none, or to undefined if dismissed. */
export function pickDate(props) {
  return openOverlay(DateSheet, props);
}

/** Resolves to a preset or custom date range, or to undefined if a sheet is dismissed. */
export async function pickDateRange({ range, today }) {
  const presetOptions = DATE_RANGE_PRESETS.map(({ key, label }) => ({
    key,
    label,
    detail: key !== 'All' && formatDateBounds(resolveDateRange(key, today)),
  }));
  const options = [...presetOptions, { key: 'Custom', label: 'Choose dates' }];
  const key = await pickOption({ title: 'Dates', options, selectedKey: range.key });
  if (key !== 'Custom') return key && resolveDateRange(key, today);

  const firstDate = await pickDate({ title: 'From', date: range.startDate });
  const secondDate = firstDate && (await pickDate({ title: 'To', date: firstDate }));
  const [startDate, endDate] = [firstDate, secondDate].sort();
  return secondDate && { key, startDate, endDate };
}

/** Shows the owner's text for error. A denied permission gets a button that opens the system settings. */
export async function showErrorDialog(deps, error) {
  const message = getUserMessage(error);
  if (!(error instanceof PermissionDeniedError)) {
    await showMessage({ title: 'That could not be done', message });
  } else if (
    await confirmAction({ title: 'Permission needed', message, confirmLabel: 'Settings', cancelLabel: 'Not now' })
  ) {
    await deps.links.openSettings();
  }
}
