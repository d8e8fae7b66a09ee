/** The sockets that this process holds, by call. A room keeps nothing that the database lacks. */
import type { Role } from '@call-link/core/protocol/signalling.ts';
import type { CallSnapshot } from '../calls/call-snapshot.ts';
import type { Member } from './member.ts';
import type { RoomEvent } from './room-events.ts';

interface Room {
  /** The newest snapshot seen. Events from different processes can arrive out of order. */
  call: CallSnapshot | null;
  membersByRole: Map<Role, Member>;
}

/** When one side's socket was last heard from. */
interface SocketActivity {
  callId: string;
  source: Role;
  activeAt: number;
}

export interface Rooms {
  /** Disconnects the previous socket of the same role. */
  addMember(member: Member): void;
  removeMember(member: Member): void;
  handleEvent(event: RoomEvent): void;
  listCalls(): CallSnapshot[];
  /** Covers the open sockets, and those that have closed since the previous call. */
  takeActivity(): SocketActivity[];
}

function getActivity({ callId, role, connection }: Member): SocketActivity {
  return { callId, source: role, activeAt: connection.getLastActiveAt() };
}

export function createRooms(): Rooms {
  const roomsByCallId = new Map<string, Room>();
  const closedSocketActivity: SocketActivity[] = [];

  return {
    addMember: (member) => {
      const room: Room = roomsByCallId.get(member.callId) ?? {
        call: null,
        membersByRole: new Map(),
      };
      roomsByCallId.set(member.callId, room);
      room.membersByRole.get(member.role)?.connection.close('replaced');
      room.membersByRole.set(member.role, member);
    },

    removeMember: (member) => {
      const room = roomsByCallId.get(member.callId);
      if (room?.membersByRole.get(member.role) !== member) return;
      room.membersByRole.delete(member.role);
      if (room.membersByRole.size === 0) roomsByCallId.delete(member.callId);
      if (room.call && room.call.status.state !== 'ended')
        closedSocketActivity.push(getActivity(member));
    },

    handleEvent: (event) => {
      if (event.type === 'message') {
        roomsByCallId.get(event.callId)?.membersByRole.get(event.recipient)?.forward(event.message);
        return;
      }
      const room = roomsByCallId.get(event.call.id);
      if (!room) return;
      if (!room.call || event.call.version > room.call.version) room.call = event.call;
      for (const member of room.membersByRole.values()) {
        member.sendChanges(room.call, { isRelayRequested: event.type === 'relay-requested' });
      }
    },

    listCalls: () => [...roomsByCallId.values()].flatMap(({ call }) => call ?? []),

    takeActivity: () => {
      const members = [...roomsByCallId.values()].flatMap((room) => [
        ...room.membersByRole.values(),
      ]);
      return [...closedSocketActivity.splice(0), ...members.map(getActivity)];
    },
  };
}
