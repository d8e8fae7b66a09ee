import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { getPeerKeys, keyExchanges } from '../../../../test/support/call-harness.ts';
import {
  createFakeSockets,
  createFakeWebRtc,
  MINIMAL_SDP,
} from '../../../../test/support/fake-webrtc.ts';
import type { Role } from '../../protocol/signalling.ts';
import { createEmitter } from '../emitter.ts';
import type { TransportEvent } from '../transport.ts';
import type { PeerSignal } from './peer-signal.ts';
import { createSignalChannel } from './signal-channel.ts';
import { createWebRtcTransport } from './webrtc-transport.ts';

const RELAY = { urls: ['turn:call.example'], username: 'first', credential: 'secret' };
const sessionKeys = keyExchanges.caller.deriveSessionKeys(getPeerKeys('caller'));
const flushPromises = () => vi.advanceTimersByTimeAsync(0);

function createTransport(role: Role, webRtc = createFakeWebRtc()) {
  const { sockets, openSocket } = createFakeSockets();
  const networkChanges = createEmitter<void>();
  const transport = createWebRtcTransport({
    role,
    serverUrl: 'https://call.example',
    platform: webRtc.platform,
    openSocket,
    parseMessage: JSON.parse,
    addNetworkChangeListener: networkChanges.addListener,
  });
  return { transport, sockets, networkChanges };
}

/** Returns a transport that is in its room and holds keys and relay credentials. */
async function joinRoom(role: Role, webRtc = createFakeWebRtc()) {
  const { transport, sockets, networkChanges } = createTransport(role, webRtc);
  const events: TransportEvent[] = [];
  transport.addListener((event) => events.push(event));
  transport.join('room-id', 'token');
  sockets[0].onOpen();
  sockets[0].receive({ type: 'status', status: { state: 'ringing' } });
  sockets[0].receive({ type: 'relay', relay: RELAY });

  const peer = createSignalChannel({
    sendMessage: (message) => sockets.at(-1)!.receive(message),
    onPeerKeys: vi.fn(),
    onSignal: vi.fn(),
    onVerificationFailure: vi.fn(),
  });
  peer.sendKeys(getPeerKeys(role));
  peer.setSignalKeys({ send: sessionKeys.signals.receive, receive: sessionKeys.signals.send });
  transport.sendKeys(keyExchanges[role].publicKeys);
  transport.setSessionKeys(sessionKeys);
  await flushPromises();

  async function receiveSignal(signal: PeerSignal) {
    peer.send(JSON.stringify(signal));
    await flushPromises();
  }
  return { ...webRtc, transport, sockets, events, networkChanges, receiveSignal };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('a socket that opens before join', () => {
  it('sends join first, and then what preceded it', () => {
    const { transport, sockets } = createTransport('owner');
    sockets[0].onOpen();
    transport.sendKeys(keyExchanges.owner.publicKeys);
    transport.accept();
    transport.join('room-id', 'token');
    expect(sockets[0].sentMessages.map(({ type }) => type)).toEqual(['join', 'signal', 'accept']);
  });

  it('is closed when the call ends without a token', () => {
    const { transport, sockets } = createTransport('caller');
    sockets[0].onOpen();
    transport.leave('busy');
    expect(sockets[0].close).toHaveBeenCalledOnce();
    expect(vi.getTimerCount()).toBe(0);
  });

  it('is replaced in order to deliver leave when the token arrives late', () => {
    const { transport, sockets } = createTransport('caller');
    transport.leave('hang-up');
    transport.join('room-id', 'token');
    sockets[1].onOpen();
    expect(sockets[1].sentMessages.map(({ type }) => type)).toEqual(['join', 'leave']);
  });
});

describe('the microphone', () => {
  it('stays closed, and no offer is made, until the frame cipher is enabled', async () => {
    const webRtc = createFakeWebRtc();
    webRtc.platform.enableFrameCipher.mockReturnValue(new Promise(() => {}));
    const { transport, platform, connection } = await joinRoom('caller', webRtc);
    transport.publish();
    await flushPromises();
    expect(platform.openMicrophone).not.toHaveBeenCalled();
    expect(connection.createOffer).not.toHaveBeenCalled();
  });

  it('is muted before it is attached when mute came first', async () => {
    const { transport, microphone } = await joinRoom('caller');
    transport.setMuted(true);
    transport.publish();
    await flushPromises();
    expect(microphone.setMuted).toHaveBeenCalledExactlyOnceWith(true);
    expect(microphone.setMuted).toHaveBeenCalledBefore(microphone.attach);
  });

  it('is closed unattached when the call ends while it opens', async () => {
    const { transport, platform, microphone } = await joinRoom('caller');
    platform.openMicrophone.mockImplementation(async () => {
      transport.leave('hang-up');
      return microphone;
    });
    transport.publish();
    await flushPromises();
    expect(microphone.close).toHaveBeenCalledOnce();
    expect(microphone.attach).not.toHaveBeenCalled();
  });

  it('ends the call when it cannot be opened', async () => {
    const { transport, platform, events } = await joinRoom('caller');
    platform.openMicrophone.mockRejectedValue(new Error('denied'));
    transport.publish();
    await flushPromises();
    expect(events.at(-1)).toEqual({ type: 'disconnected', reason: 'microphone-failed' });
  });
});

describe('negotiation', () => {
  it('uses the relay alone', async () => {
    const { platform } = await joinRoom('owner');
    expect(platform.createPeerConnection.mock.calls[0][0]).toMatchObject({
      iceServers: [RELAY],
      iceTransportPolicy: 'relay',
    });
  });

  it('fails on an offer that adds a transceiver without a cipher', async () => {
    const { connection, events, receiveSignal } = await joinRoom('owner');
    connection.getTransceivers.mockReturnValue([
      { direction: 'sendrecv' },
      { direction: 'recvonly' },
    ]);
    await receiveSignal({ type: 'offer', sdp: MINIMAL_SDP });
    expect(events.at(-1)).toEqual({ type: 'disconnected', reason: 'failed' });
  });

  it('fails when the platform cannot create a peer connection', async () => {
    const webRtc = createFakeWebRtc();
    webRtc.platform.createPeerConnection.mockImplementation(() => {
      throw new Error('Failed to initialize PeerConnection');
    });
    const { events } = await joinRoom('owner', webRtc);
    expect(events.at(-1)).toEqual({ type: 'disconnected', reason: 'failed' });
  });

  it('fails when the owner makes an offer', async () => {
    const { events, receiveSignal } = await joinRoom('caller');
    await receiveSignal({ type: 'offer', sdp: MINIMAL_SDP });
    expect(events.at(-1)).toEqual({ type: 'disconnected', reason: 'failed' });
  });

  it('defers an ICE restart until the outstanding offer is answered', async () => {
    const { sockets, connection, receiveSignal } = await joinRoom('caller');
    sockets[0].receive({ type: 'relay', relay: { ...RELAY, username: 'second' } });
    await flushPromises();
    expect(connection.createOffer).toHaveBeenCalledOnce();

    await receiveSignal({ type: 'answer', sdp: MINIMAL_SDP });
    expect(connection.createOffer).toHaveBeenLastCalledWith({ iceRestart: true });
  });
});

describe('the first ping', () => {
  /** Returns a call whose audio arrives for `durationMs`, and a counter of its pings. */
  async function receiveVoice(durationMs: number) {
    const { transport, receiver, sockets } = await joinRoom('caller');
    const startedAtMs = Date.now();
    receiver.getStats.mockImplementation(async () => {
      const packetsReceived = Math.min(Date.now() - startedAtMs, durationMs);
      return new Map([['id', { type: 'inbound-rtp', packetsReceived }]]);
    });
    transport.subscribe();
    const countPings = () => sockets[0].sentMessages.filter(({ type }) => type === 'ping').length;
    return { receiver, countPings };
  }

  it('waits for 4 seconds while voice arrives', async () => {
    const { countPings } = await receiveVoice(Infinity);
    await vi.advanceTimersByTimeAsync(3_999);
    expect(countPings()).toBe(0);
    await vi.advanceTimersByTimeAsync(1);
    expect(countPings()).toBe(1);
  });

  it('leaves within 1.05 seconds of the last voice packet', async () => {
    const { countPings } = await receiveVoice(1_001);
    await vi.advanceTimersByTimeAsync(1_001 + 1_050);
    expect(countPings()).toBe(1);
  });

  it('is not postponed when the statistics cannot be read', async () => {
    const { receiver, countPings } = await receiveVoice(Infinity);
    receiver.getStats.mockRejectedValue(new Error('getStats failed'));
    await vi.advanceTimersByTimeAsync(1_250);
    expect(countPings()).toBe(1);
  });
});

describe('recovery', () => {
  it('repeats join, unacknowledged signals and accept after a network change', async () => {
    const { transport, sockets, networkChanges } = await joinRoom('owner');
    transport.accept();
    networkChanges.emit();
    vi.advanceTimersByTime(100);
    sockets[1].onOpen();
    expect(sockets[1].sentMessages.map(({ type }) => type)).toEqual(['join', 'signal', 'accept']);
  });

  it('asks for fresh relay credentials when the media path drops', async () => {
    const { sockets, events, setConnectionState } = await joinRoom('owner');
    setConnectionState('connected');
    setConnectionState('disconnected');
    expect(events.at(-1)).toEqual({ type: 'stream-removed' });
    expect(sockets[0].sentMessages.at(-1)).toEqual({ type: 'refresh-relay' });
  });

  it('reports the media path as down when an ICE restart leaves it connecting', async () => {
    const { events, setConnectionState } = await joinRoom('caller');
    setConnectionState('connected');
    setConnectionState('connecting');
    expect(events.at(-1)).toEqual({ type: 'stream-removed' });
  });

  it.each([
    ['connected', 0],
    ['disconnected', 1],
  ])(
    'on an expired lease with media %s, closes the connection %i times',
    async (state, expectedCount) => {
      const { sockets, connection, setConnectionState } = await joinRoom('owner');
      setConnectionState(state);
      sockets[0].receive({ type: 'status', status: { state: 'ended', reason: 'connection-lost' } });
      expect(connection.close).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe('leave', () => {
  it('releases all media without waiting for the server', async () => {
    const { transport, microphone, playback, cipher, connection } = await joinRoom('caller');
    transport.publish();
    await flushPromises();
    transport.leave('hang-up');
    for (const resource of [microphone, playback, cipher, connection]) {
      expect(resource.close).toHaveBeenCalledOnce();
    }
  });

  it('closes the socket and every timer once the server confirms', async () => {
    const { transport, sockets, setConnectionState } = await joinRoom('caller');
    setConnectionState('disconnected');
    transport.leave('hang-up');
    sockets[0].receive({ type: 'status', status: { state: 'ended', reason: 'hung-up' } });
    expect(sockets[0].close).toHaveBeenCalledOnce();
    expect(vi.getTimerCount()).toBe(0);
  });

  it('is sent again on a new connection', async () => {
    const { transport, sockets } = await joinRoom('caller');
    sockets[0].onClose();
    transport.leave('hang-up');
    vi.advanceTimersByTime(100);
    sockets[1].onOpen();
    expect(sockets[1].sentMessages.map(({ type }) => type)).toEqual(['join', 'leave']);
  });

  it('is sent by a call that has continued past its lease', async () => {
    const { transport, sockets, setConnectionState } = await joinRoom('caller');
    setConnectionState('connected');
    sockets[0].receive({ type: 'status', status: { state: 'ended', reason: 'connection-lost' } });
    transport.leave('hang-up');
    expect(sockets[0].sentMessages.at(-1)).toEqual({ type: 'leave', reason: 'hang-up' });
  });

  it('stops retrying after 10 seconds', async () => {
    const { transport } = await joinRoom('caller');
    transport.leave('hang-up');
    vi.advanceTimersByTime(10_000);
    expect(vi.getTimerCount()).toBe(0);
  });
});
