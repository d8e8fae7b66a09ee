/** One signalling WebSocket: sending, closing, and noticing that its client is gone. */
import type { Duplex } from 'node:stream';
import type { ServerMessage } from '@call-link/core/protocol/signalling.ts';
import { WebSocket } from 'ws';
import type { Clock } from '../clock.ts';

/** A page in the background has throttled timers, but its browser still answers a protocol ping. */
const PING_AFTER_IDLE_MS = 5_000;
const IDLE_TIMEOUT_MS = 20_000;
/** Bounds what a client that has stopped reading can make the server hold. */
const MAX_BUFFERED_BYTES = 256 * 1024;

/** The close reasons, with their status codes from RFC 6455 and its IANA registry. */
const CLOSE_CODES = {
  'call-ended': 1000,
  replaced: 1000,
  'invalid-message': 1008,
  'invalid-token': 1008,
  'join-timeout': 1008,
  'rate-limited': 1008,
  'server-stopping': 1012,
  'service-unavailable': 1013,
} as const;

export interface Connection {
  send(message: ServerMessage): void;
  close(reason: keyof typeof CLOSE_CODES): void;
  /** Whether the server has closed it. Messages that a client sent before its own close count. */
  isClosedByServer(): boolean;
  getLastActiveAt(): number;
}

export function createConnection({
  socket,
  stream,
  clock,
}: {
  socket: WebSocket;
  /** The TCP or TLS stream that carries `socket`. */
  stream: Duplex;
  clock: Clock;
}): Connection {
  // Idle time is measured on the monotonic clock, so a step of the wall clock does not affect it.
  let lastActiveMs = performance.now();
  let isClosedByServer = false;
  const getIdleMs = (): number => Math.round(performance.now() - lastActiveMs);

  const idleTimer = setInterval(() => {
    if (getIdleMs() >= IDLE_TIMEOUT_MS) socket.terminate();
    else socket.ping();
  }, PING_AFTER_IDLE_MS);

  function recordActivity(): void {
    lastActiveMs = performance.now();
    idleTimer.refresh();
  }

  /** The messages of one tick, such as a status and its relay, leave in one system call. */
  function sendBatched(text: string): void {
    stream.cork();
    socket.send(text);
    process.nextTick(() => stream.uncork());
  }

  socket.on('message', recordActivity);
  socket.on('pong', recordActivity);
  socket.on('close', () => clearInterval(idleTimer));
  // ws closes the socket itself after a protocol error, such as an oversized message.
  socket.on('error', () => {});

  return {
    send: (message) => {
      if (socket.readyState !== WebSocket.OPEN) return;
      if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
      else sendBatched(JSON.stringify(message));
    },
    close: (reason) => {
      isClosedByServer = true;
      socket.close(CLOSE_CODES[reason], reason);
    },
    isClosedByServer: () => isClosedByServer,
    getLastActiveAt: () => clock.now() - getIdleMs(),
  };
}
