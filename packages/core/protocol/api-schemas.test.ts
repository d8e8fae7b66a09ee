import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createRequestBodies, mutateValue } from '../../../test/support/request-arbitraries.ts';
import { createTestCaller } from '../../../test/support/test-caller.ts';
import { createTestDevice } from '../../../test/support/test-device.ts';
import { REQUEST_SCHEMAS } from './api-schemas.ts';
import { STRICT_VALIDATION } from './field-schemas.ts';

/** A NUL or a lone surrogate as JSON escapes it. PostgreSQL can store neither. */
const UNSTORABLE_CHARACTER = /(?<!\\)\\u(0000|d[89a-f])/;

// Neither client sends a request.
const server = { url: 'https://call.example' };
const device = createTestDevice(server);
const { slug, createRequest } = device.prepareLink();
const validBodies = createRequestBodies({
  device,
  link: { ...createRequest, id: createRequest.linkId, slug },
  createRequest,
  callId: createRequest.linkId,
  token: 'token',
  keys: createTestCaller(server).keys,
});
const routes = Object.keys(REQUEST_SCHEMAS);

it.each(routes)('accepts a valid body for %s', (route) => {
  expect(REQUEST_SCHEMAS[route].validate(validBodies[route], STRICT_VALIDATION)).toEqual({
    value: validBodies[route],
  });
});

it('turns malformed input into an error, or a body with known keys and storable text', () => {
  const request = fc.oneof(
    ...routes.map((route) => mutateValue(validBodies[route]).map((body) => ({ route, body }))),
  );
  fc.assert(
    fc.property(request, ({ route, body }) => {
      const json = JSON.parse(JSON.stringify(body ?? null));
      const { error, value } = REQUEST_SCHEMAS[route].validate(json, STRICT_VALIDATION);
      if (error) return true;
      const hasKnownKeys = Object.keys(value).every((key) =>
        Object.hasOwn(validBodies[route], key),
      );
      return hasKnownKeys && !UNSTORABLE_CHARACTER.test(JSON.stringify(value));
    }),
  );
});
