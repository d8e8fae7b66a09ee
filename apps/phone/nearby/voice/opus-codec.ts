/** Opus in plain JavaScript, with the settings that Hermes can run in real time. */
import { Buffer } from 'buffer';
import OpusScript from 'opusscript';
import { SAMPLE_RATE_HZ } from '../platform.ts';
import { FRAME_SAMPLE_COUNT, OPUS_BITS_PER_SECOND } from './frame-format.ts';

const OPUS_SET_VBR = 4006;
const OPUS_SET_COMPLEXITY = 4010;
/** The TOC byte of one mono, wideband, 20 ms CELT frame: see RFC 6716, section 3.1. */
const FRAME_TOC = 0xb8;

export interface OpusCodec {
  encode(samples: Int16Array): Uint8Array;
  /** Conceals a frame whose format is not the one that `encode` produces. */
  decode(frame: Uint8Array): Int16Array;
  /** Extrapolates one frame from those decoded before. */
  conceal(): Int16Array;
  /** Frees the codec's memory, which is not garbage collected. */
  close(): void;
}

/** opusscript's buffers overlap once a process has three codecs open. The app opens only one. */
export function createOpusCodec(): OpusCodec {
  // opusscript reads the global `Buffer`, which Hermes lacks.
  Object.assign(globalThis, { Buffer });

  const application = OpusScript.Application.RESTRICTED_LOWDELAY;
  const opus = new OpusScript(SAMPLE_RATE_HZ, 1, application, { wasm: false });
  opus.setBitrate(OPUS_BITS_PER_SECOND);
  opus.encoderCTL(OPUS_SET_VBR, 0);
  opus.encoderCTL(OPUS_SET_COMPLEXITY, 0);

  function decodeFrame(frame: Uint8Array): Int16Array {
    return new Int16Array(new Uint8Array(opus.decode(Buffer.from(frame))).buffer);
  }

  // Opus treats a frame of length 0 as lost.
  const conceal = (): Int16Array => decodeFrame(Uint8Array.of(FRAME_TOC));

  return {
    encode: ({ buffer, byteOffset, byteLength }) =>
      opus.encode(Buffer.from(new Uint8Array(buffer, byteOffset, byteLength)), FRAME_SAMPLE_COUNT),
    decode: (frame) => (frame[0] === FRAME_TOC ? decodeFrame(frame) : conceal()),
    conceal,
    close: () => opus.delete(),
  };
}
