/** The call history, as the screens read it. */
import type { Unsubscribe } from '@call-link/core/call/transport.ts';
import type { CallRecord } from './call-record.ts';
import { createHistoryPager, type HistoryPager, type HistoryParts } from './history-pager.ts';
import { readRecord } from './record-repository.ts';
import type { RecordStore } from './record-store.ts';

export interface HistoryService extends Pick<RecordStore, 'store'> {
  /** The pager reads nothing until its `watchRecords` is called. */
  createPager: (linkId: string) => HistoryPager;
  /** `listener` receives the record, again after any change, and null once it is deleted. */
  watchRecord: (callId: string, listener: (record: CallRecord | null) => void) => Unsubscribe;
  /** Resets the link's `unseenCount`. Never rejects. */
  markCallsSeen: (linkId: string) => Promise<void>;
}

export function createHistoryService(parts: HistoryParts): HistoryService {
  const { database, recordStore, reportError } = parts;
  return {
    store: recordStore.store,
    createPager: (linkId) => createHistoryPager(linkId, parts),
    markCallsSeen: (linkId) =>
      recordStore
        .markCallsSeen(linkId)
        .catch((error) => reportError('seen-flag-write-failed', error)),
    watchRecord: (callId, listener) => {
      let isWatching = true;

      function reloadRecord(): void {
        readRecord(database, callId).then(
          (record) => {
            if (isWatching) listener(record);
          },
          (error) => reportError('record-read-failed', error),
        );
      }

      reloadRecord();
      const removeListener = recordStore.addChangeListener(reloadRecord);
      return () => {
        isWatching = false;
        removeListener();
      };
    },
  };
}
