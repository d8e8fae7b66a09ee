/** TURN over TCP and TLS, for networks that block UDP. */
import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { TLSSocket, type SecureContext } from 'node:tls';
import { parseIp } from '../stun/attributes.ts';
import { createStreamFramer, frameMessage } from '../stun/stream-framer.ts';
import type { ClientConnection } from './allocation.ts';
import type { ConnectionLimiter } from './connection-limiter.ts';
import type { RelayLimits } from './limits.ts';
import type { ReadBatcher } from './read-batcher.ts';
import type { TurnServer } from './turn-server.ts';

interface StreamListenerOptions {
  host: string;
  port: number;
  turnServer: TurnServer;
  readBatcher: ReadBatcher;
  limiter: ConnectionLimiter;
  limits: RelayLimits;
  /** Makes this a TLS listener. Called per connection, so a new certificate affects no open one. */
  getSecureContext?: () => SecureContext;
}

function acceptSocket(tcpSocket: Socket, options: StreamListenerOptions): void {
  const { turnServer, readBatcher, limiter, limits, getSecureContext } = options;
  // Both are undefined if the client has already reset the connection.
  const { remoteAddress, remotePort } = tcpSocket;
  const ip = remoteAddress === undefined ? null : parseIp(remoteAddress);
  const slot = ip && limiter.admitSocket(tcpSocket, ip);
  if (!slot || remotePort === undefined) {
    tcpSocket.destroy();
    return;
  }

  const socket = getSecureContext
    ? new TLSSocket(tcpSocket, { isServer: true, secureContext: getSecureContext() })
    : tcpSocket;
  const connection: ClientConnection = {
    remoteAddress: { ip, port: remotePort },
    allocation: null,
    isAllocating: false,
    send(message) {
      if (socket.writableLength > limits.maxQueuedBytesPerConnection) socket.destroy();
      else if (socket.writable) socket.write(frameMessage(message));
    },
    retain: () => slot.markAuthenticated(),
    release: () => slot.markUnauthenticated(),
  };
  const framer = createStreamFramer((message) => {
    // One chunk can hold thousands of messages.
    if (tcpSocket.destroyed) return;
    if (turnServer.handlePacket(connection, message) !== 'forwarded') slot.countRequest();
  });

  socket.on('data', (chunk: Buffer) => {
    readBatcher.recordPacket();
    if (!framer.pushChunk(chunk)) socket.destroy();
  });
  // Resets and failed handshakes are routine on a public port.
  socket.on('error', () => socket.destroy());
  socket.on('close', () => turnServer.handleDisconnect(connection));
}

/** Listens on the IP address `host`, and returns the bound port. */
export async function listenStream(options: StreamListenerOptions): Promise<number> {
  const server = createServer({ noDelay: true }, (socket) => acceptSocket(socket, options));
  server.listen(options.port, options.host);
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}
