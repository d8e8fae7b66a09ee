import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { createRecordingRelay } from '../support/recording-relay.ts';
import { startDatabaseProxy } from '../support/tcp-proxy.ts';
import { createTestDatabase } from '../support/database.ts';
import { startTestServer, type TestServer } from '../support/test-server.ts';
import { joinRoom } from '../support/test-socket.ts';
import {
  addInstance,
  advanceAndRunJobs,
  createSignal,
  disconnectSockets,
  MINUTE_MS,
  readCall,
  setUpConnectedCall,
  setUpLink,
  setUpRingingCall,
} from './scenarios.ts';

const database = await createTestDatabase();
afterAll(() => database.drop());

async function startProxiedServer() {
  const proxy = await startDatabaseProxy(database.url);
  const relay = createRecordingRelay();
  const server = await startTestServer({ databaseUrl: proxy.url, relay });
  onTestFinished(async () => {
    // The cut ends the connections that a blackhole left open.
    proxy.cut();
    proxy.restore();
    await server.runJobs();
    await server.close();
    await proxy.close();
  });
  return { server, proxy, relay };
}

async function getStatusCode(server: TestServer, path: string) {
  return (await fetch(server.url + path)).status;
}

describe('while the database is down', () => {
  test('a new call is refused, and is admitted again afterwards', async () => {
    const { server, proxy } = await startProxiedServer();
    const { link, caller } = await setUpLink(server);
    proxy.cut();
    await expect(caller.ring(link.slug)).rejects.toThrow('service-unavailable');
    proxy.restore();
    expect(await caller.ring(link.slug)).toMatchObject({ result: 'admitted' });
  });

  test('the server is healthy but not ready, and becomes ready again by itself', async () => {
    const { server, proxy } = await startProxiedServer();
    proxy.cut();
    await expect.poll(() => getStatusCode(server, '/readyz')).toBe(503);
    expect(await getStatusCode(server, '/healthz')).toBe(200);
    proxy.restore();
    await expect.poll(() => getStatusCode(server, '/readyz')).toBe(200);
  });

  test('a connected call keeps its sockets and its gate, and outlasts the outage', async () => {
    const { server, proxy, relay } = await startProxiedServer();
    const { callId, callerSocket, ownerSocket } = await setUpConnectedCall(server);
    proxy.cut();
    await advanceAndRunJobs(server, 5 * MINUTE_MS);
    callerSocket.send(createSignal(1));
    expect(await ownerSocket.takeMessage('signal')).toEqual(createSignal(1));

    proxy.restore();
    await server.runJobs();
    await advanceAndRunJobs(server, MINUTE_MS);
    expect(relay.gateStatesByCallId.get(callId)).toBe('connected');
    expect(await readCall(server, callId)).toMatchObject({ state: 'connected' });
  });

  test('a hang-up closes the socket so that the client repeats it', async () => {
    const { server, proxy } = await startProxiedServer();
    const { ticket, callerSocket, ownerSocket } = await setUpConnectedCall(server);
    proxy.cut();
    callerSocket.send({ type: 'leave', reason: 'hang-up' });
    expect(await callerSocket.closed).toEqual({ code: 1013, reason: 'service-unavailable' });

    proxy.restore();
    (await joinRoom(server.url, ticket)).send({ type: 'leave', reason: 'hang-up' });
    expect(await ownerSocket.waitForEnd()).toBe('hung-up');
  });

  test('each job logs its failure once, without the address of the database', async () => {
    const { server, proxy } = await startProxiedServer();
    await proxy.close();
    await server.runJobs();
    await server.runJobs();
    expect(server.logLines.filter((line) => line.includes('"sweep-tables"'))).toHaveLength(1);
    expect(server.logLines.join()).toContain('ECONNREFUSED');
    expect(server.logLines.join()).not.toContain('127.0.0.1');
  });
});

describe('after an outage', () => {
  test('leases expire only after one full lease of contact', async () => {
    const { server, proxy } = await startProxiedServer();
    const { callId, callerSocket, ownerSocket } = await setUpConnectedCall(server);
    proxy.cut();
    await disconnectSockets(server, [callerSocket, ownerSocket]);
    await advanceAndRunJobs(server, 5 * MINUTE_MS);
    proxy.restore();
    await server.runJobs();

    await advanceAndRunJobs(server, 20_000);
    expect(await readCall(server, callId)).toMatchObject({ state: 'connected' });
    await advanceAndRunJobs(server, 5_000);
    expect(await readCall(server, callId)).toMatchObject({ end_reason: 'connection-lost' });
  });

  test('both sides are asked to resend, also the one on another instance', async () => {
    const { server, proxy } = await startProxiedServer();
    const otherInstance = await addInstance(server, { databaseUrl: database.url });
    const { callerSocket, ownerSocket } = await setUpConnectedCall(server, otherInstance);
    const countResends = () =>
      [callerSocket, ownerSocket].map(
        ({ messages }) => messages.filter(({ type }) => type === 'resend').length,
      );
    const expectedCounts = countResends().map((count) => count + 1);
    proxy.cut();
    proxy.restore();
    await expect.poll(countResends).toEqual(expectedCounts);
  });

  test('the caller learns of an Accept that another instance stored meanwhile', async () => {
    const { server, proxy } = await startProxiedServer();
    const otherInstance = await addInstance(server, { databaseUrl: database.url });
    const { callerSocket, ownerSocket } = await setUpRingingCall(otherInstance, server);
    proxy.cut();
    ownerSocket.send({ type: 'accept' });
    await ownerSocket.waitForState('connected');
    proxy.restore();
    expect((await callerSocket.takeMessage('status')).status).toEqual({ state: 'connected' });
  });
});

test('a database that stops answering times requests out, and its dead connections are replaced', async () => {
  const { server, proxy } = await startProxiedServer();
  const { device } = await setUpLink(server);
  proxy.blackhole();
  await expect(device.sync()).rejects.toThrow('service-unavailable');

  proxy.restore();
  await expect
    .poll(() => device.sync().catch(() => null), { timeout: 30_000 })
    .toMatchObject({ calls: [] });
});
