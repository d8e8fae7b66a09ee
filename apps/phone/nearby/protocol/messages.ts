/**
 * The messages between two phones. Sizes are in bytes, and integers are big-endian.
 *
 *   invite     0x01 | session id 8 | recipient id 6 | caller key 32 | commitment 32 | beacon
 *   keys       0x02 | session id 8 | public keys 64
 *   leave      0x03 | session id 8 | index in LEAVE_REASONS 1
 *   encrypted  0x04 | timestamp 4 | ciphertext of a payload, with its tag
 */
import { KEY_BYTES } from '@call-link/core/crypto/derivation.ts';
import type { KeyCommitment } from '@call-link/core/crypto/key-exchange.ts';
import { LEAVE_REASONS, type LeaveReason } from '@call-link/core/protocol/signalling.ts';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { Buffer } from 'buffer';
import { encodeBeacon, parseBeacon, PEER_ID_BYTES, type Peer } from './beacon.ts';
import { decodeUint32, encodeUint32, UINT32_BYTES } from './uint32.ts';

export const SESSION_ID_BYTES = 8;

const TYPE_CODES = { invite: 1, keys: 2, leave: 3, encrypted: 4 } as const;

export interface InviteMessage {
  type: 'invite';
  sessionId: string;
  recipientId: string;
  keyCommitment: KeyCommitment;
  sender: Peer;
}

/** Unauthenticated, so it counts only until the other side's first encrypted message. */
export type HandshakeMessage =
  | InviteMessage
  | { type: 'keys'; sessionId: string; publicKeys: Uint8Array }
  | { type: 'leave'; sessionId: string; reason: LeaveReason };

export interface EncryptedMessage {
  type: 'encrypted';
  /** On the sender's clock. Strictly increasing, because it is also the nonce. */
  timestampMs: number;
  ciphertext: Uint8Array;
}

export type Message = HandshakeMessage | EncryptedMessage;

function encodeFields(message: Message): Uint8Array[] {
  switch (message.type) {
    case 'invite':
      return [
        hexToBytes(message.sessionId),
        hexToBytes(message.recipientId),
        base64.decode(message.keyCommitment.callerKey),
        base64.decode(message.keyCommitment.commitment),
        utf8ToBytes(encodeBeacon(message.sender)),
      ];
    case 'keys':
      return [hexToBytes(message.sessionId), message.publicKeys];
    case 'leave':
      return [hexToBytes(message.sessionId), Uint8Array.of(LEAVE_REASONS.indexOf(message.reason))];
    case 'encrypted':
      return [encodeUint32(message.timestampMs), message.ciphertext];
  }
}

export function encodeMessage(message: Message): Uint8Array {
  return concatBytes(Uint8Array.of(TYPE_CODES[message.type]), ...encodeFields(message));
}

/** Returns null if `bytes` is malformed. Truncation always shows in a message's last field. */
export function parseMessage(bytes: Uint8Array): Message | null {
  let offset = 1;
  function readBytes(byteCount: number): Uint8Array {
    offset += byteCount;
    return bytes.subarray(offset - byteCount, offset);
  }
  const readRemainder = (): Uint8Array => bytes.subarray(offset);

  switch (bytes[0]) {
    case TYPE_CODES.invite: {
      const sessionId = bytesToHex(readBytes(SESSION_ID_BYTES));
      const recipientId = bytesToHex(readBytes(PEER_ID_BYTES));
      const callerKey = base64.encode(readBytes(KEY_BYTES));
      const commitment = base64.encode(readBytes(KEY_BYTES));
      const keyCommitment = { callerKey, commitment };
      const sender = parseBeacon(Buffer.from(readRemainder()).toString('utf8'));
      return sender ? { type: 'invite', sessionId, recipientId, keyCommitment, sender } : null;
    }
    case TYPE_CODES.keys: {
      const sessionId = bytesToHex(readBytes(SESSION_ID_BYTES));
      const publicKeys = readRemainder();
      return publicKeys.length === 2 * KEY_BYTES ? { type: 'keys', sessionId, publicKeys } : null;
    }
    case TYPE_CODES.leave: {
      const sessionId = bytesToHex(readBytes(SESSION_ID_BYTES));
      const reasonBytes = readRemainder();
      const reason = LEAVE_REASONS.find((_, index) => index === reasonBytes[0]);
      return reason && reasonBytes.length === 1 ? { type: 'leave', sessionId, reason } : null;
    }
    case TYPE_CODES.encrypted: {
      const timestampBytes = readBytes(UINT32_BYTES);
      const ciphertext = readRemainder();
      if (ciphertext.length === 0) return null;
      return { type: 'encrypted', timestampMs: decodeUint32(timestampBytes), ciphertext };
    }
    default:
      return null;
  }
}
