/** Starts the call machine and presents it as the few values and commands that a screen needs. */
import { createActor, type ActorRefFrom, type SnapshotFrom } from 'xstate';
import { RECONNECT_TIMEOUT_MS, RING_TIMEOUT_MS } from '../protocol/timeouts.ts';
import { callMachine, hasTalked, type CallEvent, type CallInput } from './machine.ts';
import type { CallEndReason, Unsubscribe } from './transport.ts';

/** The server ends a ring. The local timeout is later, and only covers a server that is gone. */
const DEFAULT_RING_TIMEOUT_MS = RING_TIMEOUT_MS + 3_000;

export type CallSnapshot = SnapshotFrom<typeof callMachine>;

/** `calling` is the caller's status until the owner's keys prove that the phone rings. */
export type CallStatus =
  'calling' | 'ringing' | 'connecting' | 'connected' | 'reconnecting' | 'ended';

export interface CallState {
  status: CallStatus;
  safetyCode: string | null;
  isMuted: boolean;
  /** On this device's clock. */
  connectedAt: number | null;
  /** Whether the call counts as answered. */
  hasTalked: boolean;
  endReason: CallEndReason | null;
}

export interface Call {
  /** For `useSelector(call.actor, getCallState, shallowEqual)`. */
  actor: ActorRefFrom<typeof callMachine>;
  getState(): CallState;
  /** `listener` runs after every event, whether or not the state has changed, up to `ended`. */
  addListener(listener: (state: CallState) => void): Unsubscribe;
  /** Must only ever be called for the owner's own tap. */
  accept(): void;
  /** Cancels, declines or hangs up, depending on the role and the status. */
  hangUp(): void;
  setMuted(isMuted: boolean): void;
  /** Ends the call for a cause other than the user's tap. */
  abort(reason: CallEndReason): void;
}

export type CallOptions = Pick<CallInput, 'keyExchange' | 'transport' | 'requestAdmission'> &
  Partial<Pick<CallInput, 'ringTimeoutMs' | 'reconnectTimeoutMs'>>;

function getCallStatus(snapshot: CallSnapshot): CallStatus {
  const { keyExchange, verifiedPeer, room, isStreamUp } = snapshot.context;
  if (snapshot.matches({ active: 'unanswered' })) {
    return keyExchange.role === 'owner' || verifiedPeer ? 'ringing' : 'calling';
  }
  if (snapshot.matches({ active: 'connecting' })) return 'connecting';
  if (snapshot.matches({ active: 'connected' })) {
    return isStreamUp && room !== 'interrupted' ? 'connected' : 'reconnecting';
  }
  return 'ended';
}

export function getCallState(snapshot: CallSnapshot): CallState {
  const { verifiedPeer, isMuted, connectedAt, endReason } = snapshot.context;
  return {
    status: getCallStatus(snapshot),
    safetyCode: verifiedPeer?.safetyCode ?? null,
    isMuted,
    connectedAt,
    hasTalked: hasTalked(snapshot.context),
    endReason,
  };
}

export function startCall({
  ringTimeoutMs = DEFAULT_RING_TIMEOUT_MS,
  reconnectTimeoutMs = RECONNECT_TIMEOUT_MS,
  ...parts
}: CallOptions): Call {
  const input = { ...parts, ringTimeoutMs, reconnectTimeoutMs };
  const actor = createActor(callMachine, { input }).start();

  function sendEvent(event: CallEvent): void {
    // A tap can race with the end of the call, and XState warns about events to a finished actor.
    if (actor.getSnapshot().status === 'active') actor.send(event);
  }

  return {
    actor,
    getState: () => getCallState(actor.getSnapshot()),
    addListener: (listener) => {
      const subscription = actor.subscribe((snapshot) => listener(getCallState(snapshot)));
      return () => subscription.unsubscribe();
    },
    accept: () => sendEvent({ type: 'accept' }),
    hangUp: () => sendEvent({ type: 'hang-up' }),
    setMuted: (isMuted) => sendEvent({ type: 'set-muted', isMuted }),
    abort: (reason) => sendEvent({ type: 'abort', reason }),
  };
}
