import type { CallFailure } from './call-ending.ts';

/** Why a link call failed, as the owner reads it right afterwards and in the call's record. */
export const CALL_FAILURE_TEXTS: Record<CallFailure, { title: string; message: string }> = {
  'microphone-denied': {
    title: 'The microphone was not allowed',
    message: 'A call cannot be accepted without it. Allow it, so that the next call gets through.',
  },
  'microphone-failed': {
    title: 'The microphone did not start',
    message: 'Close any app that is using it, so that the next call gets through.',
  },
  'line-busy': {
    title: 'You were on another call',
    message: 'The caller saw “Busy”, and can try again.',
  },
  'verification-failed': {
    title: 'The security check failed',
    message: 'Someone may have interfered with the connection, so the call was stopped.',
  },
  'connection-failed': {
    title: 'The call could not connect',
    message: 'Check your internet connection. The caller can try again.',
  },
  'connection-lost': {
    title: 'The connection was lost',
    message: 'Check your internet connection. The caller can call again.',
  },
};
