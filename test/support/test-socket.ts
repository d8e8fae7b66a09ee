/** A signalling socket that a test drives message by message. */
import { once } from 'node:events';
import type { RoomTicket } from '@call-link/core/protocol/api.ts';
import { parseServerMessage } from '@call-link/core/protocol/signalling-schemas.ts';
import {
  SIGNALLING_PATH,
  type ClientMessage,
  type RoomEndReason,
  type RoomStatus,
  type ServerMessage,
} from '@call-link/core/protocol/signalling.ts';
import { WebSocket } from 'ws';

const MESSAGE_TIMEOUT_MS = 15_000;

type MessageOfType<Type> = Extract<ServerMessage, { type: Type }>;

export interface TestSocket {
  webSocket: WebSocket;
  /** Everything received so far. */
  messages: ServerMessage[];
  closed: Promise<{ code: number; reason: string }>;
  send(message: ClientMessage): void;
  /** Returns the oldest message of `type` that no earlier call has returned, waiting if need be. */
  takeMessage<Type extends ServerMessage['type']>(type: Type): Promise<MessageOfType<Type>>;
  waitForState(state: RoomStatus['state']): Promise<RoomStatus>;
  waitForEnd(): Promise<RoomEndReason>;
  /** Resolves once all that the server has sent so far has arrived. */
  flush(): Promise<void>;
  /** Drops the connection with no `leave`. */
  disconnect(): Promise<void>;
}

export async function openTestSocket(serverUrl: string, address?: string): Promise<TestSocket> {
  const webSocket = new WebSocket(serverUrl.replace(/^http/, 'ws') + SIGNALLING_PATH, {
    headers: address ? { 'x-forwarded-for': address } : {},
  });
  const messages: ServerMessage[] = [];
  const takenMessages = new Set<ServerMessage>();
  const changes = new EventTarget();

  webSocket.on('message', (data) => {
    const message = parseServerMessage(String(data));
    if (!message) throw new Error(`The server sent a message outside the protocol: ${data}`);
    messages.push(message);
    changes.dispatchEvent(new Event('change'));
  });
  const closed = new Promise<{ code: number; reason: string }>((resolve) => {
    webSocket.on('close', (code, reason) => {
      resolve({ code, reason: String(reason) });
      changes.dispatchEvent(new Event('change'));
    });
  });
  await once(webSocket, 'open');
  // A 'close' event follows every error.
  webSocket.on('error', () => {});

  async function waitForMessage(description: string, isMatch: (message: ServerMessage) => boolean) {
    const signal = AbortSignal.timeout(MESSAGE_TIMEOUT_MS);
    while (!messages.some(isMatch)) {
      if (webSocket.readyState === WebSocket.CLOSED || signal.aborted) {
        throw new Error(`Expected ${description}, received ${JSON.stringify(messages)}`);
      }
      await once(changes, 'change', { signal }).catch(() => {});
    }
    return messages.find(isMatch)!;
  }

  async function takeMessage<Type extends ServerMessage['type']>(type: Type) {
    const message = await waitForMessage(
      `a "${type}" message`,
      (candidate) => candidate.type === type && !takenMessages.has(candidate),
    );
    takenMessages.add(message);
    return message as MessageOfType<Type>;
  }

  async function waitForState(state: RoomStatus['state']) {
    const message = await waitForMessage(
      `the state "${state}"`,
      (candidate) => candidate.type === 'status' && candidate.status.state === state,
    );
    return (message as MessageOfType<'status'>).status;
  }

  const send = (message: ClientMessage) => webSocket.send(JSON.stringify(message));

  return {
    webSocket,
    messages,
    closed,
    send,
    takeMessage,
    waitForState,
    waitForEnd: async () => ((await waitForState('ended')) as { reason: RoomEndReason }).reason,
    flush: async () => {
      send({ type: 'ping' });
      await takeMessage('pong');
    },
    disconnect: async () => {
      webSocket.close();
      await closed;
    },
  };
}

/** Opens a socket, joins the room and waits for its first status. */
export async function joinRoom(serverUrl: string, { roomId, token }: RoomTicket, address?: string) {
  const socket = await openTestSocket(serverUrl, address);
  socket.send({ type: 'join', roomId, token });
  await socket.takeMessage('status');
  return socket;
}
