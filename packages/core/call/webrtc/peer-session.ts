/** Negotiates one peer connection. The caller makes every offer, so offers never collide. */
import type { RelayAccess, Role } from '../../protocol/signalling.ts';
import { parsePeerSignal, type PeerSignal } from './peer-signal.ts';
import type {
  AudioTransceiver,
  PeerConfiguration,
  SessionDescription,
  WebRtcPlatform,
} from './platform.ts';
import { sanitizeCandidate, sanitizeDescription } from './sdp.ts';

const MAX_EARLY_CANDIDATES = 32;

export interface PeerSessionOptions {
  role: Role;
  platform: WebRtcPlatform;
  relay: RelayAccess;
  sendSignal: (signal: PeerSignal) => void;
  /** Called once. No description is sent before it resolves, so no media can precede it. */
  prepareTransceiver: (transceiver: AudioTransceiver) => Promise<void>;
  onConnectionStateChange: (state: string) => void;
  onNegotiationFailure: () => void;
}

export interface PeerSession {
  receiveSignal(body: string): void;
  /** Takes new relay credentials. The caller also restarts ICE. */
  updateRelay(relay: RelayAccess): void;
  close(): void;
}

function createConfiguration(relay: RelayAccess): PeerConfiguration {
  return { iceServers: [relay], iceTransportPolicy: 'relay', bundlePolicy: 'max-bundle' };
}

export function startPeerSession(options: PeerSessionOptions): PeerSession {
  const { role, platform, sendSignal, prepareTransceiver } = options;
  let operations = Promise.resolve();
  let isClosed = false;
  let hasRemoteDescription = false;
  let isAwaitingAnswer = false;
  let isRestartPending = false;
  const earlyCandidates: string[] = [];

  const connection = platform.createPeerConnection(createConfiguration(options.relay), {
    onIceCandidate: (localCandidate) => {
      const candidate = sanitizeCandidate(localCandidate);
      if (candidate) sendSignal({ type: 'candidate', candidate });
    },
    onConnectionStateChange: (state) => {
      if (!isClosed) options.onConnectionStateChange(state);
    },
  });

  function enqueueOperation(operation: () => Promise<void>): void {
    operations = operations
      .then(() => (isClosed ? undefined : operation()))
      .catch(() => {
        if (!isClosed) options.onNegotiationFailure();
      });
  }

  async function applyLocalDescription(description: SessionDescription): Promise<void> {
    // Sent first, so that it precedes the candidates that applying it produces.
    sendSignal({ type: description.type, sdp: sanitizeDescription(description.sdp) });
    await connection.setLocalDescription(description);
  }

  async function sendOffer(): Promise<void> {
    isAwaitingAnswer = true;
    isRestartPending = false;
    const { sdp = '' } = await connection.createOffer({ iceRestart: hasRemoteDescription });
    await applyLocalDescription({ type: 'offer', sdp });
  }

  async function receiveCandidate(candidate: string): Promise<void> {
    if (hasRemoteDescription) {
      // A candidate from before an ICE restart is refused, which is harmless.
      await connection.addIceCandidate({ candidate, sdpMLineIndex: 0 }).catch(() => undefined);
    } else if (earlyCandidates.length < MAX_EARLY_CANDIDATES) {
      earlyCandidates.push(candidate);
    }
  }

  async function flushEarlyCandidates(): Promise<void> {
    hasRemoteDescription = true;
    for (const candidate of earlyCandidates.splice(0)) await receiveCandidate(candidate);
  }

  async function receiveOffer(offer: SessionDescription): Promise<void> {
    if (role !== 'owner') throw new Error('The caller received an offer');
    await connection.setRemoteDescription(offer);

    // A second transceiver would have no frame cipher.
    const [transceiver, ...otherTransceivers] = connection.getTransceivers();
    if (isClosed || !transceiver || otherTransceivers.length > 0) {
      throw new Error('The offer did not leave exactly one open transceiver');
    }
    if (!hasRemoteDescription) {
      transceiver.direction = 'sendrecv';
      await prepareTransceiver(transceiver);
    }
    const { sdp = '' } = await connection.createAnswer();
    await applyLocalDescription({ type: 'answer', sdp });
    await flushEarlyCandidates();
  }

  async function receiveAnswer(answer: SessionDescription): Promise<void> {
    await connection.setRemoteDescription(answer);
    isAwaitingAnswer = false;
    await flushEarlyCandidates();
    if (isRestartPending) await sendOffer();
  }

  if (role === 'caller') {
    enqueueOperation(async () => {
      await prepareTransceiver(connection.addTransceiver('audio', { direction: 'sendrecv' }));
      await sendOffer();
    });
  }

  return {
    receiveSignal: (body) =>
      enqueueOperation(() => {
        const signal = parsePeerSignal(body);
        if (signal.type === 'candidate') return receiveCandidate(signal.candidate);
        return signal.type === 'offer' ? receiveOffer(signal) : receiveAnswer(signal);
      }),
    updateRelay: (relay) =>
      enqueueOperation(async () => {
        connection.setConfiguration(createConfiguration(relay));
        if (isAwaitingAnswer) isRestartPending = true;
        else if (role === 'caller') await sendOffer();
      }),
    close: () => {
      isClosed = true;
      connection.close();
    },
  };
}
