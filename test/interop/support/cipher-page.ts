/**
 * The caller page's WebRTC platform and frame cipher, in the role of a LiveKit server. LiveKit uses
 * one peer connection for each direction.
 */
import { createBrowserWebRtc } from '@call-link/caller/media/browser-webrtc.ts';
import { sanitizeDescription } from '@call-link/core/call/webrtc/sdp.ts';

const LOOPBACK_CANDIDATE = / udp \d+ 127\.0\.0\.1 /;

const platform = createBrowserWebRtc({
  createFrameWorker: () => new Worker('/frame-worker.js'),
  getMicrophoneTrack: async () => window.mediaProbe.createToneStream().getTracks()[0],
  onPlaybackBlocked: () => reportError(new Error('The browser blocked playback')),
});

/** The connection has no ICE server. It learns the peer's address from the peer's own checks. */
function createConnection() {
  const { promise: candidate, resolve } = Promise.withResolvers<string>();
  const connection = platform.createPeerConnection(
    { iceServers: [], bundlePolicy: 'max-bundle' },
    {
      onIceCandidate: (text) => LOOPBACK_CANDIDATE.test(text) && resolve(text),
      onConnectionStateChange: () => {},
    },
  );
  return { connection, candidate };
}

window.createCipherPeer = async (frameKeyBytes: number[]) => {
  const frameKey = new Uint8Array(frameKeyBytes);
  const outgoing = createConnection();
  const incoming = createConnection();
  const outgoingTransceiver = outgoing.connection.addTransceiver('audio', {
    direction: 'sendrecv',
  });
  const enableCipher = (transceiver) =>
    platform.enableFrameCipher(transceiver, { send: frameKey, receive: frameKey }, () => {});
  // Chromium bypasses a transform that is not set in the task that created its sender.
  await enableCipher(outgoingTransceiver);

  return {
    async createOffer() {
      const sdp = sanitizeDescription((await outgoing.connection.createOffer()).sdp);
      await outgoing.connection.setLocalDescription({ type: 'offer', sdp });
      return { sdp, candidate: await outgoing.candidate };
    },

    async receiveAnswer(answerSdp: string) {
      const sdp = sanitizeDescription(answerSdp);
      await outgoing.connection.setRemoteDescription({ type: 'answer', sdp });
    },

    async answerOffer(offerSdp: string) {
      await incoming.connection.setRemoteDescription({ type: 'offer', sdp: offerSdp });
      // LiveKit's first offer may hold only its data channels.
      const [transceiver] = incoming.connection.getTransceivers();
      if (transceiver && !transceiver.currentDirection) {
        await enableCipher(transceiver);
        platform.createPlayback(transceiver).start();
      }
      const answer = await incoming.connection.createAnswer();
      await incoming.connection.setLocalDescription(answer);
      return { sdp: answer.sdp, candidate: await incoming.candidate };
    },

    async sendTone() {
      await (await platform.openMicrophone()).attach(outgoingTransceiver);
    },
  };
};
