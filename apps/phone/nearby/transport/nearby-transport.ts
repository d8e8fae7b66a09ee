/**
 * The `CallTransport` of Nearby Talk. There is no server, so the "room" is the two phones' state.
 *
 *   caller                         owner
 *   invite (commitment)      ->
 *                            <-    keys
 *   keys                     ->
 *   encrypted: state, voice  <->   encrypted: state, voice
 *
 * Each side repeats its current step on every heartbeat, and so delivers it reliably over
 * connections that come and go.
 */
import { createEmitter } from '@call-link/core/call/emitter.ts';
import type {
  CallEndReason,
  CallTransport,
  TransportEvent,
} from '@call-link/core/call/transport.ts';
import type { LeaveReason } from '@call-link/core/protocol/signalling.ts';
import { getMonotonicTimeMs } from '../monotonic-time.ts';
import type { NearbyAudio } from '../platform.ts';
import type { EncryptedMessage, HandshakeMessage, InviteMessage } from '../protocol/messages.ts';
import type { ControlState } from '../protocol/payload.ts';
import { startVoiceStream, type VoiceStream } from '../voice/voice-stream.ts';
import type { Connection, ReceivedMessage } from './connection-pool.ts';
import { createPeerChannel } from './peer-channel.ts';
import type { RadioNetwork } from './radio-network.ts';

/** A talk ends this long after the other phone's last message. */
export const OUT_OF_RANGE_TIMEOUT_MS = 10_000;
/** "Reconnecting…" starts this long after the other phone's last message. */
export const STREAM_TIMEOUT_MS = 1_500;
/** How long a side that has left keeps saying so to a phone that does not acknowledge it. */
const LEAVE_TIMEOUT_MS = 2_000;

const HEARTBEAT_INTERVAL_MS = 200;

/** The owner is the invited side, and starts with the connection that brought the invitation. */
export type NearbySide = { role: 'caller' } | { role: 'owner'; connection: Connection };

interface NearbyTransportOptions {
  side: NearbySide;
  invitation: InviteMessage;
  network: RadioNetwork;
  audio: NearbyAudio;
  /** Called once the leave is acknowledged or has timed out, and `network` is no longer needed. */
  onClosed: () => void;
}

export function createNearbyTransport(options: NearbyTransportOptions): CallTransport {
  const { side, invitation, network, audio } = options;
  const { sessionId } = invitation;
  const events = createEmitter<TransportEvent>();
  const channel = createPeerChannel();
  const control: ControlState = { isAccepted: false, leaveReason: null };

  let peerState: 'unheard' | 'unauthenticated' | 'authenticated' = 'unheard';
  let lastHeardAtMs = getMonotonicTimeMs();
  let localKeys: Uint8Array | null = null;
  let voice: VoiceStream | null = null;
  let isAcceptConfirmed = false;
  let isStreamUp = false;
  let isPublished = false;
  let isSubscribed = false;
  let isMuted = false;
  let isDisconnected = false;
  let hasPeerLeft = false;
  /** Set from `join` until the transport closes. */
  let stopListening: (() => void) | null = null;
  let leaveTimer: ReturnType<typeof setTimeout> | undefined;

  function emit(event: TransportEvent): void {
    if (isDisconnected || control.leaveReason) return;
    isDisconnected = event.type === 'disconnected';
    events.emit(event);
  }

  function setStreamUp(isUp: boolean): void {
    if (isStreamUp === isUp) return;
    isStreamUp = isUp;
    emit({ type: isUp ? 'stream-added' : 'stream-removed' });
  }

  function getHandshakeMessage(): HandshakeMessage {
    if (control.leaveReason) return { type: 'leave', sessionId, reason: control.leaveReason };
    return localKeys ? { type: 'keys', sessionId, publicKeys: localKeys } : invitation;
  }

  function sendState(): void {
    if (!stopListening) return;
    if (peerState !== 'authenticated') channel.sendHandshake(getHandshakeMessage());
    channel.sendControl(control);
  }

  function connectToPeer(): void {
    // Only the caller connects, so that the two sides never race each other.
    if (side.role !== 'caller') return;
    for (const connection of network.connect(invitation.recipientId)) {
      if (channel.hasConnection(connection)) continue;
      channel.addConnection(connection);
      sendState();
    }
  }

  function sendHeartbeat(): void {
    if (peerState === 'authenticated') channel.sendHeartbeat(control);
    else sendState();
  }

  function checkTimeouts(): void {
    if (voice?.hasCaptureTimedOut()) emit({ type: 'disconnected', reason: 'microphone-failed' });
    const silenceMs = getMonotonicTimeMs() - lastHeardAtMs;
    if (silenceMs >= STREAM_TIMEOUT_MS) setStreamUp(false);
    // Once the call is connected, the call machine's reconnect timeout applies the same limit.
    if (silenceMs >= OUT_OF_RANGE_TIMEOUT_MS && !isAcceptConfirmed) {
      const reason = peerState === 'unheard' ? 'not-reachable' : 'connection-lost';
      emit({ type: 'disconnected', reason });
    }
  }

  function close(): void {
    if (!stopListening) return;
    stopListening();
    stopListening = null;
    clearTimeout(leaveTimer);
    channel.close();
    options.onClosed();
  }

  function sendLeave(): void {
    sendState();
    if (hasPeerLeft) close();
    else leaveTimer = setTimeout(close, LEAVE_TIMEOUT_MS);
  }

  function getEndReason(peerReason: LeaveReason): CallEndReason {
    if (peerReason === 'busy') return 'busy';
    if (side.role === 'owner' && !isAcceptConfirmed) return 'cancelled';
    if (peerReason === 'failed') return 'failed';
    return isAcceptConfirmed ? 'hung-up' : 'declined';
  }

  /** Each side answers a leave with its own, which serves as the acknowledgement. */
  function handlePeerLeave(peerReason: LeaveReason): void {
    hasPeerLeft = true;
    if (control.leaveReason) close();
    else emit({ type: 'disconnected', reason: getEndReason(peerReason) });
  }

  function handlePeerAccept(): void {
    // On the owner's side the flag only acknowledges the owner's own Accept.
    if (isAcceptConfirmed || (side.role === 'owner' && !control.isAccepted)) return;
    isAcceptConfirmed = true;
    control.isAccepted = true;
    sendState();
    emit({ type: 'accepted' });
  }

  function handleHandshake(message: HandshakeMessage, connection: Connection): void {
    if (message.sessionId !== sessionId || peerState === 'authenticated') return;
    peerState = 'unauthenticated';
    lastHeardAtMs = getMonotonicTimeMs();
    channel.addConnection(connection);
    if (message.type === 'keys') emit({ type: 'peer-keys', publicKeys: message.publicKeys });
    if (message.type === 'leave') handlePeerLeave(message.reason);
  }

  function handleEncrypted(message: EncryptedMessage, connection: Connection): void {
    const received = channel.receive(message, connection);
    if (!received) return;
    peerState = 'authenticated';
    lastHeardAtMs = getMonotonicTimeMs();
    if (received.control.leaveReason) return handlePeerLeave(received.control.leaveReason);

    setStreamUp(true);
    if (received.control.isAccepted) handlePeerAccept();
    if (isSubscribed) voice?.receiveFrames(received.frames);
  }

  function handleMessage({ message, connection }: ReceivedMessage): void {
    if (message.type === 'encrypted') handleEncrypted(message, connection);
    else handleHandshake(message, connection);
  }

  /** The device opens its microphone and its speaker together, for echo cancellation. */
  function startVoice(): void {
    voice ??= startVoiceStream({
      audio,
      isMuted: () => isMuted || !isPublished,
      isReconnecting: () => !isStreamUp,
      sendFrames: (frames) => channel.sendVoice(control, frames),
      onMicrophoneError: () => emit({ type: 'disconnected', reason: 'microphone-failed' }),
    });
  }

  return {
    join: () => {
      const removeMessageListener = network.addMessageListener(handleMessage);
      const removeConnectionListener = network.addConnectionListener(connectToPeer);
      const heartbeatTimer = setInterval(() => {
        sendHeartbeat();
        connectToPeer();
        checkTimeouts();
      }, HEARTBEAT_INTERVAL_MS);
      stopListening = () => {
        removeMessageListener();
        removeConnectionListener();
        clearInterval(heartbeatTimer);
      };

      if (side.role === 'owner') channel.addConnection(side.connection);
      if (control.leaveReason) return sendLeave();
      sendState();
      connectToPeer();
      emit({ type: 'joined' });
    },
    sendKeys: (publicKeys) => {
      localKeys = publicKeys;
      sendState();
    },
    setSessionKeys: (keys) => {
      channel.setKeys(keys.frames);
      channel.sendControl(control);
    },
    accept: () => {
      control.isAccepted = true;
      sendState();
    },
    publish: () => {
      isPublished = true;
      startVoice();
    },
    subscribe: () => {
      isSubscribed = true;
      startVoice();
    },
    setMuted: (shouldMute) => {
      isMuted = shouldMute;
    },
    leave: (reason) => {
      if (control.leaveReason) return;
      control.leaveReason = reason;
      voice?.close();
      voice = null;
      if (stopListening) sendLeave();
    },
    addListener: events.addListener,
  };
}
