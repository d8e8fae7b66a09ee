/** Stands in for CallKit. Like CallKit, it echoes the app's own actions back as events. */
import { randomUUID } from 'node:crypto';
import { createEmitter } from '@call-link/core/call/emitter.ts';
import { createIncomingCallEnvelope, type RingPush } from '@call-link/core/protocol/push.ts';
import type {
  SystemCall,
  SystemCallEndReason,
  SystemCallEvent,
} from '@call-link/phone/calls/system-calls.ts';
import type { AppProcess } from './app-process.ts';

interface DisplayedCall extends SystemCall {
  label: string;
  isConnected: boolean;
  isMuted: boolean;
  endReason: SystemCallEndReason | null;
}

export function createSystemCallUi() {
  const events = createEmitter<SystemCallEvent>();
  const calls: DisplayedCall[] = [];
  let isSpeakerOn = false;

  const getLastCall = () => calls.at(-1);
  const findCall = (id: string) => calls.find((call) => call.id === id);

  function removeCall(call: DisplayedCall, reason: SystemCallEndReason) {
    if (call.endReason) return;
    call.endReason = reason;
    if (reason === 'local-hang-up') events.emit({ type: 'hung-up', id: call.id });
    events.emit({ type: 'removed', id: call.id });
  }

  function setMuted(call: DisplayedCall, isMuted: boolean) {
    call.isMuted = isMuted;
    events.emit({ type: 'mute-changed', id: call.id, isMuted });
  }

  function setSpeakerOn(value: boolean) {
    isSpeakerOn = value;
    events.emit({ type: 'speaker-changed', isSpeakerOn });
  }

  return {
    calls,
    getLastCall,
    emitEvent: events.emit,
    isSpeakerOn: () => isSpeakerOn,
    showRing: (ring: RingPush) => {
      const { caller, metadata } = createIncomingCallEnvelope(ring);
      const call = { id: randomUUID(), metadata, isAnswered: false };
      calls.push({
        ...call,
        label: caller.displayName,
        isConnected: false,
        isMuted: false,
        endReason: null,
      });
      events.emit({ type: 'incoming', call });
    },
    pressAccept: () => {
      getLastCall().isAnswered = true;
      events.emit({ type: 'answered', id: getLastCall().id });
    },
    /** Decline and Hang up are the same button to the system. */
    pressEnd: () => removeCall(getLastCall(), 'local-hang-up'),
    pressMute: () => setMuted(getLastCall(), !getLastCall().isMuted),
    pressSpeaker: () => setSpeakerOn(!isSpeakerOn),
    expireRing: () => removeCall(getLastCall(), 'unanswered'),
    createSystemCalls: (appProcess: AppProcess) => ({
      addListener: appProcess.wrapEmitter(events),
      ...appProcess.wrapMethods('systemCalls', {
        getActiveCall: () => structuredClone(calls.find((call) => !call.endReason) ?? null),
        reportConnected: (id: string) => void (findCall(id).isConnected = true),
        endCall: (id: string, reason: SystemCallEndReason) => removeCall(findCall(id), reason),
        setLabel: (id: string, label: string) => void (findCall(id).label = label),
        setMuted: (id: string, isMuted: boolean) => setMuted(findCall(id), isMuted),
        setSpeakerOn,
      }),
    }),
  };
}
