import { formatCount } from './text';

/** An ISO 8601 string, epoch milliseconds or a Date. */
type Instant = string | number | Date;

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const FORMAT_OPTIONS = {
  time: { hour: 'numeric', minute: '2-digit' },
  monthDay: { month: 'short', day: 'numeric' },
  date: { month: 'short', day: 'numeric', year: 'numeric' },
  numericDate: { month: '2-digit', day: '2-digit', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing a formatter is slow in Hermes, and list rows format many dates.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatInstant(
  instant: Instant,
  style: keyof typeof FORMAT_OPTIONS,
  timeZone: string | undefined,
): string {
  const key = `${style} ${timeZone}`;
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat('en-US', { ...FORMAT_OPTIONS[style], timeZone });
  formatters.set(key, formatter);
  return formatter.format(new Date(instant));
}

/** "3:42 PM". Here and below, an omitted `timeZone` means the device's. */
export function formatTime(instant: Instant, timeZone?: string): string {
  // A no-break space keeps "PM" on the line of its digits.
  return formatInstant(instant, 'time', timeZone).replace(/\s/, '\u00A0');
}

/** "Sep 7, 2026". */
export function formatDate(instant: Instant, timeZone?: string): string {
  return formatInstant(instant, 'date', timeZone);
}

/** "Sep 7, 9:23 PM". */
export function formatDateTime(instant: Instant, timeZone?: string): string {
  return `${formatInstant(instant, 'monthDay', timeZone)}, ${formatTime(instant, timeZone)}`;
}

/** The calendar day of `instant` in `timeZone`, as "2026-09-07". */
export function toDateOnly(instant: Instant, timeZone?: string): string {
  const [month, day, year] = formatInstant(instant, 'numericDate', timeZone).split('/');
  return `${year}-${month}-${day}`;
}

/** "9:23 PM" on the device's current day, and "Sep 7, 9:23 PM" on any other. */
export function formatRecentTime(instant: Instant, now: Instant = Date.now()): string {
  return toDateOnly(instant) === toDateOnly(now) ? formatTime(instant) : formatDateTime(instant);
}

/** "2026-03-31" as "Mar 31", in every time zone. */
export function formatDateOnly(dateOnly: string, { hasYear = false } = {}): string {
  return formatInstant(dateOnly, hasYear ? 'date' : 'monthDay', 'UTC');
}

/** "Today", "Yesterday" or the date. */
export function formatDayHeading(
  instant: Instant,
  timeZone?: string,
  now: Instant = Date.now(),
): string {
  const ageMs = Date.parse(toDateOnly(now, timeZone)) - Date.parse(toDateOnly(instant, timeZone));
  if (ageMs === 0) return 'Today';
  return ageMs === DAY_MS ? 'Yesterday' : formatDate(instant, timeZone);
}

/** "just now", "5 min ago", "3 hr ago" or "2 days ago". Hermes has no Intl.RelativeTimeFormat. */
export function formatRelativeTime(instant: Instant, now: Instant = Date.now()): string {
  const ageMs = new Date(now).getTime() - new Date(instant).getTime();
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} hr ago`;
  return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}
