/** A `WebRtcPlatform` with no media. It reports `connected` as soon as it has a remote description. */
import type { WebRtcPlatform } from '@call-link/core/call/webrtc/platform.ts';

const DESCRIPTION = {
  sdp: 'v=0\r\nm=audio 9 UDP/TLS/RTP/SAVPF 111\r\na=rtpmap:111 opus/48000/2\r\n',
};

export function createInstantWebRtc() {
  const transceiver = { direction: 'recvonly', receiver: { getStats: async () => new Map() } };
  const microphone = { openCount: 0, isOpen: false, isMuted: false };

  const platform: WebRtcPlatform = {
    createPeerConnection: (_configuration, handlers) => ({
      addTransceiver: () => transceiver,
      getTransceivers: () => [transceiver],
      createOffer: async () => DESCRIPTION,
      createAnswer: async () => DESCRIPTION,
      setLocalDescription: async () => {},
      setRemoteDescription: async () => handlers.onConnectionStateChange('connected'),
      addIceCandidate: async () => {},
      setConfiguration: () => {},
      close: () => {},
    }),
    enableFrameCipher: async () => ({ close: () => {} }),
    createPlayback: () => ({ start: () => {}, close: () => {} }),
    openMicrophone: async () => {
      microphone.openCount += 1;
      microphone.isOpen = true;
      return {
        attach: async () => {},
        setMuted: (isMuted) => void (microphone.isMuted = isMuted),
        close: () => void (microphone.isOpen = false),
      };
    },
  };
  return { platform, microphone };
}
