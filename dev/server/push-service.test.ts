import { once } from 'node:events';
import { createIncomingCallEnvelope, createMissedNotice } from '@call-link/core/protocol/push.ts';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { createPushToken, createRandomHex, formatSubscriptionQuery } from '../push-protocol.ts';
import { startPushService } from './push-service.ts';

const phoneId = createRandomHex();
const target = { platform: 'android', token: createPushToken(phoneId) };
const ring = { type: 'test', sessionId: 'ring-1', deadline: 45_000 };
let nowMs;
let service;

beforeEach(async () => {
  nowMs = 0;
  service = await startPushService({ port: 0, clock: { now: () => nowMs } });
});
afterEach(() => service.close());

function createNotice(callId) {
  return createMissedNotice({
    callId,
    linkId: 'link-1',
    linkName: 'Delivery',
    missedAt: 0,
    note: null,
    isQuietHours: false,
  });
}

async function subscribe(overrides = {}) {
  const query = formatSubscriptionQuery({ phoneId, isTokenRefused: false, ...overrides });
  const socket = new WebSocket(`${service.url}/?${query}`);
  const deliveries = [];
  socket.on('message', (data) => deliveries.push(JSON.parse(data)));
  await once(socket, 'open');

  /** The pong follows every message that either end has sent so far. */
  async function flushMessages() {
    socket.ping();
    await once(socket, 'pong');
  }

  return {
    readPayloads: async () => {
      await flushMessages();
      return deliveries.map(({ payload }) => payload);
    },
    acknowledgeAll: async () => {
      await flushMessages();
      for (const { id } of deliveries) socket.send(id);
      await flushMessages();
    },
  };
}

test('delivers a ring in the production envelope', async () => {
  const phone = await subscribe();
  await service.sender.sendRing(target, ring);
  expect(await phone.readPayloads()).toEqual([
    { type: 'ring', incomingCall: createIncomingCallEnvelope(ring) },
  ]);
});

test('delivers nothing to another phone', async () => {
  const otherPhone = await subscribe({ phoneId: createRandomHex() });
  await service.sender.sendRing(target, ring);
  expect(await otherPhone.readPayloads()).toEqual([]);
});

test('accepts a push for an offline phone', async () => {
  expect(await service.sender.sendRing(target, ring)).toEqual({ status: 'sent' });
});

test('stores only the latest notice for an offline phone', async () => {
  await service.sender.sendNotice(target, createNotice('call-1'));
  await service.sender.sendNotice(target, createNotice('call-2'));
  const phone = await subscribe();
  expect(await phone.readPayloads()).toEqual([{ type: 'notice', notice: createNotice('call-2') }]);
});

test('drops a stored ring at its deadline', async () => {
  await service.sender.sendRing(target, ring);
  nowMs = ring.deadline;
  const phone = await subscribe();
  expect(await phone.readPayloads()).toEqual([]);
});

test('does not deliver an acknowledged push again', async () => {
  const phone = await subscribe();
  await service.sender.sendRing(target, ring);
  await phone.acknowledgeAll();
  const reconnectedPhone = await subscribe();
  expect(await reconnectedPhone.readPayloads()).toEqual([]);
});

test('reports a refused token as dead', async () => {
  await subscribe({ isTokenRefused: true });
  expect(await service.sender.sendRing(target, ring)).toMatchObject({ status: 'token-dead' });
});
