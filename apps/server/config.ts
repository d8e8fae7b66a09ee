/** What an entry decides for the server. docs/limits.md explains each limit. */
import { DAY_SEC, HOUR_SEC, MINUTE_SEC } from '@call-link/core/links/lifetime.ts';
import { MAX_LIVE_LINKS_PER_DEVICE } from '@call-link/core/protocol/api.ts';
import { MAX_SOCKET_MESSAGE_BYTES } from '@call-link/core/protocol/signalling.ts';
import { MAX_CALL_DURATION_MS } from '@call-link/core/protocol/timeouts.ts';

/** At most `count` events in `windowSec`. */
export interface Rate {
  count: number;
  windowSec: number;
}

/** An address is an IPv4 address or an IPv6 /64. */
export interface Limits {
  maxBodyBytes: number;
  /** Must not exceed `MAX_SOCKET_MESSAGE_BYTES`, which is what fits one NOTIFY payload. */
  maxSignalBytes: number;
  /** Every message and protocol ping that a client sends counts as a signal. */
  signalsPerSocket: Rate;
  signalBytesPerSocket: Rate;
  /** Counted per process, without `join`, `leave` and `ping`. Two windows must fit the bus's queue. */
  signalsPerAddress: Rate;
  /** Counted per process. */
  maxSocketsPerAddress: number;
  /** Counted per process, for API requests and separately for new sockets. */
  requestsPerAddress: Rate;
  /** Counted per process. */
  pageLoadsPerAddress: Rate;
  /** Only new devices count. */
  registrationsPerAddress: Rate;
  /** Per caller fingerprint and link. */
  callAttemptsPerCaller: Rate;
  maxLiveLinksPerDevice: number;
  linkCreationsPerDevice: Rate;
  /** Deleting a link that the server does not hold stores its slug hash, and possibly a Block. */
  absentLinkDeletionsPerDevice: Rate;
  testRingsPerDevice: Rate;
  maxPendingRecordsPerLink: number;
  maxCallDurationMs: number;
}

export const DEFAULT_LIMITS: Limits = {
  maxBodyBytes: 32 * 1024,
  maxSignalBytes: MAX_SOCKET_MESSAGE_BYTES,
  signalsPerSocket: { count: 250, windowSec: 5 },
  signalBytesPerSocket: { count: 256 * 1024, windowSec: 10 },
  signalsPerAddress: { count: 2_000, windowSec: 5 },
  maxSocketsPerAddress: 500,
  requestsPerAddress: { count: 6_000, windowSec: MINUTE_SEC },
  pageLoadsPerAddress: { count: 600, windowSec: MINUTE_SEC },
  registrationsPerAddress: { count: 200, windowSec: HOUR_SEC },
  callAttemptsPerCaller: { count: 5, windowSec: 10 * MINUTE_SEC },
  maxLiveLinksPerDevice: MAX_LIVE_LINKS_PER_DEVICE,
  linkCreationsPerDevice: { count: 500, windowSec: DAY_SEC },
  absentLinkDeletionsPerDevice: { count: 1_000, windowSec: DAY_SEC },
  testRingsPerDevice: { count: 10, windowSec: 10 * MINUTE_SEC },
  maxPendingRecordsPerLink: 1_000,
  maxCallDurationMs: MAX_CALL_DURATION_MS,
};

export interface ServerConfig {
  /** The origin in every link, with no trailing slash. Request signatures cover its host. */
  publicUrl: string;
  /** Keys tokens, fingerprints and rate limit keys. Equal on every process. */
  secret: string;
  /** Keys TURN credentials. Equal on every process and relay. */
  relaySecret: string;
  /** The IP addresses and CIDR ranges whose `X-Forwarded-For` header is believed. */
  trustedProxies: string[];
  /** The caller page's build output. Null serves the API alone. */
  pageDirectory: string | null;
  /** PEM. With it the server speaks HTTPS itself. */
  certificate?: { cert: string; key: string };
  limits: Limits;
}
