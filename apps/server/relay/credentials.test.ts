import { describe, expect, it } from 'vitest';
import { createRelayAccess, parseRelayUsername } from './credentials.ts';

describe('parseRelayUsername', () => {
  it('reads the call, the role and the expiry from an issued username', () => {
    const callId = '9c1e0d52-7a55-4a0c-8f0e-2b6f4a1d3c77';
    const access = createRelayAccess({
      urls: [],
      secret: 's',
      callId,
      role: 'owner',
      nowMs: 5_000,
    });

    expect(parseRelayUsername(access.username)).toEqual({
      callId,
      role: 'owner',
      expiresAtMs: 125_000,
    });
  });

  it.each([
    '',
    'call.owner',
    '1:call',
    '1:call.admin',
    '1:.owner',
    '-1:call.owner',
    '1:call.owner\n',
  ])('refuses %j', (username) => {
    expect(parseRelayUsername(username)).toBeNull();
  });
});
