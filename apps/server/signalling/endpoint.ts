/** Accepts signalling WebSockets on the HTTP server, within the limits on sockets and messages. */
import { randomUUID } from 'node:crypto';
import { STATUS_CODES, type IncomingMessage, type Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { parseClientMessage } from '@call-link/core/protocol/signalling-schemas.ts';
import { SIGNALLING_PATH, type ClientMessage } from '@call-link/core/protocol/signalling.ts';
import { WebSocketServer, type WebSocket } from 'ws';
import type { ServerContext } from '../context.ts';
import type { GetClientAddress } from '../http/client-address.ts';
import { createLocalRateLimiter } from '../limits/local-rate-limiter.ts';
import { createConnection, type Connection } from './connection.ts';
import type { Rooms } from './rooms.ts';
import { startSession } from './session.ts';

/** For clients to answer the closing handshake when the server stops. */
const CLOSE_TIMEOUT_MS = 1_000;
/** The messages that `signalsPerAddress` counts: each reaches every process, and may repeat. */
const REPEATABLE_BUS_MESSAGES = new Set<ClientMessage['type']>([
  'signal',
  'accept',
  'refresh-relay',
]);

export interface SignallingEndpoint {
  /** Refuses new sockets and closes the open ones, whose clients reconnect to another process. */
  close(): Promise<void>;
}

function refuseUpgrade(stream: Duplex, statusCode: number): void {
  stream.on('error', () => stream.destroy());
  const statusLine = `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`;
  stream.end(`${statusLine}\r\nConnection: close\r\n\r\n`, () => stream.destroy());
}

export function attachSignallingEndpoint(
  context: ServerContext,
  {
    httpServer,
    rooms,
    getClientAddress,
  }: { httpServer: Server; rooms: Rooms; getClientAddress: GetClientAddress },
): SignallingEndpoint {
  const { clock, metrics, backgroundTasks } = context;
  const { limits } = context.config;
  const socketServer = new WebSocketServer({
    noServer: true,
    path: SIGNALLING_PATH,
    maxPayload: limits.maxSignalBytes,
  });
  const frameLimiter = createLocalRateLimiter({ rate: limits.signalsPerSocket, clock });
  const byteLimiter = createLocalRateLimiter({ rate: limits.signalBytesPerSocket, clock });
  const addressSignalLimiter = createLocalRateLimiter({ rate: limits.signalsPerAddress, clock });
  const upgradeLimiter = createLocalRateLimiter({ rate: limits.requestsPerAddress, clock });
  const socketCountsByAddress = new Map<string, number>();
  const connections = new Set<Connection>();

  function handleSocket(socket: WebSocket, stream: Duplex, address: string): void {
    const socketId = randomUUID();
    const connection = createConnection({ socket, stream, clock });
    const session = startSession(context, rooms, connection);
    connections.add(connection);
    metrics.openSockets.inc();

    function countFrame(data: Buffer): void {
      const refusal = frameLimiter.consume(socketId) ?? byteLimiter.consume(socketId, data.length);
      if (refusal) connection.close('rate-limited');
    }

    function admitMessage({ type }: ClientMessage): boolean {
      return !REPEATABLE_BUS_MESSAGES.has(type) || addressSignalLimiter.consume(address) === null;
    }

    socket.on('ping', countFrame);
    socket.on('pong', countFrame);
    socket.on('message', (data: Buffer, isBinary) => {
      countFrame(data);
      if (connection.isClosedByServer()) return;
      const message = isBinary ? null : parseClientMessage(data.toString());
      if (!message) connection.close('invalid-message');
      else if (admitMessage(message)) session.receive(message);
      else connection.close('rate-limited');
    });
    socket.on('close', () => {
      connections.delete(connection);
      metrics.openSockets.dec();
      backgroundTasks.start('finish-session', () => session.finish());
    });
  }

  function changeSocketCount(address: string, difference: number): void {
    const socketCount = (socketCountsByAddress.get(address) ?? 0) + difference;
    if (socketCount > 0) socketCountsByAddress.set(address, socketCount);
    else socketCountsByAddress.delete(address);
  }

  httpServer.on('upgrade', (request: IncomingMessage, stream: Duplex, head: Buffer) => {
    const address = getClientAddress(request);
    const socketCount = socketCountsByAddress.get(address) ?? 0;
    if (socketCount >= limits.maxSocketsPerAddress || upgradeLimiter.consume(address) !== null) {
      refuseUpgrade(stream, 429);
      return;
    }
    changeSocketCount(address, 1);
    stream.once('close', () => changeSocketCount(address, -1));
    socketServer.handleUpgrade(request, stream, head, (socket) =>
      handleSocket(socket, stream, address),
    );
  });

  return {
    close: async () => {
      const allClosed = new Promise((resolve) => socketServer.close(resolve));
      for (const connection of connections) connection.close('server-stopping');
      const timer = setTimeout(
        () => socketServer.clients.forEach((socket) => socket.terminate()),
        CLOSE_TIMEOUT_MS,
      );
      await allClosed;
      clearTimeout(timer);
    },
  };
}
