/** Decides what may pass before Accept. Receivers demultiplex by the first byte (RFC 7983). */
import { hasStunHeader } from '../stun/message.ts';

const MAX_STUN_FIRST_BYTE = 3;

/** change_cipher_spec, alert, handshake and ack. Not application_data, which is 23. */
const DTLS_HANDSHAKE_CONTENT_TYPES = new Set([20, 21, 22, 26]);

/**
 * DTLS 1.3 encrypts the content type of most handshake records, the final ack included, so all its
 * encrypted records must pass. None can be played: audio travels as SRTP, outside DTLS records.
 */
function isDtls13Ciphertext(firstByte: number): boolean {
  return firstByte >= 32 && firstByte <= 63;
}

/** Whether `payload` belongs to ICE or the DTLS handshake. RTP and RTCP never do. */
export function isHandshakePacket(payload: Buffer): boolean {
  const firstByte = payload[0];
  if (firstByte === undefined) return false;
  if (firstByte <= MAX_STUN_FIRST_BYTE) return hasStunHeader(payload);
  return DTLS_HANDSHAKE_CONTENT_TYPES.has(firstByte) || isDtls13Ciphertext(firstByte);
}

/** ICE checks every candidate pair with STUN. DTLS and media use the selected pair alone. */
export function isSelectedPairTraffic(firstByte: number): boolean {
  return firstByte > MAX_STUN_FIRST_BYTE;
}
