import { formatDateRange, listDateRangePresets, moveRangeEnd } from './dateRanges';

it.each([
  ['2028-03-02', 'Last 7 days', '2028-02-25', '2028-03-02'],
  ['2028-03-02', 'Last month', '2028-02-01', '2028-02-29'],
  ['2027-01-10', 'Last month', '2026-12-01', '2026-12-31'],
  ['2026-11-10', 'Last 30 days', '2026-10-12', '2026-11-10'],
])('on %s, "%s" runs from %s to %s', (today, label, startDate, endDate) => {
  expect(listDateRangePresets(today)).toContainEqual({ label, startDate, endDate });
});

it.each([
  ['2026-09-01', '2026-09-15', 'This month'],
  ['2026-09-02', '2026-09-07', 'Sep 2 – Sep 7'],
  ['2026-09-07', '2026-09-07', 'Sep 7'],
  ['2025-12-20', '2026-01-05', 'Dec 20, 2025 – Jan 5, 2026'],
])('formats %s to %s as "%s"', (startDate, endDate, expected) => {
  expect(formatDateRange({ startDate, endDate }, '2026-09-15')).toBe(expected);
});

it('moves the end date along when the start date passes it', () => {
  const range = { startDate: '2026-09-01', endDate: '2026-09-07' };

  expect(moveRangeEnd(range, 'startDate', '2026-09-10')).toEqual({
    startDate: '2026-09-10',
    endDate: '2026-09-10',
  });
});

it('uses the preferred label among presets with equal dates', () => {
  const range = { startDate: '2027-01-01', endDate: '2027-01-10' };

  expect(formatDateRange(range, '2027-01-10', 'This year')).toBe('This year');
});
