/** The production `PushSender`: APNs for iOS, and FCM for Android. */
import type { ApnsEnvironment } from '@call-link/core/protocol/api.ts';
import type { Logger } from 'pino';
import type { Clock } from '../clock.ts';
import { createApnsClient, type ApnsClient, type ApnsSettings } from './apns-client.ts';
import { createFcmClient, type FcmSettings } from './fcm-client.ts';
import { createApnsNotice, createApnsRing, createFcmNotice, createFcmRing } from './payloads.ts';
import type { PushResult, PushSender } from './push-sender.ts';

/** A service that the operator has not configured is null. */
export interface PushSettings {
  apns: Record<ApnsEnvironment, ApnsSettings> | null;
  fcm: FcmSettings | null;
  /** For one push, with its connection, authorization and retry. */
  timeoutMs: number;
}

export interface PlatformPushSender extends PushSender {
  close(): void;
}

function createUnconfiguredClient(detail: string): { send(): Promise<PushResult>; close(): void } {
  return { send: () => Promise.resolve({ status: 'misconfigured', detail }), close: () => {} };
}

export function createPlatformPushSender({
  settings: { apns, fcm, timeoutMs },
  clock,
  logger,
}: {
  settings: PushSettings;
  clock: Clock;
  logger: Logger;
}): PlatformPushSender {
  function createEnvironmentClient(environment: ApnsEnvironment): ApnsClient {
    if (!apns) return createUnconfiguredClient('ApnsNotConfigured');
    const settings = apns[environment];
    return createApnsClient({ settings, timeoutMs, logger: logger.child({ environment }) });
  }

  const apnsClients = {
    production: createEnvironmentClient('production'),
    sandbox: createEnvironmentClient('sandbox'),
  };
  const fcmClient = fcm
    ? createFcmClient({ settings: fcm, timeoutMs, clock })
    : createUnconfiguredClient('FcmNotConfigured');

  return {
    sendRing: (target, ring) =>
      target.platform === 'ios'
        ? apnsClients[target.environment].send(target.token, createApnsRing(ring, clock.now()))
        : fcmClient.send(target.token, createFcmRing(ring, clock.now())),
    sendNotice: (target, notice) =>
      target.platform === 'ios'
        ? apnsClients[target.environment].send(target.token, createApnsNotice(notice, clock.now()))
        : fcmClient.send(target.token, createFcmNotice(notice, clock.now())),
    close: () => {
      for (const client of [...Object.values(apnsClients), fcmClient]) client.close();
    },
  };
}
