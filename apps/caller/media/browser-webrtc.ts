/** The browser's implementation of `WebRtcPlatform`. */
import type { Closeable, Playback, WebRtcPlatform } from '@call-link/core/call/webrtc/platform.ts';
import { deriveFrameAesKey } from '@call-link/core/crypto/frame-key.ts';
import { pipeThroughCipher, type FrameCipherOptions, type FrameStreams } from './frame-streams.ts';
import { detectFrameTransformApi } from './frame-transform-api.ts';

export interface BrowserWebRtcOptions {
  /** Starts `frame-worker.ts`. Each bundler has its own way to name a worker. */
  createFrameWorker: () => Worker;
  /** Called after Accept. The track is stopped when the call ends. */
  getMicrophoneTrack: () => Promise<MediaStreamTrack>;
  /** The browser refused to play. `resume` tries again, and must run inside a user gesture. */
  onPlaybackBlocked: (resume: () => void) => void;
}

/** A sender or receiver, with what the cipher does to its frames. */
type CipherTarget = [endpoint: RTCRtpSender | RTCRtpReceiver, options: FrameCipherOptions];

/** Chromium's API from before `RTCRtpScriptTransform`. */
interface EncodedStreamsEndpoint {
  createEncodedStreams(): FrameStreams;
}

function attachScriptTransforms(
  targets: CipherTarget[],
  worker: Worker,
  onDecryptionChange: (isDecrypting: boolean) => void,
): Closeable {
  worker.onmessage = (event: MessageEvent<boolean>) => onDecryptionChange(event.data);
  worker.onerror = () => onDecryptionChange(false);
  // From here on frames wait for the worker, so there is no need to wait until it has loaded.
  for (const [endpoint, options] of targets) {
    endpoint.transform = new RTCRtpScriptTransform(worker, options);
  }
  return { close: () => worker.terminate() };
}

function attachEncodedStreams(
  targets: CipherTarget[],
  onDecryptionChange: (isDecrypting: boolean) => void,
): Closeable {
  for (const [endpoint, options] of targets) {
    const streams = (endpoint as unknown as EncodedStreamsEndpoint).createEncodedStreams();
    pipeThroughCipher(streams, options, onDecryptionChange);
  }
  // The streams end with their peer connection.
  return { close: () => undefined };
}

function createPlayback(
  track: MediaStreamTrack,
  onBlocked: (resume: () => void) => void,
): Playback {
  const audio = new Audio();

  function playAudio(): void {
    audio.play().catch((error: unknown) => {
      if (error instanceof DOMException && error.name === 'NotAllowedError') onBlocked(playAudio);
    });
  }

  return {
    start: () => {
      audio.srcObject = new MediaStream([track]);
      playAudio();
    },
    close: () => {
      audio.srcObject = null;
    },
  };
}

export function createBrowserWebRtc(
  options: BrowserWebRtcOptions,
): WebRtcPlatform<RTCRtpTransceiver> {
  const usesScriptTransform = detectFrameTransformApi() === 'script-transform';
  const transformConfiguration = { encodedInsertableStreams: !usesScriptTransform };

  return {
    createPeerConnection: (configuration, handlers) => {
      const connection = new RTCPeerConnection({ ...configuration, ...transformConfiguration });
      connection.onicecandidate = ({ candidate }) => {
        if (candidate) handlers.onIceCandidate(candidate.candidate);
      };
      connection.onconnectionstatechange = () => {
        handlers.onConnectionStateChange(connection.connectionState);
      };
      return {
        addTransceiver: (kind, init) => connection.addTransceiver(kind, init),
        getTransceivers: () => connection.getTransceivers(),
        createOffer: (offerOptions) => connection.createOffer(offerOptions),
        createAnswer: () => connection.createAnswer(),
        setLocalDescription: (description) => connection.setLocalDescription(description),
        setRemoteDescription: (description) => connection.setRemoteDescription(description),
        addIceCandidate: (candidate) => connection.addIceCandidate(candidate),
        // Chromium throws unless `encodedInsertableStreams` has the value that the constructor got.
        setConfiguration: (newConfiguration) =>
          connection.setConfiguration({ ...newConfiguration, ...transformConfiguration }),
        close: () => connection.close(),
      };
    },

    enableFrameCipher: ({ sender, receiver }, frameKeys, onDecryptionChange) => {
      const targets: CipherTarget[] = [
        [sender, { operation: 'encrypt', aesKey: deriveFrameAesKey(frameKeys.send) }],
        [receiver, { operation: 'decrypt', aesKey: deriveFrameAesKey(frameKeys.receive) }],
      ];
      return Promise.resolve(
        usesScriptTransform
          ? attachScriptTransforms(targets, options.createFrameWorker(), onDecryptionChange)
          : attachEncodedStreams(targets, onDecryptionChange),
      );
    },

    createPlayback: ({ receiver }) => createPlayback(receiver.track, options.onPlaybackBlocked),

    openMicrophone: async () => {
      const track = await options.getMicrophoneTrack();
      return {
        attach: ({ sender }) => sender.replaceTrack(track),
        setMuted: (isMuted) => {
          track.enabled = !isMuted;
        },
        close: () => track.stop(),
      };
    },
  };
}
