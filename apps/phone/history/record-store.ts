/** Writes call records, and tells readers of each change. Only the missed counts stay in memory. */
import { createEmitter } from '@call-link/core/call/emitter.ts';
import type { Unsubscribe } from '@call-link/core/call/transport.ts';
import type { UnansweredCall } from '@call-link/core/protocol/api.ts';
import { createStore } from 'zustand/vanilla';
import type { LinkStore } from '../links/link-store.ts';
import type { ReadonlyStore } from '../state/readonly-store.ts';
import type { Database } from '../storage/database.ts';
import {
  closeInterruptedRecords,
  countMissedCalls,
  insertRing,
  readRecord,
  updateProgress,
  updateSeenFlags,
  upsertServerCalls,
  type CallProgress,
  type MissedCounts,
  type RingRecord,
} from './record-repository.ts';

export interface HistoryState {
  /** A link with no missed call is absent. */
  missedCountsByLinkId: ReadonlyMap<string, MissedCounts>;
}

export interface RecordStore {
  store: ReadonlyStore<HistoryState>;
  /** Returns false, and changes nothing, if the call has a record already. */
  saveRing: (ring: RingRecord) => Promise<boolean>;
  saveProgress: (progress: CallProgress) => Promise<void>;
  mergeServerCalls: (calls: readonly UnansweredCall[]) => Promise<void>;
  markCallsSeen: (linkId: string) => Promise<void>;
  /** `listener` runs after an ended call was stored, changed or deleted. */
  addChangeListener: (listener: () => void) => Unsubscribe;
}

export async function loadRecordStore(
  database: Database,
  linkStore: LinkStore,
): Promise<RecordStore> {
  await closeInterruptedRecords(database);
  const initialRows = await countMissedCalls(database);
  const store = createStore<HistoryState>(() => ({
    missedCountsByLinkId: new Map(initialRows.map((row) => [row.linkId, row])),
  }));
  const changes = createEmitter<void>();

  function publishCounts(counts: ReadonlyMap<string, MissedCounts>): void {
    const missedCountsByLinkId = new Map([...counts].filter(([id]) => linkStore.getLink(id)));
    store.setState({ missedCountsByLinkId });
    changes.emit();
  }

  async function recountMissedCalls(linkIds: string[]): Promise<void> {
    const rows = await countMissedCalls(database, linkIds);
    const counts = new Map(store.getState().missedCountsByLinkId);
    for (const linkId of linkIds) counts.delete(linkId);
    for (const row of rows) counts.set(row.linkId, row);
    publishCounts(counts);
  }

  linkStore.addRemovalListener(() => publishCounts(store.getState().missedCountsByLinkId));

  return {
    store,
    saveRing: (ring) =>
      database.runTransaction(async (transaction) => {
        if (await readRecord(transaction, ring.id)) return false;
        await insertRing(transaction, ring);
        return true;
      }),
    saveProgress: async (progress) => {
      await updateProgress(database, progress);
      if (progress.endedAt !== null) await recountMissedCalls([progress.linkId]);
    },
    mergeServerCalls: async (calls) => {
      if (calls.length === 0) return;
      await upsertServerCalls(database, calls);
      await recountMissedCalls([...new Set(calls.map((call) => call.linkId))]);
    },
    markCallsSeen: async (linkId) => {
      if (!store.getState().missedCountsByLinkId.get(linkId)?.unseenCount) return;
      await updateSeenFlags(database, linkId);
      await recountMissedCalls([linkId]);
    },
    addChangeListener: changes.addListener,
  };
}
