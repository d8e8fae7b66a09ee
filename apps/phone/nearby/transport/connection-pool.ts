/** The open connections of one radio. Any phone may connect, so their number and life are bounded. */
import type { RadioSession } from '../platform.ts';
import {
  createReassembler,
  MIN_PACKET_BYTES,
  splitMessage,
  type Reassembler,
} from '../protocol/fragments.ts';
import { encodeMessage, parseMessage, type Message } from '../protocol/messages.ts';

export const MAX_IDLE_CONNECTIONS = 8;
export const IDLE_CONNECTION_TIMEOUT_MS = 5_000;

export interface Connection {
  /** The radio's index in `NearbyPlatform.radios`: lower is faster. */
  radioIndex: number;
  isOpen(): boolean;
  send(message: Message): void;
  /** Keeps the connection open until the returned function is called. Otherwise it is idle. */
  retain(): () => void;
}

export interface ReceivedMessage {
  message: Message;
  connection: Connection;
}

export interface ConnectionPool {
  get(address: string): Connection | undefined;
  add(address: string, maxPacketBytes: number): void;
  remove(address: string): void;
  receivePacket(address: string, packet: Uint8Array): void;
  clear(): void;
}

interface PoolEntry {
  connection: Connection;
  reassembler: Reassembler;
  retainCount: number;
  idleTimer: ReturnType<typeof setTimeout>;
}

interface ConnectionPoolOptions {
  session: Pick<RadioSession, 'send' | 'disconnect'>;
  radioIndex: number;
  onMessage: (received: ReceivedMessage) => void;
}

export function createConnectionPool(options: ConnectionPoolOptions): ConnectionPool {
  const { session, radioIndex, onMessage } = options;
  const entries = new Map<string, PoolEntry>();

  function remove(address: string): void {
    clearTimeout(entries.get(address)?.idleTimer);
    entries.delete(address);
  }

  function disconnect(address: string): void {
    remove(address);
    session.disconnect(address);
  }

  function evictSurplusIdleConnections(): void {
    const idleEntries = [...entries].filter(([, entry]) => entry.retainCount === 0);
    for (const [address] of idleEntries.slice(0, -MAX_IDLE_CONNECTIONS)) disconnect(address);
  }

  function createEntry(address: string, maxPacketBytes: number): PoolEntry {
    const isOpen = (): boolean => entries.get(address) === entry;
    const startIdleTimer = (): PoolEntry['idleTimer'] =>
      setTimeout(() => disconnect(address), IDLE_CONNECTION_TIMEOUT_MS);

    function send(message: Message): void {
      if (!isOpen()) return;
      for (const packet of splitMessage(encodeMessage(message), maxPacketBytes)) {
        session.send(address, packet);
      }
    }

    function retain(): () => void {
      entry.retainCount += 1;
      clearTimeout(entry.idleTimer);
      return () => {
        entry.retainCount -= 1;
        if (entry.retainCount === 0 && isOpen()) entry.idleTimer = startIdleTimer();
      };
    }

    const entry: PoolEntry = {
      connection: { radioIndex, isOpen, send, retain },
      reassembler: createReassembler(),
      retainCount: 0,
      idleTimer: startIdleTimer(),
    };
    return entry;
  }

  return {
    get: (address) => entries.get(address)?.connection,
    add: (address, maxPacketBytes) => {
      if (maxPacketBytes < MIN_PACKET_BYTES) return disconnect(address);
      remove(address);
      entries.set(address, createEntry(address, maxPacketBytes));
      evictSurplusIdleConnections();
    },
    remove,
    receivePacket: (address, packet) => {
      const entry = entries.get(address);
      const bytes = entry?.reassembler.addPacket(packet);
      const message = bytes && parseMessage(bytes);
      if (entry && message) onMessage({ message, connection: entry.connection });
    },
    clear: () => [...entries.keys()].forEach(remove),
  };
}
