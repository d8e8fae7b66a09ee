/**
 * The child process of link-server.ts: the real link server on PostgreSQL, and a caller that runs
 * core's call machine and transport without media.
 */
import assert from 'node:assert';
import { startCall, type Call } from '@call-link/core/call/call.ts';
import type { WebRtcPlatform } from '@call-link/core/call/webrtc/platform.ts';
import { createSocketOpener } from '@call-link/core/call/webrtc/web-socket.ts';
import { createWebRtcTransport } from '@call-link/core/call/webrtc/webrtc-transport.ts';
import { createCallerKeyExchange } from '@call-link/core/crypto/key-exchange.ts';
import { parseServerMessage } from '@call-link/core/protocol/signalling-schemas.ts';
import { base64 } from '@scure/base';
import { WebSocket } from 'ws';
import { createTestCaller } from '../../support/test-caller.ts';
import { startTestServer } from '../../support/test-server.ts';
import { CANDIDATE, SDP } from '../mocks/webrtc-module.ts';
import { waitUntil } from './wait-until.ts';

const server = await startTestServer({ config: { publicUrl: process.argv[2] } });
let call: Call | undefined;
let frameKeys: { send: string; receive: string } | undefined;

const doNothing = async () => {};
const callerWebRtc: WebRtcPlatform = {
  createPeerConnection: (_configuration, handlers) => ({
    addTransceiver: () => ({
      direction: 'sendrecv',
      receiver: { getStats: async () => new Map() },
    }),
    getTransceivers: () => [],
    createOffer: async () => ({ sdp: SDP }),
    createAnswer: async () => ({ sdp: SDP }),
    setLocalDescription: async () => handlers.onIceCandidate(CANDIDATE.candidate),
    setRemoteDescription: doNothing,
    addIceCandidate: async () => handlers.onConnectionStateChange('connected'),
    setConfiguration: doNothing,
    close: doNothing,
  }),
  enableFrameCipher: async (_transceiver, { send, receive }) => {
    frameKeys = { send: base64.encode(send), receive: base64.encode(receive) };
    return { close: doNothing };
  },
  createPlayback: () => ({ start: doNothing, close: doNothing }),
  openMicrophone: async () => ({ attach: doNothing, setMuted: doNothing, close: doNothing }),
};

const commands = {
  placeCall: (slug: string) => {
    const keyExchange = createCallerKeyExchange(slug);
    call = startCall({
      keyExchange,
      transport: createWebRtcTransport({
        role: 'caller',
        serverUrl: server.url,
        platform: callerWebRtc,
        openSocket: createSocketOpener(WebSocket),
        parseMessage: parseServerMessage,
        addNetworkChangeListener: () => doNothing,
      }),
      requestAdmission: () =>
        createTestCaller(server).request('calls/ring', { slug, ...keyExchange.keyCommitment }),
    });
  },
  /** Resolves once the server has ended the call, so that the next caller does not get "Busy". */
  hangUpCaller: async () => {
    call?.hangUp();
    const liveCalls = server.database
      .selectFrom('calls')
      .select('id')
      .where('state', '!=', 'ended');
    await waitUntil(async () => assert.deepEqual(await liveCalls.execute(), []));
  },
  getCallerState: () => ({ ...call?.getState(), frameKeys }),
  /** Returns and forgets the pushes that the server has handed to the push service. */
  takePushes: () => server.push.pushes.splice(0),
  invalidateToken: (token: string) =>
    server.push.setResponder(token, () => ({
      status: 'token-dead',
      detail: 'Unregistered',
      invalidatedAt: null,
    })),
  advanceClock: async (durationMs: number) => {
    server.clock.advance(durationMs);
    await server.runJobs();
  },
  resetClock: () => server.clock.set(Date.now()),
};

export type ServerCommands = typeof commands;

process.on('message', async ({ name, args }) =>
  process.send({ result: await commands[name](...args) }),
);
process.on('disconnect', async () => {
  await server.close();
  process.exit();
});
process.send({ url: server.url, commandNames: Object.keys(commands) });
