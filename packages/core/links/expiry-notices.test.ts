import { describe, expect, it } from 'vitest';
import { listExpiryNotices } from './expiry-notices.ts';

const DAY_MS = 86_400_000;

describe('listExpiryNotices', () => {
  it('gives a link of exactly one week only the 10-minute notice', () => {
    expect(listExpiryNotices({ createdAt: 0, expiresAt: 7 * DAY_MS })).toEqual([
      { type: 'expiring', dueAt: 7 * DAY_MS - 600_000 },
    ]);
  });

  it('adds reminders three days and one day ahead for a longer link', () => {
    expect(listExpiryNotices({ createdAt: 0, expiresAt: 30 * DAY_MS })).toEqual([
      { type: 'reminder', dueAt: 27 * DAY_MS },
      { type: 'reminder', dueAt: 29 * DAY_MS },
      { type: 'expiring', dueAt: 30 * DAY_MS - 600_000 },
    ]);
  });
});
