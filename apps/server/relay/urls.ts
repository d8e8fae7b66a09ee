/** The `turn:` and `turns:` URLs (RFC 7065) that clients are given. */
import { isIPv6 } from 'node:net';

export type RelayTransport = 'udp' | 'tcp' | 'tls';

/** A port for each transport in use. */
export type RelayPorts = Partial<Record<RelayTransport, number>>;

export function formatRelayUrls(host: string, ports: RelayPorts): string[] {
  const urlHost = isIPv6(host) ? `[${host}]` : host;
  const urls: string[] = [];
  if (ports.udp) urls.push(`turn:${urlHost}:${ports.udp}?transport=udp`);
  if (ports.tcp) urls.push(`turn:${urlHost}:${ports.tcp}?transport=tcp`);
  if (ports.tls) urls.push(`turns:${urlHost}:${ports.tls}?transport=tcp`);
  return urls;
}
