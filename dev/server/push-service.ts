/** Stands in for APNs and FCM: delivers the production payloads to dev phones over WebSockets. */
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createIncomingCallEnvelope } from '@call-link/core/protocol/push.ts';
import type { Clock } from '@call-link/server/clock.ts';
import type { PushResult, PushSender, PushTarget } from '@call-link/server/push/push-sender.ts';
import { WebSocketServer, type WebSocket } from 'ws';
import { LOOPBACK_HOST } from '../ports.ts';
import {
  getPhoneId,
  parseSubscriptionQuery,
  type PushDelivery,
  type PushPayload,
} from '../push-protocol.ts';

export interface PushService {
  /** The WebSocket URL to which a dev phone subscribes. */
  url: string;
  sender: PushSender;
  close(): Promise<void>;
}

interface Subscriber {
  socket: WebSocket | null;
  isTokenRefused: boolean;
  /** Like APNs, the service stores only the latest push of each type for an offline phone. */
  unacknowledged: Map<PushPayload['type'], PushDelivery>;
}

export async function startPushService(options: {
  port: number;
  clock: Clock;
}): Promise<PushService> {
  const subscribers = new Map<string, Subscriber>();

  function getSubscriber(phoneId: string): Subscriber {
    const subscriber: Subscriber = subscribers.get(phoneId) ?? {
      socket: null,
      isTokenRefused: false,
      unacknowledged: new Map(),
    };
    subscribers.set(phoneId, subscriber);
    return subscriber;
  }

  function isExpired({ payload }: PushDelivery): boolean {
    return payload.type === 'ring' && payload.incomingCall.metadata.deadline <= options.clock.now();
  }

  function sendPush(target: PushTarget, payload: PushPayload): Promise<PushResult> {
    const subscriber = getSubscriber(getPhoneId(target.token));
    if (subscriber.isTokenRefused) {
      return Promise.resolve({ status: 'token-dead', detail: 'Unregistered', invalidatedAt: null });
    }
    const delivery = { id: randomUUID(), payload };
    subscriber.unacknowledged.set(payload.type, delivery);
    subscriber.socket?.send(JSON.stringify(delivery));
    return Promise.resolve({ status: 'sent' });
  }

  const server = new WebSocketServer({ host: LOOPBACK_HOST, port: options.port });
  server.on('connection', (socket, request) => {
    const { phoneId, isTokenRefused } = parseSubscriptionQuery(request.url?.split('?')[1] ?? '');
    const subscriber = getSubscriber(phoneId);
    subscriber.socket = socket;
    subscriber.isTokenRefused = isTokenRefused;

    socket.on('message', (deliveryId: Buffer) => {
      for (const [type, delivery] of subscriber.unacknowledged) {
        if (delivery.id === deliveryId.toString()) subscriber.unacknowledged.delete(type);
      }
    });
    socket.on('error', () => socket.terminate());
    socket.on('close', () => {
      if (subscriber.socket === socket) subscriber.socket = null;
    });
    for (const delivery of subscriber.unacknowledged.values()) {
      if (!isExpired(delivery)) socket.send(JSON.stringify(delivery));
    }
  });
  await once(server, 'listening');

  return {
    url: `ws://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    sender: {
      sendRing: (target, ring) =>
        sendPush(target, { type: 'ring', incomingCall: createIncomingCallEnvelope(ring) }),
      sendNotice: (target, notice) => sendPush(target, { type: 'notice', notice }),
    },
    close: async () => {
      for (const socket of server.clients) socket.terminate();
      server.close();
      await once(server, 'close');
    },
  };
}
