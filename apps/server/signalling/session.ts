/** Handles the messages of one socket, one at a time and in order. */
import type { ClientMessage, Role } from '@call-link/core/protocol/signalling.ts';
import { readSnapshot } from '../calls/call-snapshot.ts';
import { ensureHealthyRelay } from '../calls/relay-failover.ts';
import { verifyToken } from '../calls/tokens.ts';
import { acceptCall, leaveCall, markOwnerJoined } from '../calls/transitions.ts';
import type { ServerContext } from '../context.ts';
import { DatabaseUnavailableError } from '../database/pool.ts';
import { describeError } from '../monitoring/describe-error.ts';
import type { Connection } from './connection.ts';
import { createMember, type Member } from './member.ts';
import type { Rooms } from './rooms.ts';

const JOIN_MESSAGE_TIMEOUT_MS = 10_000;
const ROLES: Role[] = ['caller', 'owner'];
const OTHER_ROLE: Record<Role, Role> = { caller: 'owner', owner: 'caller' };

type QueuedMessage = Exclude<ClientMessage, { type: 'ping' }>;

export interface Session {
  receive(message: ClientMessage): void;
  /** Handles the messages that are still queued, such as a final `leave`, then leaves the room. */
  finish(): Promise<void>;
}

export function startSession(
  context: ServerContext,
  rooms: Rooms,
  connection: Connection,
): Session {
  const { database, config, bus, logger } = context;
  const joinTimer = setTimeout(() => connection.close('join-timeout'), JOIN_MESSAGE_TIMEOUT_MS);
  let member: Member | null = null;
  let queue = Promise.resolve();

  async function joinRoom(callId: string, token: string): Promise<void> {
    clearTimeout(joinTimer);
    const role = ROLES.find((scope) => verifyToken(config.secret, token, scope) === callId);
    if (!role) {
      connection.send({ type: 'status', status: { state: 'ended', reason: 'failed' } });
      connection.close('invalid-token');
      return;
    }

    // Entering the room before reading the row leaves no gap in which a change could be missed.
    member = createMember(context, { callId, role, connection });
    rooms.addMember(member);
    const storedCall =
      role === 'owner'
        ? await markOwnerJoined(database, callId)
        : await readSnapshot(database, callId);
    const call = await ensureHealthyRelay(context, storedCall);
    member.completeJoin();
    bus.publish({ type: 'relay-requested', call });
    bus.publish({
      type: 'message',
      callId,
      recipient: OTHER_ROLE[role],
      message: { type: 'resend' },
    });
  }

  async function refreshRelay(callId: string): Promise<void> {
    const call = await ensureHealthyRelay(context, await readSnapshot(database, callId));
    bus.publish({ type: 'relay-requested', call });
  }

  async function handleMemberMessage(
    { callId, role }: Member,
    message: QueuedMessage,
  ): Promise<void> {
    switch (message.type) {
      case 'signal':
        return bus.publish({ type: 'message', callId, recipient: OTHER_ROLE[role], message });
      case 'accept':
        return role === 'owner' ? acceptCall(context, callId) : connection.close('invalid-message');
      case 'leave':
        return leaveCall(context, callId, role, message.reason);
      case 'refresh-relay':
        return refreshRelay(callId);
      case 'join':
        return connection.close('invalid-message');
    }
  }

  async function handleMessage(message: QueuedMessage): Promise<void> {
    if (connection.isClosedByServer()) return;
    try {
      if (member) await handleMemberMessage(member, message);
      else if (message.type === 'join') await joinRoom(message.roomId, message.token);
      else connection.close('invalid-message');
    } catch (error) {
      if (!(error instanceof DatabaseUnavailableError)) {
        logger.error({ messageType: message.type, error: describeError(error) }, 'message failed');
      }
      // The call goes on. Its client reconnects and repeats whatever is unconfirmed.
      connection.close('service-unavailable');
    }
  }

  return {
    receive: (message) => {
      // A ping skips the queue, so that a slow database does not look like a dead socket.
      if (message.type === 'ping') connection.send({ type: 'pong' });
      else queue = queue.then(() => handleMessage(message));
    },
    finish: async () => {
      clearTimeout(joinTimer);
      await queue;
      if (member) rooms.removeMember(member);
    },
  };
}
