/** The weekly window in which a link does not ring. */
export interface QuietHours {
  enabled: boolean;
  /** `HH:mm`, inclusive. */
  start: string;
  /** `HH:mm`, exclusive. A value before `start` means that the window crosses midnight. */
  end: string;
  /** The weekdays on which a window starts; 0 is Sunday. */
  days: number[];
  /** An IANA time zone name. */
  timezone: string;
}

interface LocalTime {
  weekday: number;
  /** `HH:mm`, which sorts chronologically as a string. */
  timeOfDay: string;
}

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
/** ASCII only: the lower case of U+212A is "k", so an invalid name could match a cached one. */
const TIMEZONE_FORMAT = /^[\w/+:-]+$/;

// Constructing a formatter is slow. Zone names are case-insensitive, so lower-case keys bound the cache.
const formattersByTimezone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timezone: string): Intl.DateTimeFormat {
  const cacheKey = timezone.toLowerCase();
  let formatter = formattersByTimezone.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone: timezone,
      weekday: 'short',
      hour: '2-digit',
      minute: '2-digit',
      // `hour12: false` would format 00:30 as "24:30".
      hourCycle: 'h23',
    });
    formattersByTimezone.set(cacheKey, formatter);
  }
  return formatter;
}

/** Asks the formatter, because `Intl.supportedValuesOf` omits valid names such as Europe/Kyiv. */
export function isValidTimezone(timezone: string): boolean {
  if (!TIMEZONE_FORMAT.test(timezone)) return false;
  try {
    getFormatter(timezone);
    return true;
  } catch {
    return false;
  }
}

function getLocalTime(timezone: string, nowMs: number): LocalTime {
  const parts = getFormatter(timezone).formatToParts(nowMs);
  const getPart = (type: Intl.DateTimeFormatPartTypes): string =>
    parts.find((part) => part.type === type)?.value ?? '';
  return {
    weekday: WEEKDAY_NAMES.indexOf(getPart('weekday')),
    timeOfDay: `${getPart('hour')}:${getPart('minute')}`,
  };
}

export function isWithinQuietHours(quietHours: QuietHours, nowMs: number): boolean {
  const { enabled, start, end, days, timezone } = quietHours;
  if (!enabled) return false;

  const { weekday, timeOfDay } = getLocalTime(timezone, nowMs);
  if (start < end) return days.includes(weekday) && timeOfDay >= start && timeOfDay < end;
  if (timeOfDay >= start) return days.includes(weekday);

  const previousWeekday = (weekday + 6) % 7;
  return timeOfDay < end && days.includes(previousWeekday);
}
