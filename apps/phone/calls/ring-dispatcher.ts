/** Turns the system's call events, which may repeat, into exactly one handler for each ring. */
import { ringPushSchema } from '@call-link/core/protocol/push-schemas.ts';
import type { CallRingPush, TestRingPush } from '@call-link/core/protocol/push.ts';
import type { ReportError } from '../monitoring/report-error.ts';
import { parseServerData } from '../state/validation.ts';
import type {
  SystemCall,
  SystemCallEndReason,
  SystemCallEvent,
  SystemCalls,
} from './system-calls.ts';

/** One call in the system's UI. A failure of the system is reported and never rejects. */
export interface SystemCallHandle {
  reportConnected: () => Promise<void>;
  setLabel: (label: string) => void;
  setMuted: (isMuted: boolean) => void;
  /** The ring's handler receives no event after this. */
  endCall: (reason: SystemCallEndReason) => void;
}

/** Receives what happens to one ring in the system's UI. */
export interface RingHandler {
  /** Runs at most once. */
  onAccept: () => void;
  onHangUp: () => void;
  onRemoved: () => void;
  onMuteChange?: (isMuted: boolean) => void;
}

/** Returns null if it has ended the ring at once. */
export type StartRing<Ring> = (ring: Ring, systemCall: SystemCallHandle) => RingHandler | null;

interface RingDispatcherParts {
  systemCalls: SystemCalls;
  startCallRing: StartRing<CallRingPush>;
  startTestRing: StartRing<TestRingPush>;
  onSpeakerChange: (isSpeakerOn: boolean) => void;
  reportError: ReportError;
}

interface ActiveRing {
  handler: RingHandler | null;
  isAccepted: boolean;
}

export function createRingDispatcher(parts: RingDispatcherParts): (event: SystemCallEvent) => void {
  const { systemCalls, reportError } = parts;
  const ringsBySystemId = new Map<string, ActiveRing>();
  const handledSessionIds = new Set<string>();

  function createHandle(id: string): SystemCallHandle {
    const reportFailure = (error: unknown): void => reportError('system-call-update-failed', error);
    return {
      reportConnected: () => systemCalls.reportConnected(id).catch(reportFailure),
      setLabel: (label) => void systemCalls.setLabel(id, label).catch(reportFailure),
      setMuted: (isMuted) => void systemCalls.setMuted(id, isMuted).catch(reportFailure),
      endCall: (reason) => {
        ringsBySystemId.delete(id);
        systemCalls.endCall(id, reason).catch(reportFailure);
      },
    };
  }

  function startRing({ id, metadata }: SystemCall): void {
    const handle = createHandle(id);
    const ring = parseServerData(ringPushSchema, metadata);
    if (!ring) {
      reportError('ring-push-invalid', null);
      handle.endCall('failed');
      return;
    }
    // A push service may deliver a ring twice, and each call's keys are sent once.
    if (handledSessionIds.has(ring.sessionId)) {
      handle.endCall('unanswered');
      return;
    }
    handledSessionIds.add(ring.sessionId);

    const activeRing: ActiveRing = { handler: null, isAccepted: false };
    ringsBySystemId.set(id, activeRing);
    activeRing.handler =
      ring.type === 'call' ? parts.startCallRing(ring, handle) : parts.startTestRing(ring, handle);
  }

  function acceptRing(id: string): void {
    const activeRing = ringsBySystemId.get(id);
    if (!activeRing || activeRing.isAccepted) return;
    activeRing.isAccepted = true;
    activeRing.handler?.onAccept();
  }

  return (event) => {
    switch (event.type) {
      case 'incoming':
        if (!ringsBySystemId.has(event.call.id)) startRing(event.call);
        if (event.call.isAnswered) acceptRing(event.call.id);
        break;
      case 'answered':
        acceptRing(event.id);
        break;
      case 'hung-up':
        ringsBySystemId.get(event.id)?.handler?.onHangUp();
        break;
      case 'removed':
        ringsBySystemId.get(event.id)?.handler?.onRemoved();
        break;
      case 'mute-changed':
        ringsBySystemId.get(event.id)?.handler?.onMuteChange?.(event.isMuted);
        break;
      case 'speaker-changed':
        parts.onSpeakerChange(event.isSpeakerOn);
        break;
    }
  };
}
