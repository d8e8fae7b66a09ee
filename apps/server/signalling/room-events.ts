import type { Role, SignalMessage } from '@call-link/core/protocol/signalling.ts';
import type { CallSnapshot } from '../calls/call-snapshot.ts';
import type { Bus } from '../database/bus.ts';

/** What processes tell each other, since a call's two sockets and its relay may be on three. */
export type RoomEvent =
  | { type: 'call-changed'; call: CallSnapshot }
  /** Like `call-changed`, and both sides get fresh credentials even if the relay is the same. */
  | { type: 'relay-requested'; call: CallSnapshot }
  | {
      type: 'message';
      callId: string;
      recipient: Role;
      message: SignalMessage | { type: 'resend' };
    };

export type RoomBus = Bus<RoomEvent>;
