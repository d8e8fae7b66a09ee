/**
 * Splits a message into packets that fit the radio, and joins them again.
 *
 *   fragment index (4 bits) | index of the last fragment (4 bits) | part of the message
 */
import { concatBytes } from '@noble/hashes/utils.js';

export const MAX_MESSAGE_BYTES = 160;

const HEADER_BYTES = 1;
const MAX_FRAGMENT_COUNT = 16;

/** The smallest `maxPacketBytes` at which every message can be sent. */
export const MIN_PACKET_BYTES = HEADER_BYTES + MAX_MESSAGE_BYTES / MAX_FRAGMENT_COUNT;

export function splitMessage(message: Uint8Array, maxPacketBytes: number): Uint8Array[] {
  const partBytes = maxPacketBytes - HEADER_BYTES;
  const fragmentCount = Math.ceil(message.length / partBytes);
  return Array.from({ length: fragmentCount }, (_, index) =>
    concatBytes(
      Uint8Array.of((index << 4) | (fragmentCount - 1)),
      message.subarray(index * partBytes, (index + 1) * partBytes),
    ),
  );
}

export interface Reassembler {
  /** Returns the message that `packet` completes. An incomplete or oversized one is dropped. */
  addPacket(packet: Uint8Array): Uint8Array | null;
}

export function createReassembler(): Reassembler {
  let partialMessage: Uint8Array = new Uint8Array();
  let expectedHeader: number | null = null;

  function addPacket(packet: Uint8Array): Uint8Array | null {
    const header = packet[0];
    if (header === undefined) return null;
    const index = header >> 4;
    const lastIndex = header & 0x0f;
    const part = packet.subarray(HEADER_BYTES);

    const isInSequence = index === 0 || header === expectedHeader;
    expectedHeader = null;
    if (index === 0) partialMessage = new Uint8Array();
    if (!isInSequence || partialMessage.length + part.length > MAX_MESSAGE_BYTES) return null;

    partialMessage = concatBytes(partialMessage, part);
    if (index === lastIndex) return partialMessage;
    expectedHeader = ((index + 1) << 4) | lastIndex;
    return null;
  }

  return { addPacket };
}
