import { errorResponseSchema, REQUEST_SCHEMAS } from '@call-link/core/protocol/api-schemas.ts';
import { API_PREFIX } from '@call-link/core/protocol/api.ts';
import fc from 'fast-check';
import { afterEach, expect, test } from 'vitest';
import { createRequestBodies, mutateText } from '../support/request-arbitraries.ts';
import { registerTestDevice } from '../support/test-device.ts';
import { openTestSocket } from '../support/test-socket.ts';
import { createSignal, setUpConnectedCall, setUpLink, startFileServer } from './scenarios.ts';

const server = await startFileServer({
  limits: { requestsPerAddress: { count: Infinity, windowSec: 60 } },
});

async function expectOrderlyResponse(request: object) {
  const response = await server.app.inject({ method: 'POST', ...request });
  expect(response.statusCode).toBeLessThan(500);
  if (response.statusCode >= 400)
    expect(errorResponseSchema.validate(response.json()).error).toBeUndefined();
  return response;
}

async function createValidBodies() {
  const { device, link, caller } = await setUpLink(server);
  const { callId, followUpToken: token } = await caller.missCall(link.slug);
  const { createRequest } = device.prepareLink();
  const bodies = createRequestBodies({
    device,
    link,
    createRequest,
    callId,
    token,
    keys: caller.keys,
  });
  return { device, bodies };
}

afterEach(() => {
  expect(server.logLines.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
});

test.each(Object.keys(REQUEST_SCHEMAS))(
  'malformed input in the signed body of %s causes no server error',
  async (route) => {
    const { device, bodies } = await createValidBodies();
    await fc.assert(
      fc.asyncProperty(mutateText(bodies[route]), async (payload) => {
        const headers = {
          'content-type': 'application/json',
          authorization: device.sign(route, payload),
        };
        await expectOrderlyResponse({ url: API_PREFIX + route, headers, payload });
      }),
    );
  },
);

test('malformed input as the name of a new link is stored or refused', async () => {
  const name = fc
    .array(fc.oneof(fc.nat(0x20), fc.nat(0xffff), fc.integer({ min: 0xd800, max: 0xdfff })))
    .map((units) => String.fromCharCode(...units));
  const device = await registerTestDevice(server);
  await fc.assert(
    fc.asyncProperty(name, async (name) => {
      const result = await device.createLink({ name }).catch((refusal) => refusal);
      expect(result.status ?? 200).toBeLessThan(500);
    }),
  );
});

test('malformed input in the Authorization header is refused', async () => {
  const toBase64 = (length: number) =>
    fc
      .uint8Array({ minLength: length, maxLength: length })
      .map((bytes) => Buffer.from(bytes).toString('base64'));
  const wellFormed = fc
    .tuple(toBase64(32), fc.nat(), toBase64(16), toBase64(64))
    .map((fields) => `Device ${fields.join('.')}`);
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), wellFormed), async (authorization) => {
      const headers = { 'content-type': 'application/json', authorization };
      const response = await expectOrderlyResponse({
        url: `${API_PREFIX}device/delete`,
        headers,
        payload: '{}',
      });
      expect(response.statusCode).toBe(401);
    }),
  );
});

test('malformed input in the method, path, content type and bytes causes no server error', async () => {
  const request = fc.record({
    method: fc.constantFrom('POST', 'GET', 'PUT', 'DELETE', 'OPTIONS'),
    url: fc
      .oneof(fc.constantFrom('calls/ring', '%', '%00', '%E2'), fc.webSegment())
      .map((path) => API_PREFIX + path),
    headers: fc.record({
      'content-type': fc.oneof(fc.constant('application/json'), fc.string()),
      'x-forwarded-for': fc.oneof(fc.string(), fc.ipV6(), fc.ipV4Extended()),
    }),
    payload: fc.uint8Array().map((bytes) => Buffer.from(bytes)),
  });
  await fc.assert(
    fc.asyncProperty(request, async (options) => void (await expectOrderlyResponse(options))),
  );
});

test('a ring in a content type that another site could send without a preflight is refused', async () => {
  const { device, link, caller } = await setUpLink(server);
  const payload = JSON.stringify({ slug: link.slug, ...caller.keys });
  const response = await expectOrderlyResponse({
    url: `${API_PREFIX}calls/ring`,
    headers: { 'content-type': 'text/plain' },
    payload,
  });
  expect(response.json()).toMatchObject({ error: 'invalid-request' });
  expect(device.listRings()).toEqual([]);
});

test('malformed input on the socket is answered or closes it, and calls still connect', async () => {
  const { ticket } = await setUpConnectedCall(server);
  const join = { type: 'join', roomId: ticket.roomId, token: ticket.token } as const;
  const frame = fc.oneof(
    fc.uint8Array(),
    ...[join, createSignal(1), { type: 'leave', reason: 'failed' }].map(mutateText),
  );
  await fc.assert(
    fc.asyncProperty(fc.boolean(), frame, fc.boolean(), async (joinsFirst, data, binary) => {
      const socket = await openTestSocket(server.url);
      if (joinsFirst) socket.send(join);
      socket.webSocket.send(data, { binary: binary && typeof data !== 'string' });
      await Promise.any([socket.flush(), socket.closed]);
      await socket.disconnect();
    }),
  );
  await expect(setUpConnectedCall(server)).resolves.toBeDefined();
});
