/**
 * The lifecycle of one link.
 *
 *   active <-> paused <-> quiet  ->  expired  ->  deleted
 *
 * The machine has no timers: a 30-day delay overflows `setTimeout`, and timers stop while the phone
 * sleeps. `link-list.ts` sends it the time instead.
 */
import {
  getLinkStatus,
  type LinkAvailability,
  type LinkStatus,
} from '@call-link/core/links/status.ts';
import { assign, setup, type ActorRefFrom, type SnapshotFrom } from 'xstate';

export type LifecycleStatus = LinkStatus | 'deleted';

interface LinkAtTime {
  link: LinkAvailability;
  nowMs: number;
}

type LinkEvent =
  /** The link was edited, or time has passed. */
  | ({ type: 'update' } & LinkAtTime)
  /** The server has listed the link as unexpired. */
  | ({ type: 'confirm' } & LinkAtTime)
  | { type: 'delete' };

const TO_ACTIVE = { guard: { type: 'hasStatus', params: 'active' }, target: 'active' } as const;
const TO_PAUSED = { guard: { type: 'hasStatus', params: 'paused' }, target: 'paused' } as const;
const TO_QUIET = { guard: { type: 'hasStatus', params: 'quiet' }, target: 'quiet' } as const;
const TO_EXPIRED = { guard: { type: 'hasStatus', params: 'expired' }, target: 'expired' } as const;

export const linkMachine = setup({
  types: {
    /** Null for a link that no longer exists. */
    input: {} as LinkAtTime | null,
    context: {} as { status: LifecycleStatus },
    events: {} as LinkEvent,
  },
  guards: {
    hasStatus: ({ context }, status: LifecycleStatus) => context.status === status,
  },
  actions: {
    computeStatus: assign((_, { link, nowMs }: LinkAtTime) => ({
      status: getLinkStatus(link, nowMs),
    })),
  },
}).createMachine({
  id: 'link',
  context: ({ input }) => ({ status: input ? getLinkStatus(input.link, input.nowMs) : 'deleted' }),
  on: {
    update: { actions: { type: 'computeStatus', params: ({ event }) => event } },
    delete: '.deleted',
  },
  initial: 'active',
  states: {
    active: {
      always: [
        { guard: { type: 'hasStatus', params: 'deleted' }, target: 'deleted' },
        TO_EXPIRED,
        TO_PAUSED,
        TO_QUIET,
      ],
    },
    paused: { always: [TO_EXPIRED, TO_QUIET, TO_ACTIVE] },
    quiet: { always: [TO_EXPIRED, TO_PAUSED, TO_ACTIVE] },
    expired: {
      on: {
        // Expiry is terminal, but the server decides it: a wrong phone clock must not end a link.
        confirm: {
          target: 'active',
          actions: { type: 'computeStatus', params: ({ event }) => event },
        },
      },
    },
    deleted: { type: 'final' },
  },
});

export type LinkActor = ActorRefFrom<typeof linkMachine>;

/** For `useSelector(links.getLinkActor(linkId), getLifecycleStatus)`. */
export function getLifecycleStatus(snapshot: SnapshotFrom<typeof linkMachine>): LifecycleStatus {
  return snapshot.value;
}
