/** Runs both sides of a call in one browser page. `test/browser/transport.spec.ts` drives it. */
import { createBrowserWebRtc } from '@call-link/caller/media/browser-webrtc.ts';
import type { CallTransport, TransportEvent } from '@call-link/core/call/transport.ts';
import { createSocketOpener } from '@call-link/core/call/webrtc/web-socket.ts';
import { createWebRtcTransport } from '@call-link/core/call/webrtc/webrtc-transport.ts';
import type { Role } from '@call-link/core/protocol/signalling.ts';
import { startTalking, TRANSPORT_CONTRACT, type ContractFixture } from './contract.ts';
import { createLoopbackTransports } from './loopback-transport.ts';
import { createRewritingTransport, SIGNAL_REWRITES } from './signal-rewrites.ts';

export interface Room {
  serverUrl: string;
  roomId: string;
  tokens: Record<Role, string>;
}

const TONES_HZ = { caller: 1100, owner: 750 };
const AUDIBLE_LEVEL_DB = -35;
const WAIT_TIMEOUT_MS = 20_000;

const audioContext = new AudioContext();
const microphones: Partial<Record<Role, MediaStreamTrack>> = {};

function createPlatform(role: Role) {
  return createBrowserWebRtc({
    createFrameWorker: () => new Worker('/frame-worker.js'),
    getMicrophoneTrack: async () => {
      const oscillator = new OscillatorNode(audioContext, { frequency: TONES_HZ[role] });
      const destination = audioContext.createMediaStreamDestination();
      oscillator.connect(new GainNode(audioContext, { gain: 0.5 })).connect(destination);
      oscillator.start();
      microphones[role] = destination.stream.getAudioTracks()[0];
      return microphones[role];
    },
    onPlaybackBlocked: () => reportError(new Error('The browser blocked playback')),
  });
}

function sleep(durationMs: number) {
  return new Promise<void>((resolve) => setTimeout(resolve, durationMs));
}

async function waitUntil(condition: () => boolean) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!condition()) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting for ${condition}`);
    await sleep(20);
  }
}

function createFixture(transports: Record<Role, CallTransport>, room: Room): ContractFixture {
  function createSide(role: Role, peerRole: Role) {
    const transport = transports[role];
    const events: TransportEvent[] = [];
    transport.addListener((event) => events.push(event));
    return {
      transport,
      events,
      join: () => transport.join(room.roomId, room.tokens[role]),
      isMicrophoneOpen: () => microphones[role]?.readyState === 'live',
      isHearingPeer: () => window.mediaProbe.getLevelDb(TONES_HZ[peerRole]) > AUDIBLE_LEVEL_DB,
    };
  }
  return {
    caller: createSide('caller', 'owner'),
    owner: createSide('owner', 'caller'),
    waitUntil,
    sleep,
  };
}

function getTransportOptions(role: Role, { serverUrl }: Room) {
  return {
    role,
    serverUrl,
    platform: createPlatform(role),
    openSocket: createSocketOpener(WebSocket),
    parseMessage: JSON.parse,
    addNetworkChangeListener: () => () => {},
  };
}

window.transportHarness = {
  runContractCase(transportName: 'WebRTC' | 'loopback', caseName: string, room: Room) {
    const transports =
      transportName === 'loopback'
        ? createLoopbackTransports({
            caller: createPlatform('caller'),
            owner: createPlatform('owner'),
          })
        : {
            caller: createWebRtcTransport(getTransportOptions('caller', room)),
            owner: createWebRtcTransport(getTransportOptions('owner', room)),
          };
    return TRANSPORT_CONTRACT[caseName](createFixture(transports, room));
  },

  /** Resolves the signals that the caller sent, once both sides hear each other. */
  async talkWithRewrittenSignals(rewriteName: keyof typeof SIGNAL_REWRITES, room: Room) {
    const caller = createRewritingTransport(
      getTransportOptions('caller', room),
      SIGNAL_REWRITES[rewriteName](),
    );
    const owner = createWebRtcTransport(getTransportOptions('owner', room));
    await startTalking(createFixture({ caller, owner }, room));
    return caller.sentSignals;
  },
};
