/** What the page shows, and what the caller can do there. Views read these and decide nothing. */
import type { CallStatus } from '@call-link/core/call/call.ts';
import type { CallEndReason } from '@call-link/core/call/transport.ts';
import type { Note, Reply } from '@call-link/core/protocol/follow-up.ts';
import type { MicrophoneProblem } from './microphone-problem.ts';

export interface LiveCall {
  status: Exclude<CallStatus, 'ended'>;
  safetyCode: string | null;
  connectedAt: number | null;
  isMuted: boolean;
  isPlaybackBlocked: boolean;
}

export interface CallOutcome {
  reason: CallEndReason;
  /** Null if the two never talked. */
  durationMs: number | null;
  /** Meaningful with `rate-limited`. */
  retryAfterSec: number;
  /** Null if the owner has no record that a note or a reply could belong to. */
  followUpToken: string | null;
}

export interface FollowUpState {
  /** False once the window for notes and replies has passed. */
  isOpen: boolean;
  note: { id: Note; delivery: 'sending' | 'sent' | 'failed' } | null;
  reply: Reply | null;
}

export type PageState =
  /** `followUp` is that of an attempt before the page was reloaded. */
  | { view: 'ready'; followUp?: FollowUpState }
  | { view: 'microphone-prompt' }
  | { view: 'microphone-help'; problem: MicrophoneProblem }
  | { view: 'call'; call: LiveCall }
  | { view: 'ended'; outcome: CallOutcome; followUp: FollowUpState | null };

export interface PageActions {
  call: () => void;
  /** Also cancels the wait for the microphone, and a call that has not been answered. */
  hangUp: () => void;
  toggleMute: () => void;
  resumePlayback: () => void;
  sendNote: (note: Note) => void;
}
