/**
 * One APNs environment. node-apn multiplexes pushes on one HTTP/2 connection, reconnects after a
 * GOAWAY, and renews the provider token after 55 minutes or an `ExpiredProviderToken`.
 */
import apn, { type Notification, type Provider, type ResponseFailure } from '@parse/node-apn';
import type { Logger } from 'pino';
import type { ApnsMessage } from './payloads.ts';
import type { PushResult } from './push-sender.ts';
import { sendWithTimeout } from './push-timeout.ts';

const IMMEDIATE_PRIORITY = 10;
const HTTPS_PORT = 443;

export interface ApnsSettings {
  url: string;
  teamId: string;
  keyId: string;
  /** The P-256 private key, in PEM. */
  key: string;
  bundleId: string;
}

export interface ApnsClient {
  send(deviceToken: string, message: ApnsMessage): Promise<PushResult>;
  close(): void;
}

function createProvider({ url, teamId, keyId, key }: ApnsSettings, timeoutMs: number): Provider {
  const { hostname, port } = new URL(url);
  return new apn.Provider({
    address: hostname,
    port: Number(port || HTTPS_PORT),
    token: { teamId, keyId, key },
    requestTimeout: timeoutMs,
    // Applies only to a push that APNs has refused: 429, 5xx or `ExpiredProviderToken`.
    connectionRetryLimit: 1,
  });
}

function createNotification(message: ApnsMessage, bundleId: string): Notification {
  return new apn.Notification({
    topic: message.pushType === 'voip' ? `${bundleId}.voip` : bundleId,
    pushType: message.pushType,
    priority: IMMEDIATE_PRIORITY,
    expiry: message.expirationSec,
    collapseId: message.collapseId,
    rawPayload: message.payload,
  });
}

/** HTTP/2 guarantees that a refused stream, as one that crosses a GOAWAY, was not processed. */
function isRefusedStream(failure: ResponseFailure): boolean {
  return failure.error?.message.includes('NGHTTP2_REFUSED_STREAM') ?? false;
}

function classifyFailure({ status, response, error }: ResponseFailure): PushResult {
  if (typeof status !== 'number') {
    return { status: 'unavailable', detail: 'ConnectionFailed', retryAfterMs: null };
  }
  // node-apn reports this one reason as an error, without the response.
  const reason = error?.message === 'ExpiredProviderToken' ? error.message : response?.reason;
  const detail = reason ?? `Http${status}`;
  if (status === 410 || detail === 'BadDeviceToken') {
    const invalidatedAt = response?.timestamp ? Number(response.timestamp) : null;
    return { status: 'token-dead', detail, invalidatedAt };
  }
  if (status === 429 || status >= 500) return { status: 'unavailable', detail, retryAfterMs: null };
  return { status: 'misconfigured', detail };
}

/** Connects on first use. */
export function createApnsClient({
  settings,
  timeoutMs,
  logger,
}: {
  settings: ApnsSettings;
  timeoutMs: number;
  logger: Logger;
}): ApnsClient {
  let provider = createProvider(settings, timeoutMs);

  /** node-apn would keep a silently dropped connection until TCP gives up, minutes later. */
  function replaceProvider(unresponsiveProvider: Provider): void {
    if (provider !== unresponsiveProvider) return;
    provider = createProvider(settings, timeoutMs);
    // Its other pushes in progress still complete.
    void unresponsiveProvider.shutdown();
  }

  async function sendOnce(
    deviceToken: string,
    notification: Notification,
    signal: AbortSignal,
  ): Promise<ResponseFailure | undefined> {
    const usedProvider = provider;
    signal.addEventListener('abort', () => replaceProvider(usedProvider));
    const { failed } = await usedProvider.send(notification, deviceToken);
    return failed[0];
  }

  async function sendMessage(
    deviceToken: string,
    message: ApnsMessage,
    signal: AbortSignal,
  ): Promise<PushResult> {
    const notification = createNotification(message, settings.bundleId);
    let failure = await sendOnce(deviceToken, notification, signal);
    // iOS rings for every VoIP push, so a push with an unknown outcome is never sent again.
    if (failure && isRefusedStream(failure) && !signal.aborted) {
      failure = await sendOnce(deviceToken, notification, signal);
    }
    if (failure?.response?.reason === 'BadDeviceToken') {
      logger.error('APNs answered BadDeviceToken: the token may belong to the other environment');
    }
    return failure ? classifyFailure(failure) : { status: 'sent' };
  }

  return {
    send: (deviceToken, message) =>
      sendWithTimeout(timeoutMs, (signal) => sendMessage(deviceToken, message, signal)),
    close: () => void provider.shutdown(),
  };
}
