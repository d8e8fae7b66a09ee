import type { UnansweredOutcome } from '@call-link/core/protocol/api.ts';
import type { Note } from '@call-link/core/protocol/follow-up.ts';

export type CallOutcome = UnansweredOutcome | 'answered';

/** Why a call was missed although the owner did not ignore it. */
export type MissedCause =
  | 'microphone-denied'
  | 'microphone-failed'
  /** Another call or Nearby Talk held the line. */
  | 'line-busy'
  /** The caller's keys or signals failed verification. */
  | 'verification-failed'
  | 'connection-failed';

/** One call in a link's history. It exists only on the phone, and its id is the call's. */
export interface CallRecord {
  id: string;
  linkId: string;
  startedAt: number;
  /** Null while the call rings or lasts. */
  endedAt: number | null;
  outcome: CallOutcome;
  durationSec: number;
  /** Set for an answered call. */
  safetyCode: string | null;
  /** Kept for a later report. Null if the phone never reached the server. */
  callerFingerprint: string | null;
  note: Note | null;
  missedCause: MissedCause | null;
}
