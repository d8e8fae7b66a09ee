/** Bounds TCP and TLS connections: their number, their requests and their unauthenticated time. */
import type { Socket } from 'node:net';
import { createLocalRateLimiter } from '../../limits/local-rate-limiter.ts';
import type { RelayLimits } from './limits.ts';
import { getNetworkKey } from './network-key.ts';

export interface ConnectionSlot {
  markAuthenticated(): void;
  markUnauthenticated(): void;
  /** Closes the connection if its address is past `maxRequestsPerSecondPerAddress`. */
  countRequest(): void;
}

export interface ConnectionLimiter {
  /** Returns null if `socket` must be refused. A slot starts unauthenticated. */
  admitSocket(socket: Socket, ip: Buffer): ConnectionSlot | null;
}

export function createConnectionLimiter(limits: RelayLimits): ConnectionLimiter {
  const sockets = new Set<Socket>();
  /** Ordered from oldest to newest. */
  const unauthenticatedSockets = new Map<Socket, { network: string; timer: NodeJS.Timeout }>();
  const unauthenticatedCounts = new Map<string, number>();
  const requestLimiter = createLocalRateLimiter({
    rate: { count: limits.maxRequestsPerSecondPerAddress, windowSec: 1 },
    clock: { now: () => performance.now() },
  });

  function adjustCount(network: string, difference: 1 | -1): void {
    const count = (unauthenticatedCounts.get(network) ?? 0) + difference;
    if (count > 0) unauthenticatedCounts.set(network, count);
    else unauthenticatedCounts.delete(network);
  }

  function isNetworkFull(network: string): boolean {
    const count = unauthenticatedCounts.get(network) ?? 0;
    return count >= limits.maxUnauthenticatedConnectionsPerAddress;
  }

  function startTimeout(socket: Socket, network: string): void {
    const timer = setTimeout(() => closeSocket(socket), limits.unauthenticatedTimeoutMs);
    unauthenticatedSockets.set(socket, { network, timer });
    adjustCount(network, 1);
  }

  function cancelTimeout(socket: Socket): void {
    const entry = unauthenticatedSockets.get(socket);
    if (!entry) return;
    clearTimeout(entry.timer);
    unauthenticatedSockets.delete(socket);
    adjustCount(entry.network, -1);
  }

  function closeSocket(socket: Socket): void {
    cancelTimeout(socket);
    sockets.delete(socket);
    socket.destroy();
  }

  return {
    admitSocket(socket, ip) {
      const network = getNetworkKey(ip);
      if (isNetworkFull(network)) return null;
      if (sockets.size >= limits.maxConnections) {
        // Evicting keeps silent connections from locking real clients out.
        const [oldestSocket] = unauthenticatedSockets.keys();
        if (!oldestSocket) return null;
        closeSocket(oldestSocket);
      }

      sockets.add(socket);
      socket.once('close', () => closeSocket(socket));
      startTimeout(socket, network);
      return {
        markAuthenticated: () => cancelTimeout(socket),
        markUnauthenticated() {
          if (socket.destroyed || isNetworkFull(network)) closeSocket(socket);
          else startTimeout(socket, network);
        },
        countRequest() {
          if (requestLimiter.consume(network) !== null) closeSocket(socket);
        },
      };
    },
  };
}
