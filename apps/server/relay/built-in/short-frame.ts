/**
 * The phone's native frame cipher does not check a frame's length, and a short one can abort the
 * app. SRTP leaves that length visible, so the relay drops such packets. No client sends one.
 */

const RTP_VERSION = 2;
const RTP_HEADER_BYTES = 12;
const PADDING_BIT = 0x20;
const EXTENSION_BIT = 0x10;
const CSRC_COUNT_MASK = 0x0f;
const WORD_BYTES = 4;
/** One clear byte, the GCM tag, the IV and the trailer. */
const MIN_FRAME_BYTES = 31;
const MIN_SRTP_TAG_BYTES = 10;

/** RTCP has RTP's version, and a type in this range (RFC 5761, section 4). */
function isRtcpType(secondByte: number): boolean {
  const payloadType = secondByte & 0x7f;
  return payloadType >= 64 && payloadType <= 95;
}

/** Whether `bytes`, from `offset` on, is an RTP packet whose frame may be too short to decrypt. */
export function hasShortFrame(bytes: Buffer, offset: number): boolean {
  const firstByte = bytes[offset] ?? 0;
  if (firstByte >> 6 !== RTP_VERSION || isRtcpType(bytes[offset + 1] ?? 0)) return false;
  // The length of padding is encrypted.
  if (firstByte & PADDING_BIT) return true;

  let frameOffset = offset + RTP_HEADER_BYTES + WORD_BYTES * (firstByte & CSRC_COUNT_MASK);
  if (firstByte & EXTENSION_BIT && frameOffset + WORD_BYTES <= bytes.length) {
    frameOffset += WORD_BYTES * (1 + bytes.readUInt16BE(frameOffset + 2));
  }
  return bytes.length - frameOffset < MIN_FRAME_BYTES + MIN_SRTP_TAG_BYTES;
}
