import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatCountdown, formatDuration, formatElapsedTime } from './format-time.ts';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

describe('formatCountdown', () => {
  test.each([
    [30 * MINUTE_MS + 999, '30:00'],
    [30 * MINUTE_MS - 1, '29:59'],
    [7_000, '0:07'],
    [HOUR_MS, '1:00:00'],
    [DAY_MS - 1, '23:59:59'],
    [DAY_MS + 999, '24:00:00'],
    [DAY_MS + HOUR_MS, '1d 1h'],
    [30 * DAY_MS - 1, '29d 23h'],
  ])('formats %i ms as %s', (remainingMs, expected) => {
    expect(formatCountdown(remainingMs)).toBe(expected);
  });

  test('stops at zero after the expiry', () => {
    expect(formatCountdown(-5_000)).toBe('0:00');
  });
});

test('a countdown of up to a day parses back to its whole seconds', () => {
  fc.assert(
    fc.property(fc.nat(DAY_MS), (durationMs) => {
      const fields = formatCountdown(durationMs).split(':').map(Number);
      const totalSec = fields.reduce((total, field) => total * 60 + field);
      expect(totalSec).toBe(Math.floor(durationMs / 1000));
    }),
  );
});

test.each([
  [15 * MINUTE_MS, '15 minutes'],
  [HOUR_MS, '1 hour'],
  [DAY_MS, '24 hours'],
  [30 * DAY_MS, '30 days'],
])('formatDuration words %i ms as "%s"', (durationMs, expected) => {
  expect(formatDuration(durationMs / 1000)).toBe(expected);
});

test.each([
  [-2_000, 'just now'],
  [59_999, 'just now'],
  [MINUTE_MS, '1 min ago'],
  [4.5 * MINUTE_MS, '4 min ago'],
])('formatElapsedTime words %i ms as "%s"', (elapsedMs, expected) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expected);
});
