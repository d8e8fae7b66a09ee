import { deriveSigningKeyPair } from '@call-link/core/crypto/signed-request.ts';
import { expect, test, vi } from 'vitest';
import { describeError } from './api-error.ts';
import { createServerClock } from './server-clock.ts';
import { createSignedClient } from './signed-client.ts';

const keyPair = deriveSigningKeyPair(new Uint8Array(32));

function createClient(status, body) {
  const post = vi.fn(async () => ({ status, body, getHeader: () => null }));
  const clock = createServerClock(0);
  const client = createSignedClient({ http: { post }, serverUrl: 'https://example.test', clock });
  const sendRequest = () => client.sendRequest('test-ring/get', { testRingId: 'id' }, keyPair);
  return { post, clock, sendRequest };
}

test.each([
  [200, '<html>Sign in to this Wi-Fi</html>', 'invalid-response'],
  [200, '{"status":"unheard-of"}', 'invalid-response'],
  [200, 'null', 'invalid-response'],
  [403, '', 'invalid-response'],
  [502, '<html>Bad Gateway</html>', 'service-unavailable'],
  [409, '{"error":"line-busy","message":"Busy"}', 'line-busy'],
])('status %i with body %j rejects with %s', async (status, body, expectedId) => {
  await expect(createClient(status, body).sendRequest()).rejects.toMatchObject({ id: expectedId });
});

test('a key that a newer server adds is ignored', async () => {
  const { sendRequest } = createClient(200, '{"status":"sent","added":1}');
  expect(await sendRequest()).toEqual({ status: 'sent' });
});

test('clock-skew is retried once only', async () => {
  const { post, sendRequest } = createClient(401, '{"error":"clock-skew","message":"Skew"}');
  await expect(sendRequest()).rejects.toMatchObject({ id: 'clock-skew' });
  expect(post).toHaveBeenCalledTimes(2);
});

test.each([
  [20, 'a minute'],
  [541, '10 minutes'],
  [80_000, '23 hours'],
])('a rate limit of %i seconds is described as %s', async (retryAfterSec, expectedDelay) => {
  const body = JSON.stringify({ error: 'rate-limited', message: 'Limit', retryAfterSec });
  const text = await createClient(429, body).sendRequest().catch(describeError);
  expect(text).toBe(`Too many tries. Try again in ${expectedDelay}.`);
});

test('a response without the time header leaves the clock alone', async () => {
  const { clock, sendRequest } = createClient(200, '{"status":"sent"}');
  await sendRequest();
  expect(clock.store.getState().offsetMs).toBe(0);
});

test('a response that waited an hour for a suspended app leaves the clock alone', () => {
  const clock = createServerClock(0);
  clock.applySample({ sentAt: 0, serverTimeMs: 50, receivedAt: 3_600_000 });
  expect(clock.store.getState().offsetMs).toBe(0);
});
