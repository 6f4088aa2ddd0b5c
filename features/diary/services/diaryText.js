// Display text of the diary and of wages.
import dayjs from 'dayjs';
import { findOption } from '../../../utils/collections';
import { addCalendarDays, formatDate, formatMonth } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { TRADES } from '../constants';

export const getTradeLabel = (trade) => findOption(TRADES, trade).label;

/** Formats crews as `Masons 3 · Helpers 4.5`. */
export function describeCrews(crews) {
  return joinDetails(...crews.map((crew) => `${getTradeLabel(crew.trade)} ${formatNumber(crew.workers)}`));
}

/** Formats durationSec, rounded down, as `4:07`. */
export function formatDuration(durationSec) {
  return `${Math.floor(durationSec / 60)}:${String(Math.floor(durationSec % 60)).padStart(2, '0')}`;
}

/** Formats date as `Thu, 7 Jan 2027`. */
export function formatWeekdayDate(date) {
  return `${dayjs(date).format('ddd')}, ${formatDate(date)}`;
}

/** Returns the list heading for date. A week starts on Monday. */
export function getPeriodTitle(date, today) {
  const weekStartDate = addCalendarDays(today, -((dayjs(today).day() + 6) % 7));
  return date >= weekStartDate && date < today ? 'Earlier this week' : formatMonth(date);
}
