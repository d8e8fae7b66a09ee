import {
  isLeaseExpired,
  type Role,
  type RoomStatus,
  type ServerMessage,
} from '@call-link/core/protocol/signalling.ts';
import type { CallSnapshot } from '../calls/call-snapshot.ts';
import type { ServerContext } from '../context.ts';
import { createRelayAccess } from '../relay/credentials.ts';
import type { RelayEndpoint } from '../relay/relay.ts';
import type { Connection } from './connection.ts';

/** One side of one call on one socket, and what that socket has been told so far. */
export interface Member {
  callId: string;
  role: Role;
  connection: Connection;
  /** Until this is called nothing is sent, so that the first answer to `join` is the status. */
  completeJoin(): void;
  /** Sends the status and the relay of `call`, each only if it is new to this socket. */
  sendChanges(call: CallSnapshot, options: { isRelayRequested: boolean }): void;
  forward(message: ServerMessage): void;
}

/** A caller is never told that the owner declined. */
function getVisibleStatus(status: RoomStatus, role: Role): RoomStatus {
  const isHidden = role === 'caller' && status.state === 'ended' && status.reason === 'declined';
  return isHidden ? { state: 'ended', reason: 'no-answer' } : status;
}

function getStatusKey(status: RoomStatus): string {
  return status.state === 'ended' ? status.reason : status.state;
}

export function createMember(
  { clock, config }: ServerContext,
  { callId, role, connection }: Pick<Member, 'callId' | 'role' | 'connection'>,
): Member {
  let hasJoined = false;
  let sentStatusKey: string | null = null;
  let sentRelayId: string | null = null;

  function sendStatus(status: RoomStatus): void {
    sentStatusKey = getStatusKey(status);
    connection.send({ type: 'status', status: getVisibleStatus(status, role) });
    if (status.state === 'ended' && !isLeaseExpired(status)) connection.close('call-ended');
  }

  function sendRelay({ id, urls }: RelayEndpoint): void {
    sentRelayId = id;
    const relay = createRelayAccess({
      urls,
      secret: config.relaySecret,
      callId,
      role,
      nowMs: clock.now(),
    });
    connection.send({ type: 'relay', relay });
  }

  return {
    callId,
    role,
    connection,
    completeJoin: () => {
      hasJoined = true;
    },
    sendChanges: ({ status, relay }, { isRelayRequested }) => {
      if (!hasJoined) return;
      if (getStatusKey(status) !== sentStatusKey) sendStatus(status);
      // A relay with no gate would carry audio before Accept.
      const isRelayUsable = relay && (relay.isGated || status.state === 'connected');
      if (isRelayUsable && (isRelayRequested || relay.id !== sentRelayId)) sendRelay(relay);
    },
    forward: (message) => {
      if (hasJoined) connection.send(message);
    },
  };
}
