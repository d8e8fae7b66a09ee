import { randomUUID } from 'node:crypto';
import { REQUEST_SCHEMAS } from '@call-link/core/protocol/api-schemas.ts';
import { SERVER_TIME_HEADER } from '@call-link/core/protocol/api.ts';
import { base64 } from '@scure/base';
import { describe, expect, test } from 'vitest';
import { postText, readApiResponse } from '../support/api-request.ts';
import { createTestDevice, registerTestDevice } from '../support/test-device.ts';
import {
  advanceAndRunJobs,
  dumpDatabase,
  MINUTE_MS,
  readCall,
  setUpConnectedCall,
  setUpLink,
  setUpRingingCall,
  startFileServer,
} from './scenarios.ts';

const server = await startFileServer();
const SYNC_BODY = '{"acknowledged":[]}';

async function sendRequest(route: string, body: string, authorization: string) {
  return readApiResponse(await postText(server.url, route, body, { authorization }));
}

describe('a signed request', () => {
  test('is refused without a signature', async () => {
    await expect(sendRequest('device/sync', SYNC_BODY, '')).rejects.toThrow('invalid-signature');
  });

  test('is refused with a changed body', async () => {
    const authorization = (await registerTestDevice(server)).sign('device/sync', SYNC_BODY);
    await expect(sendRequest('device/sync', `${SYNC_BODY} `, authorization)).rejects.toThrow(
      'invalid-signature',
    );
  });

  test('is refused on another route', async () => {
    const authorization = (await registerTestDevice(server)).sign('test-ring/schedule', '{}');
    await expect(sendRequest('device/delete', '{}', authorization)).rejects.toThrow(
      'invalid-signature',
    );
  });

  test('is refused when signed for another host', async () => {
    const device = createTestDevice({ ...server, config: { publicUrl: 'https://other.example' } });
    await expect(device.register()).rejects.toThrow('invalid-signature');
  });

  test('passes once when sent ten times at once', async () => {
    const authorization = (await registerTestDevice(server)).sign('device/sync', SYNC_BODY);
    const results = await Promise.all(
      Array.from({ length: 10 }, () =>
        sendRequest('device/sync', SYNC_BODY, authorization).then(
          () => 'passed',
          ({ error }) => error,
        ),
      ),
    );
    expect(results.sort()).toEqual(['passed', ...Array(9).fill('replayed-request')]);
  });

  test('cannot be replayed after a sweep while its time is still accepted', async () => {
    const device = await registerTestDevice(server);
    const authorization = device.sign('device/sync', SYNC_BODY, server.clock.now() + 55_000);
    await sendRequest('device/sync', SYNC_BODY, authorization);
    await advanceAndRunJobs(server, 105_000);
    await expect(sendRequest('device/sync', SYNC_BODY, authorization)).rejects.toThrow(
      'replayed-request',
    );
  });

  test.each([-10, 10])(
    'from a clock that is %d minutes off passes once corrected by the server time',
    async (offsetMinutes) => {
      const device = await registerTestDevice(server);
      const authorization = device.sign(
        'device/sync',
        SYNC_BODY,
        server.clock.now() + offsetMinutes * MINUTE_MS,
      );
      const refusal = await postText(server.url, 'device/sync', SYNC_BODY, { authorization });
      expect(await refusal.json()).toMatchObject({ error: 'clock-skew' });

      const corrected = device.sign(
        'device/sync',
        SYNC_BODY,
        Number(refusal.headers.get(SERVER_TIME_HEADER)),
      );
      expect(await sendRequest('device/sync', SYNC_BODY, corrected)).toMatchObject({ links: [] });
    },
  );

  test('of an unregistered key is refused', async () => {
    await expect(createTestDevice(server).sync()).rejects.toThrow('device-not-registered');
  });
});

describe('the server time header', () => {
  test('is on a successful response', async () => {
    const authorization = (await registerTestDevice(server)).sign('device/sync', SYNC_BODY);
    const sentAt = server.clock.now();
    const { headers } = await postText(server.url, 'device/sync', SYNC_BODY, { authorization });
    expect(Number(headers.get(SERVER_TIME_HEADER))).toBeGreaterThanOrEqual(sentAt);
  });

  test('is on the error response of every route, and of an unknown one', async () => {
    for (const route of [...Object.keys(REQUEST_SCHEMAS), 'unknown', '%']) {
      const { headers } = await postText(server.url, route, 'not JSON');
      expect(headers.get(SERVER_TIME_HEADER), route).toMatch(/^\d{13}$/);
    }
  });
});

describe('registration', () => {
  test('keeps the id of a known device', async () => {
    const device = await registerTestDevice(server);
    expect(await device.register()).toEqual({ deviceId: device.id });
  });

  test('acceptance check 1: creating links is locked until the age is confirmed', async () => {
    const device = await registerTestDevice(server, { ageConfirmed: false });
    await expect(device.createLink()).rejects.toThrow('age-not-confirmed');
    await device.register({ ageConfirmed: true });
    expect(await device.createLink()).toMatchObject({ paused: false });
  });
});

describe('another device', () => {
  test('syncs none of the links and records', async () => {
    const { link, caller } = await setUpLink(server);
    await caller.missCall(link.slug);
    const otherDevice = await registerTestDevice(server);
    expect(await otherDevice.sync()).toMatchObject({ links: [], calls: [] });
  });

  test('cannot change a link', async () => {
    const { link } = await setUpLink(server);
    const otherDevice = await registerTestDevice(server);
    await expect(
      otherDevice.request('links/update', { linkId: link.id, paused: true }),
    ).rejects.toThrow('link-inactive');
  });

  test('cannot delete or report a link', async () => {
    const { link, callId } = await setUpConnectedCall(server);
    const otherDevice = await registerTestDevice(server);
    await otherDevice.deleteLink(link, { reason: 'spam', callerFingerprint: null });
    expect(await readCall(server, callId)).toMatchObject({ state: 'connected' });
    expect(
      await server.database
        .selectFrom('blocks')
        .selectAll()
        .where('link_id', '=', link.id)
        .execute(),
    ).toEqual([]);
  });

  test('cannot read or take over a link by creating it again', async () => {
    const { id: linkId, slugHash } = (await setUpLink(server)).link;
    const otherDevice = await registerTestDevice(server);
    for (const fields of [{ linkId }, { slugHash }, { linkId, slugHash }]) {
      await expect(otherDevice.createLink(fields)).rejects.toThrow('link-inactive');
    }
  });

  test('cannot answer a call', async () => {
    const { callId } = await setUpRingingCall(server);
    const otherDevice = await registerTestDevice(server);
    await expect(otherDevice.joinCall(callId)).rejects.toThrow('call-not-found');
  });

  test('cannot acknowledge a record', async () => {
    const { device, link, caller } = await setUpLink(server);
    const { callId } = await caller.missCall(link.slug);
    const otherDevice = await registerTestDevice(server);
    await otherDevice.request('device/sync', { acknowledged: [{ callId, revision: 0 }] });
    expect(await device.takeRecords()).toMatchObject([{ callId }]);
  });

  test('cannot read or send a reply', async () => {
    const { link, caller } = await setUpLink(server);
    const { callId } = await caller.missCall(link.slug);
    const otherDevice = await registerTestDevice(server);
    await expect(otherDevice.request('replies/get', { callId })).rejects.toThrow('call-not-found');
    await expect(
      otherDevice.request('replies/send', { callId, reply: 'on-my-way' }),
    ).rejects.toThrow('call-not-found');
  });

  test('cannot read a test ring', async () => {
    const testRing = await (await registerTestDevice(server)).request('test-ring/schedule', {});
    const otherDevice = await registerTestDevice(server);
    await expect(otherDevice.request('test-ring/get', testRing)).rejects.toThrow('call-not-found');
  });
});

describe('deleting a device', () => {
  test('ends its call', async () => {
    const { device, callerSocket } = await setUpConnectedCall(server);
    await device.request('device/delete', {});
    expect(await callerSocket.waitForEnd()).toBe('inactive');
  });

  test('leaves nothing in the database that is tied to it', async () => {
    const { device, link, caller } = await setUpLink(server, { name: randomUUID() });
    const { callId } = await caller.missCall(link.slug);
    const { callerFingerprint } = await device.request('calls/join', { callId });
    const { testRingId } = await device.request('test-ring/schedule', {});
    const values = [
      device.id,
      base64.encode(device.publicKey),
      device.pushToken,
      device.voipToken,
      link.id,
      link.name,
      callId,
      callerFingerprint,
      testRingId,
    ];
    const listStoredValues = async () => {
      const dump = await dumpDatabase(server);
      return values.filter((value) => dump.includes(value));
    };
    expect(await listStoredValues()).toEqual(values);

    await device.request('device/delete', {});
    expect(await listStoredValues()).toEqual([]);
  });

  test('does not allow a replay of its earlier requests', async () => {
    const device = await registerTestDevice(server);
    const authorization = device.sign('device/delete', '{}');
    await sendRequest('device/delete', '{}', authorization);
    await device.register();
    await expect(sendRequest('device/delete', '{}', authorization)).rejects.toThrow(
      'replayed-request',
    );
  });

  test('succeeds for an unregistered key', async () => {
    expect(await createTestDevice(server).request('device/delete', {})).toEqual({});
  });
});
