import { MINUTE, SECOND } from '@farhail/protocol';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';

function createFormatter(options: Intl.DateTimeFormatOptions) {
  const dateTimeFormat = new Intl.DateTimeFormat(undefined, options);
  return (timestamp: string) => dateTimeFormat.format(new Date(timestamp));
}

const formatWeekday = createFormatter({ weekday: 'long' });
export const formatDayAndMonth = createFormatter({ day: 'numeric', month: 'short' });
const formatFullDate = createFormatter({ day: 'numeric', month: 'short', year: 'numeric' });

export const formatClockTime = createFormatter({ hour: 'numeric', minute: '2-digit' });

/** Any positive `durationMs` is at least one second. */
export const roundToSeconds = (durationMs: number): number =>
  durationMs > 0 ? Math.max(1, Math.round(durationMs / SECOND)) : 0;

/** "0:07". */
export function formatMinutesSeconds(durationMs: number): string {
  const seconds = roundToSeconds(durationMs);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** "Today", "Yesterday", "Monday", then dates. */
export function formatDayLabel(timestamp: string, now: number): string {
  const daysAgo = differenceInCalendarDays(now, timestamp);
  if (daysAgo < 1) return 'Today';
  if (daysAgo < 2) return 'Yesterday';
  if (daysAgo < 7) return formatWeekday(timestamp);
  return isSameYear(timestamp, now) ? formatDayAndMonth(timestamp) : formatFullDate(timestamp);
}

export const formatTimeOrDay = (timestamp: string, now: number): string =>
  differenceInCalendarDays(now, timestamp) < 1
    ? formatClockTime(timestamp)
    : formatDayLabel(timestamp, now);

/** "5 minutes ago", or null within the first minute. */
export const formatAge = (timestamp: string, now: number): string | null =>
  now - Date.parse(timestamp) < MINUTE
    ? null
    : formatDistanceStrict(timestamp, now, { addSuffix: true, roundingMethod: 'floor' });
