import type { Unsubscribe } from '@call-link/core/call/transport.ts';
import type { ReadonlyStore } from '../state/readonly-store.ts';
import type { CallRecord } from './call-record.ts';
import type { HistoryPager } from './history-pager.ts';

export interface HistoryService {
  store: ReadonlyStore<{ missedCountsByLinkId: ReadonlyMap<string, number> }>;
  createPager: (linkId: string) => HistoryPager;
  watchRecord: (callId: string, listener: (record: CallRecord | null) => void) => Unsubscribe;
}
