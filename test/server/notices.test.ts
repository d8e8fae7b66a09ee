import { DAY_SEC, HOUR_SEC } from '@call-link/core/links/lifetime.ts';
import { describe, expect, test } from 'vitest';
import type { TestDevice } from '../support/test-device.ts';
import {
  advanceAndRunJobs,
  advanceToUtcHour,
  DAY_MS,
  holdPushes,
  MINUTE_MS,
  setUpLink,
  setUpRingingCall,
  startFileServer,
} from './scenarios.ts';

const server = await startFileServer();
const UNAVAILABLE = { status: 'unavailable', detail: 'Timeout', retryAfterMs: null } as const;
const NOTE_BODY = "Missed call: “I'm at your door”";

/** Returns the text of every notice so far, once the server's jobs have run at `time`. */
async function listNoticeBodies(device: TestDevice, time = server.clock.now()) {
  server.clock.set(time);
  await server.runJobs();
  return device.listNotices().map(({ body }) => body);
}

describe('the missed-call notice', () => {
  test('names the link and the time of the call, and is sent once', async () => {
    const { device, link, caller } = await setUpLink(server);
    const { callId } = await caller.missCall(link.slug);
    const [{ startedAt }] = await device.takeRecords();
    await server.runJobs();
    await advanceAndRunJobs(server, 5 * MINUTE_MS);
    expect(device.listNotices()).toEqual([
      {
        data: { type: 'missed', linkId: link.id, at: new Date(startedAt).toISOString() },
        title: link.name,
        body: 'Missed call',
        isSilent: false,
        collapseId: callId,
      },
    ]);
  });

  test('is replaced by one that holds the note', async () => {
    const { device, link, caller } = await setUpLink(server);
    const { callId, followUpToken } = await caller.missCall(link.slug);
    await server.runJobs();
    await caller.request('follow-up/send-note', { token: followUpToken, note: 'at-door' });
    await server.runJobs();
    expect(device.listNotices()).toMatchObject([
      { body: 'Missed call', collapseId: callId },
      { body: NOTE_BODY, collapseId: callId },
    ]);
  });

  test('is replaced for a note that arrives while it is being sent', async () => {
    const { device, link, caller } = await setUpLink(server);
    const answerPushes = holdPushes(server, device.pushToken);
    const { followUpToken } = await caller.missCall(link.slug);
    await expect.poll(device.listNotices).toHaveLength(1);
    await caller.request('follow-up/send-note', { token: followUpToken, note: 'at-door' });
    answerPushes({ status: 'sent' });
    expect(await listNoticeBodies(device)).toEqual(['Missed call', NOTE_BODY]);
  });

  test('is sent for a declined call only once a note arrives', async () => {
    const { device, caller, followUpToken, ownerSocket } = await setUpRingingCall(server);
    ownerSocket.send({ type: 'leave', reason: 'hang-up' });
    await ownerSocket.closed;
    expect(await listNoticeBodies(device)).toEqual([]);
    await caller.request('follow-up/send-note', { token: followUpToken, note: 'at-door' });
    expect(await listNoticeBodies(device)).toEqual([NOTE_BODY]);
  });

  test('is silent in quiet hours, with and without a note', async () => {
    advanceToUtcHour(server, 23);
    const { device, link, caller } = await setUpLink(server, { preset: 'qrSign' });
    const { followUpToken } = await caller.ring(link.slug);
    await server.runJobs();
    await caller.request('follow-up/send-note', { token: followUpToken!, note: 'car-in-way' });
    await server.runJobs();
    expect(device.listNotices()).toMatchObject([{ isSilent: true }, { isSilent: true }]);
  });

  test('is sent again after the delay that an unavailable service asks for', async () => {
    const { device, link, caller } = await setUpLink(server);
    server.push.setResponder(device.pushToken, () => ({
      ...UNAVAILABLE,
      retryAfterMs: 2 * MINUTE_MS,
    }));
    await caller.missCall(link.slug);
    await server.runJobs();
    server.push.setResponder(device.pushToken, null);
    const failedAt = server.clock.now();

    expect(await listNoticeBodies(device, failedAt + 1.5 * MINUTE_MS)).toHaveLength(1);
    expect(await listNoticeBodies(device, failedAt + 2 * MINUTE_MS)).toHaveLength(2);
    expect(await listNoticeBodies(device, failedAt + 9 * MINUTE_MS)).toHaveLength(2);
  });

  test('is given up after a day', async () => {
    const { device, link, caller } = await setUpLink(server);
    server.push.setResponder(device.pushToken, () => UNAVAILABLE);
    await caller.missCall(link.slug);
    await server.runJobs();
    expect(await listNoticeBodies(device, server.clock.now() + DAY_MS + MINUTE_MS)).toHaveLength(1);
  });
});

describe('the expiry notice', () => {
  const TEN_MINUTES = 'This link expires in 10 minutes.';

  test('is sent once, 10 minutes ahead', async () => {
    const { device, link } = await setUpLink(server);
    expect(await listNoticeBodies(device, link.expiresAt - 11 * MINUTE_MS)).toEqual([]);
    expect(await listNoticeBodies(device, link.expiresAt - 10 * MINUTE_MS)).toEqual([TEN_MINUTES]);
    expect(await listNoticeBodies(device, link.expiresAt - MINUTE_MS)).toEqual([TEN_MINUTES]);
  });

  test('follows a changed expiry', async () => {
    const { device, link } = await setUpLink(server);
    const { expiresAt } = await device.request('links/update', {
      linkId: link.id,
      lifetimeSec: HOUR_SEC,
    });
    expect(await listNoticeBodies(device, link.expiresAt - 10 * MINUTE_MS)).toEqual([]);
    expect(await listNoticeBodies(device, expiresAt - 10 * MINUTE_MS)).toEqual([TEN_MINUTES]);
  });

  test('is sent again for a link that was extended after it', async () => {
    const { device, link } = await setUpLink(server);
    await listNoticeBodies(device, link.expiresAt - 10 * MINUTE_MS);
    const { expiresAt } = await device.request('links/update', {
      linkId: link.id,
      lifetimeSec: HOUR_SEC,
    });
    expect(await listNoticeBodies(device, expiresAt - 10 * MINUTE_MS)).toEqual([
      TEN_MINUTES,
      TEN_MINUTES,
    ]);
  });

  test('is sent again after an unavailable service', async () => {
    const { device, link } = await setUpLink(server);
    server.push.setResponder(device.pushToken, () => UNAVAILABLE);
    await listNoticeBodies(device, link.expiresAt - 10 * MINUTE_MS);
    expect(await listNoticeBodies(device, link.expiresAt - 9 * MINUTE_MS)).toContain(
      'This link expires in 9 minutes.',
    );
  });

  test('is not sent once the link has expired', async () => {
    const { device, link } = await setUpLink(server);
    expect(await listNoticeBodies(device, link.expiresAt)).toEqual([]);
  });
});

describe('reminders', () => {
  test('of a link that lasts over a week come three days and one day ahead', async () => {
    const { device, link } = await setUpLink(server, { lifetimeSec: 30 * DAY_SEC });
    for (const leadMs of [4 * DAY_MS, 3 * DAY_MS, 2 * DAY_MS, DAY_MS, 10 * MINUTE_MS]) {
      await listNoticeBodies(device, link.expiresAt - leadMs);
    }
    expect(device.listNotices()).toMatchObject([
      { data: { type: 'reminder' }, body: 'This link expires in 3 days.' },
      { data: { type: 'reminder' }, body: 'This link expires in 1 day.' },
      { data: { type: 'expiring' } },
    ]);
  });

  test('are not sent for a link of exactly one week', async () => {
    const { device, link } = await setUpLink(server, { lifetimeSec: 7 * DAY_SEC });
    expect(await listNoticeBodies(device, link.expiresAt - DAY_MS)).toEqual([]);
  });

  test('that are already past when the expiry changes are skipped', async () => {
    const { device, link } = await setUpLink(server, { lifetimeSec: 30 * DAY_SEC });
    server.clock.advance(10 * DAY_MS);
    const { expiresAt } = await device.request('links/update', {
      linkId: link.id,
      lifetimeSec: 2 * DAY_SEC,
    });
    expect(await listNoticeBodies(device)).toEqual([]);
    expect(await listNoticeBodies(device, expiresAt - DAY_MS)).toEqual([
      'This link expires in 1 day.',
    ]);
  });

  test("that fall in the link's quiet hours wait for their end, and make a sound", async () => {
    advanceToUtcHour(server, 23);
    const { device, link } = await setUpLink(server, { preset: 'qrSign' });
    const dueAt = link.expiresAt - 3 * DAY_MS;
    expect(await listNoticeBodies(device, dueAt)).toEqual([]);

    await listNoticeBodies(device, dueAt + 9 * HOUR_SEC * 1000);
    expect(device.listNotices()).toMatchObject([
      { isSilent: false, body: 'This link expires in 2 days.' },
    ]);
  });

  test('are sent silently if the quiet hours last nearly all day', async () => {
    advanceToUtcHour(server, 23);
    const { device, link } = await setUpLink(server, { preset: 'qrSign' });
    const quietHours = { ...link.quietHours, start: '12:31', end: '12:30' };
    await device.request('links/update', { linkId: link.id, quietHours });
    await listNoticeBodies(device, link.expiresAt - 3 * DAY_MS);
    expect(device.listNotices()).toMatchObject([{ isSilent: true }]);
  });
});
