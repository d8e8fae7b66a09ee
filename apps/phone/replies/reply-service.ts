import type { Unsubscribe } from '@call-link/core/call/transport.ts';
import type { ReplyWindow } from '@call-link/core/protocol/api.ts';
import type { Reply } from '@call-link/core/protocol/follow-up.ts';
import type { CallRecord } from '../history/call-record.ts';
import type { ReadonlyStore } from '../state/readonly-store.ts';

export interface RepliesState {
  recentCalls: readonly CallRecord[];
  windowsByCallId: ReadonlyMap<string, ReplyWindow>;
}

export interface ReplyService {
  store: ReadonlyStore<RepliesState>;
  watchWindow: (callId: string) => Unsubscribe;
  sendReply: (callId: string, reply: Reply) => Promise<void>;
}
