/** One example of every state that the call code can draw. */
import type {
  CallOutcome,
  FollowUpState,
  LiveCall,
  PageState,
} from '@call-link/caller/call/page-state.ts';

export function createCallState(call: Partial<LiveCall>): PageState {
  const defaults = {
    safetyCode: null,
    connectedAt: null,
    isMuted: false,
    isPlaybackBlocked: false,
  };
  return { view: 'call', call: { status: 'connected', ...defaults, ...call } };
}

function createEndedState(
  outcome: Partial<CallOutcome>,
  followUp?: Partial<FollowUpState>,
): PageState {
  return {
    view: 'ended',
    outcome: {
      reason: 'no-answer',
      durationMs: null,
      retryAfterSec: 0,
      followUpToken: null,
      ...outcome,
    },
    followUp: followUp ? { isOpen: true, note: null, reply: null, ...followUp } : null,
  };
}

const answered = { safetyCode: '🐙🌲📚🎂🔑', connectedAt: Date.now() - 83_000 };
const sentNote = { id: 'car-in-way', delivery: 'sent' } as const;

export const PAGE_STATES: Record<string, PageState> = {
  ready: { view: 'ready' },
  'reply-after-reload': {
    view: 'ready',
    followUp: { isOpen: true, note: null, reply: 'on-my-way' },
  },
  'microphone-prompt': { view: 'microphone-prompt' },
  'microphone-blocked': { view: 'microphone-help', problem: 'blocked' },
  'microphone-blocked-by-system': { view: 'microphone-help', problem: 'blocked-by-system' },
  'microphone-unanswered': { view: 'microphone-help', problem: 'unanswered' },
  'microphone-missing': { view: 'microphone-help', problem: 'missing' },
  'microphone-in-use': { view: 'microphone-help', problem: 'in-use' },
  calling: createCallState({ status: 'calling' }),
  ringing: createCallState({ status: 'ringing' }),
  connecting: createCallState({ status: 'connecting' }),
  connected: createCallState(answered),
  'playback-blocked': createCallState({ ...answered, isPlaybackBlocked: true }),
  reconnecting: createCallState({ ...answered, status: 'reconnecting', isMuted: true }),
  'hung-up': createEndedState({ reason: 'hung-up', durationMs: 83_000 }),
  'connection-lost': createEndedState({ reason: 'connection-lost' }),
  failed: createEndedState({ reason: 'failed' }),
  'rate-limited': createEndedState({ reason: 'rate-limited', retryAfterSec: 600 }),
  inactive: createEndedState({ reason: 'inactive' }),
  unavailable: createEndedState({ reason: 'unavailable' }),
  busy: createEndedState({ reason: 'busy' }, {}),
  'not-reachable': createEndedState({ reason: 'not-reachable' }, {}),
  'no-answer': createEndedState({}, {}),
  'note-sending': createEndedState({}, { note: { id: 'at-door', delivery: 'sending' } }),
  'note-failed': createEndedState({}, { note: { id: 'at-door', delivery: 'failed' } }),
  'note-sent': createEndedState({}, { note: sentNote }),
  'reply-call-me-now': createEndedState({}, { note: sentNote, reply: 'call-me-now' }),
  'reply-on-my-way': createEndedState({}, { reply: 'on-my-way' }),
  'reply-try-later': createEndedState({}, { reply: 'try-later', isOpen: false }),
};
