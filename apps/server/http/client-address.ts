/** Who sent a request, for fingerprints and limits. The result is never stored or logged. */
import type { IncomingMessage } from 'node:http';
import { isIPv4 } from 'node:net';
import proxyAddr from '@fastify/proxy-addr';
import ipaddr from 'ipaddr.js';

export type GetClientAddress = (request: IncomingMessage) => string;

/** Some proxies forward `192.0.2.1:5000` or `[2001:db8::1]:5000`. */
const ADDRESS_WITH_PORT = /^(?:([\d.]+):\d+|\[(.+)\](?::\d+)?)$/;

/** Returns an IPv4 address, or the /64 of an IPv6 address, since one subscriber holds all of it. */
function normalizeAddress(text: string): string | null {
  const host = text.replace(ADDRESS_WITH_PORT, '$1$2');
  if (isIPv4(host)) return host;
  if (!ipaddr.isValid(host)) return null;
  const address = ipaddr.process(host);
  if (address instanceof ipaddr.IPv4) return address.toString();
  return `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0]).toString()}/64`;
}

export function createClientAddressReader(trustedProxies: string[]): GetClientAddress {
  const isTrusted = proxyAddr.compile(trustedProxies);
  return (request) => {
    // Node reports no address for a connection that has already closed.
    const peerAddress = request.socket.remoteAddress;
    if (!peerAddress) return 'unknown';
    return normalizeAddress(proxyAddr(request, isTrusted)) ?? peerAddress;
  };
}
