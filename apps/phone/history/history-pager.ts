import type { Unsubscribe } from '@call-link/core/call/transport.ts';
import type { ReadonlyStore } from '../state/readonly-store.ts';
import type { CallRecord } from './call-record.ts';

export interface HistoryPageState {
  status: 'loading' | 'ready' | 'failed';
  records: readonly CallRecord[];
  hasMore: boolean;
}

export interface HistoryPager {
  store: ReadonlyStore<HistoryPageState>;
  watchRecords: () => Unsubscribe;
  loadMore: () => Promise<void>;
}
