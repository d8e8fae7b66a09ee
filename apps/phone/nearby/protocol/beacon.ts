/**
 * The text that a phone advertises while its Nearby Talk screen is open:
 *
 *   protocol version (1 digit) | peer id (12 hexadecimal digits) | nickname
 */
import { countCodePoints, normalizeName } from '@call-link/core/links/name.ts';
import { bytesToHex, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { MAX_NICKNAME_LENGTH } from '../../device/nickname.ts';
import { MAX_BEACON_BYTES } from '../platform.ts';

export const PEER_ID_BYTES = 6;

const PROTOCOL_VERSION = '1';
const BEACON_PATTERN = new RegExp(`^${PROTOCOL_VERSION}([0-9a-f]{${2 * PEER_ID_BYTES}})(.+)$`);
const MAX_NICKNAME_BYTES = MAX_BEACON_BYTES - PROTOCOL_VERSION.length - 2 * PEER_ID_BYTES;
/** Combining marks past the fourth on one character would be drawn over neighboring rows. */
const STACKED_MARKS = /(\p{M}{4})\p{M}+/gu;

/** A phone as it presents itself. Neither field is authenticated. */
export interface Peer {
  id: string;
  nickname: string;
}

function truncateNickname(nickname: string): string {
  const codePoints = Array.from(nickname);
  let truncated = nickname;
  while (utf8ToBytes(truncated).length > MAX_NICKNAME_BYTES) {
    codePoints.pop();
    truncated = `${codePoints.join('')}…`;
  }
  return truncated;
}

/** Returns a peer with a new random id, and with `nickname` truncated to fit the beacon. */
export function createLocalPeer(nickname: string): Peer {
  return { id: bytesToHex(randomBytes(PEER_ID_BYTES)), nickname: truncateNickname(nickname) };
}

export function encodeBeacon({ id, nickname }: Peer): string {
  return PROTOCOL_VERSION + id + nickname;
}

/** Returns null if `beacon` is malformed, or its nickname is too long or has nothing visible. */
export function parseBeacon(beacon: string): Peer | null {
  if (utf8ToBytes(beacon).length > MAX_BEACON_BYTES) return null;
  const [, id, rawNickname] = BEACON_PATTERN.exec(beacon) ?? [];
  if (!id || !rawNickname) return null;

  const nickname = normalizeName(rawNickname).replace(STACKED_MARKS, '$1');
  return nickname && countCodePoints(nickname) <= MAX_NICKNAME_LENGTH ? { id, nickname } : null;
}
