/** The phone's implementation of `WebRtcPlatform`. */
import type { Microphone, Playback, WebRtcPlatform } from '@call-link/core/call/webrtc/platform.ts';
import {
  mediaDevices,
  RTCPeerConnection,
  type RTCRtpSender,
  type RTCRtpTransceiver,
} from '@livekit/react-native-webrtc';
import { enableFrameCipher } from './frame-cipher.ts';

/**
 * Native WebRTC starts to record as soon as a connected sender has an active encoding, even one
 * without a track. The call connects while it rings, so the encoding is active only with a track.
 */
async function updateEncodings(sender: RTCRtpSender): Promise<void> {
  const hasTrack = sender.track !== null;
  const parameters = sender.getParameters();
  if (parameters.encodings.every((encoding) => encoding.active === hasTrack)) return;
  for (const encoding of parameters.encodings) encoding.active = hasTrack;
  await sender.setParameters(parameters);
}

/** A remote track plays as soon as it is negotiated, unless it is disabled. */
function createPlayback({ receiver: { track } }: RTCRtpTransceiver): Playback {
  if (!track) throw new Error('The transceiver has no remote track');
  track.enabled = false;
  return {
    start: () => {
      track.enabled = true;
    },
    close: () => track.stop(),
  };
}

async function openMicrophone(): Promise<Microphone<RTCRtpTransceiver>> {
  const stream = await mediaDevices.getUserMedia({ audio: true });
  const [track] = stream.getAudioTracks();
  if (!track) throw new Error('getUserMedia returned no audio track');
  return {
    attach: async ({ sender }) => {
      await sender.replaceTrack(track);
      // The library resolves `replaceTrack` even when it has failed.
      if (sender.track !== track) throw new Error('replaceTrack did not attach the microphone');
      await updateEncodings(sender);
    },
    setMuted: (isMuted) => {
      track.enabled = !isMuted;
    },
    close: () => {
      track.stop();
      stream.release();
    },
  };
}

export const nativeWebRtc: WebRtcPlatform<RTCRtpTransceiver> = {
  createPeerConnection: (configuration, handlers) => {
    const connection = new RTCPeerConnection(configuration);
    connection.addEventListener('icecandidate', ({ candidate }) => {
      if (candidate) handlers.onIceCandidate(candidate.candidate);
    });
    connection.addEventListener('connectionstatechange', () => {
      handlers.onConnectionStateChange(connection.connectionState);
    });

    return {
      addTransceiver: (kind, init) => connection.addTransceiver(kind, init),
      getTransceivers: () => connection.getTransceivers(),
      createOffer: (options) => connection.createOffer(options),
      createAnswer: () => connection.createAnswer(),
      setLocalDescription: async (description) => {
        await connection.setLocalDescription(description);
        // The answer creates the encodings. Remote candidates are added only after this resolves.
        await Promise.all(connection.getSenders().map(updateEncodings));
      },
      setRemoteDescription: (description) => connection.setRemoteDescription(description),
      addIceCandidate: (candidate) => connection.addIceCandidate(candidate),
      setConfiguration: (newConfiguration) => connection.setConfiguration(newConfiguration),
      close: () => connection.close(),
    };
  },
  enableFrameCipher,
  createPlayback,
  openMicrophone,
};
