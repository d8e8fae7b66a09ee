/**
 * The relay's in-memory model: a call has two sides, a side has allocations, and an allocation
 * belongs to one client connection. All times here are monotonic.
 */
import { randomInt } from 'node:crypto';
import type { Role } from '@call-link/core/protocol/signalling.ts';
import { parseIp, type TransportAddress } from '../stun/attributes.ts';
import type { Credentials } from './authenticator.ts';
import type { TokenBucket } from './token-bucket.ts';

/**
 * Relayed addresses are virtual: no socket is bound to one, and it has meaning only within its
 * call. They are reserved for documentation (RFC 5737), so they name no host, yet browsers pair
 * them like public addresses. They are IPv4 for every client, since ICE pairs within one family.
 */
const VIRTUAL_IPS: Record<Role, Buffer> = {
  caller: parseIp('203.0.113.1'),
  owner: parseIp('203.0.113.2'),
};
const MIN_VIRTUAL_PORT = 49_152;
const MAX_VIRTUAL_PORT = 65_535;

/** A TCP or TLS connection, or one remote address and port on a UDP socket. */
export interface ClientConnection {
  readonly remoteAddress: TransportAddress;
  allocation: Allocation | null;
  /** Set while an Allocate request waits for the server's time. */
  isAllocating: boolean;
  /** Takes one unpadded message. */
  send(message: Buffer): void;
  /** Keeps the connection until `release`. Listeners hold little or nothing for any other. */
  retain(): void;
  release(): void;
}

export interface CallSide {
  readonly virtualIp: Buffer;
  /** By virtual port. */
  readonly allocations: Map<number, Allocation>;
  readonly bandwidth: TokenBucket;
  /** The allocation of the candidate pair that ICE selected. It is never evicted. */
  selectedAllocation: Allocation | null;
  lastPacketAtMs: number;
}

export interface RelayedCall {
  readonly sides: Record<Role, CallSide>;
  /** Of the client that made the call's first allocation. */
  readonly networkKey: string;
  isConnected: boolean;
  /** When the call was last seen to hold an allocation. */
  lastAllocatedAtMs: number;
}

export interface Allocation {
  readonly call: RelayedCall;
  readonly side: CallSide;
  readonly peerSide: CallSide;
  readonly connection: ClientConnection;
  readonly credentials: Credentials;
  readonly relayedAddress: TransportAddress;
  /** Identifies a retransmission of the Allocate request. */
  readonly transactionIdHex: string;
  readonly peersByChannel: Map<number, Allocation>;
  readonly channelsByPeer: Map<Allocation, number>;
  /** The other side's virtual IP is the only one that can be permitted. */
  hasPermission: boolean;
  expiresAtMs: number;
  lastUsedAtMs: number;
}

export function createCallSide(role: Role, bandwidth: TokenBucket): CallSide {
  return {
    virtualIp: VIRTUAL_IPS[role],
    allocations: new Map(),
    bandwidth,
    selectedAllocation: null,
    lastPacketAtMs: -Infinity,
  };
}

/** Random, so that a call that moves to another relay does not repeat its earlier candidates. */
function pickVirtualPort(side: CallSide): number {
  let port: number;
  do {
    port = randomInt(MIN_VIRTUAL_PORT, MAX_VIRTUAL_PORT + 1);
  } while (side.allocations.has(port));
  return port;
}

export function addAllocation(options: {
  call: RelayedCall;
  connection: ClientConnection;
  credentials: Credentials;
  transactionIdHex: string;
  nowMs: number;
  lifetimeSec: number;
}): Allocation {
  const { call, connection, credentials, transactionIdHex, nowMs, lifetimeSec } = options;
  const side = call.sides[credentials.role];
  const allocation: Allocation = {
    call,
    side,
    peerSide: credentials.role === 'caller' ? call.sides.owner : call.sides.caller,
    connection,
    credentials,
    relayedAddress: { ip: side.virtualIp, port: pickVirtualPort(side) },
    transactionIdHex,
    peersByChannel: new Map(),
    channelsByPeer: new Map(),
    hasPermission: false,
    expiresAtMs: nowMs + lifetimeSec * 1000,
    lastUsedAtMs: nowMs,
  };
  side.allocations.set(allocation.relayedAddress.port, allocation);
  connection.allocation = allocation;
  return allocation;
}

/** Also unbinds the channels that lead to `allocation`, which bounds every channel table. */
export function removeAllocation(allocation: Allocation): void {
  const { side, peerSide, connection } = allocation;
  side.allocations.delete(allocation.relayedAddress.port);
  if (side.selectedAllocation === allocation) side.selectedAllocation = null;
  for (const peer of peerSide.allocations.values()) {
    const channelNumber = peer.channelsByPeer.get(allocation);
    if (channelNumber !== undefined) peer.peersByChannel.delete(channelNumber);
    peer.channelsByPeer.delete(allocation);
  }
  connection.allocation = null;
  connection.release();
}

export function evictLeastRecentlyUsed(side: CallSide): void {
  const [leastRecentlyUsed] = [...side.allocations.values()]
    .filter((allocation) => allocation !== side.selectedAllocation)
    .sort((first, second) => first.lastUsedAtMs - second.lastUsedAtMs);
  if (leastRecentlyUsed) removeAllocation(leastRecentlyUsed);
}

/** Looks only at the other side of the same call, so nothing else is ever a destination. */
export function findPeer(
  allocation: Allocation,
  address: TransportAddress,
): Allocation | undefined {
  const { peerSide } = allocation;
  return address.ip.equals(peerSide.virtualIp) ? peerSide.allocations.get(address.port) : undefined;
}
