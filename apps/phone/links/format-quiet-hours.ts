import type { QuietHours } from '@call-link/core/links/quiet-hours.ts';
import { formatTimeOfDay } from '../ui/format-time.ts';

/** In display order. `day` is the value in `QuietHours.days`. */
export const WEEKDAYS = [
  { day: 1, name: 'Monday', shortName: 'Mon' },
  { day: 2, name: 'Tuesday', shortName: 'Tue' },
  { day: 3, name: 'Wednesday', shortName: 'Wed' },
  { day: 4, name: 'Thursday', shortName: 'Thu' },
  { day: 5, name: 'Friday', shortName: 'Fri' },
  { day: 6, name: 'Saturday', shortName: 'Sat' },
  { day: 0, name: 'Sunday', shortName: 'Sun' },
];

const NAMED_DAY_LISTS: Record<string, string> = {
  'Mon, Tue, Wed, Thu, Fri, Sat, Sun': 'Every day',
  'Mon, Tue, Wed, Thu, Fri': 'Weekdays',
  'Sat, Sun': 'Weekends',
};

/** Returns "Every day, 10:00 PM – 8:00 AM", or "Off". A zone other than `phoneTimezone` is named. */
export function formatQuietHours(
  { enabled, start, end, days, timezone }: QuietHours,
  phoneTimezone: string,
): string {
  if (!enabled) return 'Off';
  const dayList = WEEKDAYS.filter(({ day }) => days.includes(day))
    .map(({ shortName }) => shortName)
    .join(', ');
  const text = `${NAMED_DAY_LISTS[dayList] ?? dayList}, ${formatTimeOfDay(start)} – ${formatTimeOfDay(end)}`;
  return timezone === phoneTimezone ? text : `${text} (${timezone.replaceAll('_', ' ')})`;
}
