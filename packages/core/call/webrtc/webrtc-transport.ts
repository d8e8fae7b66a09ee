/** The `CallTransport` of link calls: signalling through the link server, media through its relay. */
import type { SessionKeys } from '../../crypto/key-exchange.ts';
import type { RoomTicket } from '../../protocol/api.ts';
import {
  isLeaseExpired,
  SIGNALLING_PATH,
  type ClientMessage,
  type LeaveReason,
  type RelayAccess,
  type Role,
  type RoomStatus,
  type ServerMessage,
} from '../../protocol/signalling.ts';
import { createEmitter } from '../emitter.ts';
import type { CallEndReason, CallTransport, TransportEvent, Unsubscribe } from '../transport.ts';
import { createCallAudio } from './call-audio.ts';
import { startPeerSession, type PeerSession } from './peer-session.ts';
import type { OpenSocket, WebRtcPlatform } from './platform.ts';
import { openRoomSocket, type RoomSocket } from './room-socket.ts';
import { createSignalChannel } from './signal-channel.ts';
import { VOICE_CHECK_INTERVAL_MS } from './voice-monitor.ts';

/** Longer than an ICE restart on a slow path, which the next attempt would otherwise undo. */
const RELAY_REFRESH_INTERVAL_MS = 4_000;
/** How long the socket outlives the call in order to deliver `leave`. */
const LEAVE_DELIVERY_TIMEOUT_MS = 10_000;
/** So a ping leaves just after the first check that finds no voice. */
const PING_DELAY_AFTER_VOICE_MS = VOICE_CHECK_INTERVAL_MS + 50;

export interface WebRtcTransportOptions {
  role: Role;
  /** The link server's origin. */
  serverUrl: string;
  platform: WebRtcPlatform;
  openSocket: OpenSocket;
  /** Returns null for a message that is to be ignored. */
  parseMessage: (text: string) => ServerMessage | null;
  /** Reports that the device has a new network, which no timeout would reveal as quickly. */
  addNetworkChangeListener: (listener: () => void) => Unsubscribe;
}

/** Connects at once, so that the socket's handshakes overlap the request for the room's token. */
export function createWebRtcTransport(options: WebRtcTransportOptions): CallTransport {
  const { role, platform } = options;
  const emitter = createEmitter<TransportEvent>();
  let socket: RoomSocket | null = connectSocket();
  let ticket: RoomTicket | null = null;
  let peerSession: PeerSession | null = null;
  let sessionKeys: SessionKeys | null = null;
  let relay: RelayAccess | null = null;
  let leaveReason: LeaveReason | null = null;
  let hasAccepted = false;
  let isInRoom = false;
  let isStreamUp = false;
  let isOver = false;
  let relayRefreshTimer: ReturnType<typeof setInterval> | undefined;
  let leaveTimer: ReturnType<typeof setTimeout> | undefined;

  const audio = createCallAudio(platform, {
    onFailure: endCall,
    onVoiceReceived: () => socket?.postponePing(PING_DELAY_AFTER_VOICE_MS),
  });
  const signals = createSignalChannel({
    sendMessage: (message) => {
      if (!isOver) sendMessage(message);
    },
    onPeerKeys: (publicKeys) => emitEvent({ type: 'peer-keys', publicKeys }),
    onSignal: (body) => peerSession?.receiveSignal(body),
    onVerificationFailure: () => endCall('verification-failed'),
  });
  const removeNetworkListener = options.addNetworkChangeListener(() => socket?.reconnect());

  function emitEvent(event: TransportEvent): void {
    if (!isOver) emitter.emit(event);
  }

  /** The server takes nothing before `join`, after which `sendJoin` repeats what was dropped. */
  function sendMessage(message: ClientMessage): void {
    if (ticket) socket?.send(message);
  }

  function releaseMedia(): void {
    if (isOver) return;
    isOver = true;
    isStreamUp = false;
    clearInterval(relayRefreshTimer);
    removeNetworkListener();
    audio.close();
    peerSession?.close();
  }

  function endCall(reason: CallEndReason): void {
    if (isOver) return;
    releaseMedia();
    emitter.emit({ type: 'disconnected', reason });
  }

  function closeSocket(): void {
    clearTimeout(leaveTimer);
    socket?.close();
    socket = null;
  }

  function requestRelayRefresh(): void {
    sendMessage({ type: 'refresh-relay' });
  }

  function handleConnectionState(state: string): void {
    if (state === 'connected') {
      clearInterval(relayRefreshTimer);
      relayRefreshTimer = undefined;
      isStreamUp = true;
      emitEvent({ type: 'stream-added' });
      return;
    }
    // An ICE restart can go from `connected` to `connecting`, and stay there if the peer is gone.
    const isPathLost = ['disconnected', 'failed', 'closed'].includes(state);
    if (relayRefreshTimer || !(isPathLost || isStreamUp)) return;
    relayRefreshTimer = setInterval(requestRelayRefresh, RELAY_REFRESH_INTERVAL_MS);
    if (isPathLost) requestRelayRefresh();
    isStreamUp = false;
    emitEvent({ type: 'stream-removed' });
  }

  function connectMediaWhenReady(): void {
    if (isOver || peerSession || !sessionKeys || !relay) return;
    const frameKeys = sessionKeys.frames;
    try {
      peerSession = startPeerSession({
        role,
        platform,
        relay,
        sendSignal: (signal) => signals.send(JSON.stringify(signal)),
        prepareTransceiver: (transceiver) => audio.prepare(transceiver, frameKeys),
        onConnectionStateChange: handleConnectionState,
        onNegotiationFailure: () => endCall('failed'),
      });
    } catch {
      // An exception would stop the call machine short of `ended`, with the line still held.
      endCall('failed');
      return;
    }
    // This releases the signals that arrived before there was a peer connection to take them.
    signals.setSignalKeys(sessionKeys.signals);
  }

  function handleStatus(status: RoomStatus): void {
    if (status.state === 'ended' && !(isLeaseExpired(status) && isStreamUp)) {
      closeSocket();
      endCall(status.reason);
    }
    if (!isInRoom) {
      isInRoom = true;
      emitEvent({ type: 'joined' });
    }
    if (status.state === 'connected') emitEvent({ type: 'accepted' });
  }

  function handleMessage(message: ServerMessage): void {
    switch (message.type) {
      case 'status':
        handleStatus(message.status);
        break;
      case 'relay':
        relay = message.relay;
        if (peerSession) peerSession.updateRelay(relay);
        else connectMediaWhenReady();
        break;
      case 'signal':
        signals.receive(message);
        break;
      case 'resend':
        signals.resend();
        break;
      case 'pong':
        break;
    }
  }

  /** Also repeats all that the room may have missed while this side was not in it. */
  function sendJoin(): void {
    if (!ticket) return;
    sendMessage({ type: 'join', ...ticket });
    if (leaveReason) {
      sendLeave(leaveReason);
      return;
    }
    signals.resend();
    if (hasAccepted) sendMessage({ type: 'accept' });
  }

  function sendLeave(reason: LeaveReason): void {
    leaveTimer ??= setTimeout(closeSocket, LEAVE_DELIVERY_TIMEOUT_MS);
    sendMessage({ type: 'leave', reason });
  }

  function connectSocket(): RoomSocket {
    return openRoomSocket({
      url: options.serverUrl.replace(/^http/, 'ws') + SIGNALLING_PATH,
      openSocket: options.openSocket,
      parseMessage: options.parseMessage,
      onOpen: sendJoin,
      onMessage: handleMessage,
      onConnectionLost: () => {
        if (!isInRoom) return;
        isInRoom = false;
        emitEvent({ type: 'interrupted' });
      },
    });
  }

  return {
    join: (roomId, token) => {
      ticket = { roomId, token };
      socket ??= connectSocket();
      sendJoin();
    },
    sendKeys: (publicKeys) => signals.sendKeys(publicKeys),
    setSessionKeys: (keys) => {
      sessionKeys = keys;
      connectMediaWhenReady();
    },
    accept: () => {
      hasAccepted = true;
      sendMessage({ type: 'accept' });
    },
    publish: () => audio.publish(),
    subscribe: () => audio.subscribe(),
    setMuted: (isMuted) => audio.setMuted(isMuted),
    leave: (reason) => {
      if (leaveReason) return;
      leaveReason = reason;
      releaseMedia();
      if (!ticket) closeSocket();
      else if (socket) sendLeave(reason);
    },
    addListener: emitter.addListener,
  };
}
