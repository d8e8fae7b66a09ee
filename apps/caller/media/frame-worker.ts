/** The worker behind `RTCRtpScriptTransform`. It posts a boolean when decryption stops or resumes. */
import { pipeThroughCipher, type FrameCipherOptions, type FrameStreams } from './frame-streams.ts';

interface RtcTransformEvent extends Event {
  transformer: FrameStreams & { options: FrameCipherOptions };
}

self.addEventListener('rtctransform', (event) => {
  const { transformer } = event as RtcTransformEvent;
  pipeThroughCipher(transformer, transformer.options, (isDecrypting) => {
    self.postMessage(isDecrypting);
  });
});
