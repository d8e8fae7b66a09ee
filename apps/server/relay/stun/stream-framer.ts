/** Frames STUN and ChannelData messages on a TCP or TLS stream (RFC 8656, section 12.5). */
import { CHANNEL_HEADER_BYTES, isChannelNumber } from './channel-data.ts';
import { padLength, STUN_HEADER_BYTES } from './message.ts';

/** WebRTC keeps its packets under the 1,500-byte Ethernet MTU. */
export const MAX_MESSAGE_BYTES = 2048;

/** Both kinds of message start with a 2-byte type and a 2-byte length. */
const PREFIX_BYTES = 4;
const NO_BYTES = Buffer.alloc(0);

export interface StreamFramer {
  /** Returns false if the stream is not TURN. It cannot be resynchronized, so close it. */
  pushChunk(chunk: Buffer): boolean;
}

/** Copies outside Node's pool: a view or a pooled copy would retain a much larger buffer. */
function copyBytes(bytes: Buffer, length: number): Buffer {
  const copy = Buffer.alloc(length);
  copy.set(bytes);
  return copy;
}

/** Returns a copy of `message` that is padded for a stream. */
export function frameMessage(message: Buffer): Buffer {
  return copyBytes(message, padLength(message.length));
}

function readMessageLength(bytes: Buffer, offset: number): number | null {
  const type = bytes.readUInt16BE(offset);
  const bodyLength = bytes.readUInt16BE(offset + 2);
  if (isChannelNumber(type)) return CHANNEL_HEADER_BYTES + bodyLength;
  const isStun = type < 0x4000 && bodyLength % 4 === 0;
  return isStun ? STUN_HEADER_BYTES + bodyLength : null;
}

/** Calls `onMessage` with each complete message, without its padding. */
export function createStreamFramer(onMessage: (message: Buffer) => void): StreamFramer {
  let remainder: Buffer = NO_BYTES;

  return {
    pushChunk(chunk) {
      const bytes = remainder.length > 0 ? Buffer.concat([remainder, chunk]) : chunk;
      let offset = 0;
      while (offset + PREFIX_BYTES <= bytes.length) {
        const length = readMessageLength(bytes, offset);
        if (length === null || length > MAX_MESSAGE_BYTES) return false;
        if (offset + padLength(length) > bytes.length) break;
        onMessage(bytes.subarray(offset, offset + length));
        offset += padLength(length);
      }
      const remainderLength = bytes.length - offset;
      remainder =
        remainderLength > 0 ? copyBytes(bytes.subarray(offset), remainderLength) : NO_BYTES;
      return true;
    },
  };
}
