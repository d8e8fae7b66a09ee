/** A loopback TCP proxy that makes network faults for real, in front of any TCP service. */
import { once } from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type NetConnectOpts,
  type Socket,
} from 'node:net';
import type { Writable } from 'node:stream';
import pg from 'pg';

/** The delay before TCP repeats an unanswered SYN. It doubles each time (RFC 6298). */
const FIRST_SYN_RETRY_DELAY_MS = 1_000;

export interface TcpProxy {
  port: number;
  /** Applies to new connections. */
  setTarget(target: NetConnectOpts): void;
  /** Counts every connection forwarded so far. */
  getConnectionCount(): number;
  /** Counts the connections that `idleTimeoutMs` has closed. */
  getIdleTimeoutCount(): number;
  /** Closes every connection, and each new one at once. */
  cut(): void;
  /** Forwards nothing and closes nothing, like a path that drops every packet. */
  blackhole(): void;
  /** Forwards new connections again. Those that were open before a blackhole stay dead. */
  restore(): void;
  close(): Promise<void>;
}

/** Upstream is from the client to the target. */
export type Direction = 'upstream' | 'downstream';

export interface TcpProxyOptions {
  port?: number;
  /** Closes a connection that carries no data for this long. */
  idleTimeoutMs?: number;
  /** Returns the stream through which data reaches `destination`, for example with a delay. */
  shapeWrites?: (destination: Socket, direction: Direction) => Writable;
}

export async function startTcpProxy(
  initialTarget: NetConnectOpts,
  { port = 0, idleTimeoutMs = 0, shapeWrites = (destination) => destination }: TcpProxyOptions = {},
): Promise<TcpProxy> {
  const sockets = new Set<Socket>();
  const blackholedSockets = new WeakSet<Socket>();
  let mode: 'forward' | 'cut' | 'blackhole' = 'forward';
  let target = initialTarget;
  let connectionCount = 0;
  let idleTimeoutCount = 0;

  function trackSocket(socket: Socket) {
    sockets.add(socket.setNoDelay());
    socket.on('error', () => socket.destroy());
    socket.on('close', () => sockets.delete(socket));
    return socket;
  }

  function forwardData(source: Socket, destination: Socket, direction: Direction) {
    const sink = source.pipe(shapeWrites(destination, direction));
    source.on('close', () => {
      if (!blackholedSockets.has(source)) sink.end(() => destination.destroySoon());
    });
  }

  function handleConnection(clientSocket: Socket, synRetryDelayMs: number) {
    if (mode === 'cut') clientSocket.destroy();
    if (clientSocket.destroyed) return;
    if (mode === 'blackhole') {
      setTimeout(handleConnection, synRetryDelayMs, clientSocket, synRetryDelayMs * 2).unref();
      return;
    }
    connectionCount += 1;
    clientSocket.setTimeout(idleTimeoutMs, () => {
      idleTimeoutCount += 1;
      clientSocket.destroy();
    });
    const targetSocket = trackSocket(connect(target));
    forwardData(clientSocket, targetSocket, 'upstream');
    forwardData(targetSocket, clientSocket, 'downstream');
  }

  const server = createServer({ allowHalfOpen: true }, (clientSocket) =>
    handleConnection(trackSocket(clientSocket), FIRST_SYN_RETRY_DELAY_MS),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');

  function cut() {
    mode = 'cut';
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    port: (server.address() as AddressInfo).port,
    setTarget: (newTarget) => {
      target = newTarget;
    },
    getConnectionCount: () => connectionCount,
    getIdleTimeoutCount: () => idleTimeoutCount,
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
