/** Bounds the number of TCP and TLS connections, and how long one stays open unauthenticated. */
import type { Socket } from 'node:net';
import type { RelayLimits } from './limits.ts';

const IPV6_PREFIX_BYTES = 8;

export interface ConnectionSlot {
  markAuthenticated(): void;
  markUnauthenticated(): void;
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
      const network = ip.subarray(0, IPV6_PREFIX_BYTES).toString('hex');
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
      };
    },
  };
}
