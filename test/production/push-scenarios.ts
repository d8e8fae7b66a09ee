/** The real push sender in this process, with the mocks of the push services. */
import { randomBytes, randomUUID } from 'node:crypto';
import http2 from 'node:http2';
import { createExpiryNotice, createMissedNotice } from '@call-link/core/protocol/push.ts';
import { RING_TIMEOUT_MS } from '@call-link/core/protocol/timeouts.ts';
import {
  createPlatformPushSender,
  type PushSettings,
} from '@call-link/server/push/platform-push-sender.ts';
import { pino } from 'pino';
import { onTestFinished, vi } from 'vitest';
import { startPushMocks, type PushMocks } from '../support/push-mocks/push-mocks.ts';

export const IPHONE = {
  platform: 'ios',
  token: 'a1'.repeat(32),
  environment: 'production',
} as const;
export const ANDROID = { platform: 'android', token: 'instance:APA91b-token' } as const;
export const SENT = { status: 'sent' };
export const TIMED_OUT = { status: 'unavailable', detail: 'Timeout', retryAfterMs: null };
/** For the tests that wait for a timeout. */
export const SHORT_TIMEOUT_MS = 2_000;
/** Longer than a test may run, so that a result never comes from the timeout. */
const UNREACHED_TIMEOUT_MS = 120_000;

export async function startTrustedMocks() {
  const mocks = await startPushMocks();
  // NODE_EXTRA_CA_CERTS is read only when a process starts.
  const { connect } = http2;
  const connectSpy = vi
    .spyOn(http2, 'connect')
    .mockImplementation((url, options) => connect(url, { ...options, ca: mocks.caCertificate }));
  onTestFinished(async () => {
    connectSpy.mockRestore();
    await mocks.close();
  });
  return mocks;
}

export function createSender(mocks: PushMocks, overrides: Partial<PushSettings> = {}) {
  const settings = {
    apns: { production: mocks.apns.production.settings, sandbox: mocks.apns.sandbox.settings },
    fcm: mocks.fcm.settings,
    timeoutMs: UNREACHED_TIMEOUT_MS,
    ...overrides,
  };
  const logLines: string[] = [];
  const logger = pino({ level: 'trace' }, { write: (line) => void logLines.push(line) });
  const sender = createPlatformPushSender({ settings, clock: { now: () => Date.now() }, logger });
  onTestFinished(() => sender.close());
  return { ...sender, logLines };
}

export async function setUpSender(overrides?: Partial<PushSettings>) {
  const mocks = await startTrustedMocks();
  const sender = createSender(mocks, overrides);
  return { mocks, apns: mocks.apns.production, fcm: mocks.fcm, sender };
}

/** Returns an array that receives each push that `mock` accepts from now on. */
export function recordPushes<Push>(mock: { addListener(listener: (push: Push) => void): unknown }) {
  const pushes: Push[] = [];
  mock.addListener((push) => pushes.push(push));
  return pushes;
}

/** Stops `Date` for the senders, their libraries and the mocks. Timers stay real. */
export function freezeDate() {
  const nowMs = Math.floor(Date.now() / 1000) * 1000;
  vi.useFakeTimers({ toFake: ['Date'], now: nowMs });
  onTestFinished(() => void vi.useRealTimers());
  return nowMs;
}

/** A responder for a service that never answers. */
export function withholdReply() {
  return new Promise<void>(() => {});
}

export function createRing(linkName = 'Front door') {
  return {
    type: 'call',
    sessionId: randomUUID(),
    linkId: randomUUID(),
    linkName,
    callerKey: randomBytes(32).toString('base64'),
    commitment: randomBytes(32).toString('base64'),
    deadline: Date.now() + RING_TIMEOUT_MS,
  } as const;
}

export function createMissedCallNotice({ linkName = 'Front door', isQuietHours = false } = {}) {
  const ids = { callId: randomUUID(), linkId: randomUUID() };
  return createMissedNotice({ ...ids, linkName, missedAt: Date.now(), note: null, isQuietHours });
}

export function createLinkExpiryNotice(type: 'expiring' | 'reminder', remainingMs: number) {
  const link = {
    linkId: randomUUID(),
    linkName: 'Front door',
    expiresAt: Date.now() + remainingMs,
  };
  return createExpiryNotice({ ...link, type, sentAt: Date.now(), isQuietHours: false });
}
