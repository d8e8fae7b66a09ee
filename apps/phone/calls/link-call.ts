/** One call on a link: core's call machine, kept in step with the system's call UI and the history. */
import { startCall, type Call } from '@call-link/core/call/call.ts';
import type { Admission } from '@call-link/core/call/machine.ts';
import type { CallTransport } from '@call-link/core/call/transport.ts';
import { createOwnerKeyExchange } from '@call-link/core/crypto/key-exchange.ts';
import { deriveLinkIdentity } from '@call-link/core/crypto/link-identity.ts';
import type { CallRingPush } from '@call-link/core/protocol/push.ts';
import { hasErrorId } from '../api/api-error.ts';
import type { DeviceApi } from '../api/device-api.ts';
import type { DeviceStore } from '../device/device-store.ts';
import type { PermissionService } from '../onboarding/permission-service.ts';
import { requestJoin } from './call-admission.ts';
import { getSystemEndReason, type OwnerCallState } from './call-ending.ts';
import { createRecordWriter, type RecordWriterParts } from './record-writer.ts';
import type { RingHandler, SystemCallHandle } from './ring-dispatcher.ts';

/** How long a ring past its deadline waits for the server, in case the phone's clock is wrong. */
const LATE_RING_TIMEOUT_MS = 3_000;
/** The most talk time that a crash can lose from the record. */
const RECORD_SAVE_INTERVAL_MS = 10_000;

export interface LinkCall extends RingHandler {
  ring: CallRingPush;
  call: Call;
  getState: () => OwnerCallState;
  /** Null until the server has answered the join request. */
  getCallerFingerprint: () => string | null;
}

export interface LinkCallParts extends RecordWriterParts {
  api: DeviceApi;
  deviceStore: DeviceStore;
  permissions: PermissionService;
  createTransport: () => CallTransport;
}

export function startLinkCall(
  ring: CallRingPush,
  systemCall: SystemCallHandle,
  parts: LinkCallParts,
): LinkCall {
  const { api, clock, deviceStore, permissions, reportError } = parts;
  const ownerState = { hasOwnerAccepted: false, hasOwnerHungUp: false, isMicrophoneDenied: false };
  const systemState = { isMuted: false, isConnected: false, hasSafetyCode: false };
  let callerFingerprint: string | null = null;

  const deviceSecret = deviceStore.getSecret();
  // The socket opens while the request is signed, and the keys are derived while that is in flight.
  const transport = parts.createTransport();
  const admission = requestAdmission();
  const writeRecord = createRecordWriter(ring, parts);
  const call = startCall({
    keyExchange: createOwnerKeyExchange(deriveLinkIdentity(deviceSecret, ring.linkId), ring),
    transport,
    requestAdmission: () => admission,
  });
  const recordTimer = setInterval(saveRecord, RECORD_SAVE_INTERVAL_MS);
  const isLate = clock.getServerTime() >= ring.deadline;
  const lateRingTimer = isLate
    ? setTimeout(() => call.abort('no-answer'), LATE_RING_TIMEOUT_MS)
    : undefined;

  function getState(): OwnerCallState {
    return { ...call.getState(), ...ownerState };
  }

  function saveRecord(): void {
    writeRecord(getState(), callerFingerprint);
  }

  async function requestAdmission(): Promise<Admission> {
    try {
      const response = await requestJoin(api, ring.sessionId);
      clearTimeout(lateRingTimer);
      callerFingerprint = response.callerFingerprint;
      saveRecord();
      return response;
    } catch (error) {
      // The server forgets a call some time after the phone has acknowledged it.
      if (hasErrorId(error, 'call-not-found')) return { result: 'ended', reason: 'no-answer' };
      reportError('call-join-failed', error);
      return { result: 'ended', reason: 'failed' };
    }
  }

  async function acceptCall(): Promise<void> {
    ownerState.hasOwnerAccepted = true;
    let status = await permissions.readStatus('microphone');
    if (status === 'undetermined') status = await permissions.requestPermission('microphone');
    ownerState.isMicrophoneDenied = status !== 'granted';
    if (ownerState.isMicrophoneDenied) call.abort('microphone-failed');
    else call.accept();
  }

  function hangUp(): void {
    if (call.getState().status === 'ended') return;
    ownerState.hasOwnerHungUp = true;
    call.hangUp();
  }

  function updateSystemCall({ status, safetyCode, isMuted }: OwnerCallState): void {
    if (safetyCode && status !== 'ringing' && !systemState.hasSafetyCode) {
      systemState.hasSafetyCode = true;
      // The emoji go first, because the system truncates a long label.
      systemCall.setLabel(`${safetyCode} ${ring.linkName}`);
    }
    if (status === 'connected' && !systemState.isConnected) {
      systemState.isConnected = true;
      void systemCall.reportConnected();
    }
    if (isMuted !== systemState.isMuted) {
      systemState.isMuted = isMuted;
      systemCall.setMuted(isMuted);
    }
  }

  call.addListener(() => {
    const state = getState();
    saveRecord();
    if (state.status === 'ended') {
      clearInterval(recordTimer);
      clearTimeout(lateRingTimer);
      systemCall.endCall(getSystemEndReason(state));
    } else {
      updateSystemCall(state);
    }
  });

  return {
    ring,
    call: { ...call, hangUp },
    getState,
    getCallerFingerprint: () => callerFingerprint,
    onAccept: () => {
      acceptCall().catch((error) => {
        reportError('call-accept-failed', error);
        call.abort('microphone-failed');
      });
    },
    onHangUp: hangUp,
    onRemoved: () => call.abort(ownerState.hasOwnerAccepted ? 'failed' : 'no-answer'),
    onMuteChange: (isMuted) => {
      systemState.isMuted = isMuted;
      call.setMuted(isMuted);
    },
  };
}
