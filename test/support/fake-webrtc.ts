/** Scriptable sockets and a `WebRtcPlatform` without media, for transport tests on virtual time. */
import { vi } from 'vitest';
import type {
  PeerConnectionHandlers,
  SocketHandlers,
} from '@call-link/core/call/webrtc/platform.ts';
import type { ClientMessage, ServerMessage } from '@call-link/core/protocol/signalling.ts';

export const MINIMAL_SDP =
  'v=0\r\nm=audio 9 UDP/TLS/RTP/SAVPF 111\r\na=rtpmap:111 opus/48000/2\r\n';

function createFakeSocket(handlers: SocketHandlers) {
  const sentMessages: ClientMessage[] = [];
  return {
    ...handlers,
    sentMessages,
    receive: (message: ServerMessage) => handlers.onMessage(JSON.stringify(message)),
    send: (text: string) => void sentMessages.push(JSON.parse(text)),
    close: vi.fn(),
  };
}

export function createFakeSockets() {
  const sockets: ReturnType<typeof createFakeSocket>[] = [];
  function openSocket(_url: string, handlers: SocketHandlers) {
    const socket = createFakeSocket(handlers);
    sockets.push(socket);
    return socket;
  }
  return { sockets, openSocket };
}

export function createFakeWebRtc() {
  const receiver = { getStats: vi.fn(async () => new Map()) };
  const transceiver = { direction: 'recvonly', receiver };
  const connection = {
    addTransceiver: () => transceiver,
    getTransceivers: vi.fn(() => [transceiver]),
    createOffer: vi.fn(async () => ({ sdp: MINIMAL_SDP })),
    createAnswer: vi.fn(async () => ({ sdp: MINIMAL_SDP })),
    setLocalDescription: vi.fn(async () => {}),
    setRemoteDescription: vi.fn(async () => {}),
    addIceCandidate: vi.fn(async () => {}),
    setConfiguration: vi.fn(),
    close: vi.fn(),
  };
  const cipher = { close: vi.fn() };
  const playback = { start: vi.fn(), close: vi.fn() };
  const microphone = { attach: vi.fn(async () => {}), setMuted: vi.fn(), close: vi.fn() };
  let connectionHandlers: PeerConnectionHandlers;
  const platform = {
    createPeerConnection: vi.fn((_configuration, handlers: PeerConnectionHandlers) => {
      connectionHandlers = handlers;
      return connection;
    }),
    enableFrameCipher: vi.fn(async () => cipher),
    createPlayback: () => playback,
    openMicrophone: vi.fn(async () => microphone),
  };
  const setConnectionState = (state: string) => connectionHandlers.onConnectionStateChange(state);
  return { platform, connection, receiver, cipher, playback, microphone, setConnectionState };
}
