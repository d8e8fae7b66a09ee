/** CallKit and Core-Telecom. The call library rings from the push, before any JavaScript runs. */
import * as Calls from 'expo-callkit-telecom';
import type {
  SystemCall,
  SystemCallEndReason,
  SystemCallEvent,
  SystemCalls,
} from '../../calls/system-calls.ts';

const REPORTED_REASONS = {
  'remote-hang-up': 'remoteEnded',
  unanswered: 'unanswered',
  failed: 'failed',
} as const;

async function removeCall(id: string, reason: SystemCallEndReason): Promise<void> {
  if (reason === 'local-hang-up') {
    // CallKit refuses the request for a call that has already ended. A report cannot be refused.
    await Calls.endCall(id).catch(() => Calls.reportCallEnded(id, 'failed'));
  } else {
    await Calls.reportCallEnded(id, REPORTED_REASONS[reason]);
  }
}

/** CallKit then activates the audio session, in whatever category the session has. */
async function fulfillAnswer(requestId: string): Promise<void> {
  // The library has set the category for the ring, but the end of any other call resets it.
  const hasVideo = false;
  Calls.prepareAudioSessionForCall(hasVideo);
  await Calls.fulfillIncomingCallConnected(requestId);
}

export function createSystemCalls(): SystemCalls {
  /** The system waits for each Accept to be fulfilled or failed, under a request id. */
  const answerRequestIds = new Map<string, string>();

  function takeAnswerRequestId(id: string): string | undefined {
    const requestId = answerRequestIds.get(id);
    answerRequestIds.delete(id);
    return requestId;
  }

  function convertSession({ id, status, incomingCallEvent }: Calls.CallSession): SystemCall {
    return {
      id,
      metadata: incomingCallEvent?.metadata,
      isAnswered: status === 'connecting' || status === 'connected',
    };
  }

  async function getActiveCall(): Promise<SystemCall | null> {
    const session = await Calls.getActiveCallSession();
    if (!session || session.status === 'ended') return null;
    const call = convertSession(session);
    // Accept can arrive after the system has taken the snapshot in `session`.
    return answerRequestIds.has(call.id) ? { ...call, isAnswered: true } : call;
  }

  /** An event is `flushed` if the library queued it while JavaScript was still starting. */
  function subscribe(emit: (event: SystemCallEvent) => void): { remove(): void }[] {
    function emitActiveCall(): void {
      void getActiveCall().then((call) => call && emit({ type: 'incoming', call }));
    }

    return [
      Calls.addCallSessionAddedListener(({ session }) => {
        emit({ type: 'incoming', call: convertSession(session) });
      }),
      Calls.addIncomingCallReportedListener(({ meta }) => {
        if (meta.flushed) emitActiveCall();
      }),
      Calls.addCallAnsweredListener(({ id, requestId }) => {
        answerRequestIds.set(id, requestId);
        emit({ type: 'answered', id });
      }),
      Calls.addCallEndedListener(({ id, session, meta }) => {
        if (meta.flushed) emit({ type: 'incoming', call: convertSession(session) });
        emit({ type: 'hung-up', id });
      }),
      Calls.addCallSessionRemovedListener(({ id }) => {
        answerRequestIds.delete(id);
        emit({ type: 'removed', id });
        // iOS can hold two rings from before JavaScript started, and only the oldest can be read.
        emitActiveCall();
      }),
      Calls.addSetMutedActionListener(({ id, isMuted }) => {
        emit({ type: 'mute-changed', id, isMuted });
      }),
      Calls.addAudioRouteChangedListener(({ currentRoute }) => {
        const isSpeakerOn = currentRoute.outputs[0]?.portType === 'builtInSpeaker';
        emit({ type: 'speaker-changed', isSpeakerOn });
      }),
    ];
  }

  return {
    addListener: (listener) => {
      const subscriptions = subscribe(listener);
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
    getActiveCall,
    reportConnected: async (id) => {
      const requestId = takeAnswerRequestId(id);
      if (requestId) await fulfillAnswer(requestId);
    },
    endCall: async (id, reason) => {
      const requestId = takeAnswerRequestId(id);
      if (requestId) await Calls.failIncomingCallConnected(id, requestId);
      await removeCall(id, reason);
    },
    setLabel: (id, label) => Calls.setCallerName(id, label),
    setMuted: (id, isMuted) => Calls.setMuted(id, isMuted),
    setSpeakerOn: (isSpeakerOn) => Promise.resolve(Calls.setAudioSessionPortOverride(isSpeakerOn)),
  };
}
