/** FCM's HTTP v1 API. Each push in progress has its own connection, so none waits for another. */
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { text as readText } from 'node:stream/consumers';
import type { Clock } from '../clock.ts';
import { describeError } from '../monitoring/describe-error.ts';
import { createAccessTokenSource, type ServiceAccount } from './fcm-access-token.ts';
import { classifyFcmError, classifyFcmResponse, type FcmResponse } from './fcm-results.ts';
import type { FcmMessage } from './payloads.ts';
import type { PushResult } from './push-sender.ts';
import { sendWithTimeout } from './push-timeout.ts';

/** Below the idle timeouts of common NAT gateways, which drop a connection without closing it. */
const IDLE_CONNECTION_TIMEOUT_MS = 120_000;

export interface FcmSettings {
  url: string;
  tokenUrl: string;
  serviceAccount: ServiceAccount;
}

export interface FcmClient {
  send(deviceToken: string, message: FcmMessage): Promise<PushResult>;
  close(): void;
}

/** Connects on first use. */
export function createFcmClient({
  settings: { url, tokenUrl, serviceAccount },
  timeoutMs,
  clock,
}: {
  settings: FcmSettings;
  timeoutMs: number;
  clock: Clock;
}): FcmClient {
  const sendUrl = new URL(`/v1/projects/${serviceAccount.projectId}/messages:send`, url);
  const transport = sendUrl.protocol === 'https:' ? https : http;
  const agent = new transport.Agent({ keepAlive: true, timeout: IDLE_CONNECTION_TIMEOUT_MS });
  const tokenSource = createAccessTokenSource({ serviceAccount, tokenUrl, timeoutMs });

  async function postMessage(body: string, signal: AbortSignal): Promise<FcmResponse> {
    const accessToken = await tokenSource.getAccessToken();
    signal.throwIfAborted();
    const headers = { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' };
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      const request = transport.request(sendUrl, { method: 'POST', agent, headers, signal });
      request.on('response', resolve).on('error', reject).end(body);
    });
    if (response.statusCode === 401) tokenSource.invalidateAccessToken(accessToken);
    return {
      statusCode: response.statusCode ?? 500,
      retryAfter: response.headers['retry-after'],
      body: await readText(response),
    };
  }

  /**
   * Retries once after a refused access token, or after FCM has closed an idle connection. A
   * duplicate is harmless: the phone ignores a repeated ring and replaces a repeated notice.
   */
  async function postWithRetry(body: string, signal: AbortSignal): Promise<FcmResponse> {
    try {
      const response = await postMessage(body, signal);
      if (response.statusCode !== 401) return response;
    } catch (error) {
      if (describeError(error).code !== 'ECONNRESET') throw error;
    }
    return postMessage(body, signal);
  }

  return {
    send: (deviceToken, message) =>
      sendWithTimeout(timeoutMs, async (signal) => {
        const body = JSON.stringify({ message: { token: deviceToken, ...message } });
        try {
          return classifyFcmResponse(await postWithRetry(body, signal), clock.now());
        } catch (error) {
          return classifyFcmError(error);
        }
      }),
    close: () => agent.destroy(),
  };
}
