/** The operating system's call UI: CallKit on iOS, Core-Telecom on Android. */
import type { Unsubscribe } from '@call-link/core/call/transport.ts';

/** A call that the system already shows. A push rings before any JavaScript runs. */
export interface SystemCall {
  /** The system's id for the call, which is not the server's. */
  id: string;
  /** The unvalidated `metadata` of the push's `IncomingCallEnvelope`. */
  metadata: unknown;
  /** Whether the owner has pressed Accept. */
  isAnswered: boolean;
}

/** Events may repeat, and those from before the first listener may be lost: see `getActiveCall`. */
export type SystemCallEvent =
  | { type: 'incoming'; call: SystemCall }
  | { type: 'answered'; id: string }
  /** The owner pressed Decline or Hang up in the system's UI. */
  | { type: 'hung-up'; id: string }
  /** The system removed the call for any other cause, such as its own timeout. */
  | { type: 'removed'; id: string }
  | { type: 'mute-changed'; id: string; isMuted: boolean }
  | { type: 'speaker-changed'; isSpeakerOn: boolean };

export type SystemCallEndReason = 'local-hang-up' | 'remote-hang-up' | 'unanswered' | 'failed';

export interface SystemCalls {
  addListener(listener: (event: SystemCallEvent) => void): Unsubscribe;
  getActiveCall(): Promise<SystemCall | null>;
  /** Completes the owner's Accept, once the call is connected. */
  reportConnected(id: string): Promise<void>;
  /** Removes the call from the system's UI, and fails a pending Accept. Ignores an ended call. */
  endCall(id: string, reason: SystemCallEndReason): Promise<void>;
  setLabel(id: string, label: string): Promise<void>;
  setMuted(id: string, isMuted: boolean): Promise<void>;
  setSpeakerOn(isSpeakerOn: boolean): Promise<void>;
}
