/** What the WebRTC transport needs from a browser or a phone. The shapes are subsets of the W3C API. */
import type { DirectionalKeys } from '../../crypto/key-exchange.ts';
import type { RelayAccess } from '../../protocol/signalling.ts';

export interface PeerConfiguration {
  iceServers: RelayAccess[];
  iceTransportPolicy: 'relay';
  bundlePolicy: 'max-bundle';
}

export interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface AudioReceiver {
  getStats(): Promise<ReadonlyMap<string, { type: string; packetsReceived?: number }>>;
}

export interface AudioTransceiver {
  direction: string;
  readonly receiver: AudioReceiver;
}

export interface PeerConnection<Transceiver extends AudioTransceiver> {
  addTransceiver(kind: 'audio', init: { direction: 'sendrecv' }): Transceiver;
  getTransceivers(): Transceiver[];
  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: { candidate: string; sdpMLineIndex: 0 }): Promise<void>;
  setConfiguration(configuration: PeerConfiguration): void;
  close(): void;
}

export interface PeerConnectionHandlers {
  /** `candidate` is the `candidate:…` attribute of a local ICE candidate. */
  onIceCandidate(candidate: string): void;
  /** `state` is the new `RTCPeerConnection.connectionState`. */
  onConnectionStateChange(state: string): void;
}

export interface Closeable {
  close(): void;
}

export interface Microphone<Transceiver> extends Closeable {
  attach(transceiver: Transceiver): Promise<void>;
  setMuted(isMuted: boolean): void;
}

export interface Playback extends Closeable {
  start(): void;
}

export interface WebRtcPlatform<Transceiver extends AudioTransceiver = AudioTransceiver> {
  createPeerConnection(
    configuration: PeerConfiguration,
    handlers: PeerConnectionHandlers,
  ): PeerConnection<Transceiver>;
  /**
   * Resolves once no frame can pass `transceiver` unencrypted in either direction.
   * `onDecryptionChange` reports each change between frames that decrypt and frames that do not.
   */
  enableFrameCipher(
    transceiver: Transceiver,
    frameKeys: DirectionalKeys,
    onDecryptionChange: (isDecrypting: boolean) => void,
  ): Promise<Closeable>;
  /** Called as soon as `transceiver` exists. Its audio must stay silent until `start`. */
  createPlayback(transceiver: Transceiver): Playback;
  openMicrophone(): Promise<Microphone<Transceiver>>;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** The socket has closed or failed. May repeat. */
  onClose(): void;
}

export interface Socket extends Closeable {
  send(text: string): void;
}

/** Opens a WebSocket. It calls no handler before it returns. */
export type OpenSocket = (url: string, handlers: SocketHandlers) => Socket;
