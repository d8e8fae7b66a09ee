/** Parsers for URLs, hosts and ports. An error's message completes a sentence about the setting. */
import { isIP, isIPv6 } from 'node:net';
import ipaddr from 'ipaddr.js';
import Joi from 'joi';
import type { RelayPorts, RelayTransport } from '../relay/urls.ts';

export const portSchema = Joi.number().integer().min(1).max(65_535);
const hostnameSchema = Joi.string().hostname();

export interface HostAndPort {
  host: string;
  port: number | undefined;
}

function splitList(text: string): string[] {
  const items = text.split(/[\s,]+/).filter(Boolean);
  if (items.length === 0) throw new Error('must list at least one value');
  return items;
}

/** Returns the host of `url`, without the brackets of an IPv6 address. */
export function getUrlHost(url: URL): string {
  return url.hostname.replace(/^\[(.*)\]$/, '$1');
}

export function isLoopbackHost(host: string): boolean {
  return host === 'localhost' || (isIP(host) !== 0 && ipaddr.parse(host).range() === 'loopback');
}

/** A missing scheme means https. */
function parseSecureUrl(text: string): URL {
  const url = URL.parse(/^https?:|:\/\//i.test(text) ? text : `https://${text}`);
  if (!url || hostnameSchema.validate(getUrlHost(url)).error) {
    throw new Error('must be a URL, such as https://call.example.com');
  }
  const isLoopbackHttp = url.protocol === 'http:' && isLoopbackHost(getUrlHost(url));
  if (url.protocol !== 'https:' && !isLoopbackHttp) {
    throw new Error('must use https, unless its host is a loopback address');
  }
  if (url.username || url.password || url.search || url.hash) {
    throw new Error('must have no user name, password, query or fragment');
  }
  return url;
}

export function parseEndpointUrl(text: string): string {
  return parseSecureUrl(text).href.replace(/\/+$/, '');
}

export function parseOrigin(text: string): string {
  const url = parseSecureUrl(text);
  if (/[^/]/.test(url.pathname)) throw new Error('must have no path');
  return url.origin;
}

export function parseHttpsOrigin(text: string): string {
  if (/^http:/i.test(text)) throw new Error('must use https');
  return parseOrigin(text);
}

export function parseListenAddress(text: string): string {
  const address = text.toLowerCase() === 'localhost' ? '127.0.0.1' : text.replace(/^\[|\]$/g, '');
  if (!isIP(address)) throw new Error('must hold IP addresses only, such as 127.0.0.1 or ::');
  return address;
}

export function parseListenAddresses(text: string): string[] {
  return [...new Set(splitList(text).map(parseListenAddress))];
}

/** Parses `turn.example.com`, `turn.example.com:3478`, `2001:db8::1` or `[2001:db8::1]:3478`. */
function parseHostAndPort(text: string): HostAndPort {
  const url = URL.parse(`turn://${isIPv6(text) ? `[${text}]` : text.replace(/\/$/, '')}`);
  const host = url ? getUrlHost(url).toLowerCase() : '';
  const isHostOnly = url?.href === `turn://${url?.host}` && url.port !== '0';
  if (!isHostOnly || hostnameSchema.validate(host).error) {
    throw new Error('must hold host names or IP addresses, with no scheme or path');
  }
  if (isIP(host) && ipaddr.parse(host).range() === 'unspecified') {
    throw new Error('must be reachable by clients, so it cannot be a wildcard address');
  }
  return { host, port: url.port ? Number(url.port) : undefined };
}

export function parseHost(text: string): string {
  const { host, port } = parseHostAndPort(text);
  if (port !== undefined) throw new Error('must have no port');
  return host;
}

export function parseHostList(text: string): HostAndPort[] {
  return splitList(text).map(parseHostAndPort);
}

/** Parses `udp:3478, tcp:3478, tls:443`. */
export function parseRelayPorts(text: string): RelayPorts {
  const ports: RelayPorts = {};
  for (const item of splitList(text.toLowerCase())) {
    const [, transport, port] = /^(udp|tcp|tls):(\d+)$/.exec(item) ?? [];
    if (!transport || transport in ports || portSchema.validate(port).error) {
      throw new Error('must list each transport once with its port, such as udp:3478,tls:443');
    }
    ports[transport as RelayTransport] = Number(port);
  }
  return ports;
}

/** A range of /0 would let any client choose its own address. */
function isProxyRange(text: string): boolean {
  const [, address = '', prefixLength] = /^([\da-f.:]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  return isIP(address) !== 0 && (prefixLength === undefined || ipaddr.isValidCIDR(text));
}

export function parseTrustedProxies(text: string): string[] {
  const proxies = splitList(text.toLowerCase()).flatMap((item) =>
    item === 'localhost' ? ['127.0.0.1', '::1'] : [item],
  );
  if (!proxies.every(isProxyRange)) {
    throw new Error('must list IP addresses, or CIDR ranges other than /0');
  }
  return proxies;
}
