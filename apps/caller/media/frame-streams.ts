/** Applies the frame cipher to a stream of encoded frames, in a worker or on the main thread. */
import { createFrameIv, decryptFrame, encryptFrame, importFrameKey } from './frame-cipher.ts';

export interface FrameStreams {
  readable: ReadableStream<RTCEncodedAudioFrame>;
  writable: WritableStream<RTCEncodedAudioFrame>;
}

export interface FrameCipherOptions {
  operation: 'encrypt' | 'decrypt';
  aesKey: Uint8Array<ArrayBuffer>;
}

/** Resolves the frame's new payload, or null to drop the frame. */
type FrameProcessor = (
  key: CryptoKey,
  frame: RTCEncodedAudioFrame,
) => Promise<Uint8Array<ArrayBuffer> | null>;

function createEncryptor(): FrameProcessor {
  let sentFrameCount = 0;
  return (key, frame) => {
    // Older browsers have the timestamp on the frame, and newer ones in its metadata.
    const { synchronizationSource = 0, rtpTimestamp = frame.timestamp } = frame.getMetadata();
    const iv = createFrameIv(synchronizationSource, rtpTimestamp, sentFrameCount);
    sentFrameCount += 1;
    return encryptFrame(key, iv, new Uint8Array(frame.data));
  };
}

function createDecryptor(onDecryptionChange: (isDecrypting: boolean) => void): FrameProcessor {
  let wasDecrypting = true;
  return async (key, frame) => {
    const payload = await decryptFrame(key, new Uint8Array(frame.data));
    const isDecrypting = payload !== null;
    if (isDecrypting !== wasDecrypting) onDecryptionChange(isDecrypting);
    wasDecrypting = isDecrypting;
    return payload;
  };
}

export function pipeThroughCipher(
  { readable, writable }: FrameStreams,
  { operation, aesKey }: FrameCipherOptions,
  onDecryptionChange: (isDecrypting: boolean) => void,
): void {
  const key = importFrameKey(aesKey);
  const processFrame =
    operation === 'encrypt' ? createEncryptor() : createDecryptor(onDecryptionChange);

  const cipherStream = new TransformStream<RTCEncodedAudioFrame, RTCEncodedAudioFrame>({
    async transform(frame, controller): Promise<void> {
      // Opus emits empty frames during silence, and the native cipher passes them unchanged.
      if (frame.data.byteLength > 0) {
        const payload = await processFrame(await key, frame);
        if (!payload) return;
        frame.data = payload.buffer;
      }
      controller.enqueue(frame);
    },
  });
  // The pipe rejects when the peer connection closes. A broken pipe forwards nothing.
  readable
    .pipeThrough(cipherStream)
    .pipeTo(writable)
    .catch(() => undefined);
}
