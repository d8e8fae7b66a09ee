import { expect, test } from 'vitest';
import { formatTimeOfDay } from '../ui/format-time.ts';
import { formatQuietHours } from './format-quiet-hours.ts';

const QUIET_HOURS = { enabled: true, start: '22:00', end: '08:00', days: [1], timezone: 'UTC' };
// The machine's locale decides between a 12-hour and a 24-hour clock.
const TIME_RANGE = `${formatTimeOfDay('22:00')} – ${formatTimeOfDay('08:00')}`;

test.each([
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  [[1, 2, 3, 4, 5], 'Weekdays'],
  [[0, 6], 'Weekends'],
  [[0, 3, 1], 'Mon, Wed, Sun'],
])('names the days %j "%s"', (days, expected) => {
  expect(formatQuietHours({ ...QUIET_HOURS, days }, 'UTC')).toBe(`${expected}, ${TIME_RANGE}`);
});

test('says "Off" for disabled quiet hours', () => {
  expect(formatQuietHours({ ...QUIET_HOURS, enabled: false }, 'UTC')).toBe('Off');
});

test("names a time zone that is not the phone's", () => {
  const tokyoNights = { ...QUIET_HOURS, timezone: 'Asia/Tokyo' };
  expect(formatQuietHours(tokyoNights, 'UTC')).toMatch(/ \(Asia\/Tokyo\)$/);
});
