/** Just enough of LiveKit's signalling to connect one of its clients directly to `cipher-page.ts`. */
import { once } from 'node:events';
import {
  Encryption_Type,
  ParticipantInfo_State,
  SignalRequest,
  SignalResponse,
  SignalTarget,
  TrackSource,
  TrackType,
} from '@livekit/protocol';
import type { JSHandle } from '@playwright/test';
import { WebSocketServer, type WebSocket } from 'ws';

const AUDIO_TRACK = {
  type: TrackType.AUDIO,
  source: TrackSource.MICROPHONE,
  encryption: Encryption_Type.GCM,
};
const CALLER_TRACK = { ...AUDIO_TRACK, sid: 'TR_caller' };
const CALLER = {
  sid: 'PA_caller',
  identity: 'caller',
  state: ParticipantInfo_State.ACTIVE,
  tracks: [CALLER_TRACK],
};
const JOIN_RESPONSE = {
  room: { sid: 'RM_call', name: 'call' },
  participant: { sid: 'PA_owner', identity: 'owner' },
  otherParticipants: [CALLER],
  iceServers: [],
  subscriberPrimary: true,
  pingInterval: 600,
  pingTimeout: 600,
};

/** The client finds a track's participant by its stream id. */
function labelCallerTrack(sdp: string) {
  return sdp.replace(/\bmsid:.*/g, `msid:${CALLER.sid}|${CALLER_TRACK.sid} ${CALLER_TRACK.sid}`);
}

/** The client's candidates name the machine's other interfaces, so the page gets none of them. */
function removeCandidates(sdp: string) {
  return sdp.replace(/^a=candidate:.*\r\n/gm, '');
}

async function serveClient(socket: WebSocket, cipherPeer: JSHandle) {
  function send(name: string, value: object) {
    socket.send(new SignalResponse({ message: { case: name, value } }).toBinary());
  }

  function sendCandidate(candidate: string, target: SignalTarget) {
    const candidateInit = JSON.stringify({ candidate, sdpMid: '0', sdpMLineIndex: 0 });
    send('trickle', { candidateInit, target });
  }

  socket.on('message', async (data: Buffer) => {
    const { case: name, value } = SignalRequest.fromBinary(data).message;
    if (name === 'addTrack') {
      send('trackPublished', { cid: value.cid, track: { ...AUDIO_TRACK, sid: 'TR_owner' } });
    } else if (name === 'answer') {
      await cipherPeer.evaluate(
        (peer, sdp) => peer.receiveAnswer(sdp),
        removeCandidates(value.sdp),
      );
    } else if (name === 'offer') {
      const answer = await cipherPeer.evaluate(
        (peer, sdp) => peer.answerOffer(sdp),
        removeCandidates(value.sdp),
      );
      send('answer', { type: 'answer', sdp: answer.sdp, id: value.id });
      sendCandidate(answer.candidate, SignalTarget.PUBLISHER);
    }
  });

  send('join', JOIN_RESPONSE);
  const offer = await cipherPeer.evaluate((peer) => peer.createOffer());
  send('offer', { type: 'offer', sdp: labelCallerTrack(offer.sdp) });
  sendCandidate(offer.candidate, SignalTarget.SUBSCRIBER);
}

export async function startLiveKitSignalling(cipherPeer: JSHandle) {
  const server = new WebSocketServer({
    host: '127.0.0.1',
    port: 0,
    // A 404 on the newer path makes the client use this version of the protocol.
    verifyClient: ({ req }, respond) => respond(req.url.startsWith('/rtc?'), 404),
  });
  server.on('connection', (socket) => serveClient(socket, cipherPeer));
  await once(server, 'listening');
  return {
    url: `ws://127.0.0.1:${server.address().port}`,
    close: () => {
      for (const socket of server.clients) socket.terminate();
      server.close();
    },
  };
}
