/** Durations and dates as the screens word them. */
import { formatTimer } from '@call-link/core/call/format-timer.ts';
import { DAY_SEC, HOUR_SEC, MINUTE_SEC } from '@call-link/core/links/lifetime.ts';

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns a timer for up to 24 hours, and "29d 23h" for longer. */
export function formatCountdown(remainingMs: number): string {
  const remainingSec = Math.floor(remainingMs / 1000);
  if (remainingSec <= DAY_SEC) return formatTimer(remainingMs);
  const days = Math.floor(remainingSec / DAY_SEC);
  const hours = Math.floor((remainingSec % DAY_SEC) / HOUR_SEC);
  return `${days}d ${hours}h`;
}

/** Returns the largest whole unit in words: "30 minutes", "24 hours" or "3 days". */
export function formatDuration(totalSec: number): string {
  if (totalSec < HOUR_SEC) return formatCount(Math.floor(totalSec / MINUTE_SEC), 'minute');
  if (totalSec <= DAY_SEC) return formatCount(Math.floor(totalSec / HOUR_SEC), 'hour');
  return formatCount(Math.floor(totalSec / DAY_SEC), 'day');
}

/** Like `formatDuration`, for narrow controls: "30 min". */
export function formatShortDuration(totalSec: number): string {
  return formatDuration(totalSec).replace(/minutes?/, 'min');
}

/** Returns "just now" or "3 min ago". */
export function formatElapsedTime(elapsedMs: number): string {
  const elapsedSec = elapsedMs / 1000;
  return elapsedSec < MINUTE_SEC ? 'just now' : `${formatShortDuration(elapsedSec)} ago`;
}

const TIME_OPTIONS: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };

/** Returns "Fri, Jan 8, 7:50 PM", in the phone's locale and time zone. */
export function formatDateTime(timestamp: number): string {
  return new Date(timestamp).toLocaleString(undefined, {
    ...TIME_OPTIONS,
    weekday: 'short',
    month: 'short',
    day: 'numeric',
  });
}

/** Returns "January 8, 2027 at 7:50 PM GMT+1", for text that is read elsewhere or much later. */
export function formatFullDateTime(timestamp: number): string {
  return new Date(timestamp).toLocaleString(undefined, {
    ...TIME_OPTIONS,
    year: 'numeric',
    month: 'long',
    day: 'numeric',
    timeZoneName: 'short',
  });
}

/** Returns `timeOfDay` (`HH:mm`) on the phone's 12-hour or 24-hour clock. */
export function formatTimeOfDay(timeOfDay: string): string {
  return new Date(`1970-01-01T${timeOfDay}:00Z`).toLocaleTimeString(undefined, {
    ...TIME_OPTIONS,
    timeZone: 'UTC',
  });
}
