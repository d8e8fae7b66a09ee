/** One APNs environment on loopback: HTTP/2 over TLS, with the checks that Apple documents. */
import { generateKeyPairSync, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  createSecureServer,
  type Http2Session,
  type IncomingHttpHeaders,
  type ServerHttp2Stream,
} from 'node:http2';
import type { AddressInfo } from 'node:net';
import type { ApnsSettings } from '@call-link/server/push/apns-client.ts';
import {
  createPushDispatcher,
  formatReplyBody,
  parseJsonOrNull,
  verifyJwt,
  type MockReply,
} from './mock-service.ts';

const TEAM_ID = 'TEAM123456';
const BUNDLE_ID = 'com.example.calllink';
const MIN_TOKEN_RENEWAL_INTERVAL_SEC = 20 * 60;
const MAX_TOKEN_AGE_SEC = 60 * 60;
const MAX_COLLAPSE_ID_BYTES = 64;
const PUSH_TYPES = new Map([
  ['alert', { topic: BUNDLE_ID, maxPayloadBytes: 4_096 }],
  ['voip', { topic: `${BUNDLE_ID}.voip`, maxPayloadBytes: 5_120 }],
]);

export interface ApnsPush {
  token: string;
  headers: IncomingHttpHeaders;
  payload: ReturnType<typeof JSON.parse>;
  /** For faults below HTTP, such as a reset or a GOAWAY. */
  stream: ServerHttp2Stream;
}

export type ApnsMock = Awaited<ReturnType<typeof startApnsMock>>;

export function createApnsRefusal(status: number, reason: string, timestamp?: number): MockReply {
  return { status, body: { reason, timestamp } };
}

function checkRequest(headers: IncomingHttpHeaders, body: string) {
  const getHeader = (name: string) => String(headers[`apns-${name}`] ?? '');
  const pushType = PUSH_TYPES.get(getHeader('push-type'));
  if (headers[':method'] !== 'POST') return createApnsRefusal(405, 'MethodNotAllowed');
  if (!pushType) return createApnsRefusal(400, 'InvalidPushType');
  if (!getHeader('topic')) return createApnsRefusal(400, 'MissingTopic');
  if (getHeader('topic') !== pushType.topic)
    return createApnsRefusal(400, 'DeviceTokenNotForTopic');
  if (!/^(1|5|10)?$/.test(getHeader('priority'))) return createApnsRefusal(400, 'BadPriority');
  if (!/^\d{0,10}$/.test(getHeader('expiration')))
    return createApnsRefusal(400, 'BadExpirationDate');
  if (Buffer.byteLength(getHeader('collapse-id')) > MAX_COLLAPSE_ID_BYTES) {
    return createApnsRefusal(400, 'BadCollapseId');
  }
  if (Buffer.byteLength(body) > pushType.maxPayloadBytes) {
    return createApnsRefusal(413, 'PayloadTooLarge');
  }
  return parseJsonOrNull(body) ? null : createApnsRefusal(400, 'PayloadEmpty');
}

/** Each mock has its own key, as each environment has at Apple. */
export async function startApnsMock(certificate: { cert: string; key: string }) {
  const keyId = randomBytes(5).toString('hex').toUpperCase();
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const { dispatchPush, ...controls } = createPushDispatcher<ApnsPush>();
  /** The provider token that each open connection used last. */
  const sessions = new Map<Http2Session, { jwt: string; issuedAtSec: number } | null>();

  function verifyProviderToken(jwt: string) {
    const { header, claims } = verifyJwt(jwt, 'ES256', publicKey) ?? {};
    const isValid =
      header?.kid === keyId && claims.iss === TEAM_ID && claims.iat <= Date.now() / 1000;
    return isValid ? { jwt, issuedAtSec: claims.iat } : null;
  }

  function checkAuthorization(session: Http2Session, authorization = '') {
    const jwt = /^bearer (.+)$/.exec(authorization)?.[1];
    if (!jwt) return createApnsRefusal(403, 'MissingProviderToken');
    const previous = sessions.get(session);
    const current = previous?.jwt === jwt ? previous : verifyProviderToken(jwt);
    if (!current) return createApnsRefusal(403, 'InvalidProviderToken');
    if (Date.now() / 1000 - current.issuedAtSec > MAX_TOKEN_AGE_SEC) {
      return createApnsRefusal(403, 'ExpiredProviderToken');
    }
    const isRenewal = previous && previous !== current;
    if (isRenewal && current.issuedAtSec - previous.issuedAtSec < MIN_TOKEN_RENEWAL_INTERVAL_SEC) {
      return createApnsRefusal(429, 'TooManyProviderTokenUpdates');
    }
    sessions.set(session, current);
    return null;
  }

  async function decideReply(
    stream: ServerHttp2Stream,
    headers: IncomingHttpHeaders,
    body: string,
  ) {
    const session = stream.session!;
    const token = /^\/3\/device\/([^/]+)$/.exec(headers[':path'] ?? '')?.[1];
    if (!token) return createApnsRefusal(404, 'BadPath');
    const refusal =
      checkAuthorization(session, headers.authorization) ?? checkRequest(headers, body);
    if (refusal) return refusal;

    const push = { token, headers, payload: JSON.parse(body), stream };
    const reply = await dispatchPush(push, { status: 200 });
    // A token that the service has called expired may be renewed at once.
    if (formatReplyBody(reply).includes('ExpiredProviderToken')) sessions.set(session, null);
    return reply;
  }

  const server = createSecureServer({ ...certificate, settings: { maxConcurrentStreams: 1_000 } });
  server.on('session', (session) => {
    sessions.set(session, null);
    session.on('close', () => sessions.delete(session));
  });
  server.on('stream', (stream, headers) => {
    let body = '';
    stream.setEncoding('utf8').on('data', (chunk) => (body += chunk));
    stream.on('error', () => stream.destroy());
    stream.on('end', async () => {
      if (stream.closed) return;
      const reply = await decideReply(stream, headers, body);
      if (stream.closed) return;
      stream.respond({ ':status': reply.status, 'apns-id': randomUUID(), ...reply.headers });
      stream.end(formatReplyBody(reply));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  const settings: ApnsSettings = {
    url: `https://localhost:${port}`,
    teamId: TEAM_ID,
    bundleId: BUNDLE_ID,
    keyId,
    key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
  return {
    ...controls,
    port,
    settings,
    close: async () => {
      for (const session of sessions.keys()) session.destroy();
      // Not awaited: the connection of a killed client may never report that it has closed.
      server.close();
    },
  };
}
