import { parseDateText } from './dateParsing';
import { resolveDateRange } from './dateRanges';
import { addCalendarDays, addCalendarMonths, countDaysBetween, formatDate, toCalendarDate } from './dates';
import { dateSchema } from './validation';

describe.each([
  ['Asia/Kolkata', -330],
  ['America/Los_Angeles', 420],
  ['Pacific/Kiritimati', -840],
])('in the time zone %s', (timeZone, expectedOffsetMinutes) => {
  beforeEach(() => setTimeZone(timeZone));

  it('takes the local date just after and just before midnight', () => {
    expect(new Date(2026, 3, 1).getTimezoneOffset()).toBe(expectedOffsetMinutes);
    expect(toCalendarDate(new Date(2026, 3, 1, 0, 30))).toBe('2026-04-01');
    expect(toCalendarDate(new Date(2026, 3, 1, 23, 30))).toBe('2026-04-01');
    expect(formatDate('2026-04-01')).toBe('1 Apr 2026');
  });

  it('counts and adds days across a daylight-saving change', () => {
    expect(countDaysBetween('2026-03-01', '2026-03-31')).toBe(30);
    expect(addCalendarDays('2026-10-31', 2)).toBe('2026-11-02');
  });

  it('clamps added months to the last day of the month', () => {
    expect([1, 2, 13].map((monthCount) => addCalendarMonths('2027-01-31', monthCount))).toEqual([
      '2027-02-28',
      '2027-03-31',
      '2028-02-29',
    ]);
  });

  it.each([
    ['LastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
    ['ThisFinancialYear', '2027-03-31', '2026-04-01', '2027-03-31'],
    ['ThisFinancialYear', '2027-04-01', '2027-04-01', '2028-03-31'],
    ['LastFinancialYear', '2027-01-07', '2025-04-01', '2026-03-31'],
  ])('resolves %s on %s', (key, today, startDate, endDate) => {
    expect(resolveDateRange(key, today)).toEqual({ key, startDate, endDate });
  });
});

describe('parseDateText', () => {
  const options = { today: '2027-01-07' };

  it.each([
    '3/4/26',
    '03-Apr-2026',
    '3rd April 2026',
    '3.4.2026',
    '2026-04-03',
    'Fri, April 3, 2026',
    '2026-04-03T23:30:00',
  ])('parses %j as 2026-04-03', (text) => {
    expect(parseDateText(text, options)).toBe('2026-04-03');
  });

  it.each(['31/2/2026', '29/2/2027', '3/13/2026', '3/4', '3/4/202', 'soon'])('returns null for %j', (text) => {
    expect(parseDateText(text, options)).toBeNull();
  });
});

it.each([
  ['1899-12-31', false],
  ['1900-01-01', true],
  ['2100-12-31', true],
  ['2101-01-01', false],
  ['2027-02-30', false],
])('validates the date %s as %s', (date, isExpectedValid) => {
  expect(dateSchema.safeParse(date).success).toBe(isExpectedValid);
});
