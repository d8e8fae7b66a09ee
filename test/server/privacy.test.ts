/** What the server shows, logs and stores, with the real caller page in front of it. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildCallerPage } from '@call-link/caller/build/build-page.ts';
import { base64 } from '@scure/base';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createClientAddress } from '../support/api-request.ts';
import { createTestCaller } from '../support/test-caller.ts';
import { createTestDevice } from '../support/test-device.ts';
import {
  addInstance,
  advanceAndRunJobs,
  createSignal,
  dumpDatabase,
  HOUR_MS,
  setUpLink,
  startFileServer,
} from './scenarios.ts';

const pageDirectory = await mkdtemp(join(tmpdir(), 'call-link-page-'));
afterAll(() => rm(pageDirectory, { recursive: true }));
await buildCallerPage(pageDirectory);
const server = await startFileServer({ config: { pageDirectory } });

async function loadPage(url: string, address = createClientAddress()) {
  const response = await fetch(url, { headers: { 'x-forwarded-for': address } });
  return { status: response.status, html: await response.text() };
}

describe('loading the page', () => {
  test('shows the name, and neither rings nor changes the database', async () => {
    const { device, link } = await setUpLink(server, { name: 'Front door' });
    const listRateLimits = () => server.database.selectFrom('rate_limits').selectAll().execute();
    const rateLimitsBefore = await listRateLimits();
    expect((await loadPage(link.url)).html).toContain('Front door');
    expect(device.listRings()).toEqual([]);
    expect(await device.takeRecords()).toEqual([]);
    expect(await listRateLimits()).toEqual(rateLimitsBefore);
  });

  test('does not tell that the link is paused', async () => {
    const { device, link } = await setUpLink(server);
    const activePage = await loadPage(link.url);
    await device.request('links/update', { linkId: link.id, paused: true });
    expect(await loadPage(link.url)).toEqual(activePage);
  });

  test('does not tell an expired link from an unknown one', async () => {
    const { link } = await setUpLink(server);
    server.clock.set(link.expiresAt);
    expect(await loadPage(link.url)).toEqual(await loadPage(`${server.url}/c/${'A'.repeat(22)}`));
  });

  test('works when a messenger has appended half of a percent escape', async () => {
    const { link } = await setUpLink(server);
    expect(await loadPage(`${link.url}%E2`)).toEqual(await loadPage(link.url));
  });

  test('is limited per address', async () => {
    const instance = await addInstance(server, {
      limits: { pageLoadsPerAddress: { count: 1, windowSec: 60 } },
    });
    const url = `${instance.url}/c/${(await setUpLink(server)).link.slug}`;
    const pages = [
      await loadPage(url, '192.0.2.1'),
      await loadPage(url, '192.0.2.1'),
      await loadPage(url, '192.0.2.2'),
    ];
    expect(pages.map(({ status }) => status)).toEqual([200, 429, 200]);
  });
});

describe('metrics', () => {
  test('count calls and pushes', async () => {
    const instance = await addInstance(server);
    const { link, caller } = await setUpLink(instance);
    await caller.missCall(link.slug);
    expect((await instance.metricsRegistry.metrics()).split('\n')).toEqual(
      expect.arrayContaining([
        'call_link_call_attempts_total{result="ring"} 1',
        'call_link_pushes_total{kind="ring",status="sent"} 1',
        'call_link_ended_calls_total{reason="cancelled"} 1',
      ]),
    );
  });

  test('are not served on the public port', async () => {
    expect((await loadPage(`${server.url}/metrics`)).status).toBe(404);
  });
});

describe('after a day of flows with marker values', () => {
  const OWNER_ADDRESS = '198.51.100.77';
  const CALLER_PREFIX = '2001:db8:feed:beef';
  const DELETED_NAME = 'Marker deleted';
  const FAILING_NAME = 'Marker failing';
  const SIGNAL_BODY = 'Marker signal';
  const neverStored = [OWNER_ADDRESS, CALLER_PREFIX, '127.0.0.1', SIGNAL_BODY];
  const neverLogged = ['Marker'];
  const dumps: string[] = [];

  async function runFlows(device: ReturnType<typeof createTestDevice>) {
    const link = await device.createLink({ name: DELETED_NAME });
    const caller = createTestCaller(server, { address: `${CALLER_PREFIX}::1` });
    for (const suffix of ['', '?fbclid=1', '%']) await loadPage(link.url + suffix, caller.address);
    await fetch(link.url, { method: 'POST' });
    await expect(caller.ring(`${link.slug}!`)).rejects.toThrow('invalid-request');

    const missedCall = await caller.missCall(link.slug);
    await caller.request('follow-up/send-note', {
      token: missedCall.followUpToken,
      note: 'at-door',
    });
    const { callId, ticket, socket } = await caller.startCall(link.slug);
    const ownerSocket = await device.joinCall(callId);
    ownerSocket.send(createSignal(0, SIGNAL_BODY));
    ownerSocket.send({ type: 'accept' });
    await socket.waitForState('connected');
    socket.webSocket.send(`{${SIGNAL_BODY}`);
    await server.runJobs();

    dumps.push(await dumpDatabase(server));
    await device.deleteLink(link, { reason: 'spam', callerFingerprint: null });
    neverStored.push(link.slug, ticket.token, missedCall.followUpToken, caller.keys.commitment);
    neverLogged.push(link.slugHash, caller.keys.callerKey);
  }

  beforeAll(async () => {
    const device = createTestDevice(server, { address: OWNER_ADDRESS });
    server.push.setResponder(device.pushToken, () => ({
      status: 'misconfigured',
      detail: 'BadTopic',
    }));
    await device.register();
    neverLogged.push(device.pushToken, device.voipToken, base64.encode(device.publicKey));
    for (let hour = 0; hour < 24; hour += 6) {
      await advanceAndRunJobs(server, 6 * HOUR_MS);
      await runFlows(device);
    }

    // PostgreSQL quotes the name in the message of this error.
    await sql`alter table links add check (name <> ${sql.lit(FAILING_NAME)} or name::int > 0)`.execute(
      server.database,
    );
    await expect(device.createLink({ name: FAILING_NAME })).rejects.toThrow('internal-error');
  });

  test('the logs and metrics hold no slug, name, token, key or address', async () => {
    const output = server.logLines.join() + (await server.metricsRegistry.metrics());
    expect(output).toContain('request failed');
    expect([...neverStored, ...neverLogged].filter((marker) => output.includes(marker))).toEqual(
      [],
    );
  });

  test('the database has never held a slug, an address, a call token or a signal', () => {
    expect(neverStored.filter((marker) => dumps.join().includes(marker))).toEqual([]);
  });

  test("the database no longer holds a deleted link's name", async () => {
    expect(dumps.at(-1)).toContain(DELETED_NAME);
    expect(await dumpDatabase(server)).not.toContain(DELETED_NAME);
  });
});
