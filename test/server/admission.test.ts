import { getDefaultQuietHours } from '@call-link/core/links/presets.ts';
import { RING_TIMEOUT_MS } from '@call-link/core/protocol/timeouts.ts';
import { createDatabase } from '@call-link/server/database/database.ts';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createTestCaller } from '../support/test-caller.ts';
import { TEST_POOL_SIZE } from '../support/test-server.ts';
import {
  advanceToUtcHour,
  MINUTE_MS,
  readCall,
  setUpConnectedCall,
  setUpLink,
  setUpRingingCall,
  startFileServer,
} from './scenarios.ts';

const server = await startFileServer();
const NIGHTS = getDefaultQuietHours('qrSign', 'UTC');

/** Returns 'admitted', the reason for a refusal, or the id of an error. */
function attemptCall(slug: string, caller = createTestCaller(server)): Promise<string> {
  return caller.ring(slug).then(
    (response) => (response.result === 'admitted' ? 'admitted' : response.reason),
    ({ error }) => error,
  );
}

function attemptCalls(count: number, slug: string, caller?: ReturnType<typeof createTestCaller>) {
  return Promise.all(Array.from({ length: count }, () => attemptCall(slug, caller)));
}

/**
 * Locks a link's row, so that attempts read the link but wait before they store their call. The
 * returned function commits `changes` once `waitingCount` attempts are waiting.
 */
async function lockLink(linkId: string, changes: { paused: boolean; version?: number }) {
  const database = createDatabase(server.database.url, { queryTimeoutMs: 0 });
  const transaction = await database.startTransaction().execute();
  onTestFinished(async () => {
    if (!transaction.isCommitted) await transaction.rollback().execute();
    await database.destroy();
  });
  await transaction.updateTable('links').set(changes).where('id', '=', linkId).execute();

  const lockWaits = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return async (waitingCount: number) => {
    await expect
      .poll(async () => (await lockWaits.execute(database)).rows)
      .toHaveLength(waitingCount);
    await transaction.commit().execute();
  };
}

describe('an active link', () => {
  test('rings with its name, the keys of the caller and the deadline', async () => {
    const { device, link, caller } = await setUpLink(server, { name: 'Front door' });
    const { callId } = await caller.startCall(link.slug);
    const deadline = (await readCall(server, callId))!.created_at + RING_TIMEOUT_MS;
    expect(device.listRings()).toEqual([
      {
        type: 'call',
        sessionId: callId,
        linkId: link.id,
        linkName: 'Front door',
        deadline,
        ...caller.keys,
      },
    ]);
  });

  test('rings for exactly one of 20 callers at once', async () => {
    const { device, link } = await setUpLink(server);
    const unlockLink = await lockLink(link.id, { paused: false });
    const attempts = attemptCalls(20, link.slug);
    await unlockLink(TEST_POOL_SIZE);
    expect((await attempts).sort()).toEqual(['admitted', ...Array(19).fill('busy')]);
    expect(device.listRings()).toHaveLength(1);
  });

  test('is busy during a call on another link of the device, and records a missed call', async () => {
    const { device } = await setUpConnectedCall(server);
    const otherLink = await device.createLink();
    expect(await attemptCall(otherLink.slug)).toBe('busy');
    expect(await device.takeRecords()).toMatchObject([{ linkId: otherLink.id, outcome: 'missed' }]);
  });
});

describe('an inactive link', () => {
  test('is one that is unknown', async () => {
    expect(await attemptCall('A'.repeat(22))).toBe('link-inactive');
  });

  test('is one whose expiry has come, before any sweep', async () => {
    const { link } = await setUpLink(server);
    server.clock.set(link.expiresAt);
    expect(await attemptCall(link.slug)).toBe('link-inactive');
  });
});

describe('a paused link', () => {
  test('acceptance check 9: is unavailable, and rings again once resumed', async () => {
    const { device, link } = await setUpLink(server);
    await device.request('links/update', { linkId: link.id, paused: true });
    expect(await attemptCall(link.slug)).toBe('unavailable');
    expect(device.listRings()).toEqual([]);

    await device.request('links/update', { linkId: link.id, paused: false });
    expect(await attemptCall(link.slug)).toBe('admitted');
  });

  test('leaves no record, even in quiet hours', async () => {
    advanceToUtcHour(server, 23);
    const { device, link, caller } = await setUpLink(server, { preset: 'qrSign' });
    await device.request('links/update', { linkId: link.id, paused: true });
    expect(await caller.ring(link.slug)).toMatchObject({ followUpToken: null });
    expect(await device.takeRecords()).toEqual([]);
  });

  test('does not ring for an attempt that read it just before the pause committed', async () => {
    const { link } = await setUpLink(server);
    const commitPause = await lockLink(link.id, { paused: true, version: 1 });
    const attempt = attemptCall(link.slug);
    await commitPause(1);
    expect(await attempt).toBe('unavailable');
  });
});

describe('quiet hours', () => {
  const WEDNESDAYS = { ...NIGHTS, days: [3] };
  const BERLIN = { ...NIGHTS, timezone: 'Europe/Berlin' };

  test('acceptance check 6: a QR sign at 23:00 does not ring, and records the call', async () => {
    advanceToUtcHour(server, 23);
    const { device, link } = await setUpLink(server, { preset: 'qrSign' });
    expect(await attemptCall(link.slug)).toBe('unavailable');
    expect(device.listRings()).toEqual([]);
    expect(await device.takeRecords()).toMatchObject([{ outcome: 'blockedDuringQuiet' }]);
  });

  test.each([
    ['Wednesdays, on Thursday', '2027-03-04T02:00Z', 'unavailable', WEDNESDAYS],
    ['Wednesdays, on Wednesday', '2027-03-10T02:00Z', 'admitted', WEDNESDAYS],
    ['Berlin as summer time starts', '2027-03-28T05:59Z', 'unavailable', BERLIN],
    ['Berlin as summer time starts', '2027-03-28T06:00Z', 'admitted', BERLIN],
    ['Berlin as summer time ends', '2027-10-31T06:59Z', 'unavailable', BERLIN],
    ['Berlin as summer time ends', '2027-10-31T07:00Z', 'admitted', BERLIN],
    [
      '00:00 to 06:00',
      '2027-11-01T00:30Z',
      'unavailable',
      { ...NIGHTS, start: '00:00', end: '06:00' },
    ],
  ])('%s: a call at %s is %s', async (_description, time, expectedResult, quietHours) => {
    server.clock.set(time);
    const { link } = await setUpLink(server, { quietHours });
    expect(await attemptCall(link.slug)).toBe(expectedResult);
  });

  test('hide that the line is busy', async () => {
    advanceToUtcHour(server, 23);
    const { device } = await setUpRingingCall(server);
    const quietLink = await device.createLink({ preset: 'qrSign' });
    expect(await attemptCall(quietLink.slug)).toBe('unavailable');
  });
});

describe('the rate limit', () => {
  test('passes exactly 5 of 50 attempts at once from one caller', async () => {
    const { link, caller } = await setUpLink(server);
    const results = await attemptCalls(50, link.slug, caller);
    expect(results.sort()).toEqual([
      'admitted',
      ...Array(4).fill('busy'),
      ...Array(45).fill('rate-limited'),
    ]);
  });

  test('leaves no record of a refused attempt', async () => {
    const { device, link } = await setUpRingingCall(server);
    await attemptCalls(8, link.slug, createTestCaller(server));
    expect(await device.takeRecords()).toHaveLength(5);
  });

  test('counts attempts on a paused link', async () => {
    const { device, link, caller } = await setUpLink(server);
    await device.request('links/update', { linkId: link.id, paused: true });
    await attemptCalls(5, link.slug, caller);
    expect(await attemptCall(link.slug, caller)).toBe('rate-limited');
  });

  test('tells how long until the oldest attempt leaves the window', async () => {
    const { link, caller } = await setUpLink(server);
    await attemptCall(link.slug, caller);
    server.clock.advance(3 * MINUTE_MS);
    await attemptCalls(4, link.slug, caller);
    const { retryAfterSec } = await caller.ring(link.slug).catch((refusal) => refusal);
    expect(Math.ceil(retryAfterSec / 60)).toBe(7);
  });

  test('frees one attempt for each that is 10 minutes old', async () => {
    const { link, caller } = await setUpLink(server);
    await attemptCalls(2, link.slug, caller);
    server.clock.advance(6 * MINUTE_MS);
    await attemptCalls(6, link.slug, caller);
    server.clock.advance(4 * MINUTE_MS);
    const results = await attemptCalls(5, link.slug, caller);
    expect(results.filter((result) => result !== 'rate-limited')).toHaveLength(2);
  });

  test('is separate for each link', async () => {
    const { device, link, caller } = await setUpLink(server);
    await attemptCalls(5, link.slug, caller);
    expect(await attemptCall((await device.createLink()).slug, caller)).toBe('busy');
  });

  test('behind a reverse proxy refuses only the sixth try of one of two callers', async () => {
    const { link } = await setUpLink(server);
    const firstCaller = createTestCaller(server, { address: '192.0.2.1' });
    const secondCaller = createTestCaller(server, { address: '192.0.2.2' });
    expect(await attemptCalls(5, link.slug, firstCaller)).not.toContain('rate-limited');
    expect(await attemptCall(link.slug, firstCaller)).toBe('rate-limited');
    expect(await attemptCall(link.slug, secondCaller)).toBe('busy');
  });
});

describe("a caller's fingerprint", () => {
  test('is the same on two links of one device', async () => {
    const { device, link, caller } = await setUpLink(server);
    await caller.missCall(link.slug);
    await caller.missCall((await device.createLink()).slug);
    const [first, second] = await device.takeRecords();
    expect(first.callerFingerprint).toBe(second.callerFingerprint);
  });

  test('differs between devices', async () => {
    const caller = createTestCaller(server);
    const fingerprints = new Set();
    for (const { device, link } of [await setUpLink(server), await setUpLink(server)]) {
      await caller.missCall(link.slug);
      fingerprints.add((await device.takeRecords())[0].callerFingerprint);
    }
    expect(fingerprints.size).toBe(2);
  });
});
