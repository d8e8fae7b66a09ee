/** The signalling WebSocket. It detects a dead connection and reconnects until it is closed. */
import type { ClientMessage, ServerMessage } from '../../protocol/signalling.ts';
import { PING_INTERVAL_MS } from '../../protocol/timeouts.ts';
import type { OpenSocket, Socket } from './platform.ts';

const FIRST_OPEN_TIMEOUT_MS = 10_000;
/** Short, because TCP's own backoff would leave a path that has returned unused for seconds. */
const REOPEN_TIMEOUT_MS = 4_000;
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
  /** Abandons the current connection, as after a network change. */
  reconnect(): void;
  close(): void;
}

export function openRoomSocket(options: RoomSocketOptions): RoomSocket {
  let socket: Socket | null = null;
  let state: 'opening' | 'open' | 'answered' | 'closed' = 'opening';
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function send(message: ClientMessage): void {
    if (state === 'open' || state === 'answered') socket?.send(JSON.stringify(message));
  }

  function sendPing(): void {
    restartTimer(reconnect, PONG_TIMEOUT_MS);
    send({ type: 'ping' });
  }

  function discardSocket(): void {
    const discardedSocket = socket;
    socket = null;
    discardedSocket?.close();
  }

  function connect(openTimeoutMs: number): void {
    restartTimer(reconnect, openTimeoutMs);
    const attempt = options.openSocket(options.url, {
      onOpen: () => {
        if (socket !== attempt) return;
        state = 'open';
        restartTimer(sendPing, PING_INTERVAL_MS);
        options.onOpen();
      },
      onMessage: (text) => {
        if (socket !== attempt) return;
        state = 'answered';
        restartTimer(sendPing, PING_INTERVAL_MS);
        const message = options.parseMessage(text);
        if (message) options.onMessage(message);
      },
      onClose: () => {
        if (socket === attempt) reconnect();
      },
    });
    socket = attempt;
  }

  function reconnect(): void {
    if (state === 'closed') return;
    const delayMs = state === 'answered' ? FIRST_RETRY_DELAY_MS : RETRY_DELAY_MS;
    state = 'opening';
    discardSocket();
    // The jitter spreads out the clients of a server process that has just stopped.
    restartTimer(() => connect(REOPEN_TIMEOUT_MS), delayMs * (1 + Math.random()));
    options.onConnectionLost();
  }

  function close(): void {
    state = 'closed';
    clearTimeout(timer);
    discardSocket();
  }

  connect(FIRST_OPEN_TIMEOUT_MS);
  return { send, reconnect, close };
}
