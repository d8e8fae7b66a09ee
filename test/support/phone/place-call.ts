/** The caller's side of a call, with the real call machine, key exchange and signalling, but no media. */
import { startCall } from '@call-link/core/call/call.ts';
import { createSocketOpener } from '@call-link/core/call/webrtc/web-socket.ts';
import { createWebRtcTransport } from '@call-link/core/call/webrtc/webrtc-transport.ts';
import { createCallerKeyExchange } from '@call-link/core/crypto/key-exchange.ts';
import { parseServerMessage } from '@call-link/core/protocol/signalling-schemas.ts';
import { WebSocket } from 'ws';
import { createTestCaller } from '../test-caller.ts';
import { createInstantWebRtc } from './instant-webrtc.ts';

/** Rejects unless the server admits the call. */
export async function placeCall(
  server: { url: string },
  slug: string,
  caller = createTestCaller(server),
) {
  const keyExchange = createCallerKeyExchange(slug);
  const ticket = await caller.request('calls/ring', { slug, ...keyExchange.keyCommitment });
  if (ticket.result === 'refused') throw new Error(`The call was refused: ${ticket.reason}`);

  const call = startCall({
    keyExchange,
    requestAdmission: async () => ticket,
    transport: createWebRtcTransport({
      role: 'caller',
      serverUrl: server.url,
      platform: createInstantWebRtc().platform,
      openSocket: createSocketOpener(WebSocket),
      parseMessage: parseServerMessage,
      addNetworkChangeListener: () => () => {},
    }),
  });
  return { ...call, callId: ticket.roomId, followUpToken: ticket.followUpToken };
}
