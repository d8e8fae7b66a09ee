const IPV6_PREFIX_BYTES = 8;

/** Returns what the limits per address count by: an IPv4 address, or the /64 of an IPv6 address. */
export function getNetworkKey(ip: Buffer): string {
  return ip.subarray(0, IPV6_PREFIX_BYTES).toString('hex');
}
