/** FCM's HTTP v1 API and its OAuth endpoint on loopback, with the checks that Google documents. */
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import type { FcmSettings } from '@call-link/server/push/fcm-client.ts';
import Joi from 'joi';
import {
  createPushDispatcher,
  formatReplyBody,
  parseJsonOrNull,
  verifyJwt,
  type MockReply,
} from './mock-service.ts';

const PROJECT_ID = 'call-link-test';
const CLIENT_EMAIL = 'push@call-link-test.example.com';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const ASSERTION_AUDIENCE = 'https://oauth2.googleapis.com/token';
const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const TOKEN_LIFETIME_SEC = 3_600;
const MAX_DATA_BYTES = 4_096;
const MAX_TTL_SEC = 2_419_200;
const UNRESERVED_DATA_KEY = /^(?!from$|message_type$|google|gcm)/;

// Generated once, since an RSA key takes a noticeable time.
const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** The part of the API that data messages use. Any other field is refused. */
const sendRequestSchema = Joi.object({
  message: Joi.object({
    token: Joi.string().required(),
    data: Joi.object().pattern(UNRESERVED_DATA_KEY, Joi.string().allow('')).required(),
    android: Joi.object({
      priority: Joi.valid('NORMAL', 'HIGH'),
      ttl: Joi.string().pattern(/^\d+(\.\d{1,9})?s$/),
    }),
  }).required(),
});

export interface FcmPush {
  token: string;
  data: Record<string, string>;
  android?: { priority?: string; ttl?: string };
  /** For faults below HTTP, such as a reset. */
  socket: Socket;
}

export type FcmMock = Awaited<ReturnType<typeof startFcmMock>>;

export function createFcmRefusal(code: number, status: string, errorCode?: string): MockReply {
  const detail = { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode };
  const error = { code, status, message: 'Refused.', details: errorCode && [detail] };
  return { status: code, body: { error } };
}

function isValidAssertion(assertion: string) {
  const claims = verifyJwt(assertion, 'RS256', publicKey)?.claims;
  const nowSec = Date.now() / 1000;
  return (
    claims?.iss === CLIENT_EMAIL &&
    claims.aud === ASSERTION_AUDIENCE &&
    claims.scope === MESSAGING_SCOPE &&
    claims.iat <= nowSec &&
    claims.exp > nowSec &&
    claims.exp - claims.iat <= TOKEN_LIFETIME_SEC
  );
}

function isWithinLimits({ data, android }: FcmPush) {
  const dataBytes = Buffer.byteLength(Object.entries(data).flat().join(''));
  return dataBytes <= MAX_DATA_BYTES && parseFloat(android?.ttl ?? '0') <= MAX_TTL_SEC;
}

export async function startFcmMock() {
  const { dispatchPush, ...controls } = createPushDispatcher<FcmPush>();
  const expiryMsByAccessToken = new Map<string, number>();
  let tokenRequestCount = 0;
  let tokenResponder: (() => MockReply | void | Promise<MockReply | void>) | null = null;

  async function issueAccessToken(form: URLSearchParams): Promise<MockReply> {
    tokenRequestCount += 1;
    if (form.get('grant_type') !== GRANT_TYPE) {
      return { status: 400, body: { error: 'unsupported_grant_type' } };
    }
    if (!isValidAssertion(form.get('assertion') ?? '')) {
      return { status: 400, body: { error: 'invalid_grant' } };
    }
    const refusal = await tokenResponder?.();
    if (refusal) return refusal;
    const accessToken = randomUUID();
    expiryMsByAccessToken.set(accessToken, Date.now() + TOKEN_LIFETIME_SEC * 1000);
    const body = {
      access_token: accessToken,
      expires_in: TOKEN_LIFETIME_SEC,
      token_type: 'Bearer',
    };
    return { status: 200, body };
  }

  async function acceptMessage({ headers, socket }: IncomingMessage, body: string) {
    const accessToken = /^Bearer (.+)$/.exec(headers.authorization ?? '')?.[1] ?? '';
    if ((expiryMsByAccessToken.get(accessToken) ?? 0) <= Date.now()) {
      return createFcmRefusal(401, 'UNAUTHENTICATED');
    }
    const { error, value } = sendRequestSchema.validate(parseJsonOrNull(body));
    const isJson = headers['content-type']?.startsWith('application/json');
    if (error || !isJson || !isWithinLimits(value.message)) {
      return createFcmRefusal(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT');
    }
    const name = `projects/${PROJECT_ID}/messages/${randomUUID()}`;
    return dispatchPush({ ...value.message, socket }, { status: 200, body: { name } });
  }

  async function decideReply(request: IncomingMessage, body: string) {
    switch (`${request.method} ${request.url}`) {
      case 'POST /token':
        return issueAccessToken(new URLSearchParams(body));
      case `POST /v1/projects/${PROJECT_ID}/messages:send`:
        return acceptMessage(request, body);
      default:
        return createFcmRefusal(404, 'NOT_FOUND');
    }
  }

  const server = createServer((request, response) => {
    let body = '';
    request.setEncoding('utf8').on('data', (chunk) => (body += chunk));
    request.on('end', async () => {
      const reply = await decideReply(request, body);
      response.writeHead(reply.status, { 'content-type': 'application/json', ...reply.headers });
      response.end(formatReplyBody(reply));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const settings: FcmSettings = {
    url,
    tokenUrl: `${url}/token`,
    serviceAccount: {
      projectId: PROJECT_ID,
      clientEmail: CLIENT_EMAIL,
      privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    },
  };
  return {
    ...controls,
    settings,
    getTokenRequestCount: () => tokenRequestCount,
    /** Decides the reply to a valid OAuth request. Undefined issues a token. */
    setTokenResponder: (responder: typeof tokenResponder) => void (tokenResponder = responder),
    revokeAccessTokens: () => expiryMsByAccessToken.clear(),
    close: async () => {
      const closed = new Promise((resolve) => server.close(resolve));
      server.closeAllConnections();
      await closed;
    },
  };
}
