import type { Schema } from '@/types/schema';

import { formatDateTime, formatTime } from './dates';

const DAY_MS = 24 * 60 * 60 * 1000;
const DAY_NAMES: Record<string, string> = {
  Mo: 'Mon',
  Tu: 'Tue',
  We: 'Wed',
  Th: 'Thu',
  Fr: 'Fri',
  Sa: 'Sat',
  Su: 'Sun',
  PH: 'Holidays',
};

function formatClockTime(hour: number, minutes: string): string {
  const period = hour % 24 < 12 ? 'AM' : 'PM';
  return `${hour % 12 || 12}${minutes === '00' ? '' : `:${minutes}`} ${period}`;
}

/** Rewrites valid OpenStreetMap hours for reading, one line per rule. The server evaluates them. */
export function formatOpeningHours(hours: string): string[] {
  return hours.split(';').flatMap((rule) => {
    const line = rule
      .trim()
      .replace(/^(24\/7|(Mo-Su )?00:00-24:00)$/, 'Open 24 hours, every day')
      .replace(/00:00-24:00/g, '24 hours')
      .replace(/^(Mo-Su )?(?=\d\d:)/, 'Every day ')
      .replace(/\b(Mo|Tu|We|Th|Fr|Sa|Su|PH)\b/g, (day) => DAY_NAMES[day] ?? day)
      .replace(/(\d\d?):(\d\d)/g, (_, hour, minutes) => formatClockTime(Number(hour), minutes))
      .replace(/\boff\b/g, 'closed')
      .replace(/,\s*/g, ', ')
      .replace(/\s*-\s*/g, ' – ');
    return line || [];
  });
}

/** "Open until 10:00 PM" or "Closed until 6:00 AM", on the station's clock. */
export function describeOpenStatus(
  { isOpen, changesAt }: Schema<'StationOpenStatus'>,
  timeZone: string,
  now = Date.now(),
): string {
  if (changesAt === null) return isOpen ? 'Open 24 hours' : 'Closed';
  const time = formatTime(changesAt, timeZone);
  const isWithinDay = Date.parse(changesAt) - now < DAY_MS;
  const when = isWithinDay ? time : formatDateTime(changesAt, timeZone);
  return `${isOpen ? 'Open' : 'Closed'} until ${when}`;
}
