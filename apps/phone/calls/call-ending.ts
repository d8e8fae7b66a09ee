/** Translates how a call ended for the history, the system's call UI and the owner. */
import type { CallState } from '@call-link/core/call/call.ts';
import type { CallOutcome, MissedCause } from '../history/call-record.ts';
import type { SystemCallEndReason } from './system-calls.ts';

/** The call machine's state, with what only the phone knows about the owner's part in it. */
export interface OwnerCallState extends CallState {
  hasOwnerAccepted: boolean;
  hasOwnerHungUp: boolean;
  isMicrophoneDenied: boolean;
}

/** Why a call that the owner accepted did not connect, or did not last. */
export type CallFailure = MissedCause | 'connection-lost';

export function getOutcome(state: OwnerCallState): CallOutcome {
  if (state.hasTalked) return 'answered';
  return state.hasOwnerHungUp ? 'declined' : 'missed';
}

export function getMissedCause(state: OwnerCallState): MissedCause | null {
  if (getOutcome(state) !== 'missed') return null;
  switch (state.endReason) {
    case 'microphone-failed':
      return state.isMicrophoneDenied ? 'microphone-denied' : 'microphone-failed';
    case 'busy':
      return 'line-busy';
    case 'verification-failed':
      return 'verification-failed';
    case 'failed':
    case 'decryption-failed':
    case 'connection-lost':
      return 'connection-failed';
    default:
      return null;
  }
}

export function getFailure(state: OwnerCallState): CallFailure | null {
  if (!state.hasOwnerAccepted) return null;
  if (!state.hasTalked) return getMissedCause(state);
  switch (state.endReason) {
    case 'verification-failed':
      return 'verification-failed';
    case 'failed':
    case 'connection-lost':
      return 'connection-lost';
    default:
      return null;
  }
}

export function getSystemEndReason(state: OwnerCallState): SystemCallEndReason {
  if (state.hasOwnerHungUp) return 'local-hang-up';
  if (getFailure(state)) return 'failed';
  return state.hasOwnerAccepted ? 'remote-hang-up' : 'unanswered';
}
