/** Stands in for CallKit and Core-Telecom: one call at a time, shown before the app runs. */
import { createEmitter } from '@call-link/core/call/emitter.ts';
import type { IncomingCallEnvelope } from '@call-link/core/protocol/push.ts';
import type {
  SystemCall,
  SystemCallEvent,
  SystemCalls,
} from '@call-link/phone/calls/system-calls.ts';
import { createStore } from 'zustand/vanilla';
import { switches } from '../system/switches.ts';

/** The system removes a ring that neither the owner nor the app has ended. */
const SYSTEM_RING_TIMEOUT_MS = 60_000;

/** A call with all that the system's call screens display. */
export interface DisplayedCall extends SystemCall {
  label: string;
  connectedAt: number | null;
  isMuted: boolean;
  isSpeakerOn: boolean;
}

export const callStore = createStore<{ call: DisplayedCall | null }>(() => ({ call: null }));
const callEvents = createEmitter<SystemCallEvent>();

function findCall(id: string): DisplayedCall | null {
  const { call } = callStore.getState();
  return call?.id === id ? call : null;
}

function updateCall(id: string, changes: Partial<DisplayedCall>): void {
  const call = findCall(id);
  if (call) callStore.setState({ call: { ...call, ...changes } });
}

function removeCall(id: string): void {
  if (findCall(id)) callStore.setState({ call: null });
}

function removeUnansweredCall(id: string): void {
  const call = findCall(id);
  if (!call || call.isAnswered) return;
  removeCall(id);
  callEvents.emit({ type: 'removed', id });
}

/** Shows the ring, unless Focus filters it or the system already has a call. */
export function reportIncomingCall(envelope: IncomingCallEnvelope): void {
  if (switches.getState().isFocusOn || callStore.getState().call) return;
  const call: DisplayedCall = {
    id: crypto.randomUUID(),
    metadata: envelope.metadata,
    isAnswered: false,
    label: envelope.caller.displayName,
    connectedAt: null,
    isMuted: false,
    isSpeakerOn: false,
  };
  callStore.setState({ call });
  setTimeout(() => removeUnansweredCall(call.id), SYSTEM_RING_TIMEOUT_MS);
  callEvents.emit({ type: 'incoming', call });
}

export function answerCall(id: string): void {
  updateCall(id, { isAnswered: true });
  callEvents.emit({ type: 'answered', id });
}

export function hangUpCall(id: string): void {
  removeCall(id);
  callEvents.emit({ type: 'hung-up', id });
}

export const systemCalls: SystemCalls = {
  addListener: callEvents.addListener,
  getActiveCall: () => Promise.resolve(callStore.getState().call),
  reportConnected: (id) => Promise.resolve(updateCall(id, { connectedAt: Date.now() })),
  endCall: (id) => Promise.resolve(removeCall(id)),
  setLabel: (id, label) => Promise.resolve(updateCall(id, { label })),
  // The system reports these two changes even when the app has requested them.
  setMuted: (id, isMuted) => {
    const call = findCall(id);
    if (call && call.isMuted !== isMuted) {
      updateCall(id, { isMuted });
      callEvents.emit({ type: 'mute-changed', id, isMuted });
    }
    return Promise.resolve();
  },
  setSpeakerOn: (isSpeakerOn) => {
    const { call } = callStore.getState();
    if (call && call.isSpeakerOn !== isSpeakerOn) {
      updateCall(call.id, { isSpeakerOn });
      callEvents.emit({ type: 'speaker-changed', isSpeakerOn });
    }
    return Promise.resolve();
  },
};
