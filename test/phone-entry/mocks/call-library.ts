/** expo-callkit-telecom with the system's call screen: the event order and queues of its native code. */
import { randomUUID } from 'node:crypto';
import type { IncomingCallEnvelope } from '@call-link/core/protocol/push.ts';
import type * as Calls from 'expo-callkit-telecom';
import { createNativeEvent, type AppProcess } from './app-process.ts';

const meta = { flushed: false, timestamp: new Date(0).toISOString() };

function createQueuedEvent<Event extends Calls.NativeEvent>() {
  return createNativeEvent<Event>((event) => ({ ...event, meta: { ...meta, flushed: true } }));
}

export function createCallLibraryMock(os: AppProcess['os']) {
  const events = {
    added: createNativeEvent<Calls.CallSessionAddedEvent>(),
    removed: createNativeEvent<Calls.CallSessionRemovedEvent>(),
    muted: createNativeEvent<Calls.SetMutedActionEvent>(),
    routeChanged: createNativeEvent<Calls.AudioRouteChangedEvent>(),
    reported: createQueuedEvent<Calls.IncomingCallReportedEvent>(),
    answered: createQueuedEvent<Calls.CallAnsweredEvent>(),
    ended: createQueuedEvent<Calls.CallEndedEvent>(),
    activated: createQueuedEvent<Calls.AudioSessionActivatedEvent>(),
    deactivated: createQueuedEvent<Calls.AudioSessionDeactivatedEvent>(),
  };
  const state = {
    session: null as Calls.CallSession | null,
    label: '',
    isAudioActive: false,
    /** The iOS audio session can record only in the category of a call. */
    audioCategory: 'soloAmbient' as 'soloAmbient' | 'playAndRecord',
    isSpeakerOn: false,
  };
  let answerRequestId: string | null = null;
  /** On iOS the library stores each ring that CallKit takes, and returns only the oldest. */
  const laterSessions: Calls.CallSession[] = [];

  function getSession() {
    if (!state.session) throw new Error('The system shows no call');
    return state.session;
  }

  function getRoute(): Calls.AudioRoute {
    const portType = state.isSpeakerOn ? 'builtInSpeaker' : 'builtInReceiver';
    return { inputs: [], outputs: [{ portType, portName: portType, uid: portType }] };
  }

  function setAudioActive(isActive: boolean) {
    if (state.isAudioActive === isActive) return;
    state.isAudioActive = isActive;
    (isActive ? events.activated : events.deactivated).emit({ calls: [], meta });
  }

  function removeSession(id: string) {
    if (state.session?.id !== id) return;
    state.session = laterSessions.shift() ?? null;
    state.isSpeakerOn = false;
    events.removed.emit({ id, meta });
    setAudioActive(false);
  }

  function receivePush(envelope: IncomingCallEnvelope) {
    const session: Calls.CallSession = {
      id: randomUUID(),
      origin: 'incoming',
      status: 'ringing',
      options: { hasVideo: false },
      remoteParticipants: [envelope.caller],
      incomingCallEvent: { ...envelope, hasVideo: false, metadata: { ...envelope.metadata } },
      isMuted: false,
      isOnHold: false,
    };
    if (os === 'ios' && state.session) laterSessions.push(session);
    else state.session = session;
    state.label = envelope.caller.displayName;
    state.audioCategory = 'playAndRecord';
    events.added.emit({ session, meta });
    events.reported.emit({ id: session.id, meta });
  }

  function pressAccept() {
    state.session = { ...getSession(), status: 'connecting' };
    answerRequestId = randomUUID();
    if (os === 'android') setAudioActive(true);
    events.answered.emit({ id: state.session.id, requestId: answerRequestId, meta });
  }

  /** Decline while it rings, Hang up afterwards. */
  function pressEnd() {
    const session = getSession();
    events.ended.emit({ id: session.id, session: { ...session, status: 'ended' }, meta });
    removeSession(session.id);
  }

  /** CallKit shows a call for each VoIP push, so a repeated or late one ends beside the ring. */
  function endOtherCall() {
    events.removed.emit({ id: randomUUID(), meta });
  }

  function setMuted(isMuted: boolean) {
    state.session = { ...getSession(), isMuted };
    events.muted.emit({ id: state.session.id, isMuted, meta });
  }

  function createLibrary(process: AppProcess): Partial<typeof Calls> {
    return {
      addCallSessionAddedListener: events.added.createAddListener(process),
      addCallSessionRemovedListener: events.removed.createAddListener(process),
      addSetMutedActionListener: events.muted.createAddListener(process),
      addAudioRouteChangedListener: events.routeChanged.createAddListener(process),
      addIncomingCallReportedListener: events.reported.createAddListener(process),
      addCallAnsweredListener: events.answered.createAddListener(process),
      addCallEndedListener: events.ended.createAddListener(process),
      addAudioSessionActivatedListener: events.activated.createAddListener(process),
      addAudioSessionDeactivatedListener: events.deactivated.createAddListener(process),
      getActiveCallSession: async () => state.session,
      getAudioSession: () =>
        ({ isActive: state.isAudioActive, currentRoute: getRoute() }) as Calls.AudioSession,
      prepareAudioSessionForCall: () => {
        state.audioCategory = 'playAndRecord';
      },
      restoreAudioSession: () => {
        state.audioCategory = 'soloAmbient';
      },
      fulfillIncomingCallConnected: async (requestId) => {
        if (requestId !== answerRequestId || !state.session) return;
        state.session = { ...state.session, status: 'connected' };
        setAudioActive(true);
      },
      failIncomingCallConnected: async (id) => removeSession(id),
      endCall: async () => pressEnd(),
      reportCallEnded: async (id) => removeSession(id),
      setMuted: async (_id, isMuted) => setMuted(isMuted),
      setCallerName: async (id, name) => {
        if (id === state.session?.id) state.label = name;
      },
      setAudioSessionPortOverride: (isSpeakerOn) => {
        state.isSpeakerOn = isSpeakerOn;
        events.routeChanged.emit({ currentRoute: getRoute(), meta });
      },
    };
  }

  return { state, receivePush, pressAccept, pressEnd, endOtherCall, setMuted, createLibrary };
}
