/** A valid body for every route, and generators that damage such values. */
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';

const hostileValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    undefined,
    '',
    '\0',
    'a\0b',
    '\ud800',
    "'; --",
    '.',
    '__proto__',
    -1,
    0.5,
    2 ** 31,
    1e300,
    'x'.repeat(600),
    randomUUID(),
  ),
);

/** `validValue` with one field at any depth replaced, removed or added. */
export function mutateValue(validValue: unknown): fc.Arbitrary<unknown> {
  if (Array.isArray(validValue))
    return fc.oneof(hostileValue, fc.tuple(mutateValue(validValue[0])));
  if (typeof validValue !== 'object' || validValue === null) return hostileValue;
  const entries = [...Object.entries(validValue), ['__proto__', null], ['extra', null]];
  return fc.oneof(
    hostileValue,
    ...entries.map(([key, field]) =>
      mutateValue(field).map((value) => ({ ...validValue, [key]: value })),
    ),
  );
}

export function mutateText(validValue: unknown) {
  const validText = JSON.stringify(validValue);
  return fc.oneof(
    { weight: 8, arbitrary: mutateValue(validValue).map((value) => JSON.stringify(value) ?? '') },
    fc.nat(validText.length - 1).map((length) => validText.slice(0, length)),
    fc.oneof(fc.string({ unit: 'binary' }), fc.constant('['.repeat(3_000) + ']'.repeat(3_000))),
  );
}

export function createRequestBodies({ device, link, createRequest, callId, token, keys }) {
  const { pushToken, voipToken } = device;
  return {
    'device/register': {
      platform: 'ios',
      pushToken,
      voipToken,
      apnsEnvironment: 'sandbox',
      ageConfirmed: true,
    },
    'device/delete': {},
    'device/sync': { acknowledged: [{ callId, revision: 0 }] },
    'test-ring/schedule': {},
    'test-ring/get': { testRingId: randomUUID() },
    'links/create': createRequest,
    'links/update': {
      linkId: link.id,
      paused: false,
      lifetimeSec: 900,
      quietHours: link.quietHours,
    },
    'links/delete': {
      linkId: link.id,
      slugHash: link.slugHash,
      report: { reason: 'spam', callerFingerprint: 'a' },
    },
    'calls/join': { callId },
    'replies/get': { callId },
    'replies/send': { callId, reply: 'on-my-way' },
    'calls/ring': { slug: link.slug, ...keys },
    'follow-up/send-note': { token, note: 'at-door' },
    'follow-up/poll': { token },
    'follow-up/leave': { token },
  };
}
