/** Turns taps and incoming invitations into at most one talk, on one running radio network. */
import type { Call, CallState } from '@call-link/core/call/call.ts';
import type { Role } from '@call-link/core/protocol/signalling.ts';
import type { Line } from '../calls/line.ts';
import { createInvitationLog } from './invitation-log.ts';
import { startIncomingCall, startOutgoingCall, type TransportParts } from './nearby-call.ts';
import type { NearbyAudio } from './platform.ts';
import type { Peer } from './protocol/beacon.ts';
import type { InviteMessage } from './protocol/messages.ts';
import type { NearbySession } from './session-store.ts';
import type { Connection } from './transport/connection-pool.ts';
import type { RadioNetwork } from './transport/radio-network.ts';

/** An invitation and, once it is accepted, the conversation. The caller is the inviting side. */
export interface Talk {
  peer: Peer;
  role: Role;
  call: Call;
}

export interface TalkManager {
  /** Returns false if the phone's line is in use. */
  invite(peer: Peer): boolean;
  /** Hangs up, and resolves once no call needs the network to deliver its hang-up. */
  close(): Promise<void>;
}

interface TalkManagerOptions {
  network: RadioNetwork;
  audio: NearbyAudio;
  localPeer: Peer;
  line: Line;
  onTalkStart: (talk: Talk) => void;
  onTalkConnect: (session: NearbySession) => void;
  onTalkEnd: (talk: Talk) => void;
}

export function createTalkManager(options: TalkManagerOptions): TalkManager {
  const { network, audio, localPeer, line } = options;
  const invitationLog = createInvitationLog();
  let currentTalk: Talk | null = null;
  let transportsClosed: Promise<void> = Promise.resolve();

  function createTransportParts(): TransportParts {
    let onClosed = (): void => {};
    const transportClosed = new Promise<void>((resolve) => (onClosed = resolve));
    transportsClosed = transportsClosed.then(() => transportClosed);
    return { network, audio, onClosed };
  }

  function trackTalk(talk: Talk, releaseLine: () => void): void {
    let lastStatus = talk.call.getState().status;

    function handleState({ status, connectedAt, safetyCode }: CallState): void {
      if (status === lastStatus) return;
      const isFirstConnect = status === 'connected' && lastStatus !== 'reconnecting';
      lastStatus = status;
      network.setScanning(status !== 'connected');

      if (isFirstConnect && connectedAt !== null && safetyCode !== null) {
        const { id: peerId, nickname: peerNickname } = talk.peer;
        options.onTalkConnect({ peerId, peerNickname, startedAt: connectedAt, safetyCode });
      }
      if (status === 'ended') {
        currentTalk = null;
        releaseLine();
        options.onTalkEnd(talk);
      }
    }

    currentTalk = talk;
    talk.call.addListener(handleState);
    options.onTalkStart(talk);
  }

  /** Of two simultaneous invitations, both phones keep the one whose sender has the higher id. */
  function isSupersededBy({ call }: Talk, invitation: InviteMessage): boolean {
    return call.getState().status === 'calling' && invitation.sender.id > localPeer.id;
  }

  function handleInvitation(invitation: InviteMessage, connection: Connection): void {
    const { sessionId, recipientId, sender } = invitation;
    if (recipientId !== localPeer.id || invitationLog.has(sessionId)) return;

    if (currentTalk?.peer.id === sender.id) {
      if (!isSupersededBy(currentTalk, invitation)) return;
      currentTalk.call.hangUp();
    }

    const releaseLine = invitationLog.isRateLimited() ? null : line.tryAcquire();
    if (!releaseLine) return connection.send({ type: 'leave', sessionId, reason: 'busy' });

    invitationLog.add(sessionId);
    const call = startIncomingCall(createTransportParts(), invitation, connection);
    trackTalk({ peer: sender, role: 'owner', call }, releaseLine);
  }

  const removeListener = network.addMessageListener(({ message, connection }) => {
    if (message.type === 'invite') handleInvitation(message, connection);
  });

  return {
    invite: (peer) => {
      const releaseLine = line.tryAcquire();
      if (!releaseLine) return false;
      const call = startOutgoingCall(createTransportParts(), localPeer, peer.id);
      trackTalk({ peer, role: 'caller', call }, releaseLine);
      return true;
    },
    close: () => {
      removeListener();
      currentTalk?.call.hangUp();
      return transportsClosed;
    },
  };
}
