/** A `CallTransport` pair that needs no server: two peer connections in one page, over loopback. */
import { createEmitter } from '@call-link/core/call/emitter.ts';
import type { CallTransport, TransportEvent } from '@call-link/core/call/transport.ts';
import { createCallAudio } from '@call-link/core/call/webrtc/call-audio.ts';
import type { WebRtcPlatform } from '@call-link/core/call/webrtc/platform.ts';
import type { SessionKeys } from '@call-link/core/crypto/key-exchange.ts';
import type { LeaveReason, Role, RoomEndReason } from '@call-link/core/protocol/signalling.ts';

type Participant = ReturnType<typeof createParticipant>;

function createParticipant(role: Role, platform: WebRtcPlatform) {
  const emitter = createEmitter<TransportEvent>();
  const joined = Promise.withResolvers<void>();
  const connection = new RTCPeerConnection();

  /** Events wait for `join`, and stop at `leave`. */
  function deliver(event: TransportEvent) {
    void joined.promise.then(() => {
      if (connection.signalingState !== 'closed') emitter.emit(event);
    });
  }

  deliver({ type: 'joined' });
  connection.onconnectionstatechange = () => {
    if (connection.connectionState === 'connected') deliver({ type: 'stream-added' });
    if (connection.connectionState === 'disconnected') deliver({ type: 'stream-removed' });
  };

  return {
    role,
    emitter,
    joined,
    connection,
    deliver,
    sessionKeys: Promise.withResolvers<SessionKeys>(),
    audio: createCallAudio(platform, (reason) => deliver({ type: 'disconnected', reason })),
  };
}

/** Resolves the local description with its loopback candidate, and no other. */
async function createLoopbackDescription(connection: RTCPeerConnection) {
  const candidate = new Promise<string>((resolve) => {
    connection.onicecandidate = (event) => {
      if (event.candidate?.address === '127.0.0.1') resolve(event.candidate.candidate);
    };
  });
  const description = connection.remoteDescription
    ? await connection.createAnswer()
    : await connection.createOffer();
  await connection.setLocalDescription(description);
  return { type: description.type, sdp: `${description.sdp}a=${await candidate}\r\n` };
}

async function negotiateMedia(caller: Participant, owner: Participant) {
  const callerKeys = await caller.sessionKeys.promise;
  const ownerKeys = await owner.sessionKeys.promise;

  await caller.audio.prepare(caller.connection.addTransceiver('audio'), callerKeys.frames);
  await owner.connection.setRemoteDescription(await createLoopbackDescription(caller.connection));
  const [ownerTransceiver] = owner.connection.getTransceivers();
  ownerTransceiver.direction = 'sendrecv';
  await owner.audio.prepare(ownerTransceiver, ownerKeys.frames);
  await caller.connection.setRemoteDescription(await createLoopbackDescription(owner.connection));
}

export function createLoopbackTransports(platforms: Record<Role, WebRtcPlatform>) {
  const caller = createParticipant('caller', platforms.caller);
  const owner = createParticipant('owner', platforms.owner);
  let isAccepted = false;
  void negotiateMedia(caller, owner);

  function getEndReason(leavingRole: Role, reason: LeaveReason): RoomEndReason {
    if (reason !== 'hang-up') return reason;
    if (isAccepted) return 'hung-up';
    return leavingRole === 'caller' ? 'cancelled' : 'no-answer';
  }

  function createTransport(local: Participant, remote: Participant): CallTransport {
    return {
      join: () => local.joined.resolve(),
      sendKeys: (publicKeys) => remote.deliver({ type: 'peer-keys', publicKeys }),
      setSessionKeys: local.sessionKeys.resolve,
      accept: () => {
        isAccepted = true;
        local.deliver({ type: 'accepted' });
        remote.deliver({ type: 'accepted' });
      },
      publish: local.audio.publish,
      subscribe: local.audio.subscribe,
      setMuted: local.audio.setMuted,
      leave: (reason) => {
        local.audio.close();
        local.connection.close();
        remote.deliver({ type: 'disconnected', reason: getEndReason(local.role, reason) });
      },
      addListener: local.emitter.addListener,
    };
  }

  return { caller: createTransport(caller, owner), owner: createTransport(owner, caller) };
}
