import type { Call } from '@call-link/core/call/call.ts';
import type { ReportReason } from '@call-link/core/protocol/api.ts';
import type { MissedCause } from '../history/call-record.ts';
import type { ReadonlyStore } from '../state/readonly-store.ts';

export interface CurrentCall {
  callId: string;
  linkId: string;
  linkName: string;
  call: Call;
  isAccepted: boolean;
  safetyCode: string | null;
}

export type CallFailure = MissedCause | 'connection-lost';

export interface CallsState {
  currentCall: CurrentCall | null;
  isSpeakerOn: boolean;
  failure: CallFailure | null;
}

export interface CallService {
  store: ReadonlyStore<CallsState>;
  setSpeakerOn: (isSpeakerOn: boolean) => Promise<void>;
  reportAndBlock: (callId: string, reason: ReportReason) => Promise<void>;
  clearFailure: () => void;
}
