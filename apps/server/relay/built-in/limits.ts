/** The bounds on what clients can make the built-in relay hold or do. */
export interface RelayLimits {
  /** One thread forwards them all, and must keep up even when no call has any silence. */
  maxCalls: number;
  /** A call counts for the IPv4 address or IPv6 /64 that made its first allocation. */
  maxCallsPerAddress: number;
  /** Each ICE restart adds one allocation per network interface and transport. At least 2. */
  maxAllocationsPerSide: number;
  /** Each side has its own budget, so neither can starve the other. */
  maxBytesPerSecondPerSide: number;
  /** An allocation that is not refreshed for this long is idle, and is dropped. */
  allocationLifetimeSec: number;
  /** TCP and TLS connections together. */
  maxConnections: number;
  /** Connections without an allocation, per IPv4 address or IPv6 /64. */
  maxUnauthenticatedConnectionsPerAddress: number;
  /** All messages on an address's connections, other than the packets that are forwarded. */
  maxRequestsPerSecondPerAddress: number;
  /** How long a connection may stay open without an allocation, TLS handshake included. */
  unauthenticatedTimeoutMs: number;
  /** A connection whose reader leaves more than this queued in the process is closed. */
  maxQueuedBytesPerConnection: number;
}

export const DEFAULT_RELAY_LIMITS: RelayLimits = {
  maxCalls: 1_000,
  maxCallsPerAddress: 100,
  maxAllocationsPerSide: 24,
  maxBytesPerSecondPerSide: 24_000,
  allocationLifetimeSec: 600,
  maxConnections: 20_000,
  maxUnauthenticatedConnectionsPerAddress: 128,
  maxRequestsPerSecondPerAddress: 1_000,
  unauthenticatedTimeoutMs: 10_000,
  maxQueuedBytesPerConnection: 65_536,
};
