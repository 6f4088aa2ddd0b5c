import dayjs from 'dayjs';
import { addCalendarMonths, countMonthsBetween, formatPeriod, getPeriodEnd } from './dates';

it.each(['1900-01-31', '2000-02-29', '2027-12-30', '2100-03-01'])('adds months to %s as dayjs does', (date) => {
  const monthCounts = Array.from({ length: 241 }, (_, index) => index - 120);
  expect(monthCounts.map((monthCount) => addCalendarMonths(date, monthCount))).toEqual(
    monthCounts.map((monthCount) => dayjs(date).add(monthCount, 'month').format('YYYY-MM-DD')),
  );
});

it.each([
  ['2027-01-31', '2027-02-27', 0],
  ['2027-01-31', '2027-02-28', 1],
  ['2027-01-31', '2027-01-30', -1],
  ['2020-06-15', '2027-06-15', 84],
])('counts the months from %s to %s as %i', (startDate, endDate, expectedCount) => {
  expect(countMonthsBetween(startDate, endDate)).toBe(expectedCount);
});

it.each([
  ['2027-01-07', 12, '2028-01-06'],
  ['2027-03-01', 12, '2028-02-29'],
  ['2028-02-29', 12, '2029-02-28'],
  ['2027-08-31', 6, '2028-02-29'],
])('ends a period from %s of %i months on %s', (startDate, monthCount, expectedDate) => {
  expect(getPeriodEnd(startDate, monthCount)).toBe(expectedDate);
});

it.each([
  ['2026-12-01', '2026-12-31', 'Dec 2026'],
  ['2026-11-01', '2026-12-31', 'Nov to Dec 2026'],
  ['2026-10-01', '2027-03-31', 'Oct 2026 to Mar 2027'],
  ['2026-11-05', '2026-12-04', '5 Nov to 4 Dec 2026'],
  ['2026-11-05', '2026-11-05', '5 Nov 2026'],
])('formats %s to %s as %j', (startDate, endDate, expectedText) => {
  expect(formatPeriod(startDate, endDate)).toBe(expectedText);
});
