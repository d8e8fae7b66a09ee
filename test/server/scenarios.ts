/** The starting points that the server's tests share. */
import type { CreateLinkRequest } from '@call-link/core/protocol/api.ts';
import type { SignalMessage } from '@call-link/core/protocol/signalling.ts';
import type { PushResult } from '@call-link/server/push/push-sender.ts';
import { afterAll, onTestFinished } from 'vitest';
import { createTestCaller } from '../support/test-caller.ts';
import { registerTestDevice } from '../support/test-device.ts';
import {
  startSecondServer,
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '../support/test-server.ts';
import type { TestSocket } from '../support/test-socket.ts';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Starts the server that a test file's tests share. Each test registers devices of its own. */
export async function startFileServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterAll(() => server.close());
  return server;
}

/** Starts another instance on the database of `server`, for the length of the current test. */
export async function addInstance(server: TestServer, options?: TestServerOptions) {
  const instance = await startSecondServer(server, options);
  onTestFinished(async () => {
    await instance.close();
    await server.runJobs();
  });
  return instance;
}

export async function setUpLink(server: TestServer, fields?: Partial<CreateLinkRequest>) {
  const device = await registerTestDevice(server);
  const link = await device.createLink(fields);
  return { device, link, caller: createTestCaller(server) };
}

/** Both sides are in the room: the owner on `server`, and the caller on `callerServer`. */
export async function setUpRingingCall(server: TestServer, callerServer = server) {
  const { device, link } = await setUpLink(server);
  const caller = createTestCaller(callerServer);
  const { socket: callerSocket, ...call } = await caller.startCall(link.slug);
  const ownerSocket = await device.joinCall(call.callId);
  await callerSocket.takeMessage('resend');
  return { device, link, caller, callerSocket, ownerSocket, ...call };
}

export async function setUpConnectedCall(server: TestServer, callerServer = server) {
  const call = await setUpRingingCall(server, callerServer);
  call.ownerSocket.send({ type: 'accept' });
  await call.callerSocket.waitForState('connected');
  await call.ownerSocket.waitForState('connected');
  return call;
}

/** Drops `sockets` with no `leave`, and lets the server store when it last heard from them. */
export async function disconnectSockets(server: TestServer, sockets: TestSocket[]) {
  await Promise.all(sockets.map((socket) => socket.disconnect()));
  await server.runJobs();
}

export async function advanceAndRunJobs(server: TestServer, durationMs: number) {
  server.clock.advance(durationMs);
  await server.runJobs();
}

/** Moves the clock forward to the next `hour`:00 in UTC. */
export function advanceToUtcHour(server: TestServer, hour: number) {
  server.clock.advance((DAY_MS + hour * HOUR_MS - (server.clock.now() % DAY_MS)) % DAY_MS);
}

export function readCall(server: TestServer, callId: string) {
  return server.database
    .selectFrom('calls')
    .selectAll()
    .where('id', '=', callId)
    .executeTakeFirst();
}

/** Returns every row of every table as text. */
export async function dumpDatabase({ database }: TestServer) {
  const tables = await database.introspection.getTables();
  const rows = await Promise.all(
    tables.map(({ name }) =>
      database
        .selectFrom(name as never)
        .selectAll()
        .execute(),
    ),
  );
  return JSON.stringify(rows);
}

export function createSignal(sequence: number, body = `signal ${sequence}`): SignalMessage {
  return { type: 'signal', signal: { sequence, body, mac: null }, receivedCount: 0 };
}

/** Keeps every push to `token` waiting until the returned function answers it. */
export function holdPushes(server: TestServer, token: string) {
  let answerPushes!: (result: PushResult) => void;
  const answer = new Promise<PushResult>((resolve) => (answerPushes = resolve));
  server.push.setResponder(token, () => answer);
  onTestFinished(() => answerPushes({ status: 'sent' }));
  return answerPushes;
}
