/**
 * The browser's frame cipher. It matches the phone's native cipher byte for byte:
 *
 *   +----------------+------------------------+-----+----+-----------+-----------+
 *   | Opus TOC (AAD) | AES-128-GCM ciphertext | tag | IV | IV length | key index |
 *   |       1        |           n            | 16  | 12 |  1: 0x0C  |  1: 0x00  |
 *   +----------------+------------------------+-----+----+-----------+-----------+
 */

type Bytes = Uint8Array<ArrayBuffer>;

const HEADER_BYTES = 1;
const TAG_BYTES = 16;
const IV_BYTES = 12;
const KEY_INDEX = 0;
const TRAILER = [IV_BYTES, KEY_INDEX];

export function importFrameKey(aesKey: Bytes): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', aesKey, 'AES-GCM', false, ['encrypt', 'decrypt']);
}

/** Unique per key: the RTP timestamp wraps after 24 hours, and a call ends after 4. */
export function createFrameIv(ssrc: number, rtpTimestamp: number, sentFrameCount: number): Bytes {
  const view = new DataView(new ArrayBuffer(IV_BYTES));
  view.setUint32(0, ssrc);
  view.setUint32(4, rtpTimestamp);
  view.setUint32(8, rtpTimestamp - (sentFrameCount % 0xffff));
  return new Uint8Array(view.buffer);
}

export async function encryptFrame(key: CryptoKey, iv: Bytes, frame: Bytes): Promise<Bytes> {
  const header = frame.subarray(0, HEADER_BYTES);
  const ciphertext = await crypto.subtle.encrypt(
    { name: 'AES-GCM', iv, additionalData: header },
    key,
    frame.subarray(HEADER_BYTES),
  );
  return new Uint8Array([...header, ...new Uint8Array(ciphertext), ...iv, ...TRAILER]);
}

/** Resolves null for a frame that is malformed or fails authentication. */
export async function decryptFrame(key: CryptoKey, frame: Bytes): Promise<Bytes | null> {
  const trailerOffset = frame.length - TRAILER.length;
  const ivOffset = trailerOffset - IV_BYTES;
  const hasTrailer = TRAILER.every((byte, index) => frame[trailerOffset + index] === byte);
  if (ivOffset < HEADER_BYTES + TAG_BYTES || !hasTrailer) return null;

  const header = frame.subarray(0, HEADER_BYTES);
  try {
    const plaintext = await crypto.subtle.decrypt(
      { name: 'AES-GCM', iv: frame.subarray(ivOffset, trailerOffset), additionalData: header },
      key,
      frame.subarray(HEADER_BYTES, ivOffset),
    );
    return new Uint8Array([...header, ...new Uint8Array(plaintext)]);
  } catch {
    return null;
  }
}
