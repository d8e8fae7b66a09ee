/** Delivers the stored deletions and reports to the server, in order, until each is confirmed. */
import { createStore } from 'zustand/vanilla';
import { hasErrorId } from '../api/api-error.ts';
import type { SignedClient } from '../api/signed-client.ts';
import type { ReportError } from '../monitoring/report-error.ts';
import { createBackoffTimer } from '../state/backoff-timer.ts';
import type { ReadonlyStore } from '../state/readonly-store.ts';
import { coalesceRuns } from '../state/serial-queue.ts';
import type { Database } from '../storage/database.ts';
import {
  deleteOutboxEntry,
  hasOwnerDeletions,
  readOldestOutboxEntry,
  type OutboxEntry,
} from './outbox-repository.ts';

export interface OutboxState {
  /** A link that the owner has deleted may still work, because the server was not reached. */
  hasDelayedDeletions: boolean;
}

export interface Outbox {
  store: ReadonlyStore<OutboxState>;
  /** Rejects at the first entry that fails. The outbox then retries by itself. */
  flushEntries: () => Promise<void>;
  /** Starts `flushEntries` without waiting for it. */
  requestFlush: () => void;
}

interface OutboxParts {
  database: Database;
  client: SignedClient;
  reportError: ReportError;
}

export function createOutbox({ database, client, reportError }: OutboxParts): Outbox {
  const store = createStore<OutboxState>(() => ({ hasDelayedDeletions: false }));
  const backoffTimer = createBackoffTimer(requestFlush);

  function setDelayed(hasDelayedDeletions: boolean): void {
    if (store.getState().hasDelayedDeletions !== hasDelayedDeletions) {
      store.setState({ hasDelayedDeletions });
    }
  }

  async function deliverEntry({ kind, request, signingKeyPair }: OutboxEntry): Promise<void> {
    const route = kind === 'device-deletion' ? 'device/delete' : 'links/delete';
    try {
      await client.sendRequest(route, request, signingKeyPair);
    } catch (error) {
      // A device that the server does not know has no links there.
      if (!hasErrorId(error, 'device-not-registered')) throw error;
    }
  }

  const flushEntries = coalesceRuns(async () => {
    try {
      let entry = await readOldestOutboxEntry(database);
      while (entry) {
        await deliverEntry(entry);
        await deleteOutboxEntry(database, entry.id);
        entry = await readOldestOutboxEntry(database);
      }
      backoffTimer.reset();
      setDelayed(false);
    } catch (error) {
      reportError('outbox-flush-failed', error);
      backoffTimer.scheduleRetry();
      setDelayed(await hasOwnerDeletions(database));
      throw error;
    }
  });

  function requestFlush(): void {
    // `flushEntries` has reported the failure and scheduled its retry.
    flushEntries().catch(() => undefined);
  }

  return { store, flushEntries, requestFlush };
}
