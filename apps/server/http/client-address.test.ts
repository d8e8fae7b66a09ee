import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createClientAddressReader } from './client-address.ts';

const getClientAddress = createClientAddressReader(['10.0.0.0/8']);

function readAddress(remoteAddress: string | undefined, forwardedFor?: string) {
  return getClientAddress({
    socket: { remoteAddress },
    headers: { 'x-forwarded-for': forwardedFor },
  });
}

test.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::/64'],
  ['2001:0DB8:1:2::9', '2001:db8:1:2::/64'],
  ['fe80::1%eth0', 'fe80::/64'],
  [undefined, 'unknown'],
])('the peer %s counts as %s', (peerAddress, expectedAddress) => {
  expect(readAddress(peerAddress)).toBe(expectedAddress);
});

test('X-Forwarded-For from an untrusted peer is ignored', () => {
  expect(readAddress('192.0.2.1', '198.51.100.1')).toBe('192.0.2.1');
});

test('a proxy is trusted on a dual-stack listener too', () => {
  expect(readAddress('::ffff:10.0.0.1', '192.0.2.1')).toBe('192.0.2.1');
});

test.each([
  ['an entry that the client forged', '198.51.100.1, 192.0.2.1', '192.0.2.1'],
  ['a second trusted proxy', '192.0.2.1, 10.0.0.2', '192.0.2.1'],
  ['an IPv4 port', '192.0.2.1:5000', '192.0.2.1'],
  ['an IPv6 port', '[2001:db8::1]:5000', '2001:db8::/64'],
  ['an entry that is no address', 'unknown', '10.0.0.1'],
])(
  'X-Forwarded-For from a trusted proxy is read past %s',
  (_description, forwardedFor, expectedAddress) => {
    expect(readAddress('10.0.0.1', forwardedFor)).toBe(expectedAddress);
  },
);

test("malformed input that a client puts before the proxy's entry changes nothing", () => {
  fc.assert(
    fc.property(fc.string(), (prefix) => {
      expect(readAddress('10.0.0.1', `${prefix}, 192.0.2.1`)).toBe('192.0.2.1');
    }),
  );
});
