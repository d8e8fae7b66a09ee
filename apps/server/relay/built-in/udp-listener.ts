/** TURN over UDP. A client is remembered only while it has an allocation. */
import { createSocket, type RemoteInfo } from 'node:dgram';
import { once } from 'node:events';
import { isIP } from 'node:net';
import { parseIp } from '../stun/attributes.ts';
import type { ClientConnection } from './allocation.ts';
import type { ReadBatcher } from './read-batcher.ts';
import type { TurnServer } from './turn-server.ts';

/** Absorbs a pause of the thread at full load. Linux caps it at `net.core.rmem_max`. */
const SOCKET_BUFFER_BYTES = 4 * 1024 * 1024;
/** Datagrams queue in the process only while the network interface is saturated. */
const MAX_QUEUED_DATAGRAMS = 4096;

/** Listens on the IP address `host`, and returns the bound port. */
export async function listenUdp(options: {
  host: string;
  port: number;
  turnServer: TurnServer;
  readBatcher: ReadBatcher;
}): Promise<number> {
  const { host, turnServer, readBatcher } = options;
  const family = isIP(host);
  const socket = createSocket({
    type: family === 6 ? 'udp6' : 'udp4',
    recvBufferSize: SOCKET_BUFFER_BYTES,
    sendBufferSize: SOCKET_BUFFER_BYTES,
    // Every destination is an IP address. The default, dns.lookup, would defer each send by a tick.
    lookup: (address, _options, callback) => callback(null, address, family),
  });
  // Nested by address and port, so that no key is built per packet.
  const connections = new Map<string, Map<number, ClientConnection>>();

  function createConnection({ address, port }: RemoteInfo): ClientConnection {
    const connection: ClientConnection = {
      remoteAddress: { ip: parseIp(address), port },
      allocation: null,
      isAllocating: false,
      send(message) {
        if (socket.getSendQueueCount() < MAX_QUEUED_DATAGRAMS) socket.send(message, port, address);
      },
      retain() {
        const connectionsByPort = connections.get(address) ?? new Map<number, ClientConnection>();
        connections.set(address, connectionsByPort.set(port, connection));
      },
      release() {
        const connectionsByPort = connections.get(address);
        connectionsByPort?.delete(port);
        if (connectionsByPort?.size === 0) connections.delete(address);
      },
    };
    return connection;
  }

  socket.on('message', (packet, remote) => {
    readBatcher.recordPacket();
    // A forged datagram can have source port 0, for which socket.send throws.
    if (remote.port === 0) return;
    const connection = connections.get(remote.address)?.get(remote.port);
    turnServer.handlePacket(connection ?? createConnection(remote), packet);
  });

  // With a synchronous lookup, bind emits its result before it returns.
  const listening = once(socket, 'listening');
  socket.bind(options.port, host);
  await listening;
  return socket.address().port;
}
