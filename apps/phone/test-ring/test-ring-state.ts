/** The progress of a test ring, and the words in which the owner is told why one failed. */
import type { TestRingStatus } from '@call-link/core/protocol/api.ts';

export type TestRingFailure =
  | Exclude<TestRingStatus, 'pending' | 'sent'>
  /** The push service accepted the push, and the system reported no call. */
  | 'not-delivered'
  /** The system reported the call, and the owner pressed neither Accept nor Decline. */
  | 'unanswered'
  /** Nothing rang, and the server could not be asked why. */
  | 'server-unreachable';

export type TestRingState =
  | { status: 'idle' | 'scheduling' | 'ringing' | 'succeeded' }
  /** `ringAt` is on the server's clock. */
  | { status: 'waiting'; ringAt: number }
  | { status: 'failed'; cause: TestRingFailure };

export const TEST_RING_FAILURE_TEXTS: Record<TestRingFailure, string> = {
  'token-dead':
    'The push service does not recognize this phone. The app is registering it again, so try once more in a minute.',
  misconfigured:
    'The push service refused our server. This is not a problem with your phone. Try again later.',
  unavailable: 'The push service is not available right now. Try again in a few minutes.',
  busy: 'You were on another call. Try again when it ends.',
  'not-delivered':
    'The ring was sent, but this phone did not show it. Check your connection, and allow this app in Focus or Do Not Disturb.',
  unanswered:
    'The ring reached this phone, but was not answered. If you heard nothing, check the silent switch, Focus or Do Not Disturb.',
  'server-unreachable': 'Could not connect. Check your connection and try again.',
};
