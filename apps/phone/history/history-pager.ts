/** One link's history, read a page at a time so that a long one opens as fast as a short one. */
import type { Unsubscribe } from '@call-link/core/call/transport.ts';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { ReportError } from '../monitoring/report-error.ts';
import type { ReadonlyStore } from '../state/readonly-store.ts';
import { coalesceRuns, createSerialQueue } from '../state/serial-queue.ts';
import type { Database } from '../storage/database.ts';
import type { CallRecord } from './call-record.ts';
import { listRecords } from './record-repository.ts';
import type { RecordStore } from './record-store.ts';

const PAGE_SIZE = 30;

export interface HistoryPageState {
  /** `loading` lasts until the first page. `failed` keeps the records that were read before. */
  status: 'loading' | 'ready' | 'failed';
  /** Newest first. A record keeps its identity until its content changes. */
  records: readonly CallRecord[];
  hasMore: boolean;
}

export interface HistoryPager {
  store: ReadonlyStore<HistoryPageState>;
  /** Reads the first page, and keeps the loaded records current until it is unsubscribed. */
  watchRecords: () => Unsubscribe;
  /** Reads the next page, or retries after `failed`. Never rejects. */
  loadMore: () => Promise<void>;
}

export interface HistoryParts {
  database: Database;
  recordStore: RecordStore;
  reportError: ReportError;
}

export function createHistoryPager(linkId: string, parts: HistoryParts): HistoryPager {
  const { database, recordStore, reportError } = parts;
  const store = createStore<HistoryPageState>(() => ({
    status: 'loading',
    records: [],
    hasMore: false,
  }));
  const readQueue = createSerialQueue();

  /** Shows `keptRecords`, followed by up to `count` older ones. */
  async function readAfter(keptRecords: readonly CallRecord[], count: number): Promise<void> {
    try {
      // The extra row tells whether another page exists.
      const rows = await listRecords(database, linkId, count + 1, keptRecords.at(-1));
      const loadedById = new Map(store.getState().records.map((record) => [record.id, record]));
      const page = rows.slice(0, count).map((row) => {
        const loadedRecord = loadedById.get(row.id);
        return loadedRecord && shallow(loadedRecord, row) ? loadedRecord : row;
      });
      store.setState({
        status: 'ready',
        records: [...keptRecords, ...page],
        hasMore: rows.length > count,
      });
    } catch (error) {
      reportError('history-read-failed', error);
      store.setState({ status: 'failed' });
    }
  }

  function readLoadedPages(): Promise<void> {
    const pageCount = Math.max(1, Math.ceil(store.getState().records.length / PAGE_SIZE));
    return readAfter([], pageCount * PAGE_SIZE);
  }

  function readNextPage(): Promise<void> {
    const { status, records } = store.getState();
    // A failed read may have missed a change, so its retry starts from the newest record.
    if (status === 'failed') return readAfter([], records.length + PAGE_SIZE);
    return readAfter(records, PAGE_SIZE);
  }

  const reloadRecords = coalesceRuns(() => readQueue.run(readLoadedPages));

  return {
    store,
    watchRecords: () => {
      void reloadRecords();
      return recordStore.addChangeListener(() => void reloadRecords());
    },
    loadMore: coalesceRuns(() => readQueue.run(readNextPage)),
  };
}
