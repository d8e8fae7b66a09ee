import { HOUR_SEC, MAX_LIFETIME_SEC, MIN_LIFETIME_SEC } from '@call-link/core/links/lifetime.ts';
import { getDefaultQuietHours } from '@call-link/core/links/presets.ts';
import { describe, expect, test } from 'vitest';
import { createTestCaller } from '../support/test-caller.ts';
import { registerTestDevice } from '../support/test-device.ts';
import { advanceAndRunJobs, HOUR_MS, MINUTE_MS, setUpLink, startFileServer } from './scenarios.ts';

const server = await startFileServer();
const NIGHTS = getDefaultQuietHours('qrSign', 'UTC');

function listBlocks(linkId: string) {
  return server.database.selectFrom('blocks').selectAll().where('link_id', '=', linkId).execute();
}

describe('creating a link', () => {
  test.each([MIN_LIFETIME_SEC, MAX_LIFETIME_SEC])(
    'accepts a lifetime of exactly %d seconds',
    async (lifetimeSec) => {
      const { link } = await setUpLink(server, { lifetimeSec });
      expect(link.expiresAt - link.createdAt).toBe(lifetimeSec * 1000);
    },
  );

  test.each([
    ['at least 15 minutes', { lifetimeSec: MIN_LIFETIME_SEC - 1 }],
    ['at most 30 days', { lifetimeSec: MAX_LIFETIME_SEC + 1 }],
    ['Enter a name', { name: '  ' }],
    ['40 characters or fewer', { name: 'x'.repeat(41) }],
    ['different start and end', { quietHours: { ...NIGHTS, end: NIGHTS.start } }],
    ['known time zone', { quietHours: { ...NIGHTS, timezone: 'Europe/Atlantis' } }],
  ])('refuses bad input with "%s", and stores nothing', async (expectedMessage, fields) => {
    const device = await registerTestDevice(server);
    await expect(device.createLink(fields)).rejects.toThrow(expectedMessage);
    expect((await device.sync()).links).toEqual([]);
  });

  test('accepts a time zone that Intl.supportedValuesOf omits', async () => {
    const quietHours = { ...NIGHTS, timezone: 'Europe/Kyiv' };
    expect((await setUpLink(server, { quietHours })).link.quietHours).toEqual(quietHours);
  });

  test.each(['🚪'.repeat(21), `<b>"Tom" & '); drop table links;--\\`])(
    'rings with the name %s as typed',
    async (name) => {
      const { device, link, caller } = await setUpLink(server, { name });
      await caller.ring(link.slug);
      expect(device.listRings()).toMatchObject([{ linkName: name }]);
    },
  );

  test('five times at once makes one link', async () => {
    const device = await registerTestDevice(server);
    const { createRequest } = device.prepareLink();
    const responses = await Promise.all(
      Array.from({ length: 5 }, () => device.request('links/create', createRequest)),
    );
    const { links } = await device.sync();
    expect(links).toHaveLength(1);
    expect(responses).toEqual(Array(5).fill(links[0]));
  });

  test('for 30 days leaves it active, with no notice', async () => {
    const { device, link, caller } = await setUpLink(server, { lifetimeSec: MAX_LIFETIME_SEC });
    await server.runJobs();
    expect(device.listNotices()).toEqual([]);
    expect(await caller.ring(link.slug)).toMatchObject({ result: 'admitted' });
  });
});

describe('changing a link', () => {
  test('counts the new lifetime from now', async () => {
    const { device, link } = await setUpLink(server);
    server.clock.advance(20 * MINUTE_MS);
    const { expiresAt } = await device.request('links/update', {
      linkId: link.id,
      lifetimeSec: HOUR_SEC,
    });
    expect(Math.round((expiresAt - link.createdAt) / MINUTE_MS)).toBe(80);
  });

  test('keeps the fields that the request omits', async () => {
    const { device, link } = await setUpLink(server);
    await device.request('links/update', { linkId: link.id, paused: true });
    expect(
      await device.request('links/update', { linkId: link.id, quietHours: NIGHTS }),
    ).toMatchObject({ paused: true, quietHours: NIGHTS, expiresAt: link.expiresAt });
  });
});

describe('an expired link', () => {
  test('cannot be extended', async () => {
    const { device, link } = await setUpLink(server);
    server.clock.set(link.expiresAt);
    await expect(
      device.request('links/update', { linkId: link.id, lifetimeSec: HOUR_SEC }),
    ).rejects.toThrow('link-inactive');
  });

  test('is absent from sync', async () => {
    const { device, link } = await setUpLink(server);
    server.clock.set(link.expiresAt);
    expect((await device.sync()).links).toEqual([]);
  });

  test('keeps its address from other devices after it is purged', async () => {
    const { link } = await setUpLink(server);
    await advanceAndRunJobs(server, HOUR_MS);
    await expect(setUpLink(server, { slugHash: link.slugHash })).rejects.toThrow('link-inactive');
  });
});

describe('deleting a link', () => {
  test('acceptance check 5: makes it inactive and removes its records', async () => {
    const { device, link, caller } = await setUpLink(server);
    await caller.missCall(link.slug);
    await device.deleteLink(link);
    await expect(createTestCaller(server).ring(link.slug)).rejects.toThrow('link-inactive');
    expect(await device.sync()).toMatchObject({ links: [], calls: [] });
  });

  test('is not undone by a late retry of its create', async () => {
    const { device, link } = await setUpLink(server);
    await device.deleteLink(link);
    await expect(device.createLink({ linkId: link.id })).rejects.toThrow('link-inactive');
  });

  test('before its create arrives makes that create fail', async () => {
    const device = await registerTestDevice(server);
    const { createRequest } = device.prepareLink();
    await device.deleteLink({ id: createRequest.linkId, slugHash: createRequest.slugHash });
    await expect(device.request('links/create', createRequest)).rejects.toThrow('link-inactive');
  });

  test('while it is being created leaves no link', async () => {
    const device = await registerTestDevice(server);
    for (let round = 0; round < 10; round += 1) {
      const { createRequest } = device.prepareLink();
      await Promise.all([
        device
          .request('links/create', createRequest)
          .catch(({ error }) => expect(error).toBe('link-inactive')),
        device.deleteLink({ id: createRequest.linkId, slugHash: createRequest.slugHash }),
      ]);
    }
    expect((await device.sync()).links).toEqual([]);
  });
});

describe('a report', () => {
  test('stores one Block with the reason and the fingerprint, even when repeated', async () => {
    const { device, link, caller } = await setUpLink(server);
    await caller.missCall(link.slug);
    const [{ callerFingerprint }] = await device.takeRecords();
    await device.deleteLink(link, { reason: 'harassment', callerFingerprint });
    await device.deleteLink(link, { reason: 'harassment', callerFingerprint });
    expect(await listBlocks(link.id)).toMatchObject([
      { reason: 'harassment', caller_fingerprint: callerFingerprint },
    ]);
  });

  test('is stored for a link that has been purged', async () => {
    const { device, link } = await setUpLink(server);
    await advanceAndRunJobs(server, HOUR_MS);
    await device.deleteLink(link, { reason: 'spam', callerFingerprint: null });
    expect(await listBlocks(link.id)).toHaveLength(1);
  });

  test("does not stop that caller on the owner's other links", async () => {
    const { device, link, caller } = await setUpLink(server);
    const otherLink = await device.createLink();
    await caller.missCall(link.slug);
    const [{ callerFingerprint }] = await device.takeRecords();
    await device.deleteLink(link, { reason: 'other', callerFingerprint });
    expect(await caller.ring(otherLink.slug)).toMatchObject({ result: 'admitted' });
  });
});
