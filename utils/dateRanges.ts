import { formatDateOnly } from './dates';

/** Inclusive calendar days, as "2026-09-07". */
export interface DateRange {
  startDate: string;
  endDate: string;
}

interface DateRangePreset extends DateRange {
  label: string;
}

export function addDays(dateOnly: string, dayCount: number): string {
  const date = new Date(dateOnly);
  date.setUTCDate(date.getUTCDate() + dayCount);
  return date.toISOString().slice(0, 10);
}

export function getMonthStart(dateOnly: string): string {
  return `${dateOnly.slice(0, 8)}01`;
}

export function listDateRangePresets(today: string): DateRangePreset[] {
  const lastMonthEnd = addDays(getMonthStart(today), -1);
  return [
    { label: 'Today', startDate: today, endDate: today },
    { label: 'Last 7 days', startDate: addDays(today, -6), endDate: today },
    { label: 'Last 30 days', startDate: addDays(today, -29), endDate: today },
    { label: 'This month', startDate: getMonthStart(today), endDate: today },
    { label: 'Last month', startDate: getMonthStart(lastMonthEnd), endDate: lastMonthEnd },
    { label: 'This year', startDate: `${today.slice(0, 4)}-01-01`, endDate: today },
  ];
}

/**
 * A preset's label, or the dates, as "Sep 1 – Sep 7". The year appears when it is not today's.
 * `preferredLabel` chooses among presets with equal dates, such as the month and the year in January.
 */
export function formatDateRange(
  { startDate, endDate }: DateRange,
  today: string,
  preferredLabel?: string,
): string {
  const presets = listDateRangePresets(today).filter(
    (candidate) => candidate.startDate === startDate && candidate.endDate === endDate,
  );
  const preset = presets.find(({ label }) => label === preferredLabel) ?? presets[0];
  if (preset) return preset.label;
  const hasYear = startDate.slice(0, 4) !== today.slice(0, 4);
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  return dates.map((date) => formatDateOnly(date, { hasYear })).join(' – ');
}

/** Moves one end of `range`, and the other end with it when they would cross. */
export function moveRangeEnd(range: DateRange, end: keyof DateRange, date: string): DateRange {
  const moved = { ...range, [end]: date };
  return moved.startDate <= moved.endDate ? moved : { startDate: date, endDate: date };
}
