/** Decides what a ring on a link leads to, and holds the one current call for the screens. */
import type { Call } from '@call-link/core/call/call.ts';
import type { ReportReason } from '@call-link/core/protocol/api.ts';
import type { CallRingPush } from '@call-link/core/protocol/push.ts';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { CallRecord } from '../history/call-record.ts';
import { readRecord } from '../history/record-repository.ts';
import type { LinkDeletion } from '../links/link-deletion.ts';
import type { LinkStore } from '../links/link-store.ts';
import type { ReadonlyStore } from '../state/readonly-store.ts';
import type { Database } from '../storage/database.ts';
import { getFailure, type CallFailure } from './call-ending.ts';
import type { Line } from './line.ts';
import { startLinkCall, type LinkCall, type LinkCallParts } from './link-call.ts';
import type { RingHandler, StartRing, SystemCallHandle } from './ring-dispatcher.ts';
import type { SystemCalls } from './system-calls.ts';

export interface CurrentCall {
  callId: string;
  linkId: string;
  linkName: string;
  /** Hang up and mute through it: the system's call UI follows. */
  call: Call;
  /** False while it rings, when only the system's call UI shows it. */
  isAccepted: boolean;
  safetyCode: string | null;
}

export interface CallsState {
  currentCall: CurrentCall | null;
  isSpeakerOn: boolean;
  /** Why the last accepted call failed. It stays until a screen clears it, or the next ring. */
  failure: CallFailure | null;
}

export interface CallService {
  store: ReadonlyStore<CallsState>;
  setSpeakerOn: (isSpeakerOn: boolean) => Promise<void>;
  /** Reports the current or a past call, and deletes its link. It works offline. */
  reportAndBlock: (callId: string, reason: ReportReason) => Promise<void>;
  clearFailure: () => void;
  /** For the ring dispatcher. */
  startRing: StartRing<CallRingPush>;
  /** For the ring dispatcher. */
  handleSpeakerChange: (isSpeakerOn: boolean) => void;
}

interface CallServiceParts extends LinkCallParts {
  database: Database;
  systemCalls: SystemCalls;
  line: Line;
  linkStore: LinkStore;
  linkDeletion: LinkDeletion;
  syncNow: () => Promise<void>;
}

export function createCallService(parts: CallServiceParts): CallService {
  const { database, systemCalls, line, linkStore, linkDeletion, syncNow, reportError } = parts;
  const store = createStore<CallsState>(() => ({
    currentCall: null,
    isSpeakerOn: false,
    failure: null,
  }));
  /** Outlives its call, because the caller can hang up while the owner picks a report's reason. */
  let latestCall: LinkCall | null = null;

  function publishCall(linkCall: LinkCall): void {
    const { ring } = linkCall;
    const state = linkCall.getState();
    if (state.status === 'ended') {
      store.setState({ currentCall: null, isSpeakerOn: false, failure: getFailure(state) });
      return;
    }
    const currentCall: CurrentCall = {
      callId: ring.sessionId,
      linkId: ring.linkId,
      linkName: ring.linkName,
      call: linkCall.call,
      isAccepted: state.status !== 'ringing',
      safetyCode: state.safetyCode,
    };
    if (shallow(currentCall, store.getState().currentCall)) return;
    store.setState({ currentCall, failure: null });
  }

  /**
   * The server admits one call at a time, so a later ring proves that the earlier one has ended.
   * A phone that is still starting has not been told yet, and would answer a redial with "busy".
   */
  function endEarlierRing({ deadline }: CallRingPush): void {
    if (!latestCall || latestCall.getState().hasTalked) return;
    if (latestCall.ring.deadline < deadline) latestCall.call.abort('no-answer');
  }

  function startRing(pushedRing: CallRingPush, systemCall: SystemCallHandle): RingHandler | null {
    const link = linkStore.getLink(pushedRing.linkId);
    if (!link) {
      systemCall.endCall('unanswered');
      linkDeletion
        .deleteUnknownLink(pushedRing.linkId)
        .catch((error) => reportError('unknown-link-deletion-failed', error));
      return null;
    }

    const ring = { ...pushedRing, linkName: link.name };
    endEarlierRing(ring);
    const linkCall = startLinkCall(ring, systemCall, parts);
    const releaseLine = line.tryAcquire();
    if (!releaseLine) {
      linkCall.call.abort('busy');
      return null;
    }

    linkCall.call.addListener(({ status }) => {
      if (status === 'ended') {
        releaseLine();
        void syncNow();
      }
      publishCall(linkCall);
    });
    latestCall = linkCall;
    publishCall(linkCall);
    return linkCall;
  }

  async function findReportedCall(
    callId: string,
  ): Promise<Pick<CallRecord, 'linkId' | 'callerFingerprint'> | null> {
    const record = await readRecord(database, callId);
    if (record || latestCall?.ring.sessionId !== callId) return record;
    // A storage error has left this call without a record.
    return { linkId: latestCall.ring.linkId, callerFingerprint: latestCall.getCallerFingerprint() };
  }

  async function reportAndBlock(callId: string, reason: ReportReason): Promise<void> {
    const { currentCall } = store.getState();
    // The owner hears nothing more from this moment, however slow or broken the storage is.
    if (currentCall?.callId === callId) currentCall.call.hangUp();

    const reportedCall = await findReportedCall(callId);
    // A second tap finds the link deleted already.
    if (!reportedCall || !linkStore.getLink(reportedCall.linkId)) return;
    const { linkId, callerFingerprint } = reportedCall;
    await linkDeletion.deleteLink(linkId, { reason, callerFingerprint });
  }

  linkStore.addRemovalListener(() => {
    const { currentCall } = store.getState();
    if (currentCall && !linkStore.getLink(currentCall.linkId)) currentCall.call.hangUp();
  });

  return {
    store,
    setSpeakerOn: async (isSpeakerOn) => {
      await systemCalls.setSpeakerOn(isSpeakerOn);
      if (store.getState().currentCall) store.setState({ isSpeakerOn });
    },
    reportAndBlock,
    clearFailure: () => store.setState({ failure: null }),
    startRing,
    handleSpeakerChange: (isSpeakerOn) => {
      // Between calls the speaker is the default route, which says nothing about the next call.
      if (store.getState().currentCall) store.setState({ isSpeakerOn });
    },
  };
}
