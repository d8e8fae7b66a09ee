import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getDefaultQuietHours } from './presets.ts';
import { isValidTimezone, isWithinQuietHours, type QuietHours } from './quiet-hours.ts';

function isQuietAt(isoTime: string, overrides: Partial<QuietHours> = {}) {
  const quietHours = { ...getDefaultQuietHours('qrSign', 'UTC'), ...overrides };
  return isWithinQuietHours(quietHours, Date.parse(isoTime));
}

describe('isWithinQuietHours', () => {
  it.each([
    ['2027-01-06T21:59:59.999Z', false],
    ['2027-01-06T22:00:00.000Z', true],
    ['2027-01-07T07:59:59.999Z', true],
    ['2027-01-07T08:00:00.000Z', false],
  ])('includes the start and excludes the end: %s is %s', (isoTime, expected) => {
    expect(isQuietAt(isoTime)).toBe(expected);
  });

  it('is never quiet while disabled', () => {
    expect(isQuietAt('2027-01-06T23:00Z', { enabled: false })).toBe(false);
  });

  it('assigns a window to the day on which it starts', () => {
    const wednesdaysOnly = { days: [3] };
    expect(isQuietAt('2027-01-07T02:00Z', wednesdaysOnly)).toBe(true);
    expect(isQuietAt('2027-01-06T02:00Z', wednesdaysOnly)).toBe(false);
  });

  it.each([
    ['2027-03-28T05:59Z', true],
    ['2027-03-28T06:00Z', false],
    ['2027-10-31T06:59Z', true],
    ['2027-10-31T07:00Z', false],
  ])('follows daylight saving time in Berlin: %s is %s', (isoTime, expected) => {
    expect(isQuietAt(isoTime, { timezone: 'Europe/Berlin' })).toBe(expected);
  });

  it('is quiet in the first hour after midnight', () => {
    expect(isQuietAt('2027-01-06T00:30Z', { start: '00:00', end: '06:00' })).toBe(true);
  });
});

describe('isWithinQuietHours against an oracle that does not use Intl', () => {
  const MINUTES_PER_DAY = 1440;
  const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
  const isBetween = (timeMs: number, from: string, to: string) =>
    timeMs >= Date.parse(from) && timeMs < Date.parse(to);

  // The legal UTC offsets of 2027, in minutes.
  const offsetsByTimezone: Record<string, (timeMs: number) => number> = {
    'Asia/Kathmandu': () => 345,
    'Pacific/Kiritimati': () => 840,
    'Pacific/Pago_Pago': () => -660,
    'Europe/Berlin': (time) =>
      isBetween(time, '2027-03-28T01:00Z', '2027-10-31T01:00Z') ? 120 : 60,
    'America/New_York': (time) =>
      isBetween(time, '2027-03-14T07:00Z', '2027-11-07T06:00Z') ? -240 : -300,
    'Australia/Lord_Howe': (time) =>
      isBetween(time, '2027-04-03T15:00Z', '2027-10-02T15:30Z') ? 630 : 660,
  };

  function listQuietMinutesOfWeek(days: number[], startMinute: number, endMinute: number) {
    const minutes = new Set<number>();
    for (const day of days) {
      for (let minute = startMinute; minute % MINUTES_PER_DAY !== endMinute; minute += 1) {
        minutes.add((day * MINUTES_PER_DAY + minute) % MINUTES_PER_WEEK);
      }
    }
    return minutes;
  }

  function getMinuteOfWeek(timezone: string, timeMs: number) {
    const local = new Date(timeMs + offsetsByTimezone[timezone](timeMs) * 60_000);
    return local.getUTCDay() * MINUTES_PER_DAY + local.getUTCHours() * 60 + local.getUTCMinutes();
  }

  const formatMinute = (minute: number) => new Date(minute * 60_000).toISOString().slice(11, 16);

  it('agrees for any window, days, zone and time', () => {
    // Quarter hours make a call at a window's exact boundary likely.
    const minuteOfDay = fc.nat(95).map((quarter) => quarter * 15);
    const timeIn2027 = fc
      .tuple(fc.nat(365 * 96 - 1), fc.constantFrom(-1, 0, 60_000))
      .map(([quarter, deltaMs]) => Date.UTC(2027, 0, 1) + quarter * 900_000 + deltaMs);
    const scenario = fc.record({
      window: fc.uniqueArray(minuteOfDay, { minLength: 2, maxLength: 2 }),
      days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      timezone: fc.constantFrom(...Object.keys(offsetsByTimezone)),
      timeMs: timeIn2027,
    });

    fc.assert(
      fc.property(scenario, ({ window: [start, end], days, timezone, timeMs }) => {
        const quietHours = {
          enabled: true,
          start: formatMinute(start),
          end: formatMinute(end),
          days,
          timezone,
        };
        const expected = listQuietMinutesOfWeek(days, start, end).has(
          getMinuteOfWeek(timezone, timeMs),
        );
        expect(isWithinQuietHours(quietHours, timeMs)).toBe(expected);
      }),
      { numRuns: 2_000 },
    );
  });
});

describe('isValidTimezone', () => {
  it.each(['Europe/Kyiv', 'Asia/Kolkata', 'UTC', 'europe/berlin'])('accepts %s', (timezone) => {
    expect(isValidTimezone(timezone)).toBe(true);
  });

  it.each(['', 'Mars/Olympus', 'Berlin'])('refuses "%s"', (timezone) => {
    expect(isValidTimezone(timezone)).toBe(false);
  });

  it('refuses a name with the Kelvin sign, whose lower case is a cached name', () => {
    isValidTimezone('Europe/Kyiv');
    expect(isValidTimezone('Europe/\u212Ayiv')).toBe(false);
  });
});
