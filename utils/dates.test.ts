import {
  formatDateOnly,
  formatDateTime,
  formatDayHeading,
  formatRecentTime,
  formatRelativeTime,
  toDateOnly,
} from './dates';

const CHICAGO = 'America/Chicago';

it('assigns an instant to the calendar day of the time zone', () => {
  expect(toDateOnly('2026-09-08T02:23:00Z', CHICAGO)).toBe('2026-09-07');
});

it('formats an instant in the time zone', () => {
  expect(formatDateTime('2026-09-08T02:23:00Z', CHICAGO)).toMatch(/^Sep 7, 9:23\sPM$/);
});

it('never shifts a date-only value', () => {
  expect(formatDateOnly('2026-03-31')).toBe('Mar 31');
  expect(formatDateOnly('2026-01-01', { hasYear: true })).toBe('Jan 1, 2026');
});

it.each([
  ['2026-03-09T05:10:00Z', 'Today'],
  ['2026-03-08T06:10:00Z', 'Yesterday'],
  ['2026-03-08T05:50:00Z', 'Mar 7, 2026'],
])('heads %s with %s on the day after a daylight saving change', (instant, expected) => {
  expect(formatDayHeading(instant, CHICAGO, '2026-03-09T05:30:00Z')).toBe(expected);
});

it.each([
  ['2026-01-10T12:05:00Z', 'just now'],
  ['2026-01-10T11:55:00Z', '5 min ago'],
  ['2026-01-10T09:00:00Z', '3 hr ago'],
  ['2026-01-09T11:00:00Z', '1 day ago'],
  ['2026-01-07T12:00:00Z', '3 days ago'],
])('describes %s as %s', (instant, expected) => {
  expect(formatRelativeTime(instant, '2026-01-10T12:00:00Z')).toBe(expected);
});

it.each([
  [7, /^9:23\sPM$/],
  [8, /^Sep 7, 9:23\sPM$/],
])('formatRecentTime of Sep 7 on Sep %i matches %s', (day, expected) => {
  expect(formatRecentTime(new Date(2026, 8, 7, 21, 23), new Date(2026, 8, day, 23))).toMatch(
    expected,
  );
});
