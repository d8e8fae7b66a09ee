/**
 * The state machine of one call, for both roles and for every transport.
 *
 * Its inputs, by source:
 *   the user       accept (owner only), hang-up, set-muted
 *   the app        abort
 *   the transport  joined, interrupted, peer-keys, accepted, stream-added, stream-removed,
 *                  disconnected
 *   timers         ring, join, reconnect, maximum duration
 *
 *   unanswered -> connecting -> connected (talking <-> reconnecting) -> ended
 *
 * The keys and the media path are set up while it rings, so Accept may arrive before or after
 * either. The microphone and playback start only once all three are there.
 */
import { bytesToHex } from '@noble/hashes/utils.js';
import { assign, enqueueActions, fromCallback, setup } from 'xstate';
import type { KeyExchange, SessionKeys } from '../crypto/key-exchange.ts';
import type { RoomTicket } from '../protocol/api.ts';
import type { LeaveReason } from '../protocol/signalling.ts';
import { JOIN_TIMEOUT_MS, MAX_CALL_DURATION_MS } from '../protocol/timeouts.ts';
import type { CallEndReason, CallTransport, TransportEvent } from './transport.ts';

export type Admission =
  ({ result: 'admitted' } & RoomTicket) | { result: 'refused' | 'ended'; reason: CallEndReason };

export interface CallInput {
  /** Also decides this side's role. */
  keyExchange: KeyExchange;
  transport: CallTransport;
  /** Fetches the room's token. A rejection ends the call as `failed`. */
  requestAdmission: () => Promise<Admission>;
  ringTimeoutMs: number;
  reconnectTimeoutMs: number;
}

export interface CallContext extends CallInput {
  room: 'joining' | 'joined' | 'interrupted';
  /** Set once the other side's keys have passed verification. */
  verifiedPeer: { publicKeysHex: string; safetyCode: string } | null;
  isStreamUp: boolean;
  isAcceptConfirmed: boolean;
  isMuted: boolean;
  connectedAt: number | null;
  endReason: CallEndReason | null;
}

export type CallEvent =
  | { type: 'accept' }
  | { type: 'hang-up' }
  | { type: 'set-muted'; isMuted: boolean }
  | { type: 'abort'; reason: CallEndReason }
  | TransportEvent;

/** Whether voice could flow at some point. The two excluded failures surface after `connected`. */
export function hasTalked({ connectedAt, endReason }: CallContext): boolean {
  return (
    connectedAt !== null && endReason !== 'microphone-failed' && endReason !== 'decryption-failed'
  );
}

function getLeaveReason(context: CallContext): LeaveReason {
  switch (context.endReason) {
    case 'busy':
      return 'busy';
    case 'cancelled':
    case 'declined':
    case 'hung-up':
      return 'hang-up';
    default:
      return hasTalked(context) ? 'hang-up' : 'failed';
  }
}

function getRingTimeoutReason({ room, verifiedPeer }: CallContext): CallEndReason {
  if (room !== 'joined') return 'failed';
  return verifiedPeer ? 'no-answer' : 'not-reachable';
}

function tryDeriveSessionKeys(keyExchange: KeyExchange, peerKeys: Uint8Array): SessionKeys | null {
  try {
    return keyExchange.deriveSessionKeys(peerKeys);
  } catch {
    return null;
  }
}

const roomActor = fromCallback<CallEvent, CallInput>(({ input, sendBack }) => {
  const { keyExchange, transport, requestAdmission } = input;
  const removeListener = transport.addListener(sendBack);
  if (keyExchange.role === 'owner') transport.sendKeys(keyExchange.publicKeys);

  // The join happens even if the call has ended meanwhile: that is how the room learns of it.
  requestAdmission().then(
    (admission) => {
      if (admission.result === 'admitted') transport.join(admission.roomId, admission.token);
      else sendBack({ type: 'abort', reason: admission.reason });
    },
    () => sendBack({ type: 'abort', reason: 'failed' }),
  );
  return removeListener;
});

export const callMachine = setup({
  types: { input: {} as CallInput, context: {} as CallContext, events: {} as CallEvent },
  actors: { room: roomActor },
  delays: {
    ringTimeout: ({ context }) => context.ringTimeoutMs,
    reconnectTimeout: ({ context }) => context.reconnectTimeoutMs,
    joinTimeout: JOIN_TIMEOUT_MS,
    maxDuration: MAX_CALL_DURATION_MS,
  },
  guards: {
    isOwner: ({ context }) => context.keyExchange.role === 'owner',
    isAcceptedCaller: ({ context }) =>
      context.keyExchange.role === 'caller' && context.isAcceptConfirmed,
    isJoining: ({ context }) => context.room === 'joining',
    isMediaReady: ({ context }) => context.verifiedPeer !== null && context.isStreamUp,
    isAcceptConfirmed: ({ context }) => context.isAcceptConfirmed,
    isStreamDown: ({ context }) => !context.isStreamUp,
  },
  actions: {
    setEndReason: assign((_, endReason: CallEndReason) => ({ endReason })),

    receivePeerKeys: enqueueActions(({ context, enqueue }, peerKeys: Uint8Array) => {
      const { keyExchange, transport, verifiedPeer } = context;
      const publicKeysHex = bytesToHex(peerKeys);
      if (verifiedPeer?.publicKeysHex === publicKeysHex) return;

      const sessionKeys = verifiedPeer ? null : tryDeriveSessionKeys(keyExchange, peerKeys);
      if (!sessionKeys) {
        enqueue.raise({ type: 'abort', reason: 'verification-failed' });
        return;
      }
      enqueue.assign({ verifiedPeer: { publicKeysHex, safetyCode: sessionKeys.safetyCode } });
      enqueue(() => {
        // The caller reveals its keys only now that the owner can no longer change its own.
        if (keyExchange.role === 'caller') transport.sendKeys(keyExchange.publicKeys);
        transport.setSessionKeys(sessionKeys);
      });
    }),

    startAudio: ({ context }) => {
      context.transport.subscribe();
      context.transport.publish();
    },
    sendAccept: ({ context }) => context.transport.accept(),
    applyMute: ({ context }) => context.transport.setMuted(context.isMuted),
    leaveRoom: ({ context }) => context.transport.leave(getLeaveReason(context)),
  },
}).createMachine({
  id: 'call',
  context: ({ input }) => ({
    ...input,
    room: 'joining',
    verifiedPeer: null,
    isStreamUp: false,
    isAcceptConfirmed: false,
    isMuted: false,
    connectedAt: null,
    endReason: null,
  }),
  initial: 'active',
  states: {
    active: {
      invoke: { src: 'room', input: ({ context }) => context },
      on: {
        joined: { actions: assign({ room: 'joined' }) },
        interrupted: { actions: assign({ room: 'interrupted' }) },
        'peer-keys': {
          actions: { type: 'receivePeerKeys', params: ({ event }) => event.publicKeys },
        },
        accepted: { actions: assign({ isAcceptConfirmed: true }) },
        'stream-added': { actions: assign({ isStreamUp: true }) },
        'stream-removed': { actions: assign({ isStreamUp: false }) },
        'set-muted': { actions: [assign({ isMuted: ({ event }) => event.isMuted }), 'applyMute'] },
        'hang-up': { target: 'ended', actions: { type: 'setEndReason', params: 'hung-up' } },
        abort: {
          target: 'ended',
          actions: { type: 'setEndReason', params: ({ event }) => event.reason },
        },
        disconnected: {
          target: 'ended',
          actions: { type: 'setEndReason', params: ({ event }) => event.reason },
        },
      },
      initial: 'unanswered',
      states: {
        unanswered: {
          on: {
            // The owner's only way out of this state other than ending. No remote event answers.
            accept: { guard: 'isOwner', target: 'connecting', actions: 'sendAccept' },
            'hang-up': {
              target: '#call.ended',
              actions: {
                type: 'setEndReason',
                params: ({ context }) =>
                  context.keyExchange.role === 'owner' ? 'declined' : 'cancelled',
              },
            },
          },
          always: { guard: 'isAcceptedCaller', target: 'connecting' },
          after: {
            joinTimeout: {
              guard: 'isJoining',
              target: '#call.ended',
              actions: { type: 'setEndReason', params: 'failed' },
            },
            ringTimeout: {
              target: '#call.ended',
              actions: {
                type: 'setEndReason',
                params: ({ context }) => getRingTimeoutReason(context),
              },
            },
          },
        },

        connecting: {
          after: {
            joinTimeout: {
              target: '#call.ended',
              actions: { type: 'setEndReason', params: 'failed' },
            },
          },
          initial: 'awaitingMedia',
          states: {
            awaitingMedia: { always: { guard: 'isMediaReady', target: 'awaitingConfirmation' } },
            // The owner's microphone opens during the round trip that confirms Accept.
            awaitingConfirmation: {
              entry: 'startAudio',
              always: { guard: 'isAcceptConfirmed', target: '#call.active.connected' },
            },
          },
        },

        connected: {
          entry: assign({ connectedAt: () => Date.now() }),
          after: {
            maxDuration: {
              target: '#call.ended',
              actions: { type: 'setEndReason', params: 'time-limit' },
            },
          },
          initial: 'talking',
          states: {
            talking: { always: { guard: 'isStreamDown', target: 'reconnecting' } },
            reconnecting: {
              always: { guard: 'isMediaReady', target: 'talking' },
              after: {
                reconnectTimeout: {
                  target: '#call.ended',
                  actions: { type: 'setEndReason', params: 'connection-lost' },
                },
              },
            },
          },
        },
      },
    },

    ended: { type: 'final', entry: 'leaveRoom' },
  },
});
