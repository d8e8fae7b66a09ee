/**
 * The encrypted channel to the other phone of one talk, over every connection that reaches it.
 *
 * The radios queue packets without a bound and report a loss late, so the channel measures each
 * path itself: a message echoes the newest timestamp received on its connection. A recent echo
 * proves, on this phone's own clock, that the path works both ways and that the message is fresh.
 */
import type { DirectionalKeys } from '@call-link/core/crypto/key-exchange.ts';
import { getMonotonicTimeMs } from '../monotonic-time.ts';
import { createMessageCipher, type MessageCipher } from '../protocol/message-cipher.ts';
import type { EncryptedMessage, HandshakeMessage } from '../protocol/messages.ts';
import { encodePayload, parsePayload, type ControlState } from '../protocol/payload.ts';
import type { Connection } from './connection-pool.ts';

/** Covers a round trip with a stall, plus the wait for a heartbeat on each side. */
const MAX_ECHO_AGE_MS = 800;

/** Two radios, each with a connection and its replacement. */
const MAX_PATHS = 4;

interface Path {
  connection: Connection;
  release: () => void;
  /** The newest timestamp received from the other side, or 0. */
  receivedTimestampMs: number;
  /** The newest of this side's timestamps that came back, or 0. */
  echoedTimestampMs: number;
  hasSentVoiceSinceHeartbeat: boolean;
}

export interface PeerChannel {
  hasConnection(connection: Connection): boolean;
  addConnection(connection: Connection): void;
  setKeys(keys: DirectionalKeys): void;
  sendHandshake(message: HandshakeMessage): void;
  /** Sends `control` on every path. */
  sendControl(control: ControlState): void;
  /** Sends `control` on each path that has carried no voice since the last heartbeat. */
  sendHeartbeat(control: ControlState): void;
  /** Uses the fastest working path. Without one, drops `frames`, which would arrive stale. */
  sendVoice(control: ControlState, frames: Uint8Array[]): void;
  /** Returns null unless `message` is authentic and new. Stale frames are left out. */
  receive(
    message: EncryptedMessage,
    connection: Connection,
  ): { control: ControlState; frames: Uint8Array[] } | null;
  close(): void;
}

export function createPeerChannel(): PeerChannel {
  const createdAtMs = getMonotonicTimeMs();
  const paths = new Map<Connection, Path>();
  let cipher: MessageCipher | null = null;

  const getElapsedMs = (): number => getMonotonicTimeMs() - createdAtMs;
  const isRecentEcho = (timestampMs: number): boolean =>
    timestampMs > 0 && getElapsedMs() - timestampMs <= MAX_ECHO_AGE_MS;

  function removePath(path: Path): void {
    paths.delete(path.connection);
    path.release();
  }

  function getOrAddPath(connection: Connection): Path {
    const existingPath = paths.get(connection);
    if (existingPath) return existingPath;

    const newestFirst = [...paths.values()].sort(
      (first, second) => second.echoedTimestampMs - first.echoedTimestampMs,
    );
    newestFirst.slice(MAX_PATHS - 1).forEach(removePath);
    const path: Path = {
      connection,
      release: connection.retain(),
      receivedTimestampMs: 0,
      echoedTimestampMs: 0,
      hasSentVoiceSinceHeartbeat: false,
    };
    paths.set(connection, path);
    return path;
  }

  function getOpenPaths(): Path[] {
    return [...paths.values()].filter((path) => path.connection.isOpen());
  }

  function sendPayload(path: Path, control: ControlState, frames: Uint8Array[]): void {
    if (!cipher) return;
    const payload = encodePayload({ echoedTimestampMs: path.receivedTimestampMs, control, frames });
    path.connection.send(cipher.encrypt(payload, getElapsedMs()));
  }

  return {
    hasConnection: (connection) => paths.has(connection),
    addConnection: getOrAddPath,
    setKeys: (keys) => {
      cipher = createMessageCipher(keys);
    },
    sendHandshake: (message) => getOpenPaths().forEach((path) => path.connection.send(message)),
    sendControl: (control) => getOpenPaths().forEach((path) => sendPayload(path, control, [])),

    sendHeartbeat: (control) => {
      for (const path of getOpenPaths()) {
        if (!path.hasSentVoiceSinceHeartbeat) sendPayload(path, control, []);
        path.hasSentVoiceSinceHeartbeat = false;
      }
    },

    sendVoice: (control, frames) => {
      const [fastestPath] = getOpenPaths()
        .filter((path) => isRecentEcho(path.echoedTimestampMs))
        .sort((first, second) => first.connection.radioIndex - second.connection.radioIndex);
      if (!fastestPath) return;
      fastestPath.hasSentVoiceSinceHeartbeat = true;
      sendPayload(fastestPath, control, frames);
    },

    receive: (message, connection) => {
      const plaintext = cipher?.decrypt(message);
      const payload = plaintext && parsePayload(plaintext);
      if (!payload) return null;

      // An authentic message on a new connection is what resumes a talk after a disconnect.
      const path = getOrAddPath(connection);
      path.receivedTimestampMs = message.timestampMs;
      path.echoedTimestampMs = payload.echoedTimestampMs;
      const frames = isRecentEcho(payload.echoedTimestampMs) ? payload.frames : [];
      return { control: payload.control, frames };
    },

    close: () => paths.forEach(removePath),
  };
}
