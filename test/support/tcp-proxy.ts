/** A loopback TCP proxy that makes network faults for real, in front of any TCP service. */
import { once } from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type NetConnectOpts,
  type Socket,
} from 'node:net';
import pg from 'pg';

export interface TcpProxy {
  port: number;
  /** Closes every connection, and each new one at once. */
  cut(): void;
  /** Forwards nothing and closes nothing, like a path that drops every packet. */
  blackhole(): void;
  /** Forwards new connections again. Those that were open during a blackhole stay dead. */
  restore(): void;
  close(): Promise<void>;
}

export async function startTcpProxy(target: NetConnectOpts): Promise<TcpProxy> {
  const sockets = new Set<Socket>();
  const blackholedSockets = new WeakSet<Socket>();
  let mode: 'forward' | 'cut' | 'blackhole' = 'forward';

  function trackSocket(socket: Socket) {
    sockets.add(socket.setNoDelay());
    socket.on('error', () => socket.destroy());
    socket.on('close', () => sockets.delete(socket));
    return socket;
  }

  function forwardData(source: Socket, destination: Socket) {
    source.pipe(destination);
    source.on('close', () => {
      if (!blackholedSockets.has(source)) destination.destroySoon();
    });
  }

  const server = createServer({ allowHalfOpen: true }, (clientSocket) => {
    trackSocket(clientSocket);
    if (mode === 'cut') clientSocket.destroy();
    if (mode !== 'forward') return;
    const targetSocket = trackSocket(connect(target));
    forwardData(clientSocket, targetSocket);
    forwardData(targetSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    mode = 'cut';
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    port: (server.address() as AddressInfo).port,
    cut,
    blackhole: () => {
      mode = 'blackhole';
      sockets.forEach((socket) => blackholedSockets.add(socket.unpipe()));
    },
    restore: () => {
      mode = 'forward';
    },
    close: async () => {
      cut();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}

/** Proxies the PostgreSQL server of `databaseUrl`. `url` names the same database through the proxy. */
export async function startDatabaseProxy(databaseUrl: string): Promise<TcpProxy & { url: string }> {
  const { host, port, user = '', password, database } = new pg.Client(databaseUrl);
  const isUnixSocket = host.startsWith('/');
  const proxy = await startTcpProxy(
    isUnixSocket ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const credentials = `${encodeURIComponent(user)}:${encodeURIComponent(password ?? '')}`;
  return { ...proxy, url: `postgres://${credentials}@127.0.0.1:${proxy.port}/${database}` };
}
