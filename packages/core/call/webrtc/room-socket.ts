/** The signalling WebSocket. It detects a dead connection and reconnects until it is closed. */
import type { ClientMessage, ServerMessage } from '../../protocol/signalling.ts';
import { MAX_PING_INTERVAL_MS, PING_INTERVAL_MS } from '../../protocol/timeouts.ts';
import type { OpenSocket, Socket } from './platform.ts';

const FIRST_OPEN_TIMEOUT_MS = 10_000;
/** Short, because TCP's own backoff would leave a path that has returned unused for seconds. */
const REOPEN_TIMEOUT_MS = 4_000;
/**
 * When a pong takes this much longer than a round trip, a standby connection races it. That replaces
 * a dead connection early, as after a network change that nothing reported, and keeps a slow one.
 */
const STANDBY_DELAY_MS = 200;
const PONG_TIMEOUT_MS = 3_000;
const FIRST_RETRY_DELAY_MS = 50;
const RETRY_DELAY_MS = 500;

export interface RoomSocketOptions {
  url: string;
  openSocket: OpenSocket;
  /** Returns null for a message that is to be ignored. */
  parseMessage: (text: string) => ServerMessage | null;
  onOpen: () => void;
  onMessage: (message: ServerMessage) => void;
  onConnectionLost: () => void;
}

export interface RoomSocket {
  /** Drops `message` while no connection is open; `onOpen` is the time to send it again. */
  send(message: ClientMessage): void;
  /** Moves the next ping to `delayMs` from now, but not past `MAX_PING_INTERVAL_MS`. */
  postponePing(delayMs: number): void;
  /** Abandons the current connection, as after a network change. */
  reconnect(): void;
  close(): void;
}

/** Spreads out the clients of a server process that has just stopped. */
function addJitter(delayMs: number): number {
  return delayMs * (1 + Math.random());
}

export function openRoomSocket(options: RoomSocketOptions): RoomSocket {
  let activeSocket: Socket | null = null;
  let openingSocket: Socket | null = null;
  let hasServerAnswered = false;
  let isClosed = false;
  let pingSentAt: number | null = null;
  let roundTripMs = 0;
  let livenessTimer: ReturnType<typeof setTimeout> | undefined;
  let pingDeadlineTimer: ReturnType<typeof setTimeout> | undefined;
  let attemptTimer: ReturnType<typeof setTimeout> | undefined;

  function send(message: ClientMessage): void {
    activeSocket?.send(JSON.stringify(message));
  }

  function clearLivenessTimers(): void {
    pingSentAt = null;
    clearTimeout(livenessTimer);
    clearTimeout(pingDeadlineTimer);
  }

  function sendPing(): void {
    clearLivenessTimers();
    livenessTimer = setTimeout(dropConnection, PONG_TIMEOUT_MS);
    scheduleAttempt(Math.min(roundTripMs + STANDBY_DELAY_MS, PONG_TIMEOUT_MS));
    pingSentAt = Date.now();
    send({ type: 'ping' });
  }

  function schedulePing(): void {
    clearLivenessTimers();
    livenessTimer = setTimeout(sendPing, PING_INTERVAL_MS);
    pingDeadlineTimer = setTimeout(sendPing, MAX_PING_INTERVAL_MS);
  }

  function postponePing(delayMs: number): void {
    if (!activeSocket || pingSentAt !== null) return;
    clearTimeout(livenessTimer);
    livenessTimer = setTimeout(sendPing, delayMs);
  }

  function dropConnection(): void {
    const socket = activeSocket;
    if (!socket) return;
    activeSocket = null;
    hasServerAnswered = false;
    clearLivenessTimers();
    socket.close();
    if (!isClosed) options.onConnectionLost();
  }

  function cancelAttempt(): void {
    const socket = openingSocket;
    openingSocket = null;
    clearTimeout(attemptTimer);
    socket?.close();
  }

  function scheduleAttempt(delayMs: number): void {
    cancelAttempt();
    attemptTimer = setTimeout(() => startAttempt(REOPEN_TIMEOUT_MS), delayMs);
  }

  function startAttempt(openTimeoutMs: number): void {
    const startedAt = Date.now();
    attemptTimer = setTimeout(() => scheduleAttempt(0), openTimeoutMs);
    const socket = options.openSocket(options.url, {
      onOpen: () => {
        if (socket !== openingSocket) return;
        clearTimeout(attemptTimer);
        dropConnection();
        openingSocket = null;
        activeSocket = socket;
        // The TCP handshake and the upgrade take at least one round trip each.
        roundTripMs = (Date.now() - startedAt) / 2;
        schedulePing();
        options.onOpen();
      },
      onMessage: (text) => {
        if (socket !== activeSocket) return;
        hasServerAnswered = true;
        if (pingSentAt !== null) roundTripMs = Date.now() - pingSentAt;
        cancelAttempt();
        schedulePing();
        const message = options.parseMessage(text);
        if (message) options.onMessage(message);
      },
      onClose: () => {
        if (socket === activeSocket) reconnect();
        else if (socket === openingSocket) scheduleAttempt(addJitter(RETRY_DELAY_MS));
      },
    });
    openingSocket = socket;
  }

  function reconnect(): void {
    if (isClosed) return;
    scheduleAttempt(addJitter(hasServerAnswered ? FIRST_RETRY_DELAY_MS : RETRY_DELAY_MS));
    dropConnection();
  }

  function close(): void {
    isClosed = true;
    cancelAttempt();
    dropConnection();
  }

  startAttempt(FIRST_OPEN_TIMEOUT_MS);
  return { send, postponePing, reconnect, close };
}
