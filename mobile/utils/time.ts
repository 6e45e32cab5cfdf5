import { MINUTE, SECOND } from '@farhail/protocol';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';

function formatter(options: Intl.DateTimeFormatOptions) {
  const inPhoneLocale = new Intl.DateTimeFormat(undefined, options);
  return (at: string) => inPhoneLocale.format(new Date(at));
}

const weekday = formatter({ weekday: 'long' });
const dayAndMonth = formatter({ day: 'numeric', month: 'short' });
const fullDate = formatter({ day: 'numeric', month: 'short', year: 'numeric' });

export const formatClockTime = formatter({ hour: 'numeric', minute: '2-digit' });

/** Any positive `durationMs` is at least one second. */
export const roundToSeconds = (durationMs: number): number =>
  durationMs > 0 ? Math.max(1, Math.round(durationMs / SECOND)) : 0;

/** "0:07". */
export function formatMinutesSeconds(durationMs: number): string {
  const seconds = roundToSeconds(durationMs);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** "Today", "Yesterday", "Monday", then dates. */
export function formatDayLabel(at: string, now: number): string {
  const daysAgo = differenceInCalendarDays(now, at);
  if (daysAgo < 1) return 'Today';
  if (daysAgo < 2) return 'Yesterday';
  if (daysAgo < 7) return weekday(at);
  return isSameYear(at, now) ? dayAndMonth(at) : fullDate(at);
}

export const formatTimeOrDay = (at: string, now: number): string =>
  differenceInCalendarDays(now, at) < 1 ? formatClockTime(at) : formatDayLabel(at, now);

/** "5 minutes ago", or null within the first minute. */
export const formatAge = (at: string, now: number): string | null =>
  now - Date.parse(at) < MINUTE
    ? null
    : formatDistanceStrict(at, now, { addSuffix: true, roundingMethod: 'floor' });
